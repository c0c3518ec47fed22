"""The table of published guides."""

from datetime import date, datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from todoku.database import Base
from todoku.guides.schemas import GuideTopic


class Guide(Base):
    __tablename__ = "guides"

    slug: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    topic: Mapped[GuideTopic]
    sort_order: Mapped[int]
    summary: Mapped[str]
    keywords: Mapped[list[str]]
    body_markdown: Mapped[str]
    source_name: Mapped[str]
    source_url: Mapped[str]
    source_date: Mapped[date | None]
    other_source_urls: Mapped[list[str]]
    last_checked_at: Mapped[date]
    review_date: Mapped[date]
    updated_at: Mapped[datetime]
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    source_fingerprints: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    """For each source URL, the hash of its text at the first check after `last_checked_at`."""

    @property
    def id(self) -> str:
        """The slug, so that the document catalog can name a guide without a database."""
        return self.slug

    @property
    def source_urls(self) -> list[str]:
        return [self.source_url, *self.other_source_urls]
