"""The periodic tasks, run through Celery by the names that beat sends."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.api import (
    edit_account,
    list_documents,
    request_code,
    scan_document,
)
from tests.support.state import list_stored_paths, list_tables_with_rows
from todoku.auth.sessions import SESSION_LIFETIME
from todoku.broker import MESSAGE_TABLE, CeleryScanQueue, QueueName, create_celery_app
from todoku.settings import BrokerSettings
from todoku.tasks import BEAT_SCHEDULE, register_tasks


@pytest.fixture
def celery_app(database_url, worker_dependencies):
    celery_app = create_celery_app(BrokerSettings(database_url=database_url, broker_url=None))
    register_tasks(celery_app, worker_dependencies)
    return celery_app


def run_periodic_tasks(celery_app):
    for entry in BEAT_SCHEDULE.values():
        celery_app.tasks[entry["task"]].apply()


def receive_scan_message(celery_app):
    with celery_app.connection_for_read() as connection:
        return connection.default_channel.basic_get(QueueName.SCANS.value, no_ack=True)


def test_due_reminder_is_sent(client, celery_app, push_sender, clock):
    edit_account(client, pushToken="token")
    scan_document(client)
    clock.shift(timedelta(days=8))

    run_periodic_tasks(celery_app)

    assert len(push_sender.notifications) == 1


def test_no_periodic_task_waits_in_the_scan_queue(celery_app):
    for entry in BEAT_SCHEDULE.values():
        celery_app.send_task(entry["task"], **entry["options"])

    assert receive_scan_message(celery_app) is None


def test_stalled_scan_is_put_on_the_scan_queue(client, celery_app, paused_queue, clock):
    document = scan_document(client)
    clock.shift(timedelta(minutes=1))

    run_periodic_tasks(celery_app)

    arguments, *_ = receive_scan_message(celery_app).decode()
    assert arguments == [document["id"]]


def test_postponed_deletion_is_run(client, celery_app, storage):
    document = scan_document(client)
    storage.is_down = True
    client.delete(f"/documents/{document['id']}")
    storage.is_down = False

    run_periodic_tasks(celery_app)

    assert list_stored_paths(storage) == []


@pytest.mark.parametrize(("hours", "expected"), [(23, ["failed", "ready"]), (24, ["ready"])])
def test_failed_document_is_purged_after_a_day(
    client, celery_app, extractor, clock, hours, expected
):
    scan_document(client)
    extractor.error = RuntimeError()
    scan_document(client)
    clock.shift(timedelta(hours=hours))

    run_periodic_tasks(celery_app)

    assert [document["status"] for document in list_documents(client)] == expected


def test_expired_sessions_codes_and_counters_are_purged(client, celery_app, session, clock):
    request_code(client)
    client.delete(f"/uploads/{uuid4()}")
    clock.shift(SESSION_LIFETIME)

    run_periodic_tasks(celery_app)

    assert list_tables_with_rows(session) == {"users"}


def test_only_consumed_messages_are_purged(celery_app, session):
    for _ in range(2):
        CeleryScanQueue(celery_app).enqueue_scan(uuid4())
    receive_scan_message(celery_app)

    run_periodic_tasks(celery_app)

    assert session.scalars(select(MESSAGE_TABLE.c.visible)).all() == [True]
