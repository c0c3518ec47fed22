"""Writes an extraction into a document without undoing anything that the user has done."""

from pydantic.alias_generators import to_snake

from todoku.documents.models import Document, GlossaryTerm, Installment, NextStep
from todoku.extraction.result import (
    AmountKind,
    DeadlineKind,
    ExtractedDocument,
    ExtractedInstallment,
    ExtractedStep,
)

LIST_FIELDS = {"installments", "next_steps", "glossary"}
INSTALLMENT_FIELDS = {"deadline", "amount_yen"}


def merge_extraction(document: Document, extracted: ExtractedDocument) -> None:
    """Keep the user's edited fields and ticked lists, and take the rest from `extracted`."""
    verified_values = (document.deadline, document.amount_yen)
    kept_fields = list_kept_fields(document, extracted)
    values = extracted.model_dump(by_alias=False, exclude=LIST_FIELDS | kept_fields)
    for name, value in values.items():
        setattr(document, name, value)
    replace_lists(document, extracted, kept_fields | list_unchanged_lists(document, extracted))

    if current_installment := next((row for row in document.installments if not row.paid), None):
        document.deadline = current_installment.due_date
        document.amount_yen = current_installment.amount_yen
    if document.deadline is None:
        document.deadline_kind = DeadlineKind.NONE
    if document.amount_yen is None:
        document.amount_kind = AmountKind.NONE
    if (document.deadline, document.amount_yen) != verified_values:
        document.is_verified = False
    # Regions name installments by index, so they would point at the wrong rows of another list.
    if len(document.installments) != len(extracted.installments):
        document.source_regions = []


def list_kept_fields(document: Document, extracted: ExtractedDocument) -> set[str]:
    kept_fields = {to_snake(field) for field in document.edited_fields}
    if any(step.checked for step in document.next_steps):
        kept_fields.add("next_steps")
    if kept_fields & INSTALLMENT_FIELDS or may_have_ticked_installments(document, extracted):
        kept_fields.add("installments")
        if document.installments:
            kept_fields |= INSTALLMENT_FIELDS
    # A value and its kind need each other, so a kept one keeps the other if none was extracted.
    for value_field, kind_field in [("deadline", "deadline_kind"), ("amount_yen", "amount_kind")]:
        if getattr(extracted, value_field) is None and kept_fields & {value_field, kind_field}:
            kept_fields |= {value_field, kind_field}
    return kept_fields


def may_have_ticked_installments(document: Document, extracted: ExtractedDocument) -> bool:
    """A row that is extracted as paid and stored as unpaid may have been unticked by the user."""
    rows: list[Installment | ExtractedInstallment] = [
        *document.installments,
        *extracted.installments,
    ]
    return bool(document.installments) and any(row.paid for row in rows)


def list_unchanged_lists(document: Document, extracted: ExtractedDocument) -> set[str]:
    """These keep their row IDs, which an edit that is still queued on a phone may name."""
    stored_lists = {
        "installments": [ExtractedInstallment.model_validate(row) for row in document.installments],
        "next_steps": [ExtractedStep.model_validate(step) for step in document.next_steps],
    }
    return {name for name, rows in stored_lists.items() if rows == getattr(extracted, name)}


def replace_lists(document: Document, extracted: ExtractedDocument, kept_fields: set[str]) -> None:
    if "installments" not in kept_fields:
        document.installments = [
            Installment(order=order, **row.model_dump(by_alias=False))
            for order, row in enumerate(extracted.installments)
        ]
    if "next_steps" not in kept_fields:
        document.next_steps = [
            NextStep(order=order, text=step.text) for order, step in enumerate(extracted.next_steps)
        ]
    document.glossary = [
        GlossaryTerm(order=order, **term.model_dump(by_alias=False))
        for order, term in enumerate(extracted.glossary)
    ]
