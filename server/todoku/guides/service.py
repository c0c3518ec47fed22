"""Read and search the published guides."""

import re
import unicodedata

from sqlalchemy import select
from sqlalchemy.orm import Session

from todoku.errors import NotFoundError
from todoku.guides.models import Guide
from todoku.guides.schemas import SLUG_PATTERN


def list_guides(session: Session) -> list[Guide]:
    statement = select(Guide).where(~Guide.is_withdrawn).order_by(Guide.sort_order, Guide.slug)
    return list(session.scalars(statement))


def get_guide(session: Session, slug: str) -> Guide:
    # PostgreSQL rejects some strings, such as those with NUL, so only a valid slug is sent.
    guide = session.get(Guide, slug) if re.fullmatch(SLUG_PATTERN, slug) else None
    if guide is None or guide.is_withdrawn:
        raise NotFoundError(f"no guide has slug={slug!r}")
    return guide


def search_guides(session: Session, query: str) -> list[Guide]:
    """Return the guides that contain every word of `query`, best match first.

    There are only dozens of guides, so they are matched in Python, where `query` has no syntax.
    """
    guides = list_guides(session)
    words = _normalize_text(query).split()
    if not words:
        return guides
    scores = {guide: _score_guide(guide, words) for guide in guides}
    return sorted((guide for guide in guides if scores[guide]), key=lambda guide: -scores[guide])


def _score_guide(guide: Guide, words: list[str]) -> int:
    """Sum the weights of the fields that contain each word; 0 if any word is absent."""
    weighted_fields = [
        (8, _normalize_text(guide.title)),
        (4, _normalize_text(" ".join(guide.keywords))),
        (2, _normalize_text(guide.summary)),
        (1, _normalize_text(guide.body_markdown)),
    ]
    word_scores = [
        sum(weight for weight, text in weighted_fields if word in text) for word in words
    ]
    return sum(word_scores) if all(word_scores) else 0


def _normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold()
