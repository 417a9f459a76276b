"""Every periodic job, and the command that runs them."""

from datetime import timedelta

import click
from flask.cli import ScriptInfo, pass_script_info

from crewpin.administration.deletions import send_deletion_reminders
from crewpin.attendance import jobs as attendance_jobs
from crewpin.auth.retention import delete_expired_credentials
from crewpin.core.jobs import Job, run_jobs_until_stopped
from crewpin.core.rate_limits import delete_expired_rate_limit_hits
from crewpin.core.realtime import purge_publications
from crewpin.diagnostics.service import delete_expired_error_reports
from crewpin.documents.jobs import send_expiry_reminders
from crewpin.files.references import purge_files
from crewpin.notifications.inbox import purge_notifications
from crewpin.sockets.tickets import purge_socket_tickets
from crewpin.staffing.requirements import warn_of_lapsed_requirements
from crewpin.timesheets.jobs import send_timesheet_reminders
from crewpin.tracking.history import purge_travel_points
from crewpin.training.jobs import assign_required_training, send_training_reminders

JOBS = [
    Job(attendance_jobs.close_overdue_shifts, interval=attendance_jobs.JOB_INTERVAL),
    Job(attendance_jobs.publish_shift_starts, interval=attendance_jobs.JOB_INTERVAL),
    Job(attendance_jobs.send_clock_out_reminders, interval=attendance_jobs.JOB_INTERVAL),
    Job(attendance_jobs.send_late_arrival_notices, interval=attendance_jobs.JOB_INTERVAL),
    Job(send_deletion_reminders, interval=timedelta(hours=1)),
    Job(delete_expired_credentials, interval=timedelta(hours=1)),
    Job(delete_expired_error_reports, interval=timedelta(hours=1)),
    Job(delete_expired_rate_limit_hits, interval=timedelta(hours=1)),
    Job(purge_publications, interval=timedelta(minutes=1)),
    Job(purge_socket_tickets, interval=timedelta(minutes=10)),
    Job(purge_travel_points, interval=timedelta(hours=1)),
    Job(purge_notifications, interval=timedelta(hours=1)),
    Job(send_timesheet_reminders, interval=timedelta(minutes=10)),
    Job(purge_files, interval=timedelta(hours=1)),
    Job(send_expiry_reminders, interval=timedelta(hours=1)),
    Job(assign_required_training, interval=timedelta(minutes=1)),
    Job(send_training_reminders, interval=timedelta(hours=1)),
    Job(warn_of_lapsed_requirements, interval=timedelta(hours=1)),
]


@click.command("run-jobs")
@pass_script_info
def run_jobs(script_info: ScriptInfo) -> None:
    """Send mail, SMS and pushes and run the periodic jobs, until SIGINT or SIGTERM."""
    run_jobs_until_stopped(script_info.load_app(), JOBS)
