"""Index the ends of bookings and the reporters of incidents"""

from alembic import op

revision = "07dc891cb521"
down_revision = "62e66a9ba91c"


def upgrade() -> None:
    op.create_index(op.f("ix_incidents_reporter_id"), "incidents", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_shifts_user_id_end"), "shifts", ["user_id", "end"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_shifts_user_id_end"), table_name="shifts")
    op.drop_index(op.f("ix_incidents_reporter_id"), table_name="incidents")
