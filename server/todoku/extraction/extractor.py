"""The interface between the worker and an extraction implementation."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Protocol

from todoku.extraction.result import ExtractedDocument


class FailureCode(StrEnum):
    NOT_AN_IMAGE = "not_an_image"
    PAGE_TOO_SMALL = "page_too_small"
    PAGE_BLURRY = "page_blurry"
    NO_TEXT = "no_text"
    EXTRACTION_FAILED = "extraction_failed"


class ExtractionError(Exception):
    """A scan that cannot succeed. The message never holds text from the letter."""

    def __init__(self, code: FailureCode, page_index: int | None = None) -> None:
        super().__init__(f"code={code}, page_index={page_index}")
        self.code = code
        self.page_index = page_index


@dataclass(frozen=True)
class RedactedPage:
    """An upright JPEG without EXIF data or a printed My Number. Source regions refer to it."""

    jpeg: bytes
    width: int
    height: int


@dataclass(frozen=True)
class Extraction:
    document: ExtractedDocument
    pages: list[RedactedPage]


class Extractor(Protocol):
    def extract_document(self, page_images: Sequence[bytes], scan_date: date) -> Extraction:
        """Read one letter, returning one redacted page for each of `page_images`.

        Raises:
            ExtractionError: A page is unreadable, or the result does not match the schema.
        """
        ...
