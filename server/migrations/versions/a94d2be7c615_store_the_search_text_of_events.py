"""Store the search text of events"""

import sqlalchemy as sa
from alembic import op

revision = "a94d2be7c615"
down_revision = "e71d4a09b3c6"


def upgrade() -> None:
    op.add_column(
        "events", sa.Column("search_text", sa.Text(), sa.Computed("fold_text(name)", persisted=True), nullable=False)
    )
    op.create_index(
        "ix_events_search_text",
        "events",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_column("events", "search_text")
