"""Enforces each view's access policy."""

from collections.abc import Callable
from contextlib import suppress
from typing import Any

from flask import current_app, g, request

from crewpin.auth.tokens import decode_session_id
from crewpin.core.access import SessionRequirement, get_access_policy
from crewpin.core.autocommit import apply_autocommit
from crewpin.core.dependencies import get_now
from crewpin.core.errors import ForbiddenError, UnauthorizedError
from crewpin.users.sessions import authenticate_session


def enforce_access_policy() -> None:
    # Without an endpoint Flask answers 404 or 405. It answers OPTIONS itself, without calling the view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    view = current_app.view_functions[request.endpoint]
    policy = get_access_policy(view)
    if policy.session is SessionRequirement.NONE:
        return
    if policy.session is SessionRequirement.OPTIONAL:
        with suppress(UnauthorizedError):
            _identify_user(view, allow_face_step=True)
        return

    _identify_user(
        view,
        allow_face_step=policy.session is SessionRequirement.FACE_STEP,
        allow_face_lockout=policy.allows_face_lockout,
    )
    if policy.any_of_permissions and policy.any_of_permissions.isdisjoint(g.acting_user.permissions):
        raise ForbiddenError(f"user_id={g.acting_user.id} endpoint={request.endpoint}")


def _identify_user(view: Callable[..., Any], *, allow_face_step: bool, allow_face_lockout: bool = False) -> None:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise UnauthorizedError("Authorization header has no bearer token")
    g.session_id = decode_session_id(token)
    apply_autocommit(view)
    g.acting_user = authenticate_session(
        g.session_id, now=get_now(), allow_face_step=allow_face_step, allow_face_lockout=allow_face_lockout
    )
