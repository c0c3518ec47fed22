import pytest

from tests.support.api import (
    EMAIL,
    create_signed_in_client,
    edit_account,
    edit_document,
    get_document,
    scan_document,
)
from tests.support.concurrency import run_in_parallel
from tests.support.fakes import FakePushSender
from todoku.integrations.push import UnconnectedPushSender
from todoku.reminders.delivery import send_due_reminders

LEAD_TIME = "2030-06-27T09:00+09:00"
DEADLINE_TIME = "2030-06-30T09:00+09:00"


@pytest.fixture
def client(app, clock):
    clock.move_to("2030-06-01T12:00+09:00")
    client = create_signed_in_client(app, EMAIL)
    edit_account(client, pushToken="token")
    return client


@pytest.fixture(autouse=True)
def document(client, extractor):
    extractor.fields = {"deadline": "2030-06-30"}
    return scan_document(client)


@pytest.fixture
def run_job_at(session_factory, push_sender, clock):
    """Run the job, and return the text of every notification sent so far."""

    def run_job_at(time):
        clock.move_to(time)
        send_due_reminders(session_factory, push_sender)
        return [notification.body for notification in push_sender.notifications]

    return run_job_at


def list_states(client, document):
    return [reminder["state"] for reminder in get_document(client, document)["reminders"]]


def test_nothing_is_sent_at_0859(run_job_at):
    assert run_job_at("2030-06-27T08:59+09:00") == []


def test_notification_names_the_phone_and_the_document(run_job_at, push_sender, document):
    run_job_at(LEAD_TIME)

    [notification] = push_sender.notifications
    assert (notification.push_token, notification.title) == ("token", "Electricity bill")
    assert str(notification.document_id) == document["id"]


def test_each_reminder_is_sent_once(run_job_at):
    for time in (LEAD_TIME, LEAD_TIME, DEADLINE_TIME):
        run_job_at(time)

    assert run_job_at(DEADLINE_TIME) == ["Pay by 30 June, in 3 days.", "Pay today, 30 June."]


def test_parallel_jobs_send_one_notification(session_factory, push_sender, clock):
    clock.move_to(LEAD_TIME)

    run_in_parallel(lambda sender: send_due_reminders(session_factory, sender), [push_sender] * 4)

    assert len(push_sender.notifications) == 1


def test_job_skips_a_reminder_that_another_is_sending(run_job_at, session_factory, push_sender):
    second_sender = FakePushSender()
    push_sender.on_send = lambda: send_due_reminders(session_factory, second_sender)

    assert len(run_job_at(LEAD_TIME)) == 1
    assert second_sender.notifications == []


@pytest.mark.parametrize(
    ("restart_time", "expected_bodies"),
    [
        ("2030-06-29T15:00+09:00", ["Pay by tomorrow, 30 June."]),
        ("2030-06-30T15:00+09:00", ["Pay today, 30 June."]),
        ("2030-07-01T15:00+09:00", ["This was due on 30 June."]),
        ("2030-07-20T15:00+09:00", []),
    ],
)
def test_downtime_is_followed_by_the_latest_reminder(run_job_at, restart_time, expected_bodies):
    assert run_job_at(restart_time) == expected_bodies


def test_edit_during_downtime_keeps_a_due_reminder(client, document, clock, run_job_at):
    clock.move_to("2030-06-27T10:00+09:00")
    edit_document(client, document, note="Note")

    assert len(run_job_at("2030-06-27T11:00+09:00")) == 1


def test_later_installment_is_reminded_with_its_own_date(client, extractor, run_job_at):
    due_dates = ("2030-06-10", "2030-08-20")
    extractor.fields = {"installments": [{"dueDate": day, "amountYen": 1} for day in due_dates]}
    scan_document(client)

    assert run_job_at("2030-08-17T09:00+09:00") == ["Pay by 20 August, in 3 days."]


def test_debited_amount_is_not_asked_to_be_paid(client, document, run_job_at):
    edit_document(client, document, amountKind="direct_debit")

    assert run_job_at(LEAD_TIME) == ["Check by 30 June, in 3 days."]


def test_done_document_is_not_reminded(client, document, run_job_at):
    edit_document(client, document, done=True)

    assert run_job_at(DEADLINE_TIME) == []


def test_reminder_that_the_phone_showed_itself_is_not_pushed_later(client, run_job_at):
    edit_account(client, pushToken=None)
    run_job_at(LEAD_TIME)

    edit_account(client, pushToken="token")

    assert run_job_at("2030-06-27T10:00+09:00") == []


def test_reminder_without_a_push_token_is_not_marked_sent(client, document, run_job_at):
    edit_account(client, pushToken=None)

    run_job_at(LEAD_TIME)

    assert list_states(client, document) == ["cancelled", "scheduled"]


def test_refused_reminder_stays_scheduled(client, document, session_factory, clock):
    clock.move_to(LEAD_TIME)

    send_due_reminders(session_factory, UnconnectedPushSender())

    assert list_states(client, document) == ["scheduled", "scheduled"]


def test_sent_state_reaches_a_cached_list(client, run_job_at):
    etag = client.get("/documents").headers["ETag"]

    run_job_at(LEAD_TIME)

    [document] = client.get("/documents", headers={"If-None-Match": etag}).json()
    assert document["reminders"][0]["state"] == "sent"


def test_job_continues_past_its_first_batch(client, run_job_at, monkeypatch):
    monkeypatch.setattr("todoku.reminders.delivery.BATCH_SIZE", 2)
    for _ in range(4):
        scan_document(client)

    assert len(run_job_at(LEAD_TIME)) == 5
