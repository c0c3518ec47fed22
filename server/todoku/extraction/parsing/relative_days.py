"""Find days whose month follows from the letter's issue date."""

import re
from dataclasses import dataclass
from datetime import date

from todoku.extraction.parsing.dates import WEEKDAYS
from todoku.extraction.parsing.duration import add_months
from todoku.extraction.parsing.numerals import parse_number
from todoku.extraction.parsing.years import SMALL_NUMBER_PATTERN

_MAX_DAY = 31
_DAY = rf"(?P<day>{SMALL_NUMBER_PATTERN})日"
# 今月20日 is "the 20th of this month" and 翌月末日 "the end of next month". The month of the meter
# reading (検針), bill (請求) or issue (発行) is the letter's own; that of any other event is not.
_DAY_OF_RELATIVE_MONTH = re.compile(
    r"(?<!の)(?:(?:検針|請求|発行)月の|(?=[今当本来翌]))(?:[今当本]月|(?P<next_month>[来翌]月))?の?"
    rf"(?:末日?|中(?=に)|{_DAY})"
)
# 18日(日) is "Sunday the 18th".
_DAY_WITH_WEEKDAY = re.compile(rf"(?<![0-9月]){_DAY}\((?P<weekday>[{WEEKDAYS}])\)")


@dataclass(frozen=True)
class RelativeDayMatch:
    start: int
    end: int
    day: int
    month_offset: int | None
    """Months after the month of issue. None means the next time that `day` comes."""
    weekday: int | None = None

    def get_date(self, issue_date: date) -> date:
        if self.month_offset is not None:
            return add_months(issue_date, self.month_offset, self.day)
        return add_months(issue_date, 1 if self.day < issue_date.day else 0, self.day)


def find_relative_days(text: str) -> list[RelativeDayMatch]:
    with_month = [
        RelativeDayMatch(*match.span(), _parse_day(match), 1 if match["next_month"] else 0)
        for match in _DAY_OF_RELATIVE_MONTH.finditer(text)
    ]
    with_weekday = [
        RelativeDayMatch(*match.span(), _parse_day(match), None, WEEKDAYS.index(match["weekday"]))
        for match in _DAY_WITH_WEEKDAY.finditer(text)
    ]
    return [match for match in with_month + with_weekday if 1 <= match.day <= _MAX_DAY]


def _parse_day(match: re.Match[str]) -> int:
    return (parse_number(match["day"]) or 0) if match["day"] else _MAX_DAY
