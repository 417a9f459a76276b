"""A local HTTP server that stands in for the operator's SMS or push relay."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class Relay(ThreadingHTTPServer):
    def __init__(self, port):
        super().__init__(("127.0.0.1", port), RelayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/"
        self.status = 200
        self.payloads = []
        # While this is cleared, requests are recorded and get no response.
        self.is_responding = threading.Event()
        self.is_responding.set()


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.payloads.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        self.server.is_responding.wait()
        self.send_response(self.server.status)
        self.end_headers()

    def log_request(self, *_arguments):
        """The default writes a line to standard error for each request."""


@contextmanager
def run_relay(port=0):
    with Relay(port) as relay:
        threading.Thread(target=relay.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield relay
        finally:
            relay.is_responding.set()
            relay.shutdown()
