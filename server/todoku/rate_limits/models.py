from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from todoku.database import Base


class RateLimitCounter(Base):
    """The hits of one subject (an e-mail address, IP address or account) in a fixed window."""

    __tablename__ = "rate_limit_counters"

    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
