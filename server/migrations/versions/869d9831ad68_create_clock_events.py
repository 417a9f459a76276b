"""Create clock events"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "869d9831ad68"
down_revision = "63ecbdce4b15"


def upgrade() -> None:
    op.create_table(
        "clock_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("in", "out", name="clockeventtype", native_enum=False, length=64), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.Column("clock_skew_s", sa.Integer(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.Column("face_match", sa.Boolean(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "accepted", "pending_confirmation", "rejected", name="clockeventstatus", native_enum=False, length=64
            ),
            nullable=False,
        ),
        sa.Column(
            "reject_reason",
            sa.Enum(
                "outside_geofence",
                "outside_window",
                "face_mismatch",
                "rejected_by_manager",
                name="rejectreason",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "conflict",
            sa.Enum(
                "shift_reassigned",
                "shift_cancelled",
                "already_recorded",
                "no_clock_in",
                name="clockeventconflict",
                native_enum=False,
                length=64,
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("recorded_by", sa.Uuid(), nullable=True),
        sa.Column("confirmed_by", sa.Uuid(), nullable=True),
        sa.Column("rejected_by", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("review_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["confirmed_by"], ["users.id"], name=op.f("fk_clock_events_confirmed_by")),
        sa.ForeignKeyConstraint(["recorded_by"], ["users.id"], name=op.f("fk_clock_events_recorded_by")),
        sa.ForeignKeyConstraint(["rejected_by"], ["users.id"], name=op.f("fk_clock_events_rejected_by")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_clock_events_shift_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_clock_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clock_events")),
    )
    op.create_index(
        "ix_clock_events_pending",
        "clock_events",
        ["at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending_confirmation'"),
    )
    op.create_index(op.f("ix_clock_events_shift_id"), "clock_events", ["shift_id"], unique=False)
    op.create_index(op.f("ix_clock_events_user_id"), "clock_events", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_clock_events_user_id"), table_name="clock_events")
    op.drop_index(op.f("ix_clock_events_shift_id"), table_name="clock_events")
    op.drop_index(
        "ix_clock_events_pending",
        table_name="clock_events",
        postgresql_where=sa.text("status = 'pending_confirmation'"),
    )
    op.drop_table("clock_events")
