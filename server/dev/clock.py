"""A clock that developers and end-to-end tests can move."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

from flask import Blueprint, Response, jsonify, request
from marshmallow import fields, validate

from crewpin.core.access import allow_anonymous
from crewpin.core.blueprint import RequestParser
from crewpin.core.dependencies import read_system_clock
from crewpin.core.schemas import Schema

MAX_OFFSET_S = 10 * 366 * 24 * 3600


class ClockRequestSchema(Schema):
    offset_seconds = fields.Float(required=True, validate=validate.Range(-MAX_OFFSET_S, MAX_OFFSET_S))


@dataclass(frozen=True)
class OffsetClock:
    """The system time plus an offset, which is kept in a file so that the workers and the job process agree."""

    offset_file: Path

    def __call__(self) -> datetime:
        offset_s = float(self.offset_file.read_text()) if self.offset_file.exists() else 0
        return read_system_clock() + timedelta(seconds=offset_s)

    def set_offset(self, offset_s: float) -> None:
        # The rename is atomic, so another process never reads a partial file.
        temporary_file = self.offset_file.with_suffix(f".{uuid4().hex}")
        temporary_file.write_text(str(offset_s))
        temporary_file.replace(self.offset_file)


def create_clock_blueprint(clock: OffsetClock) -> Blueprint:
    blueprint = Blueprint("dev_clock", __name__)

    @blueprint.post("/dev/clock")
    @allow_anonymous
    def set_clock_offset() -> Response:
        """offsetSeconds is relative to the system time, so 0 resets the clock."""
        clock.set_offset(RequestParser().parse(ClockRequestSchema(), request)["offset_seconds"])
        return jsonify(now=clock())

    return blueprint
