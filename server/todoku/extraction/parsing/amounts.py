"""Find yen amounts in normalized text."""

import re
from dataclasses import dataclass

from todoku.extraction.parsing.numerals import KANJI_DIGITS, KANJI_UNITS, parse_number
from todoku.extraction.result import MAX_AMOUNT_YEN

_KANJI = KANJI_DIGITS + KANJI_UNITS
_DIGIT = f"[0-9{KANJI_DIGITS}]"
_AMOUNT = re.compile(
    rf"""
    (?P<sign>[▲△]\ ?|(?<![0-9A-Za-z円)])[-−])?     # ▲3,200 and -3,200 are negative
    (?P<symbol>[¥\\][ *]*)?                        # fonts print the yen sign as a backslash
    (?P<inner_sign>(?<=[¥\\])[-−])?                # ¥-3,200
    (?P<number>
        [0-9](?:\ [0-9](?![0-9,.])){{2,}}          # one digit per box: 2 4 0 0 0
      | {_DIGIT}{{1,3}}(?:、{_DIGIT}{{3}})+(?=円)  # the comma of vertical writing: 二六、八四〇
      | [0-9{_KANJI}](?:[0-9{_KANJI}OoIl壬干]|[,.](?=[0-9OoIl])|\ ?,\ ?(?=[0-9]{{3}}(?![0-9])))*
    )
    (?P<unit>\ ?[円圓])?                           # yen, in its current and its old form
    """,
    re.VERBOSE,
)
# OCR reads 0 and 1 as letters, and 千 (1,000) as the similar 壬 or 干.
_LOOKALIKES_TO_DIGITS = str.maketrans("OoIl壬干", "0011千千")
# The headers of a slip's digit boxes (thousands, hundreds, tens) spell a number: 千百十円.
_DIGIT_POSITIONS = "千百十"
# OCR often reads the thousands separator as a period: 12.340.
_GROUPED_DIGITS = re.compile(r"[1-9][0-9]{0,2}([,.][0-9]{3})+")
# A digit is missing or extra: 12,34 or 1234,567.
_MISPLACED_SEPARATOR = re.compile(rf",(?!{_DIGIT}{{3}}(?![0-9]))|[0-9]{{4}},")
# Without a currency mark, a number must not be part of a code, a time, an ordinal (第1, "first")
# or an era year (令和8), and must not have a unit (30日, "30 days").
_BARE_NUMBER = re.compile(
    r"(?<![A-Za-z0-9./#〒第和成~])(?<![0-9][-:])(0|[1-9][0-9,. ]*)-?(?=$|[ ()*])(?! ?(m3|kWh|%))"
)
# The digits under a convenience store barcode end in expiry, stamp flag, amount and check digit:
# 270331-0-024000-6.
_BARCODE_TAIL = re.compile(r"(?<![0-9])[0-9]{6}-[01]-(?P<amount>[0-9]{6})-[0-9](?![0-9])")


@dataclass(frozen=True)
class AmountMatch:
    start: int
    end: int
    yen: int
    has_currency_mark: bool
    is_negative: bool
    is_malformed: bool
    """Letters stood in for digits, or the digit groups are irregular, so `yen` is a guess."""


def find_amounts(text: str) -> list[AmountMatch]:
    """Return each sum of money in `text`, and each bare number that a label could make one."""
    amounts = (_parse_amount(match) for match in _AMOUNT.finditer(text))
    return [amount for amount in amounts if amount]


def find_barcode_amounts(text: str) -> list[int]:
    return [int(match["amount"]) for match in _BARCODE_TAIL.finditer(text)]


def _parse_amount(match: re.Match[str]) -> AmountMatch | None:
    has_currency_mark = bool(match["symbol"] or match["unit"])
    printed_digits = match["number"].replace(" ", "").replace("、", ",")
    digits = printed_digits.translate(_LOOKALIKES_TO_DIGITS)
    is_grouped = bool(_GROUPED_DIGITS.fullmatch(digits))
    if not has_currency_mark:
        is_decimal = "." in digits and not is_grouped
        if is_decimal or not _BARE_NUMBER.match(match.string, match.start("number")):
            return None

    yen = parse_number(digits.replace(".", "") if is_grouped else digits)
    if yen is None or yen > MAX_AMOUNT_YEN or _DIGIT_POSITIONS in digits:
        return None
    has_lost_leading_digit = digits.startswith("0") and len(digits) > 1
    return AmountMatch(
        start=match.start(),
        end=match.end(),
        yen=yen,
        has_currency_mark=has_currency_mark,
        is_negative=bool(match["sign"] or match["inner_sign"]),
        is_malformed=digits != printed_digits
        or has_lost_leading_digit
        or bool(_MISPLACED_SEPARATOR.search(digits)),
    )
