from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.messaging import history, service, threads
from crewpin.messaging.membership import get_thread_access, select_contacts, select_members
from crewpin.messaging.schemas import (
    ContactSchema,
    MessageCreateSchema,
    MessageListQuerySchema,
    MessageSchema,
    NameSearchQuerySchema,
    ThreadCreateSchema,
    ThreadMemberSchema,
    ThreadReadSchema,
    ThreadSchema,
)
from crewpin.notifications.schemas import UnreadCountSchema

blueprint = ApiBlueprint("Threads", __name__)


@blueprint.get("/threads")
@require_permission(Permission.MESSAGES_SEND)
@blueprint.arguments(NameSearchQuerySchema, location="query")
@blueprint.response(200, build_page_schema(ThreadSchema))
def list_threads(arguments: JsonObject) -> Response:
    """The caller's threads, by latest message."""
    return threads.list_threads(get_acting_user(), arguments=arguments, now=get_now()).to_response()


@blueprint.post("/threads")
@require_permission(Permission.MESSAGES_SEND)
@blueprint.arguments(ThreadCreateSchema)
@blueprint.response(201, ThreadSchema)
def create_thread(body: JsonObject) -> tuple[Response, int]:
    """Start a direct thread, or return the one that the two people already have."""
    thread_id = threads.open_direct_thread(body["member_ids"], user=get_acting_user(), now=get_now())
    db.session.commit()
    return jsonify(threads.get_thread(thread_id, user=get_acting_user())), 201


@blueprint.get("/threads/unread-count")
@require_permission(Permission.MESSAGES_SEND)
@blueprint.response(200, UnreadCountSchema)
def get_unread_message_count() -> JsonObject:
    return {"unread_count": threads.count_unread_messages(get_acting_user())}


@blueprint.get("/threads/<uuid:thread_id>")
@require_permission(Permission.MESSAGES_SEND)
@blueprint.response(200, ThreadSchema)
def get_thread(thread_id: UUID) -> Response:
    return jsonify(threads.get_thread(thread_id, user=get_acting_user()))


@blueprint.get("/threads/<uuid:thread_id>/members", tags=["ThreadMembers"])
@require_permission(Permission.MESSAGES_SEND)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(ThreadMemberSchema))
def list_thread_members(arguments: JsonObject, thread_id: UUID) -> Response:
    """Managers first, then by name."""
    return paginate(select_members(get_thread_access(thread_id, user=get_acting_user())), arguments).to_response()


@blueprint.post("/threads/<uuid:thread_id>/read")
@require_permission(Permission.MESSAGES_SEND)
@blueprint.arguments(ThreadReadSchema)
@blueprint.response(200, ThreadSchema)
def mark_thread_read(body: JsonObject, thread_id: UUID) -> Response:
    access = get_thread_access(thread_id, user=get_acting_user())
    service.mark_thread_read(access, message_id=body.get("message_id"), now=get_now())
    db.session.commit()
    return jsonify(threads.get_thread(thread_id, user=access.user))


@blueprint.get("/threads/<uuid:thread_id>/messages", tags=["Messages"])
@require_permission(Permission.MESSAGES_SEND)
@blueprint.arguments(MessageListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(MessageSchema))
def list_messages(arguments: JsonObject, thread_id: UUID) -> Response:
    """A page in stored order. With after, nextCursor leads to newer messages; without it, to older ones."""
    access = get_thread_access(thread_id, user=get_acting_user())
    return history.list_messages(access, arguments=arguments).to_response()


@blueprint.post("/threads/<uuid:thread_id>/messages", tags=["Messages"])
@require_permission(Permission.MESSAGES_SEND)
@blueprint.arguments(MessageCreateSchema)
@blueprint.response(201, MessageSchema)
@blueprint.alt_response(200, schema=MessageSchema, success=True, description="The id was already stored")
def send_message(body: JsonObject, thread_id: UUID) -> tuple[Response, int]:
    access = get_thread_access(thread_id, user=get_acting_user())
    message, is_new = service.send_message(access, service.MessageDraft(**body), now=get_now())
    db.session.commit()
    return jsonify(message), 201 if is_new else 200


@blueprint.get("/contacts", tags=["Contacts"])
@require_permission(Permission.MESSAGES_SEND)
@blueprint.arguments(NameSearchQuerySchema, location="query")
@blueprint.response(200, build_page_schema(ContactSchema))
def list_contacts(arguments: JsonObject) -> Response:
    """The people with whom the caller may start a direct thread."""
    return paginate(select_contacts(get_acting_user(), search=arguments["q"]), arguments).to_response()
