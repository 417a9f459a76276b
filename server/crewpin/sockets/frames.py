"""Handles the frames that an app sends, each in its own short transaction."""

import logging
from uuid import UUID

import orjson
from marshmallow import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from crewpin.core.blueprint import build_invalid_input_error
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.errors import (
    ApiError,
    BadRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    UnauthorizedError,
)
from crewpin.core.permissions import Permission
from crewpin.core.realtime import FrameType, encode_frame
from crewpin.messaging.membership import ThreadAccess, get_thread_access
from crewpin.messaging.service import MessageDraft, mark_thread_read, send_message
from crewpin.sockets.connection import CloseCode, Connection
from crewpin.sockets.schemas import MessageReadRequestSchema, MessageSendFrameSchema, SocketFrameSchema
from crewpin.users.sessions import authenticate_session

logger = logging.getLogger(__name__)

MAX_FRAME_BYTES = 64 * 1024

_frame_schema = SocketFrameSchema()
_send_schema = MessageSendFrameSchema()
_read_schema = MessageReadRequestSchema()


class InvalidFrameError(BadRequestError):
    code = "invalid_frame"
    message = "A frame must be JSON with a known type and its data."


class FrameTooLargeError(PayloadTooLargeError):
    code = "frame_too_large"
    message = f"A frame can be at most {MAX_FRAME_BYTES // 1024} KiB."


def handle_frame(connection: Connection, payload: str | bytes) -> None:
    """Act on one frame. A failure is answered with an error frame, and only an ended session closes the socket."""
    data: JsonObject = {}
    try:
        frame_type, data = _parse_frame(payload)
        _dispatch_frame(connection, frame_type, data)
    except UnauthorizedError:
        connection.close(CloseCode.SESSION_ENDED)
    except ApiError as error:
        _send_error(connection, error, data)
    except ValidationError as error:
        _send_error(connection, build_invalid_input_error(error.messages), data)
    except (OperationalError, PoolTimeoutError):
        logger.exception("Database unavailable")
        _send_error(connection, ServiceUnavailableError(), data)
    except Exception:
        logger.exception("Handling a frame failed: user_id=%s", connection.identity.user_id)
        _send_error(connection, ApiError(), data)
    finally:
        # An idle socket must not hold a database connection.
        db.session.remove()


def _parse_frame(payload: str | bytes) -> tuple[FrameType, JsonObject]:
    encoded = payload.encode() if isinstance(payload, str) else payload
    if len(encoded) > MAX_FRAME_BYTES:
        raise FrameTooLargeError(f"byte_count={len(encoded)}")
    try:
        frame = _frame_schema.load(orjson.loads(encoded))
    except (orjson.JSONDecodeError, ValidationError) as error:
        raise InvalidFrameError(type(error).__name__) from error
    return frame["type"], frame["data"]


def _dispatch_frame(connection: Connection, frame_type: FrameType, data: JsonObject) -> None:
    match frame_type:
        case FrameType.PING:
            connection.send_frame(encode_frame(FrameType.PONG, {}))
        case FrameType.MESSAGE_SEND:
            _handle_message_send(connection, _send_schema.load(data))
        case FrameType.MESSAGE_READ:
            _handle_message_read(connection, _read_schema.load(data))
        case _:
            raise InvalidFrameError(f"type={frame_type} is sent only by the server")


def _handle_message_send(connection: Connection, values: JsonObject) -> None:
    access = _authorize_thread(connection, values.pop("thread_id"))
    message, is_new = send_message(access, MessageDraft(**values), now=get_now())
    db.session.commit()
    # A new message reaches its sender as a publication. A repeated one is acknowledged here.
    if not is_new:
        connection.send_frame(encode_frame(FrameType.MESSAGE_NEW, message))


def _handle_message_read(connection: Connection, values: JsonObject) -> None:
    access = _authorize_thread(connection, values["thread_id"])
    mark_thread_read(access, message_id=values.get("message_id"), now=get_now())
    db.session.commit()


def _authorize_thread(connection: Connection, thread_id: UUID) -> ThreadAccess:
    user = authenticate_session(connection.identity.session_id, now=get_now())
    user.check_permission(Permission.MESSAGES_SEND)
    return get_thread_access(thread_id, user=user)


def _send_error(connection: Connection, error: ApiError, data: JsonObject) -> None:
    content: JsonObject = {"code": error.code, "message": error.message, "status": error.status}
    if error.fields:
        content["fields"] = error.fields
    if isinstance(data.get("id"), str):
        content["id"] = data["id"]
    connection.send_frame(encode_frame(FrameType.ERROR, content))
