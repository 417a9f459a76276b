from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Label, ScalarSelect, exists, func, or_, select, true

from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.core.realtime import publish_data_changed
from crewpin.core.serialization import serialize_row
from crewpin.training.errors import ModuleInUseError, TrainingModuleNotFoundError
from crewpin.training.models import RequiredModule, TrainingAssignment, TrainingModule, TrainingStatus
from crewpin.users.agency import get_agency_date
from crewpin.users.models import User
from crewpin.users.queries import IS_ACTIVE_USER, select_user_ids_with_permission

IS_OPEN = TrainingAssignment.status == TrainingStatus.ASSIGNED
IS_COMPLETED = TrainingAssignment.status == TrainingStatus.COMPLETED


def build_is_overdue(now: datetime) -> ColumnElement[bool]:
    return IS_OPEN & (TrainingAssignment.due_date < get_agency_date(now))


def build_progress_counts(now: datetime) -> list[Label[int]]:
    return [
        func.count().label("assigned_count"),
        func.count().filter(IS_COMPLETED).label("completed_count"),
        func.count().filter(build_is_overdue(now)).label("overdue_count"),
    ]


def _select_assignment_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    """Count the enclosing query's module's assignments to active users."""
    is_deactivated = exists().where(User.id == TrainingAssignment.user_id, ~IS_ACTIVE_USER)
    query = select(func.count()).where(TrainingAssignment.module_id == TrainingModule.id, ~is_deactivated, *conditions)
    return query.correlate(TrainingModule).scalar_subquery()


def select_modules(now: datetime) -> AnySelect:
    """The progress counts are of active users. Each reads one range of an index, and no table rows."""
    counts = (
        select(
            _select_assignment_count(IS_COMPLETED).label("completed_count"),
            _select_assignment_count(IS_OPEN).label("open_count"),
            _select_assignment_count(build_is_overdue(now)).label("overdue_count"),
        )
        # Without a LIMIT, PostgreSQL inlines the subquery and runs a count again for each use of it.
        .limit(1)
        .lateral()
    )
    return (
        select(
            TrainingModule.id,
            TrainingModule.title,
            TrainingModule.content_url,
            TrainingModule.pass_mark,
            func.jsonb_array_length(TrainingModule.questions).label("question_count"),
            (counts.c.completed_count + counts.c.open_count).label("assigned_count"),
            counts.c.completed_count,
            counts.c.overdue_count,
        )
        .join_from(TrainingModule, counts, true())
        .order_by(TrainingModule.title, TrainingModule.id)
    )


def load_module_detail(module_id: UUID, *, now: datetime) -> JsonObject:
    """The result has the correct answers, so it is only for those who edit training."""
    questions = get_module(module_id).questions
    detail = serialize_row(db.session.execute(select_modules(now).where(TrainingModule.id == module_id)).one())
    detail["questions"] = [
        {"text": question["text"], "options": question["options"], "correctIndex": question["correct_index"]}
        for question in questions
    ]
    return detail


def get_module(module_id: UUID, *, lock: bool = False) -> TrainingModule:
    module = db.session.get(TrainingModule, module_id, with_for_update=lock)
    if module is None:
        raise TrainingModuleNotFoundError(f"module_id={module_id}")
    return module


def create_module(values: JsonObject) -> TrainingModule:
    module = TrainingModule(**values)
    db.session.add(module)
    db.session.flush()
    publish_training_changed([])
    return module


def find_or_create_module(*, title: str, content_url: str) -> TrainingModule:
    query = select(TrainingModule).where(TrainingModule.title == title, TrainingModule.content_url == content_url)
    return db.session.scalar(query.limit(1)) or create_module({"title": title, "content_url": content_url})


def update_module(module_id: UUID, values: JsonObject) -> None:
    """Completed assignments keep their scores."""
    module = get_module(module_id, lock=True)
    if values.get("questions", module.questions) != module.questions:
        module.version += 1
    for name, value in values.items():
        setattr(module, name, value)
    publish_training_changed(_list_trainee_ids(module_id))


def delete_module(module_id: UUID) -> None:
    """Also delete the module's assignments, none of which may be completed."""
    module = get_module(module_id, lock=True)
    is_in_use = or_(
        exists().where(RequiredModule.module_id == module_id),
        exists().where(TrainingAssignment.module_id == module_id, IS_COMPLETED),
    )
    if db.session.scalar(select(is_in_use)):
        raise ModuleInUseError(f"module_id={module_id}")
    publish_training_changed(_list_trainee_ids(module_id))
    db.session.delete(module)


def publish_training_changed(trainee_ids: list[UUID]) -> None:
    editor_ids = db.session.scalars(select_user_ids_with_permission(Permission.TRAINING_MANAGE))
    publish_data_changed([*trainee_ids, *editor_ids], tags=["Training"])


def _list_trainee_ids(module_id: UUID) -> list[UUID]:
    return list(db.session.scalars(select(TrainingAssignment.user_id).where(TrainingAssignment.module_id == module_id)))
