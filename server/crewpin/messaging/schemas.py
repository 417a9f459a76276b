from marshmallow import fields, validate

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Instant, Line, Schema, Text
from crewpin.messaging.history import MAX_LISTED_READER_COUNT
from crewpin.messaging.models import ThreadType
from crewpin.messaging.threads import MAX_LISTED_MEMBER_COUNT

MAX_MESSAGE_LENGTH = 2000


class NameSearchQuerySchema(PageQuerySchema):
    q = Line(max_length=100, min_length=0, load_default="")


class ContactSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    role_name = fields.String(required=True)
    org_name = fields.String(required=True)


class ThreadMemberSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    role_name = fields.String(required=True)
    is_manager = fields.Boolean(required=True)


class MessagePreviewSchema(Schema):
    id = fields.UUID(required=True)
    sender_id = fields.UUID(required=True)
    sender_name = fields.String(required=True)
    text = fields.String(required=True)


class ThreadSchema(Schema):
    id = fields.UUID(required=True, metadata={"description": "A team thread has the id of its event."})
    type = fields.Enum(ThreadType, by_value=True, required=True)
    title = fields.String(required=True, metadata={"description": "The other person's name, or the event's."})
    event_id = fields.UUID(required=True, allow_none=True)
    member_ids = fields.List(
        fields.UUID(), required=True, metadata={"description": f"In a list, at most {MAX_LISTED_MEMBER_COUNT}."}
    )
    member_count = fields.Integer(required=True)
    unread_count = fields.Integer(required=True)
    last_message = fields.Nested(MessagePreviewSchema, required=True, allow_none=True)
    last_message_at = Instant(required=True, allow_none=True)


class ThreadCreateSchema(Schema):
    type = fields.String(
        required=True, validate=validate.OneOf([ThreadType.DIRECT.value], error="Each event already has a team thread.")
    )
    member_ids = fields.List(fields.UUID(), required=True, validate=validate.Length(min=1, max=2))


class MessageSchema(Schema):
    id = fields.UUID(required=True)
    thread_id = fields.UUID(required=True)
    sequence = fields.Integer(required=True, metadata={"description": "The position in the thread, from 1."})
    sender_id = fields.UUID(required=True)
    sender_name = fields.String(required=True)
    is_from_manager = fields.Boolean(required=True)
    text = fields.String(required=True)
    sent_at = Instant(required=True)
    offline = fields.Boolean(required=True)
    read_by = fields.List(
        fields.UUID(),
        required=True,
        metadata={"description": f"At most {MAX_LISTED_READER_COUNT} of the readers, starting with the caller."},
    )
    read_count = fields.Integer(required=True)


class MessageListQuerySchema(PageQuerySchema):
    after = fields.UUID()


class MessageCreateSchema(Schema):
    id = fields.UUID(required=True)
    text = Text(max_length=MAX_MESSAGE_LENGTH, required=True)
    sent_at = Instant(required=True, metadata={"description": "Kept only when offline is true."})
    offline = fields.Boolean(load_default=False)


class ThreadReadSchema(Schema):
    message_id = fields.UUID(metadata={"description": "The last message read. By default, the newest."})
