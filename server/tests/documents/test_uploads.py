from io import BytesIO
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.api import (
    get_error,
    get_used_scan_count,
    list_documents,
    scan_document,
    upload_pages,
)
from tests.support.concurrency import run_in_parallel
from tests.support.images import PAGE_JPEG, create_image, create_jpeg_claiming_size
from tests.support.state import (
    assert_storage_matches_database,
    list_stored_paths,
    set_used_scan_count,
)
from todoku.documents.page_images import MAX_PAGE_BYTES, read_uploaded_page
from todoku.documents.uploads import MAX_PROCESSING_DOCUMENTS
from todoku.errors import PageError

PAGE_PNG = create_image(image_format="PNG")
UNUSABLE_PAGES = {
    "empty file": (b"", 422, "not_an_image"),
    "PDF": (b"%PDF-1.7\n", 422, "not_an_image"),
    "HEIC named .jpg": (b"\x00\x00\x00\x18ftypheic" + bytes(100), 422, "not_an_image"),
    "truncated JPEG": (PAGE_JPEG[: len(PAGE_JPEG) // 2], 422, "not_an_image"),
    "truncated PNG": (PAGE_PNG[: len(PAGE_PNG) // 2], 422, "not_an_image"),
    "thumbnail": (create_image(150, 200), 422, "page_too_small"),
    "too many bytes": (PAGE_JPEG + bytes(MAX_PAGE_BYTES), 413, "page_too_large"),
    "too many pixels": (create_jpeg_claiming_size(4000, 6000), 413, "page_too_large"),
    "pixel bomb": (create_jpeg_claiming_size(65000, 65000), 413, "page_too_large"),
}


def test_upload_returns_a_processing_document_without_pages(client, paused_queue):
    response = upload_pages(client)

    assert response.status_code == 202
    assert response.json().items() >= {"status": "processing", "pages": []}.items()


@pytest.mark.parametrize(
    ("page", "content_type"),
    [(PAGE_JPEG, "image/jpg"), (PAGE_PNG, "image/png"), (create_image(480, 2000), "image/jpeg")],
    ids=["image/jpg", "PNG", "narrow slip"],
)
def test_usable_page_is_accepted(client, page, content_type):
    assert upload_pages(client, [page], content_type=content_type).status_code == 202


@pytest.mark.parametrize(("page", "status", "code"), UNUSABLE_PAGES.values(), ids=UNUSABLE_PAGES)
def test_unusable_page_is_refused_by_its_index(client, page, status, code):
    response = upload_pages(client, [PAGE_JPEG, page])

    assert get_error(response) == (status, code)
    assert response.json()["pageIndex"] == 1


def test_refused_upload_keeps_nothing(client, storage):
    upload_pages(client, [PAGE_JPEG, b"text"])

    assert (list_documents(client), list_stored_paths(storage)) == ([], [])


@settings(derandomize=True, deadline=None, max_examples=200)
@given(
    original=st.sampled_from([PAGE_JPEG, PAGE_PNG]),
    offset=st.integers(0, 700),
    garbage=st.binary(min_size=1, max_size=8),
)
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_corrupted_file_is_accepted_whole_or_refused_by_its_index(original, offset, garbage):
    content = original[:offset] + garbage + original[offset + len(garbage) :]

    try:
        outcome = read_uploaded_page(BytesIO(content), page_index=3).content
    except PageError as error:
        outcome = error.page_index

    assert outcome in (content, 3)


def test_six_pages_are_refused(client):
    assert get_error(upload_pages(client, [PAGE_JPEG] * 6)) == (422, "too_many_pages")


def test_upload_without_pages_is_refused(client):
    assert get_error(upload_pages(client, [])) == (422, "validation_failed")


def test_processing_documents_of_one_account_are_bounded(client, other_client, paused_queue):
    for _ in range(MAX_PROCESSING_DOCUMENTS):
        scan_document(client)

    assert get_error(upload_pages(client)) == (429, "rate_limited")
    assert upload_pages(other_client).status_code == 202


def test_repeated_key_returns_its_document_even_with_no_scans_left(client, session):
    set_used_scan_count(session, client, 9)
    key = uuid4()
    document = scan_document(client, key=key)

    assert scan_document(client, key=key) == document
    assert get_used_scan_count(client) == 10


def test_same_key_in_another_account_is_another_document(client, other_client):
    key = uuid4()

    assert scan_document(client, key=key)["id"] != scan_document(other_client, key=key)["id"]


def test_parallel_uploads_with_one_key_create_one_document(
    client, paused_queue, session_factory, storage
):
    documents = run_in_parallel(lambda key: scan_document(client, key=key), [uuid4()] * 6)

    assert len({document["id"] for document in documents}) == 1
    assert_storage_matches_database(session_factory, storage)
