"""Detect an amount that has gained or lost a digit, by the other amounts of its letter."""

from collections.abc import Sequence

from todoku.extraction.layout.geometry import measure_horizontal_gap
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.vocabulary import load_vocabulary

# OCR can read the yen sign as this digit: ¥780 as 4780.
YEN_SIGN_LOOKALIKE = "4"


def contradicts_other_amounts(amount: Candidate[int], amounts: Sequence[Candidate[int]]) -> bool:
    checks = _may_include_yen_sign, _may_lack_last_digit, _is_below_own_charge
    return any(check(amount, amounts) for check in checks)


def _may_lack_last_digit(amount: Candidate[int], amounts: Sequence[Candidate[int]]) -> bool:
    """The amount has no separator to fix its length, and another amount extends it by one digit."""
    has_separator = "," in amount.cell.text
    return not has_separator and any(
        other.value // 10 == amount.value and other.score > 0 for other in amounts
    )


def _may_include_yen_sign(amount: Candidate[int], amounts: Sequence[Candidate[int]]) -> bool:
    """Without its first digit, the amount is printed elsewhere or is the sum of two others."""
    text = amount.cell.text
    if text[0] != YEN_SIGN_LOOKALIKE or not text[-1].isdigit():
        return False
    remainder = int(str(amount.value)[1:] or 0)
    values = {other.value for other in amounts if other.value}
    return remainder in values or any(remainder - value in values for value in values)


def _is_below_own_charge(amount: Candidate[int], amounts: Sequence[Candidate[int]]) -> bool:
    """A charge above the amount is larger than it, and nothing is deducted."""
    markers = load_vocabulary().markers
    column = [
        other
        for other in amounts
        if other.cell.line.page_index == amount.cell.line.page_index
        and other.cell.box.top < amount.cell.box.top
        and measure_horizontal_gap(other.cell.box, amount.cell.box) < 0
    ]
    if any(other.value < 0 or other.has_label(markers.deduction_label) for other in column):
        return False
    return any(
        other.value > amount.value and other.has_label(markers.charge_label) for other in column
    )
