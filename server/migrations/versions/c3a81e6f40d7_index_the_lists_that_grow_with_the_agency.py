"""Index the lists that grow with the agency"""

import sqlalchemy as sa
from alembic import op

revision = "c3a81e6f40d7"
down_revision = "5b1f0c7d92ae"

ASSIGNMENT_INDEX_PREFIX = "ix_training_assignments_module_id_status_due_date"


def upgrade() -> None:
    op.create_index("ix_shifts_open", "shifts", ["event_id", "end"], postgresql_where=sa.text("status = 'open'"))
    op.create_index("ix_users_deactivated", "users", ["id"], postgresql_where=sa.text("status = 'deactivated'"))
    op.create_index("ix_timesheets_work_date_event_id", "timesheets", ["work_date", "event_id"])
    op.drop_index("ix_timesheets_work_date")
    op.create_index(
        f"{ASSIGNMENT_INDEX_PREFIX}_user_id", "training_assignments", ["module_id", "status", "due_date", "user_id"]
    )
    op.drop_index(f"{ASSIGNMENT_INDEX_PREFIX}_id")


def downgrade() -> None:
    op.create_index(f"{ASSIGNMENT_INDEX_PREFIX}_id", "training_assignments", ["module_id", "status", "due_date", "id"])
    op.drop_index(f"{ASSIGNMENT_INDEX_PREFIX}_user_id")
    op.create_index("ix_timesheets_work_date", "timesheets", ["work_date"])
    op.drop_index("ix_timesheets_work_date_event_id")
    op.drop_index("ix_users_deactivated")
    op.drop_index("ix_shifts_open")
