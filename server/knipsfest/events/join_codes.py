"""Generates join codes and reads them as guests type or paste them."""

import re
import secrets
import unicodedata
from itertools import filterfalse

JOIN_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
JOIN_CODE_LENGTH = 6

CODE_PATTERN = re.compile(f"[{JOIN_CODE_ALPHABET}]{{{JOIN_CODE_LENGTH}}}")
LINK_PATTERN = re.compile(r"/JOIN/([A-Z0-9]+)")
# Hyphens and dashes, and the invisible formatting characters that messengers add to copied text.
SEPARATOR_CATEGORIES = {"Pd", "Cf"}


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


def is_separator(character: str) -> bool:
    return (
        character.isspace() or character == "\N{MINUS SIGN}" or unicodedata.category(character) in SEPARATOR_CATEGORIES
    )


def parse_join_code(text: str) -> str | None:
    """Return the code in `text`, a code or anything that contains a join link, or None if there is none."""
    upper_text = unicodedata.normalize("NFKC", text).upper()
    link = LINK_PATTERN.search(upper_text)
    code = link[1] if link else "".join(filterfalse(is_separator, upper_text))
    return code if CODE_PATTERN.fullmatch(code) else None
