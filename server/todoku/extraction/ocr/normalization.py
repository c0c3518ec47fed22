"""Maps each recognized character to the one form that the parsers and the catalog expect."""

import unicodedata
from functools import cache

from opencc import OpenCC

# Glyphs that the multilingual model writes in place of the Japanese one, and that OpenCC keeps.
LOOK_ALIKES = {"·": "・", "•": "・", "〜": "~", "−": "-", "–": "-", "‐": "-", "别": "別"}

_TO_TRADITIONAL = OpenCC("s2t")
_TO_JAPANESE = OpenCC("t2jp")


@cache
def normalize_character(character: str) -> str:
    """Return the NFKC, Japanese form of `character`. It can be longer: ㈱ becomes (株)."""
    # NFKC would turn the list marker in ①7月 into a digit, giving month 17.
    if unicodedata.category(character) == "No":
        return character
    text = unicodedata.normalize("NFKC", LOOK_ALIKES.get(character, character)).strip()
    if text.encode("shift_jis", errors="ignore"):
        return text
    return str(_TO_JAPANESE.convert(_TO_TRADITIONAL.convert(text)))
