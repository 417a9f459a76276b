from dataclasses import replace

from sqlalchemy import make_url

from crewpin.app import create_app
from crewpin.core.database import db


def test_health_makes_no_query(anonymous_client, record_queries):
    with record_queries() as statements:
        response = anonymous_client.get("/health")

    assert (response.status_code, statements) == (200, [])


def test_ready_with_a_database(anonymous_client):
    assert anonymous_client.get("/ready").status_code == 200


def test_not_ready_without_a_database(config, dependencies):
    missing_database_url = make_url(config.database_url).set(database="crewpin_missing")
    app = create_app(replace(config, database_url=missing_database_url.render_as_string(False)), dependencies)

    response = app.test_client().get("/ready")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_pooled_connection_gives_up_on_a_silent_host(app):
    parameters = db.session.connection().connection.driver_connection.info.get_parameters()

    assert (parameters["tcp_user_timeout"], parameters["keepalives_idle"]) == ("10000", "10")
