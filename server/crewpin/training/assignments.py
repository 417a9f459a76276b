from collections.abc import Collection, Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, literal, or_, select, true
from sqlalchemy.dialects.postgresql import insert

from crewpin.core.access import ActingUser
from crewpin.core.bulk import match_any_id
from crewpin.core.database import db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import Notice, send_notices
from crewpin.scheduling.assignment import SELECT_WORKER_IDS
from crewpin.scheduling.models import Position, PositionMember
from crewpin.training import errors
from crewpin.training.models import TrainingAssignment, TrainingModule, TrainingStatus
from crewpin.training.modules import get_module, publish_training_changed
from crewpin.training.rules import calculate_score
from crewpin.users.models import Role, User
from crewpin.users.queries import match_search_terms, select_user_ids_with_permission

SELECT_TRAINEE_IDS = select_user_ids_with_permission(Permission.TRAINING_VIEW)


def select_candidates(module_id: UUID, *, search: str) -> AnySelect:
    """Select the users who can open training and do not have the module yet."""
    has_module = exists().where(TrainingAssignment.module_id == module_id, TrainingAssignment.user_id == User.id)
    return (
        SELECT_TRAINEE_IDS.add_columns(User.name, Role.name.label("role_name"))
        # With IS FALSE, PostgreSQL reads the module's assignments once, instead of looking up each user's.
        .where(has_module.is_(False), match_search_terms(User.sort_name, search))
        .order_by(User.sort_name, User.id)
    )


def assign_module(
    module: TrainingModule, *, user_ids: Collection[UUID], position_ids: Collection[UUID], due_date: date, now: datetime
) -> list[UUID]:
    """Assign to the users, and to everyone who can now work one of the positions. Return the new assignments' ids.

    Someone who already has the module keeps their assignment as it is.
    """
    is_chosen = or_(match_any_id(User.id, user_ids), _build_can_work(position_ids))
    new_rows = SELECT_TRAINEE_IDS.where(is_chosen).add_columns(
        func.gen_random_uuid(), literal(module.id), literal(due_date)
    )
    created_rows = db.session.execute(
        insert(TrainingAssignment)
        .from_select(["user_id", "id", "module_id", "due_date"], new_rows)
        .on_conflict_do_nothing()
        .returning(TrainingAssignment.id, TrainingAssignment.user_id)
    ).all()
    notices = [
        Notice(
            user_id=row.user_id,
            kind=NotificationKind.TRAINING_ASSIGNED,
            title="New training",
            body=f"{module.title}, due {due_date.day} {due_date:%b}",
            data={"trainingAssignmentId": row.id},
        )
        for row in created_rows
    ]
    send_notices(notices, now=now)
    publish_training_changed([row.user_id for row in created_rows])
    return [row.id for row in created_rows]


def assign_module_to_user(module: TrainingModule, *, user_id: UUID, due_date: date, now: datetime) -> UUID:
    if db.session.scalar(SELECT_TRAINEE_IDS.where(User.id == user_id)) is None:
        raise errors.InvalidTraineeError(f"user_id={user_id}")
    assignment_ids = assign_module(module, user_ids=[user_id], position_ids=[], due_date=due_date, now=now)
    if not assignment_ids:
        raise errors.AlreadyAssignedError(f"user_id={user_id} module_id={module.id}")
    return assignment_ids[0]


def change_due_date(assignment_id: UUID, *, due_date: date) -> None:
    assignment = _lock_open_assignment(assignment_id, scope=true())
    assignment.due_date = due_date
    publish_training_changed([assignment.user_id])


def delete_assignment(assignment_id: UUID) -> None:
    assignment = _lock_open_assignment(assignment_id, scope=true())
    publish_training_changed([assignment.user_id])
    db.session.delete(assignment)


def record_attempt(
    assignment_id: UUID, *, answers: Sequence[int], user: ActingUser, now: datetime, module_version: int | None = None
) -> None:
    """Score the answers, which are option indexes. The assignment is completed if the score reaches the pass mark."""
    assignment = _lock_open_assignment(assignment_id, scope=TrainingAssignment.user_id == user.id)
    module = get_module(assignment.module_id)
    if module_version not in (None, module.version):
        raise errors.QuestionsChangedError(f"module_version={module_version} current={module.version}")
    if len(answers) != len(module.questions) or any(
        not 0 <= answer < len(question["options"]) for answer, question in zip(answers, module.questions, strict=True)
    ):
        raise errors.InvalidAnswersError(f"answer_count={len(answers)} question_count={len(module.questions)}")

    correct_indexes = [question["correct_index"] for question in module.questions]
    score = calculate_score(answer_indexes=answers, correct_indexes=correct_indexes)
    assignment.attempt_count += 1
    assignment.last_score = score
    if score >= module.pass_mark:
        assignment.status = TrainingStatus.COMPLETED
        assignment.score = score
        assignment.completed_at = now
        # The open shifts that the user can claim depend on their training.
        publish_data_changed([user.id], tags=["Shifts"])
    publish_training_changed([user.id])


def erase_training(user_id: UUID) -> None:
    db.session.execute(delete(TrainingAssignment).where(TrainingAssignment.user_id == user_id))


def _build_can_work(position_ids: Collection[UUID]) -> ColumnElement[bool]:
    has_open_position = exists().where(Position.id.in_(position_ids), Position.is_open_to_all)
    is_member = exists().where(PositionMember.position_id.in_(position_ids), PositionMember.user_id == User.id)
    return and_(User.id.in_(SELECT_WORKER_IDS.correlate(None)), or_(has_open_position, is_member))


def _lock_open_assignment(assignment_id: UUID, *, scope: ColumnElement[bool]) -> TrainingAssignment:
    query = select(TrainingAssignment).where(TrainingAssignment.id == assignment_id, scope)
    assignment = db.session.scalar(query.with_for_update())
    if assignment is None:
        raise errors.TrainingAssignmentNotFoundError(f"assignment_id={assignment_id}")
    if assignment.status is TrainingStatus.COMPLETED:
        raise errors.AlreadyCompletedError(f"assignment_id={assignment_id}")
    return assignment
