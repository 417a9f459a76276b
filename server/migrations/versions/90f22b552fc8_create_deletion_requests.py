"""Create deletion requests"""

import sqlalchemy as sa
from alembic import op

revision = "90f22b552fc8"
down_revision = "869d9831ad68"


def upgrade() -> None:
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status", sa.Enum("pending", "done", name="deletionstatus", native_enum=False, length=64), nullable=False
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )


def downgrade() -> None:
    op.drop_table("deletion_requests")
