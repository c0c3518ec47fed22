"""Direct access to the database and storage."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from tests.support.api import get_account
from todoku.accounts.models import ScanQuota
from todoku.database import Base
from todoku.japan_time import get_japan_date
from todoku.storage.consistency import check_consistency
from todoku.storage.service import PAGES_PREFIX


def get_date_in(day_count):
    return get_japan_date(datetime.now(UTC)) + timedelta(days=day_count)


def set_used_scan_count(session, client, used):
    account = get_account(client)
    month = account["quota"]["month"]
    session.merge(ScanQuota(user_id=UUID(account["id"]), month=month, used=used))
    session.commit()


def list_tables_with_rows(session):
    return {
        name
        for name, table in Base.metadata.tables.items()
        if session.scalar(select(func.count()).select_from(table))
    }


def list_stored_paths(storage):
    return list(storage.list_paths(PAGES_PREFIX))


def assert_storage_matches_database(session_factory, storage):
    report = check_consistency(session_factory, storage)
    assert (report.missing_paths, report.orphaned_paths) == ([], []), report
    assert report.pending_deletion_count == 0, report
