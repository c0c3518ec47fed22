"""Years in the Western calendar and in Japanese eras."""

import re
from datetime import date

from todoku.extraction.parsing.numerals import parse_number

_CENTURY_FIRST_YEAR = 2001
_REIWA_FIRST_YEAR = 2019
# Year 1 of the eras before Reiwa (令和, R), by name and by initial: Heisei and Showa.
_ERA_FIRST_YEARS = {"平成": 1989, "H": 1989, "昭和": 1926, "S": 1926}
# 元年 is "the first year" of an era.
_FIRST_YEAR_WORD = "元"
_WESTERN_YEARS = range(1900, 2101)
_MID_MONTH_DAY = 15

# OCR often reads the 令 of 令和 as 合 or 今.
ERA_PATTERN = "[令合今]和|平成|昭和|(?<![A-Za-z])[RHS]"
# 8, 2026, 二〇二六 or 元.
YEAR_PATTERN = "[0-9]{4}|[0-9]{1,2}|[〇一二三四五六七八九十千]{1,5}|元"
# A month or day number: 25, 2 5 (full-width digits read apart) or 二十五.
SMALL_NUMBER_PATTERN = "[0-3] ?[0-9]|[0-9]{1,2}|[〇一二三四五六七八九十]{1,3}"

_ERA_AND_YEAR = rf"(?:(?P<era>{ERA_PATTERN}) ?|(?=[0-9]{{4}}))(?P<year>{YEAR_PATTERN}) ?年"
# 令和8年度 is "fiscal year 2026".
_FISCAL_YEAR = re.compile(rf"{_ERA_AND_YEAR}度")
# 2026年12月 is "December 2026".
_YEAR_AND_MONTH = re.compile(rf"{_ERA_AND_YEAR} ?(?P<month>{SMALL_NUMBER_PATTERN}) ?月")


def parse_years(era: str | None, year_text: str) -> tuple[int, ...]:
    """Return each Western year that is meant: `27` without an era may be 2027 or Reiwa 27."""
    number = 1 if year_text == _FIRST_YEAR_WORD else parse_number(year_text)
    if not number:
        return ()
    if number in _WESTERN_YEARS:
        return (number,)
    if era:
        first_years = [_ERA_FIRST_YEARS.get(era, _REIWA_FIRST_YEAR)]
    else:
        first_years = [_REIWA_FIRST_YEAR, _CENTURY_FIRST_YEAR]
    years = (first_year + number - 1 for first_year in first_years)
    return tuple(year for year in years if year in _WESTERN_YEARS)


def find_fiscal_years(text: str) -> list[int]:
    matches = _FISCAL_YEAR.finditer(text)
    return [year for match in matches for year in parse_years(match["era"], match["year"])]


def find_months(text: str) -> list[date]:
    """Return the middle day of each month that `text` prints together with its year."""
    return [
        date(year, month, _MID_MONTH_DAY)
        for match in _YEAR_AND_MONTH.finditer(text)
        if (month := parse_number(match["month"])) and month <= 12
        for year in parse_years(match["era"], match["year"])
    ]
