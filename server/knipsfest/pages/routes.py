from flask import Blueprint, Response, render_template, request

from knipsfest.events.join_codes import parse_join_code
from knipsfest.pages.labels import LABELS
from knipsfest.pages.settings import PageSettings

DEFAULT_LOCALE = "en"
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
    # The address of the invitation page contains the join code, which the store links must not pass on.
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
    "Vary": "Accept-Language",
}


def create_pages_blueprint(settings: PageSettings) -> Blueprint:
    blueprint = Blueprint("pages", __name__, template_folder="templates")

    def render_page(template_name: str, status: int = 200, **context: str) -> Response:
        locale = _select_locale()
        html = render_template(
            [f"pages/{locale}/{template_name}.html", f"pages/{template_name}.html"],
            locale=locale,
            labels=LABELS[locale],
            labels_by_locale=LABELS,
            settings=settings,
            **context,
        )
        return Response(html, status, PAGE_HEADERS)

    @blueprint.get("/join/<path:link_suffix>")
    def show_invitation(link_suffix: str) -> Response:
        # The code is not looked up, so the page reveals nothing about an event.
        code = parse_join_code(f"/join/{link_suffix}")
        if code is None:
            return render_page("invalid_link", status=404)
        return render_page("invitation", code=code)

    @blueprint.get("/legal/<any(terms, privacy, imprint):document>")
    def show_legal_document(document: str) -> Response:
        return render_page(document, document=document)

    return blueprint


def _select_locale() -> str:
    requested_locale = request.args.get("locale", "")
    if requested_locale in LABELS:
        return requested_locale
    # Browsers send regional tags in order of preference, such as "de-AT, en;q=0.8".
    languages = (tag.split("-")[0].lower() for tag in request.accept_languages.values())
    return next((language for language in languages if language in LABELS), DEFAULT_LOCALE)
