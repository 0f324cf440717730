from urllib.parse import quote
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from knipsfest.archives.service import create_archive
from knipsfest.auth import get_user_id, token_auth
from knipsfest.context import get_context
from knipsfest.photos.schemas import ArchiveQuery

blueprint = APIBlueprint("archives", __name__)


@blueprint.get("/events/<uuid:event_id>/archive")
@blueprint.auth_required(token_auth)
@blueprint.input(ArchiveQuery, location="query")
@blueprint.output(FileSchema(), content_type="application/zip")
@blueprint.doc(responses=[409, 410, 429])
def download_archive(event_id: UUID, query_data: ArchiveQuery) -> Response:
    """Download the selected photos as one streamed ZIP file."""
    archive = create_archive(get_context(), get_user_id(), event_id, query_data.selection)
    disposition = f"attachment; filename=Knipsfest.zip; filename*=UTF-8''{quote(archive.file_name, safe='')}"
    return Response(archive.chunks, mimetype="application/zip", headers={"Content-Disposition": disposition})
