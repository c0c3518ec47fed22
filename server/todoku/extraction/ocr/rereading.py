"""Reads one value again with other preprocessing, as a check on the first reading."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from todoku.extraction.ocr.engine import OcrEngine
from todoku.extraction.ocr.glyphs import transform_line
from todoku.extraction.ocr.images import Image, convert_to_gray, crop_quad, get_box_corners
from todoku.extraction.ocr.line_reader import read_quad
from todoku.extraction.ocr.normalization import correct_look_alikes
from todoku.extraction.ocr.page import OcrPage
from todoku.extraction.ocr.text_line import Box, TextLine

ENLARGED_TEXT_HEIGHT = 80
# In text heights. The crop is tight, so that no part of a neighbor or a table rule is read.
CROP_MARGIN_ALONG, CROP_MARGIN_ACROSS = 0.08, 0.25


@dataclass(frozen=True)
class Preprocessing:
    uses_brightest_channel: bool
    """The brightest channel hides colored seals and rules; gray keeps colored print strong."""
    sharpening: float
    stretch: float


PREPROCESSINGS = (
    Preprocessing(uses_brightest_channel=False, sharpening=1.0, stretch=1.25),
    Preprocessing(uses_brightest_channel=True, sharpening=0.0, stretch=1.0),
)


def reread_box(engine: OcrEngine, page: OcrPage, box: Box) -> list[TextLine]:
    is_vertical = any(line.is_vertical and line.box.contains_center(box) for line in page.lines)
    readings = (
        _read_box(engine, page, box, is_vertical, preprocessing) for preprocessing in PREPROCESSINGS
    )
    return [replace(line, text=correct_look_alikes(line.text)) for line in readings if line]


def _read_box(
    engine: OcrEngine, page: OcrPage, box: Box, is_vertical: bool, preprocessing: Preprocessing
) -> TextLine | None:
    def convert_to_xy(along: float, across: float) -> tuple[float, float]:
        return (across, along) if is_vertical else (along, across)

    text_height = max(4.0, box.width if is_vertical else box.height)
    area = box.add_margin(
        *convert_to_xy(CROP_MARGIN_ALONG * text_height, CROP_MARGIN_ACROSS * text_height)
    )
    scale = ENLARGED_TEXT_HEIGHT / text_height
    stretch_x, stretch_y = convert_to_xy(preprocessing.stretch, 1)
    gray = _enhance_crop(crop_quad(page.image, get_box_corners(area), scale), preprocessing)
    gray = cv2.resize(gray, None, fx=stretch_x, fy=stretch_y)
    pad_x, pad_y = map(round, convert_to_xy(ENLARGED_TEXT_HEIGHT / 3, 0))
    gray = cv2.copyMakeBorder(
        gray, pad_y, pad_y, pad_x, pad_x, cv2.BORDER_CONSTANT, value=[float(np.median(gray))]
    )
    quad = get_box_corners(Box(0, 0, gray.shape[1], gray.shape[0]))
    line = read_quad(
        engine, cv2.cvtColor(gray, cv2.COLOR_GRAY2BGR), quad, page.index, is_vertical=is_vertical
    )

    def map_to_page(crop_box: Box) -> Box:
        left, right = (
            area.left + (x - pad_x) / scale / stretch_x for x in (crop_box.left, crop_box.right)
        )
        top, bottom = (
            area.top + (y - pad_y) / scale / stretch_y for y in (crop_box.top, crop_box.bottom)
        )
        return Box(left, top, right, bottom)

    return transform_line(line, map_to_page) if line else None


def _enhance_crop(crop: Image, preprocessing: Preprocessing) -> Image:
    gray = crop.max(axis=2) if preprocessing.uses_brightest_channel else convert_to_gray(crop)
    blurred = cv2.GaussianBlur(gray, (0, 0), ENLARGED_TEXT_HEIGHT / 16)
    sharpened = cv2.addWeighted(
        gray, 1 + preprocessing.sharpening, blurred, -preprocessing.sharpening, 0
    )
    return cv2.normalize(sharpened, sharpened, 0, 255, cv2.NORM_MINMAX)
