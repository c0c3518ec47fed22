"""Reads numbers that are printed one digit to a box.

Detection breaks such a number into pieces and can skip a digit, which would turn 24000 into 2400.
So the digits are found again in the pixels, by their even spacing, and read without the boxes.
Every distance here is in digit heights.
"""

import re
from collections.abc import Sequence

import cv2

from todoku.extraction.ocr.engine import OcrEngine
from todoku.extraction.ocr.glyphs import Glyph, create_line, get_glyphs, remove_glyphs
from todoku.extraction.ocr.images import (
    Image,
    find_runs,
    get_box_corners,
    get_box_slices,
    measure_darkness,
)
from todoku.extraction.ocr.normalization import correct_look_alikes, normalize_character
from todoku.extraction.ocr.strips import crop_strip
from todoku.extraction.ocr.table_rules import find_column_rules
from todoku.extraction.ocr.text_line import Box, TextLine

MIN_GLYPH_COUNT = 3
MIN_PITCH, MAX_PITCH = 0.95, 3.2
PITCH_TOLERANCE = 0.22
MIN_GLYPH_WIDTH, MAX_GLYPH_WIDTH = 0.2, 1.1
MIN_GLYPH_HEIGHT = 0.7
MIN_GLYPH_GAP = 0.25
CROP_MARGIN_X, CROP_MARGIN_Y = 0.12, 0.25

DIGITS_ONLY = re.compile(r"\D?\d[\d ]*\D?")
BOXED_NUMBER = re.compile(r"¥\d{2,}|\d{3,}")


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
        boxes = _select_evenly_spaced(_find_marks(gray, seed), seed)
        number = _read_number(engine, gray, boxes, line.page_index)
        if number and not _covers_dotted_date(number.box, lines):
            numbers.append(number)
            remaining_lines = remove_glyphs(remaining_lines, number.box)
    return remaining_lines + numbers


def _find_marks(gray: Image, seed: Box) -> list[Box]:
    """Return the separate marks in the row of `seed`, except rules, dashes and commas."""
    height = seed.height
    row_box = Box(0, seed.top, gray.shape[1], seed.bottom)
    darkness = measure_darkness(gray[get_box_slices(row_box)], round(1.5 * height), 1)
    ink = darkness > darkness[:, get_box_slices(seed)[1]].max(initial=0) * 0.45
    rules = find_column_rules(gray, row_box)
    marks: list[Box] = []
    for left, right in find_runs(ink[: round(MIN_GLYPH_HEIGHT * height)].any(axis=0)):
        is_narrow = right - left < 2 * MIN_GLYPH_WIDTH * height
        is_rule = is_narrow and any(left - 1 <= x <= right + 1 for x in rules)
        is_dash = (
            right - left < MIN_GLYPH_WIDTH * height and ink[:, left:right].any(axis=1).mean() < 0.85
        )
        if is_rule or is_dash:
            continue
        is_attached = marks and left - marks[-1].right < MIN_GLYPH_GAP * height
        marks.append(Box(marks.pop().left if is_attached else left, seed.top, right, seed.bottom))
    return marks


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
    engine: OcrEngine, gray: Image, boxes: Sequence[Box], page_index: int
) -> TextLine | None:
    """Read `boxes` side by side. The reading counts only if each box gave one character."""
    if len(boxes) < MIN_GLYPH_COUNT:
        return None
    margins = CROP_MARGIN_X * boxes[0].height, CROP_MARGIN_Y * boxes[0].height
    strip = cv2.hconcat(
        [crop_strip(gray, get_box_corners(box.add_margin(*margins))) for box in boxes]
    )
    characters = [
        character
        for character in engine.recognize_strip(cv2.cvtColor(strip, cv2.COLOR_GRAY2BGR))
        if normalize_character(character.text) not in ",."
    ]
    text = correct_look_alikes(
        "".join(normalize_character(character.text) for character in characters)
    )
    match = BOXED_NUMBER.search(text)
    if match is None or not len(text) == len(characters) == len(boxes):
        return None
    glyphs = [
        Glyph(text[index], boxes[index], characters[index].score) for index in range(*match.span())
    ]
    return create_line(glyphs, page_index)


def _covers_dotted_date(box: Box, lines: Sequence[TextLine]) -> bool:
    """The digits of a padded date such as `8. 6. 5` are evenly spaced too."""
    area = box.add_margin(0, box.height / 2)
    glyphs = (glyph for line in lines for glyph in get_glyphs(line))
    return sum(glyph.text in "./" and area.contains_center(glyph.box) for glyph in glyphs) >= 2
