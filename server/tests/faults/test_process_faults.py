"""Faults that need real processes: a killed worker, and services that drop their connections."""

import os
import signal
import socket
from datetime import UTC, datetime

import pytest
from sqlalchemy import delete, func, select, update

from dev.subprocesses import LOOPBACK_HOST, wait_until
from tests.support.api import get_document, get_error, get_used_scan_count, scan_document
from tests.support.deployment import wait_until_ready
from tests.support.state import assert_storage_matches_database, list_stored_paths
from tests.support.tcp_proxy import TcpProxy
from todoku.broker import MESSAGE_TABLE, CeleryScanQueue, create_celery_app
from todoku.documents.models import Document
from todoku.documents.recovery import recover_stalled_scans
from todoku.integrations.object_storage import S3Storage
from todoku.settings import BrokerSettings
from todoku.storage.service import run_due_deletions


@pytest.fixture
def storage(s3_settings):
    return S3Storage(s3_settings)


@pytest.fixture
def scan_queue(database_url):
    settings = BrokerSettings(database_url=database_url, broker_url=None)
    return CeleryScanQueue(create_celery_app(settings))


@pytest.fixture
def database_proxy(deployment, engine):
    with engine.connect() as connection:
        info = connection.connection.driver_connection.info
        host, port = info.host, info.port

    def connect_to_database():
        if not host.startswith("/"):
            return socket.create_connection((host, port))
        unix_socket = socket.socket(socket.AF_UNIX)
        unix_socket.connect(f"{host}/.s.PGSQL.{port}")
        return unix_socket

    with TcpProxy(connect_to_database) as proxy:
        url = engine.url.set(host=LOOPBACK_HOST, port=proxy.port)
        deployment.environment["DATABASE_URL"] = url.render_as_string(hide_password=False)
        yield proxy


@pytest.fixture
def s3_proxy(deployment, s3_port):
    with TcpProxy(lambda: socket.create_connection((LOOPBACK_HOST, s3_port))) as proxy:
        deployment.environment["S3_ENDPOINT_URL"] = f"http://{LOOPBACK_HOST}:{proxy.port}"
        yield proxy


@pytest.fixture
def assert_scan_recovers(worker_dependencies, scan_queue, session_factory, storage):
    def assert_scan_recovers(client, document):
        # The worker has its own clock, so the lease is ended instead of waited for.
        with session_factory.begin() as session:
            now = datetime.now(UTC)
            session.execute(update(Document).values(lease_expires_at=now, requeue_at=now))
        recover_stalled_scans(worker_dependencies, scan_queue)
        wait_until_ready(client, document)
        run_due_deletions(session_factory, storage)
        assert get_used_scan_count(client) == 1
        assert_storage_matches_database(session_factory, storage)

    return assert_scan_recovers


def test_scan_survives_its_process_being_killed(deployment, assert_scan_recovers):
    deployment.start_worker()
    client = deployment.start_api()
    document, extractor_pid = deployment.start_blocked_scan(client)

    os.kill(extractor_pid, signal.SIGKILL)
    deployment.unblock_scans()

    assert_scan_recovers(client, document)


def test_scan_survives_the_whole_worker_being_killed(deployment, assert_scan_recovers):
    worker = deployment.start_worker()
    client = deployment.start_api()
    document, _ = deployment.start_blocked_scan(client)

    os.killpg(worker.pid, signal.SIGKILL)
    worker.wait()
    deployment.unblock_scans()
    deployment.start_worker()

    assert_scan_recovers(client, document)


def test_scan_that_hangs_fails_at_its_timeout(deployment):
    deployment.environment["SCAN_TIMEOUT_SECONDS"] = "10"
    deployment.block_path.touch()
    deployment.start_worker()
    client = deployment.start_api()
    document = scan_document(client)

    wait_until(lambda: get_document(client, document)["status"] == "failed")

    assert "SoftTimeLimitExceeded" in deployment.read_log()


def test_api_and_worker_survive_a_database_outage_during_a_scan(
    deployment, database_proxy, assert_scan_recovers
):
    deployment.start_worker()
    client = deployment.start_api()
    document, _ = deployment.start_blocked_scan(client)

    with database_proxy.simulate_outage():
        deployment.unblock_scans()
        assert get_error(client.get("/documents")) == (503, "service_unavailable")
        wait_until(lambda: "Scan postponed" in deployment.read_log())

    assert_scan_recovers(client, document)
    wait_until_ready(client, scan_document(client))


def test_beat_and_the_periodic_worker_survive_a_database_outage(
    deployment, database_proxy, session
):
    scan_document(deployment.start_api())
    session.execute(update(Document).values(requeue_at=None))
    session.commit()
    deployment.start_process("todoku", "worker", "periodic", "--concurrency=1")
    deployment.start_process("tests.support.frequent_beat")
    message_count = select(func.count()).select_from(MESSAGE_TABLE)
    consumed_count = message_count.where(MESSAGE_TABLE.c.visible.is_(False))
    wait_until(lambda: session.scalar(consumed_count))

    with database_proxy.simulate_outage():
        wait_until(lambda: "Message Error" in deployment.read_log())
        # Only a message that beat sends after the outage can now requeue the scan.
        session.execute(delete(MESSAGE_TABLE))
        session.execute(update(Document).values(requeue_at=datetime.now(UTC)))
        session.commit()

    wait_until(lambda: session.scalar(select(Document.requeue_count)))
    assert session.scalar(select(Document.requeue_count)) == 1


def test_deletion_survives_an_s3_outage(deployment, s3_proxy, session_factory, storage):
    client = deployment.start_api()
    document = scan_document(client)

    with s3_proxy.simulate_outage():
        assert client.delete(f"/documents/{document['id']}").status_code == 204
        wait_until(lambda: "Deletion postponed" in deployment.read_log())
    run_due_deletions(session_factory, storage)

    assert list_stored_paths(storage) == []
