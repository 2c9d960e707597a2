"""Production and the dev entry each refuse the other's database."""

import os

import pytest
from cryptography.fernet import Fernet
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import text

from app.core.development_marker import DEVELOPMENT_MARKER, is_development_database
from app.factories import create_api
from app.production import create_production_runtime
from dev.databases import quote_database_name
from dev.prepare import PreparationError, claim_database

REQUIRED_VARIABLES = (
    "BROKER_ENCRYPTION_KEYS",
    "DATABASE_URL",
    "PUBLIC_URL",
    "REDIS_URL",
    "SMTP_HOST",
    "SMTP_SENDER",
    "TOKEN_SECRET",
)


@pytest.fixture
def production_environment(settings, monkeypatch):
    variables = {
        "BROKER_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "DATABASE_URL": settings.database_url,
        "PUBLIC_URL": "https://evenkeel.example",
        "REDIS_URL": settings.redis_url,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "evenkeel@example.com",
        "TOKEN_SECRET": os.urandom(32).hex(),
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def marked_database(runtime):
    with runtime.engine.begin() as connection:
        name = quote_database_name(connection, runtime.settings)
        connection.execute(text(f"COMMENT ON DATABASE {name} IS '{DEVELOPMENT_MARKER}'"))
    yield
    with runtime.engine.begin() as connection:
        connection.execute(text(f"COMMENT ON DATABASE {name} IS NULL"))


@pytest.mark.usefixtures("production_environment")
def test_production_starts_with_its_required_settings_and_has_no_dev_route():
    runtime = create_production_runtime()

    with TestClient(create_api(runtime)) as client:
        statuses = [client.get("/health").status_code, client.post("/dev/sessions", json={}).status_code]
    runtime.engine.dispose()

    assert statuses == [204, 404]


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match="Field required"):
        create_production_runtime()


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize("name", ["BROKER_ENCRYPTION_KEYS", "TOKEN_SECRET"])
def test_production_refuses_a_short_secret_without_printing_it(monkeypatch, name):
    monkeypatch.setenv(name, "too-short-a-value")

    with pytest.raises(ValueError, match="32") as error:
        create_production_runtime()

    assert "too-short-a-value" not in str(error.value)


@pytest.mark.usefixtures("production_environment", "marked_database")
def test_production_refuses_a_development_database():
    with pytest.raises(RuntimeError, match="marked as a development database"):
        create_production_runtime()


def test_dev_entry_refuses_an_unmarked_database_with_tables(runtime):
    with pytest.raises(PreparationError, match="has tables"):
        claim_database(runtime)

    with runtime.engine.connect() as connection:
        assert not is_development_database(connection)
