from http import HTTPStatus

from flask import Response, jsonify

from crewpin.core.database import JsonObject, db


def commit_and_respond(body: JsonObject, *, status: HTTPStatus) -> Response:
    """Encode body before the commit, so that a write whose response cannot be built is rolled back."""
    response = jsonify(body)
    response.status_code = status
    db.session.commit()
    return response
