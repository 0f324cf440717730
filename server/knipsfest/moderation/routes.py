from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from knipsfest.auth import get_user_id, token_auth
from knipsfest.context import get_context
from knipsfest.moderation import blocks, reports
from knipsfest.moderation.schemas import BlockList, ReportedPhotoList, ReportInput

blueprint = APIBlueprint("moderation", __name__)


@blueprint.post("/photos/<uuid:photo_id>/reports")
@blueprint.auth_required(token_auth)
@blueprint.input(ReportInput)
@blueprint.output(EmptySchema, 204)
@blueprint.doc(responses=[409, 410])
def report_photo(photo_id: UUID, json_data: ReportInput) -> None:
    """Report a photo and hide it from the caller. Reporting again changes nothing."""
    reports.report_photo(get_context(), get_user_id(), photo_id, json_data.reason)


@blueprint.delete("/photos/<uuid:photo_id>/reports")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
@blueprint.doc(responses=[410])
def dismiss_reports(photo_id: UUID) -> None:
    """Keep a reported photo (host)."""
    reports.dismiss_reports(get_context(), get_user_id(), photo_id)


@blueprint.get("/events/<uuid:event_id>/reports")
@blueprint.auth_required(token_auth)
@blueprint.output(ReportedPhotoList)
def list_reported_photos(event_id: UUID) -> ReportedPhotoList:
    """List the photos with open reports, oldest report first (host)."""
    return reports.list_reported_photos(get_context(), get_user_id(), event_id)


@blueprint.put("/memberships/<uuid:membership_id>/block")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
@blueprint.doc(responses=[409])
def block_member(membership_id: UUID) -> None:
    """Hide a member's photos from the caller."""
    blocks.block_member(get_context(), get_user_id(), membership_id)


@blueprint.delete("/memberships/<uuid:membership_id>/block")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
def unblock_member(membership_id: UUID) -> None:
    """Show a member's photos to the caller again."""
    blocks.unblock_member(get_context(), get_user_id(), membership_id)


@blueprint.get("/me/blocks")
@blueprint.auth_required(token_auth)
@blueprint.output(BlockList)
def list_blocks() -> BlockList:
    """List the members whose photos the caller has hidden."""
    return blocks.list_blocks(get_context(), get_user_id())
