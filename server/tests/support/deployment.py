"""The production API and worker as real processes, on local services."""

from contextlib import ExitStack

import httpx

from dev.subprocesses import LOOPBACK_HOST, find_free_port, is_port_open, run_module, wait_until
from tests.support.api import (
    build_bearer_header,
    get_document,
    request_code,
    scan_document,
    verify_code,
)


class Deployment(ExitStack):
    def __init__(self, environment, smtp_server, directory):
        super().__init__()
        self.smtp_server = smtp_server
        self.log_path = directory / "output.log"
        self.pid_path = directory / "extractor.pid"
        self.block_path = directory / "block"
        self.environment = environment | {
            "EXTRACTOR_PID_FILE": str(self.pid_path),
            "EXTRACTOR_BLOCK_FILE": str(self.block_path),
        }

    def start_process(self, *arguments):
        log_file = self.enter_context(self.log_path.open("ab"))
        return self.enter_context(run_module(arguments, self.environment, log_file))

    def start_worker(self):
        return self.start_process("tests.support.blocking_worker")

    def start_api(self):
        """Return a client that has signed in with a mailed code."""
        port = find_free_port()
        self.api_process = self.start_process("todoku", "serve", f"--port={port}")
        wait_until(lambda: is_port_open(port))
        client = httpx.Client(
            base_url=f"http://{LOOPBACK_HOST}:{port}", timeout=60, trust_env=False
        )
        self.callback(client.close)
        request_code(client).raise_for_status()
        session = verify_code(client, self.smtp_server.read_last_code()).json()
        client.headers.update(build_bearer_header(session["token"]))
        return client

    def start_blocked_scan(self, client):
        """Return a document and the ID of the process that is in the middle of extracting it."""
        self.block_path.touch()
        document = scan_document(client)
        wait_until(lambda: self.pid_path.exists() and self.pid_path.read_text())
        return document, int(self.pid_path.read_text())

    def unblock_scans(self):
        self.block_path.unlink()

    def read_log(self):
        return self.log_path.read_text()


def wait_until_ready(client, document):
    wait_until(lambda: get_document(client, document)["status"] == "ready")
