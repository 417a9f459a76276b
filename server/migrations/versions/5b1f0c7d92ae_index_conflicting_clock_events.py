"""Index conflicting clock events"""

import sqlalchemy as sa
from alembic import op

revision = "5b1f0c7d92ae"
down_revision = "07dc891cb521"


def upgrade() -> None:
    op.create_index(
        "ix_clock_events_conflicting",
        "clock_events",
        ["shift_id", "user_id"],
        postgresql_where=sa.text("conflict IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_clock_events_conflicting", table_name="clock_events")
