"""Join the lines of a wrapped sentence, so that a value keeps the verb that follows it."""

import re
from collections.abc import Callable, Sequence
from itertools import chain

from todoku.extraction.ocr.text_line import Box, TextLine, merge_boxes
from todoku.extraction.selection.geometry import (
    is_same_row,
    measure_horizontal_gap,
    to_reading_frame,
)

MIN_PROSE_LENGTH = 11
# Distances are in line heights.
MAX_LINE_GAP = 1.8
MAX_FRAGMENT_GAP = 3
MAX_INDENT = 3
MAX_HEIGHT_RATIO = 1.7

# Punctuation, the particles を, は, が and までに ("by"), or a polite ending (ます, です,
# ください) occur in sentences but not in labels. Example: 期限までに納めてください。
_SENTENCE_MARKER = re.compile(r"[ぁ-ん]、|。|[をはが].{3}|までに|ます|です|ません|ください")
_SENTENCE_END = re.compile(r"(。|ます|です|ません|ください|[!?])\)?$")
# A bullet, a list number or a label, as in ※注意, (1)申請書, 三、振込先 or 日時:4月14日.
_LIST_MARKER = re.compile(
    r"[※・●○◎■□◆◇★☆▼▶①-⑳]|\([0-9]\)|[0-9][.)](?![0-9])|[一二三四五]、|[^0-9ぁ-ん]{2,6}:"
)
# A value that is stamped or enlarged inside a sentence splits the sentence's line. The value ends
# in a digit, 日 (day), 円 (yen) or a weekday, and the rest starts with a particle: までに, を, に.
_VALUE_THEN_PARTICLE = re.compile(r"[0-9日円)]\n(まで|[をにが]|です)")
# The text before it ends in a particle or a comma, and it starts with a digit, 令和 (the era) or ¥.
_PARTICLE_THEN_VALUE = re.compile(r"[をはに、]\n([0-9]{1,4}[年月,./]|令和|¥|金[0-9])")
# A closing parenthesis, then a line with no hiragana: two rows of a table.
_PARENTHESIS_THEN_DATA = re.compile(r"\)\n[^ぁ-ん。]*$")

_SuccessorFinder = Callable[[Sequence[TextLine], Sequence[TextLine]], TextLine | None]


def is_prose(text: str) -> bool:
    return len(text) >= MIN_PROSE_LENGTH and bool(_SENTENCE_MARKER.search(text))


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
            if _VALUE_THEN_PARTICLE.search(boundary) or _PARTICLE_THEN_VALUE.search(boundary):
                return candidate
    return None


def _find_wrapped_line(
    parts: Sequence[TextLine], candidates: Sequence[TextLine]
) -> TextLine | None:
    line = parts[-1]
    below = None if _SENTENCE_END.search(line.text) else _find_line_below(line, candidates)
    if below is None or _LIST_MARKER.match(below.text):
        return None
    if _VALUE_THEN_PARTICLE.search(f"{line.text}\n{below.text}"):
        return below
    is_full_line = is_prose(parts[0].text) and len(line.text) >= MIN_PROSE_LENGTH
    is_new_row = _PARENTHESIS_THEN_DATA.search(f"{line.text}\n{below.text}")
    return below if is_full_line and not is_new_row and _is_aligned(line, below) else None


def _find_line_below(line: TextLine, candidates: Sequence[TextLine]) -> TextLine | None:
    """Return the leftmost line of the next row."""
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
    return min(next_row, key=lambda pair: pair[0].left)[1]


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
