"""Turns an exception during a scan into the reason that the user is given."""

import logging

from todoku.documents.schemas import FailureReason
from todoku.errors import QuotaExceededError
from todoku.extraction.extractor import ExtractionError, FailureCode
from todoku.logs import log_exception

GENERIC_FAILURE = FailureReason(code=FailureCode.EXTRACTION_FAILED, page_index=None)

logger = logging.getLogger(__name__)


def report_failure(document_id: object, error: Exception) -> FailureReason:
    """Return the reason for `error`, and log it unless the photo or the quota is the cause."""
    if isinstance(error, QuotaExceededError):
        return FailureReason(code="quota_exceeded", page_index=None)
    if isinstance(error, ExtractionError) and error.code is not FailureCode.EXTRACTION_FAILED:
        return FailureReason(code=error.code, page_index=error.page_index)
    log_exception(logger, f"Extraction failed: document_id={document_id}", error)
    return GENERIC_FAILURE
