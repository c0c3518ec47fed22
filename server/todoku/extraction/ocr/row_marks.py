"""Finds and reads the separate marks in one row of a form. Distances are in text heights."""

from collections.abc import Sequence

import cv2
import numpy as np

from todoku.extraction.ocr.engine import OcrEngine
from todoku.extraction.ocr.glyphs import Glyph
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
from todoku.extraction.ocr.text_line import Box

MIN_GLYPH_WIDTH, MAX_GLYPH_WIDTH = 0.2, 1.1
MIN_GLYPH_GAP = 0.25
MAX_ROW_DRIFT = 0.7
MAX_DASH_COVERAGE = 0.85
# A comma lies below this part of the row.
COMMA_TOP = 0.7
CROP_MARGIN_X, CROP_MARGIN_Y = 0.12, 0.25
# Relative to the darkest pixel of the seed.
MIN_INK_DARKNESS = 0.45


def find_marks(gray: Image, seed: Box) -> list[Box]:
    """Return the separate marks in the row of `seed`, except rules, dashes and commas."""
    height = seed.height
    row_box = Box(0, seed.top, gray.shape[1], seed.bottom)
    darkness = measure_darkness(gray[get_box_slices(row_box)], round(1.5 * height), 1)
    ink = darkness > darkness[:, get_box_slices(seed)[1]].max(initial=0) * MIN_INK_DARKNESS
    rules = find_column_rules(gray, row_box)
    marks: list[Box] = []
    for left, right in find_runs(ink[: round(COMMA_TOP * height)].any(axis=0)):
        is_narrow = right - left < 2 * MIN_GLYPH_WIDTH * height
        is_rule = is_narrow and any(left - 1 <= x <= right + 1 for x in rules)
        is_dash = (
            right - left < MIN_GLYPH_WIDTH * height
            and ink[:, left:right].any(axis=1).mean() < MAX_DASH_COVERAGE
        )
        if is_rule or is_dash:
            continue
        is_attached = marks and left - marks[-1].right < MIN_GLYPH_GAP * height
        marks.append(Box(marks.pop().left if is_attached else left, seed.top, right, seed.bottom))
    return marks


def fit_mark_rows(gray: Image, mark: Box) -> Box:
    """Move `mark` up or down onto its ink, for a row that is not quite level."""
    rows, columns = get_box_slices(mark.add_margin(0, mark.height * MAX_ROW_DRIFT))
    height = round(mark.height)
    darkness = measure_darkness(gray[rows], round(1.5 * height), 1)[:, columns]
    top = rows.start + int(np.convolve(darkness.max(axis=1), np.ones(height), "valid").argmax())
    return Box(mark.left, top, mark.right, top + height)


def read_marks(engine: OcrEngine, gray: Image, marks: Sequence[Box]) -> list[Glyph]:
    """Read `marks` side by side. Return nothing unless each of them gave one character."""
    margins = CROP_MARGIN_X * marks[0].height, CROP_MARGIN_Y * marks[0].height
    strip = cv2.hconcat(
        [crop_strip(gray, get_box_corners(mark.add_margin(*margins))) for mark in marks]
    )
    characters = [
        character
        for character in engine.recognize_strip(cv2.cvtColor(strip, cv2.COLOR_GRAY2BGR))
        if normalize_character(character.text) not in ",."
    ]
    text = correct_look_alikes("".join(normalize_character(item.text) for item in characters))
    if not len(text) == len(characters) == len(marks):
        return []
    return list(map(Glyph, text, marks, [character.score for character in characters]))
