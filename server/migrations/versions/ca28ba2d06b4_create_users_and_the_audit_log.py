"""Create users and the audit log"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "ca28ba2d06b4"
down_revision = None


def upgrade() -> None:
    for extension in ("btree_gist", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # unaccent() is only STABLE. With a named dictionary its result is fixed, as generated columns and indexes need.
    op.execute(
        "CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT "
        "RETURN lower(unaccent('unaccent'::regdictionary, normalize(value)))"
    )
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type", sa.Enum("agency", "client", name="organizationtype", native_enum=False, length=64), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_index("uq_organizations_name", "organizations", [sa.literal_column("lower(name)")], unique=True)
    op.create_index(
        "uq_organizations_single_agency",
        "organizations",
        ["type"],
        unique=True,
        postgresql_where=sa.text("type = 'agency'"),
    )
    op.create_table(
        "roles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("permissions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roles")),
    )
    op.create_index("uq_roles_name", "roles", [sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "agency_settings",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("phone_region", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_agency_settings_org_id")),
        sa.PrimaryKeyConstraint("org_id", name=op.f("pk_agency_settings")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("role_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("payroll_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "deactivated", "deletion_requested", name="userstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("encrypted_face_descriptor", sa.LargeBinary(), nullable=True),
        sa.Column("face_model_version", sa.Text(), nullable=True),
        sa.Column("face_enrolled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_face_exempt", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sign_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sort_name", sa.Text(), sa.Computed("fold_text(name)", persisted=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text(name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '') || ' ' "
                "|| coalesce(payroll_id, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "deleted_at IS NULL OR status = 'deactivated'", name=op.f("ck_users_deleted_is_deactivated")
        ),
        sa.CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name=op.f("ck_users_email_until_deleted")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_users_org_id")),
        sa.ForeignKeyConstraint(["role_id"], ["roles.id"], name=op.f("fk_users_role_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(op.f("ix_users_org_id_sort_name_id"), "users", ["org_id", "sort_name", "id"], unique=False)
    op.create_index(op.f("ix_users_role_id_sort_name_id"), "users", ["role_id", "sort_name", "id"], unique=False)
    op.create_index(
        op.f("ix_users_search_text"),
        "users",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_users_sort_name_id"), "users", ["sort_name", "id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "settings_changed",
                "user_created",
                "user_changed",
                "user_deleted",
                "users_imported",
                "password_reset",
                "role_created",
                "role_changed",
                "role_deleted",
                "face_enrolled",
                "face_reset",
                "rate_changed",
                "worked_time_changed",
                "own_time_reviewed",
                name="auditaction",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("subject_name", sa.Text(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_action_at_id"), "audit_entries", ["action", "at", "id"], unique=False)
    op.create_index(op.f("ix_audit_entries_at_id"), "audit_entries", ["at", "id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_subject_id_at_id"), "audit_entries", ["subject_id", "at", "id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_face_step_pending", sa.Boolean(), nullable=False),
        sa.Column("face_mismatch_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "push_platform", sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=64), nullable=True
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_user_sessions_push_token")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_audit_entries_subject_id_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_action_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_users_sort_name_id"), table_name="users")
    op.drop_index(
        op.f("ix_users_search_text"),
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_users_role_id_sort_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_org_id_sort_name_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("agency_settings")
    op.drop_index("uq_roles_name", table_name="roles")
    op.drop_table("roles")
    op.drop_index(
        "uq_organizations_single_agency", table_name="organizations", postgresql_where=sa.text("type = 'agency'")
    )
    op.drop_index("uq_organizations_name", table_name="organizations")
    op.drop_table("organizations")
    op.execute("DROP FUNCTION fold_text")
