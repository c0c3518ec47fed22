"""Select the day on which the letter was written. It supplies missing years and period origins."""

from collections.abc import Sequence
from datetime import date

from todoku.extraction.parsing.dates import DateMatch
from todoku.extraction.parsing.years import find_months
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.scoring import score_candidate
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights


def select_issue_date(dates: Sequence[Candidate[date]], letter_text: str) -> date | None:
    vocabulary = load_vocabulary()
    scored = [score_candidate(candidate, vocabulary.issue_date) for candidate in dates]
    min_score = load_weights().deadline.min_issue_date_score
    best = max(scored, key=lambda candidate: candidate.score, default=None)
    if best and best.score >= min_score:
        return best.value

    month_lines = filter(vocabulary.markers.issue_month.occurs_in, letter_text.splitlines())
    months = [month.replace(day=1) for line in month_lines for month in find_months(line)]
    datelines = [candidate.value for candidate in scored if _is_dateline(candidate)]
    weakly_labeled = [best.value] if best and best.score > 0 else []
    return next(iter(months + datelines + weakly_labeled), None)


def _is_dateline(candidate: Candidate[date]) -> bool:
    """A formal letter prints its date on a line of its own, without a label."""
    cell = candidate.cell
    is_range = isinstance(cell.match, DateMatch) and cell.match.range_start is not None
    if is_range or cell.start > 0 or cell.is_in_prose or candidate.score < 0:
        return False
    as_deadline = score_candidate(candidate, load_vocabulary().deadline)
    return as_deadline.label is None and as_deadline.score == 0
