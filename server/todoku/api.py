"""Assembles the HTTP API."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from todoku import __version__, health
from todoku.accounts.router import router as accounts_router
from todoku.auth.router import router as auth_router
from todoku.billing.router import router as billing_router
from todoku.body_limit import BodyLimitMiddleware
from todoku.database import MAX_CONNECTION_COUNT
from todoku.dependencies import ApiDependencies
from todoku.documents.router import router as documents_router
from todoku.documents.status_events import StatusListener
from todoku.documents.status_router import router as status_router
from todoku.error_handlers import add_error_handlers
from todoku.errors import ErrorResponse
from todoku.guides.router import router as guides_router
from todoku.http_caching import forbid_caching
from todoku.storage.request_limit import MAX_STORAGE_REQUEST_COUNT

# Higher levels cost more time on a long document list than their smaller output saves.
GZIP_LEVEL = 3
# For code that opens and closes a session within one thread, outside `DatabaseSession`.
SPARE_CONNECTION_COUNT = 2


def create_api(dependencies: ApiDependencies) -> FastAPI:
    app = declare_api()
    app.state.dependencies = dependencies
    app.state.session_semaphore = asyncio.Semaphore(MAX_CONNECTION_COUNT - SPARE_CONNECTION_COUNT)
    app.state.storage_semaphore = asyncio.Semaphore(MAX_STORAGE_REQUEST_COUNT)
    app.state.status_listener = StatusListener(dependencies.database_url)
    return app


def declare_api() -> FastAPI:
    """Return the application without its dependencies, which is enough for the OpenAPI schema."""
    app = FastAPI(
        title="Todoku",
        version=__version__,
        lifespan=run_status_listener,
        openapi_url=None,
        responses={"default": {"model": ErrorResponse, "description": "An error."}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in (auth_router, accounts_router, billing_router, documents_router):
        app.include_router(router, dependencies=[Depends(forbid_caching)])
    app.include_router(status_router)
    app.include_router(guides_router)
    app.include_router(health.router, dependencies=[Depends(forbid_caching)])
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    add_error_handlers(app)
    return app


@asynccontextmanager
async def run_status_listener(app: FastAPI) -> AsyncIterator[None]:
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(app.state.status_listener.listen_forever())
        yield
        task.cancel()
