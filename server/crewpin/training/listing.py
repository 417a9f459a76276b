"""Assignments as the API returns them. No result has a correct answer in it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.serialization import serialize_row
from crewpin.training.errors import TrainingAssignmentNotFoundError
from crewpin.training.models import TrainingAssignment, TrainingModule
from crewpin.training.modules import build_is_overdue, build_progress_counts
from crewpin.users.models import User
from crewpin.users.queries import IS_ACTIVE_USER


def select_assignments(viewer: ActingUser, filters: JsonObject, *, now: datetime) -> AnySelect:
    """Open assignments come first, by due date."""
    query = (
        select(
            TrainingAssignment.id,
            TrainingAssignment.user_id,
            User.name.label("user_name"),
            TrainingAssignment.module_id,
            TrainingModule.title.label("module_title"),
            TrainingModule.content_url,
            TrainingModule.pass_mark,
            func.jsonb_array_length(TrainingModule.questions).label("question_count"),
            TrainingAssignment.due_date,
            build_is_overdue(now).label("is_overdue"),
            TrainingAssignment.status,
            TrainingAssignment.score,
            TrainingAssignment.last_score,
            TrainingAssignment.attempt_count,
            TrainingAssignment.completed_at,
        )
        .join_from(TrainingAssignment, User, User.id == TrainingAssignment.user_id)
        .join(TrainingModule, TrainingModule.id == TrainingAssignment.module_id)
        .order_by(TrainingAssignment.status, TrainingAssignment.due_date)
    )
    if not viewer.has_permission(Permission.TRAINING_MANAGE):
        query = query.where(TrainingAssignment.user_id == viewer.id)
    for column in (TrainingAssignment.user_id, TrainingAssignment.module_id, TrainingAssignment.status):
        if column.key in filters:
            query = query.where(column == filters[column.key])
    if "module_id" in filters:
        # A module's list has the same people as its progress counts.
        query = query.where(IS_ACTIVE_USER).order_by(User.sort_name)
    return query.order_by(TrainingAssignment.id)


def load_assignment_detail(assignment_id: UUID, *, viewer: ActingUser, now: datetime) -> JsonObject:
    query = select_assignments(viewer, {}, now=now).add_columns(
        TrainingModule.version.label("module_version"), TrainingModule.questions
    )
    row = db.session.execute(query.where(TrainingAssignment.id == assignment_id)).first()
    if row is None:
        raise TrainingAssignmentNotFoundError(f"assignment_id={assignment_id} user_id={viewer.id}")
    questions = [{"text": question["text"], "options": question["options"]} for question in row.questions]
    return {**serialize_row(row), "questions": questions}


def summarize_own_training(user_id: UUID, *, now: datetime) -> JsonObject:
    query = select(*build_progress_counts(now)).where(TrainingAssignment.user_id == user_id)
    return serialize_row(db.session.execute(query).one())
