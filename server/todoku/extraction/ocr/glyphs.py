"""A line as a list of glyphs, the form in which lines are split, joined and filtered."""

from collections.abc import Callable, Iterable, Sequence
from itertools import groupby
from typing import NamedTuple

from todoku.extraction.ocr.text_line import Box, TextLine, merge_boxes

CERTAIN_SCORE = 0.9
"""A character with at least this score is very rarely misread."""


class Glyph(NamedTuple):
    text: str
    box: Box
    score: float


def get_glyphs(line: TextLine) -> list[Glyph]:
    return list(map(Glyph, line.text, line.character_boxes, line.character_scores))


def create_line(glyphs: Sequence[Glyph], page_index: int, is_vertical: bool = False) -> TextLine:
    """Build a line without outer spaces. `glyphs` must hold a glyph that is not a space."""
    indices = [index for index, glyph in enumerate(glyphs) if glyph.text != " "]
    texts, boxes, scores = zip(*glyphs[indices[0] : indices[-1] + 1], strict=True)
    return TextLine(page_index, "".join(texts), merge_boxes(boxes), boxes, scores, is_vertical)


def create_sublines(line: TextLine, groups: Iterable[Sequence[Glyph]]) -> list[TextLine]:
    """Build a line like `line` from each of `groups` that is not blank."""
    return [
        create_line(glyphs, line.page_index, line.is_vertical)
        for glyphs in groups
        if any(glyph.text != " " for glyph in glyphs)
    ]


def remove_glyphs(lines: Iterable[TextLine], area: Box) -> list[TextLine]:
    """Return `lines` without the glyphs in `area`. A line that passes through it becomes two."""
    remaining_lines = []
    for line in lines:
        if not any(map(area.contains_center, line.character_boxes)):
            remaining_lines.append(line)
            continue
        groups = groupby(get_glyphs(line), key=lambda glyph: area.contains_center(glyph.box))
        outside = [list(glyphs) for is_inside, glyphs in groups if not is_inside]
        remaining_lines += create_sublines(line, outside)
    return remaining_lines


def create_space(previous: Glyph, following: Glyph) -> Glyph:
    return Glyph(" ", merge_boxes([previous.box, following.box]), 1.0)


def transform_line(line: TextLine, transform_box: Callable[[Box], Box]) -> TextLine:
    glyphs = [glyph._replace(box=transform_box(glyph.box)) for glyph in get_glyphs(line)]
    return create_line(glyphs, line.page_index, line.is_vertical)


def translate_line(line: TextLine, x: float, y: float) -> TextLine:
    return transform_line(
        line, lambda box: Box(box.left + x, box.top + y, box.right + x, box.bottom + y)
    )


def transpose_line(line: TextLine) -> TextLine:
    """Swap x and y, so that the rules for rows also serve columns of vertical writing."""
    return transform_line(line, Box.transpose)


def is_same_row(first: Box, second: Box) -> bool:
    overlap = min(first.bottom, second.bottom) - max(first.top, second.top)
    return overlap > min(first.height, second.height) / 2
