"""The HTML pages: the invitation link and the legal texts."""

from knipsfest.pages.routes import create_pages_blueprint
from knipsfest.pages.settings import PageSettings

__all__ = ["PageSettings", "create_pages_blueprint"]
