from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, jsonify

from knipsfest.auth import get_user_id, token_auth
from knipsfest.context import get_context
from knipsfest.photos.schemas import PhotoSchema
from knipsfest.ratings import queue, service, winners
from knipsfest.ratings.schemas import RatingInput, RatingQueue, RatingQueueQuery, Winners

blueprint = APIBlueprint("ratings", __name__)


@blueprint.put("/photos/<uuid:photo_id>/rating")
@blueprint.auth_required(token_auth)
@blueprint.input(RatingInput)
@blueprint.output(PhotoSchema)
@blueprint.doc(responses=[409, 410])
def rate_photo(photo_id: UUID, json_data: RatingInput) -> PhotoSchema:
    """Set or change the caller's rating before the event ends."""
    return service.rate_photo(get_context(), get_user_id(), photo_id, json_data.stars)


@blueprint.get("/events/<uuid:event_id>/rating-queue")
@blueprint.auth_required(token_auth)
@blueprint.input(RatingQueueQuery, location="query")
@blueprint.output(RatingQueue)
def get_rating_queue(event_id: UUID, query_data: RatingQueueQuery) -> RatingQueue:
    """Get the next batch of photos that the caller has not rated."""
    return queue.get_rating_queue(get_context(), get_user_id(), event_id, query_data.excluded_photo_ids)


@blueprint.get("/events/<uuid:event_id>/winners")
@blueprint.auth_required(token_auth)
@blueprint.output(Winners)
@blueprint.doc(responses=[409, 410])
def get_winners(event_id: UUID) -> Response:
    """Get the stored result of each task and the leaderboard, after the event has ended."""
    # Up to 90 photos. `output` would copy the model into dictionaries before it is serialized.
    return jsonify(winners.get_winners(get_context(), get_user_id(), event_id))
