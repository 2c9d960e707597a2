import logging

import pytest
from cryptography.fernet import Fernet
from pydantic import ValidationError
from sqlalchemy import select
from typer.testing import CliRunner

from app.cli import cli
from app.core.database import Base
from app.features.connections.models import Connection
from app.providers.brokers.credentials import CredentialCipher
from app.providers.brokers.factory import create_broker_registry
from tests.connections.support import VENUES
from tests.support.loopback import Reply


def dump_database(runtime):
    with runtime.engine.connect() as connection:
        return repr([connection.execute(table.select()).all() for table in Base.metadata.sorted_tables])


def list_ciphertexts(runtime):
    with runtime.open_context() as context:
        return context.session.scalars(select(Connection.encrypted_credentials)).all()


@pytest.fixture
def rotate_keys(settings):
    def rotate_keys(*encryption_keys):
        environment = {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": settings.redis_url,
            "BROKER_ENCRYPTION_KEYS": ",".join(encryption_keys),
        }
        return CliRunner().invoke(cli, ["rotate-broker-keys"], env=environment)

    return rotate_keys


@pytest.mark.parametrize("venue_class", VENUES)
def test_no_secret_reaches_logs_replies_or_the_database(runtime, venue, client, submit_key, run_jobs, caplog):
    caplog.set_level(logging.DEBUG)
    echo = Reply(f"Bad request from {venue.key}", 500)
    venue.overrides = {venue.permission_path: [echo], venue.fills_path: echo}

    responses = [submit_key(client), submit_key(client, queryId="x"), submit_key(client)]
    run_jobs()
    responses += [client.get("/connections"), client.get("/account/export")]

    assert [response.status_code for response in responses] == [422, 422, 201, 200, 200]
    text = caplog.text + dump_database(runtime) + "".join(response.text for response in responses)
    secrets = [venue.key.get(name, "") for name in ("apiKey", "apiSecret", "passphrase")]
    assert [line for secret in secrets for line in secret.splitlines() if line in text] == []


def test_removal_that_keeps_the_trades_erases_the_key(runtime, client, connect_venue):
    client.delete(connect_venue(client))

    assert list_ciphertexts(runtime) == [None]


def test_rotation_makes_the_old_encryption_key_unnecessary(
    runtime, venue, client, connect_venue, encryption_key, rotate_keys
):
    connect_venue(client)
    new_key = CliRunner().invoke(cli, ["generate-encryption-key"]).stdout.strip()

    rotate_keys(new_key, encryption_key)

    [ciphertext] = list_ciphertexts(runtime)
    assert CredentialCipher([new_key]).decrypt(ciphertext).api_secret == venue.key["apiSecret"]


def test_rotation_without_the_old_encryption_key_changes_nothing(runtime, client, connect_venue, rotate_keys):
    connect_venue(client)
    ciphertexts = list_ciphertexts(runtime)

    result = rotate_keys(Fernet.generate_key().decode())

    assert (result.exit_code, list_ciphertexts(runtime)) == (1, ciphertexts)


def test_production_refuses_to_start_without_an_encryption_key(monkeypatch):
    monkeypatch.delenv("BROKER_ENCRYPTION_KEYS", raising=False)

    with pytest.raises(ValidationError, match="encryption_keys"):
        create_broker_registry()


def test_production_refuses_a_malformed_encryption_key(monkeypatch):
    monkeypatch.setenv("BROKER_ENCRYPTION_KEYS", "too-short")

    with pytest.raises(ValueError, match="32 url-safe base64-encoded bytes"):
        create_broker_registry()
