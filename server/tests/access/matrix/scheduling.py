from tests.access.matrix.entry import Entry
from tests.factories.scheduling import build_fix

NOW = "2027-03-01T12:00:00Z"
TIMES = {"start": "2027-03-08T09:00", "end": "2027-03-08T15:00"}
VENUE = {"name": "Dockside Hall", "lat": 51.5, "lng": 0.02, "timeZone": "Europe/London"}
EVENT = {"orgId": "$client_org", "venueId": "$venue", "name": "Winter Gala", "managerIds": ["$manager"], **TIMES}
SHIFT = {"eventId": "$future_event", "role": "Steward", "rateCents": 1500, **TIMES}
SLOT = {"shiftId": "$open_shift", "userId": "$unbooked_worker"}
CLOCK_IN = {"id": "$new_id", "shiftId": "$starting_shift", "type": "in", "at": NOW, "offline": False}
POINTS = {"shiftId": "$started_shift", "points": [{"at": NOW, **build_fix()}]}
REASON = {"reason": "Checked at the gate"}
BATCH = {"ids": ["$clock_event"]}
CLOCK_PERMISSIONS = "shifts.view attendance.confirm"
POSITION_READERS = "events.manage shifts.manage training.manage"

_PLANNING_ENTRIES = [
    Entry("GET /venues", "manager", "events.manage shifts.manage"),
    Entry("GET /venues/$venue", "manager", "events.manage shifts.manage"),
    Entry("POST /venues", "admin", "events.manage", VENUE),
    Entry("PATCH /venues/$venue", "admin", "events.manage", {"name": "West Hall"}),
    Entry("DELETE /venues/$venue", "admin", "events.manage"),
    Entry("GET /positions", "manager", POSITION_READERS),
    Entry("GET /positions/$position", "manager", POSITION_READERS),
    Entry("GET /positions/$position/workers", "manager", POSITION_READERS),
    Entry("POST /positions", "admin", "events.manage", {"name": "Steward", "defaultRateCents": 1500}),
    Entry("PATCH /positions/$position", "admin", "events.manage", {"name": "Runner"}),
    Entry("DELETE /positions/$position", "admin", "events.manage"),
    Entry("PUT /positions/$position/members/$colleague", "admin", "events.manage"),
    Entry("DELETE /positions/$position/members/$worker", "admin", "events.manage"),
    Entry("GET /positions/$position/requirements", "manager", "events.manage shifts.manage"),
    Entry(
        "PUT /positions/$position/requirements",
        "admin",
        "events.manage",
        {"certificationNames": ["First aid"], "moduleIds": ["$module"]},
    ),
    Entry("GET /events", "manager", "events.view"),
    Entry("GET /events?period=past", "manager", "events.view"),
    Entry("GET /events/$event", "manager", "events.view"),
    Entry("GET /event-options", "admin", "events.manage"),
    Entry("POST /events", "admin", "events.manage", EVENT),
    Entry("PATCH /events/$future_event", "admin", "events.manage", {"name": "Spring Gala"}),
    Entry("POST /events/$future_event/cancel", "admin", "events.manage"),
    Entry("POST /events/$future_event/duplicate", "admin", "events.manage", {"date": "2027-04-01"}),
]

_STAFFING_ENTRIES = [
    Entry("POST /shifts", "manager", "shifts.manage", SHIFT),
    Entry("PATCH /shifts/$future_shift", "manager", "shifts.manage", {"rateCents": 1600}),
    Entry("POST /shifts/$future_shift/cancel", "manager", "shifts.manage"),
    Entry("POST /shifts/$starting_shift/replace", "manager", "shifts.manage", {"userId": "$unbooked_worker"}),
    Entry("GET /shifts/$open_shift/candidates", "manager", "shifts.manage"),
    Entry("PATCH /events/$event/shifts", "manager", "shifts.manage", {"shiftIds": ["$open_shift"], "role": "Host"}),
    Entry("POST /events/$event/shifts/cancel", "manager", "shifts.manage", {"shiftIds": ["$open_shift"]}),
    Entry("POST /events/$event/assignments", "manager", "shifts.manage", {"assignments": [SLOT]}),
    Entry("POST /events/$event/walk-ins", "manager", "shifts.manage", SLOT),
    Entry("GET /events/$event/proposals", "manager", "shifts.manage"),
    Entry("GET /events/$event/readiness", "manager", "shifts.manage"),
    Entry("POST /events/$future_event/confirmation-reminders", "manager", "shifts.manage"),
    Entry("GET /shifts", "worker", "shifts.view"),
    Entry("GET /shifts?period=past", "worker", "shifts.view"),
    Entry("GET /shifts?period=open", "unbooked_worker", "shifts.view"),
    Entry("GET /shifts/$future_shift", "worker", "shifts.view shifts.manage"),
    Entry("GET /shifts/$open_shift", "manager", "shifts.view shifts.manage"),
    Entry("POST /shifts/$claimable_shift/claim", "unbooked_worker", "shifts.view", {}),
    Entry("POST /shifts/$future_shift/confirm", "worker", "shifts.view"),
    Entry("POST /shifts/$future_shift/release", "worker", "shifts.view", REASON),
    Entry("POST /shifts/$starting_shift/on-the-way", "colleague", "shifts.view"),
    Entry("GET /unavailable-dates", "worker", "shifts.view"),
    Entry("PUT /unavailable-dates", "worker", "shifts.view", {"dates": ["2027-03-20"]}),
]

_ATTENDANCE_ENTRIES = [
    # Clocking oneself in needs shifts.view, so attendance.confirm alone gets 403.
    *(
        Entry("POST /clock-events", "colleague", CLOCK_PERMISSIONS, body, out_of_scope_statuses=(403, 404))
        for body in (CLOCK_IN, {**CLOCK_IN, "offline": True})
    ),
    Entry("GET /clock-events/pending", "manager", "attendance.confirm"),
    Entry("GET /clock-events/pending?eventId=$event", "manager", "attendance.confirm"),
    Entry("GET /shifts/$started_shift/clock-events", "manager", "events.view shifts.view"),
    Entry("POST /clock-events/$clock_event/confirm", "manager", "attendance.confirm"),
    Entry("POST /clock-events/$clock_event/reject", "manager", "attendance.confirm", REASON),
    # A bulk review skips what the caller may not review.
    Entry("POST /clock-events/confirm", "manager", "attendance.confirm", BATCH, out_of_scope_statuses=(200,)),
    Entry("POST /clock-events/reject", "manager", "attendance.confirm", BATCH | REASON, out_of_scope_statuses=(200,)),
    Entry("POST /shifts/$missed_shift/no-show", "manager", "attendance.confirm"),
    Entry("DELETE /shifts/$no_show_shift/no-show", "manager", "attendance.confirm"),
    Entry("GET /events/$event/roster", "manager", "events.view"),
    Entry("GET /dashboard", "admin", "dashboard.view"),
    Entry("GET /dashboard/clocked-in", "admin", "dashboard.view"),
    Entry("GET /dashboard/unfilled", "admin", "dashboard.view"),
    Entry("POST /travel-points", "worker", "shifts.view", POINTS),
    Entry("POST /shifts/$started_shift/tracking-status", "worker", "shifts.view", {"status": "unavailable"}),
    Entry("GET /shifts/$started_shift/travel-points", "worker"),
    Entry("GET /travel-history", "worker"),
    Entry("GET /live-locations", "manager", "map.view"),
    Entry("GET /live-locations?eventId=$event", "manager", "map.view"),
]

ENTRIES = [*_PLANNING_ENTRIES, *_STAFFING_ENTRIES, *_ATTENDANCE_ENTRIES]
