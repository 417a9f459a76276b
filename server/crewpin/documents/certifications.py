from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, true

from crewpin.core.access import ActingUser
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.pagination import AnySelect
from crewpin.core.serialization import serialize_row
from crewpin.documents import errors, items
from crewpin.documents.models import Certification, ReviewStatus
from crewpin.files.models import StoredFile
from crewpin.files.references import release_file
from crewpin.notifications.kinds import NotificationKind
from crewpin.notifications.service import notify_users
from crewpin.users.models import User

# The open shifts that the owner can claim depend on their certifications.
CHANGED_TAGS = ["Certifications", "Shifts"]
CONSTRAINT_ERRORS = {"ck_certifications_issued_before_expiry": errors.ExpiryBeforeIssueError}

SELECT_CERTIFICATIONS = (
    select(
        Certification.id,
        Certification.user_id,
        User.name.label("user_name"),
        Certification.name,
        Certification.issued_at,
        Certification.expires_at,
        Certification.version,
        Certification.review_status,
        Certification.reviewed_at,
        Certification.reject_reason,
        *items.FILE_COLUMNS,
    )
    .select_from(Certification)
    .join(User, User.id == Certification.user_id)
    .join(StoredFile, StoredFile.id == Certification.file_id)
)


def select_certifications(viewer: ActingUser, filters: JsonObject) -> AnySelect:
    query = SELECT_CERTIFICATIONS.where(items.build_visible_scope(Certification.user_id, viewer))
    for column in (Certification.user_id, Certification.review_status):
        if column.key in filters:
            query = query.where(column == filters[column.key])
    return query.order_by(Certification.expires_at, Certification.id)


def load_certification(certification_id: UUID, *, viewer: ActingUser, now: datetime) -> JsonObject:
    row = db.session.execute(select_certifications(viewer, {}).where(Certification.id == certification_id)).first()
    if row is None:
        raise errors.CertificationNotFoundError(f"certification_id={certification_id} user_id={viewer.id}")
    certification = serialize_row(row)
    items.add_expiry_status([certification], now=now)
    return certification


def create_certification(
    *,
    name: str,
    file_id: UUID,
    expires_at: date,
    user: ActingUser,
    now: datetime,
    issued_at: date | None = None,
    user_id: UUID | None = None,
) -> UUID:
    items.check_owner(user_id, user=user)
    values = {"user_id": user.id, "name": name, "file_id": file_id, "issued_at": issued_at, "expires_at": expires_at}
    if certification_id := items.find_identical_item_id(Certification, values):
        return certification_id
    items.attach_file(file_id, owner_id=user.id)
    certification = Certification(**values)
    with translate_constraint_errors(CONSTRAINT_ERRORS):
        db.session.add(certification)
    _request_review(certification, user=user, now=now)
    return certification.id


def update_certification(certification_id: UUID, values: JsonObject, *, user: ActingUser, now: datetime) -> None:
    """Any change discards the review."""
    certification = _lock_certification(certification_id, scope=Certification.user_id == user.id)
    changed_values = {name: value for name, value in values.items() if getattr(certification, name) != value}
    if not changed_values:
        return
    if "file_id" in changed_values:
        items.replace_file(certification, changed_values["file_id"])
    with translate_constraint_errors(CONSTRAINT_ERRORS):
        for name, value in changed_values.items():
            setattr(certification, name, value)
        certification.version += 1
        certification.review_status = ReviewStatus.PENDING
        certification.reviewer_id = certification.reviewed_at = certification.reject_reason = None
    _request_review(certification, user=user, now=now)


def delete_certification(certification_id: UUID, *, user: ActingUser) -> None:
    certification = _lock_certification(certification_id, scope=Certification.user_id == user.id)
    release_file(certification.file_id)
    db.session.delete(certification)
    items.publish_item_changed(user.id, tags=CHANGED_TAGS)


def review_certification(
    certification_id: UUID,
    *,
    reject_reason: str | None,
    reviewer: ActingUser,
    now: datetime,
    version: int | None = None,
) -> None:
    """Verify, or with reject_reason reject. A later review replaces an earlier one."""
    certification = _lock_certification(certification_id, scope=true())
    if version not in (None, certification.version):
        raise errors.StaleCertificationError(f"version={version} current={certification.version}")
    if certification.user_id == reviewer.id and items.list_reviewer_ids() != [reviewer.id]:
        raise errors.OwnCertificationError(f"certification_id={certification_id}")

    certification.review_status = ReviewStatus.REJECTED if reject_reason else ReviewStatus.VERIFIED
    certification.reject_reason = reject_reason
    certification.reviewer_id = reviewer.id
    certification.reviewed_at = now
    notify_users(
        [certification.user_id],
        kind=NotificationKind.CERTIFICATION_REJECTED if reject_reason else NotificationKind.CERTIFICATION_VERIFIED,
        title="Certification not accepted" if reject_reason else "Certification verified",
        body=f"{certification.name}: {reject_reason}" if reject_reason else certification.name,
        data={"certificationId": certification.id},
        now=now,
    )
    items.publish_item_changed(certification.user_id, tags=CHANGED_TAGS)


def erase_certifications(user_id: UUID) -> None:
    db.session.execute(delete(Certification).where(Certification.user_id == user_id))


def _lock_certification(certification_id: UUID, *, scope: ColumnElement[bool]) -> Certification:
    query = select(Certification).where(Certification.id == certification_id, scope)
    certification = db.session.scalar(query.with_for_update())
    if certification is None:
        raise errors.CertificationNotFoundError(f"certification_id={certification_id}")
    return certification


def _request_review(certification: Certification, *, user: ActingUser, now: datetime) -> None:
    notify_users(
        set(items.list_reviewer_ids()) - {user.id},
        kind=NotificationKind.CERTIFICATION_SUBMITTED,
        title="Certification to review",
        body=f"{user.name}: {certification.name}",
        data={"certificationId": certification.id, "userId": user.id},
        now=now,
    )
    items.publish_item_changed(user.id, tags=CHANGED_TAGS)
