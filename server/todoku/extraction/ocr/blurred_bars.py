"""Finds lines of print that are blurred beyond detection on an otherwise readable page.

Such a line is a long gray bar on the paper, with no sharp edge. Small print, logos and rules have
sharp edges, print that shows through is fainter, and a picture has another background or shape.
"""

from collections.abc import Sequence
from dataclasses import astuple
from statistics import median

import cv2
import numpy as np
from numpy.typing import NDArray

from todoku.extraction.ocr.glyphs import CERTAIN_SCORE
from todoku.extraction.ocr.images import (
    Image,
    convert_to_gray,
    erase_print,
    find_runs,
    get_box_slices,
    measure_darkness,
    scale_image,
)
from todoku.extraction.ocr.line_reader import get_line_score
from todoku.extraction.ocr.reading_order import is_vertical_page
from todoku.extraction.ocr.text_line import Box, TextLine

# The page is reduced until its text has this height. The other sizes are pixels at that scale.
TEXT_HEIGHT = 10
PAPER_KERNEL_SIZE = 41
EDGE_SEARCH_KERNEL = np.ones((31, 31), np.uint8)
MIN_BAR_LENGTH = 31
MIN_BAR_THICKNESS, MAX_BAR_THICKNESS = 5, 31

# Relative to the mean darkness of the legible lines.
MIN_BAR_DARKNESS_RATIO = 0.45
# The change that a 1-pixel blur makes at a sharp edge: absolute, and relative to its darkness.
MIN_EDGE_DETAIL = 0.02
MIN_EDGE_DETAIL_RATIO = 0.17
# The shadow along the edge of the sheet is a blurred bar too.
PAGE_MARGIN_RATIO = 0.05
# Relative to the paper under the legible text, in each color channel.
MIN_PAPER_BRIGHTNESS = 0.75
MAX_PAPER_TINT = 0.12

# The shadow of a fold is a bar too, and a letter can have three folds.
MIN_BAR_ROW_COUNT = 4
MIN_BLURRED_AREA = 20 * TEXT_HEIGHT**2


def has_blurred_bars(page: Image, lines: Sequence[TextLine]) -> bool:
    """Tell whether the evenly lit `page` holds blurred print beside its legible `lines`."""
    boxes = [line.box for line in lines if get_line_score(line) >= CERTAIN_SCORE]
    if not boxes:
        return False
    scale = min(1.0, TEXT_HEIGHT / median(min(box.width, box.height) for box in boxes))
    preview = scale_image(convert_to_gray(page), scale)
    darkness = measure_darkness(preview, PAPER_KERNEL_SIZE, PAPER_KERNEL_SIZE)
    is_legible = np.zeros(preview.shape, dtype=np.bool_)
    for box in boxes:
        preview_box = Box(*(edge * scale for edge in astuple(box)))
        is_legible[get_box_slices(preview_box.add_margin(2, 2))] = True
    is_print = darkness > MIN_BAR_DARKNESS_RATIO * darkness[is_legible].mean()
    is_blurred = is_print & ~is_legible & _find_smooth_area(darkness)
    if np.count_nonzero(is_blurred) < MIN_BLURRED_AREA:
        return False
    is_blurred &= _find_paper(scale_image(page, scale), is_legible)
    is_bar = _find_bars(is_blurred.T if is_vertical_page(lines) else is_blurred)
    row_count = len(find_runs(is_bar.any(axis=1)))
    return row_count >= MIN_BAR_ROW_COUNT and int(is_bar.sum()) >= MIN_BLURRED_AREA


def _find_smooth_area(darkness: NDArray[np.float32]) -> NDArray[np.bool_]:
    """Mark the pixels inside the page's margins that are far from every sharp edge."""
    detail = np.abs(darkness - cv2.GaussianBlur(darkness, (0, 0), 1))
    contrast = cv2.dilate(darkness, np.ones((5, 5), np.uint8))
    is_sharp = (detail > MIN_EDGE_DETAIL) & (detail > MIN_EDGE_DETAIL_RATIO * contrast)
    is_near_sharp_edge = cv2.dilate(is_sharp.astype(np.uint8), EDGE_SEARCH_KERNEL) > 0
    margin_y, margin_x = (1 + round(PAGE_MARGIN_RATIO * length) for length in darkness.shape)
    is_inside_margin = np.zeros_like(is_sharp)
    is_inside_margin[margin_y:-margin_y, margin_x:-margin_x] = True
    return np.asarray(~is_near_sharp_edge & is_inside_margin)


def _find_paper(preview: Image, is_legible: NDArray[np.bool_]) -> NDArray[np.bool_]:
    """Mark where the background has the paper's color, unlike a picture or a wooden table."""
    background = erase_print(preview, PAPER_KERNEL_SIZE, PAPER_KERNEL_SIZE)
    paper_color = cv2.mean(background, is_legible.astype(np.uint8))[:3]
    ratios = np.array(
        [
            channel / np.float32(max(1, level))
            for channel, level in zip(cv2.split(background), paper_color, strict=True)
        ]
    )
    is_bright = ratios.min(axis=0) > MIN_PAPER_BRIGHTNESS
    return np.asarray(is_bright & (np.ptp(ratios, axis=0) < MAX_PAPER_TINT))


def _find_bars(is_mark: NDArray[np.bool_]) -> NDArray[np.bool_]:
    """Keep the horizontal marks that have the proportions of a line of text."""

    def select_marks(min_thickness: int) -> NDArray[np.bool_]:
        kernel = np.ones((min_thickness, MIN_BAR_LENGTH), np.uint8)
        return cv2.morphologyEx(is_mark.astype(np.uint8), cv2.MORPH_OPEN, kernel) > 0

    return select_marks(MIN_BAR_THICKNESS) & ~select_marks(MAX_BAR_THICKNESS)
