import json
from datetime import timedelta

from crewpin.core.database import db
from crewpin.core.dependencies import read_system_clock
from dev.clock import OffsetClock
from dev.demo.seed import seed_demo_data
from dev.demo.users import LOGINS_FILE


def test_every_demo_login_reaches_face_enrolment(clock, log_in):
    seed_demo_data(now=clock.now)
    db.session.commit()

    logins = json.loads(LOGINS_FILE.read_text(encoding="utf-8")).values()

    assert [log_in(each["email"], each["password"]).json["faceStep"] for each in logins] == ["enrol"] * 4


def test_clock_offset_is_shared_through_its_file(tmp_path):
    OffsetClock(tmp_path / "offset").set_offset(3600)

    offset = OffsetClock(tmp_path / "offset")() - read_system_clock()

    assert round(offset / timedelta(minutes=1)) == 60
