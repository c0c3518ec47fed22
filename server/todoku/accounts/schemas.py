"""Request and response models of the account endpoints."""

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from todoku.camel_model import CamelModel
from todoku.storable_text import StorableText

PlanId = Literal["monthly", "yearly"]
PushToken = Annotated[str, Field(min_length=1, max_length=4096), StorableText]
ReminderLeadDays = Literal[1, 3, 7]


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class QuotaResponse(CamelModel):
    month: str = Field(description="YYYY-MM in Japan time.")
    used: int
    limit: int
    resets_on: date


class SubscriptionResponse(CamelModel):
    plan_id: PlanId
    will_renew: bool


class AccountResponse(CamelModel):
    id: UUID
    email: str
    created_at: datetime
    plan: Plan
    premium_until: datetime | None
    subscription: SubscriptionResponse | None
    quota: QuotaResponse
    reminder_lead_days: ReminderLeadDays
    notifications_on: bool
    has_push_token: bool


class AccountEdit(CamelModel):
    """Sets the fields that are present. Null clears `pushToken`."""

    reminder_lead_days: ReminderLeadDays | None = None
    notifications_on: bool | None = None
    push_token: PushToken | None = None
