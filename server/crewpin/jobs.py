"""Every periodic job, and the command that runs them."""

from datetime import timedelta

import click
from flask.cli import ScriptInfo, pass_script_info

from crewpin.core.jobs import Job, run_jobs_until_stopped
from crewpin.core.realtime import purge_publications
from crewpin.notifications.inbox import purge_notifications
from crewpin.timesheets.jobs import send_timesheet_reminders

JOBS = [
    Job(purge_publications, interval=timedelta(minutes=1)),
    Job(purge_notifications, interval=timedelta(hours=1)),
    Job(send_timesheet_reminders, interval=timedelta(minutes=10)),
]


@click.command("run-jobs")
@pass_script_info
def run_jobs(script_info: ScriptInfo) -> None:
    """Send mail, SMS and pushes and run the periodic jobs, until SIGINT or SIGTERM."""
    run_jobs_until_stopped(script_info.load_app(), JOBS)
