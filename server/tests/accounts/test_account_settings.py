from tests.support.api import edit_account, get_account, get_error


def test_new_account_has_the_defaults(client):
    expected = {
        "plan": "free",
        "premiumUntil": None,
        "subscription": None,
        "reminderLeadDays": 3,
        "notificationsOn": True,
        "hasPushToken": False,
    }

    assert get_account(client).items() >= expected.items()


def test_edit_leaves_absent_fields_alone(client):
    edit_account(client, reminderLeadDays=7, pushToken="token")

    edit_account(client, notificationsOn=False)

    expected = {"reminderLeadDays": 7, "hasPushToken": True, "notificationsOn": False}
    assert get_account(client).items() >= expected.items()


def test_unsupported_lead_time_is_refused(client):
    response = client.patch("/me", json={"reminderLeadDays": 2})

    assert get_error(response) == (422, "validation_failed")


def test_null_clears_the_push_token(client):
    edit_account(client, pushToken="token")

    assert edit_account(client, pushToken=None)["hasPushToken"] is False


def test_push_token_moves_to_the_account_that_registered_it_last(client, other_client):
    edit_account(client, pushToken="token")

    edit_account(other_client, pushToken="token")

    assert get_account(client)["hasPushToken"] is False


def test_client_cannot_grant_itself_premium(client):
    account = edit_account(client, plan="premium", premiumUntil="2100-01-01T00:00:00Z")

    assert account["plan"] == "free"
