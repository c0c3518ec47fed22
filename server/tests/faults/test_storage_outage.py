from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from dev.subprocesses import wait_until
from tests.support.api import (
    get_document,
    get_error,
    get_used_scan_count,
    list_documents,
    scan_document,
    upload_pages,
)
from tests.support.concurrency import WAIT_TIMEOUT_SECONDS, run_in_parallel
from tests.support.images import PAGE_JPEG
from tests.support.state import assert_storage_matches_database, list_stored_paths
from todoku.database import MAX_CONNECTION_COUNT
from todoku.documents.recovery import recover_stalled_scans
from todoku.storage.request_limit import MAX_STORAGE_REQUEST_COUNT
from todoku.storage.service import STAGING_TIMEOUT, run_due_deletions


@pytest.fixture
def run_maintenance(worker_dependencies, scan_queue, session_factory, storage, clock):
    def run_maintenance():
        clock.shift(STAGING_TIMEOUT)
        recover_stalled_scans(worker_dependencies, scan_queue)
        scan_queue.run_scans()
        run_due_deletions(session_factory, storage)

    return run_maintenance


def test_upload_during_an_outage_is_refused(client, storage):
    storage.is_down = True

    assert get_error(upload_pages(client)) == (503, "service_unavailable")
    assert list_documents(client) == []


def test_unresponsive_storage_does_not_block_the_list(client, storage, monkeypatch):
    page_paths = [f"/documents/{scan_document(client)['id']}/pages/0"] * MAX_CONNECTION_COUNT
    requested_paths, list_served = [], Event()

    def get_object_after_list(path):
        requested_paths.append(path)
        return b"after the list" if list_served.wait(WAIT_TIMEOUT_SECONDS) else b"timeout"

    monkeypatch.setattr(storage, "get_object", get_object_after_list)
    with ThreadPoolExecutor() as executor:
        page_responses = executor.submit(run_in_parallel, client.get, page_paths)
        wait_until(lambda: len(requested_paths) >= MAX_STORAGE_REQUEST_COUNT)
        list_documents(client)
        list_served.set()

    assert {response.content for response in page_responses.result()} == {b"after the list"}


def test_half_stored_upload_is_cleaned_up(client, storage, monkeypatch, run_maintenance):
    put_object = storage.put_object

    def put_object_then_fail(path, content):
        put_object(path, content)
        storage.is_down = True

    monkeypatch.setattr(storage, "put_object", put_object_then_fail)
    upload_pages(client, [PAGE_JPEG, PAGE_JPEG])
    assert len(list_stored_paths(storage)) == 1

    storage.is_down = False
    run_maintenance()

    assert list_stored_paths(storage) == []


def test_queued_scan_outlasts_a_long_outage(client, storage, paused_queue, run_maintenance):
    document = scan_document(client)
    storage.is_down = True
    for _ in range(4):
        run_maintenance()

    storage.is_down = False
    run_maintenance()

    assert get_document(client, document)["status"] == "ready"


def test_scan_that_cannot_store_its_result_is_retried_and_counted_once(
    client, storage, extractor, session_factory, run_maintenance
):
    extractor.on_extract = lambda: setattr(storage, "is_down", len(extractor.calls) == 1)
    assert scan_document(client)["status"] == "processing"

    storage.is_down = False
    run_maintenance()

    assert get_used_scan_count(client) == 1
    assert_storage_matches_database(session_factory, storage)


@pytest.mark.parametrize("path", ["/documents/{id}", "/account"])
def test_deletion_during_an_outage_is_finished_afterwards(client, storage, run_maintenance, path):
    document = scan_document(client)
    storage.is_down = True
    assert client.delete(path.format(id=document["id"])).status_code == 204
    run_maintenance()

    storage.is_down = False
    run_maintenance()

    assert list_stored_paths(storage) == []


def test_maintenance_keeps_the_pages_of_a_ready_document(client, run_maintenance):
    document = scan_document(client)

    run_maintenance()

    assert client.get(f"/documents/{document['id']}/pages/0").status_code == 200
