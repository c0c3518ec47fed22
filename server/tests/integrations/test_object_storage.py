import pytest

from todoku.errors import NotFoundError, ServiceUnavailableError
from todoku.integrations.object_storage import MAX_KEYS_PER_DELETE_REQUEST, S3Storage


@pytest.fixture
def storage(s3_settings):
    storage = S3Storage(s3_settings)
    storage.put_object("pages/first", b"content")
    return storage


def test_stored_object_is_read_back(storage):
    assert storage.get_object("pages/first") == b"content"


def test_deleted_object_is_not_found(storage):
    storage.delete_objects(["pages/first"])

    with pytest.raises(NotFoundError):
        storage.get_object("pages/first")


def test_deletion_spans_several_requests_and_ignores_absent_paths(storage):
    absent_paths = [f"pages/{index}" for index in range(MAX_KEYS_PER_DELETE_REQUEST)]

    storage.delete_objects([*absent_paths, "pages/first"])

    assert list(storage.list_paths("pages/")) == []


def test_listing_is_limited_to_its_prefix(storage):
    storage.put_object("backups/second", b"content")

    assert list(storage.list_paths("pages/")) == ["pages/first"]


def test_missing_bucket_is_an_outage_and_not_a_missing_page(s3_settings):
    storage = S3Storage(s3_settings.model_copy(update={"s3_bucket": "absent"}))

    with pytest.raises(ServiceUnavailableError, match="NoSuchBucket"):
        storage.get_object("pages/first")
