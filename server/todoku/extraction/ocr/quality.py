"""The quality gate: tells a readable page from a blank, a blurry and a too small one."""

import cv2
import numpy as np

from todoku.extraction.extractor import FailureCode
from todoku.extraction.ocr.blurred_bars import has_blurred_bars
from todoku.extraction.ocr.images import (
    Image,
    convert_to_gray,
    get_fit_scale,
    measure_darkness,
    scale_image,
)
from todoku.extraction.ocr.line_sharpness import has_blurred_lines
from todoku.extraction.ocr.page_lines import PageText

# A till receipt or a meter slip is narrow, so the short edge has a lower limit.
MIN_SHORT_EDGE = 200
MIN_LONG_EDGE = 500
MIN_CHARACTER_COUNT = 60
MIN_LEGIBLE_SHARE = 0.6
# Till print and decorative type score low even in focus, and a retake would not help.
MIN_IN_FOCUS_LEGIBLE_SHARE = 0.45

MARK_SEARCH_LONG_EDGE = 300
MARK_KERNEL_SIZE = 21
MIN_MARK_DARKNESS = 0.035
# Folds, and print that shows through from the other side, cover less than this.
MAX_BLANK_MARK_SHARE = 0.03
# A blur weakens a sharp edge at least this many times, but hardly changes a blurry one.
MIN_IN_FOCUS_SHARPNESS = 1.45
# Slight camera shake lies between the two limits. Print that is only too small lies above both.
MIN_STEADY_SHARPNESS = 2.0
# In gray levels a pixel. It keeps sensor noise from passing for sharp edges.
NOISE_SLOPE = 0.7


def is_too_small(photo: Image) -> bool:
    short_edge, long_edge = sorted(photo.shape[:2])
    return bool(short_edge < MIN_SHORT_EDGE or long_edge < MIN_LONG_EDGE)


def find_failure(photo: Image, page: Image, text: PageText) -> FailureCode | None:
    """Return why `photo` must be retaken, or None if its evenly lit `page` is readable or blank."""
    if has_blurred_lines(page, text) or has_blurred_bars(page, text.lines):
        return FailureCode.PAGE_BLURRY
    if sum(len(line.text) for line in text.lines) < MIN_CHARACTER_COUNT:
        # Either little is printed, or the print is blurred beyond detection. A camera cannot
        # focus on empty paper, so a lack of focus alone proves nothing.
        is_blurry = _has_marks(page) and _measure_sharpness(photo) < MIN_IN_FOCUS_SHARPNESS
        return FailureCode.PAGE_BLURRY if is_blurry else None
    if text.legible_share >= MIN_LEGIBLE_SHARE:
        return None
    sharpness = _measure_sharpness(photo)
    if text.legible_share >= MIN_IN_FOCUS_LEGIBLE_SHARE and sharpness >= MIN_IN_FOCUS_SHARPNESS:
        return None
    is_steady = sharpness >= MIN_STEADY_SHARPNESS
    return FailureCode.PAGE_TOO_SMALL if is_steady else FailureCode.PAGE_BLURRY


def _has_marks(page: Image) -> bool:
    """Tell whether the middle of `page` holds print, even print that is blurred to smudges."""
    preview = scale_image(convert_to_gray(page), get_fit_scale(page, MARK_SEARCH_LONG_EDGE))
    darkness = measure_darkness(
        cv2.GaussianBlur(preview, (3, 3), 0), MARK_KERNEL_SIZE, MARK_KERNEL_SIZE
    )
    margin_y, margin_x = (length // 8 + 1 for length in darkness.shape)
    is_mark = darkness[margin_y:-margin_y, margin_x:-margin_x] > MIN_MARK_DARKNESS
    return bool(is_mark.sum() > MAX_BLANK_MARK_SHARE * is_mark.size)


def _measure_sharpness(photo: Image) -> float:
    """Return how many times a blur weakens the edges. Camera shake can affect one axis only."""
    gray = convert_to_gray(photo).astype(np.float32)
    denoised, blurred = (cv2.GaussianBlur(gray, (0, 0), sigma) for sigma in (1, 3))
    return min(
        _measure_steepest_edges(denoised, axis)
        / (_measure_steepest_edges(blurred, axis) + NOISE_SLOPE)
        for axis in (0, 1)
    )


def _measure_steepest_edges(gray: Image, axis: int) -> float:
    return float(np.percentile(np.abs(np.diff(gray, axis=axis)), 99.9))
