"""Runs periodic jobs and the outbox in the job process."""

import logging
import signal
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from crewpin.core.database import db
from crewpin.core.dependencies import get_now
from crewpin.core.outbox_delivery import start_outbox_delivery

logger = logging.getLogger(__name__)

JOB_THREAD_COUNT = 2
STOP_SIGNALS = {signal.SIGINT, signal.SIGTERM}


@dataclass(frozen=True)
class Job:
    """`function(now)` runs at start and then every `interval`. It must be idempotent."""

    function: Callable[[datetime], object]
    interval: timedelta


def run_job(app: Flask, job: Job) -> None:
    with app.app_context():
        job.function(get_now())
        db.session.commit()


def run_jobs_until_stopped(app: Flask, jobs: Iterable[Job]) -> None:
    """Block until SIGINT or SIGTERM, then wait for the jobs that are running."""
    # Threads inherit the mask, so only sigwait receives these signals.
    signal.pthread_sigmask(signal.SIG_BLOCK, STOP_SIGNALS)
    # APScheduler logs every run at INFO.
    logging.getLogger("apscheduler").setLevel(logging.WARNING)
    scheduler = BackgroundScheduler(
        executors={"default": ThreadPoolExecutor(JOB_THREAD_COUNT)},
        job_defaults={"coalesce": True, "misfire_grace_time": None},
        timezone=UTC,
    )
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job),
            name=job.function.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    start_outbox_delivery(app)
    scheduler.start()
    logger.info("Job process started")
    signal.sigwait(STOP_SIGNALS)
    scheduler.shutdown()
