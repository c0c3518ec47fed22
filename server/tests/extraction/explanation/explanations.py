"""Explain a text layout with given fields, without OCR or field selection."""

from datetime import date

from tests.extraction.catalog.letters import create_letter
from todoku.extraction.catalog.classification import classify_document
from todoku.extraction.explanation.document_explanation import explain_document
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.selected_fields import SelectedFields

NO_FIELDS = SelectedFields()
PAYMENT = SelectedFields(
    deadline=date(2027, 2, 26),
    deadline_kind=DeadlineKind.PAY,
    amount_yen=6480,
    amount_kind=AmountKind.DUE,
)
DIRECT_DEBIT = SelectedFields(amount_yen=6480, amount_kind=AmountKind.DIRECT_DEBIT)
VISIT = SelectedFields(deadline=date(2027, 2, 26), deadline_kind=DeadlineKind.VISIT)


def explain_layout(layout, fields=NO_FIELDS):
    lines = create_letter(layout)
    return explain_document(lines, classify_document(lines), fields)


def list_steps(explanation):
    return [step.text for step in explanation.next_steps]


def join_text(explanation):
    return " ".join([explanation.title_en, explanation.summary_en, *list_steps(explanation)])
