"""Finds the label that a page gives to a number."""

import math
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import permutations

from todoku.extraction.ocr.glyphs import is_same_row
from todoku.extraction.ocr.text_line import Box, TextLine, merge_boxes

MAX_HEADING_LENGTH = 24
# A full stop, a polite verb ending, or "about" or "notice" in a title.
SENTENCE = re.compile("。|です|ま[すせし]|ください|ついて|お知らせ")
# In text heights.
MAX_SENTENCE_DISTANCE = 5.0
MAX_ROW_LABEL_OFFSET = 3.5
MAX_CAPTION_DISTANCE = 3.5

# 個人番号 (individual number), tolerating one misread or lost character;
# マイナンバー (My Number); English.
MY_NUMBER_LABEL = (
    r"個人.?号|個.?番号|[個个固]人番|^人番号|マイナン[バパハ]ー?"
    r"|(?i:my ?number|individual ?number)"
)
# The name of the card (カード), the scheme (制度) or the insurance card (保険証) is no label.
# Other numbers' labels end in 番号 (number), コード (code), ID or No, or mean telephone. The
# exception is 法人番号 (corporate number), which often shares My Number's field.
NUMBER_LABEL = re.compile(
    rf"(?P<my_number>(?>{MY_NUMBER_LABEL})"
    r"(?:カード\S{0,6}?の番号|(?!\)?(?:カード|制度|保険証))))"
    r"|(?<=[一-鿿ァ-ーせま])(?<!法人)番号|コード|ID|No\b|電話|TEL|ダイヤル"
)


@dataclass(frozen=True)
class Label:
    line: TextLine
    box: Box
    is_my_number: bool

    @property
    def is_heading(self) -> bool:
        return len(self.line.text) <= MAX_HEADING_LENGTH and not SENTENCE.search(self.line.text)


def find_labels(lines: Sequence[TextLine]) -> list[Label]:
    labels = [
        Label(line, line.get_span_box(*match.span()), is_my_number=bool(match["my_number"]))
        for line in lines
        for match in NUMBER_LABEL.finditer(line.text)
    ]
    return [*labels, *_find_wrapped_labels(lines)]


def select_label(
    number: Box, labels: Sequence[Label], other_numbers: Sequence[Box]
) -> Label | None:
    """Return the label in the row of `number`, else the nearest one around it."""
    row_labels = [label for label in labels if _is_left_of(label.box, number)]
    row_label = max(row_labels, key=lambda label: label.box.right, default=None)
    # A label that another number follows is that number's.
    if row_label and not any(
        _is_left_of(row_label.box, other) and _is_left_of(other, number) for other in other_numbers
    ):
        return row_label
    nearby_labels = [
        label for label in labels if _is_above(label, number) or _is_beside(label, number)
    ]
    # A label after or below a number usually starts the next field, so it is the last resort.
    max_distance = MAX_CAPTION_DISTANCE * number.height
    if all(_get_distance(label.box, number) > max_distance for label in nearby_labels):
        nearby_labels += [
            label
            for label in labels
            if label.is_my_number and _get_distance(label.box, number) <= max_distance
        ]
    return min(nearby_labels, key=lambda label: _get_distance(label.box, number), default=row_label)


def _find_wrapped_labels(lines: Sequence[TextLine]) -> Iterator[Label]:
    """Find a label that a narrow cell breaks over two lines, such as 個人 above 番号."""
    for upper, lower in permutations([line for line in lines if len(line.text) <= 4], 2):
        is_below = upper.box.add_margin(0, 2 * upper.box.height).contains_center(lower.box)
        if is_below and re.fullmatch(MY_NUMBER_LABEL, upper.text + lower.text):
            yield Label(upper, merge_boxes([upper.box, lower.box]), is_my_number=True)


def _is_left_of(first: Box, second: Box) -> bool:
    return first.center_x < second.left and is_same_row(first, second)


def _is_beside(label: Label, number: Box) -> bool:
    """Tell whether `label` can head a cell on the left that spans several rows."""
    offset = abs(label.box.center_y - number.center_y) / number.height
    return label.is_heading and label.box.center_x < number.left and offset < MAX_ROW_LABEL_OFFSET


def _is_above(label: Label, number: Box) -> bool:
    line_box = label.line.box.add_margin(number.height, 0)
    distance = (number.top - label.box.center_y) / number.height
    is_in_column = line_box.left < number.right and number.left < line_box.right
    return is_in_column and distance > 0 and (label.is_heading or distance < MAX_SENTENCE_DISTANCE)


def _get_distance(first: Box, second: Box) -> float:
    gap_x = max(0, first.left - second.right, second.left - first.right)
    return math.hypot(gap_x, first.center_y - second.center_y)
