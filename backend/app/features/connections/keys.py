"""Accepting, storing and re-encrypting users' venue keys."""

from datetime import timedelta

from pydantic.alias_generators import to_snake
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.core.errors import InvalidRequestError
from app.core.rate_limit import enforce_rate_limit
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.connections import service
from app.features.connections.errors import convert_broker_error
from app.features.connections.guides import VENUE_GUIDES
from app.features.connections.models import Connection
from app.features.connections.scheduling import start_sync
from app.features.connections.schemas import KeySubmission
from app.features.connections.throttle import RedisThrottle
from app.providers.brokers.credentials import CredentialCipher, Credentials
from app.providers.brokers.errors import BrokerError

# The app waits for the check, and gives up after 15 s.
_THROTTLE_TIMEOUT = timedelta(seconds=3)


def connect_key(context: Context, user: User, submission: KeySubmission) -> Connection:
    """Store the key once the venue has proved it read-only, in place of any earlier one, and start a sync."""
    credentials = _build_credentials(submission)
    service.check_venue_allowed(context, user, submission.venue)
    enforce_rate_limit(context.runtime, "key check", "10/minute", user.id)
    registry = context.runtime.providers.brokers
    throttle = RedisThrottle(context.runtime, submission.venue, credentials.api_key, _THROTTLE_TIMEOUT)
    try:
        key_details = registry.create_broker(submission.venue, credentials, throttle).verify_key()
    except BrokerError as error:
        raise convert_broker_error(error) from None

    connection = service.find_or_create_connection(context, user, submission.venue)
    connection.encrypted_credentials = registry.cipher.encrypt(credentials)
    connection.key_expires_at = key_details.expires_at
    # The new key may see history that the old one could not. Stored fills are skipped as duplicates.
    connection.sync_cursor = {}
    connection.problem = None
    connection.failure_count = 0
    start_sync(context, connection)
    return connection


def _build_credentials(submission: KeySubmission) -> Credentials:
    guide = VENUE_GUIDES.get(submission.venue)
    if guide is None:
        reason = f"venue {submission.venue} takes files only"
        raise InvalidRequestError(reason, {"venue": reason})

    values: dict[str, str] = {}
    reasons: dict[str, str] = {}
    for field in guide.fields:
        choices = [option.value for option in field.options]
        value = getattr(submission, to_snake(field.name)) or next(iter(choices), "")
        values[to_snake(field.name)] = value
        if field.is_required and not value:
            reasons[field.name] = f"required for {guide.id}"
        # `region` becomes the host name of signed requests.
        elif choices and value not in choices:
            reasons[field.name] = f"must be one of {', '.join(choices)}"
    if reasons:
        raise InvalidRequestError("; ".join(f"{name}: {reason}" for name, reason in reasons.items()), reasons)
    return Credentials(**values)


def rotate_credentials(session: Session, cipher: CredentialCipher) -> int:
    """Encrypt every stored key with the newest encryption key, and return their count."""
    rotated_count = 0
    for connection in session.scalars(select(Connection).with_for_update(key_share=True)):
        if connection.encrypted_credentials is not None:
            connection.encrypted_credentials = cipher.rotate(connection.encrypted_credentials)
            rotated_count += 1
    return rotated_count
