"""Decides what each valid row does to the existing users. It changes nothing."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from crewpin.administration.errors import PermissionNotHeldError, UserNotEditableError
from crewpin.administration.imports.people import Person, RowError
from crewpin.administration.imports.schemas import ImportAction
from crewpin.administration.user_queries import IS_LISTED_USER
from crewpin.core.database import db
from crewpin.core.permissions import Permission
from crewpin.users.contacts import format_phone
from crewpin.users.models import Organization, OrganizationType, Role, User

DEFAULT_ROLE_NAMES = {OrganizationType.AGENCY: "Staff", OrganizationType.CLIENT: "Client"}


@dataclass(frozen=True, kw_only=True)
class PlannedRow:
    """A person as they will be after the import."""

    row_number: int
    existing_user: User | None
    name: str
    email: str
    phone: str | None
    payroll_id: str | None
    role: Role
    organization: Organization

    @property
    def action(self) -> ImportAction:
        user = self.existing_user
        if user is None:
            return ImportAction.CREATE
        current_values = (user.name, user.phone, user.payroll_id, user.role_id)
        is_unchanged = current_values == (self.name, self.phone, self.payroll_id, self.role.id)
        return ImportAction.UNCHANGED if is_unchanged else ImportAction.UPDATE


class _RefusedRowError(Exception):
    def __init__(self, field: str, message: str) -> None:
        super().__init__(f"field={field}")
        self.field = field
        self.message = message


def _format_value(field: str, value: str) -> str | None:
    return format_phone(value) if field == "phone" else value


class ImportPlanner:
    """Matches rows to users by email, against one snapshot of the users, roles and organizations."""

    def __init__(self, held_permissions: frozenset[Permission]) -> None:
        self._held_permissions = held_permissions
        self._roles = {role.name.casefold(): role for role in db.session.scalars(select(Role).order_by(Role.name))}
        self._organizations = {each.name.casefold(): each for each in db.session.scalars(select(Organization))}
        self._agency = next(each for each in self._organizations.values() if each.type is OrganizationType.AGENCY)
        users = db.session.scalars(
            select(User).where(IS_LISTED_USER).options(selectinload(User.role), selectinload(User.organization))
        ).all()
        self._users_by_email = {user.email: user for user in users}
        self._owners = {("phone", user.phone): user for user in users} | {
            ("payrollId", user.payroll_id): user for user in users
        }
        self._first_row_numbers: dict[tuple[str, str], int] = {}

    def plan_rows(self, people: Sequence[Person]) -> tuple[list[PlannedRow], list[RowError]]:
        rows, errors = [], []
        for person in people:
            try:
                rows.append(self._plan_row(person))
            except _RefusedRowError as error:
                errors.append(RowError(person.row_number, error.field, error.message))
        return rows, errors

    def _plan_row(self, person: Person) -> PlannedRow:
        user = self._users_by_email.get(person.email)
        self._check_not_repeated(person)
        self._check_not_taken("phone", person.phone, current_value=user.phone if user else None)
        self._check_not_taken("payrollId", person.payroll_id, current_value=user.payroll_id if user else None)
        organization = self._resolve_organization(person, user)
        row = PlannedRow(
            row_number=person.row_number,
            existing_user=user,
            name=person.name,
            email=person.email,
            phone=person.phone or (user.phone if user else None),
            payroll_id=person.payroll_id or (user.payroll_id if user else None),
            role=self._resolve_role(person, user, organization),
            organization=organization,
        )
        if row.action is not ImportAction.UNCHANGED:
            self._check_permissions(row)
        return row

    def _check_not_repeated(self, person: Person) -> None:
        for field, value in (("email", person.email), ("phone", person.phone), ("payrollId", person.payroll_id)):
            if value is None:
                continue
            first_row_number = self._first_row_numbers.setdefault((field, value), person.row_number)
            if first_row_number != person.row_number:
                raise _RefusedRowError(field, f"{_format_value(field, value)} is also on row {first_row_number}.")

    def _check_not_taken(self, field: str, value: str | None, *, current_value: str | None) -> None:
        """Another user's phone or payroll id usually means the same person under a new email address."""
        if value is not None and value != current_value and (owner := self._owners.get((field, value))):
            raise _RefusedRowError(
                field, f"{_format_value(field, value)} already belongs to {owner.name} ({owner.email})."
            )

    def _resolve_organization(self, person: Person, user: User | None) -> Organization:
        if person.organization is None:
            return user.organization if user else self._agency
        organization = self._organizations.get(person.organization.casefold())
        if organization is None:
            raise _RefusedRowError("organization", f"There's no client called “{person.organization}”. Add it first.")
        if user is not None and user.org_id != organization.id:
            raise _RefusedRowError(
                "organization", f"{user.name} belongs to {user.organization.name}. Move them on their own page."
            )
        return organization

    def _resolve_role(self, person: Person, user: User | None, organization: Organization) -> Role:
        if person.role is None and user is not None:
            return user.role
        name = person.role or DEFAULT_ROLE_NAMES[organization.type]
        if name.casefold() not in self._roles:
            known_names = ", ".join(role.name for role in self._roles.values())
            raise _RefusedRowError("role", f"There's no role called “{name}”. Use one of: {known_names}.")
        return self._roles[name.casefold()]

    def _check_permissions(self, row: PlannedRow) -> None:
        if row.existing_user and not self._held_permissions.issuperset(row.existing_user.role.permissions):
            raise _RefusedRowError("email", UserNotEditableError.message)
        if not self._held_permissions.issuperset(row.role.permissions):
            raise _RefusedRowError("role", PermissionNotHeldError.message)
