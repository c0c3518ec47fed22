import pytest

from tests.support.api import edit_account, edit_document, get_document, scan_document
from tests.support.state import get_date_in

pytestmark = pytest.mark.usefixtures("noon_in_japan")


@pytest.fixture
def document(client, extractor):
    extractor.fields = {"deadline": 10}
    return scan_document(client)


def list_reminders(client, document):
    return [(row["fireAt"], row["state"]) for row in get_document(client, document)["reminders"]]


def build_reminders(day_counts, state="scheduled"):
    # 09:00 in Japan is midnight UTC.
    return [(f"{get_date_in(day_count)}T00:00:00Z", state) for day_count in day_counts]


def test_scan_schedules_the_lead_day_and_the_day_itself(client, document):
    assert list_reminders(client, document) == build_reminders([7, 10])


@pytest.mark.parametrize(("deadline", "expected_days"), [(2, [2]), (-1, []), (None, [])])
def test_past_times_are_skipped(client, extractor, deadline, expected_days):
    extractor.fields = {"deadline": deadline}

    assert list_reminders(client, scan_document(client)) == build_reminders(expected_days)


def test_transfer_date_gets_no_reminder(client, extractor):
    extractor.fields = {"deadline": None, "transferDate": 10, "amountKind": "direct_debit"}

    assert scan_document(client)["reminders"] == []


def test_new_deadline_reschedules(client, document):
    edit_document(client, document, deadline=str(get_date_in(13)))

    assert list_reminders(client, document) == build_reminders([10, 13])


def test_cleared_deadline_leaves_no_reminder(client, document):
    edit_document(client, document, deadline=None)

    assert list_reminders(client, document) == []


def test_new_lead_time_reschedules(client, document):
    edit_account(client, reminderLeadDays=7)

    assert list_reminders(client, document) == build_reminders([3, 10])


def test_new_lead_time_leaves_other_accounts_alone(client, other_client, document):
    edit_account(other_client, reminderLeadDays=7)

    assert get_document(client, document) == document


def test_unrelated_edit_keeps_the_reminder_ids(client, document):
    assert edit_document(client, document, note="Note")["reminders"] == document["reminders"]


def test_installments_due_on_one_day_share_their_reminders(client, extractor):
    extractor.fields = {"installments": [{"dueDate": 10, "amountYen": 1}] * 2}

    assert list_reminders(client, scan_document(client)) == build_reminders([7, 10])


class TestInstallments:
    @pytest.fixture
    def document(self, client, extractor):
        extractor.fields = {"installments": [{"dueDate": day, "amountYen": 1} for day in (10, 40)]}
        return scan_document(client)

    def test_every_unpaid_installment_has_reminders(self, client, document):
        assert list_reminders(client, document) == build_reminders([7, 10, 37, 40])

    def test_paid_installment_loses_its_reminders(self, client, document):
        first_id = document["installments"][0]["id"]

        edit_document(client, document, installments=[{"id": first_id, "paid": True}])

        assert list_reminders(client, document) == build_reminders([37, 40])


@pytest.mark.parametrize(("field", "value"), [("done", True), ("remindersOn", False)])
class TestDocumentSwitch:
    def test_switch_cancels(self, client, document, field, value):
        edit_document(client, document, **{field: value})

        assert list_reminders(client, document) == build_reminders([7, 10], "cancelled")

    def test_switching_back_restores(self, client, document, field, value):
        edit_document(client, document, **{field: value})

        edit_document(client, document, **{field: not value})

        assert list_reminders(client, document) == build_reminders([7, 10])


def test_notifications_off_cancels(client, document):
    edit_account(client, notificationsOn=False)

    assert list_reminders(client, document) == build_reminders([7, 10], "cancelled")


@pytest.mark.parametrize(("done", "expected_state"), [(False, "scheduled"), (True, "cancelled")])
def test_notifications_on_restores_only_open_documents(client, document, done, expected_state):
    edit_document(client, document, done=done)
    edit_account(client, notificationsOn=False)

    edit_account(client, notificationsOn=True)

    assert list_reminders(client, document) == build_reminders([7, 10], expected_state)
