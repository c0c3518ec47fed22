"""Judge whether the characters of a value were read correctly."""

import math
from collections.abc import Iterable
from dataclasses import replace
from datetime import date

from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.parsing.amounts import AmountMatch
from todoku.extraction.parsing.dates import DateMatch
from todoku.extraction.parsing.relative_days import RelativeDayMatch
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import ValueMatch

# In character heights.
EDGE_MARGIN = 2


def get_digit_score(line: TextLine, match: ValueMatch | None) -> float:
    """Return the OCR score of the value's least certain digit, or 0 if the value is malformed."""
    if match is None or (isinstance(match, AmountMatch) and match.is_malformed):
        return 0
    digit_scores = (
        line.character_scores[index]
        for index in range(match.start, match.end)
        if line.text[index].isnumeric()
    )
    return min(digit_scores, default=line.get_span_score(match.start, match.end))


def check_weekday(candidate: Candidate[object]) -> bool | None:
    """Return whether the printed weekday agrees with the date, or None if none is printed."""
    match, value = candidate.cell.match, candidate.value
    if (
        isinstance(match, DateMatch | RelativeDayMatch)
        and isinstance(value, date)
        and match.weekday is not None
    ):
        return match.weekday == value.weekday()
    return None


def combine_scores(scores: Iterable[float]) -> float:
    """Combine the scores of readings that agree. They are unlikely to share one error."""
    return 1 - math.prod(1 - score for score in scores)


def discount_edge_characters(line: TextLine, page_width: int) -> TextLine:
    """Give a score of 0 to the characters at the page's sides, where a number may be cut off."""
    scores = (
        0 if min(box.left, page_width - box.right) < EDGE_MARGIN * box.height else score
        for box, score in zip(line.character_boxes, line.character_scores, strict=True)
    )
    return replace(line, character_scores=tuple(scores))
