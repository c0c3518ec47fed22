"""Scans that overlap with each other, or with a deletion."""

from collections import Counter
from uuid import UUID

import pytest

from tests.support.api import get_used_scan_count, list_documents, scan_document, upload_pages
from tests.support.concurrency import run_in_parallel
from tests.support.state import (
    assert_storage_matches_database,
    list_stored_paths,
    list_tables_with_rows,
    set_used_scan_count,
)
from todoku.documents.processing import LEASE_DURATION, process_document
from todoku.documents.uploads import MAX_PROCESSING_DOCUMENTS

pytestmark = pytest.mark.usefixtures("paused_queue")


@pytest.fixture
def deliver_task(worker_dependencies):
    return lambda document: process_document(worker_dependencies, UUID(document["id"]))


def test_task_delivered_twice_is_extracted_and_counted_once(client, extractor, deliver_task):
    uploaded = scan_document(client)

    run_in_parallel(deliver_task, [uploaded] * 2)
    deliver_task(uploaded)

    [document] = list_documents(client)
    assert (len(extractor.calls), get_used_scan_count(client)) == (1, 1)
    assert len(document["reminders"]) == 2


def test_worker_that_outlives_its_lease_does_not_count_again(
    client, extractor, deliver_task, clock, session_factory, storage
):
    document = scan_document(client)

    def finish_on_another_worker():
        extractor.on_extract = lambda: None
        clock.shift(LEASE_DURATION)
        deliver_task(document)

    extractor.on_extract = finish_on_another_worker
    deliver_task(document)

    assert (len(extractor.calls), get_used_scan_count(client)) == (2, 1)
    assert_storage_matches_database(session_factory, storage)


@pytest.mark.parametrize("max_processing_count", [MAX_PROCESSING_DOCUMENTS, 20])
def test_twenty_parallel_uploads_with_one_scan_left_give_one_document(
    client, session, deliver_task, session_factory, storage, monkeypatch, max_processing_count
):
    monkeypatch.setattr("todoku.documents.uploads.MAX_PROCESSING_DOCUMENTS", max_processing_count)
    set_used_scan_count(session, client, 9)

    run_in_parallel(upload_pages, [client] * 20)
    run_in_parallel(deliver_task, list_documents(client))

    outcomes = Counter(
        document["failureReason"]["code"] if document["failureReason"] else document["status"]
        for document in list_documents(client)
    )
    assert outcomes == {"ready": 1, "quota_exceeded": max_processing_count - 1}
    assert get_used_scan_count(client) == 10
    assert_storage_matches_database(session_factory, storage)


@pytest.mark.parametrize("error", [None, RuntimeError()], ids=["succeeding", "failing"])
class TestDeletionDuringExtraction:
    def test_deleted_document_is_not_kept_or_counted(
        self, client, extractor, deliver_task, storage, error
    ):
        document = scan_document(client)
        extractor.error = error
        extractor.on_extract = lambda: client.delete(f"/documents/{document['id']}")

        deliver_task(document)

        assert (list_documents(client), list_stored_paths(storage)) == ([], [])
        assert get_used_scan_count(client) == 0

    def test_deleted_account_leaves_nothing(
        self, client, session, extractor, deliver_task, storage, error
    ):
        document = scan_document(client)
        extractor.error = error
        extractor.on_extract = lambda: client.delete("/account")

        deliver_task(document)

        assert (list_tables_with_rows(session), list_stored_paths(storage)) == (set(), [])
