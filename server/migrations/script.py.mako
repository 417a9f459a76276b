"""${message}"""

import sqlalchemy as sa
from alembic import op
${imports if imports else ""}

revision = ${repr(up_revision)}
down_revision = ${repr(down_revision)}


def upgrade() -> None:
    ${strip_markers(upgrades) if upgrades else "pass"}


def downgrade() -> None:
    ${strip_markers(downgrades) if downgrades else "pass"}
<%!
    def strip_markers(code):
        return "\n".join(line for line in code.splitlines() if "# ###" not in line).strip()
%>
