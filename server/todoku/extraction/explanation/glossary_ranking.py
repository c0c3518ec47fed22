"""Score how much a reader needs a printed term explained."""

import re
from collections.abc import Sequence

from todoku.extraction.catalog.glossary import Condition
from todoku.extraction.explanation.glossary_candidates import Occurrence, TermCandidate
from todoku.extraction.result import SourceRegion

# Each weight is in steps of an entry's importance, which runs from 1 to 5.
TITLE_WEIGHT = 0.8
KEY_TERM_WEIGHT = 2.0
SCAM_TERM_WEIGHT = 1.0
# Later pages hold the small print.
FIRST_PAGE_WEIGHT = 0.6
FIELD_LABEL_WEIGHT = 0.8
TOPIC_WEIGHT = 0.2
REPETITION_WEIGHT = 0.4
LENGTH_WEIGHT = 0.12
DENIAL_PENALTY = 1.0
MAX_COUNTED_REPETITIONS = 3
MAX_COUNTED_LENGTH = 6
# The rest of a clause that ends in "is not" or "we do not": 給付金をお支払いするものではありません
DENIAL_ENDING = r"[^、。]{0,14}(で[はも]ありません|いたしません)"


def score_candidate(
    candidate: TermCandidate, title: str, source_regions: Sequence[SourceRegion], is_key_term: bool
) -> float:
    spelling = candidate.entry.spelling
    is_field_label = any(
        _is_inside_label(occurrence, region)
        for occurrence in candidate.occurrences
        for region in source_regions
    )
    is_on_first_page = any(occurrence.line.page_index == 0 for occurrence in candidate.occurrences)
    denial = re.compile(re.escape(spelling) + DENIAL_ENDING)
    is_only_denied = all(
        denial.search(occurrence.line.text) for occurrence in candidate.occurrences
    )
    return (
        candidate.entry.importance
        + TITLE_WEIGHT * (spelling in title)
        + KEY_TERM_WEIGHT * is_key_term
        + SCAM_TERM_WEIGHT * (Condition.SCAM in candidate.entry.conditions)
        + FIELD_LABEL_WEIGHT * is_field_label
        + FIRST_PAGE_WEIGHT * is_on_first_page
        + TOPIC_WEIGHT * candidate.is_on_topic
        + REPETITION_WEIGHT * min(len(candidate.occurrences) - 1, MAX_COUNTED_REPETITIONS)
        + LENGTH_WEIGHT * min(len(spelling), MAX_COUNTED_LENGTH)
        - DENIAL_PENALTY * is_only_denied
    )


def _is_inside_label(occurrence: Occurrence, region: SourceRegion) -> bool:
    label = region.label_box
    return (
        label is not None
        and occurrence.line.page_index == region.page_index
        and label.x <= occurrence.box.center_x <= label.x + label.width
        and label.y <= occurrence.box.center_y <= label.y + label.height
    )
