"""Builds a runtime whose external services are stand-ins."""

from dataclasses import replace

from pydantic import SecretStr

from app.core.providers import Providers
from app.core.runtime import Runtime
from app.core.settings import Settings
from app.factories import create_runtime
from app.providers.language_model.factory import create_language_model
from app.providers.market_feed.factory import create_market_feed
from dev.stand_ins.apple_identity import FakeAppleIdentity
from dev.stand_ins.brokers import FakeBrokerRegistry
from dev.stand_ins.email import LogEmailSender, SharedLogEmailSender
from dev.stand_ins.market_feed import SimulatedMarketFeed
from dev.stand_ins.receipts import FakeReceiptVerifier


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/evenkeel_dev"
    redis_url: str = "redis://localhost"
    token_secret: SecretStr = SecretStr("development-token-secret-not-for-production")
    public_url: str = "http://localhost:8000"
    # The browser preview, on any port of this computer.
    cors_origin_pattern: str | None = r"http://(localhost|127\.0\.0\.1):\d+"
    sign_up_rate_limit: str = "10000/hour"
    simulate_market: bool = True


def create_dev_providers(simulate_market: bool) -> Providers:
    return Providers(
        apple_identity=FakeAppleIdentity(),
        brokers=FakeBrokerRegistry(),
        email_sender=LogEmailSender(),
        language_model=create_language_model(),
        market_feed=SimulatedMarketFeed() if simulate_market else create_market_feed(),
        receipt_verifier=FakeReceiptVerifier(),
    )


def create_dev_runtime() -> Runtime:
    settings = DevSettings()
    runtime = create_runtime(settings, create_dev_providers(settings.simulate_market))
    email_sender = SharedLogEmailSender(runtime.redis, runtime.build_redis_key("last-email"))
    return replace(runtime, providers=replace(runtime.providers, email_sender=email_sender))
