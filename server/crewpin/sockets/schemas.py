"""The socket's frames. The data of message.new is a Message, and that of notification.new a Notification."""

from marshmallow import fields

from crewpin.core.realtime import FrameType
from crewpin.core.schemas import ErrorSchema, Schema
from crewpin.messaging.schemas import MessageCreateSchema, ThreadReadSchema


class SocketTicketSchema(Schema):
    token = fields.String(required=True)


class SocketFrameSchema(Schema):
    type = fields.Enum(FrameType, by_value=True, required=True)
    data = fields.Dict(load_default=dict)


class MessageSendFrameSchema(MessageCreateSchema):
    thread_id = fields.UUID(required=True)


class MessageReadRequestSchema(ThreadReadSchema):
    thread_id = fields.UUID(required=True)


class MessageReadFrameSchema(Schema):
    thread_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    message_id = fields.UUID(required=True)
    sequence = fields.Integer(required=True)
    previous_sequence = fields.Integer(required=True)


class DataChangedFrameSchema(Schema):
    tags = fields.List(fields.String(), required=True)
    id = fields.UUID()
    row = fields.Dict()


class ErrorFrameSchema(ErrorSchema):
    status = fields.Integer(required=True, metadata={"description": "The equivalent HTTP status."})
    id = fields.String(metadata={"description": "The id in the frame that was refused."})


# No route refers to these, so the OpenAPI document lists them explicitly.
FRAME_SCHEMAS = [
    SocketFrameSchema,
    MessageSendFrameSchema,
    MessageReadRequestSchema,
    MessageReadFrameSchema,
    DataChangedFrameSchema,
    ErrorFrameSchema,
]
