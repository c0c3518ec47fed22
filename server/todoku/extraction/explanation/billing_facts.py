"""Read the year, period and usage that a bill covers."""

import calendar
import re
from collections import Counter

from todoku.extraction.catalog.letter_text import LetterText
from todoku.extraction.explanation.labeled_values import find_label_value, iterate_label_values
from todoku.extraction.parsing.dates import find_dates
from todoku.extraction.parsing.years import find_fiscal_years, parse_years

# 令和7年分 is "for the year 2025".
TAX_YEAR = re.compile(r"(?P<era>令和)?(?P<year>\d{4}|\d{1,2})年[分中]")
# 12月分 is "for December", 1月ご利用分 "used in January", and 4~5月分 "for April to May".
BILLING_MONTHS = re.compile(
    r"(?<![\dか])(?:(?P<first>1[0-2]|0?[1-9])月?分?[~・,、-](?:(?:令和)?\d+年)?)?"
    r"(?P<last>1[0-2]|0?[1-9])月(?:ご?(?:利用|請求|使用|検針))?分"
)
# Last time, last month, last year, next time, next month, "from" or "up to": 前回分, 9月分から
OTHER_MONTH = re.compile(r"前回|前月|先月|前年|次回|翌月|分(から|より|以降|まで)")
# Period of use or billing period: ご使用期間
PERIOD_LABEL = re.compile(r"^(今回)?ご?(使用|利用|請求)期間")
# A range of whole months: 2026年10月~2026年11月
MONTH_RANGE = re.compile(
    r"(?<!\d)(1[0-2]|0?[1-9])月 ?~ ?(?:(?:令和)?\d+年)?(1[0-2]|0?[1-9])月(?!\d)"
)
# Usage or water used, but not last time's (前, 昨, 先): ご使用量, 今回使用水量(m3)
USAGE_LABEL = re.compile(r"^[^前昨先]{0,14}?使用(電力|水)?量(?!の|等)|^水量")
KILOWATT_HOURS = re.compile(r"(\d[\d,]*) ?kWh", re.IGNORECASE)
# 12m3, 12立方メートル (cubic meters) or 12㎥
CUBIC_METERS = re.compile(r"(\d[\d,]*(?:\.\d)?) ?(?:m(?!m)|立方|㎥)")
# Total or billed amount, and a sum with a minus sign or triangle: 合計 ▲3,200円
TOTAL_LABEL = re.compile(r"^(今回|差引)?[ご御]?(合計|請求)(金?額)?")
NEGATIVE_AMOUNT = re.compile(r"¥?[▲△-]¥?\d")
# 第2期 is "installment 2", but 随時1期 is a one-off charge and 期限 is "deadline".
INSTALLMENT_LABEL = re.compile(r"(?<![随時第\d])第?(\d{1,2})期(?![限間日])")


def find_fiscal_year(letter: LetterText) -> int | None:
    """Return the fiscal year that is printed most often, unless two are tied."""
    counts = Counter(find_fiscal_years(letter.text)).most_common(2)
    if not counts or (len(counts) == 2 and counts[0][1] == counts[1][1]):
        return None
    return counts[0][0]


def find_tax_year(letter: LetterText) -> int | None:
    for match in TAX_YEAR.finditer(letter.text):
        if len(years := parse_years(match["era"], match["year"])) == 1:
            return years[0]
    return None


def find_billing_period(letter: LetterText) -> str | None:
    """Return the billed months, such as `December`, or else the days of use."""
    periods = {
        _format_months(match)
        for sentence in letter.sentences
        if not OTHER_MONTH.search(sentence)
        for match in BILLING_MONTHS.finditer(sentence)
    }
    return periods.pop() if len(periods) == 1 else _find_usage_period(letter)


def _format_months(match: re.Match[str]) -> str:
    return " to ".join(calendar.month_name[int(month)] for month in match.groups() if month)


def _find_usage_period(letter: LetterText) -> str | None:
    for text in iterate_label_values(letter.lines, PERIOD_LABEL):
        if months := MONTH_RANGE.search(text):
            return _format_months(months)
        for end in find_dates(text):
            if (start := end.range_start) and start.day and end.day:
                return " to ".join(
                    f"{day.day} {calendar.month_abbr[day.month]}" for day in (start, end)
                )
    return None


def find_usage(letter: LetterText, quantity: re.Pattern[str]) -> str | None:
    match = find_label_value(letter.lines, USAGE_LABEL, quantity)
    return match[1] if match else None


def has_negative_total(letter: LetterText) -> bool:
    return find_label_value(letter.lines, TOTAL_LABEL, NEGATIVE_AMOUNT) is not None


def find_installment_number(letter: LetterText) -> int | None:
    """Return the installment that a single slip is for, or None if several are printed."""
    numbers = {int(number) for number in INSTALLMENT_LABEL.findall(letter.text)}
    return numbers.pop() if len(numbers) == 1 else None
