"""Run the stages that choose a letter's dates and amounts."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from todoku.extraction.ocr.text_line import TextLine
from todoku.extraction.result import AmountKind, DeadlineKind
from todoku.extraction.selection.amounts.amount_kinds import score_amount_kinds
from todoku.extraction.selection.amounts.letter_amounts import collect_amounts
from todoku.extraction.selection.amounts.payment import PaymentChoice, select_payment
from todoku.extraction.selection.amounts.totals import prefer_totals
from todoku.extraction.selection.candidates import Candidate
from todoku.extraction.selection.cells import Cell, split_into_cells
from todoku.extraction.selection.confidence.unread_values import UnreadValues, find_unread_values
from todoku.extraction.selection.dates.deadline import (
    DeadlineChoice,
    select_deadline,
    select_transfer_date,
)
from todoku.extraction.selection.dates.letter_dates import LetterDates, collect_dates
from todoku.extraction.selection.grid import Grid
from todoku.extraction.selection.installments.completeness import (
    has_later_due_dates,
    is_one_of_several_installments,
    is_schedule_complete,
)
from todoku.extraction.selection.installments.paid_status import list_paid_notes
from todoku.extraction.selection.installments.pairing import Installment
from todoku.extraction.selection.installments.schedule import (
    MIN_INSTALLMENT_COUNT,
    Schedule,
    find_schedule,
)
from todoku.extraction.selection.payment_slips import list_slip_markers
from todoku.extraction.selection.priors import Priors, apply_presence_request
from todoku.extraction.selection.statements import list_statements


@dataclass(frozen=True)
class ValueSelection:
    statements: Sequence[str]
    slip_markers: Sequence[Cell]
    dates: LetterDates
    amounts: Sequence[Candidate[int]]
    payment: PaymentChoice
    deadline: DeadlineChoice
    transfer_date: Candidate[date] | None
    unread_values: UnreadValues
    denies_payment: bool
    """The letter or its type says that nothing is to be paid."""
    installments: tuple[Installment, ...] = ()
    may_hide_installment: bool = False


def select_values(
    paragraphs: Sequence[TextLine], priors: Priors, scan_date: date
) -> ValueSelection:
    grid = Grid(split_into_cells(paragraphs))
    letter_text = "\n".join(paragraph.text for paragraph in paragraphs)
    dates = collect_dates(grid, letter_text, scan_date)
    amounts = collect_amounts(grid, letter_text)
    schedule = find_schedule(dates, amounts, grid)
    statements = list_statements(grid)
    kind_scores = score_amount_kinds(statements, priors)
    payment = select_payment(
        amounts=prefer_totals(amounts, grid),
        scheduled_amounts=[installment.amount for installment in schedule.unpaid_installments],
        kind_scores=kind_scores,
        priors=priors,
    )
    selection = ValueSelection(
        statements=statements,
        slip_markers=list_slip_markers(grid),
        dates=dates,
        amounts=amounts,
        payment=payment,
        deadline=select_deadline(dates, payment.kind, apply_presence_request(priors, letter_text)),
        transfer_date=select_transfer_date(dates, payment.kind),
        unread_values=find_unread_values(grid, letter_text, dates, amounts),
        denies_payment=kind_scores[AmountKind.NONE] > 0,
    )
    if payment.candidate is None or payment.kind is not AmountKind.DUE:
        return selection
    if schedule.unpaid_installments:
        return _apply_schedule(selection, schedule, grid)
    has_other_amounts = is_one_of_several_installments(payment.candidate, amounts)
    has_other_dates = has_later_due_dates(schedule, selection.deadline.candidate)
    return replace(selection, may_hide_installment=has_other_amounts or has_other_dates)


def _apply_schedule(selection: ValueSelection, schedule: Schedule, grid: Grid) -> ValueSelection:
    """The first unpaid installment supplies the deadline and amount, so neither has a rival."""
    unpaid = schedule.unpaid_installments
    has_unmatched_paid_note = len(unpaid) == len(schedule.installments) and list_paid_notes(grid)
    may_be_paid = has_unmatched_paid_note or selection.dates.is_before_issue(
        unpaid[0].due_date.value
    )
    return replace(
        selection,
        payment=replace(selection.payment, candidate=unpaid[0].amount, amount_margin=math.inf),
        deadline=DeadlineChoice(
            unpaid[0].due_date, DeadlineKind.PAY, margin=0 if may_be_paid else math.inf
        ),
        installments=schedule.installments if len(unpaid) >= MIN_INSTALLMENT_COUNT else (),
        may_hide_installment=not is_schedule_complete(schedule, selection.amounts, grid),
    )
