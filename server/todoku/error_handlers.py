"""Sends every error as an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from todoku.errors import (
    ApiError,
    BodyTooLargeError,
    ErrorResponse,
    MethodNotAllowedError,
    NotFoundError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from todoku.http_caching import NO_STORE_HEADERS
from todoku.logs import log_exception

MAX_REPORTED_ISSUE_COUNT = 5
FRAMEWORK_ERRORS_BY_STATUS = {
    error.status_code: error for error in (NotFoundError, MethodNotAllowedError, BodyTooLargeError)
}

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    app.add_middleware(UnexpectedErrorMiddleware)

    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        if error.status_code >= status.HTTP_500_INTERNAL_SERVER_ERROR:
            logger.error("code=%s: %s", error.code, error.message)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        issues = [
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}"
            for issue in error.errors()[:MAX_REPORTED_ISSUE_COUNT]
        ]
        return build_error_response(ValidationFailedError("; ".join(issues)))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        error_class = FRAMEWORK_ERRORS_BY_STATUS.get(error.status_code, ValidationFailedError)
        response = build_error_response(error_class(error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        log_exception(logger, "Database request failed", error.__cause__ or error)
        return build_error_response(ServiceUnavailableError("database is unavailable"))


def build_error_response(error: ApiError) -> JSONResponse:
    headers = NO_STORE_HEADERS.copy()
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status_code == status.HTTP_401_UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    body = ErrorResponse.model_validate(error).model_dump()
    return JSONResponse(body, error.status_code, headers)


class UnexpectedErrorMiddleware:
    """Answers 500 and stops the error there.

    After an exception handler, Starlette would raise it again for Uvicorn to log in full.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_response_started = False

        async def send_and_record(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self._app(scope, receive, send_and_record)
        except Exception as error:
            log_exception(logger, "Request failed", error)
            if scope["type"] == "http" and not has_response_started:
                await build_error_response(ApiError("internal error"))(scope, receive, send)
