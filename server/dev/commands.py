import click
import flask_migrate
import psycopg
from flask.cli import with_appcontext
from sqlalchemy import make_url

from crewpin.core.database import db
from crewpin.core.dependencies import get_config, get_now
from crewpin.users.agency import find_agency_settings
from dev.databases import create_database_if_missing
from dev.demo.scheduling import refresh_demo_schedule
from dev.demo.seed import seed_demo_data
from dev.demo.users import AGENCY_NAME


@click.command("prepare-database")
@click.option("--empty", "is_empty", is_flag=True, help="Add no demo data.")
@with_appcontext
def prepare_database(is_empty: bool) -> None:
    """Create and migrate the database of DATABASE_URL, and add the demo data or bring it up to date."""
    database_url = get_config().database_url
    try:
        create_database_if_missing(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise click.ClickException(
            f"Cannot use PostgreSQL at {make_url(database_url)}. Start it, or set DATABASE_URL to a server "
            f"where you may create databases. Cause: {str(error).splitlines()[0]}"
        ) from error
    flask_migrate.upgrade()
    if is_empty:
        return
    settings = find_agency_settings()
    if settings is None:
        seed_demo_data(now=get_now())
    elif settings.name == AGENCY_NAME:
        refresh_demo_schedule(get_now())
    db.session.commit()
