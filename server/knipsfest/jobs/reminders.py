"""The push reminder three days before an event's photos are purged."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from knipsfest.context import Context
from knipsfest.events.models import Event
from knipsfest.memberships.models import IS_ACTIVE, Membership
from knipsfest.push import PushError, PushMessage
from knipsfest.users.models import User

REMINDER_LEAD_TIME = timedelta(hours=3 * 24)
TITLES = {"en": "Save your photos", "de": "Sichere deine Fotos"}
BODIES = {
    "en": "The photos of “{event_name}” will be deleted soon. Download the ones you want to keep.",
    "de": "Die Fotos von „{event_name}“ werden bald gelöscht. Lade herunter, was du behalten möchtest.",
}

logger = logging.getLogger(__name__)


def send_due_reminders(context: Context) -> None:
    now = context.now()
    due_ids = (
        select(Membership.id)
        .join(Event)
        .where(Event.purged_at.is_(None), Event.purge_at > now, Event.purge_at <= now + REMINDER_LEAD_TIME)
        .where(IS_ACTIVE, Membership.reminded_at.is_(None))
    )
    errors = []
    for membership_id in context.session.scalars(due_ids).all():
        try:
            remind_member(context, membership_id)
        except PushError as error:
            errors.append(error)
        context.commit_transaction()
    if errors:
        logger.warning("%d reminders were not sent; the first error: %s", len(errors), errors[0])


def remind_member(context: Context, membership_id: UUID) -> None:
    row = context.session.execute(
        select(Membership, Event.name, User.push_token, User.locale)
        .join(Event, Event.id == Membership.event_id)
        .join(User, User.id == Membership.user_id)
        .where(Membership.id == membership_id, IS_ACTIVE, Membership.reminded_at.is_(None))
        .with_for_update(of=Membership, key_share=True, skip_locked=True)
    ).first()
    if row is None:
        return
    membership, event_name, push_token, locale = row
    push_sender = context.services.push_sender
    if push_sender is not None and push_token is not None:
        body = BODIES[locale].format(event_name=event_name)
        push_sender.send_push(PushMessage(push_token, TITLES[locale], body, membership.event_id))
    # Also without push: that member's app shows a local reminder now, and a later token must not cause a second one.
    membership.reminded_at = context.now()
