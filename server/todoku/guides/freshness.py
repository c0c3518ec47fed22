"""Find the guides that an editor should compare with their sources again."""

from collections.abc import Iterator, Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import partial

import httpx
from sqlalchemy.orm import Session

from todoku.guides.models import Guide
from todoku.guides.service import list_guides
from todoku.guides.source_pages import SourceFailure, fetch_fingerprint

MAX_UNCHECKED_DAYS = 180
DOWNLOAD_THREAD_COUNT = 4

SourceResults = Mapping[str, str | SourceFailure]


class FindingKind(StrEnum):
    SOURCE_CHANGED = "source changed"
    SOURCE_GONE = "source gone"
    SOURCE_UNREADABLE = "source unreadable"
    REVIEW_DUE = "review due"
    UNCHECKED = "unchecked"


@dataclass(frozen=True)
class Finding:
    slug: str
    kind: FindingKind
    detail: str


def check_guides(session: Session, client: httpx.Client, today: date) -> list[Finding]:
    """List what needs the editor's attention.

    The only write is the baseline of a source that has none. A changed source is therefore
    reported on every run, until the editor publishes a new `lastCheckedAt`.
    """
    guides = list_guides(session)
    # Ends the transaction, which would otherwise stay open during the downloads.
    session.commit()
    urls = sorted({url for guide in guides for url in guide.source_urls})
    with ThreadPoolExecutor(DOWNLOAD_THREAD_COUNT) as executor:
        fingerprints = executor.map(partial(fetch_fingerprint, client), urls)
        results = dict(zip(urls, fingerprints, strict=True))

    findings: list[Finding] = []
    for guide in guides:
        _record_missing_baselines(guide, results)
        findings.extend(_check_sources(guide, results))
        findings.extend(_check_dates(guide, today))
    session.commit()
    return findings


def _record_missing_baselines(guide: Guide, results: SourceResults) -> None:
    fingerprints = {
        url: result for url in guide.source_urls if isinstance(result := results[url], str)
    }
    guide.source_fingerprints = fingerprints | guide.source_fingerprints


def _check_sources(guide: Guide, results: SourceResults) -> Iterator[Finding]:
    for url in guide.source_urls:
        result = results[url]
        if isinstance(result, SourceFailure):
            kind = FindingKind.SOURCE_GONE if result.is_gone else FindingKind.SOURCE_UNREADABLE
            yield Finding(guide.slug, kind, f"{url} ({result.reason})")
        elif result != guide.source_fingerprints[url]:
            yield Finding(guide.slug, FindingKind.SOURCE_CHANGED, url)


def _check_dates(guide: Guide, today: date) -> Iterator[Finding]:
    if guide.review_date <= today:
        yield Finding(guide.slug, FindingKind.REVIEW_DUE, f"reviewDate is {guide.review_date}")
    unchecked_days = (today - guide.last_checked_at).days
    if unchecked_days >= MAX_UNCHECKED_DAYS:
        detail = f"lastCheckedAt is {guide.last_checked_at}, {unchecked_days} days ago"
        yield Finding(guide.slug, FindingKind.UNCHECKED, detail)
