from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest

from dev.subprocesses import LOOPBACK_HOST
from tests.guides.sample_guides import NOW, write_guide
from todoku.guides.publishing import publish_guides


class SourceHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        status, headers, body = self.server.responses.get(self.path, (404, {}, b""))
        if status is None:
            return
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)


class SourceServer(ThreadingHTTPServer):
    """Stands in for an official website."""

    def __init__(self):
        super().__init__((LOOPBACK_HOST, 0), SourceHandler)
        self.responses = {}

    def set_response(self, status, headers=None, body=b"", path="/page"):
        """Set the response at `path` and return its URL. A `status` of None drops the request."""
        self.responses[path] = (status, headers or {}, body)
        return f"http://{LOOPBACK_HOST}:{self.server_port}{path}"

    def set_page(self, text="Apply within 14 days. ", navigation="Home", path="/page"):
        html = f"<html><body><nav>{navigation}</nav><p>{text * 10}</p></body></html>"
        return self.set_response(200, {"Content-Type": "text/html"}, html.encode(), path)


@pytest.fixture
def source_server(monkeypatch):
    monkeypatch.setenv("no_proxy", LOOPBACK_HOST)
    with SourceServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def guide_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("guides")


@pytest.fixture
def publish_guide(session, guide_directory):
    """Writes one guide and publishes its directory."""

    def write_and_publish(slug="pension", now=NOW, **fields):
        write_guide(guide_directory, slug, **fields)
        return publish_guides(session, guide_directory, now)

    return write_and_publish
