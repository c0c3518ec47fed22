"""Runs the server's three kinds of process, with the dependencies that an entry point chose."""

import gc
import logging
from collections.abc import Callable, Sequence
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal

import uvicorn
from celery import Celery
from celery.signals import worker_process_init
from fastapi import FastAPI

from todoku.broker import QueueName
from todoku.logs import configure_logging
from todoku.tasks import BEAT_SCHEDULE

MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 10
MODEL_LOADING_TIMEOUT_SECONDS = 120

logger = logging.getLogger(__name__)


def run_api(app: FastAPI, host: str, port: int) -> None:
    configure_logging()
    # Full garbage collections would otherwise rescan every imported object.
    gc.freeze()
    logger.info("Starting the API: host=%s, port=%d", host, port)
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        # An access log would hold IP addresses and the words that users search the guides for.
        access_log=False,
        # Below this level, Uvicorn logs the IP address and document ID of every WebSocket.
        log_level=logging.WARNING,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def run_worker(
    app: Celery,
    queues: Sequence[QueueName],
    load_models: Callable[[], None],
    pool: Literal["prefork", "solo"],
    concurrency: int = 1,
) -> None:
    if QueueName.SCANS in queues:
        # Each process loads its own models after the fork and before it takes a scan.
        worker_process_init.connect(lambda **_: load_models(), weak=False)
        app.conf.worker_proc_alive_timeout = MODEL_LOADING_TIMEOUT_SECONDS
    app.worker_main(
        [
            "--quiet",
            "worker",
            f"--queues={','.join(queues)}",
            f"--pool={pool}",
            f"--concurrency={concurrency}",
            "--loglevel=WARNING",
            "--without-gossip",
            "--without-heartbeat",
            "--without-mingle",
        ]
    )


def run_beat(app: Celery) -> None:
    app.conf.beat_schedule = BEAT_SCHEDULE
    # Every task finds its work in the database, so beat's record of past runs need not last.
    with TemporaryDirectory() as state_directory:
        app.start(["--quiet", "beat", f"--schedule={Path(state_directory) / 'schedule'}"])
