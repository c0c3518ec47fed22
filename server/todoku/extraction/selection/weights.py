"""The schema of `data/weights.yaml`."""

from functools import cache
from pathlib import Path

from todoku.extraction.data_files import DataModel, load_data_file

DATA_DIRECTORY = Path(__file__).parent / "data"


class ScoringWeights(DataModel):
    prose_label_factor: float
    distant_label_factor: float
    outer_label_factor: float
    second_evidence_factor: float
    repetition_bonus: float
    max_repetition_count: int
    min_repeated_score: float


class DeadlineWeights(DataModel):
    threshold_if_expected: float
    threshold_if_usual: float
    threshold: float
    threshold_if_settled: float
    threshold_if_information_only: float
    installment_name: float
    large_print: float
    weekday: float
    weekday_in_prose: float
    unexplained_future_date: float
    before_issue_date: float
    far_ahead: float
    far_ahead_days: int
    usual_kind: float
    payment_of_due_amount: float
    min_transfer_date_score: float
    min_issue_date_score: float


class AmountWeights(DataModel):
    currency_mark: float
    bare_number: float
    min_plausible_yen: int
    implausibly_small: float
    list_item: float
    min_list_length: int
    large_print: float
    unlabeled_headline: float
    named_by_period: float
    barcode: float
    only_amount: float
    result_over_operand: float
    total_with_surcharge: float
    max_line_item_score: float
    min_remainder_score: float
    min_total_score: float
    first_installment: float


class PaymentWeights(DataModel):
    threshold_if_expected: float
    threshold: float
    usual_kind: float
    usual_kind_if_broad: float
    other_payment_method: float
    usually_no_payment: float
    information_only: float
    min_zero_total_score: float
    unsupported_kind: float
    specific_label: float
    tolerated_statement_deficit: float
    max_statement_score: float


class InstallmentWeights(DataModel):
    min_date_score: float
    min_explicit_date_score: float
    series_score: float
    min_table_amount_score: float
    min_slip_amount_score: float
    header_coverage: float
    distance_penalty: float


class ConfidenceWeights(DataModel):
    sufficient_deadline_margin: float
    sufficient_amount_margin: float
    sufficient_kind_margin: float
    sufficient_deadline_score: float
    sufficient_amount_score: float
    confidence_per_point: float
    sufficient_ocr_score: float
    reread_ocr_score: float
    min_reading_score: float
    min_unused_label_score: float
    min_overruled_score: float
    min_explicit_refund_score: float
    max_incidental_kind_score: float
    unused_label: float
    complication: float
    overruled_value: float
    borderline_scam: float
    unknown_type: float
    conflict: float
    minimum: float
    maximum: float


class IssuerWeights(DataModel):
    in_prose: float
    in_letterhead: float
    near_contact_details: float
    max_contact_distance: float
    repetition_bonus: float
    max_repetition_count: int


class Weights(DataModel):
    scoring: ScoringWeights
    deadline: DeadlineWeights
    amount: AmountWeights
    payment: PaymentWeights
    installments: InstallmentWeights
    confidence: ConfidenceWeights
    issuer: IssuerWeights


@cache
def load_weights() -> Weights:
    return load_data_file(DATA_DIRECTORY / "weights.yaml", Weights)
