from flask import Blueprint, Flask, g, request
from flask_sock import Sock
from gevent import Greenlet
from gevent.event import Event
from simple_websocket import Server

from crewpin.core.access import allow_anonymous, get_acting_user, get_session_id, require_sign_in
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.limits import MEBIBYTE
from crewpin.sockets.connection import CloseCode, Connection, SocketIdentity
from crewpin.sockets.frames import handle_frame
from crewpin.sockets.hub import SocketHub, get_socket_hub
from crewpin.sockets.schemas import SocketTicketSchema
from crewpin.sockets.tickets import issue_ticket, redeem_ticket
from crewpin.users.sessions import authenticate_session

PROTOCOL_PING_INTERVAL_S = 30
# Applies to one frame and to the frames that wait to be handled. Beyond it the socket is closed.
MAX_BUFFERED_INPUT_LENGTH = MEBIBYTE

ticket_blueprint = ApiBlueprint("SocketTickets", __name__)
socket_blueprint = Blueprint("socket", __name__)
sock = Sock()


def init_sockets(app: Flask) -> None:
    app.config["SOCK_SERVER_OPTIONS"] = {
        "ping_interval": PROTOCOL_PING_INTERVAL_S,
        "max_message_size": MAX_BUFFERED_INPUT_LENGTH,
        # The ticket authenticates the socket. No cookie does, so another origin gains nothing.
        "cors_allowed_origins": "*",
        # gevent's own classes take less memory per socket than the patched ones of threading.
        "thread_class": lambda target: Greenlet(run=target),
        "event_class": Event,
    }
    app.extensions["crewpin.socket_hub"] = SocketHub(app)
    app.register_blueprint(socket_blueprint)


@ticket_blueprint.post("/auth/socket-tickets")
@require_sign_in
@ticket_blueprint.response(201, SocketTicketSchema)
def create_socket_ticket() -> JsonObject:
    """A token for /ws?token=, valid once and for 30 seconds."""
    token = issue_ticket(SocketIdentity(get_acting_user().id, get_session_id()), now=get_now())
    db.session.commit()
    return {"token": token}


@socket_blueprint.before_request
def subscribe_connection() -> None:
    """Subscribe before the handshake, so that an app that resyncs when the socket opens misses nothing."""
    identity = redeem_ticket(request.args.get("token", ""), now=get_now())
    db.session.commit()
    hub = get_socket_hub()
    hub.start_listening()
    g.connection = Connection(identity)
    hub.add_connection(g.connection)
    # Checked after subscribing: a session that ends from here on closes the connection through the hub.
    authenticate_session(identity.session_id, now=get_now())
    db.session.remove()
    # Declines permessage-deflate, which nearly doubles the memory of a socket and has no setting.
    request.environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)


@socket_blueprint.teardown_request
def unsubscribe_connection(_error: BaseException | None) -> None:
    if "connection" in g:
        get_socket_hub().remove_connection(g.pop("connection"))


@sock.route("/ws", bp=socket_blueprint)  # type: ignore[untyped-decorator]
@allow_anonymous
def serve_socket(websocket: Server) -> None:
    connection: Connection = g.connection
    connection.attach_websocket(websocket)
    try:
        while not connection.is_closing:
            payload = websocket.receive()
            if sum(map(len, websocket.input_buffer)) > MAX_BUFFERED_INPUT_LENGTH:
                connection.close(CloseCode.POLICY_VIOLATION)
            elif payload is not None:
                handle_frame(connection, payload)
    finally:
        connection.close(CloseCode.NORMAL)
        connection.wait_until_closed()
