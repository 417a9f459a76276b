import pytest

from crewpin.core.database import db
from crewpin.sockets.tickets import (
    InvalidSocketTicketError,
    SocketTicket,
    filter_live_session_ids,
    purge_socket_tickets,
    redeem_ticket,
)
from tests.support.database import count_rows


@pytest.fixture
def client(create_client, create_user):
    return create_client(create_user())


@pytest.fixture
def token(client):
    return client.post("/auth/socket-tickets").json["token"]


def test_ticket_is_valid_before_30_seconds(client, token, clock):
    clock.advance(seconds=29)

    assert redeem_ticket(token, now=clock.now).session_id == client.session_id


def test_ticket_expires_at_30_seconds(token, clock):
    clock.advance(seconds=30)

    with pytest.raises(InvalidSocketTicketError):
        redeem_ticket(token, now=clock.now)


def test_ticket_works_once(token, clock):
    redeem_ticket(token, now=clock.now)

    with pytest.raises(InvalidSocketTicketError):
        redeem_ticket(token, now=clock.now)


@pytest.mark.parametrize(("elapsed_s", "remaining_count"), [(29, 1), (30, 0)])
def test_purge_removes_only_expired_tickets(token, clock, elapsed_s, remaining_count):
    clock.advance(seconds=elapsed_s)

    purge_socket_tickets(clock.now)
    db.session.commit()

    assert count_rows(SocketTicket) == remaining_count


@pytest.mark.parametrize(("elapsed_days", "live_count"), [(89, 1), (90, 0)])
def test_expired_session_is_not_live(client, clock, elapsed_days, live_count):
    clock.advance(days=elapsed_days)

    assert len(filter_live_session_ids([client.session_id], now=clock.now)) == live_count
