"""Read the text that is printed beside or under a label."""

import re
from collections.abc import Iterator, Sequence

from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.selection.geometry import is_same_row, measure_horizontal_gap

MAX_GAP_BELOW_IN_LINE_HEIGHTS = 2


def iterate_label_values(lines: Sequence[TextLine], label: re.Pattern[str]) -> Iterator[str]:
    """For each match of `label`, yield the rest of its line, the next cell, and the cell below."""
    for line in lines:
        if match := label.search(line.text):
            neighbors = (find_line_to_right(line, lines), find_line_below(line, lines))
            texts = [line.text[match.end() :], *(other.text for other in neighbors if other)]
            yield from (stripped for text in texts if (stripped := text.strip(" :】]>")))


def find_label_value(
    lines: Sequence[TextLine], label: re.Pattern[str], value: re.Pattern[str]
) -> re.Match[str] | None:
    matches = (value.match(text) for text in iterate_label_values(lines, label))
    return next(filter(None, matches), None)


def find_line_to_right(line: TextLine, lines: Sequence[TextLine]) -> TextLine | None:
    candidates = (
        other
        for other in lines
        if other.page_index == line.page_index
        and not line.is_vertical
        and other.box.left > line.box.center_x
        and is_same_row(line.box, other.box)
    )
    return min(candidates, key=lambda other: other.box.left, default=None)


def find_line_below(line: TextLine, lines: Sequence[TextLine]) -> TextLine | None:
    max_top = line.box.bottom + MAX_GAP_BELOW_IN_LINE_HEIGHTS * line.box.height
    candidates = (
        other
        for other in lines
        if other.page_index == line.page_index
        and not line.is_vertical
        and line.box.center_y < other.box.top < max_top
        and measure_horizontal_gap(line.box, other.box) < 0
    )
    return min(candidates, key=lambda other: other.box.top, default=None)
