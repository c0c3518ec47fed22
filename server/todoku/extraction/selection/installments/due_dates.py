"""List the dates on which an installment could be due."""

from collections import defaultdict
from dataclasses import replace
from datetime import date

from todoku.extraction.parsing.dates import DateMatch
from todoku.extraction.result import DeadlineKind
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.dates.deadline_scoring import score_as_deadline
from todoku.extraction.selection.dates.letter_dates import LetterDates
from todoku.extraction.selection.weights import load_weights

MIN_SERIES_LENGTH = 3


def list_due_dates(dates: LetterDates) -> list[Candidate[date]]:
    """Return the labeled payment dates or, failing a series of those, a series by any label."""
    min_score = load_weights().installments.min_date_score
    labeled = [
        candidate
        for candidate in map(score_as_deadline, dates.dates)
        if candidate.score >= min_score and candidate.allows_kind(DeadlineKind.PAY)
    ]
    labeled = _drop_weakly_labeled(labeled)
    if len({candidate.value for candidate in labeled}) >= MIN_SERIES_LENGTH:
        return labeled
    return labeled + _find_future_series(dates)


def _drop_weakly_labeled(due_dates: list[Candidate[date]]) -> list[Candidate[date]]:
    """Beside several explicit due dates, a slip's "usable until" dates are not installments."""
    min_score = load_weights().installments.min_explicit_date_score
    explicit = [due_date for due_date in due_dates if due_date.score >= min_score]
    if len({due_date.value for due_date in explicit}) <= 1:
        return due_dates
    stems = {due_date.label_stem for due_date in explicit}
    return [
        due_date for due_date in due_dates if due_date.label_stem in stems or not due_date.label
    ]


def _find_future_series(dates: LetterDates) -> list[Candidate[date]]:
    """A bill that lists several future days under one header is listing payments."""
    score = load_weights().installments.series_score
    series_by_header = defaultdict(list)
    for candidate in dates.dates:
        match = candidate.cell.match
        is_single_day = isinstance(match, DateMatch) and match.range_start is None
        if is_single_day and dates.issue_date and candidate.value > dates.issue_date:
            for label in candidate.context.labels:
                entry = replace(candidate, label=label, score=score)
                series_by_header[label.page_box].append(entry)
    series = max(series_by_header.values(), key=len, default=[])
    return series if len({entry.value for entry in series}) >= MIN_SERIES_LENGTH else []
