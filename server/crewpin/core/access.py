"""Each view declares who may call it. crewpin.auth.authentication enforces that before the view runs."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from enum import Enum, auto
from typing import Any, TypeVar, cast
from uuid import UUID

from flask import g

from crewpin.core.errors import ForbiddenError
from crewpin.core.permissions import Permission

View = TypeVar("View", bound=Callable[..., Any])


@dataclass(frozen=True, slots=True, kw_only=True)
class ActingUser:
    id: UUID
    name: str
    org_id: UUID
    is_client: bool
    is_face_exempt: bool
    permissions: frozenset[Permission]
    # True only in a view with allow_face_lockout.
    is_face_locked_out: bool = False

    def has_permission(self, permission: Permission) -> bool:
        return permission in self.permissions

    def check_permission(self, permission: Permission) -> None:
        if permission not in self.permissions:
            raise ForbiddenError(f"user_id={self.id} permission={permission}")


class SessionRequirement(Enum):
    NONE = auto()
    OPTIONAL = auto()
    FACE_STEP = auto()
    SIGNED_IN = auto()


@dataclass(frozen=True)
class AccessPolicy:
    session: SessionRequirement
    any_of_permissions: frozenset[Permission] = frozenset()
    allows_face_lockout: bool = False


def require_permission(permission: Permission, *alternatives: Permission) -> Callable[[View], View]:
    """Admit a signed-in user who has at least one of the given permissions."""
    policy = AccessPolicy(SessionRequirement.SIGNED_IN, frozenset([permission, *alternatives]))
    return lambda view: _set_access_policy(view, policy)


def require_sign_in(view: View) -> View:
    return _set_access_policy(view, AccessPolicy(SessionRequirement.SIGNED_IN))


def allow_face_step(view: View) -> View:
    """Admit any live session, including one that has not passed the face check."""
    return _set_access_policy(view, AccessPolicy(SessionRequirement.FACE_STEP))


def allow_face_lockout(view: View) -> View:
    """Also admit a session that face mismatches have just ended. Put it above the view's access decorator."""
    return _set_access_policy(view, replace(get_access_policy(view), allows_face_lockout=True))


def allow_anonymous(view: View) -> View:
    return _set_access_policy(view, AccessPolicy(SessionRequirement.NONE))


def allow_optional_session(view: View) -> View:
    """Admit anyone. find_acting_user returns the caller if the request has a live session."""
    return _set_access_policy(view, AccessPolicy(SessionRequirement.OPTIONAL))


def _set_access_policy(view: View, policy: AccessPolicy) -> View:
    vars(view)["access_policy"] = policy
    return view


def get_access_policy(view: Callable[..., Any]) -> AccessPolicy:
    if "access_policy" not in vars(view):
        raise LookupError(f"View {view.__name__} has no access decorator from crewpin.core.access")
    return cast(AccessPolicy, vars(view)["access_policy"])


def get_acting_user() -> ActingUser:
    return cast(ActingUser, g.acting_user)


def find_acting_user() -> ActingUser | None:
    return cast(ActingUser | None, g.get("acting_user"))


def get_session_id() -> UUID:
    return cast(UUID, g.session_id)
