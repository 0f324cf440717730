"""File names made from users' text that are safe to extract on Windows, macOS and Linux."""

import re
import unicodedata

# File systems allow 255 bytes. The rest is for the numbers, the winner mark and the extension.
MAX_NAME_BYTES = 200

_RESERVED_CHARACTERS = frozenset('<>:"/\\|?*')
_WINDOWS_DEVICE_PATTERN = re.compile(r"(con|prn|aux|nul|com\w|lpt\w) *(\.|$)", re.IGNORECASE)
# Control characters, and format characters such as the right-to-left override that can disguise an extension.
_INVISIBLE_CATEGORIES = frozenset({"Cc", "Cf"})
# Emoji sequences and the spelling of Persian and Indic words need these.
_JOINERS = frozenset("\N{ZERO WIDTH JOINER}\N{ZERO WIDTH NON-JOINER}")


def sanitize_name(text: str, fallback: str) -> str:
    """Return `text` as a single path segment, or `fallback` if nothing usable remains."""
    characters = (character if _is_allowed(character) else " " for character in unicodedata.normalize("NFC", text))
    name = " ".join("".join(characters).split())
    name = name.encode()[:MAX_NAME_BYTES].decode(errors="ignore").strip(" .")
    if _WINDOWS_DEVICE_PATTERN.match(name):
        return f"_{name}"
    return name or fallback


class UniquePaths:
    """Numbers the paths that would overwrite each other on a case-insensitive file system."""

    def __init__(self) -> None:
        self._used_keys: set[str] = set()

    def reserve_path(self, stem: str, extension: str) -> str:
        path = f"{stem}{extension}"
        number = 1
        while path.casefold() in self._used_keys:
            number += 1
            path = f"{stem} ({number}){extension}"
        self._used_keys.add(path.casefold())
        return path


def _is_allowed(character: str) -> bool:
    is_invisible = unicodedata.category(character) in _INVISIBLE_CATEGORIES and character not in _JOINERS
    return not is_invisible and character not in _RESERVED_CHARACTERS
