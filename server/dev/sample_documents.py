"""Builds extraction results from a few given fields."""

from datetime import UTC, datetime, timedelta
from functools import cache
from pathlib import Path
from typing import Any

import yaml

from dev.sample_pages import draw_page, list_printed_rows, list_source_regions
from todoku.extraction.extractor import Extraction
from todoku.extraction.result import ExtractedDocument
from todoku.japan_time import get_japan_date

DATA_DIRECTORY = Path(__file__).parent / "data"
DATE_FIELDS = {"deadline", "dueDate", "transferDate"}


@cache
def load_data_file(name: str) -> Any:
    return yaml.safe_load((DATA_DIRECTORY / name).read_bytes())


def build_extraction(fields: dict[str, Any], page_count: int) -> Extraction:
    """Return the sample bill with the camelCase `fields` replaced, and pages that show them."""
    values = resolve_day_offsets(load_data_file("sample_bill.yaml") | fields)
    values["installments"] = [resolve_day_offsets(row) for row in values["installments"]]
    document = ExtractedDocument.model_validate(values, extra="forbid")
    if "sourceRegions" not in fields:
        document.source_regions = list_source_regions(document)
    first_page = draw_page(list_printed_rows(document))
    return Extraction(document, [first_page] + [draw_page(())] * (page_count - 1))


def resolve_day_offsets(values: dict[str, Any]) -> dict[str, Any]:
    """Read a number in a date field as days from today in Japan."""
    today = get_japan_date(datetime.now(UTC))
    offsets = {name: values[name] for name in DATE_FIELDS if isinstance(values.get(name), int)}
    return values | {name: today + timedelta(days=offset) for name, offset in offsets.items()}
