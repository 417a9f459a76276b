import pytest
from flask import Flask

from dev.delivery_routes import create_delivery_blueprint
from dev.recorders import DeliveryRecorder


@pytest.fixture
def recorder(tmp_path):
    return DeliveryRecorder(tmp_path / "deliveries.jsonl")


def test_route_lists_deliveries_oldest_first(recorder):
    app = Flask(__name__)
    app.register_blueprint(create_delivery_blueprint(recorder))
    recorder.send_sms(to="+447700900123", text="123456")
    recorder.send_push(token="abc", platform="ios", title="New shift", body="Gala", data={})

    items = app.test_client().get("/dev/deliveries").json["items"]

    assert [(item["channel"], item["to"], item["text"]) for item in items] == [
        ("sms", "+447700900123", "123456"),
        ("push", "abc", "Gala"),
    ]


def test_partly_written_line_is_not_listed(recorder):
    recorder.path.write_bytes(b'{"channel": "sm')

    assert recorder.list_deliveries() == []
