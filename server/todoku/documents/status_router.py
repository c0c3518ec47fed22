"""The WebSocket that reports a document's status."""

import asyncio
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from todoku.auth.schemas import Token
from todoku.auth.sessions import authenticate_token
from todoku.dependencies import ApiDependencies, Dependencies
from todoku.documents.models import Document
from todoku.documents.queries import DocumentNotFoundError
from todoku.documents.schemas import DocumentStatus
from todoku.documents.status_events import StatusListener
from todoku.errors import ApiError, ErrorCode, UnauthorizedError

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Ends the socket of a revoked session, and covers a notification that never arrives.
RECHECK_INTERVAL_SECONDS = 10

router = APIRouter()


class AuthenticationMessage(BaseModel):
    token: Token


@router.websocket("/documents/{id}/status")
async def watch_status(websocket: WebSocket, id: UUID, dependencies: Dependencies) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
            await send_status_changes(websocket, dependencies, token, id)
        except ApiError as error:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, error.code)
        except OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)
        else:
            await websocket.close()


async def receive_token(websocket: WebSocket) -> str:
    """Read the token from the first message. In the URL, it would reach access logs."""
    try:
        with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
            return AuthenticationMessage.model_validate_json(await receive_text(websocket)).token
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError("first message has no token") from error


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def send_status_changes(
    websocket: WebSocket, dependencies: ApiDependencies, token: str, document_id: UUID
) -> None:
    listener: StatusListener = websocket.app.state.status_listener
    sent_status = None
    with listener.subscribe_to_document(document_id) as change_event:
        while True:
            change_event.clear()
            current_status = await run_in_threadpool(load_status, dependencies, token, document_id)
            if current_status is not sent_status:
                await websocket.send_json({"status": current_status})
                sent_status = current_status
            if current_status is not DocumentStatus.PROCESSING:
                return
            await wait_for_change(websocket, change_event)


async def wait_for_change(websocket: WebSocket, change_event: asyncio.Event) -> None:
    """Wait for the event or the next recheck. Raise `WebSocketDisconnect` if the client leaves."""
    change = asyncio.create_task(change_event.wait())
    disconnect = asyncio.create_task(wait_for_disconnect(websocket))
    try:
        await asyncio.wait(
            [change, disconnect],
            timeout=RECHECK_INTERVAL_SECONDS,
            return_when=asyncio.FIRST_COMPLETED,
        )
        if disconnect.done():
            raise WebSocketDisconnect
    finally:
        change.cancel()
        disconnect.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await receive_text(websocket)


def load_status(dependencies: ApiDependencies, token: str, document_id: UUID) -> DocumentStatus:
    with dependencies.session_factory() as session:
        user_id = authenticate_token(session, token, dependencies.session_secret).user_id
        document_status = session.scalar(
            select(Document.status).filter_by(id=document_id, user_id=user_id)
        )
    if document_status is None:
        raise DocumentNotFoundError(document_id)
    return document_status
