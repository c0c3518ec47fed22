"""The real API and services on a temporary PostgreSQL database, with a fake extractor."""

from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.fakes.apple import FakeAppleVerifier
from dev.fakes.mailer import ConsoleMailer
from dev.fakes.receipts import FakeReceiptVerifier
from tests.support.api import EMAIL, OTHER_EMAIL, create_signed_in_client
from tests.support.fakes import FakeExtractor, FakePushSender, FakeStorage, InlineScanQueue
from todoku.api import create_api
from todoku.database import Base, create_database_engine, create_session_factory
from todoku.dependencies import ApiDependencies, WorkerDependencies
from todoku.migrations.runner import migrate_database
from todoku.rate_limits.policy import PRODUCTION_RATE_LIMITS

pytest_plugins = ["tests.support.local_services"]


@pytest.fixture(scope="session")
def engine():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        engine = create_database_engine(database_url)
        yield engine
        engine.dispose()


@pytest.fixture
def database_url(engine):
    """The URL of a migrated database that is empty at the start of each test."""
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
        connection.exec_driver_sql("DELETE FROM kombu_message")
    return engine.url.render_as_string(hide_password=False)


@pytest.fixture
def session_factory(engine, database_url):
    return create_session_factory(engine)


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def storage(tmp_path):
    return FakeStorage(tmp_path / "storage")


@pytest.fixture
def extractor():
    return FakeExtractor()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def apple_verifier():
    return FakeAppleVerifier()


@pytest.fixture
def rate_limits():
    return PRODUCTION_RATE_LIMITS


@pytest.fixture
def worker_dependencies(session_factory, storage, extractor, push_sender):
    return WorkerDependencies(session_factory, storage, extractor, push_sender)


@pytest.fixture
def scan_queue(worker_dependencies):
    return InlineScanQueue(worker_dependencies)


@pytest.fixture
def paused_queue(scan_queue):
    scan_queue.is_paused = True
    return scan_queue


@pytest.fixture
def app(database_url, session_factory, storage, scan_queue, mailer, apple_verifier, rate_limits):
    return create_api(
        ApiDependencies(
            database_url=database_url,
            session_secret="a-secret-of-at-least-thirty-two-characters",
            session_factory=session_factory,
            storage=storage,
            scan_queue=scan_queue,
            mailer=mailer,
            apple_verifier=apple_verifier,
            receipt_verifier=FakeReceiptVerifier(),
            rate_limits=rate_limits,
        )
    )


@pytest.fixture
def anonymous_client(app):
    # As a context manager, a client runs the lifespan and sends parallel requests on one loop.
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client(app):
    with create_signed_in_client(app, EMAIL) as client:
        yield client


@pytest.fixture
def other_client(app):
    return create_signed_in_client(app, OTHER_EMAIL)


@pytest.fixture
def clock(time_machine):
    """A running clock that a test can `shift` or `move_to` another time."""
    time_machine.move_to(datetime.now(UTC), tick=True)
    return time_machine


@pytest.fixture
def noon_in_japan(clock):
    """Keeps the date from changing during a test that counts days from today."""
    clock.move_to("2030-06-01T12:00+09:00")
