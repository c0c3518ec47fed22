"""The schema of the vocabulary files. Every pattern has an English gloss and a checked example."""

import re
from enum import StrEnum
from typing import Annotated, Self

from pydantic import BeforeValidator, model_validator

from todoku.extraction.catalog.data_files import DataModel
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.spelling import (
    canonicalize_text,
    enlarge_small_kana,
    list_label_stems,
)

Kind = DeadlineKind | AmountKind


def _compile_pattern(pattern: str) -> re.Pattern[str]:
    """Whitespace only wraps a long pattern in its file."""
    return re.compile(enlarge_small_kana("".join(pattern.split())))


def _compile_suffix_pattern(pattern: str) -> re.Pattern[str]:
    return _compile_pattern(f"(?:{pattern})$")


class Wording(DataModel):
    """A regular expression over canonical text."""

    meaning: str
    example: str
    pattern: Annotated[re.Pattern[str], BeforeValidator(_compile_pattern)]
    unless: "Wording | None" = None

    def search(self, canonical_text: str) -> re.Match[str] | None:
        match = self.pattern.search(canonical_text)
        return None if match and self.unless and self.unless.search(canonical_text) else match

    def occurs_in(self, printed_text: str) -> bool:
        return bool(self.search(canonicalize_text(printed_text)))

    @model_validator(mode="after")
    def check_example(self) -> Self:
        if not self.occurs_in(self.example):
            raise ValueError(f"pattern does not match example={self.example!r}")
        return self


class Rule(Wording):
    weight: float
    kinds: tuple[Kind, ...] = ()
    """The kinds that the wording allows, the most likely first. Empty allows all."""


class LabelRule(Rule):
    """Matches the end of a label's stem, because a Japanese compound ends in its main noun."""

    pattern: Annotated[re.Pattern[str], BeforeValidator(_compile_suffix_pattern)]

    def occurs_in(self, printed_text: str) -> bool:
        return any(map(self.search, list_label_stems(printed_text)))


class Scope(StrEnum):
    """The part of a value's context in which a modifier looks."""

    LABEL = "label"
    BEFORE = "before"
    AFTER = "after"
    SENTENCE = "sentence"
    HEADING = "heading"


class Modifier(Wording):
    scope: Scope
    weight: float


class RuleSet(DataModel):
    """Scores values for one field, from 0 (not this field) to about 10 (certainly this field)."""

    labels: tuple[LabelRule, ...]
    """The first match applies, so specific labels precede general ones."""
    phrases: tuple[Rule, ...]
    """Matched against the rest of the value's sentence. The first match applies."""
    modifiers: tuple[Modifier, ...]
    """Every match adds its weight."""
