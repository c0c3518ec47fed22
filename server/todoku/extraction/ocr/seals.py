"""Separates red seals from the dark text that they are stamped over."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from todoku.extraction.ocr.images import Image, erase_print, get_box_slices, scale_image
from todoku.extraction.ocr.text_line import Box

SEARCH_SCALE = 0.5
PAPER_KERNEL_SIZE = 31
# Levels from 0 to 255, on an image whose paper has been made white.
MIN_REDNESS = 30
MAX_DARK_INK_LEVEL = 150
MIN_SEAL_SIZE, MAX_SEAL_SIZE = 36, 400
MAX_SEAL_ASPECT = 1.5
MIN_SEAL_FILL = 0.55
MIN_RED_SHARE, MAX_RED_SHARE = 0.12, 0.56
MIN_PAPER_NEUTRALITY = 0.45
MIN_COVERED_INK_SHARE = 0.002


@dataclass(frozen=True)
class Seal:
    box: Box
    erased_ink: Image | None
    """The red ink inside `box` alone, or None if it covers no text and was left on the page."""


def separate_seals(page: Image) -> tuple[Image, list[Seal]]:
    """Return `page` without the seals that cover text, and all its seals. Red text is kept."""
    clean_page = page.copy()
    seals = []
    for box in _find_seal_boxes(page):
        region = page[get_box_slices(box)]
        paper = erase_print(region, PAPER_KERNEL_SIZE, PAPER_KERNEL_SIZE)
        _, green, red = cv2.split(cv2.divide(region, paper, scale=255))
        redness = cv2.subtract(red, green)
        is_red = redness > MIN_REDNESS
        if not _is_stamped_ink(paper, is_red):
            continue
        is_near_red = cv2.dilate(is_red.astype(np.uint8), np.ones((7, 7), np.uint8)) > 0
        if np.mean((red < MAX_DARK_INK_LEVEL) & ~is_red & is_near_red) < MIN_COVERED_INK_SHARE:
            seals.append(Seal(box, erased_ink=None))
            continue
        # Red ink is nearly as bright as paper in the red channel, while black ink stays dark.
        seal_level = max(MAX_DARK_INK_LEVEL, float(np.percentile(red[is_red], 25)))
        brightness = np.minimum(red / seal_level, 1) ** 1.5
        clean_page[get_box_slices(box)] = paper * brightness[..., np.newaxis]
        red_ink = cv2.bitwise_not(cv2.convertScaleAbs(redness, alpha=2))
        seals.append(Seal(box, cv2.cvtColor(red_ink, cv2.COLOR_GRAY2BGR)))
    return clean_page, seals


def _is_stamped_ink(paper: Image, is_red: NDArray[np.bool_]) -> bool:
    """Tell a seal from a red frame, a solid badge or a picture."""
    paper_color = cv2.mean(paper)[:3]
    is_on_paper = min(paper_color) > MIN_PAPER_NEUTRALITY * max(paper_color)
    return is_on_paper and MIN_RED_SHARE < float(is_red.mean()) < MAX_RED_SHARE


def _find_seal_boxes(page: Image) -> list[Box]:
    """Return the red shapes that are square or round. A line of red text is neither."""
    preview = scale_image(page, SEARCH_SCALE)
    kernel_size = round(PAPER_KERNEL_SIZE * SEARCH_SCALE)
    _, green, red = cv2.split(
        cv2.divide(preview, erase_print(preview, kernel_size, kernel_size), scale=255)
    )
    _, mask = cv2.threshold(cv2.subtract(red, green), MIN_REDNESS, 255, cv2.THRESH_BINARY)
    mask = cv2.morphologyEx(mask, cv2.MORPH_CLOSE, np.ones((5, 5), np.uint8))
    boxes = _find_compact_shapes(mask)
    # A seal can touch the red rules of a form. Its glyphs close into a solid shape; rules do not.
    solid_mask = cv2.morphologyEx(mask, cv2.MORPH_CLOSE, np.ones((7, 7), np.uint8))
    solid_mask = cv2.morphologyEx(solid_mask, cv2.MORPH_OPEN, np.ones((7, 7), np.uint8))
    return boxes + [
        solid_box
        for solid_box in _find_compact_shapes(solid_mask)
        if not any(box.contains_center(solid_box) for box in boxes)
    ]


def _find_compact_shapes(mask: Image) -> list[Box]:
    contours, _ = cv2.findContours(mask, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    boxes = []
    for contour in contours:
        left, top, width, height = (value / SEARCH_SCALE for value in cv2.boundingRect(contour))
        short_edge, long_edge = sorted([width, height])
        # The cells of a red table are holes, whose contours have a positive oriented area.
        is_hole = cv2.contourArea(contour, oriented=True) > 0
        hull_area = cv2.contourArea(cv2.convexHull(contour)) / SEARCH_SCALE**2
        if (
            not is_hole
            and short_edge >= MIN_SEAL_SIZE
            and long_edge <= min(MAX_SEAL_SIZE, MAX_SEAL_ASPECT * short_edge)
            and hull_area >= MIN_SEAL_FILL * width * height
        ):
            boxes.append(Box(max(0, left - 4), max(0, top - 4), left + width + 4, top + height + 4))
    return boxes
