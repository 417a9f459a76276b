"""Create timesheets and pay runs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "eab412f5244c"
down_revision = "f0f98f9c493f"


def upgrade() -> None:
    op.create_table(
        "pay_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("staff_count", sa.Integer(), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("hours", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("gross_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.Date(), nullable=True),
        sa.CheckConstraint("from_date <= to_date", name=op.f("ck_pay_runs_dates")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_pay_runs_created_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pay_runs")),
    )
    op.create_index(
        op.f("ix_pay_runs_to_date_created_at_id"), "pay_runs", ["to_date", "created_at", "id"], unique=False
    )
    op.create_table(
        "pay_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pay_run_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("payroll_id", sa.Text(), nullable=True),
        sa.Column("hours", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("gross_cents", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("gross_cents >= 0", name=op.f("ck_pay_periods_gross_not_negative")),
        sa.ForeignKeyConstraint(
            ["pay_run_id"], ["pay_runs.id"], name=op.f("fk_pay_periods_pay_run_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pay_periods_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pay_periods")),
        sa.UniqueConstraint("user_id", "pay_run_id", name=op.f("uq_pay_periods_user_id_pay_run_id")),
    )
    op.create_index(
        op.f("ix_pay_periods_pay_run_id_user_name_id"), "pay_periods", ["pay_run_id", "user_name", "id"], unique=False
    )
    op.create_table(
        "timesheets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("scheduled_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scheduled_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scheduled_break_min", sa.Integer(), nullable=False),
        sa.Column("rate_cents", sa.Integer(), nullable=False),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=False),
        sa.Column("break_min", sa.Integer(), nullable=False),
        sa.Column("hours", sa.Numeric(precision=9, scale=2), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "submitted", "approved", "rejected", name="timesheetstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("clock_skew_s", sa.BigInteger(), nullable=True),
        sa.Column("correction_reason", sa.Text(), nullable=True),
        sa.Column(
            "clock_in_block",
            sa.Enum("pending", "rejected", name="clockinblock", native_enum=False, length=64),
            nullable=True,
        ),
        sa.Column("is_no_show", sa.Boolean(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text("tstzrange(clock_in, clock_out)"), "&&"),
            where=sa.text("status = 'approved'"),
            using="gist",
            name="ex_timesheets_approved_overlap",
        ),
        sa.CheckConstraint(
            "clock_out >= clock_in + break_min * interval '1 minute' AND break_min >= 0",
            name=op.f("ck_timesheets_times"),
        ),
        sa.CheckConstraint(
            "status <> 'approved' OR (clock_in_block IS NULL AND NOT is_no_show)", name=op.f("ck_timesheets_approvable")
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_timesheets_event_id")),
        sa.ForeignKeyConstraint(["reviewer_id"], ["users.id"], name=op.f("fk_timesheets_reviewer_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_timesheets_shift_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_timesheets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timesheets")),
        sa.UniqueConstraint("shift_id", "user_id", name=op.f("uq_timesheets_shift_id_user_id")),
    )
    op.create_index(op.f("ix_timesheets_clock_in_id"), "timesheets", ["clock_in", "id"], unique=False)
    op.create_index(
        op.f("ix_timesheets_event_id_clock_in_id"), "timesheets", ["event_id", "clock_in", "id"], unique=False
    )
    op.create_index(
        op.f("ix_timesheets_remind_at"),
        "timesheets",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(
        "ix_timesheets_unapproved",
        "timesheets",
        ["status", "event_id"],
        unique=False,
        postgresql_where=sa.text("status <> 'approved'"),
    )
    op.create_index(
        op.f("ix_timesheets_user_id_clock_in_id"), "timesheets", ["user_id", "clock_in", "id"], unique=False
    )
    op.create_index(op.f("ix_timesheets_work_date"), "timesheets", ["work_date"], unique=False)
    op.create_table(
        "pay_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("timesheet_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("timesheet", "adjustment", name="paylinekind", native_enum=False, length=64), nullable=False
        ),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("hours", sa.Numeric(precision=9, scale=2), nullable=False),
        sa.Column("rate_cents", sa.Integer(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_name", sa.Text(), nullable=False),
        sa.Column("event_name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("pay_period_id", sa.Uuid(), nullable=True),
        sa.Column("paid_at", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["pay_period_id"], ["pay_periods.id"], name=op.f("fk_pay_lines_pay_period_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["timesheet_id"], ["timesheets.id"], name=op.f("fk_pay_lines_timesheet_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pay_lines_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pay_lines")),
    )
    op.create_index(op.f("ix_pay_lines_pay_period_id"), "pay_lines", ["pay_period_id"], unique=False)
    op.create_index(op.f("ix_pay_lines_timesheet_id"), "pay_lines", ["timesheet_id"], unique=False)
    op.create_index(
        "ix_pay_lines_unpaid", "pay_lines", ["user_id"], unique=False, postgresql_where=sa.text("paid_at IS NULL")
    )
    op.create_index(
        "uq_pay_lines_timesheet",
        "pay_lines",
        ["timesheet_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'timesheet'"),
    )
    op.create_table(
        "timesheet_history_entries",
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("timesheet_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "clocked_in",
                "clocked_out",
                "auto_closed",
                "clock_out_synced",
                "clock_in_confirmed",
                "clock_in_rejected",
                "added_by_manager",
                "edited",
                "corrected",
                "submitted",
                "rejected",
                "adjusted",
                "approved",
                "marked_no_show",
                "no_show_cleared",
                "pay_adjusted",
                "paid",
                name="historyaction",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=False),
        sa.Column("break_min", sa.Integer(), nullable=False),
        sa.Column("hours", sa.Numeric(precision=9, scale=2), nullable=False),
        sa.Column("adjustment_hours", sa.Numeric(precision=9, scale=2), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_timesheet_history_entries_actor_id")),
        sa.ForeignKeyConstraint(
            ["timesheet_id"], ["timesheets.id"], name=op.f("fk_timesheet_history_entries_timesheet_id")
        ),
        sa.PrimaryKeyConstraint("sequence", name=op.f("pk_timesheet_history_entries")),
    )
    op.create_index(
        op.f("ix_timesheet_history_entries_timesheet_id"), "timesheet_history_entries", ["timesheet_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_timesheet_history_entries_timesheet_id"), table_name="timesheet_history_entries")
    op.drop_table("timesheet_history_entries")
    op.drop_index("uq_pay_lines_timesheet", table_name="pay_lines", postgresql_where=sa.text("kind = 'timesheet'"))
    op.drop_index("ix_pay_lines_unpaid", table_name="pay_lines", postgresql_where=sa.text("paid_at IS NULL"))
    op.drop_index(op.f("ix_pay_lines_timesheet_id"), table_name="pay_lines")
    op.drop_index(op.f("ix_pay_lines_pay_period_id"), table_name="pay_lines")
    op.drop_table("pay_lines")
    op.drop_index(op.f("ix_timesheets_work_date"), table_name="timesheets")
    op.drop_index(op.f("ix_timesheets_user_id_clock_in_id"), table_name="timesheets")
    op.drop_index("ix_timesheets_unapproved", table_name="timesheets", postgresql_where=sa.text("status <> 'approved'"))
    op.drop_index(
        op.f("ix_timesheets_remind_at"), table_name="timesheets", postgresql_where=sa.text("remind_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_timesheets_event_id_clock_in_id"), table_name="timesheets")
    op.drop_index(op.f("ix_timesheets_clock_in_id"), table_name="timesheets")
    op.drop_table("timesheets")
    op.drop_index(op.f("ix_pay_periods_pay_run_id_user_name_id"), table_name="pay_periods")
    op.drop_table("pay_periods")
    op.drop_index(op.f("ix_pay_runs_to_date_created_at_id"), table_name="pay_runs")
    op.drop_table("pay_runs")
