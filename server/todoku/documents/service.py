"""Edits and deletes documents."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from todoku.accounts.locking import lock_account
from todoku.documents.edit_rule import apply_edit
from todoku.documents.models import Document
from todoku.documents.pages import replace_pages
from todoku.documents.queries import DocumentNotFoundError, load_stored_values
from todoku.documents.schemas import DocumentEdit, DocumentResponse, DocumentStatus
from todoku.documents.status_events import publish_status_change
from todoku.errors import ValidationFailedError
from todoku.reminders.scheduling import reschedule_document_reminders

EDITABLE_COLUMNS = DocumentEdit.model_fields.keys() - {"installments", "next_steps"}


def edit_document(session: Session, user_id: UUID, document_id: UUID, edit: DocumentEdit) -> None:
    user = lock_account(session, user_id)
    now = datetime.now(UTC)
    original = load_stored_values(session, user_id, document_id)
    if original.status is not DocumentStatus.READY:
        raise ValidationFailedError(f"status={original.status}: only a ready document is editable")
    document = session.get_one(Document, document_id)
    copy_edited_values(apply_edit(original, edit, now), document)
    reschedule_document_reminders(session, user, document_id, now)
    session.commit()


def copy_edited_values(edited: DocumentResponse, document: Document) -> None:
    for name in EDITABLE_COLUMNS:
        setattr(document, name, getattr(edited, name))
    document.done_at = edited.done_at
    document.edited_fields = [field.value for field in edited.edited_fields]
    for step, edited_step in zip(document.next_steps, edited.next_steps, strict=True):
        step.checked = edited_step.checked
    for row, edited_row in zip(document.installments, edited.installments, strict=True):
        row.due_date = edited_row.due_date
        row.amount_yen = edited_row.amount_yen
        row.paid = edited_row.paid


def delete_document(session: Session, user_id: UUID, document_id: UUID) -> list[str]:
    """Return the storage paths that are scheduled for deletion."""
    lock_account(session, user_id)
    document = session.scalar(select(Document).filter_by(id=document_id, user_id=user_id))
    if document is None:
        raise DocumentNotFoundError(document_id)
    paths = replace_pages(session, document, [])
    session.delete(document)
    publish_status_change(session, document_id)
    session.commit()
    return paths
