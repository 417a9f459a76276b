from datetime import timedelta

import pytest
from sqlalchemy import func, update

from crewpin.core.database import db
from crewpin.core.deferred import defer_call, get_deferred_calls
from crewpin.core.realtime import Publication, publish_data_changed, purge_publications
from tests.support.database import count_rows
from tests.support.waiting import wait_until


def publish_shifts_changed(user_id):
    publish_data_changed([user_id], ["Shifts"])


def raise_error():
    raise RuntimeError("Deliberate failure")


def test_data_changed_carries_the_id_and_the_row(create_user, get_frames):
    user = create_user()

    publish_data_changed([user.id], ["Users"], row_id=user.id, row={"name": "Maya"})
    db.session.commit()

    assert get_frames(user)[0]["data"] == {"tags": ["Users"], "id": str(user.id), "row": {"name": "Maya"}}


def test_rollback_publishes_nothing(create_user, get_frames):
    user = create_user()

    publish_shifts_changed(user.id)
    db.session.rollback()

    assert get_frames(user) == []


@pytest.mark.parametrize(("age_s", "remaining_count"), [(60, 1), (121, 0)])
def test_purge_removes_only_old_publications(create_user, clock, age_s, remaining_count):
    publish_shifts_changed(create_user().id)
    db.session.execute(update(Publication).values(created_at=func.now() - timedelta(seconds=age_s)))

    purge_publications(clock.now)

    assert count_rows(Publication) == remaining_count


def test_equal_deferred_calls_run_once(create_user, get_frames):
    user = create_user()

    for _ in range(3):
        defer_call(publish_shifts_changed, user.id)
        db.session.commit()

    assert len(get_frames(user)) == 1


def test_deferred_call_waits_for_the_commit(create_user, get_frames):
    user = create_user()

    defer_call(publish_shifts_changed, user.id)

    assert get_frames(user) == []


def test_failing_deferred_call_does_not_stop_the_next(create_user, get_frames):
    user = create_user()

    defer_call(raise_error)
    defer_call(publish_shifts_changed, user.id)
    db.session.commit()

    assert len(get_frames(user)) == 1


def test_timer_runs_deferred_calls(create_user, monkeypatch):
    monkeypatch.setattr(get_deferred_calls(), "delay_s", 0)

    defer_call(publish_shifts_changed, create_user().id)
    db.session.commit()

    assert wait_until(lambda: count_rows(Publication)) == 1
