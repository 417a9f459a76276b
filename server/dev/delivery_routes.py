"""Shows what the recorder has captured, for the preview's control panel and the end-to-end tests."""

from flask import Blueprint, Response, jsonify

from crewpin.core.access import allow_anonymous
from dev.recorders import DeliveryRecorder

MAX_LISTED_DELIVERY_COUNT = 500


def create_delivery_blueprint(recorder: DeliveryRecorder) -> Blueprint:
    blueprint = Blueprint("dev_deliveries", __name__)

    @blueprint.get("/dev/deliveries")
    @allow_anonymous
    def list_deliveries() -> Response:
        """The most recent deliveries, oldest first."""
        return jsonify(items=recorder.list_deliveries()[-MAX_LISTED_DELIVERY_COUNT:])

    return blueprint
