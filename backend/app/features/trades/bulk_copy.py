"""Inserts many rows with PostgreSQL's COPY, several times faster than INSERT."""

from collections.abc import Iterable
from itertools import chain
from typing import Any, cast

import psycopg
from psycopg import sql
from pydantic_core import to_json
from sqlalchemy import JSON, Enum

from app.core.database import Base
from app.core.runtime import Context


def copy_rows(context: Context, model: type[Base], rows: Iterable[dict[str, Any]]) -> None:
    """Insert `rows`, which all have the same keys in the same order. Omitted columns take their default."""
    iterator = iter(rows)
    first_row = next(iterator, None)
    if first_row is None:
        return
    context.session.flush()
    column_types = [model.__table__.c[name].type for name in first_row]
    json_indexes = [index for index, type_ in enumerate(column_types) if isinstance(type_, JSON)]
    enum_indexes = [index for index, type_ in enumerate(column_types) if isinstance(type_, Enum)]
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(",").join(map(sql.Identifier, first_row))
    )
    connection = cast(psycopg.Connection, context.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in chain([first_row], iterator):
            values = list(row.values())
            for index in json_indexes:
                # A string is JSON that the caller has already encoded.
                if not isinstance(values[index], str):
                    values[index] = to_json(values[index]).decode()
            for index in enum_indexes:
                # psycopg would write the name of the member, and the column holds its value.
                if values[index] is not None:
                    values[index] = str(values[index])
            copy.write_row(values)
