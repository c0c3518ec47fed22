"""Translate a classification into the priors of selection."""

from todoku.extraction.catalog.classification import Classification
from todoku.extraction.selection.priors import Priors


def derive_priors(classification: Classification) -> Priors:
    document_type = classification.document_type
    has_warning_sign = classification.warning_sign is not None
    if document_type is None:
        return Priors(is_recognized=False, has_warning_sign=has_warning_sign)
    return Priors(
        deadline_kind=document_type.deadline_kind,
        amount_kind=document_type.amount_kind,
        expects_deadline=document_type.expects_deadline,
        expects_amount=document_type.expects_amount,
        is_information_only=document_type.is_information_only,
        is_broad=document_type.is_broad,
        is_suspected_scam=classification.is_suspected_scam,
        is_borderline_scam=classification.is_borderline_scam,
        has_warning_sign=has_warning_sign,
        has_several_bills=classification.has_several_bills,
        quotes_other_letters=document_type.quotes_other_letters or document_type.cancels_charge,
    )
