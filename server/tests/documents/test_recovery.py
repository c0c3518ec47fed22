from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.api import get_document, get_used_scan_count, scan_document
from tests.support.state import list_stored_paths
from todoku.documents.processing import LEASE_DURATION, MAX_ATTEMPT_COUNT, claim_scan
from todoku.documents.recovery import FIRST_REQUEUE_DELAY, MAX_REQUEUE_COUNT, recover_stalled_scans


@pytest.fixture
def document(client, scan_queue):
    """A document that was uploaded while the broker was down."""
    scan_queue.is_down = True
    document = scan_document(client)
    scan_queue.is_down = False
    return document


@pytest.fixture
def recover_after(worker_dependencies, scan_queue, clock):
    def recover_after(delay):
        clock.shift(delay)
        recover_stalled_scans(worker_dependencies, scan_queue)

    return recover_after


def claim_and_crash(session, document):
    claim_scan(session, UUID(document["id"]))
    session.commit()


def test_scan_without_a_message_is_requeued(client, document, recover_after):
    recover_after(FIRST_REQUEUE_DELAY)

    assert get_document(client, document)["status"] == "ready"


def test_scan_under_a_lease_is_left_alone(document, session, paused_queue, recover_after):
    claim_and_crash(session, document)

    recover_after(LEASE_DURATION / 2)

    assert paused_queue.document_ids == []


def test_scan_that_keeps_crashing_the_worker_fails(
    client, document, session, storage, paused_queue, recover_after
):
    for _ in range(MAX_ATTEMPT_COUNT):
        claim_and_crash(session, document)
        recover_after(LEASE_DURATION)

    assert get_document(client, document)["status"] == "failed"
    assert (get_used_scan_count(client), list_stored_paths(storage)) == (0, [])


def test_scan_that_no_worker_takes_fails_after_bounded_requeues(
    client, document, paused_queue, recover_after
):
    for _ in range(MAX_REQUEUE_COUNT + 2):
        recover_after(timedelta(hours=1))

    assert len(paused_queue.document_ids) == MAX_REQUEUE_COUNT
    assert get_document(client, document)["status"] == "failed"
