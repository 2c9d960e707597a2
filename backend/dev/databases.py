"""Creates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, text

from app.core.migrations import migrate_database
from app.core.settings import StoreSettings
from dev.runtime import DevSettings


def _connect_to_server(settings: StoreSettings) -> Connection:
    url = settings.sqlalchemy_url.set(database="postgres")
    return create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect()


def quote_database_name(connection: Connection, settings: StoreSettings) -> str:
    return connection.dialect.identifier_preparer.quote(str(settings.sqlalchemy_url.database))


def create_database_if_missing(settings: StoreSettings) -> None:
    with _connect_to_server(settings) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": settings.sqlalchemy_url.database}):
            name = quote_database_name(connection, settings)
            connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))


def delete_redis_keys(settings: StoreSettings) -> None:
    """Delete the Redis keys that belong to this database, and no others."""
    with Redis.from_url(settings.redis_url) as redis:
        keys = list(redis.scan_iter(f"{settings.redis_prefix}*", count=10_000))
        if keys:
            redis.delete(*keys)


def drop_database(settings: StoreSettings) -> None:
    with _connect_to_server(settings) as connection:
        name = quote_database_name(connection, settings)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
    delete_redis_keys(settings)


@contextmanager
def open_temporary_database(purpose: str) -> Iterator[DevSettings]:
    """Yield the settings of a new, migrated database on the server in DATABASE_URL, then drop it."""
    url = DevSettings().sqlalchemy_url.set(database=f"evenkeel_{purpose}_{uuid4().hex[:12]}")
    settings = DevSettings(database_url=url.render_as_string(hide_password=False), simulate_market=False)
    create_database_if_missing(settings)
    try:
        migrate_database(settings)
        yield settings
    finally:
        drop_database(settings)
