"""Writes and deletes stored objects through an outbox.

Every stored object has either a page row or a pending deletion at all times, so neither a crash
nor a storage outage can leave an object behind.
"""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session

from todoku.database import SessionFactory
from todoku.errors import ServiceUnavailableError
from todoku.integrations.object_storage import ObjectStorage
from todoku.storage.models import PendingDeletion

PAGES_PREFIX = "pages/"
# Far longer than any request or task that stages objects can run.
STAGING_TIMEOUT = timedelta(minutes=15)
DELETION_BATCH_SIZE = 1000

logger = logging.getLogger(__name__)


def get_account_prefix(user_id: UUID) -> str:
    return f"{PAGES_PREFIX}{user_id}/"


@contextmanager
def stage_objects(
    session: Session, storage: ObjectStorage, user_id: UUID, contents: Sequence[bytes]
) -> Iterator[list[str]]:
    """Commit `session`, store `contents` and yield their paths.

    The block keeps the objects by committing `cancel_deletions`. Otherwise they are deleted when
    it ends, or after `STAGING_TIMEOUT` if the process dies or storage fails first.
    """
    paths = [f"{get_account_prefix(user_id)}{uuid4()}" for _ in contents]
    schedule_deletions(session, paths, delay=STAGING_TIMEOUT)
    session.commit()
    for path, content in zip(paths, contents, strict=True):
        storage.put_object(path, content)
    try:
        yield paths
    finally:
        session.rollback()
        unused_paths = session.scalars(
            update(PendingDeletion)
            .where(PendingDeletion.storage_path.in_(paths))
            .values(due_at=datetime.now(UTC))
            .returning(PendingDeletion.storage_path)
        ).all()
        run_deletions(session, storage, unused_paths)


def schedule_deletions(
    session: Session, paths: Sequence[str], delay: timedelta = timedelta()
) -> None:
    due_at = datetime.now(UTC) + delay
    if paths:
        rows = [{"storage_path": path, "due_at": due_at} for path in paths]
        session.execute(insert(PendingDeletion), rows)


def cancel_deletions(session: Session, paths: Sequence[str]) -> None:
    session.execute(delete(PendingDeletion).where(PendingDeletion.storage_path.in_(paths)))


def run_deletions(session: Session, storage: ObjectStorage, paths: Sequence[str]) -> bool:
    """Commit `session`, then run the pending deletions of `paths`.

    Return False if a storage outage leaves some of them pending.
    """
    session.commit()
    for start in range(0, len(paths), DELETION_BATCH_SIZE):
        batch = paths[start : start + DELETION_BATCH_SIZE]
        try:
            storage.delete_objects(batch)
        except ServiceUnavailableError as error:
            logger.warning("Deletion postponed: path_count=%d: %s", len(paths) - start, error)
            return False
        cancel_deletions(session, batch)
        session.commit()
    return True


def run_due_deletions(session_factory: SessionFactory, storage: ObjectStorage) -> None:
    due_paths = (
        select(PendingDeletion.storage_path)
        .where(PendingDeletion.due_at <= datetime.now(UTC))
        .limit(DELETION_BATCH_SIZE)
    )
    with session_factory() as session:
        while paths := session.scalars(due_paths).all():
            if not run_deletions(session, storage, paths):
                return
