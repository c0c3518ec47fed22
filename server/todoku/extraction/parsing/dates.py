"""Find printed dates in normalized text. `year_inference` turns them into calendar dates."""

import calendar
import re
from dataclasses import dataclass, replace
from datetime import date

from todoku.extraction.parsing.numerals import parse_number
from todoku.extraction.parsing.years import (
    ERA_PATTERN,
    SMALL_NUMBER_PATTERN,
    YEAR_PATTERN,
    parse_years,
)

# Monday to Sunday.
WEEKDAYS = "月火水木金土日"
# 2月末日 is "the last day of February", and 2月中に is "during February".
_MONTH_END = "(?P<month_end>末|中(?=に))"
_LEAP_YEAR = 2000

_ERA = rf"(?:(?P<era>{ERA_PATTERN})[ .]?)?"
# The year may be repeated in the other calendar: 令和8年(2026年) or 2026(令和8)年.
_YEAR = rf"{_ERA}(?P<year>{YEAR_PATTERN}) ?(?:\([^()]{{2,6}}\))?年 ?(?:\([^()]{{2,7}}\))? ?"
_DAY = rf"(?P<day>(?:{SMALL_NUMBER_PATTERN})(?= ?日)|{_MONTH_END})(?: ?日)?"
# (金), (金曜日), (月・祝) or 金曜日: Friday, or Monday and a public holiday.
_WEEKDAY = rf"(?: ?\(? ?(?P<weekday>[{WEEKDAYS}])(?:(?:曜日?)?(?:.?[祝休]日?)? ?\)|曜日?))?"
_DATE_FORMATS = tuple(
    re.compile(pattern + _WEEKDAY)
    for pattern in (
        # Year (年), month (月) and day (日): 令和8年6月30日, 6月30日 or 6月末日
        rf"(?:{_YEAR}|(?<![0-9]))(?P<month>1 [0-2]|[0-9]{{1,2}}|[〇一二三四五六七八九十]{{1,2}})"
        rf" ?月 ?{_DAY}",
        # R8.6.30, 2026/06/30, or 2026.6.-5 from a date stamp that pads with a hyphen
        rf"{_ERA}(?<![0-9])(?<![0-9][.,/])(?P<year>[0-9]{{4}}|[0-9]{{1,2}}) ?[./・] ?-?"
        r"(?P<month>[0-9]{1,2}) ?[.,/・] ?-?(?P<day>[0-9]{1,2})(?![0-9]|[.,/][0-9])",
        # 2026-06-30 or R8-06-30
        r"(?<![0-9A-Z-])(?P<era>R)?(?P<year>(?(era)[0-9]{1,2}|20[0-9]{2}))-"
        r"(?P<month>[0-9]{1,2})-(?P<day>[0-9]{1,2})(?![0-9-])",
        # 20260630
        r"(?<![0-9A-Z-])(?P<year>20[2-3][0-9])(?P<month>[01][0-9])(?P<day>[0-3][0-9])(?![0-9円-])",
        # 6/30, but not a count of payments (回), pages (ページ, 頁) or sheets (枚)
        r"(?<![0-9/.])(?P<month>[0-9]{1,2})/(?P<day>[0-9]{1,2})(?![0-9/]| ?[回ペ頁枚])",
    )
)
# The text between the two ends of a range: an unreadable weekday or a time, then "~" or から
# ("from"), then perhaps 同年 ("of the same year") or 翌年 ("of the next year").
_RANGE_LINK = (
    r"(?:\(.?\))?[ 0-9:時分午前後]{0,9}(?:[~〜\-−–—―ー]|から|より|(?=同年))[ 、]?(?:[同翌]年)?"
)
_RANGE_SEPARATOR = re.compile(_RANGE_LINK)
# The end of a range within one month (同月): ~30日 or ・30日, but not から30日以内 ("within
# 30 days").
_RANGE_END_DAY = re.compile(
    rf"(?:{_RANGE_LINK}|[・、,])(?:同月)?{_DAY}(?!日|以内|間|目|後|を経){_WEEKDAY}"
)


@dataclass(frozen=True)
class DateMatch:
    """A printed date. For a range, the span covers both ends and the fields hold the last day."""

    start: int
    end: int
    years: tuple[int, ...]
    """Each Western year that the printed year can mean. Empty if no year is printed."""
    month: int
    day: int | None
    """None for the last day of the month."""
    weekday: int | None
    range_start: "DateMatch | None" = None

    def get_date(self, year: int) -> date | None:
        """Return this month and day in `year`, or None if that day does not exist."""
        day_count = calendar.monthrange(year, self.month)[1]
        day = day_count if self.day is None else self.day
        return date(year, self.month, day) if 1 <= day <= day_count else None


def find_dates(text: str) -> list[DateMatch]:
    """Return each valid date or date range in `text`, from left to right."""
    dates = []
    remaining_text = text
    for date_format in _DATE_FORMATS:
        dates += [_parse_date(match) for match in date_format.finditer(remaining_text)]
        remaining_text = date_format.sub(lambda match: "_" * len(match[0]), remaining_text)
    return _merge_ranges(text, sorted(filter(None, dates), key=lambda match: match.start))


def _parse_date(match: re.Match[str]) -> DateMatch | None:
    groups = match.groupdict()
    years = parse_years(groups.get("era"), groups["year"]) if groups.get("year") else ()
    month = parse_number(groups["month"].replace(" ", "")) or 0
    if (groups.get("year") and not years) or not 1 <= month <= 12:
        return None
    parsed = DateMatch(*match.span(), years, month, _parse_day(match), _parse_weekday(match))
    return parsed if _is_valid_date(parsed) else None


def _is_valid_date(match: DateMatch) -> bool:
    return any(match.get_date(year) for year in match.years or [_LEAP_YEAR])


def _parse_day(match: re.Match[str]) -> int | None:
    return (
        None
        if match.groupdict().get("month_end")
        else parse_number(match["day"].replace(" ", "")) or 0
    )


def _parse_weekday(match: re.Match[str]) -> int | None:
    return WEEKDAYS.index(match["weekday"]) if match["weekday"] else None


def _merge_ranges(text: str, dates: list[DateMatch]) -> list[DateMatch]:
    merged: list[DateMatch] = []
    for current in dates:
        if merged and _RANGE_SEPARATOR.fullmatch(text, merged[-1].end, current.start):
            merged.append(_create_range(merged.pop(), current))
        elif end_day := _RANGE_END_DAY.match(text, current.end):
            day, weekday = _parse_day(end_day), _parse_weekday(end_day)
            last = replace(current, end=end_day.end(), day=day, weekday=weekday)
            merged.append(_create_range(current, last))
        else:
            merged.append(current)
    return [match for match in merged if _is_valid_date(match)]


def _create_range(first: DateMatch, last: DateMatch) -> DateMatch:
    year_offset = 1 if last.month < first.month else 0
    years = last.years or tuple(year + year_offset for year in first.years)
    return replace(last, start=first.start, years=years, range_start=first)
