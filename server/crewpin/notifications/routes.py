from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, get_session_id, require_sign_in
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.pagination import PageQuerySchema, paginate
from crewpin.notifications import inbox, settings
from crewpin.notifications.schemas import (
    NotificationPageSchema,
    NotificationSchema,
    NotificationSettingListSchema,
    NotificationSettingSchema,
    PushTokenSchema,
    UnreadCountSchema,
)

blueprint = ApiBlueprint("Notifications", __name__)


@blueprint.get("/notifications")
@require_sign_in
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(arguments: JsonObject) -> Response:
    """The caller's inbox, newest first."""
    user_id = get_acting_user().id
    page = paginate(inbox.select_notifications(user_id), arguments)
    return page.to_response(unreadCount=inbox.count_unread_notifications(user_id))


@blueprint.get("/notifications/unread-count")
@require_sign_in
@blueprint.response(200, UnreadCountSchema)
def get_unread_notification_count() -> JsonObject:
    return {"unread_count": inbox.count_unread_notifications(get_acting_user().id)}


@blueprint.post("/notifications/<uuid:notification_id>/read")
@require_sign_in
@blueprint.response(200, NotificationSchema)
def mark_notification_read(notification_id: UUID) -> Response:
    notification = inbox.mark_notification_read(notification_id, user_id=get_acting_user().id, now=get_now())
    db.session.commit()
    return jsonify(notification)


@blueprint.post("/notifications/read-all")
@require_sign_in
@blueprint.response(204)
def mark_all_notifications_read() -> None:
    inbox.mark_all_notifications_read(get_acting_user().id, now=get_now())
    db.session.commit()


@blueprint.get("/notification-settings", tags=["NotificationSettings"])
@require_sign_in
@blueprint.response(200, NotificationSettingListSchema)
def list_notification_settings() -> JsonObject:
    """The groups that apply to the caller's permissions."""
    return {"items": settings.list_group_settings(get_acting_user())}


@blueprint.patch("/notification-settings", tags=["NotificationSettings"])
@require_sign_in
@blueprint.arguments(NotificationSettingSchema)
@blueprint.response(200, NotificationSettingListSchema)
def update_notification_setting(body: JsonObject) -> JsonObject:
    """Switch one group's pushes and toasts on or off. Its notifications still reach the inbox."""
    settings.set_group_enabled(get_acting_user().id, **body)
    db.session.commit()
    return {"items": settings.list_group_settings(get_acting_user())}


@blueprint.put("/push-token", tags=["PushTokens"])
@require_sign_in
@blueprint.arguments(PushTokenSchema)
@blueprint.response(204)
def register_push_token(body: JsonObject) -> None:
    """Send the caller's pushes to this device until the session ends."""
    settings.assign_push_token(get_session_id(), **body)
    db.session.commit()
