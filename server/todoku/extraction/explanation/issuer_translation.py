"""Give an English name to any sender."""

import re
import unicodedata
from collections.abc import Iterator
from functools import cache
from pathlib import Path

import yaml
from pydantic import BaseModel, ConfigDict

from todoku.extraction.japanese.jmdict import look_up_loanword
from todoku.extraction.japanese.romanization import romanize_kana
from todoku.extraction.japanese.tokenizer import split_tokens
from todoku.extraction.japanese.vocabulary import Vocabulary

UNKNOWN_ISSUER = "Unknown sender"
ISSUER_NAMES_PATH = Path(__file__).parent / "data" / "issuer_names.yaml"

_SCRIPT_RUN = re.compile(
    r"(?P<latin>[A-Za-z0-9][A-Za-z0-9&.'-]*)|(?P<katakana>[ァ-ヴー]{2,})"
    r"|(?:[ぁ-ゖ一-龯々ヶ]|[ァ-ヴー](?![ァ-ヴー]))+"
)


class _IssuerNames(BaseModel):
    model_config = ConfigDict(extra="forbid")

    words: dict[str, str]


def translate_issuer(issuer_ja: str) -> str:
    """Return an English name for `issuer_ja`. It is never empty."""
    words: list[str] = []
    for segment, english in _load_vocabulary().split_text(issuer_ja):
        words.extend([english] if english is not None else _translate_name(segment))
    return " ".join(filter(None, words)) or UNKNOWN_ISSUER


def _translate_name(name: str) -> Iterator[str]:
    for run in _SCRIPT_RUN.finditer(name):
        if run["latin"]:
            yield run[0]
        elif run["katakana"] and (english := look_up_loanword(run[0])):
            yield english.title()
        else:
            romaji = "".join(romanize_kana(token.hiragana) for token in split_tokens(run[0]))
            yield (
                unicodedata.normalize("NFD", romaji).encode("ascii", "ignore").decode().capitalize()
            )


@cache
def _load_vocabulary() -> Vocabulary[str]:
    return Vocabulary(
        _IssuerNames.model_validate(yaml.safe_load(ISSUER_NAMES_PATH.read_bytes())).words
    )
