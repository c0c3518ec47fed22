from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from todoku.database import Base


class PendingDeletion(Base):
    """An outbox row: the object at `storage_path` must be deleted once `due_at` has passed."""

    __tablename__ = "pending_deletions"

    storage_path: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
