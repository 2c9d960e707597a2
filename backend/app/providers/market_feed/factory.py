from typing import Literal

from pydantic_settings import BaseSettings, SettingsConfigDict

from app.providers.market_feed.protocol import MarketFeed


class MarketFeedSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    market_data_exchange: Literal["binance", "bybit", "coinbase", "kraken", "okx"] | None = None


def create_market_feed() -> MarketFeed | None:
    exchange_id = MarketFeedSettings().market_data_exchange
    if exchange_id is None:
        return None
    # Importing ccxt takes up to 2 s, which only an operator who names an exchange should pay.
    from app.providers.market_feed.exchange import ExchangeMarketFeed, create_exchange_client

    return ExchangeMarketFeed(create_exchange_client(exchange_id))
