import pytest

from tests.support.deployment import Deployment


@pytest.fixture
def deployment(production_environment, smtp_server, tmp_path):
    with Deployment(production_environment, smtp_server, tmp_path) as deployment:
        yield deployment
    print(deployment.read_log())
