"""The development entry point: the real application with recorders for senders, a movable clock and CORS."""

import logging
import os
from datetime import timedelta
from pathlib import Path

from flask_cors import CORS

from crewpin.app import create_app
from crewpin.config import load_config
from crewpin.core.dependencies import Dependencies
from crewpin.core.jobs import Job
from crewpin.jobs import JOBS
from crewpin.migration_commands import init_migrations
from dev.clock import OffsetClock, create_clock_blueprint
from dev.commands import prepare_database
from dev.databases import DEFAULT_DATABASE_URL
from dev.delivery_routes import create_delivery_blueprint
from dev.demo.tracking import move_demo_crew
from dev.recorders import DeliveryRecorder

STATE_DIRECTORY = Path(os.environ.get("DEV_STATE_DIRECTORY") or Path(__file__).parents[2] / ".dev-state")
DEFAULT_SETTINGS = {
    "DATABASE_URL": DEFAULT_DATABASE_URL,
    "SECRET_KEY": "0" * 64,
    "DESCRIPTOR_KEY": "1" * 64,
    "PUBLIC_URL": "http://localhost:5001",
    "FILE_STORAGE_DIRECTORY": str(STATE_DIRECTORY / "files"),
    "MAIL_SERVER": "localhost",
    "MAIL_DEFAULT_SENDER": "Crewpin <no-reply@crewpin.example>",
}

logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
for logger_name in ("crewpin", "dev"):
    logging.getLogger(logger_name).setLevel(logging.INFO)

STATE_DIRECTORY.mkdir(parents=True, exist_ok=True)
clock = OffsetClock(STATE_DIRECTORY / "clock-offset")
recorder = DeliveryRecorder(STATE_DIRECTORY / "deliveries.jsonl")

app = create_app(
    load_config({**DEFAULT_SETTINGS, **os.environ}),
    Dependencies(clock=clock, mail_sender=recorder, sms_sender=recorder, push_sender=recorder),
)
init_migrations(app)
app.register_blueprint(create_clock_blueprint(clock))
app.register_blueprint(create_delivery_blueprint(recorder))
app.cli.add_command(prepare_database)
JOBS.append(Job(move_demo_crew, interval=timedelta(seconds=30)))
# Only the preview is a browser, and it is served from another port of this machine.
CORS(app, origins=[r"http://(localhost|127\.0\.0\.1)(:\d+)?$"], expose_headers=["Content-Disposition"], max_age=600)
