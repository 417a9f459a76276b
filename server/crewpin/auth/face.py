"""Stores, compares and erases face descriptors. The stored descriptor never leaves this module."""

import math
import secrets
import struct
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from sqlalchemy import bindparam, select, update

from crewpin.core.database import db
from crewpin.core.dependencies import get_config
from crewpin.users.models import User, UserSession
from crewpin.users.sessions import MAX_CONSECUTIVE_MISMATCHES, revoke_session

DESCRIPTOR_LENGTH = 128
FACE_MODEL_VERSION = "dlib-resnet-v1"
MATCH_THRESHOLD = 0.6

_NONCE_LENGTH = 12
_DESCRIPTOR_FORMAT = struct.Struct(f"<{DESCRIPTOR_LENGTH}d")
_SELECT_DESCRIPTOR = select(User.encrypted_face_descriptor).where(User.id == bindparam("user_id"))
_RESET_MISMATCH_COUNT = (
    update(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.face_mismatch_count > 0)
    .values(face_mismatch_count=0)
)


def verify_face(user_id: UUID, descriptor: Sequence[float]) -> bool:
    """Compare descriptor with the user's enrolled one. Return False if they have none."""
    ciphertext = db.session.connection().scalar(_SELECT_DESCRIPTOR, {"user_id": user_id})
    return matches_enrolled_face(descriptor, ciphertext=ciphertext, user_id=user_id)


def matches_enrolled_face(descriptor: Sequence[float], *, ciphertext: bytes | None, user_id: UUID) -> bool:
    """verify_face for a caller that has already selected the user's encrypted_face_descriptor."""
    if ciphertext is None:
        return False
    enrolled_descriptor = decrypt_descriptor(ciphertext, user_id=user_id, key=get_config().descriptor_key)
    return math.dist(enrolled_descriptor, descriptor) < MATCH_THRESHOLD


def record_face_attempt(session_id: UUID, *, is_match: bool, now: datetime) -> int:
    """Count the session's consecutive mismatches and return the attempts left. At 0 the session is revoked."""
    if is_match:
        db.session.connection().execute(_RESET_MISMATCH_COUNT, {"session_id": session_id})
        return MAX_CONSECUTIVE_MISMATCHES
    mismatch_count = db.session.scalars(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(face_mismatch_count=UserSession.face_mismatch_count + 1)
        .returning(UserSession.face_mismatch_count)
    ).one()
    if mismatch_count < MAX_CONSECUTIVE_MISMATCHES:
        return MAX_CONSECUTIVE_MISMATCHES - mismatch_count
    revoke_session(session_id, now=now)
    return 0


def store_face(user: User, descriptor: Sequence[float], *, now: datetime) -> None:
    user.encrypted_face_descriptor = encrypt_descriptor(descriptor, user_id=user.id, key=get_config().descriptor_key)
    user.face_model_version = FACE_MODEL_VERSION
    user.face_enrolled_at = now


def erase_face(user: User) -> None:
    user.encrypted_face_descriptor = None
    user.face_model_version = None
    user.face_enrolled_at = None


def encrypt_descriptor(descriptor: Sequence[float], *, user_id: UUID, key: str) -> bytes:
    """Encrypt with AES-GCM. user_id is authenticated, so the result cannot be copied to another user's row."""
    nonce = secrets.token_bytes(_NONCE_LENGTH)
    return nonce + AESGCM(bytes.fromhex(key)).encrypt(nonce, _DESCRIPTOR_FORMAT.pack(*descriptor), user_id.bytes)


def decrypt_descriptor(ciphertext: bytes, *, user_id: UUID, key: str) -> tuple[float, ...]:
    nonce, payload = ciphertext[:_NONCE_LENGTH], ciphertext[_NONCE_LENGTH:]
    return _DESCRIPTOR_FORMAT.unpack(AESGCM(bytes.fromhex(key)).decrypt(nonce, payload, user_id.bytes))
