"""Maps recognized text to the one form that the parsers and the catalog expect."""

import re
import unicodedata
from functools import cache
from pathlib import Path

from opencc import OpenCC
from pydantic import field_validator

from todoku.extraction.data_files import DataModel, load_data_file

KATAKANA = "[ァ-ヺー]"
KANJI = "[一-鿿]"


class ContextRule(DataModel):
    pattern: re.Pattern[str]
    misread: str
    printed: str

    @field_validator("pattern", mode="before")
    @classmethod
    def expand_scripts(cls, pattern: str) -> str:
        return pattern.replace("{katakana}", KATAKANA).replace("{kanji}", KANJI)

    def correct_text(self, text: str) -> str:
        return self.pattern.sub(lambda match: self.printed[self.misread.index(match[0])], text)


class LookAlikes(DataModel):
    characters: dict[str, str]
    contexts: list[ContextRule]
    words: dict[str, str]


_LOOK_ALIKES = load_data_file(Path(__file__).with_name("look_alikes.yaml"), LookAlikes)
_TO_TRADITIONAL = OpenCC("s2t")
_TO_JAPANESE = OpenCC("t2jp")


@cache
def normalize_character(character: str) -> str:
    """Return the NFKC, Japanese form of `character`. It can be longer: ㈱ becomes (株)."""
    # NFKC would turn the list marker in ①7月 into a digit, giving month 17.
    if unicodedata.category(character) == "No":
        return character
    text = unicodedata.normalize("NFKC", _LOOK_ALIKES.characters.get(character, character)).strip()
    is_japanese = bool(text.encode("shift_jis", errors="ignore"))
    if is_japanese:
        return text
    return str(_TO_JAPANESE.convert(_TO_TRADITIONAL.convert(text)))


def correct_look_alikes(text: str) -> str:
    """Replace the glyphs that only their neighbors tell apart. The length stays the same."""
    for rule in _LOOK_ALIKES.contexts:
        text = rule.correct_text(text)
    for misread_word, printed_word in _LOOK_ALIKES.words.items():
        text = text.replace(misread_word, printed_word)
    return text


def is_latin_or_digit(character: str) -> bool:
    text = normalize_character(character)
    return text.isascii() and text.isalnum()
