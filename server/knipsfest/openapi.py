"""Post-processing of the OpenAPI document that APIFlask generates from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from knipsfest.error_handlers import ApiErrorSchema
from knipsfest.photos.images import Variant

JsonObject = dict[str, Any]

ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}}
ERROR_DESCRIPTIONS = {
    400: "Malformed request body",
    401: "Missing or invalid token",
    403: "The caller lacks the required access",
    404: "Unknown resource",
    409: "Refused by the current state",
    410: "Expired link or purged photos",
    413: "Body or image too large",
    415: "Not a JPEG",
    416: "Range outside the file",
    422: "Invalid input",
    429: "Rate limit reached",
    503: "Database or storage unavailable",
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(AUTO_SERVERS=False, AUTO_VALIDATION_ERROR_RESPONSE=False)
    app.spec_processor(process_document)


def process_document(document: JsonObject | str) -> JsonObject:
    assert isinstance(document, dict), "APIFlask converts the document to YAML text only after this function"
    schemas = document["components"]["schemas"]
    error_schema = ApiErrorSchema.model_json_schema(ref_template="#/components/schemas/{model}")
    schemas.update(error_schema.pop("$defs"), ApiError=error_schema)
    del schemas["HTTPError"]
    document["components"]["schemas"] = dict(
        sorted({simplify_schema_name(name): schema for name, schema in schemas.items()}.items())
    )

    for operations in document["paths"].values():
        for method, operation in operations.items():
            describe_path_parameters(operation)
            describe_errors(method, operation)
    document["paths"] = {
        re.sub(r"\w+_id", lambda match: to_camel(match.group()), path): operations
        for path, operations in sorted(document["paths"].items())
    }

    text = re.sub(
        r"(?<=#/components/schemas/)[\w.]+", lambda match: simplify_schema_name(match[0]), json.dumps(document)
    )
    processed_document: JsonObject = json.loads(text)
    return processed_document


def simplify_schema_name(name: str) -> str:
    """Turn `EventPage.PhotoSchema` into `Photo`.

    APIFlask registers a nested model once per parent. The suffix only distinguishes a schema from its table in Python.
    """
    return name.rpartition(".")[2].removesuffix("Schema")


def describe_path_parameters(operation: JsonObject) -> None:
    for parameter in operation["parameters"]:
        if parameter["in"] != "path":
            continue
        if parameter["name"] == "variant":
            parameter["schema"]["enum"] = list(Variant)
        else:
            parameter["name"] = to_camel(parameter["name"])
            parameter["schema"]["format"] = "uuid"


def describe_errors(method: str, operation: JsonObject) -> None:
    """Add the statuses that follow from the shape of `operation` to the ones that its route declares."""
    responses = operation["responses"]
    locations = {parameter["in"] for parameter in operation["parameters"]}
    statuses = {int(status) for status in responses if int(status) >= 400} | {503}
    if "path" in locations:
        statuses |= {403, 404}
    if "query" in locations:
        statuses.add(422)
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
        statuses |= {400, 413, 422}
    if method != "get":
        statuses.add(429)
    for status in statuses:
        responses[str(status)] = {"description": ERROR_DESCRIPTIONS[status], "content": ERROR_CONTENT}
    operation["responses"] = dict(sorted(responses.items()))
