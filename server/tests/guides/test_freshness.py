from datetime import date, timedelta

import httpx
import pytest

from tests.guides.sample_guides import TODAY
from todoku.guides import source_pages
from todoku.guides.freshness import Finding, FindingKind, check_guides


@pytest.fixture
def run_check(session):
    with httpx.Client() as client:
        yield lambda today=TODAY: check_guides(session, client, today)


@pytest.fixture
def source_url(source_server, publish_guide, run_check):
    """The URL of a published guide's source, whose baseline is recorded."""
    url = source_server.set_page()
    publish_guide(sourceUrl=url, lastCheckedAt="2027-01-05", reviewDate="2027-12-01")
    run_check()
    return url


def list_kinds(findings):
    return [finding.kind for finding in findings]


def test_unchanged_source_is_not_reported(source_url, run_check):
    assert run_check() == []


def test_changed_text_is_reported(source_server, source_url, run_check):
    source_server.set_page("Apply within 30 days. ")

    assert run_check() == [Finding("pension", FindingKind.SOURCE_CHANGED, source_url)]


def test_changed_navigation_is_not_reported(source_server, source_url, run_check):
    source_server.set_page(navigation="News")

    assert run_check() == []


def test_change_is_reported_again_on_the_next_run(source_server, source_url, run_check):
    source_server.set_page("Apply within 30 days. ")
    run_check()

    assert list_kinds(run_check()) == [FindingKind.SOURCE_CHANGED]


def test_new_last_checked_date_clears_a_change(source_server, source_url, publish_guide, run_check):
    source_server.set_page("Apply within 30 days. ")

    publish_guide(sourceUrl=source_url, lastCheckedAt="2027-01-08")

    assert run_check() == []


def test_editing_the_body_keeps_a_change(source_server, source_url, publish_guide, run_check):
    source_server.set_page("Apply within 30 days. ")

    publish_guide(sourceUrl=source_url, body="A typo is fixed.")

    assert list_kinds(run_check()) == [FindingKind.SOURCE_CHANGED]


def test_check_changes_nothing_for_readers(source_server, source_url, anonymous_client, run_check):
    expected = anonymous_client.get("/guides").json()
    source_server.set_page("Apply within 30 days. ")

    run_check()

    assert anonymous_client.get("/guides").json() == expected


def test_changed_file_among_the_other_sources_is_reported(
    source_server, source_url, publish_guide, run_check
):
    file_url = source_server.set_response(200, body=b"%PDF old", path="/fees.pdf")
    publish_guide(sourceUrl=source_url, otherSourceUrls=f"['{file_url}']")
    run_check()
    source_server.set_response(200, body=b"%PDF new", path="/fees.pdf")

    assert run_check() == [Finding("pension", FindingKind.SOURCE_CHANGED, file_url)]


@pytest.mark.parametrize(
    ("status", "expected_kind"),
    [
        (404, FindingKind.SOURCE_GONE),
        (410, FindingKind.SOURCE_GONE),
        (503, FindingKind.SOURCE_UNREADABLE),
        (None, FindingKind.SOURCE_UNREADABLE),
    ],
)
def test_failed_download_is_reported(source_server, source_url, run_check, status, expected_kind):
    source_server.set_response(status)

    assert list_kinds(run_check()) == [expected_kind]


def test_outage_keeps_the_baseline(source_server, source_url, run_check):
    source_server.set_response(503)
    run_check()
    source_server.set_page("Apply within 30 days. ")

    assert list_kinds(run_check()) == [FindingKind.SOURCE_CHANGED]


def test_redirect_to_the_same_text_is_not_reported(source_server, source_url, run_check):
    source_server.set_response(301, {"Location": source_server.set_page(path="/moved")})

    assert run_check() == []


def test_redirect_to_the_home_page_means_gone(source_server, source_url, run_check):
    source_server.set_response(302, {"Location": source_server.set_page(path="/")})

    assert list_kinds(run_check()) == [FindingKind.SOURCE_GONE]


def test_page_without_text_is_unreadable(source_server, source_url, run_check):
    source_server.set_page("")

    assert list_kinds(run_check()) == [FindingKind.SOURCE_UNREADABLE]


def test_oversized_page_is_unreadable(source_url, run_check, monkeypatch):
    monkeypatch.setattr(source_pages, "MAX_PAGE_BYTES", 10)

    assert list_kinds(run_check()) == [FindingKind.SOURCE_UNREADABLE]


@pytest.mark.parametrize(("day_count", "expected"), [(179, []), (180, [FindingKind.UNCHECKED])])
def test_guide_is_reported_after_180_unchecked_days(source_url, run_check, day_count, expected):
    assert list_kinds(run_check(date(2027, 1, 5) + timedelta(days=day_count))) == expected


@pytest.mark.parametrize(("day", "expected"), [(9, []), (10, [FindingKind.REVIEW_DUE])])
def test_review_is_due_from_its_date(source_url, publish_guide, run_check, day, expected):
    publish_guide(sourceUrl=source_url, reviewDate="2027-01-10")

    assert list_kinds(run_check(date(2027, 1, day))) == expected


def test_law_page_maps_to_its_xml_file():
    url = source_pages.get_download_url("https://laws.e-gov.go.jp/law/334AC0000000141")

    assert url == "https://laws.e-gov.go.jp/api/2/law_file/xml/334AC0000000141"
