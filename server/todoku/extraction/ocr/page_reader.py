"""Runs the OCR stages: uploaded bytes in, upright pages with text lines out."""

import math
from collections.abc import Sequence

from todoku.extraction.extractor import ExtractionError, FailureCode
from todoku.extraction.ocr.codec import decode_page
from todoku.extraction.ocr.engine import OcrEngine
from todoku.extraction.ocr.images import Image, Quad, get_fit_scale, get_median_text_height
from todoku.extraction.ocr.lighting import brighten_page
from todoku.extraction.ocr.orientation import find_upright_degrees
from todoku.extraction.ocr.page import OcrPage
from todoku.extraction.ocr.page_lines import read_page_text
from todoku.extraction.ocr.quality import find_failure, is_too_small
from todoku.extraction.ocr.rectification import rectify_page
from todoku.extraction.ocr.rereading import reread_box
from todoku.extraction.ocr.straightening import straighten_page
from todoku.extraction.ocr.text_line import Box, TextLine

# Detection time and memory grow with the pixel count. A preview is enough to find the geometry,
# and the second pass uses the smallest size at which this page's text has the height below.
PREVIEW_LONG_EDGE = 800
MIN_PREVIEW_LINE_COUNT = 5
DETECTION_TEXT_HEIGHT = 22
MAX_ENLARGED_TEXT_HEIGHT = 30
MIN_DETECTION_PIXEL_COUNT = 950_000
MAX_DETECTION_PIXEL_COUNT = 1_450_000


class PageReader:
    """Reads photographed pages. Keep one for each process: it holds the models."""

    def __init__(self) -> None:
        self._engine = OcrEngine()

    def load_models(self) -> None:
        """Load the models now. Otherwise the first page pays for it."""
        self._engine.load_models()

    def read_pages(self, page_images: Sequence[bytes]) -> list[OcrPage]:
        """Return one page for each of `page_images`. A blank side has no lines.

        Raises:
            ExtractionError: A page is not an image, too small or blurry, or no page has text.
        """
        photos = [decode_page(image, index) for index, image in enumerate(page_images)]
        for index, photo in enumerate(photos):
            if is_too_small(photo):
                raise ExtractionError(FailureCode.PAGE_TOO_SMALL, index)
        # Popping frees each photo once its page is read.
        pages = [self._read_page(photos.pop(0), index) for index in range(len(page_images))]
        if not any(page.lines for page in pages):
            raise ExtractionError(FailureCode.NO_TEXT, page_index=0)
        return pages

    def reread_region(self, page: OcrPage, box: Box) -> list[TextLine]:
        """Read `box`, a span of one line, again. Each result is one independent reading of it.

        Only `page.image` is read, so a redacted page can never give a redacted number back.
        """
        return reread_box(self._engine, page, box)

    def _read_page(self, photo: Image, page_index: int) -> OcrPage:
        text_quads = self._engine.detect_text(photo, get_fit_scale(photo, PREVIEW_LONG_EDGE))
        if len(text_quads) < MIN_PREVIEW_LINE_COUNT:
            # The lines of a long receipt are too small for the preview.
            text_quads = self._engine.detect_text(photo, _get_detection_scale(photo, []))
        upright_degrees = find_upright_degrees(self._engine, photo, text_quads)
        image, text_quads = rectify_page(photo, text_quads, upright_degrees)
        image = straighten_page(image, text_quads)
        text = read_page_text(
            self._engine, image, _get_detection_scale(image, text_quads), page_index
        )
        image = brighten_page(image)
        if failure_code := find_failure(photo, image, text):
            raise ExtractionError(failure_code, page_index)
        return OcrPage(page_index, image, text.lines)


def _get_detection_scale(page: Image, text_quads: Sequence[Quad]) -> float:
    text_height = get_median_text_height(text_quads) if text_quads else DETECTION_TEXT_HEIGHT
    scale = DETECTION_TEXT_HEIGHT / text_height
    pixel_count = page.shape[0] * page.shape[1]
    min_scale = math.sqrt(MIN_DETECTION_PIXEL_COUNT / pixel_count)
    max_scale = math.sqrt(MAX_DETECTION_PIXEL_COUNT / pixel_count)
    # Only tiny print, such as that of a long receipt, gains from being enlarged.
    max_enlargement = max(1.0, MAX_ENLARGED_TEXT_HEIGHT / text_height)
    return min(max(scale, min_scale), max_scale, max_enlargement)
