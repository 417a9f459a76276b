"""SQL building blocks about users, for any feature's queries."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, and_, func, select, true
from sqlalchemy.orm import QueryableAttribute

from crewpin.core.permissions import Permission
from crewpin.users.models import Organization, OrganizationType, Role, User, UserStatus
from crewpin.users.roles import MAX_CLIENT_PERMISSIONS

# A user who has requested deletion works as before.
IS_ACTIVE_USER = User.status != UserStatus.DEACTIVATED


def select_user_ids_with_permission(*permissions: Permission) -> Select[UUID]:
    """Select the active users who have all the given permissions, after the limit on clients' users."""
    query = select(User.id).join(User.role).where(IS_ACTIVE_USER, Role.permissions.contains(list(permissions)))
    if MAX_CLIENT_PERMISSIONS.issuperset(permissions):
        return query
    return query.join(User.organization).where(Organization.type == OrganizationType.AGENCY)


def match_search_terms(folded_column: QueryableAttribute[str] | ColumnElement[str], search: str) -> ColumnElement[bool]:
    """Match rows that contain every word of search, ignoring case and accents.

    folded_column holds fold_text output: User.sort_name for the name, User.search_text to include contact details.
    """
    return and_(true(), *(folded_column.like(_build_like_pattern(word), escape="/") for word in search.split()))


def _build_like_pattern(word: str) -> ColumnElement[str]:
    # Wildcards are escaped after folding, because folding maps full-width characters to ASCII ones.
    return "%" + func.regexp_replace(func.fold_text(word), "[%_/]", r"/\&", "g", type_=Text) + "%"
