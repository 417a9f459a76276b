from uuid import UUID

from flask import Response, jsonify

from crewpin.administration import credentials, user_queries, users
from crewpin.administration.guards import lock_accounts_as
from crewpin.administration.user_schemas import (
    InvitationBatchSchema,
    UserCountsSchema,
    UserCreateSchema,
    UserListQuerySchema,
    UserSchema,
    UserUpdateSchema,
)
from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import build_page_schema, paginate
from crewpin.core.permissions import Permission

blueprint = ApiBlueprint("Users", __name__)


@blueprint.get("/users")
@require_permission(Permission.USERS_MANAGE)
@blueprint.arguments(UserListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(UserSchema))
def list_users(arguments: JsonObject) -> Response:
    """q searches names, emails, phones and payroll ids, ignoring case and accents. Deleted users are left out."""
    query = user_queries.select_user_list(arguments, actor=get_acting_user())
    return paginate(query, arguments, serialize=user_queries.serialize_users).to_response()


@blueprint.get("/users/counts")
@require_permission(Permission.USERS_MANAGE)
@blueprint.response(200, UserCountsSchema)
def get_user_counts() -> JsonObject:
    return user_queries.count_users()


@blueprint.post("/users")
@require_permission(Permission.USERS_MANAGE)
@blueprint.arguments(UserCreateSchema)
@blueprint.response(201, UserSchema)
def create_user(body: JsonObject) -> tuple[Response, int]:
    """Mails the invitation link."""
    user = users.create_user(body, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return _build_user_response(user.id), 201


@blueprint.get("/users/<uuid:user_id>")
@require_permission(Permission.USERS_MANAGE)
@blueprint.response(200, UserSchema)
def get_user(user_id: UUID) -> Response:
    return _build_user_response(user_id)


@blueprint.patch("/users/<uuid:user_id>")
@require_permission(Permission.USERS_MANAGE)
@blueprint.arguments(UserUpdateSchema)
@blueprint.response(200, UserSchema)
def update_user(body: JsonObject, user_id: UUID) -> Response:
    """Deactivating the user, or changing their organization or face exemption, signs them out."""
    users.update_user(user_id, body, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return _build_user_response(user_id)


@blueprint.post("/users/<uuid:user_id>/invite")
@require_permission(Permission.USERS_MANAGE)
@blueprint.response(200, UserSchema)
def invite_user(user_id: UUID) -> Response:
    credentials.resend_invitation(user_id, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return _build_user_response(user_id)


@blueprint.post("/users/<uuid:user_id>/reset-password")
@require_permission(Permission.USERS_MANAGE)
@blueprint.response(200, UserSchema)
def reset_user_password(user_id: UUID) -> Response:
    credentials.force_password_reset(user_id, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return _build_user_response(user_id)


@blueprint.post("/users/<uuid:user_id>/reset-face")
@require_permission(Permission.USERS_MANAGE)
@blueprint.response(200, UserSchema)
def reset_user_face(user_id: UUID) -> Response:
    credentials.reset_face(user_id, actor=get_acting_user(), now=get_now())
    db.session.commit()
    return _build_user_response(user_id)


@blueprint.post("/user-invitations")
@require_permission(Permission.USERS_MANAGE)
@blueprint.response(200, InvitationBatchSchema)
def invite_waiting_users() -> credentials.InvitationBatch:
    """Invites up to 1,000 users who have had no invitation. Repeat while remainingCount is above 0."""
    actor = lock_accounts_as(get_acting_user(), Permission.USERS_MANAGE)
    batch = credentials.invite_next_batch(held_permissions=actor.permissions, now=get_now())
    db.session.commit()
    return batch


def _build_user_response(user_id: UUID) -> Response:
    return jsonify(user_queries.load_user_details(user_id, actor=get_acting_user()))
