"""Measures where each glyph's ink lies on a strip. The model reports only rough centers."""

from collections.abc import Sequence
from itertools import pairwise

import cv2
import numpy as np
from numpy.typing import NDArray

from todoku.extraction.ocr.engine import STRIP_HEIGHT, StripCharacter
from todoku.extraction.ocr.images import Image, convert_to_gray, find_runs
from todoku.extraction.ocr.text_line import Box

# Wider than any glyph and one pixel high, so underlines and row rules count as background.
BACKGROUND_KERNEL = np.ones((1, STRIP_HEIGHT + 13), np.uint8)
MIN_ROW_INK_RATIO = 0.1
MIN_TEXT_HEIGHT = 0.35 * STRIP_HEIGHT
DEFAULT_TEXT_ROWS = (8, STRIP_HEIGHT - 8)
# How far ink can lie from the center that the model reports, in text heights.
MAX_GLYPH_RADIUS = 0.75


def measure_glyph_boxes(strip: Image, characters: Sequence[StripCharacter]) -> list[Box]:
    """Return a tight box, in the pixels of `strip`, for each of `characters`."""
    ink = _find_ink(strip)
    top, bottom = _find_text_rows(ink)
    has_ink = np.asarray(ink[top:bottom].any(axis=0))
    centers = [character.position * len(has_ink) for character in characters]
    boundaries = [_find_boundary(has_ink, *pair) for pair in pairwise(centers)]
    radius = MAX_GLYPH_RADIUS * (bottom - top)
    boxes = []
    for center, (start, end) in zip(centers, pairwise([0, *boundaries, len(has_ink)]), strict=True):
        left, right = round(max(start, center - radius)), round(min(end, center + radius))
        if (ink_columns := np.flatnonzero(has_ink[left:right])).size:
            left, right = left + int(ink_columns[0]), left + int(ink_columns[-1]) + 1
        boxes.append(Box(left, top, max(right, left + 1), bottom))
    return boxes


def _find_ink(strip: Image) -> NDArray[np.bool_]:
    gray = convert_to_gray(strip)
    # Text covers less area than its background, which tells white-on-color from black-on-white.
    contrast = min(
        cv2.morphologyEx(gray, cv2.MORPH_BLACKHAT, BACKGROUND_KERNEL),
        cv2.morphologyEx(gray, cv2.MORPH_TOPHAT, BACKGROUND_KERNEL),
        key=lambda pixels: float(pixels.mean()),
    )
    ink = np.asarray(cv2.threshold(contrast, 0, 1, cv2.THRESH_OTSU)[1], dtype=np.bool_)
    is_column_rule = ink.mean(axis=0) > 0.95
    ink[:, is_column_rule] = False
    return ink


def _find_text_rows(ink: NDArray[np.bool_]) -> tuple[int, int]:
    ink_counts = ink.sum(axis=1)
    runs = [
        (start, end)
        for start, end in find_runs(ink_counts > MIN_ROW_INK_RATIO * ink_counts.max())
        # A thin run at the strip's edge belongs to the line above or below.
        if end - start >= MIN_TEXT_HEIGHT or (start > 0 and end < len(ink))
    ]
    if not runs or runs[-1][1] - runs[0][0] < MIN_TEXT_HEIGHT:
        return DEFAULT_TEXT_ROWS
    return runs[0][0], runs[-1][1]


def _find_boundary(has_ink: NDArray[np.bool_], left_center: float, right_center: float) -> float:
    """Return the middle of the blank run that separates two glyphs."""
    offset = round(left_center)
    blank_runs = find_runs(~has_ink[offset : round(right_center)])
    if not blank_runs:
        return (left_center + right_center) / 2
    # The gaps inside 三 or 川 are as wide as those between glyphs, but farther from the midpoint.
    midpoint = (right_center - left_center) / 2
    start, end = max(blank_runs, key=lambda run: run[1] - run[0] - abs(sum(run) / 2 - midpoint))
    return offset + (start + end) / 2
