"""Create venues, events and shifts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "4d402f521f41"
down_revision = "ca28ba2d06b4"


def upgrade() -> None:
    op.create_table(
        "positions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("default_rate_cents", sa.Integer(), nullable=False),
        sa.Column("is_open_to_all", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_positions")),
    )
    op.create_index("uq_positions_name", "positions", [sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("entry_instructions", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("weak_gps", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.CheckConstraint("radius_m > 0", name=op.f("ck_venues_positive_radius")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_index(op.f("ix_venues_name_id"), "venues", ["name", "id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dress", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint('"end" > start', name=op.f("ck_events_end_after_start")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_events_org_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_events_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_end"), "events", ["end"], unique=False)
    op.create_index(op.f("ix_events_org_id_start_id"), "events", ["org_id", "start", "id"], unique=False)
    op.create_index(op.f("ix_events_start_id"), "events", ["start", "id"], unique=False)
    op.create_index(op.f("ix_events_venue_id"), "events", ["venue_id"], unique=False)
    op.create_table(
        "event_managers",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_managers_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_event_managers_user_id")),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_event_managers")),
    )
    op.create_index(op.f("ix_event_managers_user_id"), "event_managers", ["user_id"], unique=False)
    op.create_table(
        "position_members",
        sa.Column("position_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["position_id"], ["positions.id"], name=op.f("fk_position_members_position_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_position_members_user_id")),
        sa.PrimaryKeyConstraint("position_id", "user_id", name=op.f("pk_position_members")),
    )
    op.create_index(op.f("ix_position_members_user_id"), "position_members", ["user_id"], unique=False)
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("position_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "assigned",
                "in_progress",
                "completed",
                "cancelled",
                name="shiftstatus",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("rate_cents", sa.Integer(), nullable=False),
        sa.Column("rate_set_by_id", sa.Uuid(), nullable=True),
        sa.Column("break_min", sa.Integer(), nullable=False),
        sa.Column("claimable", sa.Boolean(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("on_the_way_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("no_show_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_tracking_unavailable", sa.Boolean(), nullable=False),
        sa.Column("tracking_stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clock_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "clock_in_status",
            sa.Enum(
                "accepted", "pending_confirmation", "rejected", name="clockeventstatus", native_enum=False, length=64
            ),
            nullable=True,
        ),
        sa.Column("clock_out_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text("user_id IS NOT NULL AND status <> 'cancelled'"),
            using="gist",
            name="ex_shifts_user_id_period",
        ),
        sa.CheckConstraint(
            "status = 'cancelled' OR (status = 'open') = (user_id IS NULL)", name=op.f("ck_shifts_open_without_user")
        ),
        sa.CheckConstraint('"end" > start', name=op.f("ck_shifts_end_after_start")),
        sa.CheckConstraint("rate_cents >= 0 AND break_min >= 0", name=op.f("ck_shifts_rate_and_break_not_negative")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_shifts_event_id")),
        sa.ForeignKeyConstraint(
            ["position_id"], ["positions.id"], name=op.f("fk_shifts_position_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["rate_set_by_id"], ["users.id"], name=op.f("fk_shifts_rate_set_by_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_shifts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(op.f("ix_shifts_event_id_user_id"), "shifts", ["event_id", "user_id"], unique=False)
    op.create_index(op.f("ix_shifts_status_end"), "shifts", ["status", "end"], unique=False)
    op.create_index(op.f("ix_shifts_user_id_start_id"), "shifts", ["user_id", "start", "id"], unique=False)
    op.create_index(op.f("ix_shifts_work_date"), "shifts", ["work_date"], unique=False)
    op.create_index(
        "uq_shifts_user_id_in_progress",
        "shifts",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.create_table(
        "unavailable_dates",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_unavailable_dates_user_id")),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_unavailable_dates")),
    )
    op.create_index(op.f("ix_unavailable_dates_date"), "unavailable_dates", ["date"], unique=False)
    op.create_table(
        "former_assignees",
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_former_assignees_shift_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_former_assignees_user_id")),
        sa.PrimaryKeyConstraint("shift_id", "user_id", name=op.f("pk_former_assignees")),
    )


def downgrade() -> None:
    op.drop_table("former_assignees")
    op.drop_index(op.f("ix_unavailable_dates_date"), table_name="unavailable_dates")
    op.drop_table("unavailable_dates")
    op.drop_index(
        "uq_shifts_user_id_in_progress", table_name="shifts", postgresql_where=sa.text("status = 'in_progress'")
    )
    op.drop_index(op.f("ix_shifts_work_date"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_user_id_start_id"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_status_end"), table_name="shifts")
    op.drop_index(op.f("ix_shifts_event_id_user_id"), table_name="shifts")
    op.drop_table("shifts")
    op.drop_index(op.f("ix_position_members_user_id"), table_name="position_members")
    op.drop_table("position_members")
    op.drop_index(op.f("ix_event_managers_user_id"), table_name="event_managers")
    op.drop_table("event_managers")
    op.drop_index(op.f("ix_events_venue_id"), table_name="events")
    op.drop_index(op.f("ix_events_start_id"), table_name="events")
    op.drop_index(op.f("ix_events_org_id_start_id"), table_name="events")
    op.drop_index(op.f("ix_events_end"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_venues_name_id"), table_name="venues")
    op.drop_table("venues")
    op.drop_index("uq_positions_name", table_name="positions")
    op.drop_table("positions")
