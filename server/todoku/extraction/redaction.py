"""Removes My Number from the pixels and the text of pages."""

import re
from collections.abc import Sequence

from todoku.extraction.extractor import RedactedPage
from todoku.extraction.ocr.codec import encode_page
from todoku.extraction.ocr.page import OcrPage


def redact_pages(pages: Sequence[OcrPage]) -> list[OcrPage]:
    return [_redact_page(page) for page in pages]


def encode_pages(pages: Sequence[OcrPage]) -> list[RedactedPage]:
    """Encode the output of `redact_pages` for storage."""
    return [encode_page(page.image) for page in pages]


def _redact_page(page: OcrPage) -> OcrPage:
    image, lines = page.image.copy(), []
    for line in page.lines:
        if re.search(r"(個人番号|マイナンバー)\D*(\d ?){12}", line.text):
            box = line.box
            image[int(box.top) : int(box.bottom), int(box.left) : int(box.right)] = 0
        else:
            lines.append(line)
    return OcrPage(page.index, image, lines)
