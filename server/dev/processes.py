"""Runs the production entry point in child processes, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import psutil
import requests

from crewpin.config import Config

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_S = 120
STOP_TIMEOUT_S = 30
# A worker that has used no CPU for this long has finished importing the application.
IDLE_INTERVAL_S = 0.3


@dataclass(frozen=True)
class RunningServer:
    port: int
    master: psutil.Process

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def socket_url(self) -> str:
        return f"ws://127.0.0.1:{self.port}/ws"

    def list_workers(self) -> list[psutil.Process]:
        return self.master.children()

    def read_cpu_s(self) -> float:
        """Return the CPU time that the workers have used, without PostgreSQL's."""
        return sum(worker.cpu_times().user + worker.cpu_times().system for worker in self.list_workers())

    def read_memory_bytes(self) -> int:
        return sum(process.memory_info().rss for process in [self.master, *self.list_workers()])

    def wait_until_ready(self) -> None:
        # The port is already bound, so this request waits for the first worker.
        requests.get(f"{self.url}/health", timeout=START_TIMEOUT_S).raise_for_status()
        previous_cpu_s = None
        while (cpu_s := self.read_cpu_s()) != previous_cpu_s:
            previous_cpu_s = cpu_s
            time.sleep(IDLE_INTERVAL_S)


def build_environment(config: Config) -> dict[str, str]:
    return {
        "DATABASE_URL": config.database_url,
        "SECRET_KEY": config.secret_key,
        "DESCRIPTOR_KEY": config.descriptor_key,
        "PUBLIC_URL": config.public_url,
        "FILE_STORAGE_DIRECTORY": str(config.file_storage_directory),
        "MAIL_SERVER": config.mail_server,
        "MAIL_PORT": str(config.mail_port),
        "MAIL_USE_TLS": str(config.mail_use_tls),
        "MAIL_USERNAME": config.mail_username or "",
        "MAIL_PASSWORD": config.mail_password or "",
        "MAIL_DEFAULT_SENDER": config.mail_default_sender,
        "SMS_RELAY_URL": config.sms_relay_url or "",
        "PUSH_RELAY_URL": config.push_relay_url or "",
    }


@contextmanager
def run_gunicorn(
    config: Config, *, application: str = "crewpin.wsgi:app", log_file: IO[bytes] | None = None
) -> Iterator[RunningServer]:
    """Serve application with two workers on a free local port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        arguments = ["gunicorn", "--workers=2", f"--bind=fd://{listener.fileno()}", application]
        with _run_module(arguments, build_environment(config), log_file, [listener.fileno()]) as process:
            # Once only gunicorn holds the port, a failed start refuses connections.
            listener.close()
            server = RunningServer(port, psutil.Process(process.pid))
            server.wait_until_ready()
            yield server


@contextmanager
def run_job_process(config: Config, *, log_file: IO[bytes] | None = None) -> Iterator[subprocess.Popen[bytes]]:
    with _run_module(["flask", "--app=crewpin.wsgi", "run-jobs"], build_environment(config), log_file, []) as process:
        yield process


@contextmanager
def _run_module(
    arguments: Sequence[str], environment: Mapping[str, str], log_file: IO[bytes] | None, pass_fds: Sequence[int]
) -> Iterator[subprocess.Popen[bytes]]:
    process = subprocess.Popen(  # noqa: S603 - the arguments are constants of this module
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdout=log_file,
        stderr=log_file,
        pass_fds=pass_fds,
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_S)
        finally:
            process.kill()
