from marshmallow import fields

from crewpin.core.schemas import Schema, Text
from crewpin.notifications.kinds import NotificationGroup, NotificationKind
from crewpin.users.models import PushPlatform


class NotificationSchema(Schema):
    id = fields.UUID(required=True)
    kind = fields.Enum(NotificationKind, by_value=True, required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    data = fields.Dict(
        keys=fields.String(),
        values=fields.String(),
        required=True,
        metadata={"description": "Ids that identify the screen to open, such as shiftId, eventId or threadId."},
    )
    created_at = fields.AwareDateTime(required=True)
    read_at = fields.AwareDateTime(required=True, allow_none=True)


class UnreadCountSchema(Schema):
    unread_count = fields.Integer(required=True)


class NotificationPageSchema(UnreadCountSchema):
    items = fields.List(fields.Nested(NotificationSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class NotificationSettingSchema(Schema):
    group = fields.Enum(NotificationGroup, by_value=True, required=True)
    is_enabled = fields.Boolean(required=True)


class NotificationSettingListSchema(Schema):
    items = fields.List(fields.Nested(NotificationSettingSchema), required=True)


class PushTokenSchema(Schema):
    token = Text(max_length=512, required=True)
    platform = fields.Enum(PushPlatform, by_value=True, required=True)
