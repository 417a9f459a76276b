from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

import psycopg
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from crewpin.core.errors import ApiError

JsonObject = dict[str, Any]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB,
        # Stored as the member's value in a VARCHAR, so that a new member needs no migration.
        StrEnum: Enum(StrEnum, native_enum=False, length=64, values_callable=lambda members: list(map(str, members))),
    }


class Model(Base):
    """A table with a UUID primary key. The id is assigned at flush."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


# Routes serialize after they commit, which would reload every attribute if a commit expired them.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@contextmanager
def translate_constraint_errors(error_classes: Mapping[str, type[ApiError]]) -> Iterator[None]:
    """Flush at the end of the block, and raise the error class that is mapped to a violated constraint's name."""
    try:
        yield
        db.session.flush()
    except IntegrityError as error:
        constraint_name = error.orig.diag.constraint_name if isinstance(error.orig, psycopg.Error) else None
        if constraint_name is None or constraint_name not in error_classes:
            raise
        raise error_classes[constraint_name](f"constraint_name={constraint_name}") from error
