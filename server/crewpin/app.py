"""The application factory."""

import jwt
import orjson
from flask import Flask
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from crewpin.administration import (
    audit_routes,
    deletion_routes,
    organization_routes,
    role_routes,
    settings_routes,
    user_routes,
)
from crewpin.administration import commands as administration_commands
from crewpin.administration.imports import routes as user_import_routes
from crewpin.approvals import routes as approval_routes
from crewpin.attendance import routes as attendance_routes
from crewpin.auth import pages as password_pages
from crewpin.auth import routes as auth_routes
from crewpin.auth.authentication import enforce_access_policy
from crewpin.config import Config
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import build_engine_url, db
from crewpin.core.deferred import init_deferred_calls
from crewpin.core.dependencies import Dependencies
from crewpin.core.error_handlers import register_error_handlers
from crewpin.core.http import add_response_headers, yield_to_waiting_requests
from crewpin.core.limits import MAX_REQUEST_BYTES
from crewpin.core.serialization import OrjsonProvider, encode_json
from crewpin.dashboard import routes as dashboard_routes
from crewpin.diagnostics import routes as diagnostics_routes
from crewpin.documents import certification_routes, document_routes
from crewpin.documents.items import can_review_file
from crewpin.files import routes as file_routes
from crewpin.files.access import init_file_access
from crewpin.incidents import routes as incident_routes
from crewpin.incidents.queries import can_view_photo
from crewpin.jobs import run_jobs
from crewpin.messaging import routes as messaging_routes
from crewpin.notifications import routes as notification_routes
from crewpin.payroll import routes as payroll_routes
from crewpin.roster import routes as roster_routes
from crewpin.scheduling import availability_routes, position_routes, venue_routes
from crewpin.sockets.routes import init_sockets, ticket_blueprint
from crewpin.staffing import event_routes, planning_routes, requirement_routes, worker_routes
from crewpin.timesheets import routes as timesheet_routes
from crewpin.tracking import routes as tracking_routes
from crewpin.training import assignment_routes, module_routes
from crewpin.users import routes as profile_routes

# The default random_page_cost models a spinning disk, and makes PostgreSQL scan a whole table to join one page of rows.
# JIT compilation and parallel workers take longer to start than a request's queries take to run.
CONNECTION_OPTIONS = "-c timezone=UTC -c random_page_cost=1.1 -c jit=off -c max_parallel_workers_per_gather=0"

BLUEPRINTS: list[ApiBlueprint] = [
    diagnostics_routes.health_blueprint,
    diagnostics_routes.error_reports_blueprint,
    auth_routes.blueprint,
    profile_routes.blueprint,
    audit_routes.blueprint,
    deletion_routes.blueprint,
    organization_routes.blueprint,
    role_routes.blueprint,
    settings_routes.blueprint,
    user_routes.blueprint,
    user_import_routes.blueprint,
    ticket_blueprint,
    notification_routes.blueprint,
    messaging_routes.blueprint,
    tracking_routes.blueprint,
    venue_routes.blueprint,
    worker_routes.blueprint,
    availability_routes.blueprint,
    attendance_routes.blueprint,
    timesheet_routes.blueprint,
    approval_routes.blueprint,
    payroll_routes.run_blueprint,
    payroll_routes.period_blueprint,
    position_routes.blueprint,
    event_routes.blueprint,
    planning_routes.blueprint,
    roster_routes.blueprint,
    dashboard_routes.blueprint,
    file_routes.blueprint,
    certification_routes.blueprint,
    document_routes.blueprint,
    module_routes.blueprint,
    assignment_routes.blueprint,
    requirement_routes.blueprint,
    incident_routes.blueprint,
]


def create_app(config: Config, dependencies: Dependencies) -> Flask:
    app = Flask("crewpin", static_folder=None)
    app.json = OrjsonProvider(app)
    app.extensions["crewpin.config"] = config
    app.extensions["crewpin.dependencies"] = dependencies
    app.config.update(_build_flask_settings(config))
    if config.trusted_proxy_count:
        proxy_count = config.trusted_proxy_count
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    db.init_app(app)
    JWTManager(app)
    Mail(app)
    init_deferred_calls(app)
    app.before_request(yield_to_waiting_requests)
    init_file_access(app, [can_review_file, can_view_photo])
    app.before_request(enforce_access_policy)
    app.after_request(add_response_headers)
    # crewpin.openapi documents these through flask-smorest's Api, whose document a worker has no use for.
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.register_blueprint(password_pages.blueprint)
    init_sockets(app)
    register_error_handlers(app)
    app.register_blueprint(administration_commands.blueprint)
    app.cli.add_command(run_jobs)
    return app


def _build_flask_settings(config: Config) -> dict[str, object]:
    return {
        # Flask's own SECRET_KEY stays unset: it would open a cookie session, which nothing uses, on every request.
        "JWT_SECRET_KEY": jwt.Key.load(config.secret_key, "HS256"),
        "JWT_ENCODE_NBF": False,
        "JWT_COOKIE_CSRF_PROTECT": False,
        # Allows for clock differences between the hosts that issue and verify a token.
        "JWT_DECODE_LEEWAY": 60,
        "MAIL_SERVER": config.mail_server,
        "MAIL_PORT": config.mail_port,
        "MAIL_USE_TLS": config.mail_use_tls,
        "MAIL_USERNAME": config.mail_username,
        "MAIL_PASSWORD": config.mail_password,
        "MAIL_DEFAULT_SENDER": config.mail_default_sender,
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "SQLALCHEMY_DATABASE_URI": build_engine_url(config.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": config.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            # Parameters include password hashes and descriptors, which must not reach a log.
            "hide_parameters": True,
            "json_serializer": encode_json,
            "json_deserializer": orjson.loads,
            "connect_args": {
                "options": CONNECTION_OPTIONS,
                "connect_timeout": 5,
                # Otherwise a query to a host that has vanished holds its connection for 15 minutes or more.
                "tcp_user_timeout": 10_000,
                "keepalives_idle": 10,
                "keepalives_interval": 5,
            },
        },
    }
