"""A production worker whose extractor records its process ID, then waits while a file exists."""

import os
from pathlib import Path

from dev.subprocesses import wait_until
from tests.support.fakes import FakeExtractor
from todoku.broker import QueueName, create_celery_app
from todoku.processes import run_worker
from todoku.production import create_worker_dependencies
from todoku.settings import WorkerSettings
from todoku.tasks import register_tasks


def wait_for_release():
    Path(os.environ["EXTRACTOR_PID_FILE"]).write_text(str(os.getpid()))
    wait_until(lambda: not Path(os.environ["EXTRACTOR_BLOCK_FILE"]).exists())


if __name__ == "__main__":
    settings = WorkerSettings()
    extractor = FakeExtractor()
    extractor.on_extract = wait_for_release
    app = create_celery_app(settings)
    if timeout := os.environ.get("SCAN_TIMEOUT_SECONDS"):
        app.conf.task_annotations = {"*": {"soft_time_limit": int(timeout)}}
    register_tasks(app, create_worker_dependencies(settings, extractor))
    run_worker(app, [QueueName.SCANS], load_models=lambda: None, pool="prefork")
