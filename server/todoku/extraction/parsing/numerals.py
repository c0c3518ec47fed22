"""Numbers written in Arabic digits, in kanji, or in both."""

import re
from collections.abc import Sequence
from fractions import Fraction

# The kanji for 0 to 9, then the formal 0, 1, 2, 3 and 5 of receipts and contracts.
KANJI_DIGITS = "〇一二三四五六七八九零壱弐参伍"
# The kanji for 10, 100, 1,000, 10,000 and 100,000,000, then the formal 10, 1,000 and 10,000.
KANJI_UNITS = "十百千万億拾阡萬"

_TO_PLAIN_FORM = str.maketrans(KANJI_DIGITS + KANJI_UNITS, "012345678901235十百千万億十千万", ",")
_UNIT_VALUES = (("億", 10**8), ("万", 10**4), ("千", 1000), ("百", 100), ("十", 10))
# 千 alone is 1,000, but 万 (10,000) needs a digit: 万一 is a word that means "just in case".
_MAX_STANDALONE_UNIT = 1000
_DECIMAL = re.compile(r"[0-9]{1,15}(\.[0-9]{1,4})?")


def parse_number(text: str) -> int | None:
    """Return the integer that all of `text` spells, such as 134000 for `13万4000`, or None."""
    value = _parse_with_units(text.translate(_TO_PLAIN_FORM), _UNIT_VALUES)
    return int(value) if value is not None and value.denominator == 1 else None


def _parse_with_units(text: str, units: Sequence[tuple[str, int]]) -> Fraction | None:
    if not units:
        return Fraction(text) if _DECIMAL.fullmatch(text) else None
    (unit, unit_value), *smaller_units = units
    if unit not in text:
        return _parse_with_units(text, smaller_units)

    head, _, tail = text.partition(unit)
    if not head and unit_value > _MAX_STANDALONE_UNIT:
        return None
    multiplier = _parse_with_units(head or "1", smaller_units)
    remainder = _parse_with_units(tail or "0", smaller_units)
    if multiplier is None or remainder is None or remainder >= unit_value:
        return None
    return multiplier * unit_value + remainder
