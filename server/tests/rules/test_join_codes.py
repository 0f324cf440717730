import pytest

from knipsfest.events.join_codes import parse_join_code


@pytest.mark.parametrize(
    "text",
    [
        "K7P2QX",
        "k7p 2qx",
        " k7p-2qx\n",
        "K7P\u20132QX",
        "\u202aK7P2QX\u202c",
        "K7P\u00ad2QX",
        "Ｋ７Ｐ２ＱＸ",
        "photochallenge://join/K7P2QX",
        "https://example.org/join/k7p2qx/?locale=de",
        "Join our wedding: https://example.org/join/K7P2QX. See you there!",
    ],
)
def test_code_is_read_as_typed_or_pasted(text):
    assert parse_join_code(text) == "K7P2QX"


@pytest.mark.parametrize("text", ["", "K7P2Q", "K7P2QXA", "K7P2Q0", "https://example.org/join/K7P2QXA"])
def test_text_without_a_code_gives_none(text):
    assert parse_join_code(text) is None
