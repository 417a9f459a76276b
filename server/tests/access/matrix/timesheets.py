from tests.access.matrix.entry import Entry

READERS = "timesheets.submit timesheets.approve payroll.run"
REASON = {"reason": "Checked the gate log"}
WORKED_TIME = {"clockIn": "2027-02-23T12:00:00Z", "clockOut": "2027-02-23T20:00:00Z", "breakMin": 0}
RUN_QUERY = "from=2027-02-22&to=2027-02-28"

ENTRIES = [
    Entry("GET /timesheets", "worker", READERS),
    Entry("GET /timesheets?userId=$worker", "manager", READERS),
    Entry("GET /timesheets?eventId=$past_event", "manager", READERS),
    Entry("GET /timesheets/summary", "worker", "timesheets.submit"),
    Entry("GET /timesheets/$draft_timesheet", "worker", READERS),
    Entry("PATCH /timesheets/$draft_timesheet", "worker", "timesheets.submit", {"breakMin": 30}),
    Entry("POST /timesheets/$draft_timesheet/submit", "worker", "timesheets.submit timesheets.approve", {}),
    Entry("POST /timesheets", "manager", "timesheets.approve", {"shiftId": "$missed_shift", **WORKED_TIME, **REASON}),
    Entry("POST /timesheets/$submitted_timesheet/approve", "manager", "timesheets.approve", {}),
    Entry("POST /timesheets/$submitted_timesheet/reject", "manager", "timesheets.approve", REASON),
    Entry("POST /timesheets/$submitted_timesheet/adjust", "manager", "timesheets.approve", {"breakMin": 30, **REASON}),
    Entry(
        "POST /timesheets/$approved_timesheet/pay-adjustments", "manager", "timesheets.approve", {"hours": 1, **REASON}
    ),
    Entry("GET /timesheet-queue", "manager", "timesheets.approve"),
    Entry("GET /timesheet-queue?eventId=$past_event", "manager", "timesheets.approve"),
    Entry("GET /timesheet-queue/missing", "manager", "timesheets.approve"),
    Entry("GET /timesheet-queue/summary", "manager", "timesheets.approve"),
    Entry(
        "POST /timesheet-queue/approve",
        "manager",
        "timesheets.approve",
        {"timesheets": [{"id": "$submitted_timesheet", "version": 1}]},
        # Bulk approval skips what it cannot approve.
        out_of_scope_statuses=(200,),
    ),
    Entry(
        "POST /timesheet-queue/dismiss",
        "manager",
        "timesheets.approve",
        {"shiftId": "$missed_shift", "userId": "$colleague", **REASON},
    ),
    Entry("GET /pay-runs", "admin", "payroll.run"),
    Entry(f"GET /pay-runs/preview?{RUN_QUERY}", "admin", "payroll.run"),
    Entry(f"GET /pay-runs/preview/shifts?{RUN_QUERY}&state=to_be_paid", "admin", "payroll.run"),
    Entry("POST /pay-runs", "admin", "payroll.run", {"from": "2027-02-22", "to": "2027-02-28"}),
    Entry("GET /pay-runs/$pay_run", "admin", "payroll.run"),
    Entry("DELETE /pay-runs/$pay_run", "admin", "payroll.run"),
    Entry("POST /pay-runs/$pay_run/mark-paid", "admin", "payroll.run", {"paidAt": "2027-03-01"}),
    Entry("GET /pay-runs/$pay_run/pay-periods", "admin", "payroll.run"),
    Entry("GET /pay-runs/$pay_run/export", "admin", "payroll.run"),
    Entry("GET /pay-periods", "worker", "pay.view"),
    Entry("GET /pay-periods/summary", "worker", "pay.view"),
    Entry("GET /pay-periods/$pay_period", "worker", "pay.view payroll.run"),
    Entry("GET /pay-periods/$pay_period/payslip", "worker", "pay.view payroll.run"),
]
