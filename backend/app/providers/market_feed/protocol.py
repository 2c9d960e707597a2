from collections.abc import Sequence
from datetime import datetime
from typing import Protocol

from app.engines.market.types import Asset, BarSeries, EarningsRecord, HeadlineRecord, Tick, Timeframe


class MarketFeedError(Exception):
    """The feed is unreachable or refused a request."""


class MarketFeed(Protocol):
    """A source that the scheduler polls. Every method may raise `MarketFeedError`."""

    # Whether its data must be labelled as simulated.
    is_simulated: bool

    def select_assets(self, assets: Sequence[Asset]) -> list[Asset]:
        """Return the `assets` for which it has data."""

    def fetch_bars(
        self, asset: Asset, timeframe: Timeframe, since: datetime | None, now: datetime
    ) -> BarSeries:
        """Return the bars from `since` that had closed by `now`, or recent history if `since` is None."""

    def fetch_ticks(self, assets: Sequence[Asset], now: datetime) -> list[Tick]:
        """Return the latest price of those `assets` that trade now."""

    def fetch_headlines(self, assets: Sequence[Asset], now: datetime) -> list[HeadlineRecord]:
        """Return recent headlines, whether or not an earlier call returned them."""

    def fetch_earnings_dates(self, assets: Sequence[Asset], now: datetime) -> list[EarningsRecord]:
        """Return recent and upcoming earnings dates."""
