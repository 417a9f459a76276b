"""Sends writes as the app's offline queue does: in order per user, and again after a 5xx or a lost connection."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass

import requests

from tests.support.waiting import TIMEOUT_S

THREAD_COUNT = 12
RETRY_DELAY_S = 0.2
RECOVERY_TIMEOUT_S = 120


@dataclass(frozen=True)
class Write:
    path: str
    token: str
    body: dict


class Load:
    def __init__(self, base_url):
        self.base_url = base_url
        self.acknowledged_writes = []
        self.failed_attempts = []

    @contextmanager
    def run_in_background(self, queues):
        """Send each queue of writes while the block runs, and wait for all of them after it."""
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            results = executor.map(self.send_queue, queues)
            try:
                yield
                list(results)
            finally:
                executor.shutdown(cancel_futures=True)

    def send_queue(self, writes):
        with requests.Session() as session:
            for write in writes:
                deadline = time.monotonic() + RECOVERY_TIMEOUT_S
                while not self._attempt_write(session, write):
                    assert time.monotonic() < deadline, f"POST {write.path} failed for {RECOVERY_TIMEOUT_S} s"
                    self.failed_attempts.append(write)
                    time.sleep(RETRY_DELAY_S)
                self.acknowledged_writes.append(write)

    def _attempt_write(self, session, write):
        headers = {"Authorization": f"Bearer {write.token}"}
        try:
            response = session.post(self.base_url + write.path, json=write.body, headers=headers, timeout=TIMEOUT_S)
        except requests.RequestException:
            return False
        if response.status_code == 503:
            return False
        # resend_too_soon means that an attempt whose response was lost has sent the code.
        assert response.ok or response.json()["code"] == "resend_too_soon", f"POST {write.path}: {response.text}"
        return True
