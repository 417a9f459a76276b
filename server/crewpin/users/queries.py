"""SQL building blocks about users, for any feature's queries."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, and_, case, func, literal_column, select, true
from sqlalchemy.orm import QueryableAttribute

from crewpin.core.database import db
from crewpin.core.pagination import AnySelect
from crewpin.core.permissions import Permission
from crewpin.users.models import FaceState, Organization, OrganizationType, Role, User, UserStatus
from crewpin.users.roles import MAX_CLIENT_PERMISSIONS

# A user who has requested deletion works as before.
# The status is in the SQL text. For a parameter, a prepared statement's plan expects that no user is active when
# all have the same status.
IS_ACTIVE_USER = User.status != literal_column(f"'{UserStatus.DEACTIVATED}'")
# Phrased by exclusion: after a join to the one agency row, PostgreSQL expects few users and reads them all.
IS_AGENCY_USER = User.org_id.not_in(
    select(Organization.id).where(Organization.type == OrganizationType.CLIENT).correlate(None)
)


def select_users() -> AnySelect:
    """Select the stored fields of BaseUserSchema."""
    face_state = case(
        (User.is_face_exempt, FaceState.EXEMPT.value),
        (User.face_enrolled_at.is_not(None), FaceState.ENROLLED.value),
        else_=FaceState.NOT_ENROLLED.value,
    )
    return (
        select(
            User.id,
            User.name,
            User.email,
            User.phone,
            User.status,
            User.payroll_id,
            User.role_id,
            Role.name.label("role_name"),
            User.org_id,
            Organization.name.label("org_name"),
            Organization.type.label("org_type"),
            face_state.label("face_state"),
            User.face_enrolled_at,
            User.created_at,
        )
        .join(User.role)
        .join(User.organization)
    )


def select_user_ids_with_permission(*permissions: Permission) -> Select[UUID]:
    """Select the active users who have all the given permissions, after the limit on clients' users."""
    query = select(User.id).join(User.role).where(IS_ACTIVE_USER, Role.permissions.contains(list(permissions)))
    if MAX_CLIENT_PERMISSIONS.issuperset(permissions):
        return query
    return query.where(IS_AGENCY_USER)


def match_search_terms(folded_column: QueryableAttribute[str] | ColumnElement[str], search: str) -> ColumnElement[bool]:
    """Match rows that contain every word of search, ignoring case and accents.

    folded_column holds fold_text output: User.sort_name for the name, User.search_text to include contact details.
    """
    return and_(true(), *(folded_column.like(_build_like_pattern(word), escape="/") for word in search.split()))


def _build_like_pattern(word: str) -> ColumnElement[str]:
    # Wildcards are escaped after folding, because folding maps full-width characters to ASCII ones.
    return "%" + func.regexp_replace(func.fold_text(word), "[%_/]", r"/\&", "g", type_=Text) + "%"


def find_user(*conditions: ColumnElement[bool]) -> User | None:
    return db.session.scalar(select(User).where(*conditions))


def lock_user(user_id: UUID) -> User:
    """Reload the user under a row lock that serializes changes to the account, but not inserts that refer to it."""
    return db.session.get_one(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
