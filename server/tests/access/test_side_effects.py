"""Runs every write of the matrix, and checks who receives its socket frames and notifications."""

from collections import defaultdict

import orjson
import pytest

from crewpin.core.permissions import Permission
from crewpin.notifications.models import Notification
from tests.access.matrix import ENTRIES
from tests.access.private_details import find_private_details
from tests.support.database import load_all
from tests.support.snapshots import read_all_rows, restore_rows


@pytest.fixture
def run_every_write(scenario, create_client, get_publications):
    """Run each write on the initial rows. Return the content of all frames and notifications, by recipient id."""

    def run():
        initial_rows = read_all_rows()
        content_by_user_id = defaultdict(bytes)
        for entry in (entry for entry in ENTRIES if entry.method != "GET"):
            entry.send_request(create_client(scenario.users[entry.caller]), scenario.ids)
            for frame in (frame for publication in get_publications() for frame in publication.frames):
                for user_id in frame.user_ids:
                    content_by_user_id[user_id] += frame.text.encode()
            for row in load_all(Notification):
                content_by_user_id[str(row.user_id)] += orjson.dumps([row.title, row.body, row.data])
            restore_rows({**initial_rows, "publications": []})
        return content_by_user_id

    return run


def test_outsiders_receive_no_private_record(scenario, outsiders, run_every_write):
    content_by_user_id = run_every_write()

    leaks = {name: scenario.find_private_ids(content_by_user_id[str(user.id)]) for name, user in outsiders.items()}
    assert leaks == {name: [] for name in outsiders}
    assert scenario.find_private_ids(content_by_user_id[scenario.ids["manager"]])


def test_own_client_receives_no_rate_amount_or_contact_detail(scenario, create_client_user, run_every_write):
    client_user = create_client_user(org_id=scenario.shared_ids["client_org"], permissions=list(Permission))

    content = run_every_write()[str(client_user.id)]

    assert (b"data.changed" in content, find_private_details(content)) == (True, [])
