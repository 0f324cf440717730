import re

import pytest
from flask import Flask

from knipsfest.pages import PageSettings, create_pages_blueprint
from knipsfest.pages.labels import LABELS

LEGAL_PATHS = ["/legal/terms", "/legal/privacy", "/legal/imprint"]


def create_page_client(**settings):
    # The app has no database, which shows that no page looks anything up.
    app = Flask(__name__)
    app.register_blueprint(create_pages_blueprint(PageSettings(**settings)))
    return app.test_client()


def test_invitation_opens_the_app_with_the_upper_case_code():
    response = create_page_client().get("/join/k7p2qx")

    assert 'href="photochallenge://join/K7P2QX"' in response.text


@pytest.mark.parametrize("suffix", ["/", ".", ")", "\N{LEFT-TO-RIGHT MARK}"])
def test_invitation_ignores_what_a_messenger_appends_to_the_link(suffix):
    response = create_page_client().get(f"/join/K7P2QX{suffix}")

    assert 'href="photochallenge://join/K7P2QX"' in response.text


@pytest.mark.parametrize("code", ["K7P2Q", "K7P2QXX", "K7P2Q0", "<b>bold"])
def test_malformed_code_gets_a_page_that_explains_it(code):
    response = create_page_client().get(f"/join/{code}")

    assert response.status_code == 404
    assert "This link is incomplete" in response.text


def test_invitation_links_only_the_configured_store():
    response = create_page_client(app_store_url="https://store.example/app").get("/join/K7P2QX")

    assert 'href="https://store.example/app"' in response.text
    assert "Google Play" not in response.text


def test_store_link_does_not_receive_the_code_as_referrer():
    assert create_page_client().get("/join/K7P2QX").headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_locale"),
    [
        ("?locale=de", "en", "de"),
        ("", "de-AT,en;q=0.8", "de"),
        ("", "fr,de;q=0.5,en;q=0.7", "en"),
        ("?locale=../en", "fr", "en"),
    ],
)
def test_locale_follows_the_parameter_and_then_the_browser(query, accept_language, expected_locale):
    response = create_page_client().get(f"/legal/terms{query}", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_locale}">' in response.text


@pytest.mark.parametrize("locale", LABELS)
@pytest.mark.parametrize("path", LEGAL_PATHS)
def test_legal_page_shows_the_operator_as_text(path, locale):
    response = create_page_client(operator_name="Foto & <b>Fest</b>").get(f"{path}?locale={locale}")

    assert "Foto &amp; &lt;b&gt;Fest&lt;/b&gt;" in response.text


@pytest.mark.parametrize("path", [*LEGAL_PATHS, "/join/K7P2QX"])
def test_page_refers_to_no_other_host(path):
    assert not re.search(r"https?://", create_page_client().get(path).text)


def test_both_locales_have_the_same_labels():
    assert LABELS["de"].keys() == LABELS["en"].keys()


def test_missing_operator_details_are_named():
    with pytest.raises(ValueError, match="OPERATOR_ADDRESS, OPERATOR_EMAIL, HOSTING_PROVIDER"):
        PageSettings(operator_name="Foto & Fest GmbH").require_operator()
