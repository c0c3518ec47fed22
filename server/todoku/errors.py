"""The errors that the API reports, and their one response schema."""

from enum import StrEnum
from typing import ClassVar

from todoku.camel_model import CamelModel


class ErrorCode(StrEnum):
    VALIDATION_FAILED = "validation_failed"
    UNAUTHORIZED = "unauthorized"
    ACCOUNT_DELETED = "account_deleted"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    RATE_LIMITED = "rate_limited"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"
    APPLE_TOKEN_INVALID = "apple_token_invalid"
    MAIL_UNAVAILABLE = "mail_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"
    QUOTA_EXCEEDED = "quota_exceeded"
    TOO_MANY_PAGES = "too_many_pages"
    PAGE_TOO_LARGE = "page_too_large"
    BODY_TOO_LARGE = "body_too_large"
    NOT_AN_IMAGE = "not_an_image"
    PAGE_TOO_SMALL = "page_too_small"
    UPLOAD_CANCELED = "upload_canceled"
    SCAN_ALREADY_FINISHED = "scan_already_finished"
    RECEIPT_INVALID = "receipt_invalid"
    RECEIPT_IN_USE = "receipt_in_use"
    INTERNAL_ERROR = "internal_error"


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str
    page_index: int | None = None
    attempts_left: int | None = None
    retry_after_seconds: int | None = None


class ApiError(Exception):
    """An error that is sent to the client. `message` is for developers; the app reads `code`."""

    status_code: ClassVar[int] = 500
    code: ClassVar[ErrorCode] = ErrorCode.INTERNAL_ERROR

    def __init__(
        self,
        message: str,
        *,
        page_index: int | None = None,
        attempts_left: int | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.page_index = page_index
        self.attempts_left = attempts_left
        self.retry_after_seconds = retry_after_seconds


class PageError(ApiError):
    """A refusal that names the page to retake."""

    def __init__(self, page_index: int, reason: str) -> None:
        super().__init__(f"page_index={page_index}: {reason}", page_index=page_index)


class ValidationFailedError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED


class CodeIncorrectError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_INCORRECT


class CodeExpiredError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_EXPIRED


class AppleTokenInvalidError(ApiError):
    status_code = 400
    code = ErrorCode.APPLE_TOKEN_INVALID


class MailUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.MAIL_UNAVAILABLE


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE


class QuotaExceededError(ApiError):
    status_code = 402
    code = ErrorCode.QUOTA_EXCEEDED


class TooManyPagesError(ApiError):
    status_code = 422
    code = ErrorCode.TOO_MANY_PAGES


class PageTooLargeError(PageError):
    status_code = 413
    code = ErrorCode.PAGE_TOO_LARGE


class BodyTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.BODY_TOO_LARGE


class NotAnImageError(PageError):
    status_code = 422
    code = ErrorCode.NOT_AN_IMAGE


class PageTooSmallError(PageError):
    status_code = 422
    code = ErrorCode.PAGE_TOO_SMALL


class UploadCanceledError(ApiError):
    status_code = 409
    code = ErrorCode.UPLOAD_CANCELED


class ScanAlreadyFinishedError(ApiError):
    status_code = 409
    code = ErrorCode.SCAN_ALREADY_FINISHED


class ReceiptInvalidError(ApiError):
    status_code = 400
    code = ErrorCode.RECEIPT_INVALID


class ReceiptInUseError(ApiError):
    status_code = 409
    code = ErrorCode.RECEIPT_IN_USE
