"""The database comment by which the dev entry point recognises its own database and production refuses it."""

from sqlalchemy import Connection, text

DEVELOPMENT_MARKER = "evenkeel development"


def read_database_comment(connection: Connection) -> str:
    query = "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = current_database()"
    return connection.scalar(text(query)) or ""


def is_development_database(connection: Connection) -> bool:
    return read_database_comment(connection).startswith(DEVELOPMENT_MARKER)
