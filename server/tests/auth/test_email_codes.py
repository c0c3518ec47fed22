from collections import Counter
from datetime import timedelta

import pytest

from tests.support.api import EMAIL, build_bearer_header, get_error, request_code, verify_code
from tests.support.concurrency import run_in_parallel
from todoku.auth.models import EmailCode

CODE = "482719"
WRONG_CODE = "000000"


@pytest.fixture(autouse=True)
def fixed_random_number(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: int(CODE))


@pytest.fixture
def client(anonymous_client, fixed_random_number):
    """A client whose address has been sent `CODE`."""
    request_code(anonymous_client).raise_for_status()
    return anonymous_client


def test_right_code_signs_in_to_a_new_empty_account(client):
    session = verify_code(client, CODE).json()

    documents = client.get("/documents", headers=build_bearer_header(session["token"]))
    assert documents.json() == []
    assert session["account"]["email"] == EMAIL


def test_second_sign_in_reaches_the_same_account(client):
    first_account = verify_code(client, CODE).json()["account"]
    request_code(client)

    assert verify_code(client, CODE).json()["account"]["id"] == first_account["id"]


@pytest.mark.parametrize("typed_email", [" Alex@Example.com ", "ａｌｅｘ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
def test_typed_address_is_normalized(client, typed_email):
    assert verify_code(client, CODE, typed_email).json()["account"]["email"] == EMAIL


@pytest.mark.parametrize("typed_code", ["482 719", "４８２７１９", " 482-719\n"])
def test_pasted_code_is_normalized(client, typed_code):
    assert verify_code(client, typed_code).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "alex", "alex@", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com"]
)
def test_invalid_address_is_refused(anonymous_client, email):
    assert get_error(request_code(anonymous_client, email)) == (422, "validation_failed")


def test_code_keeps_its_leading_zero(client, mailer, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 12345)

    request_code(client)

    assert mailer.codes_by_email[EMAIL] == "012345"
    assert verify_code(client, "012345").status_code == 200


def test_new_code_replaces_the_previous_one(client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 12345)

    request_code(client)

    assert get_error(verify_code(client, CODE)) == (400, "code_incorrect")


def test_code_is_stored_as_a_hash(client, session):
    assert CODE not in session.get(EmailCode, EMAIL).code_hash


def test_token_stays_out_of_http_caches(client):
    assert verify_code(client, CODE).headers["Cache-Control"] == "no-store"


def test_code_works_once(client):
    verify_code(client, CODE)

    assert get_error(verify_code(client, CODE)) == (400, "code_expired")


def test_code_works_only_for_its_address(client):
    assert get_error(verify_code(client, CODE, "sam@example.com")) == (400, "code_expired")


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_lasts_ten_minutes(client, clock, minutes, expected_status):
    clock.shift(timedelta(minutes=minutes))

    assert verify_code(client, CODE).status_code == expected_status


def test_wrong_codes_count_down_the_attempts(client):
    attempts_left = [verify_code(client, WRONG_CODE).json()["attemptsLeft"] for _ in range(5)]

    assert attempts_left == [4, 3, 2, 1, 0]


def test_right_code_is_refused_after_five_wrong_ones(client):
    for _ in range(5):
        verify_code(client, WRONG_CODE)

    assert get_error(verify_code(client, CODE)) == (400, "code_expired")


def test_parallel_guesses_get_five_attempts_in_all(client):
    guesses = [f"{number:06d}" for number in range(20)]

    responses = run_in_parallel(lambda guess: verify_code(client, guess), guesses)

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"code_incorrect": 5, "code_expired": 15}


def test_parallel_uses_of_the_right_code_start_one_session(client):
    responses = run_in_parallel(lambda code: verify_code(client, code), [CODE] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]
