"""The dev server: `python -m dev`."""

from gevent import monkey

# As under gunicorn's gevent worker. psycopg checks for the patch when it is imported, so this comes first.
monkey.patch_all()

from dev.server import run_dev_server  # noqa: E402  # Must follow the patch.

run_dev_server()
