"""The vocabulary that selection reads from `data/`, one field for each file."""

from dataclasses import dataclass
from functools import cache

from todoku.extraction.data_files import DataModel, load_data_file
from todoku.extraction.japanese.wording import Wording
from todoku.extraction.result import AmountKind
from todoku.extraction.selection.rules import Modifier, Rule, RuleSet
from todoku.extraction.selection.weights import DATA_DIRECTORY


class RuleList(DataModel):
    rules: tuple[Rule, ...]


class IssuerRules(DataModel):
    prefix: Wording
    delivery_notice: Wording
    consignor_label: Wording
    names: tuple[Rule, ...]
    """Each pattern captures the organization's core name in the group `name`."""
    modifiers: tuple[Modifier, ...]


class Markers(DataModel):
    issue_origin: Wording
    arrival_origin: Wording
    issue_month: Wording
    timed_request: Wording
    installment_name: Wording
    billing_month: Wording
    paid_mark: Wording
    paid_note: Wording
    payment_slip: Wording
    payment_date_label: Wording
    paid_amount_label: Wording
    schedule_total_label: Wording
    current_bill_label: Wording
    audience_heading: Wording
    presence_request: Wording
    table_entry: Wording
    superseded_label: Wording
    revision_header: Wording
    surcharge_label: Wording
    charge_label: Wording
    deduction_label: Wording
    contact_details: Wording


class KindSignal(Wording):
    doubted_kinds: tuple[AmountKind, ...] = ()
    """These kinds need corroboration."""
    contradicted_kinds: tuple[AmountKind, ...] = ()
    """These kinds are doubted even if other statements support them."""


class ComplicationRules(DataModel):
    boilerplate: Wording
    """A statement that matches is never a signal."""
    amount_signals: tuple[Wording, ...]
    deadline_signals: tuple[Wording, ...]
    kind_signals: tuple[KindSignal, ...]
    net_amount_label: Wording
    adjustment_label: Wording
    new_date_label: Wording
    new_date_prefix: Wording
    new_date_phrase: Wording
    debit_retry: Wording


@dataclass(frozen=True)
class Vocabulary:
    deadline: RuleSet
    transfer_date: RuleSet
    issue_date: RuleSet
    amount: RuleSet
    deadline_verbs: RuleList
    payment_statements: RuleList
    issuer: IssuerRules
    markers: Markers
    complications: ComplicationRules


@cache
def load_vocabulary() -> Vocabulary:
    return Vocabulary(
        deadline=load_data_file(DATA_DIRECTORY / "deadline.yaml", RuleSet),
        transfer_date=load_data_file(DATA_DIRECTORY / "transfer_date.yaml", RuleSet),
        issue_date=load_data_file(DATA_DIRECTORY / "issue_date.yaml", RuleSet),
        amount=load_data_file(DATA_DIRECTORY / "amount.yaml", RuleSet),
        deadline_verbs=load_data_file(DATA_DIRECTORY / "deadline_verbs.yaml", RuleList),
        payment_statements=load_data_file(DATA_DIRECTORY / "payment_statements.yaml", RuleList),
        issuer=load_data_file(DATA_DIRECTORY / "issuer.yaml", IssuerRules),
        markers=load_data_file(DATA_DIRECTORY / "markers.yaml", Markers),
        complications=load_data_file(DATA_DIRECTORY / "complications.yaml", ComplicationRules),
    )
