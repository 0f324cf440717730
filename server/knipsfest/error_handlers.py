"""Turns every exception into the API's one error format."""

import logging
from typing import Annotated
from uuid import UUID

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from pydantic import Field
from pydantic.json_schema import SkipJsonSchema
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from knipsfest.errors import ApiError, ErrorCode
from knipsfest.schemas import ApiModel, is_none
from knipsfest.storage import StorageError

RETRY_AFTER_SECONDS = 5
ERROR_CODES_BY_STATUS = {
    401: ErrorCode.INVALID_TOKEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}

logger = logging.getLogger(__name__)


class ApiErrorSchema(ApiModel):
    error_code: ErrorCode
    message: str
    field_errors: Annotated[dict[str, list[str]] | SkipJsonSchema[None], Field(exclude_if=is_none)] = None
    task_ids: Annotated[list[UUID] | SkipJsonSchema[None], Field(exclude_if=is_none)] = None


def render_api_error(error: ApiError) -> Response:
    body = ApiErrorSchema(
        error_code=error.error_code, message=error.message, field_errors=error.field_errors, task_ids=error.task_ids
    )
    response = jsonify(body.model_dump(mode="json", by_alias=True))
    response.status_code = error.status_code
    return response


def convert_framework_error(error: HTTPError) -> ApiError:
    if error.status_code == 422:
        # `detail` maps the request location (json, query, form) to the messages of each field.
        field_errors = {
            field_path: [message.removeprefix("Value error, ") for message in messages]
            for location_errors in error.detail.values()
            for field_path, messages in location_errors.items()
        }
        message = "; ".join(f"{field_path}: {messages[0]}" for field_path, messages in field_errors.items())
        return ApiError(422, ErrorCode.INVALID_INPUT, message, field_errors=field_errors)
    if error.status_code == 413:
        message = f"request body is too large; the limit is {request.max_content_length} bytes"
        return ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message)
    if error.status_code == 400:
        return ApiError(400, ErrorCode.INVALID_INPUT, "request body is malformed or incomplete")
    error_code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
    return ApiError(error.status_code, error_code, str(error.message))


def render_framework_error(error: HTTPError) -> Response:
    response = render_api_error(convert_framework_error(error))
    response.headers.update(error.headers)
    return response


def render_outage(error: Exception) -> Response:
    dependency = "photo storage" if isinstance(error, StorageError) else "database"
    logger.error("%s is unavailable: %s", dependency, error)
    response = render_api_error(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, f"{dependency} is unavailable"))
    response.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)
    return response


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_framework_error)
    app.register_error_handler(ApiError, render_api_error)
    for error_type in (OperationalError, PoolTimeoutError, StorageError):
        app.register_error_handler(error_type, render_outage)
