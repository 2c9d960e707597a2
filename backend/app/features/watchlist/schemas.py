from pydantic import Field

from app.core.schemas import ApiModel, Page
from app.features.market.schemas import AssetSummary, Quote


class WatchedAsset(ApiModel):
    asset: AssetSummary
    quote: Quote | None
    # The closes that lead up to the quote, oldest first.
    sparkline: list[float]


class Watchlist(Page[WatchedAsset]):
    # None means unlimited.
    max_item_count: int | None
    # Items beyond the limit, which a downgrade left stored.
    hidden_item_count: int


class WatchlistAddition(ApiModel):
    symbol: str = Field(max_length=32)


class WatchlistOrder(ApiModel):
    symbols: list[str] = Field(max_length=1000)
