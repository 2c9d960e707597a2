"""Builds a runtime for operator commands, which need only DATABASE_URL and REDIS_URL."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, cast

from pydantic import SecretStr, ValidationError
from redis import RedisError
from sqlalchemy import inspect
from sqlalchemy.exc import OperationalError

from app.core.providers import Providers
from app.core.runtime import Runtime
from app.core.settings import Settings
from app.factories import create_runtime


class StoreUnavailableError(Exception):
    """The message names the cause and the fix."""


class _UnavailableProviders:
    def __getattr__(self, name: str) -> NoReturn:
        raise AttributeError(
            f"provider {name!r} is unavailable in an operator command; enqueue a job instead"
        )


def _check_stores(runtime: Runtime) -> None:
    try:
        runtime.redis.ping()
        has_tables = bool(inspect(runtime.engine).get_table_names())
    except RedisError as error:
        raise StoreUnavailableError(f"Redis at REDIS_URL is unreachable: {error}") from error
    except OperationalError as error:
        raise StoreUnavailableError(f"PostgreSQL at DATABASE_URL is unreachable: {error.orig}") from error
    if not has_tables:
        raise StoreUnavailableError("The database at DATABASE_URL has no tables. Run `alembic upgrade head`.")


@contextmanager
def open_store_runtime() -> Iterator[Runtime]:
    try:
        # A command issues no token and builds no link.
        settings = Settings(token_secret=SecretStr(secrets.token_hex()), public_url="")
    except ValidationError as error:
        names = " and ".join(str(detail["loc"][0]).upper() for detail in error.errors())
        raise StoreUnavailableError(f"Set {names} in the environment.") from error
    runtime = create_runtime(settings, cast(Providers, _UnavailableProviders()))
    try:
        _check_stores(runtime)
        yield runtime
    finally:
        runtime.engine.dispose()
