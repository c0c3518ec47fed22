"""Drops furigana and sorts the lines of a page as a person reads them."""

import re
from collections.abc import Sequence

from todoku.extraction.ocr.glyphs import CERTAIN_SCORE, get_glyphs, is_same_row
from todoku.extraction.ocr.text_line import Box, TextLine

HIRAGANA = re.compile("[ぁ-ゖ]")
KANJI = re.compile("[一-鿿]")
MAX_FURIGANA_SIZE_RATIO = 0.7
MIN_WRAPPED_LINE_LENGTH = 10
# In text heights.
MAX_LINE_GAP = 1.2
MAX_INDENT = 3.0


def is_vertical_page(lines: Sequence[TextLine]) -> bool:
    vertical_length = sum(len(line.text) for line in lines if line.is_vertical)
    return vertical_length > sum(len(line.text) for line in lines) / 2


def remove_furigana(lines: Sequence[TextLine]) -> list[TextLine]:
    """Drop the small readings that are printed above kanji, or to their right in a column."""
    return [
        line
        for line in lines
        if not (_is_kana_reading(line) and any(_is_furigana_of(line, base) for base in lines))
    ]


def sort_lines(lines: Sequence[TextLine]) -> list[TextLine]:
    """Sort `lines` row by row, or column by column on a page of vertical writing.

    A sentence that wraps stays together, even when other text is printed beside it.
    """
    pending_lines = _sort_by_row(lines)
    sorted_lines: list[TextLine] = []
    while pending_lines:
        index = _find_continuation(sorted_lines[-1], pending_lines) if sorted_lines else None
        sorted_lines.append(pending_lines.pop(index or 0))
    return sorted_lines


def _get_flow_box(box: Box, is_vertical: bool) -> Box:
    """Return `box` in coordinates where text runs rightward and lines follow downward."""
    return Box(box.top, -box.right, box.bottom, -box.left) if is_vertical else box


def _is_kana_reading(line: TextLine) -> bool:
    """Furigana is small enough to be misread, so only certain characters must be hiragana."""
    certain_text = "".join(glyph.text for glyph in get_glyphs(line) if glyph.score >= CERTAIN_SCORE)
    return bool(HIRAGANA.search(line.text)) and HIRAGANA.sub("", certain_text) == ""


def _is_furigana_of(line: TextLine, base: TextLine) -> bool:
    box, base_box = (_get_flow_box(item.box, base.is_vertical) for item in (line, base))
    return (
        box.height < MAX_FURIGANA_SIZE_RATIO * base_box.height
        and box.center_y < base_box.top < box.bottom + 0.7 * box.height
        and base_box.left - base_box.height < box.left
        and box.right < base_box.right + base_box.height
        and KANJI.search(base.text) is not None
    )


def _sort_by_row(lines: Sequence[TextLine]) -> list[TextLine]:
    is_vertical = is_vertical_page(lines)
    boxes = [_get_flow_box(line.character_boxes[0], is_vertical) for line in lines]
    rows: list[list[int]] = []
    for index in sorted(range(len(lines)), key=lambda index: boxes[index].center_y):
        if not rows or not is_same_row(boxes[rows[-1][0]], boxes[index]):
            rows.append([])
        rows[-1].append(index)
    return [
        lines[index] for row in rows for index in sorted(row, key=lambda index: boxes[index].left)
    ]


def _find_continuation(line: TextLine, candidates: Sequence[TextLine]) -> int | None:
    """Return the index of the candidate that continues an unfinished sentence in `line`."""
    is_prose = len(line.text) >= MIN_WRAPPED_LINE_LENGTH and len(HIRAGANA.findall(line.text)) >= 3
    if not is_prose or line.text.endswith(("。", ")")):
        return None
    box = _get_flow_box(line.box, line.is_vertical)
    for index, candidate in enumerate(candidates):
        next_box = _get_flow_box(candidate.box, line.is_vertical)
        if (
            box.center_y < next_box.top < box.bottom + MAX_LINE_GAP * box.height
            and abs(next_box.left - box.left) < MAX_INDENT * box.height
            and next_box.right < box.right + 2 * box.height
            and candidate.is_vertical == line.is_vertical
        ):
            return index
    return None
