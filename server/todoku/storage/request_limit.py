"""Bounds the requests that wait for storage, so that a slow store cannot stall the other routes."""

from collections.abc import AsyncIterator

from fastapi import Depends, Request

from todoku.database import MAX_CONNECTION_COUNT

# Each of these requests also holds a database session.
MAX_STORAGE_REQUEST_COUNT = MAX_CONNECTION_COUNT // 2


async def acquire_storage_semaphore(request: Request) -> AsyncIterator[None]:
    async with request.app.state.storage_semaphore:
        yield


STORAGE_REQUEST_LIMIT = Depends(acquire_storage_semaphore, scope="function")
