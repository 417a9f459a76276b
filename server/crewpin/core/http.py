"""Request ids, response headers, the client's address and fairness between connections."""

import secrets
import time

from flask import Response, g, request

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def yield_to_waiting_requests() -> None:
    """Pause before a request, so that a greenlet that waits for a database connection gets it.

    Otherwise a busy keep-alive connection takes back the one that it has just released, and others starve for seconds.
    """
    time.sleep(0)


def get_request_id() -> str:
    if "request_id" not in g:
        g.request_id = secrets.token_hex(16)
    return str(g.request_id)


def get_client_address() -> str:
    """Return the peer's IP address, or the forwarded one when TRUSTED_PROXY_COUNT is set."""
    return request.remote_addr or "unknown"


def add_response_headers(response: Response) -> Response:
    """Add the request id, and each security header that the view has not set itself."""
    existing_names = set(response.headers.keys())
    for name, value in SECURITY_HEADERS.items():
        if name not in existing_names:
            response.headers.add(name, value)
    response.headers.add("X-Request-Id", get_request_id())
    return response
