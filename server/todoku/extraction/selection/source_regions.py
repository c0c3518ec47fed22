"""Locate each selected value and its label on the stored page."""

from collections.abc import Iterator
from dataclasses import dataclass

from todoku.extraction.ocr.text_line import Box
from todoku.extraction.result import PixelBox, SourceField, SourceRegion
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.value_selection import ValueSelection


@dataclass(frozen=True)
class SelectedValue:
    field: SourceField
    candidate: Candidate[object]
    installment_index: int | None = None


def iterate_selected_values(selection: ValueSelection) -> Iterator[SelectedValue]:
    """Yield a deadline and an amount for each installment, or else the letter's own values."""
    for index, installment in enumerate(selection.installments):
        yield SelectedValue(SourceField.DEADLINE, installment.due_date, index)
        yield SelectedValue(SourceField.AMOUNT_YEN, installment.amount, index)
    if selection.installments:
        return
    if selection.deadline.candidate:
        yield SelectedValue(SourceField.DEADLINE, selection.deadline.candidate)
    if selection.payment.candidate:
        yield SelectedValue(SourceField.AMOUNT_YEN, selection.payment.candidate)
    if selection.transfer_date:
        yield SelectedValue(SourceField.TRANSFER_DATE, selection.transfer_date)


def create_source_region(value: SelectedValue) -> SourceRegion:
    cell, label = value.candidate.cell, value.candidate.label
    return SourceRegion(
        field=value.field,
        installment_index=value.installment_index,
        page_index=cell.line.page_index,
        box=to_pixel_box(cell.page_box),
        label_box=to_pixel_box(label.page_box) if label else None,
        printed_text=cell.text,
    )


def to_pixel_box(box: Box) -> PixelBox:
    return PixelBox(
        x=round(box.left), y=round(box.top), width=round(box.width), height=round(box.height)
    )
