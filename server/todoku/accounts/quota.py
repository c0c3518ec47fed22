"""The free plan's monthly scans."""

from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from todoku.accounts.models import ScanQuota, User
from todoku.accounts.schemas import QuotaResponse
from todoku.errors import QuotaExceededError
from todoku.japan_time import get_japan_date

FREE_SCANS_PER_MONTH = 10


def get_quota_month(now: datetime) -> str:
    return f"{get_japan_date(now):%Y-%m}"


def load_quota(session: Session, user: User, now: datetime) -> QuotaResponse:
    month = get_quota_month(now)
    used = session.scalar(select(ScanQuota.used).filter_by(user_id=user.id, month=month))
    today = get_japan_date(now)
    return QuotaResponse(
        month=month,
        used=used or 0,
        limit=FREE_SCANS_PER_MONTH,
        resets_on=date(today.year + today.month // 12, today.month % 12 + 1, 1),
    )


def check_quota(session: Session, user: User, now: datetime) -> None:
    """Raise `QuotaExceededError` if `user` may not scan another document."""
    if user.is_premium(now):
        return
    quota = load_quota(session, user, now)
    if quota.used >= quota.limit:
        raise QuotaExceededError(f"month={quota.month}: all {quota.limit} free scans are used")


def count_scan(session: Session, locked_user: User, now: datetime) -> None:
    """Use one free scan, or raise `QuotaExceededError`. A premium scan is not counted."""
    if locked_user.is_premium(now):
        return
    check_quota(session, locked_user, now)
    session.execute(
        insert(ScanQuota)
        .values(user_id=locked_user.id, month=get_quota_month(now), used=1)
        .on_conflict_do_update(
            index_elements=[ScanQuota.user_id, ScanQuota.month], set_={"used": ScanQuota.used + 1}
        )
    )
