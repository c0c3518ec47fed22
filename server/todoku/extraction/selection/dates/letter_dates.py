"""Turn a letter's date and period cells into calendar dates."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from statistics import mode

from todoku.extraction.japanese.spelling import list_label_stems
from todoku.extraction.parsing.dates import DateMatch, find_dates
from todoku.extraction.parsing.duration import Duration
from todoku.extraction.parsing.periods import PeriodMatch
from todoku.extraction.parsing.relative_days import RelativeDayMatch
from todoku.extraction.parsing.year_inference import (
    YearContext,
    infer_date_from_weekdays,
    resolve_date,
)
from todoku.extraction.parsing.years import find_fiscal_years, find_months
from todoku.extraction.result import MAX_DATE, MIN_DATE
from todoku.extraction.selection.candidates import Candidate, list_candidates
from todoku.extraction.selection.dates.issue_date import select_issue_date
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.vocabulary import load_vocabulary

# A date further ahead is an expiry, which says little about when the letter was written.
MAX_PAGE_DATE_LEAD = timedelta(days=120)


@dataclass(frozen=True)
class LetterDates:
    issue_date: date | None
    dates: Sequence[Candidate[date]]
    """Every printed date, and the last day of every period whose origin is printed. Unscored."""
    arrival_periods: Sequence[Candidate[Duration]]

    def is_before_issue(self, day: date) -> bool:
        return self.issue_date is not None and day < self.issue_date


def collect_dates(grid: Grid, letter_text: str, scan_date: date) -> LetterDates:
    matches = list_candidates(grid, DateMatch)
    with_year = [match for match in matches if match.value.years]
    full_dates = _resolve_dates(with_year, YearContext(scan_date))
    issue_date = select_issue_date(full_dates, letter_text)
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
    if issue_date:
        relative_days = list_candidates(grid, RelativeDayMatch)
        dates += [day.replace_value(day.value.get_date(issue_date)) for day in relative_days]
    arrival_periods = []
    for period in list_candidates(grid, PeriodMatch):
        if load_vocabulary().markers.arrival_origin.occurs_in(period.value.origin_text):
            arrival_periods.append(period.replace_value(period.value.duration))
        elif origin := _find_origin(period.value, dates, issue_date, year_context):
            dates.append(period.replace_value(period.value.get_last_day(origin)))
    valid_dates = [candidate for candidate in dates if MIN_DATE <= candidate.value <= MAX_DATE]
    return LetterDates(issue_date, valid_dates, arrival_periods)


def _resolve_dates(
    matches: Sequence[Candidate[DateMatch]], year_context: YearContext
) -> list[Candidate[date]]:
    return [
        match.replace_value(value)
        for match in matches
        if (value := resolve_date(match.value, year_context))
    ]


def _find_nearest_date(dates: Sequence[date], scan_date: date) -> date | None:
    plausible_dates = [day for day in dates if MIN_DATE <= day <= scan_date + MAX_PAGE_DATE_LEAD]
    return min(plausible_dates, key=lambda day: abs(day - scan_date), default=None)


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
    origin_stems = list_label_stems(period.origin_text)
    for candidate in dates:
        labels = candidate.context.labels[:1]
        stems = [stem for label in labels for stem in list_label_stems(label.text)]
        if any(origin_stem in stem for origin_stem in origin_stems for stem in stems):
            return candidate.value
    return None
