"""Builds the production runtime from environment variables."""

from app.core.development_marker import is_development_database
from app.core.providers import Providers
from app.core.runtime import Runtime
from app.core.settings import Settings
from app.factories import create_runtime
from app.providers.apple_identity.factory import create_apple_identity
from app.providers.brokers.factory import create_broker_registry
from app.providers.email.factory import create_email_sender
from app.providers.language_model.factory import create_language_model
from app.providers.market_feed.factory import create_market_feed
from app.providers.receipts.factory import create_receipt_verifier


def create_production_runtime() -> Runtime:
    """Raise if a required setting is missing or if the database holds development data."""
    settings = Settings()
    providers = Providers(
        apple_identity=create_apple_identity(),
        brokers=create_broker_registry(),
        email_sender=create_email_sender(),
        language_model=create_language_model(),
        market_feed=create_market_feed(),
        receipt_verifier=create_receipt_verifier(),
    )
    runtime = create_runtime(settings, providers)
    with runtime.engine.connect() as connection:
        if is_development_database(connection):
            raise RuntimeError(
                f"database {settings.sqlalchemy_url.database!r} is marked as a development database; "
                "set DATABASE_URL to another one"
            )
    return runtime
