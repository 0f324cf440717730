"""The Socket.IO endpoint. Clients only listen; the token in the handshake selects what they receive."""

from collections.abc import Callable
from uuid import UUID

from flask import Flask, request
from flask_socketio import SocketIO
from gevent import monkey
from sqlalchemy import Engine

from knipsfest.live_updates.dispatcher import Dispatcher

# The handshake with its token is the only message that a client sends.
MAX_CLIENT_MESSAGE_BYTES = 4096


def attach_socket_server(app: Flask, engine: Engine, read_user_id: Callable[[str], UUID | None]) -> SocketIO:
    """Serve live updates from `app`. `read_user_id` returns the user of a token, or None for an invalid one."""
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        # Without long polling, a client's requests need not reach the same worker.
        transports=["websocket"],
        # No Origin check and no CORS headers: authentication uses no cookie that another site could make use of.
        cors_allowed_origins=[],
        manage_session=False,
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )
    dispatcher = Dispatcher(socketio, engine)

    def handle_connect(auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        user_id = read_user_id(token) if isinstance(token, str) else None
        if user_id is None:
            raise ConnectionRefusedError
        dispatcher.add_socket(_get_socket_id(), user_id)

    def handle_disconnect(_reason: str) -> None:
        dispatcher.remove_socket(_get_socket_id())

    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
    return socketio


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds the attribute.
    return socket_id
