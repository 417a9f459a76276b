"""Create sign-in codes, links and error reports"""

import sqlalchemy as sa
from alembic import op

revision = "6c49f5eb9a81"
down_revision = "eab412f5244c"


def upgrade() -> None:
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hits")),
    )
    op.create_index(op.f("ix_rate_limit_hits_key_digest_at"), "rate_limit_hits", ["key_digest", "at"], unique=False)
    op.create_table(
        "error_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("screen", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("stack", sa.Text(), nullable=False),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_error_reports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_error_reports")),
    )
    op.create_index(op.f("ix_error_reports_received_at_id"), "error_reports", ["received_at", "id"], unique=False)
    op.create_index(op.f("ix_error_reports_user_id"), "error_reports", ["user_id"], unique=False)
    op.create_table(
        "login_codes",
        sa.Column("phone_digest", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_codes_user_id")),
        sa.PrimaryKeyConstraint("phone_digest", name=op.f("pk_login_codes")),
    )
    op.create_table(
        "password_links",
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_links_user_id")),
        sa.PrimaryKeyConstraint("token_digest", name=op.f("pk_password_links")),
    )
    op.create_index(op.f("ix_password_links_user_id"), "password_links", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_password_links_user_id"), table_name="password_links")
    op.drop_table("password_links")
    op.drop_table("login_codes")
    op.drop_index(op.f("ix_error_reports_user_id"), table_name="error_reports")
    op.drop_index(op.f("ix_error_reports_received_at_id"), table_name="error_reports")
    op.drop_table("error_reports")
    op.drop_index(op.f("ix_rate_limit_hits_key_digest_at"), table_name="rate_limit_hits")
    op.drop_table("rate_limit_hits")
