"""Runs the OCR stages: uploaded bytes in, upright pages with text lines out."""

from collections.abc import Sequence

from todoku.extraction.extractor import ExtractionError, FailureCode
from todoku.extraction.ocr.codec import decode_page
from todoku.extraction.ocr.engine import OcrEngine
from todoku.extraction.ocr.images import get_box_corners, get_fit_scale, rotate_image
from todoku.extraction.ocr.line_reader import read_lines
from todoku.extraction.ocr.orientation import find_upright_turns
from todoku.extraction.ocr.page import OcrPage
from todoku.extraction.ocr.rectification import rectify_page
from todoku.extraction.ocr.text_line import Box, TextLine


class PageReader:
    def __init__(self) -> None:
        self._engine = OcrEngine()

    def read_pages(self, page_images: Sequence[bytes]) -> list[OcrPage]:
        pages = [self._read_page(image, index) for index, image in enumerate(page_images)]
        if not any(page.lines for page in pages):
            raise ExtractionError(FailureCode.NO_TEXT, 0)
        return pages

    def reread_region(self, page: OcrPage, box: Box) -> list[TextLine]:
        """Read `box` again. Each returned line is one independent reading of all of it."""
        return read_lines(self._engine, page.image, get_box_corners(box), page.index)

    def _read_page(self, page_image: bytes, page_index: int) -> OcrPage:
        photo = decode_page(page_image, page_index)
        image, quads = rectify_page(photo, self._engine.detect_text(photo, get_fit_scale(photo, 800)))
        image = rotate_image(image, find_upright_turns(self._engine, image, quads))
        lines = [
            line
            for quad in self._engine.detect_text(image, get_fit_scale(image, 1400))
            for line in read_lines(self._engine, image, quad, page_index)
        ]
        lines.sort(key=lambda line: (line.box.center_y // 20, line.box.left))
        return OcrPage(page_index, image, lines)
