from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from todoku.camel_model import CamelModel
from todoku.database import DatabaseSession
from todoku.http_caching import NO_STORE_HEADERS

router = APIRouter(tags=["health"])


class HealthResponse(CamelModel):
    status: Literal["ok"] = "ok"


@router.head("/health", include_in_schema=False)
@router.get("/health")
def check_health(session: DatabaseSession, response: Response) -> HealthResponse:
    """Answers 200 while the database is reachable, and 503 otherwise."""
    session.execute(select(1))
    response.headers.update(NO_STORE_HEADERS)
    return HealthResponse()
