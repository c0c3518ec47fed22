"""The guide endpoints. They need no session."""

import hashlib
from typing import Annotated, Any

from fastapi import APIRouter, Header, Query, Response, status
from pydantic import TypeAdapter

from todoku.database import DatabaseSession
from todoku.errors import ErrorResponse
from todoku.guides import service
from todoku.guides.schemas import GuideResponse
from todoku.http_caching import matches_etag

MAX_QUERY_LENGTH = 200
# Any cache may store a guide but must revalidate it, so a republished guide is seen at once.
CACHE_CONTROL = "public, no-cache"
NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {
    status.HTTP_304_NOT_MODIFIED: {"description": "`If-None-Match` holds the current ETag."}
}
GUIDE_LIST_ADAPTER = TypeAdapter(list[GuideResponse])

IfNoneMatch = Annotated[str | None, Header()]

router = APIRouter(prefix="/guides", tags=["guides"])


@router.get("", response_model=list[GuideResponse], responses=NOT_MODIFIED_RESPONSE)
def list_guides(
    session: DatabaseSession,
    query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)] = "",
    if_none_match: IfNoneMatch = None,
) -> Response:
    """List the guides with their bodies; with `q`, those that contain all its words."""
    guides = GUIDE_LIST_ADAPTER.validate_python(service.search_guides(session, query))
    return _create_cacheable_response(GUIDE_LIST_ADAPTER.dump_json(guides), if_none_match)


@router.get(
    "/{slug}",
    response_model=GuideResponse,
    responses={**NOT_MODIFIED_RESPONSE, status.HTTP_404_NOT_FOUND: {"model": ErrorResponse}},
)
def get_guide(session: DatabaseSession, slug: str, if_none_match: IfNoneMatch = None) -> Response:
    guide = GuideResponse.model_validate(service.get_guide(session, slug))
    return _create_cacheable_response(guide.model_dump_json().encode(), if_none_match)


def _create_cacheable_response(json_body: bytes, if_none_match: str | None) -> Response:
    # The ETag is weak because gzip changes the bytes that are sent.
    etag = f'W/"{hashlib.sha256(json_body).hexdigest()}"'
    headers = {"ETag": etag, "Cache-Control": CACHE_CONTROL}
    if matches_etag(if_none_match, etag):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return Response(json_body, media_type="application/json", headers=headers)
