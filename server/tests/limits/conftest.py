import sys

import psutil
import pytest
import requests

from crewpin.core.limits import MEBIBYTE
from tests.support.waiting import TIMEOUT_S

MEMORY_HEADROOM_BYTES = 128 * MEBIBYTE
# CPU time, so that other load on the machine does not count.
MAX_REFUSAL_CPU_S = 5


@pytest.fixture
def capped_server(live_server):
    """An allocation beyond MEMORY_HEADROOM_BYTES raises MemoryError in a worker. Only Linux can set that cap."""
    if sys.platform == "linux":
        for worker in live_server.list_workers():
            cap_bytes = worker.memory_info().data + MEMORY_HEADROOM_BYTES
            worker.rlimit(psutil.RLIMIT_DATA, (cap_bytes, psutil.RLIM_INFINITY))
    return live_server


@pytest.fixture
def send_request(capped_server, admin_client):
    """Send a request as an admin, and fail if it costs the workers more than MAX_REFUSAL_CPU_S."""

    def send(method, path, *, content_type=None, **options):
        headers = {"Authorization": f"Bearer {admin_client.token}", "Content-Type": content_type}
        initial_cpu_s = capped_server.read_cpu_s()
        response = requests.request(method, capped_server.url + path, headers=headers, timeout=TIMEOUT_S * 4, **options)
        assert capped_server.read_cpu_s() - initial_cpu_s < MAX_REFUSAL_CPU_S
        return response

    return send
