from datetime import UTC, datetime, timedelta

import pytest

from tests.guides.sample_guides import NOW, write_guide
from tests.support.concurrency import run_in_parallel
from todoku.guides.guide_files import InvalidGuidesError
from todoku.guides.publishing import publish_guides
from todoku.guides.service import get_guide, list_guides

LATER = NOW + timedelta(days=1)


def list_slugs(session):
    return [guide.slug for guide in list_guides(session)]


@pytest.fixture
def three_removed_files(publish_guide, guide_directory):
    for slug in "abcd":
        publish_guide(slug)
    for slug in "bcd":
        (guide_directory / f"{slug}.md").unlink()


def test_new_file_creates_a_guide(publish_guide):
    assert publish_guide() == {"pension": "created"}


def test_unchanged_file_keeps_updated_at(session, publish_guide):
    publish_guide()

    outcomes = publish_guide(now=LATER)

    assert outcomes == {"pension": "unchanged"}
    assert get_guide(session, "pension").updated_at == NOW


def test_changed_body_moves_updated_at(session, publish_guide):
    publish_guide()

    publish_guide(now=LATER, body="New rule.")

    guide = get_guide(session, "pension")
    assert (guide.body_markdown, guide.updated_at) == ("New rule.", LATER)


def test_field_that_readers_do_not_see_keeps_updated_at(session, publish_guide):
    publish_guide()

    outcomes = publish_guide(now=LATER, reviewDate="2028-01-01")

    assert outcomes == {"pension": "updated"}
    assert get_guide(session, "pension").updated_at == NOW


def test_one_invalid_file_publishes_nothing(session, publish_guide, guide_directory):
    publish_guide(body="Old rule.")
    write_guide(guide_directory, body="New rule.")

    with pytest.raises(InvalidGuidesError):
        publish_guide("tax", topic="taxes")

    assert [guide.body_markdown for guide in list_guides(session)] == ["Old rule."]


def test_today_is_the_date_in_japan(publish_guide):
    outcomes = publish_guide(now=datetime(2027, 1, 8, 16, tzinfo=UTC), lastCheckedAt="2027-01-09")

    assert outcomes == {"pension": "created"}


def test_guide_without_a_file_is_withdrawn(session, publish_guide, guide_directory):
    publish_guide("old")
    (guide_directory / "old.md").unlink()

    outcomes = publish_guide("new")

    assert outcomes["old"] == "withdrawn"
    assert list_slugs(session) == ["new"]


def test_restored_file_brings_the_guide_back(session, publish_guide, guide_directory):
    publish_guide("old")
    (guide_directory / "old.md").unlink()
    publish_guide("new")

    publish_guide("old")

    assert list_slugs(session) == ["new", "old"]


def test_missing_directory_withdraws_nothing(session, publish_guide, tmp_path):
    publish_guide()

    with pytest.raises(InvalidGuidesError, match=r"no \.md files"):
        publish_guides(session, tmp_path / "missing", NOW)

    assert list_slugs(session) == ["pension"]


@pytest.mark.usefixtures("three_removed_files")
def test_many_withdrawals_are_refused(session, guide_directory):
    with pytest.raises(InvalidGuidesError, match="--max-withdrawals 3"):
        publish_guides(session, guide_directory, NOW)

    assert list_slugs(session) == ["a", "b", "c", "d"]


@pytest.mark.usefixtures("three_removed_files")
def test_max_withdrawals_allows_many_withdrawals(session, guide_directory):
    publish_guides(session, guide_directory, NOW, max_withdrawals=3)

    assert list_slugs(session) == ["a"]


def test_concurrent_publishers_create_a_guide_once(session_factory, guide_directory):
    write_guide(guide_directory)

    def publish_directory(directory):
        with session_factory() as session:
            return publish_guides(session, directory, NOW)["pension"]

    outcomes = run_in_parallel(publish_directory, [guide_directory] * 3)

    assert sorted(outcomes) == ["created", "unchanged", "unchanged"]
