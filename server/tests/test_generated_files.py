"""Files that are derived from the code must not be stale."""

import json
from dataclasses import replace
from pathlib import Path

import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from openapi_spec_validator import validate
from sqlalchemy import inspect

from crewpin.app import create_app
from crewpin.core.database import Base, db
from crewpin.migration_commands import init_migrations
from dev.databases import create_temporary_database
from tests.support.client import get_openapi_document

OPENAPI_FILE = Path(__file__).parent.parent / "openapi.json"


def test_openapi_file_matches_the_routes():
    is_current = json.loads(OPENAPI_FILE.read_text(encoding="utf-8")) == get_openapi_document()

    assert is_current, "openapi.json is stale: run `npm run generate:api`"


def test_openapi_document_is_valid():
    validate(get_openapi_document())


def test_models_match_the_migrations(app):
    assert compare_metadata(MigrationContext.configure(db.session.connection()), Base.metadata) == []


def test_every_migration_can_be_reverted(config, dependencies):
    with (
        create_temporary_database("crewpin_test") as database_url,
        create_app(replace(config, database_url=database_url), dependencies).app_context() as context,
    ):
        init_migrations(context.app)
        flask_migrate.upgrade()
        flask_migrate.downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        db.engine.dispose()

    assert table_names == ["alembic_version"]
