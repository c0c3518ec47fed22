import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from dev.subprocesses import LOOPBACK_HOST


class TcpProxy(ThreadingTCPServer):
    """Relays a loopback port to a service, so that a test can cut the service off."""

    daemon_threads = True

    def __init__(self, connect_upstream):
        super().__init__((LOOPBACK_HOST, 0), RelayHandler)
        self.port = self.server_address[1]
        self.connect_upstream = connect_upstream
        self.is_down = False
        self.client_sockets = []
        Thread(target=self.serve_forever, args=[0.05], daemon=True).start()

    @contextmanager
    def simulate_outage(self):
        self.drop_connections()
        yield
        self.is_down = False

    def drop_connections(self):
        self.is_down = True
        for client_socket in self.client_sockets:
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)

    def server_close(self):
        self.drop_connections()
        self.shutdown()
        super().server_close()


class RelayHandler(BaseRequestHandler):
    def handle(self):
        self.server.client_sockets.append(self.request)
        if self.server.is_down:
            return
        with self.server.connect_upstream() as upstream, suppress(OSError):
            peers = {self.request: upstream, upstream: self.request}
            while True:
                for source in select.select(peers, [], [])[0]:
                    chunk = source.recv(65536)
                    if not chunk:
                        return
                    peers[source].sendall(chunk)
