"""Create travel points"""

import sqlalchemy as sa
from alembic import op

revision = "39aa18ed365b"
down_revision = "90f22b552fc8"


def upgrade() -> None:
    op.create_table(
        "latest_locations",
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_latest_locations_shift_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_latest_locations_user_id")),
        sa.PrimaryKeyConstraint("shift_id", "user_id", name=op.f("pk_latest_locations")),
    )
    op.create_index(
        op.f("ix_latest_locations_user_id_shift_id"), "latest_locations", ["user_id", "shift_id"], unique=False
    )
    op.create_table(
        "travel_points",
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column(
            "phase",
            sa.Enum("to_venue", "on_site", "from_venue", name="travelphase", native_enum=False, length=64),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_travel_points_shift_id")),
        sa.PrimaryKeyConstraint("shift_id", "user_id", "at", name=op.f("pk_travel_points")),
    )
    op.create_index(op.f("ix_travel_points_at"), "travel_points", ["at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_travel_points_at"), table_name="travel_points")
    op.drop_table("travel_points")
    op.drop_index(op.f("ix_latest_locations_user_id_shift_id"), table_name="latest_locations")
    op.drop_table("latest_locations")
