"""Reads documents with all of their lists in one query, and so from one snapshot.

PostgreSQL returns each document as JSON, because an ORM object for each step, term, page and
reminder would take most of the time of a long list.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, Text, cast, func, select
from sqlalchemy.orm import RelationshipProperty, Session, class_mapper

from todoku.documents.models import Document
from todoku.documents.scam_rule import withhold_scam_values
from todoku.documents.schemas import DocumentResponse, DocumentStatus
from todoku.errors import NotFoundError


class DocumentNotFoundError(NotFoundError):
    """Also raised for another user's document, whose existence must not be revealed."""

    def __init__(self, document_id: UUID) -> None:
        super().__init__(f"document_id={document_id} not found")


def aggregate_child_rows(relationship: RelationshipProperty[Any]) -> Label[Any]:
    table = relationship.target
    rows = (
        select(table.table_valued())
        .where(table.c.document_id == Document.id)
        .order_by(*relationship.order_by or ())
    )
    return func.array(rows.scalar_subquery()).label(relationship.key)


DOCUMENT_ROWS = select(
    Document.user_id,
    *(column for column in Document.__table__.c if column.key in DocumentResponse.model_fields),
    *(aggregate_child_rows(child) for child in class_mapper(Document).relationships),
    (func.cardinality(Document.edited_fields) > 0).label("user_edited"),
).subquery()
SELECT_DOCUMENT_JSON = select(cast(func.to_json(DOCUMENT_ROWS.table_valued()), Text))


def dump_document_list(session: Session, user_id: UUID) -> bytes:
    """Return the account's documents as a JSON array, newest first."""
    statement = SELECT_DOCUMENT_JSON.where(DOCUMENT_ROWS.c.user_id == user_id).order_by(
        DOCUMENT_ROWS.c.created_at.desc(), DOCUMENT_ROWS.c.id
    )
    # Each model is freed before the next is built, so a long list triggers no garbage collection.
    documents = (withhold_scam_values(parse_document(row)) for row in session.scalars(statement))
    return b"[%b]" % b",".join(document.model_dump_json().encode() for document in documents)


def load_document(session: Session, user_id: UUID, document_id: UUID) -> DocumentResponse:
    return withhold_scam_values(load_stored_values(session, user_id, document_id))


def load_stored_values(session: Session, user_id: UUID, document_id: UUID) -> DocumentResponse:
    """Return the document with the values that are withheld from a suspected scam's owner."""
    row_json = session.scalar(
        SELECT_DOCUMENT_JSON.where(
            DOCUMENT_ROWS.c.id == document_id, DOCUMENT_ROWS.c.user_id == user_id
        )
    )
    if row_json is None:
        raise DocumentNotFoundError(document_id)
    return parse_document(row_json)


def parse_document(row_json: str) -> DocumentResponse:
    document = DocumentResponse.model_validate_json(row_json, by_alias=False, by_name=True)
    if document.status is not DocumentStatus.READY:
        # Until then, the page rows describe the unredacted upload.
        document.pages = []
    return document
