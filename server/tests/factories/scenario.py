"""An agency with a record of every kind, for the checks that call every route."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import pytest

from crewpin.users.models import User
from tests.factories.files import upload_pdf, upload_photo

WORKER_EMAIL = "maya.rossi@example.com"
WORKER_PHONE = "+12125550142"


@dataclass(frozen=True)
class Scenario:
    users: dict[str, User]
    # Records of the whole agency, which a permission alone makes visible.
    shared_ids: dict[str, str]
    # Records of one event or one person.
    private_ids: dict[str, str]

    @property
    def ids(self):
        user_ids = {name: str(user.id) for name, user in self.users.items()}
        return {**user_ids, **self.shared_ids, **self.private_ids, "new_id": str(uuid4())}

    def find_private_ids(self, content):
        return [name for name, value in self.private_ids.items() if value.encode() in content]


@pytest.fixture
def scenario_users(create_user, create_manager, create_admin, create_client_user, enrol_face):
    return {
        "worker": enrol_face(create_user(email=WORKER_EMAIL, phone=WORKER_PHONE)),
        "colleague": enrol_face(create_user()),
        "unbooked_worker": create_user(),
        "invitee": create_user(password_hash=None),
        "leaver": create_user(),
        "manager": create_manager(),
        "admin": create_admin(),
        "client_user": create_client_user(),
    }


@pytest.fixture
def shared_records(scenario_users, create_venue, create_position, create_role, create_shift, create_training_module):
    return {
        "venue": create_venue(),
        "position": create_position(members=[scenario_users["worker"]]),
        "role": create_role(),
        "module": create_training_module(question_count=1),
        "unassigned_module": create_training_module(title="Allergens"),
        "claimable_shift": create_shift(claimable=True),
    }


@pytest.fixture
def event_records(scenario_users, create_event, create_shift, create_timesheet, clock):
    """The manager runs three events of the client: one that ended, one that is starting, and one next week."""
    worker, colleague = scenario_users["worker"], scenario_users["colleague"]
    owners = {"managers": [scenario_users["manager"]], "org_id": scenario_users["client_user"].org_id}
    past_event = create_event(start=clock.now - timedelta(days=6), **owners)
    event = create_event(**owners)
    future_event = create_event(start=clock.now + timedelta(days=7), **owners)

    def create_past_timesheet(day_index, status):
        start = past_event.start + timedelta(days=day_index)
        return create_timesheet(user=worker, event=past_event, start=start, status=status)

    return {
        "past_event": past_event,
        "event": event,
        "future_event": future_event,
        "missed_shift": create_shift(event=past_event, user=colleague),
        "no_show_shift": create_shift(event=past_event, user=scenario_users["leaver"], no_show_at=past_event.end),
        "started_shift": create_shift(event=event, user=worker),
        "starting_shift": create_shift(event=event, user=colleague),
        "open_shift": create_shift(event=event),
        "future_shift": create_shift(event=future_event, user=worker),
        "paid_timesheet": create_past_timesheet(0, "approved"),
        "approved_timesheet": create_past_timesheet(1, "approved"),
        "submitted_timesheet": create_past_timesheet(2, "submitted"),
        "draft_timesheet": create_past_timesheet(3, "draft"),
    }


@pytest.fixture
def activity_ids(scenario_users, event_records, create_client, clock_in, build_point, build_message):
    """Ids of the records that the users create through the API."""
    worker, manager, admin = (create_client(scenario_users[name]) for name in ("worker", "manager", "admin"))
    event_id, shift = str(event_records["event"].id), event_records["started_shift"]
    ids = {"file": upload_pdf(worker), "unused_file": upload_pdf(worker), "photo": upload_photo(manager)}

    ids["clock_event"] = clock_in(worker, shift, descriptor=None).json["id"]
    worker.post("/travel-points", json={"shiftId": str(shift.id), "points": [build_point()]})
    direct_thread = {"type": "direct", "memberIds": [str(scenario_users["manager"].id)]}
    ids["direct_thread"] = worker.post("/threads", json=direct_thread).json["id"]
    ids["message"] = manager.post(f"/threads/{event_id}/messages", json=build_message()).json["id"]
    ids["notification"] = worker.get("/notifications").json["items"][0]["id"]

    certification = {"name": "First aid", "fileRef": ids["file"], "expiresAt": "2028-01-01"}
    ids["certification"] = worker.post("/certifications", json=certification).json["id"]
    ids["document"] = worker.post("/documents", json={"type": "Passport", "fileRef": upload_pdf(worker)}).json["id"]
    incident = {"eventId": event_id, "severity": "low", "description": "Broken glass"}
    ids["incident"] = manager.post("/incidents", json={**incident, "photoRefs": [ids["photo"]]}).json["id"]
    ids["resolved_incident"] = manager.post("/incidents", json=incident).json["id"]
    manager.post(f"/incidents/{ids['resolved_incident']}/resolve", json={})

    work_date = event_records["paid_timesheet"].work_date.isoformat()
    ids["pay_run"] = admin.post("/pay-runs", json={"from": work_date, "to": work_date}).json["id"]
    ids["pay_period"] = admin.get(f"/pay-runs/{ids['pay_run']}/pay-periods").json["items"][0]["id"]
    ids["deletion_request"] = create_client(scenario_users["leaver"]).post("/deletion-requests").json["id"]
    return ids


@pytest.fixture
def scenario(scenario_users, shared_records, event_records, activity_ids, create_training_assignment):
    assignment = create_training_assignment(scenario_users["worker"], module=shared_records["module"])
    return Scenario(
        users=scenario_users,
        shared_ids={**_get_ids(shared_records), "client_org": str(scenario_users["client_user"].org_id)},
        private_ids={**_get_ids(event_records), **activity_ids, "assignment": str(assignment.id)},
    )


def _get_ids(records):
    return {name: str(record.id) for name, record in records.items()}
