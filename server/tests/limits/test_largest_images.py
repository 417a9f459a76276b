"""The memory that real workers need for images of exactly 100 megapixels."""

from concurrent.futures import ThreadPoolExecutor

import pytest
import requests

from benchmarks.harness.memory import track_memory_growth
from tests.limits import bombs
from tests.support.waiting import TIMEOUT_S

# Four bytes per pixel.
DECODED_IMAGE_MB = 400


@pytest.fixture(scope="module")
def transparent_png():
    return bombs.build_blank_png(10_000, 10_000, is_transparent=True)


@pytest.fixture
def upload_concurrently(live_server, admin_client):
    """Upload content four times at once, and return the statuses."""

    def upload(content):
        headers = {"Authorization": f"Bearer {admin_client.token}"}
        files = {"file": ("scan.png", content)}
        return requests.post(
            f"{live_server.url}/files", headers=headers, files=files, timeout=TIMEOUT_S * 4
        ).status_code

    def upload_all(content):
        with ThreadPoolExecutor(4) as executor:
            return set(executor.map(upload, [content] * 4))

    return upload_all


def test_workers_hold_one_decoded_image_at_a_time(live_server, upload_concurrently, transparent_png):
    with track_memory_growth(live_server) as memory:
        statuses = upload_concurrently(transparent_png)

    assert statuses == {201}
    assert memory.peak_mb < DECODED_IMAGE_MB * 1.75


def test_damaged_image_is_freed_with_its_refusal(live_server, upload_concurrently, transparent_png):
    initial_bytes = live_server.read_memory_bytes()

    statuses = upload_concurrently(transparent_png[:-2000])

    assert statuses == {415}
    assert (live_server.read_memory_bytes() - initial_bytes) / 1_000_000 < DECODED_IMAGE_MB / 2
