"""A session token is a JWT whose jti is the id of a UserSession. The row decides expiry and revocation."""

from functools import lru_cache
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from crewpin.core.dependencies import get_config
from crewpin.core.errors import UnauthorizedError
from crewpin.users.models import UserSession


def encode_session_token(session: UserSession) -> str:
    claims = {"jti": str(session.id)}
    return str(create_access_token(str(session.user_id), expires_delta=False, additional_claims=claims))


def decode_session_id(token: str) -> UUID:
    return _decode_session_id(token, get_config().secret_key)


# Verifying a JWT costs about as much as the session query, and its result depends only on the token and the key.
@lru_cache(maxsize=16_384)
def _decode_session_id(token: str, _secret_key: str) -> UUID:
    try:
        return UUID(decode_token(token)["jti"])
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError(f"Token rejected: {type(error).__name__}") from error
