import re
from datetime import UTC, date, datetime
from urllib.parse import urlsplit

import pytest

from dev.settings import GUIDES_DIRECTORY
from todoku.extraction.catalog.document_types import load_document_types
from todoku.guides.guide_files import load_guide_files
from todoku.guides.publishing import publish_guides
from todoku.guides.schemas import GuideTopic
from todoku.guides.service import search_guides

# National bodies, local governments and Japan Post.
OFFICIAL_HOST = re.compile(r"\.(go|lg|japanpost)\.jp$|(^|\.)(city|town|vill|pref)[.-].+\.jp$")
TOP_HEADING_TABLE_OR_LINK = re.compile(r"^# |^\||\]\(", re.MULTILINE)


@pytest.fixture(scope="module")
def guides():
    return load_guide_files(GUIDES_DIRECTORY, date.max)


def test_every_topic_has_a_guide(guides):
    assert {guide.topic for guide in guides.values()} == set(GuideTopic)


def test_every_guide_that_the_catalog_names_exists(guides):
    named_slugs = {
        slug for document_type in load_document_types().values() for slug in document_type.guides
    }

    assert named_slugs <= guides.keys()


def test_every_source_is_official(guides):
    urls = {
        url for guide in guides.values() for url in [guide.source_url, *guide.other_source_urls]
    }

    assert [url for url in urls if not OFFICIAL_HOST.search(urlsplit(url).hostname)] == []


def test_bodies_have_no_top_heading_table_or_link(guides):
    bodies = {slug: guide.body_markdown for slug, guide in guides.items()}

    assert [slug for slug, body in bodies.items() if TOP_HEADING_TABLE_OR_LINK.search(body)] == []


@pytest.mark.parametrize(
    ("query", "expected_slug"),
    [
        ("visa", "renewing-period-of-stay"),
        ("年金", "national-pension"),
        ("moving", "moving-in"),
        ("juminzei", "resident-tax"),
    ],
)
def test_search_finds_the_guide_among_the_first_three(session, query, expected_slug):
    publish_guides(session, GUIDES_DIRECTORY, datetime(2100, 1, 1, tzinfo=UTC))

    assert expected_slug in [guide.slug for guide in search_guides(session, query)[:3]]
