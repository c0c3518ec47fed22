"""Finds detected lines that are illegible because their part of the page is out of focus.

Small print and decorative type can be illegible too, but are as sharp as the rest of the page.
"""

from typing import NamedTuple

import cv2
import numpy as np

from todoku.extraction.ocr.images import Image, Quad, convert_to_gray, crop_quad
from todoku.extraction.ocr.page_lines import PageText, estimate_text_length

MIN_BLURRED_LINE_COUNT = 3
# Of all the detected text, by length.
MIN_BLURRED_SHARE = 0.08
# Relative to the legible lines. Print that shows through is blurred too, but fainter.
MAX_SHARPNESS_RATIO = 0.35
MIN_DARKNESS_RATIO = 0.5


class LineAppearance(NamedTuple):
    sharpness: float
    darkness: float


def has_blurred_lines(page: Image, text: PageText) -> bool:
    if not text.legible_quads or 1 - text.legible_share < MIN_BLURRED_SHARE:
        return False
    gray = convert_to_gray(page)
    references = [_measure_appearance(gray, quad) for quad in text.legible_quads]
    # Large type stays legible out of focus, so the sharper lines are the reference.
    max_sharpness = MAX_SHARPNESS_RATIO * np.percentile([line.sharpness for line in references], 75)
    min_darkness = MIN_DARKNESS_RATIO * np.median([line.darkness for line in references])
    blurred_quads = []
    for quad in text.illegible_quads:
        sharpness, darkness = _measure_appearance(gray, quad)
        if sharpness < max_sharpness and darkness > min_darkness:
            blurred_quads.append(quad)
    return (
        len(blurred_quads) >= MIN_BLURRED_LINE_COUNT
        and estimate_text_length(blurred_quads) >= MIN_BLURRED_SHARE * text.detected_length
    )


def _measure_appearance(gray: Image, quad: Quad) -> LineAppearance:
    """Sharpness is the share of the contrast in `quad` that a further blur removes."""
    denoised = cv2.GaussianBlur(crop_quad(gray, quad).astype(np.float32), (0, 0), 1)
    detail = denoised - cv2.GaussianBlur(denoised, (0, 0), 1.5)
    paper_level = max(1.0, float(np.percentile(denoised, 98)))
    return LineAppearance(
        sharpness=float(detail.std()) / max(1.0, float(denoised.std())),
        darkness=1 - float(denoised.mean()) / paper_level,
    )
