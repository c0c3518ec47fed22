"""Join the lines of a wrapped sentence, so that a value keeps the verb that follows it."""

from collections.abc import Callable, Sequence
from itertools import chain

from todoku.extraction.layout.geometry import (
    is_same_row,
    measure_horizontal_gap,
    to_reading_frame,
)
from todoku.extraction.layout.line_breaks import load_line_breaks
from todoku.extraction.ocr.text_line import Box, TextLine, merge_boxes

MIN_PROSE_LENGTH = 11
# Distances are in line heights.
MAX_LINE_GAP = 1.8
MAX_FRAGMENT_GAP = 4.5
MAX_INDENT = 3
MAX_HEIGHT_RATIO = 1.7

_SuccessorFinder = Callable[[Sequence[TextLine], Sequence[TextLine]], TextLine | None]


def is_prose(text: str) -> bool:
    return len(text) >= MIN_PROSE_LENGTH and bool(load_line_breaks().sentence.search(text))


def join_paragraphs(lines: Sequence[TextLine]) -> list[TextLine]:
    """Return `lines` with each wrapped sentence as one line, in the order of their first lines."""
    return _join_lines(_join_lines(lines, _find_next_fragment), _find_wrapped_line)


def _join_lines(lines: Sequence[TextLine], find_successor: _SuccessorFinder) -> list[TextLine]:
    remaining_lines = list(lines)
    joined_lines = []
    while remaining_lines:
        parts = [first := remaining_lines.pop(0)]
        candidates = [
            line
            for line in remaining_lines
            if (line.page_index, line.is_vertical) == (first.page_index, first.is_vertical)
        ]
        while successor := find_successor(parts, candidates):
            remaining_lines.remove(successor)
            candidates.remove(successor)
            parts.append(successor)
        joined_lines.append(_concatenate_lines(parts))
    return joined_lines


def _find_next_fragment(
    parts: Sequence[TextLine], candidates: Sequence[TextLine]
) -> TextLine | None:
    box = _get_frame_box(parts[-1])
    for candidate in candidates:
        other = _get_frame_box(candidate)
        is_near = box.center_x < other.left < box.right + MAX_FRAGMENT_GAP * box.height
        if is_near and is_same_row(box, other):
            boundary = f"{parts[-1].text}\n{candidate.text}"
            if any(rule.search(boundary) for rule in load_line_breaks().same_row_joins):
                return candidate
    return None


def _find_wrapped_line(
    parts: Sequence[TextLine], candidates: Sequence[TextLine]
) -> TextLine | None:
    line = parts[-1]
    below = _find_line_below(line, candidates)
    if below is None:
        return None
    rules = load_line_breaks()
    boundary = f"{line.text}\n{below.text}"
    if any(rule.search(boundary) for rule in rules.next_row_joins):
        return below
    if any(rule.search(boundary) for rule in rules.breaks):
        return None
    is_full_line = is_prose(parts[0].text) and len(line.text) >= MIN_PROSE_LENGTH
    return below if is_full_line and _is_aligned(line, below) else None


def _find_line_below(line: TextLine, candidates: Sequence[TextLine]) -> TextLine | None:
    """Return the line of the next row that starts nearest to the start of `line`."""
    box = _get_frame_box(line)
    lines_below = [
        (other, candidate)
        for candidate in candidates
        if (other := _get_frame_box(candidate)).center_y > box.bottom
        and other.top - box.bottom < MAX_LINE_GAP * box.height
        and measure_horizontal_gap(box, other) < 0
    ]
    if not lines_below:
        return None
    nearest = min((other for other, _ in lines_below), key=lambda other: other.top)
    next_row = [pair for pair in lines_below if is_same_row(nearest, pair[0])]
    return min(next_row, key=lambda pair: abs(pair[0].left - box.left))[1]


def _is_aligned(line: TextLine, line_below: TextLine) -> bool:
    """A line wraps only when it is full, so its continuation cannot be much longer."""
    box, below = _get_frame_box(line), _get_frame_box(line_below)
    indent = MAX_INDENT * box.height
    return (
        box.left - indent <= below.left <= box.left + max(indent, box.width / 3)
        and below.right <= box.right + indent
        and max(box.height, below.height) <= MAX_HEIGHT_RATIO * min(box.height, below.height)
    )


def _get_frame_box(line: TextLine) -> Box:
    return to_reading_frame(line.box, line.is_vertical)


def _concatenate_lines(parts: Sequence[TextLine]) -> TextLine:
    return TextLine(
        page_index=parts[0].page_index,
        text="".join(part.text for part in parts),
        box=merge_boxes(part.box for part in parts),
        character_boxes=tuple(chain.from_iterable(part.character_boxes for part in parts)),
        character_scores=tuple(chain.from_iterable(part.character_scores for part in parts)),
        is_vertical=parts[0].is_vertical,
    )
