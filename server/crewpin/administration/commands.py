"""Commands for the operator: `flask --app crewpin.wsgi COMMAND`."""

from pathlib import Path

import click
from flask import Blueprint
from marshmallow import ValidationError

from crewpin.administration import operator_actions
from crewpin.administration.credentials import invite_next_batch
from crewpin.administration.guards import ADMIN_PERMISSIONS, lock_accounts
from crewpin.administration.imports.service import import_users
from crewpin.administration.schemas import SettingsUpdateSchema
from crewpin.administration.user_schemas import UserUpdateSchema
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.errors import ApiError
from crewpin.core.permissions import Permission
from crewpin.core.schemas import Schema
from crewpin.users.agency import find_agency_settings
from crewpin.users.models import User
from crewpin.users.queries import select_user_ids_with_permission

blueprint = Blueprint("administration_commands", __name__, cli_group=None)


@blueprint.cli.command("create-admin")
@click.option("--agency", required=True, help="The agency's name.")
@click.option("--name", required=True, help="The admin's name.")
@click.option("--email", required=True)
@click.option("--time-zone", required=True, help="An IANA name, such as Europe/London.")
@click.option("--currency", required=True, help="An ISO 4217 code, such as GBP.")
@click.option("--phone-region", required=True, help="The country of local phone numbers, such as GB.")
def create_admin(agency: str, name: str, email: str, time_zone: str, currency: str, phone_region: str) -> None:
    """Create the agency, its default roles and its first admin, and print their set-password link."""
    admin_values = _load_options(UserUpdateSchema(), {"name": name, "email": email})
    agency_values = _load_options(
        SettingsUpdateSchema(),
        {"name": agency, "timeZone": time_zone, "currency": currency.upper(), "phoneRegion": phone_region.upper()},
    )
    lock_accounts()
    if find_agency_settings() is not None:
        raise click.ClickException("The agency already exists. Add admins in the app, or recover one with reset-admin.")
    link = operator_actions.create_first_admin(agency_values, **admin_values, now=get_now())
    db.session.commit()
    click.echo(f"Open this link within 7 days to set the password:\n{link}")


@blueprint.cli.command("reset-admin")
@click.option("--email", required=True)
@click.option("--restore-permissions", is_flag=True, help="Also give the admin's role every permission.")
def reset_admin(email: str, restore_permissions: bool) -> None:
    """Clear a locked-out admin's face and password, and print a set-password link."""
    email = _load_options(UserUpdateSchema(), {"email": email})["email"]
    lock_accounts()
    admin_id = db.session.scalar(select_user_ids_with_permission(*ADMIN_PERMISSIONS).where(User.email == email))
    if admin_id is None:
        raise click.ClickException(f"No active admin has the email address {email}.")
    link = operator_actions.reset_admin(admin_id, restore_permissions=restore_permissions, now=get_now())
    db.session.commit()
    click.echo(f"Open this link within 1 hour to set the password:\n{link}")


@blueprint.cli.command("import-users")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--dry-run", is_flag=True, help="List what each row would do, and store nothing.")
def import_user_file(file: Path, dry_run: bool) -> None:
    """Add and update users from a CSV or xlsx FILE. Invite them afterwards with invite-users."""
    _check_agency_exists()
    try:
        result = import_users(file.read_bytes(), actor=None, is_dry_run=dry_run, now=get_now())
    except ApiError as error:
        raise click.ClickException(error.message) from error
    if result.errors:
        lines = [f"Row {error.row_number}, {error.field}: {error.message}" for error in result.errors]
        raise click.ClickException("\n".join(["Nothing was imported.", *lines]))
    db.session.commit()
    if dry_run:
        for row in result.rows:
            click.echo("\t".join(value or "" for key, value in row.items() if key != "rowNumber"))
    summary = f"{result.created_count} created, {result.updated_count} updated"
    click.echo(f"Dry run, nothing stored: {summary}" if dry_run else summary)


@blueprint.cli.command("invite-users")
def invite_users() -> None:
    """Queue an invitation for every active user who has had none. The job process sends them."""
    _check_agency_exists()
    while True:
        lock_accounts()
        batch = invite_next_batch(held_permissions=Permission, now=get_now())
        db.session.commit()
        click.echo(f"{batch.invited_count} invited, {batch.remaining_count} remaining")
        if batch.remaining_count == 0:
            return


@blueprint.cli.command("rotate-descriptor-key")
@click.option("--previous-key", envvar="PREVIOUS_DESCRIPTOR_KEY", show_envvar=True, prompt=True, hide_input=True)
def rotate_descriptor_key(previous_key: str) -> None:
    """Re-encrypt every face descriptor with DESCRIPTOR_KEY. Stop the API first."""
    try:
        descriptor_count = operator_actions.reencrypt_descriptors(previous_key=previous_key)
    except ValueError as error:
        raise click.ClickException(f"Nothing was changed: {error}") from error
    db.session.commit()
    click.echo(f"{descriptor_count} descriptors re-encrypted")


def _load_options(schema: Schema, values: JsonObject) -> JsonObject:
    try:
        return dict(schema.load(values))
    except ValidationError as error:
        problems = [f"{values[key]!r}: {messages[0]}" for key, messages in error.messages_dict.items()]
        raise click.UsageError("\n".join(problems)) from error


def _check_agency_exists() -> None:
    if find_agency_settings() is None:
        raise click.ClickException("There is no agency yet. Run create-admin first.")
