"""Positions, their default rates, and who can work each."""

from contextlib import AbstractContextManager
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.pagination import AnySelect
from crewpin.core.serialization import serialize_row
from crewpin.scheduling.assignment import SELECT_WORKER_IDS, lock_assignees
from crewpin.scheduling.enums import ShiftStatus
from crewpin.scheduling.errors import PositionInUseError, PositionNameTakenError, PositionNotFoundError
from crewpin.scheduling.models import Position, PositionMember, Shift
from crewpin.users.models import User
from crewpin.users.queries import IS_ACTIVE_USER, match_search_terms

SELECT_POSITIONS = select(
    Position.id,
    Position.name,
    Position.default_rate_cents,
    Position.is_open_to_all,
    select(func.count())
    .join_from(PositionMember, User)
    .where(PositionMember.position_id == Position.id, IS_ACTIVE_USER)
    .label("member_count"),
).order_by(Position.name, Position.id)


def get_position(position_id: UUID) -> Position:
    position = db.session.get(Position, position_id)
    if position is None:
        raise PositionNotFoundError(f"position_id={position_id}")
    return position


def load_position(position_id: UUID) -> JsonObject:
    row = db.session.execute(SELECT_POSITIONS.where(Position.id == position_id)).first()
    if row is None:
        raise PositionNotFoundError(f"position_id={position_id}")
    return serialize_row(row)


def create_position(values: JsonObject, *, actor: ActingUser, now: datetime) -> Position:
    position = Position(**values)
    with _refuse_duplicate_name():
        db.session.add(position)
    _audit_rate(position, old_rate_cents=None, actor=actor, now=now)
    return position


def update_position(position_id: UUID, values: JsonObject, *, actor: ActingUser, now: datetime) -> None:
    """A new default rate applies only to shifts that are created afterwards."""
    position = get_position(position_id)
    old_rate_cents = position.default_rate_cents
    with _refuse_duplicate_name():
        for name, value in values.items():
            setattr(position, name, value)
    if position.default_rate_cents != old_rate_cents:
        _audit_rate(position, old_rate_cents=old_rate_cents, actor=actor, now=now)


def _refuse_duplicate_name() -> AbstractContextManager[None]:
    return translate_constraint_errors({"uq_positions_name": PositionNameTakenError})


def _audit_rate(position: Position, *, old_rate_cents: int | None, actor: ActingUser, now: datetime) -> None:
    record_audit_entry(
        AuditAction.RATE_CHANGED,
        actor_id=actor.id,
        subject_id=position.id,
        subject_name=position.name,
        changes={"default_rate_cents": (old_rate_cents, position.default_rate_cents)},
        now=now,
    )


def delete_position(position_id: UUID, *, now: datetime) -> None:
    """Past shifts keep the position's name in their role."""
    position = get_position(position_id)
    is_in_use = exists().where(
        Shift.position_id == position_id, Shift.status.in_([ShiftStatus.OPEN, ShiftStatus.ASSIGNED]), Shift.end >= now
    )
    if db.session.scalar(select(is_in_use)):
        raise PositionInUseError(f"position_id={position_id}")
    db.session.delete(position)


def select_position_workers(position_id: UUID, *, search: str, is_members_only: bool) -> AnySelect:
    get_position(position_id)
    is_member = exists().where(PositionMember.position_id == position_id, PositionMember.user_id == User.id)
    query = SELECT_WORKER_IDS.add_columns(User.name, is_member.label("is_member"))
    query = query.where(match_search_terms(User.sort_name, search)).order_by(User.sort_name, User.id)
    return query.where(is_member) if is_members_only else query


def add_position_member(position_id: UUID, user_id: UUID) -> None:
    get_position(position_id)
    lock_assignees([user_id])
    db.session.execute(insert(PositionMember).values(position_id=position_id, user_id=user_id).on_conflict_do_nothing())


def remove_position_member(position_id: UUID, user_id: UUID) -> None:
    get_position(position_id)
    db.session.execute(
        delete(PositionMember).where(PositionMember.position_id == position_id, PositionMember.user_id == user_id)
    )
