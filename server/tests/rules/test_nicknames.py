import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from knipsfest.users.nicknames import fold_name, normalize_nickname, select_display_name

letters = st.characters(categories=["Lu", "Ll"])
nicknames = st.text(letters, min_size=3, max_size=8)


@pytest.mark.parametrize(
    "nickname", ["Jil", "Zoë", "李小龍", "राम", "Ben 🎉", "<b>Ben</b>", "O'Neil", "x" * 24, "Mia 👩‍🚀"]
)
def test_valid_nickname_is_unchanged(nickname):
    assert normalize_nickname(nickname) == nickname


def test_length_is_counted_after_normalizing_and_trimming():
    assert normalize_nickname(" " + "e\u0308" * 24 + "\n") == "ë" * 24


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("Jo", "at least 3 letters"),
        ("J o 1", "at least 3 letters"),
        ("🎉🎉🎉", "at least 3 letters"),
        ("x" * 25, "at most 24"),
        ("An\nna", "U.000A"),
        ("An\x00na", "U.0000"),
        ("An\u202ena", "U.202E"),
        ("An\ud800na", "U.D800"),
    ],
)
def test_invalid_nickname_names_its_cause(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        normalize_nickname(text)


@given(nicknames)
def test_spacing_and_unicode_composition_do_not_matter(nickname):
    typed_text = f" {unicodedata.normalize('NFD', nickname)}\u00a0"

    assert normalize_nickname(typed_text) == normalize_nickname(nickname)


@given(nicknames, st.characters(categories=["Cc"]), nicknames)
def test_control_character_inside_a_nickname_is_refused(prefix, control_character, suffix):
    with pytest.raises(ValueError, match="must not contain"):
        normalize_nickname(prefix + control_character + suffix)


def test_sharp_s_collides_with_its_upper_case():
    assert select_display_name("STRAUSS", {fold_name("Strauß")}) == "STRAUSS 2"


@pytest.mark.parametrize(
    "nickname", ["Anna  Lena", "Anna\N{NO-BREAK SPACE}Lena", "\N{LEFT-TO-RIGHT MARK}Anna Lena", "Anna Lena\u200b"]
)
def test_name_that_differs_only_in_spacing_or_invisible_characters_gets_a_suffix(nickname):
    assert select_display_name(nickname, {fold_name("Anna Lena")}) == f"{nickname} 2"


@given(st.lists(st.sampled_from(["Anna", "ANNA", "Anna 2", "anna 3", "Anna 2 2"]), max_size=20))
def test_display_names_stay_distinct_even_if_nicknames_look_suffixed(joining_nicknames):
    used_keys = set()
    for nickname in joining_nicknames:
        used_keys.add(fold_name(select_display_name(nickname, used_keys)))

    assert len(used_keys) == len(joining_nicknames)
