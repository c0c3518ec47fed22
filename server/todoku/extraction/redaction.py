"""Removes My Number from the pixels and the text of pages."""

import re
from collections.abc import Sequence, Set

from todoku.extraction.extractor import RedactedPage
from todoku.extraction.my_number.detection import DIGIT_COUNT, find_my_numbers
from todoku.extraction.my_number.printed_numbers import find_printed_numbers
from todoku.extraction.ocr.codec import encode_page
from todoku.extraction.ocr.glyphs import remove_glyphs, transpose_line
from todoku.extraction.ocr.images import get_box_slices
from todoku.extraction.ocr.page import OcrPage
from todoku.extraction.ocr.text_line import Box, TextLine, merge_boxes

# In text heights. Glyph boxes are tight, and no sliver of a digit may stay visible.
BLACKOUT_MARGIN = 0.35


def redact_pages(pages: Sequence[OcrPage]) -> list[OcrPage]:
    """Return copies of `pages` without any labeled My Number, or any repeat of one."""
    my_numbers = {
        number.digits
        for page in pages
        for lines in (page.lines, _get_columns_as_rows(page))
        for number in find_my_numbers(lines)
    }
    return [_redact_page(page, my_numbers) for page in pages] if my_numbers else list(pages)


def encode_pages(pages: Sequence[OcrPage]) -> list[RedactedPage]:
    """Encode the output of `redact_pages` for storage."""
    return [encode_page(page.image) for page in pages]


def _redact_page(page: OcrPage, my_numbers: Set[str]) -> OcrPage:
    boxes = _locate_numbers(page.lines, my_numbers)
    boxes += [box.transpose() for box in _locate_numbers(_get_columns_as_rows(page), my_numbers)]
    image, lines = page.image.copy(), page.lines
    for box in boxes:
        margin = BLACKOUT_MARGIN * min(box.width, box.height)
        image[get_box_slices(box.add_margin(margin, margin))] = 0
        lines = remove_glyphs(lines, box)
    return OcrPage(page.index, image, lines)


def _get_columns_as_rows(page: OcrPage) -> list[TextLine]:
    return [transpose_line(line) for line in page.lines if line.is_vertical]


def _locate_numbers(lines: Sequence[TextLine], my_numbers: Set[str]) -> list[Box]:
    boxes = []
    for number in find_printed_numbers(lines):
        for digits in my_numbers:
            # A part of a wrapped number is short enough to occur inside unrelated numbers.
            if len(digits) < DIGIT_COUNT - 1:
                if digits == number.digits:
                    boxes.append(number.box)
                continue
            for match in re.finditer(digits, number.digits):
                box = merge_boxes(number.digit_boxes[match.start() : match.end()])
                # A digit that OCR dropped can stand at either end.
                missing_width = max(0, DIGIT_COUNT - len(digits)) * box.width / (len(digits) - 1)
                boxes.append(box.add_margin(missing_width, 0))
    return boxes
