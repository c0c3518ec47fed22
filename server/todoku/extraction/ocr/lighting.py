"""Evens out shadows, dim light and color casts."""

import cv2
import numpy as np

from todoku.extraction.ocr.images import Image, erase_print, get_fit_scale, scale_image

LIGHT_MAP_LONG_EDGE = 250
# On the light map. A colored band that is narrower than this keeps its color.
READING_KERNEL_SIZE = 15
DISPLAY_KERNEL_SIZE = 45
# Limits the gain, so that a large dark panel is not mistaken for a shadow and bleached.
MAX_GAIN = 2.5
PAPER_LEVEL = 240


def remove_shadows(page: Image) -> Image:
    """Return `page` on evenly white paper, whatever the paper's color. This serves reading."""
    return _divide_by_light(page, _estimate_light(page, READING_KERNEL_SIZE))


def brighten_page(page: Image) -> Image:
    """Return `page` evenly lit, in its own hues. This serves display."""
    light = _estimate_light(page, DISPLAY_KERNEL_SIZE).max(axis=2)
    # A scan or a screenshot is already bright, and its dark panels are not shadows.
    if np.percentile(light, 75) > PAPER_LEVEL:
        return page
    return _divide_by_light(page, cv2.cvtColor(np.minimum(light, PAPER_LEVEL), cv2.COLOR_GRAY2BGR))


def _estimate_light(page: Image, kernel_size: int) -> Image:
    preview = scale_image(page, get_fit_scale(page, 4 * LIGHT_MAP_LONG_EDGE))
    # Dilation lets white text set the level of the panel around it, so the text never clips.
    highlights = cv2.dilate(preview, np.ones((7, 7), np.uint8))
    light = erase_print(scale_image(highlights, 1 / 4), kernel_size, kernel_size)
    return np.maximum(cv2.blur(light, (3, 3)), round(float(light.max()) / MAX_GAIN))


def _divide_by_light(page: Image, light: Image) -> Image:
    return cv2.divide(page, cv2.resize(light, page.shape[1::-1]), scale=PAPER_LEVEL)
