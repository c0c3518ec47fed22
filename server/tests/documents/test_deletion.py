from tests.support.api import get_error, list_documents, scan_document
from tests.support.state import list_stored_paths, list_tables_with_rows


def test_deletion_removes_the_rows_and_stored_pages(client, session, storage, extractor):
    extractor.fields = {"installments": [{"dueDate": 10, "amountYen": 1}] * 2}

    client.delete(f"/documents/{scan_document(client)['id']}")

    assert list_tables_with_rows(session) == {
        "auth_sessions",
        "rate_limit_counters",
        "scan_quotas",
        "users",
    }
    assert list_stored_paths(storage) == []


def test_deletion_leaves_other_documents_whole(client):
    kept, deleted = scan_document(client), scan_document(client)

    client.delete(f"/documents/{deleted['id']}")

    assert list_documents(client) == [kept]
    assert client.get(f"/documents/{kept['id']}/pages/0").status_code == 200


def test_edit_of_a_deleted_document_is_not_found(client):
    path = f"/documents/{scan_document(client)['id']}"
    client.delete(path)

    assert get_error(client.patch(path, json={"done": True})) == (404, "not_found")


def test_document_deleted_in_the_queue_is_not_extracted(client, paused_queue, extractor):
    client.delete(f"/documents/{scan_document(client)['id']}")

    paused_queue.run_scans()

    assert extractor.calls == []
