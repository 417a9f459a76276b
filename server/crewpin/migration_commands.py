"""The `flask db` commands."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate

from crewpin.core.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def init_migrations(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
