"""The result of reading one page."""

from dataclasses import dataclass

from todoku.extraction.ocr.images import Image
from todoku.extraction.ocr.text_line import TextLine


@dataclass(frozen=True)
class OcrPage:
    """An upright, rectified page in natural color, with its `lines` in reading order."""

    index: int
    image: Image
    lines: list[TextLine]
