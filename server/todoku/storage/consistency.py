"""Checks that storage and the database agree."""

from dataclasses import dataclass

from sqlalchemy import literal, select, union_all

from todoku.database import SessionFactory
from todoku.documents.models import Page
from todoku.integrations.object_storage import ObjectStorage
from todoku.storage.models import PendingDeletion
from todoku.storage.service import PAGES_PREFIX


@dataclass(frozen=True)
class ConsistencyReport:
    missing_paths: list[str]
    """Pages whose object is not in storage."""
    orphaned_paths: list[str]
    """Objects that have neither a page nor a pending deletion."""
    page_count: int
    pending_deletion_count: int


def check_consistency(session_factory: SessionFactory, storage: ObjectStorage) -> ConsistencyReport:
    # Rows are read before and after the listing, so that live traffic is not reported as a fault.
    pages_before, pending_before = load_known_paths(session_factory)
    stored_paths = set(storage.list_paths(PAGES_PREFIX))
    pages_after, pending_after = load_known_paths(session_factory)
    known_paths = pages_before | pending_before | pages_after | pending_after
    return ConsistencyReport(
        missing_paths=sorted((pages_before & pages_after) - stored_paths),
        orphaned_paths=sorted(stored_paths - known_paths),
        page_count=len(pages_after),
        pending_deletion_count=len(pending_after),
    )


def load_known_paths(session_factory: SessionFactory) -> tuple[set[str], set[str]]:
    """Return the paths of pages and of pending deletions, from one snapshot."""
    statement = union_all(
        select(Page.storage_path, literal(True)),
        select(PendingDeletion.storage_path, literal(False)),
    )
    with session_factory() as session:
        rows = session.execute(statement).all()
    return (
        {path for path, is_page in rows if is_page},
        {path for path, is_page in rows if not is_page},
    )
