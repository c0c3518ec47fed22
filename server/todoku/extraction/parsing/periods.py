"""Find time limits that are counted from another day, such as "within 14 days of issue"."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

from todoku.extraction.parsing.duration import Duration, DurationUnit, add_duration
from todoku.extraction.parsing.numerals import parse_number

# Day, week, month and year.
_UNITS = {
    "日": DurationUnit.DAY,
    "週": DurationUnit.WEEK,
    "月": DurationUnit.MONTH,
    "年": DurationUnit.YEAR,
}
# The words that name the origin, back to a comma, a particle (は, に) or a label that ends in
# 期限, 期日 or 期間 ("time limit", "due date", "period").
_ORIGIN = r"(?P<origin>(?:(?<!期)[^\s、。:(はに]){1,10}?)"
# Example: 発行日の翌日から起算して14日以内, "within 14 days, counting from the day after issue".
_PERIOD = re.compile(
    _ORIGIN
    + r"""
    (?P<next_day>の?翌日)?                            # "the day after"
    (?:から|より|後|の(?=.{2,5}[前後]))、?\ ?         # "from" or "after"
    (?P<inclusive>起算して|数えて)?、?\ ?             # "counting from"
    (?P<count>[0-9]{1,3}|[一二三四五六七八九十]{1,3})\ ?
    (?:(?P<unit>[日週年])|[かヶケカヵ箇]月)間?        # days, weeks, years or months
    (?P<before>前(?=まで))?                           # "before"
    (?=以内|まで|目|後|を経過|です|\)|$)              # "within", "until", "-th", "later", "passed"
    """,
    re.VERBOSE,
)

# 停止日の前日まで is "by the day before the cut-off".
_DAY_BEFORE = re.compile(rf"{_ORIGIN}の前日(?=まで)")


@dataclass(frozen=True)
class PeriodMatch:
    start: int
    end: int
    origin_text: str
    """The words that name the day from which the period runs."""
    duration: Duration
    counts_origin_day: bool = False
    is_before_origin: bool = False

    def get_last_day(self, origin: date) -> date:
        if self.is_before_origin:
            return add_duration(origin, Duration(-self.duration.count, self.duration.unit))
        last_day = add_duration(origin, self.duration)
        return last_day - timedelta(days=1) if self.counts_origin_day else last_day


def find_periods(text: str) -> list[PeriodMatch]:
    days_before = [
        PeriodMatch(
            *match.span(), match["origin"], Duration(1, DurationUnit.DAY), is_before_origin=True
        )
        for match in _DAY_BEFORE.finditer(text)
    ]
    return days_before + [
        PeriodMatch(
            start=match.start(),
            end=match.end(),
            origin_text=match["origin"],
            duration=Duration(count, _UNITS[match["unit"] or "月"]),
            counts_origin_day=bool(match["inclusive"]) and not match["next_day"],
            is_before_origin=bool(match["before"]),
        )
        for match in _PERIOD.finditer(text)
        if (count := parse_number(match["count"]))
    ]
