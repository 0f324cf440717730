from typing import Any
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, request

from knipsfest.auth import get_user_id, token_auth
from knipsfest.context import get_context
from knipsfest.photos import media, service, uploads
from knipsfest.photos.images import Variant
from knipsfest.photos.schemas import MediaQuery, PhotoPage, PhotoQuery, PhotoSchema, UploadInput

MULTIPART_OVERHEAD_BYTE_COUNT = 16 * 1024
UPLOAD_RESPONSES: dict[int | str, Any] = {
    200: {
        "description": "Replay of an earlier upload",
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Photo"}}},
    },
    409: {},
    410: {},
    415: {},
}

blueprint = APIBlueprint("photos", __name__)


@blueprint.before_request
def raise_upload_body_limit() -> None:
    if request.endpoint == "photos.upload_photo":
        request.max_content_length = uploads.MAX_FILE_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT


@blueprint.post("/tasks/<uuid:task_id>/photos")
@blueprint.auth_required(token_auth)
@blueprint.input(UploadInput, location="files", arg_name="form_data")
@blueprint.output(PhotoSchema, 201)
@blueprint.doc(responses=UPLOAD_RESPONSES)
def upload_photo(task_id: UUID, form_data: UploadInput) -> tuple[PhotoSchema, int]:
    """Add or replace the caller's photo of a task."""
    upload = uploads.Upload(task_id, form_data.upload_id, form_data.captured_at, form_data.file.read())
    result = uploads.upload_photo(get_context(), get_user_id(), upload)
    return result.photo, 200 if result.is_replay else 201


@blueprint.get("/events/<uuid:event_id>/photos")
@blueprint.auth_required(token_auth)
@blueprint.input(PhotoQuery, location="query")
@blueprint.output(PhotoPage)
@blueprint.doc(responses=[410])
def list_photos(event_id: UUID, query_data: PhotoQuery) -> PhotoPage:
    """List the photos that the caller sees, newest first."""
    return service.list_photos(get_context(), get_user_id(), event_id, query_data)


@blueprint.get("/photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(PhotoSchema)
@blueprint.doc(responses=[410])
def get_photo(photo_id: UUID) -> PhotoSchema:
    """Get one photo with fresh media URLs."""
    return service.get_photo(get_context(), get_user_id(), photo_id)


@blueprint.delete("/photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
@blueprint.doc(responses=[409, 410])
def delete_photo(photo_id: UUID) -> None:
    """Delete a photo: its author while the task is open, the host at any time."""
    service.delete_photo(get_context(), get_user_id(), photo_id)


@blueprint.get(f"/media/<uuid:photo_id>/<any({','.join(Variant)}):variant>.jpg")
@blueprint.input(MediaQuery, location="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
@blueprint.doc(responses=[410, 416])
def download_media(photo_id: UUID, variant: str, query_data: MediaQuery) -> Response:
    """Get one variant of a photo through a signed URL from a Photo."""
    data = media.read_media(get_context(), photo_id, Variant(variant), query_data)
    # `no-cache` makes an HTTP cache revalidate, so the membership check also guards a cached copy.
    response = Response(data, mimetype="image/jpeg", headers={"Cache-Control": "private, no-cache"})
    response.set_etag(f"{photo_id.hex}-{variant}")
    response.make_conditional(request, accept_ranges=True, complete_length=len(data))
    return response
