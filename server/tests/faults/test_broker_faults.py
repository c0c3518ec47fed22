from uuid import uuid4

import pytest
from sqlalchemy import event

from dev.subprocesses import LOOPBACK_HOST, find_free_port
from todoku.broker import CeleryScanQueue, QueueName, create_celery_app
from todoku.errors import ServiceUnavailableError
from todoku.settings import BrokerSettings


def test_connection_lost_during_a_poll_is_an_error_that_workers_recover_from(database_url):
    app = create_celery_app(BrokerSettings(database_url=database_url, broker_url=None))
    with app.connection_for_read() as connection, connection.default_channel.session as session:

        @event.listens_for(session.connection(), "before_cursor_execute")
        def drop_connection(_, cursor, statement, *arguments):
            if "FOR UPDATE" in statement:
                cursor.connection.close()

        with pytest.raises(connection.connection_errors):
            connection.default_channel.basic_get(QueueName.SCANS.value)


@pytest.mark.parametrize("uses_redis", [False, True])
def test_unreachable_broker_is_reported_as_an_outage(uses_redis):
    address = f"{LOOPBACK_HOST}:{find_free_port()}"
    settings = BrokerSettings(
        database_url=f"postgresql://{address}/todoku",
        broker_url=f"redis://{address}" if uses_redis else None,
    )

    with pytest.raises(ServiceUnavailableError):
        CeleryScanQueue(create_celery_app(settings)).enqueue_scan(uuid4())
