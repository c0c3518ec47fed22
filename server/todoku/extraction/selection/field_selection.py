"""The entry point of selection."""

from collections.abc import Sequence
from datetime import date

from todoku.extraction.layout.paragraphs import join_paragraphs
from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import LOW_CONFIDENCE_THRESHOLD, ExtractedInstallment
from todoku.extraction.selection.confidence.ratings import rate_selection
from todoku.extraction.selection.issuer import select_issuer
from todoku.extraction.selection.priors import Priors
from todoku.extraction.selection.rereading import RegionReader, reread_doubtful_values
from todoku.extraction.selection.selected_fields import Doubt, SelectedFields
from todoku.extraction.selection.source_regions import (
    create_source_region,
    iterate_selected_values,
)
from todoku.extraction.selection.value_selection import ValueSelection, select_values
from todoku.extraction.selection.weights import load_weights


def select_fields(
    lines: Sequence[TextLine], priors: Priors, scan_date: date, read_region: RegionReader
) -> SelectedFields:
    """Select the fields of one letter from the `lines` of all its pages, in reading order."""
    paragraphs = join_paragraphs(lines)
    selection = select_values(paragraphs, priors, scan_date)

    candidates = (value.candidate for value in iterate_selected_values(selection))
    corrected_paragraphs = reread_doubtful_values(paragraphs, candidates, read_region)
    if corrected_paragraphs != paragraphs:
        selection = select_values(corrected_paragraphs, priors, scan_date)

    fields = _create_fields(selection, select_issuer(lines), priors)
    return _drop_quoted_values(fields) if priors.quotes_other_letters else fields


def _create_fields(selection: ValueSelection, issuer_ja: str, priors: Priors) -> SelectedFields:
    ratings = rate_selection(selection, priors)
    deadline, amount = selection.deadline.candidate, selection.payment.candidate
    return SelectedFields(
        issuer_ja=issuer_ja,
        deadline=deadline.value if deadline else None,
        deadline_kind=selection.deadline.kind,
        amount_yen=amount.value if amount else None,
        amount_kind=selection.payment.kind,
        transfer_date=selection.transfer_date.value if selection.transfer_date else None,
        installments=tuple(
            ExtractedInstallment(
                due_date=installment.due_date.value,
                amount_yen=installment.amount.value,
                paid=installment.is_paid,
            )
            for installment in selection.installments
        ),
        arrival_period=selection.deadline.arrival_period,
        source_regions=tuple(map(create_source_region, iterate_selected_values(selection))),
        confidence=min(ratings.values()),
        doubts=frozenset(
            doubt for doubt, rating in ratings.items() if rating < LOW_CONFIDENCE_THRESHOLD
        ),
    )


def _drop_quoted_values(fields: SelectedFields) -> SelectedFields:
    """Dropping a value leaves a doubt, in case the type is wrong and the value is the reader's."""
    if fields.deadline is None and fields.amount_yen is None:
        return fields
    return SelectedFields(
        issuer_ja=fields.issuer_ja,
        confidence=load_weights().confidence.conflict,
        doubts=frozenset({Doubt.DEADLINE_UNCERTAIN, Doubt.AMOUNT_UNCERTAIN}),
    )
