from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from todoku.accounts.models import User
from todoku.accounts.schemas import PlanId
from todoku.database import Base


class Purchase(Base):
    """A store subscription and the one account that it serves."""

    __tablename__ = "purchases"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    plan_id: Mapped[PlanId] = mapped_column(Text)
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
