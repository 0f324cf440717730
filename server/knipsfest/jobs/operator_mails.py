"""The outbox for mail to the operator. A mail carries ids only."""

import logging
from datetime import timedelta

from sqlalchemy import select

from knipsfest.context import Context
from knipsfest.jobs.models import OperatorMail
from knipsfest.mail import MailError

RETRY_DELAY = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def enqueue_operator_mail(context: Context, subject: str, body: str) -> None:
    context.session.add(OperatorMail(subject=subject, body=body, due_at=context.now()))


def send_due_mails(context: Context) -> None:
    claim_due_mail = (
        select(OperatorMail)
        .where(OperatorMail.due_at <= context.now())
        .order_by(OperatorMail.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while mail := context.session.scalar(claim_due_mail):
        try:
            context.services.mail_sender.send_mail(mail.subject, mail.body)
        except MailError as error:
            logger.warning("mail %s was not sent: %s", mail.id, error)
            mail.due_at = context.now() + RETRY_DELAY
        else:
            context.session.delete(mail)
        context.commit_transaction()
