"""Ties page rows to their stored images."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from todoku.documents.models import Document, Page
from todoku.documents.page_images import PageImage
from todoku.documents.schemas import DocumentStatus
from todoku.errors import NotFoundError
from todoku.integrations.object_storage import ObjectStorage
from todoku.storage.service import cancel_deletions, schedule_deletions, stage_objects


@contextmanager
def stage_pages(
    session: Session, storage: ObjectStorage, user_id: UUID, images: Sequence[PageImage]
) -> Iterator[list[Page]]:
    """Store `images` and yield their rows. They last only if the block commits `replace_pages`."""
    with stage_objects(session, storage, user_id, [image.content for image in images]) as paths:
        yield [
            Page(
                index=index,
                storage_path=paths[index],
                width=image.width,
                height=image.height,
                bytes=len(image.content),
            )
            for index, image in enumerate(images)
        ]


def replace_pages(session: Session, document: Document, staged_pages: list[Page]) -> list[str]:
    """Keep `staged_pages`, schedule the former pages for deletion, and return their paths."""
    former_paths = [page.storage_path for page in document.pages]
    schedule_deletions(session, former_paths)
    cancel_deletions(session, [page.storage_path for page in staged_pages])
    document.pages = staged_pages
    return former_paths


def find_page_path(session: Session, user_id: UUID, document_id: UUID, page_index: int) -> str:
    path = session.scalar(
        select(Page.storage_path)
        .join(Document)
        .where(
            Document.id == document_id,
            Document.user_id == user_id,
            # Until then, the stored page is the unredacted upload.
            Document.status == DocumentStatus.READY,
            Page.index == page_index,
        )
    )
    if path is None:
        raise NotFoundError(f"document_id={document_id}, page_index={page_index} not found")
    return path
