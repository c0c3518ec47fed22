"""Turns one detected run of text into a line with a box and a score for each character."""

from collections.abc import Sequence
from itertools import pairwise
from statistics import fmean

import cv2
import numpy as np

from todoku.extraction.ocr.engine import OcrEngine, StripCharacter, estimate_correct_count
from todoku.extraction.ocr.glyph_extents import measure_glyph_boxes
from todoku.extraction.ocr.glyphs import Glyph, create_line, create_space
from todoku.extraction.ocr.images import Image, Quad, get_box_corners, get_quad_size
from todoku.extraction.ocr.normalization import is_latin_or_digit, normalize_character
from todoku.extraction.ocr.strips import crop_strip, rotate_quad
from todoku.extraction.ocr.text_line import Box, TextLine
from todoku.extraction.ocr.wide_digits import rescore_wide_digits

# Between these height-to-width ratios, a quad holds one narrow glyph or a two-glyph column.
MIN_COLUMN_ASPECT = 1.3
MAX_GLYPH_ASPECT = 2.6
COLUMN_SCORE_BONUS = 0.1
# In a column the numerals 一, 二 and 三 are only parallel strokes, which the model can skip. So a
# column with a month, a day or yen is read a second time, at another width.
VALUE_UNITS = "月日円"
COLUMN_NARROWING = 0.8
# A thinner quad is a dotted rule, whose strip would need hundreds of megabytes.
MAX_LINE_ASPECT = 130
# Distances between digit centers that mean a space, relative to the adjacent distances.
SPACE_PITCH_RATIO = 1.7
RECOGNIZED_SPACE_PITCH_RATIO = 1.25
# In text heights.
MIN_SPACE_WIDTH = 0.3
MAX_DIGIT_PITCH = 1.45


def get_line_score(line: TextLine | None) -> float:
    return fmean(line.character_scores) if line else 0.0


def read_line(engine: OcrEngine, image: Image, quad: Quad, page_index: int) -> TextLine | None:
    """Read `quad` as a row or as a column of vertical writing, whichever it holds."""
    width, height = get_quad_size(quad)
    if max(width, height) > MAX_LINE_ASPECT * min(width, height):
        return None
    if height < MIN_COLUMN_ASPECT * width:
        return read_quad(engine, image, quad, page_index, is_vertical=False)
    column = read_quad(engine, image, quad, page_index, is_vertical=True)
    if height > MAX_GLYPH_ASPECT * width:
        return column
    row = read_quad(engine, image, quad, page_index, is_vertical=False)
    if column is None or len(column.text) < 2:
        return row
    return column if get_line_score(column) + COLUMN_SCORE_BONUS > get_line_score(row) else row


def read_quad(
    engine: OcrEngine, image: Image, quad: Quad, page_index: int, *, is_vertical: bool
) -> TextLine | None:
    quad = rotate_quad(quad, 1 if is_vertical else 0)
    strip = crop_strip(image, quad)
    characters = engine.recognize_strip(strip)
    if not characters:
        return None
    if is_vertical and any(character.text in VALUE_UNITS for character in characters):
        narrowed_strip = cv2.resize(strip, None, fx=COLUMN_NARROWING, fy=1)
        characters = max(
            characters, engine.recognize_strip(narrowed_strip), key=estimate_correct_count
        )
    strip_boxes = measure_glyph_boxes(strip, characters)
    characters = rescore_wide_digits(engine, strip, characters, strip_boxes)
    space_indices = _find_space_indices(characters, strip_boxes)
    glyphs: list[Glyph] = []
    for index, box in enumerate(_map_to_page(strip_boxes, strip, quad)):
        glyph = Glyph(characters[index].text, box, characters[index].score)
        if index in space_indices:
            glyphs.append(create_space(glyphs[-1], glyph))
        glyphs += [glyph._replace(text=text) for text in normalize_character(glyph.text)]
    return create_line(glyphs, page_index, is_vertical)


def _find_space_indices(characters: Sequence[StripCharacter], boxes: Sequence[Box]) -> set[int]:
    """Return the index of each character that starts a new number or a new Latin word.

    The model's own spaces are not enough: it omits some, and adds some between full-width digits.
    """
    digit_pitches = {}
    space_indices = set()
    for index, (previous, character) in enumerate(pairwise(characters), start=1):
        if previous.text.isdecimal() and character.text.isdecimal():
            digit_pitches[index] = boxes[index].center_x - boxes[index - 1].center_x
        elif (
            character.follows_space
            and is_latin_or_digit(previous.text)
            and is_latin_or_digit(character.text)
        ):
            space_indices.add(index)
    for index, pitch in digit_pitches.items():
        ratio = (
            RECOGNIZED_SPACE_PITCH_RATIO if characters[index].follows_space else SPACE_PITCH_RATIO
        )
        # One line can mix half-width and full-width numbers, so only adjacent digits are compared.
        adjacent = [
            digit_pitches[other] for other in (index - 1, index + 1) if other in digit_pitches
        ]
        has_gap = boxes[index].left - boxes[index - 1].right > MIN_SPACE_WIDTH * boxes[index].height
        # Boxed digits all stand far apart, and a rule beside one of them shifts its center.
        is_closely_set = adjacent and fmean(adjacent) < MAX_DIGIT_PITCH * boxes[index].height
        if has_gap and is_closely_set and pitch > ratio * fmean(adjacent):
            space_indices.add(index)
    return space_indices


def _map_to_page(strip_boxes: Sequence[Box], strip: Image, quad: Quad) -> list[Box]:
    strip_corners = get_box_corners(Box(0, 0, strip.shape[1], strip.shape[0]))
    corners = cv2.perspectiveTransform(
        np.array([get_box_corners(box) for box in strip_boxes]),
        cv2.getPerspectiveTransform(strip_corners, quad),
    )
    return [Box(*edges) for edges in np.hstack([corners.min(axis=1), corners.max(axis=1)]).tolist()]
