"""Cuts detected text out of a page as strips, the form that the recognition model reads."""

from collections.abc import Sequence

import cv2
import numpy as np

from todoku.extraction.ocr.engine import STRIP_HEIGHT, StripCharacter
from todoku.extraction.ocr.images import (
    Image,
    Quad,
    crop_quad,
    get_quad_size,
    rotate_image,
    scale_image,
)


def rotate_quad(quad: Quad, quarter_turns: int) -> Quad:
    """Reorder the corners of `quad`, so that its crop is rotated counterclockwise."""
    return np.roll(quad, -quarter_turns, axis=0)


def crop_strip(image: Image, quad: Quad) -> Image:
    scale = STRIP_HEIGHT / max(1.0, get_quad_size(quad)[1])
    # A perspective warp does not average pixels, so it must not be the step that reduces.
    return (
        crop_quad(image, quad, scale) if scale >= 1 else scale_image(crop_quad(image, quad), scale)
    )


def rotate_glyphs_upright(strip: Image, characters: Sequence[StripCharacter]) -> Image:
    """Rebuild a column of vertical writing, whose `strip` lies on its left side, as a row.

    `characters` must hold at least two items.
    """
    height, width = strip.shape[:2]
    centers = [character.position * width for character in characters]
    pitch = max(1, min(height, round(float(np.median(np.diff(centers))))))
    glyphs = [
        rotate_image(cv2.getRectSubPix(strip, (pitch, pitch), (center, height / 2)), -1)
        for center in centers
    ]
    return scale_image(cv2.hconcat(glyphs), STRIP_HEIGHT / pitch)
