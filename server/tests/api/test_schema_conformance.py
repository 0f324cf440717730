"""Schemathesis sends generated requests, valid and invalid, to every operation as the host of a real event."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.settings import SERVER_DIRECTORY
from tests.support.api import build_timed_task

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
SCHEMA = schemathesis.openapi.from_dict(json.loads((SERVER_DIRECTORY / "openapi.json").read_text()))
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture(name="event")
def create_event_with_upcoming_task(host):
    return host.create_event(tasks=[{"title": "The cake"}, build_timed_task(4, 6)])


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_stay_inside_the_openapi_file(app, host, event, photo, operation):
    # Generated ids would only ever reach the 404 branch.
    existing_ids = {
        "eventId": event["id"],
        "taskId": event["tasks"][0 if operation.path.endswith("/photos") else 1]["id"],
        "photoId": photo["id"],
        "membershipId": photo["authorMembershipId"],
        "variant": "thumbnail",
    }
    path_parameters = {name: value for name, value in existing_ids.items() if f"{{{name}}}" in operation.path}
    has_input = bool(operation.body or operation.query)
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]

    @settings(max_examples=20 if has_input else 2, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(st.one_of(operation.as_strategy(mode, path_parameters=path_parameters) for mode in modes))
    def send_and_validate(case):
        response = case.call(app=app, headers={"Authorization": f"Bearer {host.token}"})
        case.validate_response(response, checks=CHECKS)

    send_and_validate()
