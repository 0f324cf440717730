"""The production application, for gunicorn and the `flask` commands."""

from knipsfest.production import create_production_app

app = create_production_app()
