from app.providers.market_feed.protocol import MarketFeed


def create_market_feed() -> MarketFeed | None:
    return None
