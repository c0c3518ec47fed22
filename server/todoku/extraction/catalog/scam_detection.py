"""Weigh a letter's scam indicators. No single indicator is enough to flag it."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from typing import Any

from pydantic import Field, model_validator

from todoku.extraction.catalog.keyword_matching import count_keywords
from todoku.extraction.catalog.keywords import Keywords
from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.catalog.paths import CATALOG_DATA_DIRECTORY
from todoku.extraction.catalog.pattern_expansion import expand_pattern
from todoku.extraction.catalog.text_pattern import TextPattern
from todoku.extraction.data_files import DataModel, load_data_file

SCAM_THRESHOLD = 5
# A flag hides the deadline, so the reader is asked to verify a flag with a lower weight.
CLEAR_SCAM_THRESHOLD = 7
# Reached without pressure, by one strong indicator or two unusual ones.
WARNING_THRESHOLD = 3
# Real demand letters apply pressure too, so no amount of it can flag a letter.
PRESSURE_WEIGHT = 1
MAX_TOTAL_PRESSURE = 2
# A fraud-prevention leaflet may reprint a whole scam, so two of its marks settle the matter.
DECISIVE_COUNTER_WEIGHT = 7
MAX_LABEL_LENGTH = 8
MAX_SHOWN_INDICATORS = 5


class WeightedPattern(TextPattern):
    weight: int = Field(gt=0, lt=SCAM_THRESHOLD)
    context: Keywords = Field(default_factory=dict)
    """If given, the pattern counts only in a letter that prints one of these."""


class ScamRules(DataModel):
    warning_sentence: TextPattern
    """A sentence that warns against fraud, and so may quote any indicator."""
    indicators: list[WeightedPattern]
    """The reader sees each `gloss` as a warning sign."""
    counter_indicators: list[WeightedPattern]

    @model_validator(mode="before")
    @classmethod
    def expand_indicator_patterns(cls, data: dict[str, Any]) -> dict[str, Any]:
        fields = dict(data)
        synonyms = fields.pop("synonyms", {})
        fields["indicators"] = [
            {**indicator, "pattern": expand_pattern(indicator["pattern"], synonyms)}
            for indicator in fields["indicators"]
        ]
        return fields


@dataclass(frozen=True)
class ScamAssessment:
    indicators: tuple[str, ...] = ()
    """The glosses of the indicators that flag the letter, strongest first."""
    is_borderline: bool = False
    """The letter is flagged, with a weight below `CLEAR_SCAM_THRESHOLD`."""
    warning_sign: str | None = None
    """The gloss of the strongest indicator of a letter that is doubtful but not flagged."""


@cache
def load_scam_rules() -> ScamRules:
    return load_data_file(CATALOG_DATA_DIRECTORY / "scam_indicators.yaml", ScamRules)


def assess_scam(letter: LetterText) -> ScamAssessment:
    rules = load_scam_rules()
    counter_indicators = _match_patterns(rules.counter_indicators, letter, letter.sentences)
    counter_weight = sum(indicator.weight for indicator in counter_indicators)
    if counter_weight >= DECISIVE_COUNTER_WEIGHT:
        return ScamAssessment()

    own_sentences = [
        sentence
        for sentence in [*letter.sentences, *_join_labels_to_values(letter.sentences)]
        if not rules.warning_sentence.matches_sentence(sentence)
    ]
    indicators = _match_patterns(rules.indicators, letter, own_sentences)
    glosses = tuple(indicator.gloss for indicator in indicators)
    weights = [indicator.weight for indicator in indicators]
    pressure = weights.count(PRESSURE_WEIGHT) * PRESSURE_WEIGHT
    net_weight = sum(weights) - pressure - counter_weight
    total_weight = net_weight + min(pressure, MAX_TOTAL_PRESSURE)
    if total_weight >= SCAM_THRESHOLD:
        return ScamAssessment(
            indicators=glosses[:MAX_SHOWN_INDICATORS],
            is_borderline=total_weight < CLEAR_SCAM_THRESHOLD,
        )
    return ScamAssessment(warning_sign=glosses[0] if net_weight >= WARNING_THRESHOLD else None)


def _match_patterns(
    patterns: Sequence[WeightedPattern], letter: LetterText, sentences: Sequence[str]
) -> list[WeightedPattern]:
    """Return the `patterns` that match one of `sentences`, highest weight first."""
    matches = (
        pattern
        for pattern in patterns
        if (not pattern.context or count_keywords(letter, pattern.context) > 0)
        and pattern.matches_any(sentences)
    )
    return sorted(matches, key=lambda pattern: -pattern.weight)


def _join_labels_to_values(sentences: Sequence[str]) -> list[str]:
    """A table prints 口座名義 (account holder) and the name as two cells."""
    return [label + value for label, value in pairwise(sentences) if len(label) <= MAX_LABEL_LENGTH]
