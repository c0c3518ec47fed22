"""Requests generated from the OpenAPI file, valid and invalid, with a fixed seed."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.api import DEV_RATE_LIMITS
from dev.settings import SERVER_DIRECTORY
from tests.support.api import build_bearer_header, get_token, scan_document

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture
def rate_limits():
    return DEV_RATE_LIMITS


@pytest.fixture
def document(client):
    return scan_document(client)


@schema.parametrize()
@settings(max_examples=40, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, client, document):
    # A random ID would end every request at the 404.
    if "id" in case.path_parameters:
        case.path_parameters["id"] = document["id"]

    response = case.call(app=app, headers=build_bearer_header(get_token(client)))

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
