"""Tells open screens that an event or its shifts have changed."""

from collections.abc import Iterable
from uuid import UUID

from crewpin.core.deferred import defer_call
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.scheduling.scope import list_event_viewer_ids

EVENT_TAGS = ["Events", "Roster", "Staffing", "ClockEvents", "Dashboard", "LiveLocations"]
# A shift also decides who is in the event's team thread.
WORKER_TAGS = ["Shifts", "Threads"]


def publish_event_change(event_id: UUID, worker_ids: Iterable[UUID | None] = ()) -> None:
    """Publish to everyone who oversees the event, and to worker_ids, whose own shifts changed."""
    defer_call(_publish_to_event_viewers, event_id)
    user_ids = {worker_id for worker_id in worker_ids if worker_id is not None}
    if user_ids:
        publish_data_changed(user_ids, tags=WORKER_TAGS)


def _publish_to_event_viewers(event_id: UUID) -> None:
    publish_data_changed(list_event_viewer_ids(event_id, Permission.EVENTS_VIEW), tags=EVENT_TAGS)


def publish_scope_change(event_id: UUID) -> None:
    """Call it before the event's client or managers change, so that those who lose the event are told too."""
    publish_data_changed(list_event_viewer_ids(event_id, Permission.EVENTS_VIEW), tags=[*EVENT_TAGS, "Threads"])
