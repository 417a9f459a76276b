"""Imports users from a file: all of its rows, or none. It sends no invitations."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import insert

from crewpin.administration.guards import lock_accounts, lock_accounts_as, protect_last_admin
from crewpin.administration.imports.people import RowError, read_people
from crewpin.administration.imports.planning import DEFAULT_ROLE_NAMES, ImportPlanner, PlannedRow
from crewpin.administration.imports.schemas import ImportAction
from crewpin.administration.publishing import publish_accounts_changed
from crewpin.administration.users import describe_user, record_user_changed, record_user_created
from crewpin.core.access import ActingUser
from crewpin.core.audit import AuditAction, record_audit_entry
from crewpin.core.database import JsonObject, db, translate_constraint_errors
from crewpin.core.permissions import Permission
from crewpin.core.thread_pool import run_in_thread_pool
from crewpin.users.agency import get_agency_settings
from crewpin.users.contacts import CONTACT_CONSTRAINT_ERRORS, format_phone
from crewpin.users.models import User


@dataclass(frozen=True)
class ImportResult:
    """The counts are 0 when there are errors, because nothing is imported then."""

    created_count: int
    updated_count: int
    rows: list[JsonObject]
    errors: list[RowError]


def import_users(content: bytes, *, actor: ActingUser | None, is_dry_run: bool, now: datetime) -> ImportResult:
    """actor is None for the server command, which may grant any role."""
    people, errors = run_in_thread_pool(read_people, content, phone_region=get_agency_settings().phone_region)
    planned_rows, planning_errors = ImportPlanner(_lock_and_get_permissions(actor)).plan_rows(people)
    rows = [_describe_row(row) for row in planned_rows]
    run_in_thread_pool(_add_formatted_phones, rows)
    if errors or planning_errors:
        return ImportResult(0, 0, rows, sorted(errors + planning_errors, key=lambda error: error.row_number))

    new_rows = [row for row in planned_rows if row.action is ImportAction.CREATE]
    changed_rows = [row for row in planned_rows if row.action is ImportAction.UPDATE]
    if not is_dry_run and (new_rows or changed_rows):
        _apply_rows(new_rows, changed_rows, actor_id=actor.id if actor else None, now=now)
    return ImportResult(len(new_rows), len(changed_rows), rows, [])


def _lock_and_get_permissions(actor: ActingUser | None) -> frozenset[Permission]:
    if actor is not None:
        return lock_accounts_as(actor, Permission.USERS_MANAGE).permissions
    lock_accounts()
    return frozenset(Permission)


def _apply_rows(
    new_rows: Sequence[PlannedRow], changed_rows: Sequence[PlannedRow], *, actor_id: UUID | None, now: datetime
) -> None:
    with protect_last_admin(), translate_constraint_errors(CONTACT_CONSTRAINT_ERRORS):
        _insert_users(new_rows, actor_id=actor_id, now=now)
        updated_user_ids = _update_users(changed_rows, actor_id=actor_id, now=now)
    record_audit_entry(
        AuditAction.USERS_IMPORTED,
        actor_id=actor_id,
        subject_id=None,
        subject_name=get_agency_settings().name,
        changes={"created_count": (None, len(new_rows)), "updated_count": (None, len(changed_rows))},
        now=now,
    )
    publish_accounts_changed(updated_user_ids)


def _insert_users(rows: Sequence[PlannedRow], *, actor_id: UUID | None, now: datetime) -> None:
    rows_by_user_id = {uuid4(): row for row in rows}
    values = [
        {
            "id": user_id,
            "name": row.name,
            "email": row.email,
            "phone": row.phone,
            "payroll_id": row.payroll_id,
            "role_id": row.role.id,
            "org_id": row.organization.id,
            "created_at": now,
        }
        for user_id, row in rows_by_user_id.items()
    ]
    if values:
        db.session.connection().execute(insert(User), values)
    # One entry for each ordinary row would bury the rest of the audit log.
    for user_id, row in rows_by_user_id.items():
        if row.role.name != DEFAULT_ROLE_NAMES[row.organization.type]:
            record_user_created(user_id, row.name, role_name=row.role.name, actor_id=actor_id, now=now)


def _update_users(rows: Sequence[PlannedRow], *, actor_id: UUID | None, now: datetime) -> list[UUID]:
    updates = [(row.existing_user, row) for row in rows if row.existing_user is not None]
    for user, row in updates:
        previous = describe_user(user)
        user.name = row.name
        user.phone = row.phone
        user.payroll_id = row.payroll_id
        user.role = row.role
        record_user_changed(user, previous, actor_id=actor_id, now=now)
    return [user.id for user, _ in updates]


def _describe_row(row: PlannedRow) -> JsonObject:
    return {
        "rowNumber": row.row_number,
        "action": row.action,
        "name": row.name,
        "email": row.email,
        "phone": row.phone,
        "payrollId": row.payroll_id,
        "roleName": row.role.name,
        "orgName": row.organization.name,
    }


def _add_formatted_phones(rows: Sequence[JsonObject]) -> None:
    for row in rows:
        row["formattedPhone"] = format_phone(row["phone"])
