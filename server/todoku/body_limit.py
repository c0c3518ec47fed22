"""Refuses oversized request bodies before they are buffered.

Starlette's own limit answers in plain text, not with an `ErrorResponse`.
"""

from starlette import status
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Twice the largest valid upload, so that a sixth or uncompressed page gets its own, clearer error.
MAX_MULTIPART_BYTES = 16 * 1024 * 1024
MAX_JSON_BYTES = 128 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        is_upload = scope["method"] == "POST" and scope["path"].endswith("/documents")
        max_byte_count = MAX_MULTIPART_BYTES if is_upload else MAX_JSON_BYTES
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_byte_count(declared_byte_count, max_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_byte_count(received_byte_count, max_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)


def check_byte_count(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        # FastAPI's body parser reports any other exception as a malformed body.
        raise HTTPException(
            status.HTTP_413_CONTENT_TOO_LARGE, f"byte_count={byte_count} exceeds {max_byte_count}"
        )
