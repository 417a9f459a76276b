"""The training modules that a position requires."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, select

from crewpin.core.database import db, translate_constraint_errors
from crewpin.training.errors import UnknownModuleError
from crewpin.training.models import RequiredModule, TrainingAssignment, TrainingModule
from crewpin.training.modules import IS_COMPLETED


def list_required_modules(position_id: UUID) -> Sequence[TrainingModule]:
    query = select(TrainingModule).join(RequiredModule).where(RequiredModule.position_id == position_id)
    return db.session.scalars(query.order_by(TrainingModule.title)).all()


def set_required_modules(position_id: UUID, module_ids: Iterable[UUID]) -> None:
    db.session.execute(delete(RequiredModule).where(RequiredModule.position_id == position_id))
    with translate_constraint_errors({"fk_required_modules_module_id": UnknownModuleError}):
        db.session.add_all(
            RequiredModule(position_id=position_id, module_id=module_id) for module_id in set(module_ids)
        )


def build_lacks_training(
    *,
    user_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None],
    position_id: SQLColumnExpression[UUID | None],
) -> ColumnElement[bool]:
    """True if the position requires a module that the user has not completed. Completed training does not expire."""
    has_completed = exists().where(
        TrainingAssignment.user_id == user_id, TrainingAssignment.module_id == RequiredModule.module_id, IS_COMPLETED
    )
    return (
        exists()
        .where(RequiredModule.position_id == position_id, ~has_completed.correlate_except(TrainingAssignment))
        .correlate_except(RequiredModule)
    )
