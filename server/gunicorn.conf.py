"""gunicorn reads this file from the working directory. Command-line options override it."""

import gc
import os
from typing import Any

import gevent
from gunicorn.glogging import Logger
from pythonjsonlogger.json import JsonFormatter

# Each WebSocket stays open for hours, so a request cannot own a thread.
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = 10_000
# psycopg chooses how it waits when it is imported, which must be after gevent has patched the worker.
preload_app = False
# glibc returns freed blocks of this size to the system, but keeps those of Pillow's default 16 MiB.
raw_env = ["PILLOW_BLOCK_SIZE=64m"]

# Longer than a reverse proxy's idle timeout, so that the proxy never reuses a connection that is closing.
keepalive = 75
graceful_timeout = 20
# The default control socket has one path per user, which two instances on a host would share.
control_socket_disable = True

# For --access-logfile. The path is logged without its query, which can hold a token.
access_log_format = '%(t)s %(h)s "%(m)s %(U)s" %(s)s %(B)s %(M)sms %({x-request-id}o)s'


class JsonLogger(Logger):
    """Writes gunicorn's own messages in the application's format. The master must not import the application."""

    def setup(self, cfg: Any) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(JsonFormatter("%(levelname)s %(name)s %(message)s", timestamp=True))


logger_class = JsonLogger


def post_worker_init(worker: Any) -> None:
    # A full garbage collection stops the worker. Freezing excludes the imported modules from it, and the higher
    # threshold (default 700) lets a request's objects be freed before a collection promotes them.
    gc.collect()
    gc.freeze()
    gc.set_threshold(20_000)
    # Otherwise each greenlet keeps a copy of the stack that spawned it, and a socket has two greenlets.
    gevent.config.track_greenlet_tree = False
    # The benchmarks also run a bare Flask application with these settings.
    if socket_hub := worker.wsgi.extensions.get("crewpin.socket_hub"):
        socket_hub.close_connections_on_shutdown(lambda: worker.alive)
