import threading
from types import SimpleNamespace
from uuid import uuid4

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from knipsfest.push import PushError, PushMessage, PushSettings, create_push_sender

MESSAGE = PushMessage(token="device-token", title="Opa’s 80th", body="Save your photos", event_id=uuid4())


@pytest.fixture(name="gateway")
def start_gateway():
    state = SimpleNamespace(status=202, payloads=[], authorizations=[])

    @Request.application
    def receive_message(request):
        state.payloads.append(request.json)
        state.authorizations.append(request.headers.get("Authorization"))
        return Response(status=state.status)

    state.server = make_server("127.0.0.1", 0, receive_message)
    settings = PushSettings(push_gateway_url=f"http://127.0.0.1:{state.server.port}/", push_gateway_token="secret")
    state.sender = create_push_sender(settings)
    state.thread = threading.Thread(target=state.server.serve_forever, args=[0.01])
    state.thread.start()
    yield state
    state.server.shutdown()


def test_gateway_receives_the_message_as_json(gateway):
    gateway.sender.send_push(MESSAGE)

    assert gateway.payloads == [
        {
            "token": "device-token",
            "title": "Opa’s 80th",
            "body": "Save your photos",
            "data": {"eventId": str(MESSAGE.event_id)},
        }
    ]


def test_gateway_receives_its_bearer_token(gateway):
    gateway.sender.send_push(MESSAGE)

    assert gateway.authorizations == ["Bearer secret"]


@pytest.mark.parametrize("status", [302, 401, 500])
def test_refusal_raises_push_error(gateway, status):
    gateway.status = status

    with pytest.raises(PushError, match=str(status)):
        gateway.sender.send_push(MESSAGE)


def test_message_to_an_unregistered_token_counts_as_sent(gateway):
    gateway.status = 410

    gateway.sender.send_push(MESSAGE)

    assert len(gateway.payloads) == 1


def test_stopped_gateway_raises_push_error(gateway):
    gateway.server.shutdown()
    gateway.thread.join()

    with pytest.raises(PushError, match="unreachable"):
        gateway.sender.send_push(MESSAGE)


def test_there_is_no_sender_without_a_gateway():
    assert create_push_sender(PushSettings(push_gateway_url=None)) is None
