"""The API schema of a guide."""

from datetime import date, datetime
from enum import StrEnum

from pydantic import Field

from todoku.camel_model import CamelModel

SLUG_PATTERN = r"[a-z0-9]+(-[a-z0-9]+)*"


class GuideTopic(StrEnum):
    RESIDENCE_CARD = "residence_card"
    MY_NUMBER = "my_number"
    HEALTH_INSURANCE = "health_insurance"
    PENSION = "pension"
    TAX = "tax"
    MOVING = "moving"
    OTHER = "other"


class GuideResponse(CamelModel):
    id: str = Field(description="Equal to `slug`.")
    slug: str
    title: str
    topic: GuideTopic
    summary: str
    keywords: list[str] = Field(description="Search terms in English, Japanese and romaji.")
    body_markdown: str
    source_name: str
    source_url: str
    source_date: date | None = Field(description="The date that the source gives for itself.")
    last_checked_at: date = Field(description="The day the guide was compared with its source.")
    updated_at: datetime
