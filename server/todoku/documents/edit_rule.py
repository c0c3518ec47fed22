"""How an edit changes a document.

The app has the same rule for offline edits; tests/vectors/document-edits.json tests both.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_snake

from todoku.documents.scam_rule import SCAM_PLACEHOLDERS
from todoku.documents.schemas import (
    DocumentEdit,
    DocumentResponse,
    EditableField,
    InstallmentEdit,
    InstallmentResponse,
    NextStepResponse,
)
from todoku.errors import ValidationFailedError
from todoku.extraction.result import AmountKind, DeadlineKind

RowT = TypeVar("RowT", InstallmentResponse, NextStepResponse)

CLEARABLE_FIELDS = {"deadline", "amount_yen", "note"}
SWITCH_FIELDS = {"reminders_on", "is_verified", "is_past_due_confirmed"}


def apply_edit(original: DocumentResponse, edit: DocumentEdit, now: datetime) -> DocumentResponse:
    """Return the edited copy of `original`, or raise `ValidationFailedError`."""
    document = original.model_copy(deep=True)
    values = get_sent_values(original, edit)
    set_scalar_fields(document, values)
    if document.installments:
        edit_current_installment(document, values)
    for installment_edit in edit.installments or []:
        edit_installment(document, installment_edit)

    set_done(document, original, edit.done, now)
    follow_current_installment(document, original)
    for step_edit in edit.next_steps or []:
        find_row(document.next_steps, step_edit.id).checked = step_edit.checked

    if document.deadline is None:
        document.deadline_kind = DeadlineKind.NONE
    if document.amount_yen is None:
        document.amount_kind = AmountKind.NONE
    return document


def get_sent_values(original: DocumentResponse, edit: DocumentEdit) -> dict[str, Any]:
    values = {
        name: value
        for name, value in edit
        if name in edit.model_fields_set and (value is not None or name in CLEARABLE_FIELDS)
    }
    if values.get("note") == "":
        values["note"] = None
    if original.is_suspected_scam:
        # A form sends back the placeholders that it was served, which must not erase the values.
        for name, placeholder in SCAM_PLACEHOLDERS.items():
            if name in values and values[name] == placeholder:
                del values[name]
    return values


def set_scalar_fields(document: DocumentResponse, values: dict[str, Any]) -> None:
    for field in EditableField:
        name = to_snake(field)
        if name in values and values[name] != getattr(document, name):
            setattr(document, name, values[name])
            mark_edited(document, field)
    for name in SWITCH_FIELDS & values.keys():
        setattr(document, name, values[name])


def mark_edited(document: DocumentResponse, field: EditableField) -> None:
    if field not in document.edited_fields:
        document.edited_fields.append(field)
    document.user_edited = True


def get_current_installment(document: DocumentResponse) -> InstallmentResponse:
    """Return the first unpaid installment, or the last one if all are paid."""
    return next((row for row in document.installments if not row.paid), document.installments[-1])


def edit_current_installment(document: DocumentResponse, values: dict[str, Any]) -> None:
    installment = get_current_installment(document)
    due_date = values.get("deadline", installment.due_date)
    amount_yen = values.get("amount_yen", installment.amount_yen)
    if due_date is None or amount_yen is None:
        raise ValidationFailedError("deadline and amountYen cannot be null with installments")
    installment.due_date = due_date
    installment.amount_yen = amount_yen


def edit_installment(document: DocumentResponse, edit: InstallmentEdit) -> None:
    installment = find_row(document.installments, edit.id)
    if edit.due_date is not None and edit.due_date != installment.due_date:
        installment.due_date = edit.due_date
        mark_edited(document, EditableField.DEADLINE)
    if edit.amount_yen is not None and edit.amount_yen != installment.amount_yen:
        installment.amount_yen = edit.amount_yen
        mark_edited(document, EditableField.AMOUNT_YEN)
    if edit.paid is not None:
        installment.paid = edit.paid


def set_done(
    document: DocumentResponse, original: DocumentResponse, sent_done: bool | None, now: datetime
) -> None:
    paid_flags = [row.paid for row in document.installments]
    if sent_done is not None:
        document.done = sent_done
    elif paid_flags != [row.paid for row in original.installments]:
        document.done = all(paid_flags)

    # A reopened document needs something left to pay.
    if sent_done is False and paid_flags and all(paid_flags):
        document.installments[-1].paid = False

    if not document.done:
        document.done_at = None
    elif not original.done:
        document.done_at = now


def follow_current_installment(document: DocumentResponse, original: DocumentResponse) -> None:
    if not document.installments:
        return
    installment = get_current_installment(document)
    document.deadline = installment.due_date
    document.amount_yen = installment.amount_yen
    if installment.id != get_current_installment(original).id:
        for step in document.next_steps:
            step.checked = False


def find_row(rows: Sequence[RowT], row_id: UUID) -> RowT:
    for row in rows:
        if row.id == row_id:
            return row
    raise ValidationFailedError(f"id={row_id} is not a row of this document")
