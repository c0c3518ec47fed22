"""Finds the 12-digit numbers that a page labels as My Number."""

import re
from collections.abc import Sequence
from itertools import combinations, permutations

from todoku.extraction.my_number.labels import Label, find_labels, select_label
from todoku.extraction.my_number.printed_numbers import PrintedNumber, find_printed_numbers
from todoku.extraction.ocr.text_line import TextLine

DIGIT_COUNT = 12
CORPORATE_NUMBER_GROUP_LENGTHS = [1, 4, 4, 4]
# Shorter numbers are row numbers or parts of a label, as in 12桁 (12 digits).
MIN_VALUE_DIGIT_COUNT = 4
# Mobile, IP and freephone numbers have 11 digits: 090-1234-5678.
PHONE_NUMBER = re.compile(r"0[5789]0\d{8}")


def find_my_numbers(lines: Sequence[TextLine]) -> list[PrintedNumber]:
    """Return the numbers in the rows of `lines` labeled My Number. A wrapped one is two parts."""
    labels = find_labels(lines)
    if not any(label.is_my_number for label in labels):
        return []
    numbers = find_printed_numbers(lines)
    value_boxes = [number.box for number in numbers if len(number.digits) >= MIN_VALUE_DIGIT_COUNT]
    candidates = [candidate for number in numbers for candidate in _find_candidates(number)]
    my_numbers: list[PrintedNumber] = []
    for candidate in sorted(candidates, key=lambda candidate: candidate.box.top):
        label = select_label(candidate.box, labels, value_boxes)
        if (
            _is_labeled_my_number(candidate, label)
            if label
            else _continues_column(candidate, my_numbers)
        ):
            my_numbers.append(candidate)
    for head, tail in permutations(numbers, 2):
        if _is_wrapped_number(head, tail):
            label = select_label(head.box, labels, value_boxes)
            if label and label.is_my_number:
                my_numbers += [head, tail]
    return my_numbers


def _is_wrapped_number(head: PrintedNumber, tail: PrintedNumber) -> bool:
    """Tell whether `head` ends a line and `tail` starts the next, with 12 digits in all."""
    last, first = head.groups[-1], tail.groups[0]
    return (
        last.end == len(last.line.text)
        and first.start == 0
        and len(head.digits) + len(tail.digits) == DIGIT_COUNT
        and tail.box.left < head.box.left
        and head.box.center_y < tail.box.top < head.box.bottom + 2 * head.box.height
    )


def _find_candidates(number: PrintedNumber) -> list[PrintedNumber]:
    """Return the parts of `number` with My Number's length. Adjacent cells can lengthen it."""
    if (
        number.group_lengths == CORPORATE_NUMBER_GROUP_LENGTHS
        and len({group.line for group in number.groups}) == 1
    ):
        return [number]
    parts = [
        PrintedNumber(number.groups[start:end])
        for start, end in combinations(range(len(number.groups) + 1), 2)
    ]
    candidates = [part for part in parts if len(part.digits) == DIGIT_COUNT]
    usual_candidates = [part for part in candidates if part.group_lengths in ([12], [4, 4, 4])]
    if candidates:
        return usual_candidates or candidates
    # OCR can drop a digit, or read a box's edge as a 1.
    is_off_by_one = abs(len(number.digits) - DIGIT_COUNT) == 1
    return [number] if is_off_by_one and not PHONE_NUMBER.fullmatch(number.digits) else []


def _is_labeled_my_number(candidate: PrintedNumber, label: Label) -> bool:
    # 法人番号 (corporate number) is public, has 13 digits and often shares the field.
    is_corporate_number = len(candidate.digits) == DIGIT_COUNT + 1 and "法人" in label.line.text
    return label.is_my_number and not is_corporate_number


def _continues_column(candidate: PrintedNumber, my_numbers: Sequence[PrintedNumber]) -> bool:
    return len(candidate.digits) == DIGIT_COUNT and any(
        abs(number.box.left - candidate.box.left) < candidate.box.height for number in my_numbers
    )
