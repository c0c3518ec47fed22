"""Flag a letter whose warning signs add up. No single sign is enough."""

from collections.abc import Sequence
from functools import cache
from itertools import pairwise

from pydantic import Field

from todoku.extraction.catalog.data_files import CATALOG_DATA_DIRECTORY, DataModel, load_data_file
from todoku.extraction.catalog.keyword_matching import count_keywords
from todoku.extraction.catalog.keywords import Keywords
from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.catalog.text_pattern import TextPattern

SCAM_THRESHOLD = 5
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


@cache
def load_scam_rules() -> ScamRules:
    return load_data_file(CATALOG_DATA_DIRECTORY / "scam_indicators.yaml", ScamRules)


def find_scam_indicators(letter: LetterText) -> tuple[str, ...]:
    """Return the warning signs of a suspected scam, strongest first, or nothing."""
    rules = load_scam_rules()
    own_sentences = [
        sentence
        for sentence in [*letter.sentences, *_join_labels_to_values(letter.sentences)]
        if not rules.warning_sentence.matches_sentence(sentence)
    ]
    indicators = [
        indicator
        for indicator in rules.indicators
        if _has_context(letter, indicator) and indicator.matches_any(own_sentences)
    ]
    counter_weight = sum(
        indicator.weight
        for indicator in rules.counter_indicators
        if _has_context(letter, indicator) and indicator.matches_any(letter.sentences)
    )
    if counter_weight >= DECISIVE_COUNTER_WEIGHT:
        return ()
    if _sum_weights(indicators) - counter_weight < SCAM_THRESHOLD:
        return ()
    indicators.sort(key=lambda indicator: -indicator.weight)
    return tuple(indicator.gloss for indicator in indicators[:MAX_SHOWN_INDICATORS])


def _sum_weights(indicators: Sequence[WeightedPattern]) -> int:
    weights = [indicator.weight for indicator in indicators]
    pressure = weights.count(PRESSURE_WEIGHT) * PRESSURE_WEIGHT
    return sum(weights) - pressure + min(pressure, MAX_TOTAL_PRESSURE)


def _join_labels_to_values(sentences: Sequence[str]) -> list[str]:
    """A table prints 口座名義 (account holder) and the name as two cells."""
    return [label + value for label, value in pairwise(sentences) if len(label) <= MAX_LABEL_LENGTH]


def _has_context(letter: LetterText, indicator: WeightedPattern) -> bool:
    return not indicator.context or count_keywords(letter, indicator.context) > 0
