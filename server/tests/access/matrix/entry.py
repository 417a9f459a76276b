import io
import json
import re
from dataclasses import dataclass
from string import Template


@dataclass(frozen=True)
class Entry:
    """A request that succeeds for `caller`. `$name` stands for an id of the `scenario` fixture.

    A user needs one of the space-separated `permissions`; with none listed, any signed-in user is admitted.
    A user who has the permission gets one of `out_of_scope_statuses` for another's private record in the path or body.
    """

    request_line: str
    caller: str
    permissions: str = ""
    body: dict | None = None
    file_content: bytes | None = None
    out_of_scope_statuses: tuple[int, ...] = (404,)

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def route(self):
        return normalize_route(self.request_line.partition("?")[0])

    @property
    def target_names(self):
        """The names of the ids in the path and the body. An id in the query only filters."""
        return set(Template(self.request_line.partition("?")[0] + json.dumps(self.body)).get_identifiers())

    def build_url(self, ids):
        return Template(self.request_line.split()[1]).substitute(ids)

    def build_body(self, ids):
        return json.loads(Template(json.dumps(self.body)).substitute(ids))

    def send_request(self, client, ids):
        url = self.build_url(ids)
        if self.file_content is not None:
            return client.post(url, data={"file": (io.BytesIO(self.file_content), "upload")})
        return client.open(url, method=self.method, json=self.build_body(ids), buffered=True)


def normalize_route(route):
    """Replace each path parameter, in Flask's, OpenAPI's or an entry's notation, with an asterisk."""
    return re.sub(r"<[\w:]+>|\{\w+\}|\$\w+", "*", route)
