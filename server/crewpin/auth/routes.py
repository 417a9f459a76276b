from flask import Response

from crewpin.auth import codes, password_links, passwords, schemas, sign_in
from crewpin.auth.throttling import commit_attempt
from crewpin.core.access import allow_anonymous, allow_face_step, get_acting_user, get_session_id, require_sign_in
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.http import get_client_address
from crewpin.users.profile import load_profile
from crewpin.users.sessions import revoke_session, revoke_user_sessions

blueprint = ApiBlueprint("Auth", __name__)


@blueprint.get("/auth/options")
@allow_anonymous
@blueprint.response(200, schemas.SignInOptionsSchema)
def get_sign_in_options() -> JsonObject:
    return {"is_phone_sign_in_available": codes.is_phone_sign_in_available()}


@blueprint.post("/auth/login")
@allow_anonymous
@blueprint.arguments(schemas.LoginRequestSchema)
@blueprint.response(200, schemas.SignInSchema)
def log_in(body: JsonObject) -> sign_in.SignIn:
    """Unless faceStep is none, the token is valid only for the face step and for signing out."""
    with commit_attempt():
        return sign_in.sign_in_with_password(
            body["email"], body["password"], client_address=get_client_address(), now=get_now()
        )


@blueprint.post("/auth/codes")
@allow_anonymous
@blueprint.arguments(schemas.CodeRequestSchema)
@blueprint.response(202)
def send_code(body: JsonObject) -> Response:
    """The answer is the same for a number that is not registered."""
    codes.send_code(body["phone"], client_address=get_client_address(), now=get_now())
    db.session.commit()
    return Response(status=202)


@blueprint.post("/auth/codes/verify")
@allow_anonymous
@blueprint.arguments(schemas.CodeVerificationSchema)
@blueprint.response(200, schemas.SignInSchema)
def verify_code(body: JsonObject) -> sign_in.SignIn:
    with commit_attempt():
        return codes.sign_in_with_code(body["phone"], body["code"], client_address=get_client_address(), now=get_now())


@blueprint.post("/auth/face")
@allow_face_step
@blueprint.arguments(schemas.FaceRequestSchema)
@blueprint.response(200, schemas.SessionSchema)
def verify_face(body: JsonObject) -> JsonObject:
    """Enrols the face at the first sign-in. A mismatch is 403, and the third in a row is 401."""
    user_id = get_acting_user().id
    with commit_attempt():
        token = sign_in.complete_face_step(
            user_id, session_id=get_session_id(), client_address=get_client_address(), now=get_now(), **body
        )
        return {"token": token, "user": load_profile(user_id)}


@blueprint.post("/auth/logout")
@allow_face_step
@blueprint.response(204)
def log_out() -> None:
    revoke_session(get_session_id(), now=get_now())
    db.session.commit()


@blueprint.post("/auth/logout-all")
@require_sign_in
@blueprint.response(204)
def log_out_everywhere() -> None:
    """Ends all of the caller's sessions, this one included."""
    revoke_user_sessions(get_acting_user().id, now=get_now())
    db.session.commit()


@blueprint.post("/auth/reset")
@allow_anonymous
@blueprint.arguments(schemas.ResetRequestSchema)
@blueprint.response(202)
def request_password_reset(body: JsonObject) -> Response:
    """The answer is the same for an address that is not registered."""
    password_links.request_password_reset(body["email"], client_address=get_client_address(), now=get_now())
    db.session.commit()
    return Response(status=202)


@blueprint.post("/auth/password")
@allow_anonymous
@blueprint.arguments(schemas.SetPasswordRequestSchema)
@blueprint.response(204)
def set_password(body: JsonObject) -> None:
    """Uses the token of an invitation or reset link, and ends the user's sessions."""
    passwords.set_password_by_link(body["token"], body["password"], now=get_now())
    db.session.commit()


@blueprint.post("/me/password")
@require_sign_in
@blueprint.arguments(schemas.ChangePasswordRequestSchema)
@blueprint.response(204)
def change_password(body: JsonObject) -> None:
    """Ends the caller's other sessions."""
    with commit_attempt():
        passwords.change_password(
            get_acting_user().id,
            session_id=get_session_id(),
            client_address=get_client_address(),
            now=get_now(),
            **body,
        )
