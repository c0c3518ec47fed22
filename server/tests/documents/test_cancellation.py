from uuid import uuid4

from tests.support.api import (
    get_error,
    get_used_scan_count,
    list_documents,
    scan_document,
    upload_pages,
)
from tests.support.state import list_stored_paths

KEY = uuid4()


def cancel_upload(client):
    return client.delete(f"/uploads/{KEY}")


def test_cancel_refuses_an_upload_that_arrives_later(client):
    cancel_upload(client)

    assert get_error(upload_pages(client, key=KEY)) == (409, "upload_canceled")


def test_cancel_while_the_pages_are_being_stored_keeps_nothing(client, storage, monkeypatch):
    put_object = storage.put_object

    def cancel_then_put_object(path, content):
        cancel_upload(client)
        put_object(path, content)

    monkeypatch.setattr(storage, "put_object", cancel_then_put_object)

    assert get_error(upload_pages(client, key=KEY)) == (409, "upload_canceled")
    assert (list_documents(client), list_stored_paths(storage)) == ([], [])


def test_cancel_during_extraction_counts_and_keeps_nothing(
    client, paused_queue, extractor, storage
):
    scan_document(client, key=KEY)
    extractor.on_extract = lambda: cancel_upload(client)

    paused_queue.run_scans()

    assert get_used_scan_count(client) == 0
    assert (list_documents(client), list_stored_paths(storage)) == ([], [])


def test_cancel_can_be_repeated(client):
    assert [cancel_upload(client).status_code for _ in range(2)] == [204, 204]


def test_cancel_keeps_a_finished_scan(client):
    document = scan_document(client, key=KEY)

    assert get_error(cancel_upload(client)) == (409, "scan_already_finished")
    assert list_documents(client) == [document]


def test_cancel_does_not_reach_another_accounts_upload(client, other_client, paused_queue):
    document = scan_document(client, key=KEY)

    cancel_upload(other_client)

    assert list_documents(client) == [document]
