from contextlib import contextmanager

import pytest
from sqlalchemy import event

from tests.support.api import edit_account, edit_document, list_documents, scan_document

CHANGES = {
    "upload": lambda client, _: scan_document(client),
    "edit": lambda client, document: edit_document(client, document, note="Note"),
    "deletion": lambda client, document: client.delete(f"/documents/{document['id']}"),
    "lead time": lambda client, _: edit_account(client, reminderLeadDays=7),
}


def get_etag(client):
    return client.get("/documents").headers["ETag"]


def refresh_list(client, etag):
    return client.get("/documents", headers={"If-None-Match": etag})


@contextmanager
def record_statements(engine):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


def test_list_holds_the_accounts_documents_newest_first(client, other_client):
    older, newer = scan_document(client), scan_document(client)
    scan_document(other_client)

    assert list_documents(client) == [newer, older]


@pytest.mark.parametrize("document_count", [1, 8])
def test_list_takes_two_queries(client, engine, document_count):
    for _ in range(document_count):
        scan_document(client)

    with record_statements(engine) as statements:
        list_documents(client)

    assert len(statements) == 2


def test_unchanged_list_is_answered_without_reading_documents(client, engine):
    scan_document(client)
    etag = get_etag(client)

    with record_statements(engine) as statements:
        response = refresh_list(client, etag)

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)
    assert not any("documents" in statement for statement in statements)


@pytest.mark.parametrize("make_change", CHANGES.values(), ids=CHANGES)
def test_change_invalidates_the_etag(client, make_change):
    document = scan_document(client)
    etag = get_etag(client)

    make_change(client, document)

    assert refresh_list(client, etag).status_code == 200


@pytest.mark.parametrize("error", [None, RuntimeError()], ids=["ready", "failed"])
def test_finished_scan_invalidates_the_etag(client, paused_queue, extractor, error):
    extractor.error = error
    scan_document(client)
    etag = get_etag(client)

    paused_queue.run_scans()

    assert refresh_list(client, etag).status_code == 200


def test_etag_does_not_match_another_account(client, other_client):
    assert refresh_list(other_client, get_etag(client)).status_code == 200


def test_list_is_compressed(client):
    scan_document(client)

    assert client.get("/documents").headers["Content-Encoding"] == "gzip"
