"""Extractors that give a chosen outcome without reading the pages."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from dev.sample_documents import build_extraction
from todoku.extraction.extractor import Extraction


class FailingExtractor:
    def __init__(self, error: Exception) -> None:
        self._error = error

    def extract_document(self, page_images: Sequence[bytes], scan_date: date) -> Extraction:
        raise self._error


class SampleExtractor:
    """Returns the sample bill, with the camelCase `fields` replaced."""

    def __init__(self, fields: dict[str, Any]) -> None:
        self._fields = fields

    def extract_document(self, page_images: Sequence[bytes], scan_date: date) -> Extraction:
        return build_extraction(self._fields, len(page_images))
