"""A local stand-in for an OpenAI-compatible chat completions server."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        if self.server.is_unresponsive:
            self.server.shutdown_event.wait(timeout=30)
            return
        completion = {"choices": [{"message": {"content": self.server.content}}]}
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(json.dumps(completion).encode())

    def log_message(self, *args):
        pass


class MockModelServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.content = ""
        self.status_code = 200
        self.is_unresponsive = False
        self.shutdown_event = threading.Event()


@contextmanager
def run_model_server():
    with MockModelServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown_event.set()
            server.shutdown()
