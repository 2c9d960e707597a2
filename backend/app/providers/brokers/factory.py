"""Builds the registry of real venues from the environment."""

import logging
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Annotated

import httpx
from pydantic import BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from app.providers.brokers.binance import BinanceBroker
from app.providers.brokers.bybit import BybitBroker
from app.providers.brokers.coinbase import CoinbaseBroker
from app.providers.brokers.credentials import CredentialCipher, Credentials
from app.providers.brokers.ibkr import IbkrBroker
from app.providers.brokers.kraken import KrakenBroker
from app.providers.brokers.markets import MarketCache
from app.providers.brokers.okx import OkxBroker
from app.providers.brokers.protocol import Broker, BrokerRegistry, Throttle
from app.providers.brokers.session import VenueSession

# httpx logs whole URLs at INFO, and they hold Flex tokens and signatures.
logging.getLogger("httpx").setLevel(logging.WARNING)

_TIMEOUT_SECONDS = 10
_BROKER_CLASSES: dict[str, Callable[[VenueSession], Broker]] = {
    "binance": BinanceBroker,
    "bybit": BybitBroker,
    "okx": OkxBroker,
    "kraken": KrakenBroker,
    "coinbase": CoinbaseBroker,
    "ibkr": IbkrBroker,
}

_CommaSeparated = BeforeValidator(lambda text: text.replace(",", " ").split())


class BrokerSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="broker_", hide_input_in_errors=True)

    # Fernet keys, newest first.
    encryption_keys: Annotated[list[SecretStr], NoDecode, _CommaSeparated, Field(min_length=1)]
    server_addresses: Annotated[list[str], NoDecode, _CommaSeparated] = Field("", validate_default=True)

    def create_cipher(self) -> CredentialCipher:
        return CredentialCipher([key.get_secret_value() for key in self.encryption_keys])


@dataclass(frozen=True)
class VenueRegistry:
    cipher: CredentialCipher
    server_addresses: list[str]
    http_client: httpx.Client
    market_cache: MarketCache = field(default_factory=MarketCache)

    def create_broker(self, venue_id: str, credentials: Credentials, throttle: Throttle) -> Broker:
        session = VenueSession(credentials, throttle, self.http_client, self.market_cache)
        return _BROKER_CLASSES[venue_id](session)


def create_broker_registry() -> BrokerRegistry:
    """Raise if `BROKER_ENCRYPTION_KEYS` is missing or malformed."""
    settings = BrokerSettings()
    http_client = httpx.Client(timeout=_TIMEOUT_SECONDS, headers={"User-Agent": "Evenkeel/1.0"})
    return VenueRegistry(settings.create_cipher(), settings.server_addresses, http_client)
