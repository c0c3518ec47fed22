from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, Integer
from sqlalchemy.orm import Mapped, mapped_column

from todoku.accounts.schemas import ReminderLeadDays
from todoku.database import Base

DEFAULT_REMINDER_LEAD_DAYS = 3


class User(Base):
    __tablename__ = "users"
    # A push token can be longer than a B-tree entry.
    __table_args__ = (Index(None, "push_token", postgresql_using="hash"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Apple's subject identifier, once the user has signed in with Apple.
    auth_id: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    premium_until: Mapped[datetime | None]
    reminder_lead_days: Mapped[ReminderLeadDays] = mapped_column(
        Integer, default=DEFAULT_REMINDER_LEAD_DAYS
    )
    notifications_on: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None]
    # Increases with every change to the account's documents. The list's ETag is made from it.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)

    def is_premium(self, now: datetime) -> bool:
        return self.premium_until is not None and self.premium_until > now


class ScanQuota(Base):
    __tablename__ = "scan_quotas"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # YYYY-MM in Japan time.
    month: Mapped[str] = mapped_column(primary_key=True)
    used: Mapped[int]
