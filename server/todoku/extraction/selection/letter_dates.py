"""Turn a letter's date and period cells into calendar dates."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from statistics import mode

from todoku.extraction.parsing.dates import DateMatch, find_dates
from todoku.extraction.parsing.duration import Duration
from todoku.extraction.parsing.periods import PeriodMatch
from todoku.extraction.parsing.year_inference import (
    YearContext,
    infer_date_from_weekdays,
    resolve_date,
)
from todoku.extraction.parsing.years import find_fiscal_years, find_months
from todoku.extraction.result import MAX_DATE, MIN_DATE
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.context import describe_value
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.scoring import score_candidate
from todoku.extraction.selection.spelling import list_label_stems
from todoku.extraction.selection.vocabulary import load_vocabulary
from todoku.extraction.selection.weights import load_weights

# A date further ahead is an expiry, which says little about when the letter was written.
MAX_PAGE_DATE_LEAD = timedelta(days=120)


@dataclass(frozen=True)
class LetterDates:
    issue_date: date | None
    dates: Sequence[Candidate[date]]
    """Every printed date, and the last day of every period whose origin is printed. Unscored."""
    arrival_periods: Sequence[Candidate[Duration]]


def collect_dates(grid: Grid, letter_text: str, scan_date: date) -> LetterDates:
    matches = [
        Candidate(cell.match, cell, describe_value(cell, grid))
        for cell in grid.cells
        if isinstance(cell.match, DateMatch)
    ]
    with_year = [match for match in matches if match.value.years]
    full_dates = _resolve_dates(with_year, YearContext(scan_date))
    issue_date = _find_issue_month(letter_text) or _select_issue_date(full_dates)
    printed_dates = [candidate.value for candidate in full_dates] + find_months(letter_text)
    fiscal_years = find_fiscal_years(letter_text)
    year_context = YearContext(
        scan_date=scan_date,
        page_date=issue_date
        or _find_nearest_date(printed_dates, scan_date)
        or infer_date_from_weekdays([match.value for match in matches], scan_date),
        fiscal_year=mode(fiscal_years) if fiscal_years else None,
    )

    dates = _resolve_dates(matches, year_context)
    arrival_periods = []
    for cell in grid.cells:
        if not isinstance(period := cell.match, PeriodMatch):
            continue
        context = describe_value(cell, grid)
        if load_vocabulary().markers.arrival_origin.occurs_in(period.origin_text):
            arrival_periods.append(Candidate(period.duration, cell, context))
        elif origin := _find_origin(period, dates, issue_date, year_context):
            dates.append(Candidate(period.get_last_day(origin), cell, context))
    valid_dates = [candidate for candidate in dates if MIN_DATE <= candidate.value <= MAX_DATE]
    return LetterDates(issue_date, valid_dates, arrival_periods)


def _resolve_dates(
    matches: Sequence[Candidate[DateMatch]], year_context: YearContext
) -> list[Candidate[date]]:
    return [
        Candidate(value, match.cell, match.context)
        for match in matches
        if (value := resolve_date(match.value, year_context))
    ]


def _find_nearest_date(dates: Sequence[date], scan_date: date) -> date | None:
    plausible_dates = [day for day in dates if MIN_DATE <= day <= scan_date + MAX_PAGE_DATE_LEAD]
    return min(plausible_dates, key=lambda day: abs(day - scan_date), default=None)


def _find_issue_month(letter_text: str) -> date | None:
    datelines = filter(load_vocabulary().markers.issue_month.occurs_in, letter_text.splitlines())
    return next((month.replace(day=1) for line in datelines for month in find_months(line)), None)


def _select_issue_date(dates: Sequence[Candidate[date]]) -> date | None:
    vocabulary = load_vocabulary()
    scored = [score_candidate(candidate, vocabulary.issue_date) for candidate in dates]
    min_score = load_weights().deadline.min_issue_date_score
    if labeled := [candidate for candidate in scored if candidate.score >= min_score]:
        return max(labeled, key=lambda candidate: candidate.score).value
    # A formal letter prints its date on a line of its own, without a label.
    for candidate in scored:
        is_dateline = candidate.cell.start == 0 and not candidate.cell.is_in_prose
        as_deadline = score_candidate(candidate, vocabulary.deadline)
        if is_dateline and candidate.score >= 0 and not (as_deadline.label or as_deadline.score):
            return candidate.value
    return None


def _find_origin(
    period: PeriodMatch,
    dates: Sequence[Candidate[date]],
    issue_date: date | None,
    year_context: YearContext,
) -> date | None:
    """The origin is a date itself, the letter's issue date, or the label of another date."""
    if origin_dates := find_dates(period.origin_text):
        return resolve_date(origin_dates[-1], year_context)
    if load_vocabulary().markers.issue_origin.occurs_in(period.origin_text):
        return issue_date
    origin_stems = tuple(list_label_stems(period.origin_text))
    for candidate in dates:
        labels = candidate.context.labels[:1]
        stems = [stem for label in labels for stem in list_label_stems(label.text)]
        if any(stem.startswith(origin_stems) for stem in stems):
            return candidate.value
    return None
