"""Public crypto candles and prices from one exchange, through ccxt. It needs no key."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta

import ccxt
import numpy as np

from app.engines.market.types import (
    Asset,
    AssetClass,
    BarSeries,
    EarningsRecord,
    HeadlineRecord,
    Tick,
    Timeframe,
)
from app.providers.market_feed.protocol import MarketFeedError

_HISTORY_BAR_COUNT = 1000
# The smallest page size among the supported exchanges.
_PAGE_BAR_COUNT = 300
# An exchange may still revise a bar just after its close, and its clock may differ from ours.
_SETTLEMENT_DELAY = timedelta(seconds=5)


def create_exchange_client(exchange_id: str) -> ccxt.Exchange:
    # These clients would also load derivative markets, and default to them.
    spot_options = {"defaultType": "spot", "fetchMarkets": {"types": ["spot"]}}
    options = spot_options if exchange_id in ("binance", "bybit", "okx") else {}
    return getattr(ccxt, exchange_id)({"options": options})


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except ccxt.BaseError as error:
        raise MarketFeedError(f"{type(error).__name__}: {error}") from error


class ExchangeMarketFeed:
    is_simulated = False

    def __init__(self, client: ccxt.Exchange) -> None:
        self._client = client

    def select_assets(self, assets: Sequence[Asset]) -> list[Asset]:
        with _translate_errors():
            markets = self._client.load_markets()
        listed_symbols = {symbol for symbol, market in markets.items() if market["active"] is not False}
        return [
            asset
            for asset in assets
            if asset.asset_class is AssetClass.CRYPTO and asset.display_symbol in listed_symbols
        ]

    def fetch_bars(
        self, asset: Asset, timeframe: Timeframe, since: datetime | None, now: datetime
    ) -> BarSeries:
        step = timeframe.seconds
        end = int((now - _SETTLEMENT_DELAY).timestamp()) // step * step
        start = max(end - _HISTORY_BAR_COUNT * step, int(since.timestamp()) if since else 0)
        rows_by_time: dict[int, list[float | None]] = {}
        # Pages advance by time, since one may be empty before a listing or during a halt.
        for page_start in range(start, end, _PAGE_BAR_COUNT * step):
            with _translate_errors():
                page = self._client.fetch_ohlcv(
                    asset.display_symbol, timeframe.value, page_start * 1000, _PAGE_BAR_COUNT
                )
            rows_by_time |= {time_ms // 1000: values for time_ms, *values in page}
        rows = [[time, *values] for time, values in sorted(rows_by_time.items()) if start <= time < end]
        matrix = np.array(rows, np.float64).reshape(-1, 6).T
        is_valid = np.isfinite(matrix).all(axis=0) & (matrix[1:5] > 0).all(axis=0)
        return BarSeries.from_matrix(matrix[:, is_valid])

    def fetch_ticks(self, assets: Sequence[Asset], now: datetime) -> list[Tick]:
        with _translate_errors():
            tickers = self._client.fetch_tickers([asset.display_symbol for asset in assets])
        prices = {symbol: ticker["last"] for symbol, ticker in tickers.items()}
        return [
            Tick(asset.symbol, prices[asset.display_symbol], now)
            for asset in assets
            if prices.get(asset.display_symbol)
        ]

    def fetch_headlines(self, assets: Sequence[Asset], now: datetime) -> list[HeadlineRecord]:
        return []

    def fetch_earnings_dates(self, assets: Sequence[Asset], now: datetime) -> list[EarningsRecord]:
        return []
