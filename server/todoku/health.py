from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from todoku.camel_model import CamelModel
from todoku.database import DatabaseSession

router = APIRouter(tags=["health"])


class HealthResponse(CamelModel):
    status: Literal["ok"] = "ok"


@router.head("/health", include_in_schema=False)
@router.get("/health")
def check_health(session: DatabaseSession) -> HealthResponse:
    """Answers 200 while the database is reachable, and 503 otherwise."""
    session.execute(select(1))
    return HealthResponse()
