from datetime import datetime
from enum import StrEnum
from uuid import UUID

from todoku.camel_model import CamelModel


class ReminderState(StrEnum):
    SCHEDULED = "scheduled"
    SENT = "sent"
    CANCELED = "cancelled"


class ReminderResponse(CamelModel):
    id: UUID
    fire_at: datetime
    state: ReminderState
