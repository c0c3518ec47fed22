"""Reads documents with all of their lists in one query, and so from one snapshot.

PostgreSQL aggregates the lists as JSON, because an ORM object for each step, term, page and
reminder would take most of the time of a long list.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, RowMapping, func, select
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
    rows = func.json_agg(table.table_valued()).aggregate_order_by(*relationship.order_by or ())
    return (
        select(func.coalesce(rows, func.json_build_array()))
        .where(table.c.document_id == Document.id)
        .label(relationship.key)
    )


SELECT_DOCUMENTS = select(
    *(column for column in Document.__table__.c if column.key in DocumentResponse.model_fields),
    *(aggregate_child_rows(child) for child in class_mapper(Document).relationships),
    (func.cardinality(Document.edited_fields) > 0).label("user_edited"),
)


def list_documents(session: Session, user_id: UUID) -> list[DocumentResponse]:
    statement = SELECT_DOCUMENTS.where(Document.user_id == user_id).order_by(
        Document.created_at.desc(), Document.id
    )
    rows = session.execute(statement).mappings()
    return [withhold_scam_values(parse_row(row)) for row in rows]


def load_document(session: Session, user_id: UUID, document_id: UUID) -> DocumentResponse:
    return withhold_scam_values(load_stored_values(session, user_id, document_id))


def load_stored_values(session: Session, user_id: UUID, document_id: UUID) -> DocumentResponse:
    """Return the document with the values that are withheld from a suspected scam's owner."""
    statement = SELECT_DOCUMENTS.where(Document.id == document_id, Document.user_id == user_id)
    row = session.execute(statement).mappings().one_or_none()
    if row is None:
        raise DocumentNotFoundError(document_id)
    return parse_row(row)


def parse_row(row: RowMapping) -> DocumentResponse:
    document = DocumentResponse.model_validate(dict(row))
    if document.status is not DocumentStatus.READY:
        # Until then, the page rows describe the unredacted upload.
        document.pages = []
    return document
