"""The production application, for gunicorn and the `flask` commands."""

import gc

from knipsfest.production import create_production_app

app = create_production_app()

# A full collection pauses every request of the worker. It need not scan the modules, which live as long as the process.
gc.freeze()
