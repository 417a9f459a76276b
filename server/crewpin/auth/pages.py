"""The set-password page that mailed links open. It needs neither the app nor JavaScript."""

from collections.abc import Mapping
from http import HTTPStatus

from flask import Blueprint, Response, render_template, request

from crewpin.auth.errors import InvalidLinkError, WeakPasswordError
from crewpin.auth.password_links import get_link_user
from crewpin.auth.passwords import MIN_PASSWORD_LENGTH, set_password_by_link
from crewpin.core.access import allow_anonymous
from crewpin.core.database import db
from crewpin.core.dependencies import get_config, get_now
from crewpin.users.agency import get_agency_settings

CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"

blueprint = Blueprint("password_pages", __name__)


@blueprint.get("/auth/password")
@allow_anonymous
def show_password_form() -> Response:
    # Opening the page does not use the link up, since mail scanners open links too.
    return _render_form(request.args.get("token", ""), errors={})


@blueprint.post("/auth/password-form")
@allow_anonymous
def submit_password_form() -> Response:
    token, password = request.form["token"], request.form["password"]
    if password != request.form["confirmation"]:
        return _render_form(token, errors={"confirmation": "The two passwords don't match."})
    try:
        user = set_password_by_link(token, password, now=get_now())
    except WeakPasswordError as error:
        return _render_form(token, errors={"password": error.message})
    db.session.commit()
    config = get_config()
    return _render_page(
        "password_saved",
        HTTPStatus.OK,
        email=user.email,
        app_store_url=config.app_store_url,
        play_store_url=config.play_store_url,
    )


@blueprint.errorhandler(InvalidLinkError)
def show_expired_link(_error: InvalidLinkError) -> Response:
    return _render_page("link_expired", HTTPStatus.GONE)


def _render_form(token: str, *, errors: Mapping[str, str]) -> Response:
    return _render_page(
        "set_password",
        HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK,
        token=token,
        email=get_link_user(token, now=get_now()).email,
        agency_name=get_agency_settings().name,
        min_length=MIN_PASSWORD_LENGTH,
        errors=errors,
    )


def _render_page(name: str, status: HTTPStatus, **context: object) -> Response:
    html = render_template(f"pages/{name}.html", **context)
    return Response(html, status, headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY})
