"""Give an English name to any sender."""

import re
import unicodedata
from collections.abc import Iterator
from functools import cache

from todoku.extraction.data_files import DataModel, load_data_file
from todoku.extraction.explanation.wording import DATA_DIRECTORY
from todoku.extraction.japanese.names import transliterate_name
from todoku.extraction.japanese.tokenizer import split_tokens
from todoku.extraction.japanese.vocabulary import Vocabulary

UNKNOWN_ISSUER = "Unknown sender"
ISSUER_NAMES_PATH = DATA_DIRECTORY / "issuer_names.yaml"

# A town or its office or mayor: 穂波台町, 穂波台町役場, 穂波台町長.
_MUNICIPALITY = re.compile(r"(.+?)((?:[市町村]|(?<![地学])区)(?:役所|役場|長)?)")
# A power company, waterworks, bank, card company, hospital, clinic, academy or municipal school.
_BUSINESS = re.compile("(.+)(電力|水道|銀行|カード|病院|医院|学園|[市区町村]立.+)")


class _IssuerNames(DataModel):
    legal_forms: dict[str, str]
    organizations: dict[str, str]
    words: dict[str, str]


def translate_issuer(issuer_ja: str) -> str:
    """Return an English name for `issuer_ja`. It is never empty.

    Known names and common nouns are translated and the rest is romanized, in the printed order:
    若葉市水道局 gives `Wakaba City Waterworks Bureau`.
    """
    name = unicodedata.normalize("NFKC", issuer_ja)
    core_name = _load_legal_form_pattern().sub(" ", name)
    # A name with a legal form is no town, even if it ends like one: 株式会社田村.
    is_municipality = core_name == name and _MUNICIPALITY.fullmatch(name)
    parts = _split_suffix(core_name.strip(), _MUNICIPALITY if is_municipality else _BUSINESS)
    words = [word for part in parts for word in _translate_words(part) if word]
    return " ".join(words) or UNKNOWN_ISSUER


def _split_suffix(name: str, pattern: re.Pattern[str]) -> list[str]:
    """Split off a suffix that the tokenizer joins to the name, as it does in 穂波|台町."""
    match = pattern.fullmatch(name)
    if match and all(token.start != match.end(1) for token in split_tokens(name)):
        return list(match.groups())
    return [name]


def _translate_words(text: str) -> Iterator[str]:
    remaining_text = text
    for segment, english in _load_vocabulary().split_text(text):
        remaining_text = remaining_text.removeprefix(segment)
        yield from [english] if english else transliterate_name(segment, remaining_text)


@cache
def _load_issuer_names() -> _IssuerNames:
    return load_data_file(ISSUER_NAMES_PATH, _IssuerNames)


@cache
def _load_vocabulary() -> Vocabulary[str]:
    names = _load_issuer_names()
    return Vocabulary(names.words | names.organizations)


@cache
def _load_legal_form_pattern() -> re.Pattern[str]:
    legal_forms = sorted(_load_issuer_names().legal_forms, key=len, reverse=True)
    return re.compile("|".join(map(re.escape, legal_forms)))
