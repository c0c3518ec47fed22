"""Load and validate the glossary. docs/glossary.md describes the format of its files."""

import re
from collections.abc import Iterator
from enum import StrEnum
from functools import cache
from itertools import product
from pathlib import Path
from typing import Annotated

from pydantic import Field

from todoku.extraction.catalog.paths import CATALOG_DATA_DIRECTORY
from todoku.extraction.data_files import DataModel, load_data_file
from todoku.extraction.japanese.romanization import romanize_kana
from todoku.extraction.result import AmountKind, Category, NonEmptyText

GLOSSARY_DIRECTORY = CATALOG_DATA_DIRECTORY / "glossary"
MAX_IMPORTANCE = 5
# Kana that writers often omit: 支払(い) stands for 支払い and 支払.
_OPTIONAL_KANA = re.compile(r"\((.+?)\)")


class Condition(StrEnum):
    """What must hold in a letter, besides its amount kind, for a context sentence to be true."""

    TOPIC = "topic"
    """The letter is about the topic of the entry's file."""
    SCAM = "scam"
    """The letter is a suspected scam. No other entry's context is shown for it."""


class GlossaryEntry(DataModel):
    """One spelling of a term."""

    spelling: Annotated[str, Field(pattern=r"^[^\s()/]+$")]
    headword: str
    """The first spelling in the same row. Entries that share it are synonyms."""
    kana: Annotated[str, Field(pattern=r"^[ぁ-ゖァ-ヶー]+([ -][ぁ-ゖァ-ヶー]+)*$")]
    """The reading, with the spaces and hyphens of its romaji."""
    meaning: NonEmptyText
    context: Annotated[str, Field(pattern=r"^[^0-9¥]+\.$")]
    """Why the term matters. It holds no figure, which the page or an edit could contradict."""
    importance: Annotated[int, Field(ge=1, le=MAX_IMPORTANCE)]
    conditions: frozenset[Condition | AmountKind]
    topic: str
    categories: frozenset[Category]


class _TopicFile(DataModel):
    categories: frozenset[Category]
    terms: list[str]


def format_reading(kana: str) -> str:
    """Return kana and romaji: `のうふ きげん` gives `のうふきげん · nōfu kigen`."""
    return f"{re.sub('[ -]', '', kana)} · {romanize_kana(kana)}"


@cache
def load_glossary(directory: Path = GLOSSARY_DIRECTORY) -> dict[str, list[GlossaryEntry]]:
    """Return the entries for each spelling. A term has one for each sense or kind of letter.

    Raises:
        ValueError: A row is invalid. The message names its file.
    """
    entries_by_spelling: dict[str, list[GlossaryEntry]] = {}
    for path in sorted(directory.glob("*.yaml")):
        topic_file = load_data_file(path, _TopicFile)
        for row in topic_file.terms:
            try:
                for entry in _parse_row(row, path.stem, topic_file.categories):
                    entries_by_spelling.setdefault(entry.spelling, []).append(entry)
            except ValueError as error:
                raise ValueError(f"{path.name}: invalid row={row!r}: {error}") from error
    return entries_by_spelling


def _parse_row(row: str, topic: str, categories: frozenset[Category]) -> Iterator[GlossaryEntry]:
    terms, readings, usage, meaning, context = (column.strip() for column in row.split("|"))
    importance, *conditions = usage.split()
    synonyms = [_expand_spellings(term) for term in terms.split("/")]
    kana_readings = readings.split("/") if "/" in readings else [readings] * len(synonyms)
    for spellings, kana in zip(synonyms, kana_readings, strict=True):
        for spelling in spellings:
            yield GlossaryEntry(
                spelling=spelling,
                headword=synonyms[0][0],
                kana=kana,
                meaning=meaning,
                context=context,
                importance=importance,
                conditions=conditions,
                topic=topic,
                categories=categories,
            )


def _expand_spellings(term: str) -> list[str]:
    # Splitting on a pattern with one group puts the optional parts at the odd indexes.
    parts = _OPTIONAL_KANA.split(term)
    choices = [(part, "") if index % 2 else (part,) for index, part in enumerate(parts)]
    return ["".join(choice) for choice in product(*choices)]
