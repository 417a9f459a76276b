from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, update

from crewpin.core.database import db
from crewpin.core.outbox import DeliveryChannel, OutboxMessage, Push, enqueue_mail, enqueue_pushes, enqueue_sms
from crewpin.core.outbox_delivery import THREAD_COUNTS, compute_retry_delay
from crewpin.core.realtime import Publication
from crewpin.core.senders import RelaySmsSender
from dev.processes import run_job_process
from tests.support.database import count_rows, load_all, save
from tests.support.waiting import wait_until


def commit_sms():
    enqueue_sms(to="+447700900123", text="123456")
    db.session.commit()


def commit_pushes(count):
    push = Push(session_id=uuid4(), token="abc", platform="ios", title="Title", body="Body", data={})
    enqueue_pushes([replace(push, token=str(index)) for index in range(count)])
    db.session.commit()


def update_messages(**values):
    db.session.execute(update(OutboxMessage).values(**values))
    db.session.commit()


@pytest.fixture
def failing_sms_relay(app, dependencies, relay, monkeypatch):
    relay.status = 503
    relay_dependencies = replace(dependencies, sms_sender=RelaySmsSender(relay.url))
    monkeypatch.setitem(app.extensions, "crewpin.dependencies", relay_dependencies)
    return relay


@pytest.fixture
def job_config(app, config, relay, smtp_server):
    return replace(
        config, push_relay_url=relay.url, mail_server="127.0.0.1", mail_port=smtp_server.port, mail_use_tls=False
    )


def test_sent_message_is_erased(deliver_outbox):
    commit_sms()

    assert [delivery.text for delivery in deliver_outbox()] == ["123456"]
    assert count_rows(OutboxMessage) == 0


def test_rollback_sends_nothing(deliver_outbox):
    enqueue_sms(to="+447700900123", text="123456")
    db.session.rollback()

    assert deliver_outbox() == []


def test_failed_message_waits_for_its_retry_time(failing_sms_relay, deliver_outbox):
    commit_sms()

    deliver_outbox()

    assert len(failing_sms_relay.payloads) == 1
    assert [message.attempt_count for message in load_all(OutboxMessage)] == [1]


def test_failed_message_is_sent_once_the_relay_recovers(failing_sms_relay, deliver_outbox):
    commit_sms()
    deliver_outbox()
    failing_sms_relay.status = 200
    update_messages(next_attempt_at=func.now())

    deliver_outbox()

    assert len(failing_sms_relay.payloads) == 2
    assert count_rows(OutboxMessage) == 0


def test_retry_delay_doubles_up_to_five_minutes():
    assert [compute_retry_delay(count).total_seconds() for count in (1, 2, 8, 9, 900)] == [2, 4, 256, 300, 300]


@pytest.mark.parametrize(("age_s", "sent_count"), [(240, 1), (301, 0)])
def test_expired_sms_is_erased_unsent(deliver_outbox, age_s, sent_count):
    commit_sms()
    update_messages(created_at=func.now() - timedelta(seconds=age_s))

    assert len(deliver_outbox()) == sent_count
    assert count_rows(OutboxMessage) == 0


def test_job_process_sends_each_push_once(job_config, relay):
    with run_job_process(job_config):
        commit_pushes(40)
        wait_until(lambda: count_rows(OutboxMessage) == 0)

    assert sorted(int(payload["token"]) for payload in relay.payloads) == list(range(40))


def test_unresponsive_push_relay_does_not_delay_mail(job_config, relay, smtp_server):
    relay.is_responding.clear()
    commit_pushes(100)

    with run_job_process(job_config):
        wait_until(lambda: len(relay.payloads) >= THREAD_COUNTS[DeliveryChannel.PUSH])
        enqueue_mail(to="maya@example.com", subject="Reset", text="Text", html="<p>Text</p>")
        db.session.commit()
        wait_until(lambda: smtp_server.handler.messages)

        assert count_rows(OutboxMessage, OutboxMessage.attempt_count > 0) == 0


def test_push_survives_a_killed_job_process(job_config, relay):
    relay.is_responding.clear()
    commit_pushes(1)
    with run_job_process(job_config) as process:
        wait_until(lambda: relay.payloads)
        process.kill()
    relay.is_responding.set()

    with run_job_process(job_config):
        wait_until(lambda: count_rows(OutboxMessage) == 0)

    assert len(relay.payloads) == 2


def test_job_process_runs_jobs_at_start_and_stops_on_sigterm(job_config):
    save(Publication(content="{}", created_at=func.now() - timedelta(hours=1)))

    with run_job_process(job_config) as process:
        wait_until(lambda: count_rows(Publication) == 0)

    assert process.returncode == 0
