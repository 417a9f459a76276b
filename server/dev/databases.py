"""Creates and drops databases on a PostgreSQL server, for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///crewpin_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_missing(database_url: str, *, template_name: str = "template0") -> None:
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE {}")
            connection.execute(statement.format(sql.Identifier(name), sql.Identifier(template_name)))


@contextmanager
def create_temporary_database(name_prefix: str, *, template_name: str = "template0") -> Iterator[str]:
    """Yield the URL of a new database on DATABASE_URL's server, and drop it afterwards."""
    name = f"{name_prefix}_{uuid4().hex[:12]}"
    database_url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(database_url, template_name=template_name)
    try:
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
