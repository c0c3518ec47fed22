"""Spatial relations between boxes."""

from collections import Counter
from collections.abc import Sequence

from todoku.extraction.ocr.text_line import Box, TextLine

MIN_ROW_OVERLAP_RATIO = 0.3


def measure_horizontal_gap(first: Box, second: Box) -> float:
    """Return the distance between the boxes' x ranges, negative where they overlap."""
    return max(first.left, second.left) - min(first.right, second.right)


def measure_vertical_gap(first: Box, second: Box) -> float:
    """Return the distance between the boxes' y ranges, negative where they overlap."""
    return max(first.top, second.top) - min(first.bottom, second.bottom)


def measure_distance(first: Box, second: Box) -> float:
    gaps = measure_horizontal_gap(first, second), measure_vertical_gap(first, second)
    return sum(max(gap, 0) for gap in gaps)


def is_same_row(first: Box, second: Box) -> bool:
    min_overlap = MIN_ROW_OVERLAP_RATIO * min(first.height, second.height)
    return -measure_vertical_gap(first, second) >= min_overlap


def find_vertical_pages(lines: Sequence[TextLine]) -> set[int]:
    """Return the indexes of the pages on which most text is written vertically."""
    character_balance: Counter[int] = Counter()
    for line in lines:
        character_balance[line.page_index] += len(line.text) * (1 if line.is_vertical else -1)
    return {page_index for page_index, balance in character_balance.items() if balance > 0}


def to_reading_frame(box: Box, is_vertical_page: bool) -> Box:
    """Rotate a box of a vertical page, so that on every page text runs right and lines run down."""
    if not is_vertical_page:
        return box
    return Box(left=box.top, top=-box.right, right=box.bottom, bottom=-box.left)
