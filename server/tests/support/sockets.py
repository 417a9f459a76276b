import json

from websockets.exceptions import ConnectionClosed

from tests.support.waiting import TIMEOUT_S


class AppSocket:
    """An open /ws connection. worker is the gunicorn process that holds it, and client has the same session."""

    def __init__(self, connection, *, worker, client):
        self.connection = connection
        self.worker = worker
        self.client = client

    def send_frame(self, frame_type, **data):
        self.connection.send(json.dumps({"type": frame_type, "data": data}))

    def receive_frame(self):
        return json.loads(self.connection.recv(TIMEOUT_S))

    def receive_data(self, frame_type):
        """Skip to the next frame of frame_type and return its data."""
        while (frame := self.receive_frame())["type"] != frame_type:
            pass
        return frame["data"]

    def drain_until_closed(self):
        """Return the remaining frames. Afterwards connection.close_code is set."""
        frames = []
        try:
            while True:
                frames.append(self.receive_frame())
        except ConnectionClosed:
            self.connection.close()
            return frames
