import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, or_, select

from crewpin.administration.errors import UserNotFoundError
from crewpin.administration.guards import match_roles_within
from crewpin.administration.models import DeletionRequest, DeletionStatus
from crewpin.administration.user_schemas import OnboardingState
from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db
from crewpin.core.pagination import AnySelect
from crewpin.core.serialization import AnyRow, serialize_rows
from crewpin.users.contacts import format_phone
from crewpin.users.models import User
from crewpin.users.queries import IS_ACTIVE_USER, match_search_terms, select_users

IS_LISTED_USER = User.deleted_at.is_(None)
IS_AWAITING_SIGN_IN = and_(IS_ACTIVE_USER, User.last_sign_in_at.is_(None))
IS_AWAITING_INVITATION = and_(IS_AWAITING_SIGN_IN, User.invited_at.is_(None), User.password_hash.is_(None))


def select_user_details(actor: ActingUser) -> AnySelect:
    """Select the columns for serialize_users."""
    onboarding_state = case(
        (User.last_sign_in_at.is_not(None), OnboardingState.SIGNED_IN.value),
        (and_(User.invited_at.is_(None), User.password_hash.is_(None)), OnboardingState.NOT_INVITED.value),
        else_=OnboardingState.INVITED.value,
    )
    return select_users().add_columns(
        onboarding_state.label("onboarding_state"),
        User.password_hash.is_not(None).label("has_password"),
        and_(IS_LISTED_USER, match_roles_within(actor.permissions)).label("is_editable"),
        User.invited_at,
        User.last_sign_in_at,
        User.deleted_at,
    )


def serialize_users(rows: Sequence[AnyRow]) -> list[JsonObject]:
    """Return the fields of UserSchema."""
    return [{**user, "formattedPhone": format_phone(user["phone"])} for user in serialize_rows(rows)]


def load_user_details(user_id: UUID, *, actor: ActingUser) -> JsonObject:
    row = db.session.execute(select_user_details(actor).where(User.id == user_id)).one_or_none()
    if row is None:
        raise UserNotFoundError(f"user_id={user_id}")
    return serialize_users([row])[0]


def select_user_list(filters: JsonObject, *, actor: ActingUser) -> AnySelect:
    query = select_user_details(actor).where(IS_LISTED_USER).order_by(User.sort_name, User.id)
    for column in (User.status, User.role_id, User.org_id):
        if column.key in filters:
            query = query.where(column == filters[column.key])
    if "has_signed_in" in filters:
        query = query.where(User.last_sign_in_at.is_not(None) if filters["has_signed_in"] else IS_AWAITING_SIGN_IN)
    if filters.get("q"):
        query = query.where(_match_search(filters["q"]))
    return query


def _match_search(search: str) -> ColumnElement[bool]:
    condition = match_search_terms(User.search_text, search)
    if not re.fullmatch(r"[0-9+() .-]+", search):
        return condition
    # A stored number has no punctuation and no national trunk prefix.
    digits = re.sub(r"\D", "", search).removeprefix("0")
    return or_(condition, match_search_terms(User.search_text, digits)) if digits else condition


def count_users() -> JsonObject:
    pending_deletion_count = select(func.count()).where(DeletionRequest.status == DeletionStatus.PENDING)
    query = select(
        func.count().label("total_count"),
        func.count().filter(IS_AWAITING_SIGN_IN).label("not_signed_in_count"),
        func.count().filter(IS_AWAITING_INVITATION).label("not_invited_count"),
        func.count().filter(~IS_ACTIVE_USER).label("deactivated_count"),
        pending_deletion_count.scalar_subquery().label("pending_deletion_count"),
    ).where(IS_LISTED_USER)
    return db.session.execute(query).one()._asdict()
