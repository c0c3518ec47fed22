"""Reads numbers that are printed one digit to a box.

Detection breaks such a number into pieces and can skip a digit, which would turn 24000 into 2400.
So the digits are found again in the pixels, by their even spacing, and read without the boxes.
Every distance here is in digit heights.
"""

import re
from collections.abc import Sequence

from todoku.extraction.ocr.engine import OcrEngine
from todoku.extraction.ocr.glyphs import (
    CERTAIN_SCORE,
    Glyph,
    create_line,
    get_glyphs,
    is_same_row,
    remove_glyphs,
)
from todoku.extraction.ocr.images import Image
from todoku.extraction.ocr.row_marks import MAX_GLYPH_WIDTH, find_marks, fit_mark_rows, read_marks
from todoku.extraction.ocr.table_rules import find_column_rules
from todoku.extraction.ocr.text_line import Box, TextLine

MIN_GLYPH_COUNT = 3
MIN_PITCH, MAX_PITCH = 0.95, 5.2
PITCH_TOLERANCE = 0.22
MAX_DATE_FIELD_WIDTH = 6.0

DIGITS_ONLY = re.compile(r"\D?\d[\d ]*\D?")
BOXED_NUMBER = re.compile(r"¥\d{2,}|\d{3,}")
# Year, month or day, standing alone or before a weekday.
DATE_UNIT = re.compile("[年月日](?![一-鿿])")


def merge_digit_boxes(engine: OcrEngine, gray: Image, lines: Sequence[TextLine]) -> list[TextLine]:
    """Return `lines` with the pieces of each boxed number replaced by one line."""
    numbers: list[TextLine] = []
    remaining_lines = list(lines)
    for line in lines:
        if not DIGITS_ONLY.fullmatch(line.text):
            continue
        seed = next(glyph.box for glyph in get_glyphs(line) if glyph.text.isdecimal())
        if any(number.box.contains_center(seed) for number in numbers):
            continue
        boxes = _select_evenly_spaced(find_marks(gray, seed), seed)
        number = _read_number(engine, gray, boxes, lines)
        if number and not _covers_dotted_date(number.box, lines):
            remaining_lines = remove_glyphs(remaining_lines, number.box)
            numbers = _add_number(numbers, number)
    return remaining_lines + numbers


def merge_date_boxes(engine: OcrEngine, gray: Image, lines: Sequence[TextLine]) -> list[TextLine]:
    """Return `lines` with one line for the one or two boxed digits before each date unit."""
    merged_lines = list(lines)
    for line in lines:
        if not DATE_UNIT.match(line.text):
            continue
        marks = _find_date_field_marks(gray, line.character_boxes[0], lines)
        glyphs = read_marks(engine, gray, marks) if marks else []
        if glyphs and all(
            glyph.text.isdecimal() and glyph.score >= CERTAIN_SCORE for glyph in glyphs
        ):
            number = create_line(glyphs, line.page_index)
            merged_lines = [*remove_glyphs(merged_lines, number.box), number]
    return merged_lines


def _add_number(numbers: Sequence[TextLine], number: TextLine) -> list[TextLine]:
    """Add `number`. A bent row is found in overlapping parts, which become one number."""
    overlapping = [
        other for other in numbers if any(map(other.box.contains_center, number.character_boxes))
    ]
    parts = [*remove_glyphs(overlapping, number.box), number]
    glyphs = sorted(
        (glyph for part in parts for glyph in get_glyphs(part)), key=lambda glyph: glyph.box.left
    )
    return [
        *(other for other in numbers if other not in overlapping),
        create_line(glyphs, number.page_index),
    ]


def _select_evenly_spaced(marks: Sequence[Box], seed: Box) -> list[Box]:
    """Return the longest run of digit-sized, evenly spaced `marks` that includes `seed`."""
    seed_index = next(
        (index for index, mark in enumerate(marks) if seed.contains_center(mark)), None
    )
    if seed_index is None or marks[seed_index].width > MAX_GLYPH_WIDTH * seed.height:
        return []
    leftward, rightward = marks[seed_index::-1], marks[seed_index:]
    pitches = [
        abs(side[1].center_x - side[0].center_x) for side in (leftward, rightward) if len(side) > 1
    ]
    runs = [
        _follow_pitch(leftward, pitch)[:0:-1] + _follow_pitch(rightward, pitch)
        for pitch in pitches
        if MIN_PITCH <= pitch / seed.height <= MAX_PITCH
    ]
    return max(runs, key=len, default=[])


def _follow_pitch(marks: Sequence[Box], pitch: float) -> list[Box]:
    run = [marks[0]]
    for mark in marks[1:]:
        deviation = abs(abs(mark.center_x - run[-1].center_x) / pitch - 1)
        if deviation > PITCH_TOLERANCE or mark.width > MAX_GLYPH_WIDTH * mark.height:
            break
        run.append(mark)
    return run


def _read_number(
    engine: OcrEngine, gray: Image, boxes: Sequence[Box], lines: Sequence[TextLine]
) -> TextLine | None:
    if len(boxes) < MIN_GLYPH_COUNT:
        return None
    marks = [fit_mark_rows(gray, box) for box in boxes]
    # The edge of the sheet or a thick frame can continue the spacing at either end.
    trimmed_runs = [
        run
        for run, end_mark in ((marks[1:], marks[0]), (marks[:-1], marks[-1]))
        if not _is_recognized_digit(end_mark, lines)
    ]
    readings = (read_marks(engine, gray, run) for run in (marks, *trimmed_runs))
    glyphs: list[Glyph] = next(filter(None, readings), [])
    match = BOXED_NUMBER.search("".join(glyph.text for glyph in glyphs))
    return create_line(glyphs[match.start() : match.end()], lines[0].page_index) if match else None


def _is_recognized_digit(mark: Box, lines: Sequence[TextLine]) -> bool:
    return any(
        glyph.text.isdecimal() and glyph.score >= CERTAIN_SCORE and glyph.box.contains_center(mark)
        for line in lines
        for glyph in get_glyphs(line)
    )


def _find_date_field_marks(gray: Image, unit: Box, lines: Sequence[TextLine]) -> list[Box]:
    """Return the marks between `unit` and the word before it, if they stand in boxes."""
    letter_edges = [
        glyph.box.right
        for line in lines
        if is_same_row(line.box, unit)
        for glyph in get_glyphs(line)
        if glyph.box.center_x < unit.left and not glyph.text.isdecimal() and glyph.text != " "
    ]
    left = max([unit.left - MAX_DATE_FIELD_WIDTH * unit.height, *letter_edges])
    marks = [mark for mark in find_marks(gray, unit) if left < mark.center_x < unit.left]
    if not 1 <= len(marks) <= 2 or any(
        mark.width > MAX_GLYPH_WIDTH * unit.height for mark in marks
    ):
        return []
    is_boxed = find_column_rules(gray, Box(marks[-1].right, unit.top, unit.left, unit.bottom))
    return marks if is_boxed else []


def _covers_dotted_date(box: Box, lines: Sequence[TextLine]) -> bool:
    """The digits of a padded date such as `8. 6. 5` are evenly spaced too."""
    area = box.add_margin(0, box.height / 2)
    glyphs = (glyph for line in lines for glyph in get_glyphs(line))
    return sum(glyph.text in "./" and area.contains_center(glyph.box) for glyph in glyphs) >= 2
