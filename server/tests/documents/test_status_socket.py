from contextlib import ExitStack, contextmanager

import pytest
from fastapi import WebSocketDisconnect

from dev.subprocesses import wait_until
from tests.support.api import get_token, scan_document


@pytest.fixture(autouse=True)
def slow_recheck(monkeypatch):
    # A change must arrive by notification, long before the periodic recheck would find it.
    monkeypatch.setattr("todoku.documents.status_router.RECHECK_INTERVAL_SECONDS", 3600)


@contextmanager
def watch_document(client, document, token=None):
    with client.websocket_connect(f"/documents/{document['id']}/status") as socket:
        socket.send_json({"token": token or get_token(client)})
        yield socket


def receive_close(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code, disconnect.value.reason


@pytest.mark.parametrize(("error", "final_status"), [(None, "ready"), (RuntimeError(), "failed")])
def test_socket_reports_each_status_then_closes(
    client, paused_queue, extractor, error, final_status
):
    extractor.error = error
    with watch_document(client, scan_document(client)) as socket:
        assert socket.receive_json() == {"status": "processing"}

        paused_queue.run_scans()

        assert socket.receive_json() == {"status": final_status}
        assert receive_close(socket) == (1000, "")


def test_finished_document_is_reported_at_once(client):
    with watch_document(client, scan_document(client)) as socket:
        assert socket.receive_json() == {"status": "ready"}


def test_deletion_closes_the_socket(client, paused_queue):
    document = scan_document(client)
    with watch_document(client, document) as socket:
        socket.receive_json()

        client.delete(f"/documents/{document['id']}")

        assert receive_close(socket) == (1008, "not_found")


def test_another_users_document_is_not_found(client, other_client):
    with watch_document(client, scan_document(other_client)) as socket:
        assert receive_close(socket) == (1008, "not_found")


def test_invalid_token_is_refused(client):
    with watch_document(client, scan_document(client), token="invalid") as socket:
        assert receive_close(socket) == (1008, "unauthorized")


def test_binary_first_message_is_refused(client):
    with client.websocket_connect(f"/documents/{scan_document(client)['id']}/status") as socket:
        socket.send_bytes(b"\xff")

        assert receive_close(socket) == (1008, "unauthorized")


def test_waiting_sockets_hold_no_pooled_connection(client, paused_queue, engine):
    document = scan_document(client)

    with ExitStack() as sockets:
        for _ in range(5):
            sockets.enter_context(watch_document(client, document)).receive_json()

        # A listener that connects late makes every socket query once more.
        wait_until(lambda: engine.pool.checkedout() == 0)
