"""Generates join codes and reads them as guests type or paste them."""

import re
import secrets
import unicodedata

JOIN_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
JOIN_CODE_LENGTH = 6

CODE_PATTERN = re.compile(f"[{JOIN_CODE_ALPHABET}]{{{JOIN_CODE_LENGTH}}}")
LINK_PATTERN = re.compile(r"/JOIN/([A-Z0-9]+)")
# White space, zero-width characters, and the hyphens and dashes that phone keyboards substitute.
SEPARATOR_PATTERN = re.compile(r"[\s\u200b-\u2015\u2212\ufeff-]")


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


def parse_join_code(text: str) -> str | None:
    """Return the code in `text`, a code or anything that contains a join link, or None if there is none."""
    upper_text = unicodedata.normalize("NFKC", text).upper()
    link = LINK_PATTERN.search(upper_text)
    code = link[1] if link else SEPARATOR_PATTERN.sub("", upper_text)
    return code if CODE_PATTERN.fullmatch(code) else None
