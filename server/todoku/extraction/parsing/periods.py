"""Find time limits that are counted from another day, such as "within 14 days of issue"."""

import calendar
import re
from dataclasses import dataclass
from datetime import date, timedelta

from todoku.extraction.parsing.duration import Duration, DurationUnit
from todoku.extraction.parsing.numerals import parse_number

_UNITS = {
    "日": DurationUnit.DAY,
    "週": DurationUnit.WEEK,
    "月": DurationUnit.MONTH,
    "年": DurationUnit.YEAR,
}
# Example: 発行日の翌日から起算して14日以内, "within 14 days, counting from the day after issue".
_PERIOD = re.compile(
    r"""
    (?P<origin>[^\s、。:(はに]{1,10}?)                # the origin, back to a particle or a comma
    (?P<next_day>の?翌日)?                            # "the day after"
    (?:から|より|後|の(?=.{2,5}後))、?\ ?             # "from" or "after"
    (?P<inclusive>起算して|数えて)?、?\ ?             # "counting from"
    (?P<count>[0-9]{1,3}|[一二三四五六七八九十]{1,3})\ ?
    (?:(?P<unit>[日週年])|[かヶケカヵ箇]月)間?        # days, weeks, years or months
    (?=以内|まで|目|後|を経過|です|\)|$)              # "within", "until", "-th", "later", "passed"
    """,
    re.VERBOSE,
)

# 今月20日 is "the 20th of this month" and 翌月末日 "the end of next month". The month of the meter
# reading (検針), bill (請求) or issue (発行) is the letter's own; that of any other event is not.
_RELATIVE_DAY = re.compile(
    r"(?<!の)(?:(?:検針|請求|発行)月の|(?=[今当本来翌]))(?:[今当本]月|(?P<next_month>[来翌]月))?の?"
    r"(?:末日?|(?P<day>[0-9]{1,2})日)"
)
_MAX_DAY = 31


@dataclass(frozen=True)
class PeriodMatch:
    start: int
    end: int
    origin_text: str
    """The words that name the day from which the period runs."""
    duration: Duration
    counts_origin_day: bool

    def get_last_day(self, origin: date) -> date:
        last_day = _add_duration(origin, self.duration)
        return last_day - timedelta(days=1) if self.counts_origin_day else last_day


@dataclass(frozen=True)
class RelativeDayMatch:
    """A day of the month in which the letter was issued, or of the next."""

    start: int
    end: int
    month_offset: int
    day: int

    def get_date(self, issue_date: date) -> date:
        return _add_months(issue_date, self.month_offset, self.day)


def find_relative_days(text: str) -> list[RelativeDayMatch]:
    return [
        RelativeDayMatch(match.start(), match.end(), 1 if match["next_month"] else 0, day)
        for match in _RELATIVE_DAY.finditer(text)
        if 1 <= (day := int(match["day"] or _MAX_DAY)) <= _MAX_DAY
    ]


def find_periods(text: str) -> list[PeriodMatch]:
    return [
        PeriodMatch(
            start=match.start(),
            end=match.end(),
            origin_text=match["origin"],
            duration=Duration(count, _UNITS[match["unit"] or "月"]),
            counts_origin_day=bool(match["inclusive"]) and not match["next_day"],
        )
        for match in _PERIOD.finditer(text)
        if (count := parse_number(match["count"]))
    ]


def _add_duration(origin: date, duration: Duration) -> date:
    match duration.unit:
        case DurationUnit.DAY:
            return origin + timedelta(days=duration.count)
        case DurationUnit.WEEK:
            return origin + timedelta(weeks=duration.count)
        case DurationUnit.MONTH:
            return _add_months(origin, duration.count, origin.day)
        case DurationUnit.YEAR:
            return _add_months(origin, 12 * duration.count, origin.day)


def _add_months(origin: date, month_count: int, day: int) -> date:
    """Return `day` of the later month, or its last day if that month is shorter."""
    year, month_index = divmod(12 * origin.year + origin.month - 1 + month_count, 12)
    day_count = calendar.monthrange(year, month_index + 1)[1]
    return date(year, month_index + 1, min(day, day_count))
