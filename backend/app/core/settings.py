"""Settings that every process needs. Each provider declares its own beside its adapter."""

from functools import cache

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


@cache
def _parse_database_url(url: str) -> URL:
    return make_url(url).set(drivername="postgresql+psycopg")


class StoreSettings(BaseSettings):
    """The addresses of PostgreSQL and Redis."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    redis_url: str

    @property
    def sqlalchemy_url(self) -> URL:
        return _parse_database_url(self.database_url)

    @property
    def redis_prefix(self) -> str:
        """The prefix of every Redis key and channel, so that several databases can share one Redis."""
        return f"evenkeel:{self.sqlalchemy_url.database}:"


class Settings(StoreSettings):
    token_secret: SecretStr = Field(min_length=32)
    public_url: str
    cors_origin_pattern: str | None = None
    # Must stay below the 40 threads that run synchronous routes; see `hold_connection_slot`.
    database_pool_size: int = Field(default=15, ge=1, le=30)
    sign_up_rate_limit: str = "120/hour"
