from datetime import timedelta

import pytest

from tests.guides.sample_guides import BODY, NOW

GUIDE_PATHS = ["/guides", "/guides/pension"]


def search_slugs(client, query):
    return [guide["slug"] for guide in client.get("/guides", params={"q": query}).json()]


def test_guide_is_served_without_a_session(anonymous_client, publish_guide):
    publish_guide(sourceDate="2026-03-02")

    assert anonymous_client.get("/guides/pension").json() == {
        "id": "pension",
        "slug": "pension",
        "title": "Paying into the pension",
        "topic": "pension",
        "summary": "Who pays, and when.",
        "keywords": ["nenkin", "年金"],
        "bodyMarkdown": BODY,
        "sourceName": "Japan Pension Service",
        "sourceUrl": "https://source.invalid/pension",
        "sourceDate": "2026-03-02",
        "lastCheckedAt": "2027-01-05",
        "updatedAt": "2027-01-08T03:00:00Z",
    }


def test_list_holds_whole_guides(anonymous_client, publish_guide):
    publish_guide()

    guides = anonymous_client.get("/guides").json()

    assert guides == [anonymous_client.get("/guides/pension").json()]


def test_list_follows_sort_order(anonymous_client, publish_guide):
    publish_guide("a")
    publish_guide("b", sortOrder=20)
    publish_guide("c", sortOrder=10)

    assert search_slugs(anonymous_client, "") == ["c", "b", "a"]


@pytest.mark.parametrize("slug", ["missing", "%00", "年金"])
def test_unknown_slug_is_not_found(anonymous_client, slug):
    response = anonymous_client.get(f"/guides/{slug}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_withdrawn_guide_is_not_found(anonymous_client, publish_guide, guide_directory):
    publish_guide("old")
    (guide_directory / "old.md").unlink()
    publish_guide("new")

    assert anonymous_client.get("/guides/old").status_code == 404


@pytest.mark.parametrize("query", ["PENSION", "ｐｅｎｓｉｏｎ", "年金", " month　nenkin ", " "])
def test_search_ignores_case_width_and_spacing(anonymous_client, publish_guide, query):
    publish_guide()

    assert search_slugs(anonymous_client, query) == ["pension"]


def test_search_needs_every_word(anonymous_client, publish_guide):
    publish_guide()

    assert search_slugs(anonymous_client, "pension visa") == []


@pytest.mark.parametrize("query", ["%", "_", ".*", "\\", "'", "\0"])
def test_query_has_no_special_characters(anonymous_client, publish_guide, query):
    publish_guide()

    assert search_slugs(anonymous_client, query) == []


def test_title_match_comes_before_body_match(anonymous_client, publish_guide):
    publish_guide("a", body="Your visa.")
    publish_guide("b", title="Your visa")

    assert search_slugs(anonymous_client, "visa") == ["b", "a"]


def test_long_query_is_refused(anonymous_client):
    assert anonymous_client.get("/guides", params={"q": "a" * 201}).status_code == 422


@pytest.mark.parametrize("path", GUIDE_PATHS)
def test_caches_must_revalidate(anonymous_client, publish_guide, path):
    publish_guide()

    assert anonymous_client.get(path).headers["Cache-Control"] == "public, no-cache"


@pytest.mark.parametrize("path", GUIDE_PATHS)
def test_republishing_the_same_content_keeps_the_etag(anonymous_client, publish_guide, path):
    publish_guide()
    etag = anonymous_client.get(path).headers["ETag"]
    publish_guide(now=NOW + timedelta(days=1))

    response = anonymous_client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize("path", GUIDE_PATHS)
def test_changed_guide_reaches_a_client_with_the_old_etag(anonymous_client, publish_guide, path):
    publish_guide()
    etag = anonymous_client.get(path).headers["ETag"]
    publish_guide(body="New rule.")

    response = anonymous_client.get(path, headers={"If-None-Match": etag})

    assert "New rule." in response.text
