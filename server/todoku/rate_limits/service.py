"""Rate limit counters, kept in PostgreSQL so that all API processes share them."""

import hashlib
import math
from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from todoku.errors import RateLimitedError
from todoku.rate_limits.models import RateLimitCounter
from todoku.rate_limits.policy import RateLimit


def record_hit(session: Session, limits: Sequence[RateLimit], subject: str) -> None:
    """Count one request by `subject`, or raise `RateLimitedError` if it exceeds a limit."""
    now = datetime.now(UTC)
    for limit in limits:
        counter = increment_counter(session, limit, subject, now)
        if counter.hit_count > limit.max_hit_count:
            raise RateLimitedError(
                f"limit={limit.name}: more than {limit.max_hit_count} requests in {limit.window}",
                retry_after_seconds=math.ceil((counter.expires_at - now).total_seconds()),
            )


def refund_hit(session: Session, limits: Sequence[RateLimit], subject: str) -> None:
    session.execute(
        update(RateLimitCounter)
        .where(
            RateLimitCounter.subject_hash == hash_subject(subject),
            RateLimitCounter.limit_name.in_([limit.name for limit in limits]),
        )
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )


def delete_counters(session: Session, subjects: Sequence[str]) -> None:
    hashes = [hash_subject(subject) for subject in subjects]
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.subject_hash.in_(hashes)))


def increment_counter(
    session: Session, limit: RateLimit, subject: str, now: datetime
) -> RateLimitCounter:
    is_expired = RateLimitCounter.expires_at <= now
    new_expiry = now + limit.window
    statement = (
        insert(RateLimitCounter)
        .values(
            subject_hash=hash_subject(subject),
            limit_name=limit.name,
            hit_count=1,
            expires_at=new_expiry,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.subject_hash, RateLimitCounter.limit_name],
            set_={
                "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter)
    )
    return session.scalars(statement, execution_options={"populate_existing": True}).one()


def hash_subject(subject: str) -> str:
    return hashlib.sha256(subject.encode()).hexdigest()
