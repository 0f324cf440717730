from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from knipsfest.access import require_host
from knipsfest.context import Context
from knipsfest.errors import ApiError, ErrorCode
from knipsfest.events.locks import LockMode
from knipsfest.jobs.operator_mails import enqueue_operator_mail
from knipsfest.memberships.models import Membership
from knipsfest.moderation.models import Report, ReportReason
from knipsfest.moderation.schemas import ReportedPhoto, ReportedPhotoList
from knipsfest.photos.models import Photo
from knipsfest.photos.queries import SELECT_PHOTOS, fetch_rows, serialize_photos
from knipsfest.photos.service import require_photo_access, require_ready_photo

SELECT_REPORTED_PHOTOS = (
    SELECT_PHOTOS.add_columns(func.array_agg(Report.reason).label("reasons"))
    .join(Report, Report.photo_id == Photo.id)
    .where(Report.dismissed_at.is_(None))
    .group_by(Photo.id)
    .order_by(func.min(Report.reported_at), Photo.id)
)


def report_photo(context: Context, user_id: UUID, photo_id: UUID, reason: ReportReason) -> None:
    member = require_photo_access(context, user_id, photo_id, LockMode.SHARED)
    photo = require_ready_photo(context, photo_id)
    if photo.author_membership_id == member.membership.id:
        raise ApiError(409, ErrorCode.OWN_PHOTO, f"caller is the author of photo {photo_id}")
    inserted_photo_id = context.session.scalar(
        insert(Report)
        .values(photo_id=photo_id, reporter_membership_id=member.membership.id, reason=reason, reported_at=member.now)
        .on_conflict_do_nothing()
        .returning(Report.photo_id)
    )
    if inserted_photo_id is not None:
        enqueue_report_mail(context, photo, reason, reporter_user_id=user_id)
        context.publish_change(member.event.id, "reports")
    context.commit_transaction()


def enqueue_report_mail(context: Context, photo: Photo, reason: ReportReason, reporter_user_id: UUID) -> None:
    author_user_id = context.session.scalar(
        select(Membership.user_id).where(Membership.id == photo.author_membership_id)
    )
    body = (
        f"Reason: {reason}\n"
        f"Event: {photo.event_id}\n"
        f"Photo: {photo.id}\n"
        f"Author (user): {author_user_id}\n"
        f"Reporter (user): {reporter_user_id}\n\n"
        "The host sees the report in the app. To act yourself, run one of these on the server:\n"
        f"  flask remove-photo {photo.id}\n"
        f"  flask remove-user {author_user_id}\n"
    )
    enqueue_operator_mail(context, f"Knipsfest: photo {photo.id} was reported", body)


def dismiss_reports(context: Context, user_id: UUID, photo_id: UUID) -> None:
    member = require_photo_access(context, user_id, photo_id, LockMode.SHARED)
    member.require_host()
    require_ready_photo(context, photo_id)
    context.session.execute(
        update(Report).where(Report.photo_id == photo_id, Report.dismissed_at.is_(None)).values(dismissed_at=member.now)
    )
    context.publish_change(member.event.id, "reports")
    context.commit_transaction()


def list_reported_photos(context: Context, user_id: UUID, event_id: UUID) -> ReportedPhotoList:
    """Includes photos that are hidden from the host elsewhere, and never names a reporter."""
    member = require_host(context, user_id, event_id)
    rows = [] if member.is_purged else fetch_rows(context, member, SELECT_REPORTED_PHOTOS)
    items = [
        ReportedPhoto(
            photo=photo,
            reasons=[reason for reason in ReportReason if reason in row.reasons],
            report_count=len(row.reasons),
        )
        for row, photo in zip(rows, serialize_photos(context, member, rows), strict=True)
    ]
    return ReportedPhotoList(items=items)
