"""gunicorn settings. `BIND` and `WEB_CONCURRENCY` in the environment override the address and the worker count."""

import os

wsgi_app = "knipsfest.wsgi:app"
bind = os.environ.get("BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Every open app holds one socket, which counts against this limit.
worker_connections = 4000
# The rating queue's URL takes up to 5,500 bytes, and the default limit is 4,094.
limit_request_line = 8190
# Longer than the proxy's keepalive_timeout, so that the proxy never reuses a connection that is being closed.
keepalive = 75
# Sockets do not close by themselves, so a restart takes this long whenever an app is open.
graceful_timeout = 5
# The proxy writes the access log, without signatures, join codes and client addresses.
accesslog = None
control_socket_disable = True
