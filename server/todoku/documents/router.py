from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Header, Path, Response, UploadFile, status

from todoku import __version__
from todoku.auth.current_user import CurrentUser
from todoku.database import DatabaseSession
from todoku.dependencies import Dependencies
from todoku.documents import queries, service, uploads
from todoku.documents.page_images import MAX_PAGE_COUNT, create_thumbnail
from todoku.documents.pages import find_page_path
from todoku.documents.schemas import DocumentEdit, DocumentResponse, PageSize
from todoku.http_caching import NO_STORE_HEADERS, matches_etag
from todoku.storage.background import BackgroundDeleter
from todoku.storage.request_limit import STORAGE_REQUEST_LIMIT

DocumentId = Annotated[UUID, Path(alias="id")]

router = APIRouter(tags=["documents"])


@router.post(
    "/documents", status_code=status.HTTP_202_ACCEPTED, dependencies=[STORAGE_REQUEST_LIMIT]
)
def upload_document(
    pages: Annotated[list[UploadFile], File(min_length=1)],
    idempotency_key: Annotated[UUID, Header(alias="Idempotency-Key")],
    user: CurrentUser,
    session: DatabaseSession,
    dependencies: Dependencies,
) -> DocumentResponse:
    """Starts a scan of 1 to 5 pages. A repeated key returns its document, in whatever status."""
    files = [page.file for page in pages]
    document_id = uploads.accept_upload(session, dependencies, user, idempotency_key, files)
    return queries.load_document(session, user.id, document_id)


@router.delete("/uploads/{idempotencyKey}", status_code=status.HTTP_204_NO_CONTENT)
def cancel_upload(
    idempotency_key: Annotated[UUID, Path(alias="idempotencyKey")],
    user: CurrentUser,
    session: DatabaseSession,
    deleter: BackgroundDeleter,
) -> None:
    """Deletes the key's document unless it is ready, and refuses later uploads with the key."""
    deleter.delete_after_response(uploads.cancel_upload(session, user.id, idempotency_key))


@router.get(
    "/documents",
    response_model=list[DocumentResponse],
    responses={status.HTTP_304_NOT_MODIFIED: {"description": "The list matches If-None-Match."}},
)
def list_documents(
    user: CurrentUser,
    session: DatabaseSession,
    if_none_match: Annotated[str | None, Header(alias="If-None-Match")] = None,
) -> Response:
    """Returns all of the account's documents, newest first."""
    # The revision was read before the list, so the ETag is never newer than its content.
    etag = f'W/"{__version__}-{user.id}-{user.revision}"'
    headers = NO_STORE_HEADERS | {"ETag": etag}
    if matches_etag(if_none_match, etag):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    json_body = queries.dump_document_list(session, user.id)
    return Response(json_body, media_type="application/json", headers=headers)


@router.get("/documents/{id}")
def get_document(
    document_id: DocumentId, user: CurrentUser, session: DatabaseSession
) -> DocumentResponse:
    return queries.load_document(session, user.id, document_id)


@router.patch("/documents/{id}")
def edit_document(
    document_id: DocumentId, edit: DocumentEdit, user: CurrentUser, session: DatabaseSession
) -> DocumentResponse:
    service.edit_document(session, user.id, document_id, edit)
    return queries.load_document(session, user.id, document_id)


@router.delete("/documents/{id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_document(
    document_id: DocumentId, user: CurrentUser, session: DatabaseSession, deleter: BackgroundDeleter
) -> None:
    deleter.delete_after_response(service.delete_document(session, user.id, document_id))


@router.get(
    "/documents/{id}/pages/{index}",
    dependencies=[STORAGE_REQUEST_LIMIT],
    response_class=Response,
    responses={status.HTTP_200_OK: {"content": {"image/jpeg": {}}}},
)
def get_page_image(
    document_id: DocumentId,
    index: Annotated[int, Path(ge=0, lt=MAX_PAGE_COUNT)],
    user: CurrentUser,
    session: DatabaseSession,
    dependencies: Dependencies,
    size: PageSize = PageSize.FULL,
) -> Response:
    """Returns a redacted page of a ready document."""
    jpeg = dependencies.storage.get_object(find_page_path(session, user.id, document_id, index))
    content = create_thumbnail(jpeg) if size is PageSize.THUMBNAIL else jpeg
    return Response(content, media_type="image/jpeg", headers=NO_STORE_HEADERS)
