import click
import flask_migrate
import psycopg
from flask.cli import with_appcontext
from sqlalchemy import make_url

from crewpin.core.database import db
from crewpin.core.dependencies import get_config, get_now
from crewpin.users.agency import find_agency_settings
from dev.databases import create_database_if_missing
from dev.demo.seed import seed_demo_data


@click.command("prepare-database")
@click.option("--empty", "is_empty", is_flag=True, help="Add no demo data.")
@with_appcontext
def prepare_database(is_empty: bool) -> None:
    """Create and migrate the database of DATABASE_URL, and add the demo data if it has no agency."""
    database_url = get_config().database_url
    try:
        create_database_if_missing(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise click.ClickException(
            f"Cannot use PostgreSQL at {make_url(database_url)}. Start it, or set DATABASE_URL to a server "
            f"where you may create databases. Cause: {str(error).splitlines()[0]}"
        ) from error
    flask_migrate.upgrade()
    if not is_empty and find_agency_settings() is None:
        seed_demo_data(now=get_now())
        db.session.commit()
