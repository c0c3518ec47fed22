"""Locates a model's dates and amounts on the pages. A value that is not printed may be invented."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from todoku.extraction.model.answer import ModelAnswer
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.parsing.amounts import AmountMatch
from todoku.extraction.parsing.dates import DateMatch
from todoku.extraction.result import ExtractedDocument, SourceField, SourceRegion
from todoku.extraction.selection.cells import ValueMatch, find_values
from todoku.extraction.selection.source_regions import to_pixel_box


@dataclass(frozen=True)
class FieldValue:
    field: SourceField
    value: date | int
    installment_index: int | None = None


def list_field_values(result: ModelAnswer | ExtractedDocument) -> list[FieldValue]:
    """Return every date and amount of `result`. Installments supply its deadline and amount."""
    entries: list[tuple[SourceField, date | int | None, int | None]] = []
    for index, row in enumerate(result.installments):
        entries.append((SourceField.DEADLINE, row.due_date, index))
        entries.append((SourceField.AMOUNT_YEN, row.amount_yen, index))
    if not result.installments:
        entries.append((SourceField.DEADLINE, result.deadline, None))
        entries.append((SourceField.AMOUNT_YEN, result.amount_yen, None))
    entries.append((SourceField.TRANSFER_DATE, result.transfer_date, None))
    return [FieldValue(field, value, index) for field, value, index in entries if value is not None]


def find_source_region(
    field_value: FieldValue, builtin: ExtractedDocument, lines: Sequence[TextLine]
) -> SourceRegion | None:
    # The built-in region also has the label, and covers a date that is counted from another.
    if field_value in list_field_values(builtin):
        for region in builtin.source_regions:
            if (region.field, region.installment_index) == (
                field_value.field,
                field_value.installment_index,
            ):
                return region
    for line in lines:
        for match in find_values(line.text):
            if _is_printed_form(match, field_value.value):
                return SourceRegion(
                    field=field_value.field,
                    installment_index=field_value.installment_index,
                    page_index=line.page_index,
                    box=to_pixel_box(line.get_span_box(match.start, match.end)),
                    printed_text=line.text[match.start : match.end],
                )
    return None


def _is_printed_form(match: ValueMatch, value: date | int) -> bool:
    if isinstance(match, DateMatch) and isinstance(value, date):
        return any(match.get_date(year) == value for year in match.years or [value.year])
    return isinstance(match, AmountMatch) and match.yen == value
