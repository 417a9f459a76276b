"""Create files, documents, training and incidents"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "62e66a9ba91c"
down_revision = "39aa18ed365b"


def upgrade() -> None:
    op.create_table(
        "training_modules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("content_url", sa.Text(), nullable=False),
        sa.Column("pass_mark", sa.Integer(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("pass_mark BETWEEN 0 AND 100", name=op.f("ck_training_modules_pass_mark")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_modules")),
    )
    op.create_index(op.f("ix_training_modules_title_id"), "training_modules", ["title", "id"], unique=False)
    op.create_table(
        "required_certifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("folded_name", sa.Text(), sa.Computed("fold_text(name)", persisted=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["position_id"], ["positions.id"], name=op.f("fk_required_certifications_position_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_required_certifications")),
    )
    op.create_index(
        op.f("ix_required_certifications_position_id_folded_name"),
        "required_certifications",
        ["position_id", "folded_name"],
        unique=True,
    )
    op.create_table(
        "required_modules",
        sa.Column("position_id", sa.Uuid(), nullable=False),
        sa.Column("module_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["module_id"], ["training_modules.id"], name=op.f("fk_required_modules_module_id")),
        sa.ForeignKeyConstraint(
            ["position_id"], ["positions.id"], name=op.f("fk_required_modules_position_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("position_id", "module_id", name=op.f("pk_required_modules")),
    )
    op.create_table(
        "incidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "severity",
            sa.Enum("low", "medium", "high", name="incidentseverity", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status", sa.Enum("open", "resolved", name="incidentstatus", native_enum=False, length=64), nullable=False
        ),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_incidents_event_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_incidents_reporter_id")),
        sa.ForeignKeyConstraint(["resolved_by_id"], ["users.id"], name=op.f("fk_incidents_resolved_by_id")),
        sa.ForeignKeyConstraint(["subject_user_id"], ["users.id"], name=op.f("fk_incidents_subject_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
    )
    op.create_index(op.f("ix_incidents_created_at_id"), "incidents", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_incidents_event_id"), "incidents", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_incidents_status_created_at_id"), "incidents", ["status", "created_at", "id"], unique=False
    )
    op.create_table(
        "stored_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "content_type",
            sa.Enum(
                "image/jpeg",
                "image/png",
                "image/webp",
                "application/pdf",
                name="contenttype",
                native_enum=False,
                length=64,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("reference_count >= 0", name=op.f("ck_stored_files_reference_count_not_negative")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_stored_files_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_files")),
    )
    op.create_index(op.f("ix_stored_files_owner_id"), "stored_files", ["owner_id"], unique=False)
    op.create_index(
        "ix_stored_files_unreferenced",
        "stored_files",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("reference_count = 0"),
    )
    op.create_table(
        "training_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("module_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("assigned", "completed", name="trainingstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("last_score", sa.Integer(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'completed') = (score IS NOT NULL)", name=op.f("ck_training_assignments_score_when_completed")
        ),
        sa.ForeignKeyConstraint(
            ["module_id"], ["training_modules.id"], name=op.f("fk_training_assignments_module_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_training_assignments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_assignments")),
        sa.UniqueConstraint("user_id", "module_id", name=op.f("uq_training_assignments_user_id_module_id")),
    )
    op.create_index(
        op.f("ix_training_assignments_module_id_status_due_date_id"),
        "training_assignments",
        ["module_id", "status", "due_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_training_assignments_status_due_date_id"),
        "training_assignments",
        ["status", "due_date", "id"],
        unique=False,
    )
    op.create_table(
        "certifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("folded_name", sa.Text(), sa.Computed("fold_text(name)", persisted=True), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("issued_at", sa.Date(), nullable=True),
        sa.Column("expires_at", sa.Date(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "review_status",
            sa.Enum("pending", "verified", "rejected", name="reviewstatus", native_enum=False, length=64),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.CheckConstraint("issued_at <= expires_at", name=op.f("ck_certifications_issued_before_expiry")),
        sa.ForeignKeyConstraint(["file_id"], ["stored_files.id"], name=op.f("fk_certifications_file_id")),
        sa.ForeignKeyConstraint(["reviewer_id"], ["users.id"], name=op.f("fk_certifications_reviewer_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_certifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certifications")),
    )
    op.create_index(op.f("ix_certifications_expires_at_id"), "certifications", ["expires_at", "id"], unique=False)
    op.create_index(op.f("ix_certifications_file_id"), "certifications", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_certifications_review_status_expires_at_id"),
        "certifications",
        ["review_status", "expires_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_certifications_user_id_folded_name"), "certifications", ["user_id", "folded_name"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["stored_files.id"], name=op.f("fk_documents_file_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_documents_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(op.f("ix_documents_expires_at"), "documents", ["expires_at"], unique=False)
    op.create_index(op.f("ix_documents_file_id"), "documents", ["file_id"], unique=False)
    op.create_index(op.f("ix_documents_uploaded_at_id"), "documents", ["uploaded_at", "id"], unique=False)
    op.create_index(op.f("ix_documents_user_id"), "documents", ["user_id"], unique=False)
    op.create_table(
        "incident_photos",
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("photo_index", sa.Integer(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id"], ["stored_files.id"], name=op.f("fk_incident_photos_file_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["incident_id"], ["incidents.id"], name=op.f("fk_incident_photos_incident_id")),
        sa.PrimaryKeyConstraint("incident_id", "photo_index", name=op.f("pk_incident_photos")),
    )
    op.create_index(op.f("ix_incident_photos_file_id"), "incident_photos", ["file_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_incident_photos_file_id"), table_name="incident_photos")
    op.drop_table("incident_photos")
    op.drop_index(op.f("ix_documents_user_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_uploaded_at_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_file_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_expires_at"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_certifications_user_id_folded_name"), table_name="certifications")
    op.drop_index(op.f("ix_certifications_review_status_expires_at_id"), table_name="certifications")
    op.drop_index(op.f("ix_certifications_file_id"), table_name="certifications")
    op.drop_index(op.f("ix_certifications_expires_at_id"), table_name="certifications")
    op.drop_table("certifications")
    op.drop_index(op.f("ix_training_assignments_status_due_date_id"), table_name="training_assignments")
    op.drop_index(op.f("ix_training_assignments_module_id_status_due_date_id"), table_name="training_assignments")
    op.drop_table("training_assignments")
    op.drop_index(
        "ix_stored_files_unreferenced", table_name="stored_files", postgresql_where=sa.text("reference_count = 0")
    )
    op.drop_index(op.f("ix_stored_files_owner_id"), table_name="stored_files")
    op.drop_table("stored_files")
    op.drop_index(op.f("ix_incidents_status_created_at_id"), table_name="incidents")
    op.drop_index(op.f("ix_incidents_event_id"), table_name="incidents")
    op.drop_index(op.f("ix_incidents_created_at_id"), table_name="incidents")
    op.drop_table("incidents")
    op.drop_table("required_modules")
    op.drop_index(op.f("ix_required_certifications_position_id_folded_name"), table_name="required_certifications")
    op.drop_table("required_certifications")
    op.drop_index(op.f("ix_training_modules_title_id"), table_name="training_modules")
    op.drop_table("training_modules")
