"""Record when a no-show is replaced"""

import sqlalchemy as sa
from alembic import op

revision = "e71d4a09b3c6"
down_revision = "c3a81e6f40d7"


def upgrade() -> None:
    op.add_column("shifts", sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    op.drop_column("shifts", "replaced_at")
