"""Create the outbox, publications and notifications"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "f0f98f9c493f"
down_revision = "4d402f521f41"


def upgrade() -> None:
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("mail", "sms", "push", name="deliverychannel", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index("ix_outbox_messages_due", "outbox_messages", ["channel", "next_attempt_at", "id"], unique=False)
    op.create_index(op.f("ix_outbox_messages_session_id"), "outbox_messages", ["session_id"], unique=False)
    op.create_table(
        "publications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_publications")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "muted_notification_groups",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "group",
            sa.Enum(
                "messages",
                "shifts",
                "open_shifts",
                "attendance",
                "pay",
                "training",
                "team",
                "administration",
                name="notificationgroup",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_muted_notification_groups_user_id")),
        sa.PrimaryKeyConstraint("user_id", "group", name=op.f("pk_muted_notification_groups")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "message",
                "shift_assigned",
                "shift_changed",
                "shift_cancelled",
                "shift_unassigned",
                "shift_confirmation_reminder",
                "event_changed",
                "shift_opened",
                "clock_in_confirmed",
                "clock_in_rejected",
                "clock_event_recorded",
                "clock_out_reminder",
                "shift_auto_closed",
                "no_show_marked",
                "timesheet_reminder",
                "timesheet_approved",
                "timesheet_rejected",
                "timesheet_adjusted",
                "pay_adjusted",
                "pay_paid",
                "training_assigned",
                "training_due",
                "certification_expiring",
                "certification_verified",
                "certification_rejected",
                "clock_in_pending",
                "staff_not_arrived",
                "shift_released",
                "shift_claimed",
                "event_assigned",
                "timesheet_submitted",
                "certification_submitted",
                "requirement_lapsed",
                "incident_reported",
                "incident_resolved",
                "deletion_requested",
                "deletion_due",
                name="notificationkind",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("key", sa.Text(), nullable=True),
        sa.Column("realert_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("user_id", "key", name=op.f("uq_notifications_user_id_key")),
    )
    op.create_index(op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"), "notifications", ["user_id", "created_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index("ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("muted_notification_groups")
    op.drop_table("publications")
    op.drop_index(op.f("ix_outbox_messages_session_id"), table_name="outbox_messages")
    op.drop_index("ix_outbox_messages_due", table_name="outbox_messages")
    op.drop_table("outbox_messages")
