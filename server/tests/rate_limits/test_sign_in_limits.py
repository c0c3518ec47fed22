from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from tests.support.api import EMAIL, OTHER_EMAIL, get_error, request_code, verify_code
from todoku.rate_limits.policy import PRODUCTION_RATE_LIMITS, RateLimit


class TestAddressLimit:
    @pytest.fixture
    def client(self, anonymous_client):
        """A client that has used up its address's limit."""
        for _ in range(5):
            request_code(anonymous_client).raise_for_status()
        return anonymous_client

    def test_sixth_code_is_refused_with_the_waiting_time(self, client):
        response = request_code(client)

        assert get_error(response) == (429, "rate_limited")
        assert 0 < response.json()["retryAfterSeconds"] <= 900
        assert response.headers["Retry-After"] == str(response.json()["retryAfterSeconds"])

    def test_limit_ends_with_its_window(self, client, clock):
        clock.shift(timedelta(minutes=15))

        assert request_code(client).status_code == 204

    def test_other_addresses_are_unaffected(self, client):
        assert request_code(client, OTHER_EMAIL).status_code == 204

    def test_refusal_leaves_the_last_code_valid(self, client, mailer):
        request_code(client)

        assert verify_code(client, mailer.codes_by_email[EMAIL]).status_code == 200


class TestClientLimit:
    @pytest.fixture
    def rate_limits(self):
        return replace(
            PRODUCTION_RATE_LIMITS,
            codes_per_client=[RateLimit("codes", 1, timedelta(hours=1))],
            sign_ins_per_client=[RateLimit("sign_ins", 1, timedelta(hours=1))],
        )

    @pytest.mark.parametrize(
        ("first_host", "second_host", "expected_status"),
        [
            ("192.0.2.1", "192.0.2.1", 429),
            ("192.0.2.1", "192.0.2.2", 204),
            ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
            ("2001:db8::1", "2001:db8::2", 429),
            ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ],
    )
    def test_codes_are_limited_by_network(self, app, first_host, second_host, expected_status):
        request_code(TestClient(app, client=(first_host, 1)), EMAIL)

        response = request_code(TestClient(app, client=(second_host, 1)), OTHER_EMAIL)

        assert response.status_code == expected_status

    def test_guesses_are_limited_across_addresses(self, anonymous_client):
        verify_code(anonymous_client, "000000", EMAIL)

        response = verify_code(anonymous_client, "000000", OTHER_EMAIL)

        assert get_error(response) == (429, "rate_limited")
