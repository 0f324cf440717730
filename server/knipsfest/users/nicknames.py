"""Rules for nicknames and for the display names derived from them."""

import unicodedata
from collections.abc import Container

MIN_NICKNAME_LETTERS = 3
MAX_NICKNAME_LENGTH = 24

# Controls, surrogates, and line and paragraph separators.
FORBIDDEN_CATEGORIES = {"Cc", "Cs", "Zl", "Zp"}
BIDIRECTIONAL_CONTROLS = set("\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069")


def is_letter(character: str) -> bool:
    """Spacing marks (Mc) count, because Indic scripts write vowels with them."""
    category = unicodedata.category(character)
    return category.startswith("L") or category == "Mc"


def normalize_nickname(text: str) -> str:
    """Return `text` NFC-normalized and trimmed. Raise ValueError if it is not a valid nickname."""
    nickname = unicodedata.normalize("NFC", text).strip()
    if len(nickname) > MAX_NICKNAME_LENGTH:
        raise ValueError(f"must have at most {MAX_NICKNAME_LENGTH} characters, got {len(nickname)}")
    for character in nickname:
        if character in BIDIRECTIONAL_CONTROLS or unicodedata.category(character) in FORBIDDEN_CATEGORIES:
            raise ValueError(f"must not contain the character U+{ord(character):04X}")
    letter_count = sum(map(is_letter, nickname))
    if letter_count < MIN_NICKNAME_LETTERS:
        raise ValueError(f"must have at least {MIN_NICKNAME_LETTERS} letters, got {letter_count}")
    return nickname


def fold_name(name: str) -> str:
    """Return the key under which names that differ only in case, spacing or invisible characters compare equal."""
    visible_name = "".join(character for character in name if unicodedata.category(character) != "Cf")
    return unicodedata.normalize("NFC", " ".join(visible_name.casefold().split()))


def select_display_name(nickname: str, used_keys: Container[str]) -> str:
    """Return `nickname`, with the lowest free suffix if its folded form is in `used_keys`."""
    display_name = nickname
    suffix = 1
    while fold_name(display_name) in used_keys:
        suffix += 1
        display_name = f"{nickname} {suffix}"
    return display_name
