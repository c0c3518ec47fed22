"""The schema of the vocabulary files."""

import re
from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator

from todoku.extraction.data_files import DataModel
from todoku.extraction.japanese.spelling import (
    list_label_stems,
)
from todoku.extraction.japanese.wording import Wording, compile_pattern
from todoku.extraction.result import AmountKind, DeadlineKind

Kind = DeadlineKind | AmountKind


def _compile_suffix_pattern(pattern: str) -> re.Pattern[str]:
    return compile_pattern(f"(?:{pattern})$")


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
