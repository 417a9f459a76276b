"""Create threads, messages and socket tickets"""

import sqlalchemy as sa
from alembic import op

revision = "63ecbdce4b15"
down_revision = "6c49f5eb9a81"


def upgrade() -> None:
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("event_id = id", name=op.f("ck_threads_team_thread_has_event_id")),
        sa.CheckConstraint("first_user_id < second_user_id", name=op.f("ck_threads_ordered_pair")),
        sa.CheckConstraint("num_nonnulls(event_id, first_user_id) = 1", name=op.f("ck_threads_event_or_pair")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_threads_event_id")),
        sa.ForeignKeyConstraint(["first_user_id"], ["users.id"], name=op.f("fk_threads_first_user_id")),
        sa.ForeignKeyConstraint(["second_user_id"], ["users.id"], name=op.f("fk_threads_second_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("first_user_id", "second_user_id", name=op.f("uq_threads_first_user_id_second_user_id")),
    )
    op.create_index(op.f("ix_threads_second_user_id"), "threads", ["second_user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("offline", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_table(
        "read_markers",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_read_markers_thread_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_markers_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_read_markers")),
    )
    op.create_table(
        "socket_tickets",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["user_sessions.id"], name=op.f("fk_socket_tickets_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_socket_tickets")),
    )


def downgrade() -> None:
    op.drop_table("socket_tickets")
    op.drop_table("read_markers")
    op.drop_index(op.f("ix_messages_sender_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_threads_second_user_id"), table_name="threads")
    op.drop_table("threads")
