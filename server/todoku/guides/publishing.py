"""Make the published guides equal to a directory of Markdown files."""

from datetime import datetime
from enum import StrEnum
from pathlib import Path

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from todoku.guides.guide_files import GuideFile, InvalidGuidesError, load_guide_files
from todoku.guides.models import Guide
from todoku.guides.schemas import GuideResponse
from todoku.japan_time import get_japan_date

# More missing files than this suggest the wrong directory rather than an edit.
DEFAULT_MAX_WITHDRAWALS = 2


class PublishOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    WITHDRAWN = "withdrawn"


def publish_guides(
    session: Session,
    directory: Path,
    now: datetime,
    max_withdrawals: int = DEFAULT_MAX_WITHDRAWALS,
) -> dict[str, PublishOutcome]:
    """Publish `directory` in one transaction, and return the outcome for each slug.

    A guide without a file is hidden, not deleted.

    Raises:
        InvalidGuidesError: A file is invalid, or more than `max_withdrawals` guides have no file.
    """
    guide_files = load_guide_files(directory, get_japan_date(now))
    # Serializes concurrent publishers without blocking readers.
    session.execute(text("LOCK TABLE guides IN EXCLUSIVE MODE"))
    guides = {guide.slug: guide for guide in session.scalars(select(Guide))}
    removed_slugs = sorted(
        slug for slug, guide in guides.items() if slug not in guide_files and not guide.is_withdrawn
    )
    if len(removed_slugs) > max_withdrawals:
        session.rollback()
        raise InvalidGuidesError(
            [
                f"{directory}: no file for {', '.join(removed_slugs)}; "
                f"to withdraw them, pass --max-withdrawals {len(removed_slugs)}"
            ]
        )

    outcomes = {}
    for slug, guide_file in guide_files.items():
        if slug in guides:
            outcomes[slug] = _update_guide(guides[slug], guide_file, now)
        else:
            session.add(Guide(slug=slug, updated_at=now, **dict(guide_file)))
            outcomes[slug] = PublishOutcome.CREATED
    for slug in removed_slugs:
        guides[slug].is_withdrawn = True
        outcomes[slug] = PublishOutcome.WITHDRAWN
    session.commit()
    return outcomes


def _update_guide(guide: Guide, guide_file: GuideFile, now: datetime) -> PublishOutcome:
    values = {**dict(guide_file), "is_withdrawn": False}
    changes = {name: value for name, value in values.items() if getattr(guide, name) != value}
    for name, value in changes.items():
        setattr(guide, name, value)
    if changes.keys() & GuideResponse.model_fields.keys():
        guide.updated_at = now
    if "last_checked_at" in changes:
        # The editor has read the current sources, so the next check takes them as its baseline.
        guide.source_fingerprints = {}
    return PublishOutcome.UPDATED if changes else PublishOutcome.UNCHANGED
