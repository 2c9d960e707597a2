"""Creates, marks, migrates and seeds the development database: `python -m dev.prepare`."""

import shutil
import sys

from redis import RedisError
from sqlalchemy import inspect, text
from sqlalchemy.exc import DBAPIError

from app.core.development_marker import DEVELOPMENT_MARKER, is_development_database
from app.core.migrations import migrate_database
from app.core.runtime import Runtime
from dev.databases import create_database_if_missing, delete_redis_keys, quote_database_name
from dev.runtime import create_dev_runtime
from dev.seed import seed_database


class PreparationError(Exception):
    """A missing prerequisite. The message names the cause and the fix."""


def check_prerequisites(runtime: Runtime) -> None:
    try:
        runtime.redis.ping()
    except RedisError as error:
        raise PreparationError(f"Redis is unreachable: {error}\nStart Redis, or set REDIS_URL.") from error
    try:
        create_database_if_missing(runtime.settings)
    except DBAPIError as error:
        raise PreparationError(
            f"PostgreSQL refused {runtime.settings.sqlalchemy_url}: {error.orig}\n"
            "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST/evenkeel_dev "
            "with a role that may create databases."
        ) from error
    if shutil.which("tesseract") is None:
        print("Tesseract is not on PATH, so reports from images will fail. Install it with its English data.")


def claim_database(runtime: Runtime) -> None:
    """Mark an empty database as the dev entry's own, and refuse any other unmarked one."""
    with runtime.engine.begin() as connection:
        if is_development_database(connection):
            return
        name = quote_database_name(connection, runtime.settings)
        if inspect(connection).get_table_names():
            raise PreparationError(
                f"Database {name} has tables and is not marked as a development database.\n"
                "Set DATABASE_URL to a new or empty database."
            )
        connection.execute(text(f"COMMENT ON DATABASE {name} IS '{DEVELOPMENT_MARKER}'"))
    # Keys may remain from a dropped database with the same name.
    delete_redis_keys(runtime.settings)


def prepare_database(runtime: Runtime) -> None:
    check_prerequisites(runtime)
    claim_database(runtime)
    migrate_database(runtime.settings)
    seed_database(runtime)


if __name__ == "__main__":
    try:
        prepare_database(create_dev_runtime())
    except PreparationError as error:
        sys.exit(str(error))
