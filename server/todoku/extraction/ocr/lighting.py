"""Evens out shadows, dim light and color casts for reading. The stored page keeps them."""

import cv2
import numpy as np

from todoku.extraction.ocr.images import Image, erase_print, get_fit_scale, scale_image

LIGHT_MAP_LONG_EDGE = 250
# On the light map. A colored band that is narrower than this keeps its color.
LIGHT_MAP_KERNEL_SIZE = 15
# Limits the gain, so that a large dark panel is not mistaken for a shadow and bleached.
MAX_GAIN = 2.5
PAPER_LEVEL = 240


def remove_shadows(page: Image) -> Image:
    preview = scale_image(page, get_fit_scale(page, 4 * LIGHT_MAP_LONG_EDGE))
    # Dilation lets white text set the level of the panel around it, so the text never clips.
    highlights = cv2.dilate(preview, np.ones((7, 7), np.uint8))
    light = erase_print(
        scale_image(highlights, 1 / 4), LIGHT_MAP_KERNEL_SIZE, LIGHT_MAP_KERNEL_SIZE
    )
    light = np.maximum(cv2.blur(light, (3, 3)), round(float(light.max()) / MAX_GAIN))
    return cv2.divide(page, cv2.resize(light, page.shape[1::-1]), scale=PAPER_LEVEL)
