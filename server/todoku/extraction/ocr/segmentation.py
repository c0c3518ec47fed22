"""Regroups detected runs of text into one line for each table cell, label or line of prose.

Every distance here is in text heights. Columns of vertical writing arrive transposed.
"""

import re
from collections.abc import Sequence
from itertools import pairwise

from todoku.extraction.ocr.glyphs import (
    CERTAIN_SCORE,
    Glyph,
    create_line,
    create_space,
    create_sublines,
    get_glyphs,
    is_same_row,
)
from todoku.extraction.ocr.images import Image
from todoku.extraction.ocr.normalization import is_latin_or_digit
from todoku.extraction.ocr.table_rules import find_column_rules
from todoku.extraction.ocr.text_line import Box, TextLine

MIN_SPLIT_GAP = 2.0
MAX_ADJACENT_GAP = 0.7
MAX_FORM_FIELD_GAP = 2.5
MAX_LETTER_SPACING = 6.0
MIN_LETTER_SPACING = 0.45
MAX_HEIGHT_RATIO = 1.6
MAX_RULE_DISTANCE = 0.2
RULE_LOOK_ALIKES = "1Il|![]"

# Two parts of one value on a form, with a newline between them.
FORM_FIELD_PARTS = re.compile(
    r"""
    # A number, then its unit: year, month, day, yen or installment.
    \d \n [年月日円期] (?![一-鿿])
    # An era, a year, a month or "number", then the next number.
    | (令和|平成|\d年|\d月|^第) \n \d{1,2} ([年月日期]|$)
    # A yen sign, then the amount.
    | ¥ \n \d
    """,
    re.VERBOSE,
)
# Two Japanese letters, unless the first ends a value or a name: 円 (yen), 様 or 殿 (Mr or Ms).
LETTER_SPACED_BOUNDARY = re.compile(r"(?![円様殿])[ぁ-ヺー一-鿿]{2}")


def split_line(gray: Image, line: TextLine) -> list[TextLine]:
    """Split `line` at table rules and wide gaps, so that adjacent cells never form one number."""
    rules = find_column_rules(gray, line.box)
    glyphs = [glyph for glyph in get_glyphs(line) if not _is_misread_rule(glyph, rules)]
    cell_starts = {
        glyph
        for previous, glyph in pairwise(glyph for glyph in glyphs if glyph.text != " ")
        if _is_cell_boundary(previous.box, glyph.box, rules)
    }
    cells: list[list[Glyph]] = [[]]
    for glyph in glyphs:
        if glyph in cell_starts:
            cells.append([])
        cells[-1].append(glyph)
    return create_sublines(line, cells)


def join_lines(gray: Image, lines: Sequence[TextLine]) -> list[TextLine]:
    """Join the parts of letter-spaced labels, filled-in dates and broken lines."""
    joined_lines: list[TextLine] = []
    for line in sorted(lines, key=lambda line: line.box.left):
        row = [other for other in joined_lines if is_same_row(other.character_boxes[-1], line.box)]
        previous = max(row, key=lambda other: other.box.right, default=None)
        if (
            previous
            and _is_continued_by(previous, line)
            and not _has_rule_between(gray, previous, line)
        ):
            joined_lines[joined_lines.index(previous)] = _concatenate_lines(previous, line)
        else:
            joined_lines.append(line)
    return joined_lines


def _is_cell_boundary(left: Box, right: Box, rules: Sequence[float]) -> bool:
    # A glyph that seems to stand on the rule is only misplaced; it is not in the next cell.
    clearance = MAX_RULE_DISTANCE * right.height
    has_rule = any(left.center_x + clearance < x < right.center_x - clearance for x in rules)
    return has_rule or right.left - left.right > MIN_SPLIT_GAP * right.height


def _is_misread_rule(glyph: Glyph, rules: Sequence[float]) -> bool:
    return (
        glyph.text in RULE_LOOK_ALIKES
        and (glyph.text == "|" or glyph.score < CERTAIN_SCORE)
        and any(abs(glyph.box.center_x - x) < MAX_RULE_DISTANCE * glyph.box.height for x in rules)
    )


def _is_continued_by(left: TextLine, right: TextLine) -> bool:
    last_box, first_box = left.character_boxes[-1], right.character_boxes[0]
    min_height, max_height = sorted([last_box.height, first_box.height])
    gap = (first_box.left - last_box.right) / max_height
    if first_box.center_x < last_box.left:
        return False
    if FORM_FIELD_PARTS.search(f"{left.text}\n{right.text}"):
        return gap <= MAX_FORM_FIELD_GAP
    if max_height > MAX_HEIGHT_RATIO * min_height:
        return False
    is_letter_spaced = (
        LETTER_SPACED_BOUNDARY.fullmatch(left.text[-1] + right.text[0])
        and _are_spaced(left.character_boxes[-2:])
        and _are_spaced(right.character_boxes[:2])
    )
    return gap <= (MAX_LETTER_SPACING if is_letter_spaced else MAX_ADJACENT_GAP)


def _are_spaced(boxes: Sequence[Box]) -> bool:
    return all(
        second.left - first.right >= MIN_LETTER_SPACING * first.height
        for first, second in pairwise(boxes)
    )


def _has_rule_between(gray: Image, left: TextLine, right: TextLine) -> bool:
    last_box, first_box = left.character_boxes[-1], right.character_boxes[0]
    top, bottom = min(last_box.top, first_box.top), max(last_box.bottom, first_box.bottom)
    return bool(find_column_rules(gray, Box(last_box.center_x, top, first_box.center_x, bottom)))


def _concatenate_lines(left: TextLine, right: TextLine) -> TextLine:
    left_glyphs, right_glyphs = get_glyphs(left), get_glyphs(right)
    last, first = left_glyphs[-1], right_glyphs[0]
    is_repeat = last.text == first.text and first.box.left < last.box.right - 1
    if is_repeat or last.box.contains_center(first.box) or first.box.contains_center(last.box):
        # Overlapping detections have read the same glyph twice.
        middle = [max(last, first, key=lambda glyph: glyph.score * glyph.box.width)]
    elif is_latin_or_digit(last.text) and is_latin_or_digit(first.text):
        middle = [last, create_space(last, first), first]
    else:
        middle = [last, first]
    glyphs = [*left_glyphs[:-1], *middle, *right_glyphs[1:]]
    return create_line(glyphs, left.page_index, left.is_vertical)
