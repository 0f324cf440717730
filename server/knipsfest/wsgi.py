"""The production application, for gunicorn and the `flask` commands."""

import gc

from knipsfest.production import create_production_app

app = create_production_app()

# A full collection pauses every request of the worker. It need not scan the modules, which live as long as the process.
gc.freeze()
# A page of photos allocates thousands of containers. At the default of 700 they would be scanned while in use.
gc.set_threshold(10_000)
