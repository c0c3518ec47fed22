from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from todoku.database import Base
from todoku.reminders.schemas import ReminderState


class Reminder(Base):
    __tablename__ = "reminders"
    __table_args__ = (
        UniqueConstraint("document_id", "due_date", "fire_at"),
        Index(None, "state", "fire_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id", ondelete="CASCADE"))
    # The document's deadline, or the due date of one of its installments.
    due_date: Mapped[date]
    fire_at: Mapped[datetime]
    state: Mapped[ReminderState]
