"""Reads assets, candles, news and earnings dates."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import exists, func, select, tuple_

from app.core.paging import build_page
from app.core.runtime import Context
from app.core.schemas import Page
from app.data.assets import find_asset, list_assets, search_assets
from app.engines.market.sessions import get_bar_close_times, get_exchange_date, is_stale
from app.engines.market.types import Asset, AssetClass, Timeframe, convert_to_datetime
from app.features.market.bar_store import read_bars
from app.features.market.errors import AssetNotFoundError
from app.features.market.models import EarningsDate, Headline, SeriesState
from app.features.market.schemas import AssetDetail, AssetSummary, CandleSeries, NewsItem, list_candles

# What a search without a query or a class lists.
_POPULAR_SYMBOLS = "AAPL NVDA TSLA MSFT AMZN SPY QQQ SPX BTCUSDT ETHUSDT SOLUSDT EURUSD USDJPY XAUUSD USOIL"


def get_asset(symbol: str) -> Asset:
    asset = find_asset(symbol)
    if asset is None:
        raise AssetNotFoundError(f"symbol {symbol!r} is not in the asset list")
    return asset


def list_matching_assets(query: str, asset_class: AssetClass | None) -> list[Asset]:
    if query.strip():
        assets = search_assets(query, len(list_assets()))
    elif asset_class is None:
        assets = [get_asset(symbol) for symbol in _POPULAR_SYMBOLS.split()]
    else:
        assets = list(list_assets())
    return [asset for asset in assets if asset_class in (None, asset.asset_class)]


def is_simulated(context: Context, symbol: str) -> bool:
    return bool(
        context.session.scalar(select(exists().where(SeriesState.symbol == symbol, SeriesState.is_simulated)))
    )


def describe_asset(context: Context, asset: Asset) -> AssetDetail:
    stored = set(
        context.session.scalars(select(SeriesState.timeframe).where(SeriesState.symbol == asset.symbol))
    )
    return AssetDetail(
        **dict(AssetSummary.model_validate(asset)),
        timeframes=[timeframe for timeframe in Timeframe if timeframe in stored],
        next_earnings_date=get_next_earnings_date(context, asset),
    )


def describe_bars(
    context: Context, asset: Asset, timeframe: Timeframe, until: datetime | None, limit: int
) -> CandleSeries:
    series = read_bars(context, asset.symbol, timeframe, until, limit)
    close_times = get_bar_close_times(asset.calendar, timeframe, series.time)
    reference_time = min(until or context.now, context.now)
    return CandleSeries(
        asset=AssetSummary.model_validate(asset),
        timeframe=timeframe,
        items=list_candles(series),
        as_of=convert_to_datetime(close_times[-1]) if len(series) else None,
        is_stale=len(series) > 0 and is_stale(asset.calendar, timeframe, series.time[-1], reference_time),
        is_simulated=is_simulated(context, asset.symbol),
    )


def list_news(context: Context, symbol: str, limit: int) -> list[NewsItem]:
    """Return the newest published headlines about `symbol`."""
    return list_news_page(context, [symbol], None, limit).items


def list_news_page(
    context: Context, symbols: Sequence[str] | None, cursor: UUID | None, limit: int
) -> Page[NewsItem]:
    """Return published headlines, newest first, that follow the one whose id is `cursor`."""
    query = select(Headline).where(Headline.published_at <= context.now)
    if symbols is not None:
        query = query.where(Headline.symbol.in_(symbols))
    if cursor is not None:
        cursor_time = (
            select(Headline.published_at).where(Headline.id == cursor).correlate(None).scalar_subquery()
        )
        query = query.where(tuple_(Headline.published_at, Headline.id) < tuple_(cursor_time, cursor))
    query = query.order_by(Headline.published_at.desc(), Headline.id.desc()).limit(limit + 1)
    items = [NewsItem.model_validate(headline) for headline in context.session.scalars(query)]
    return build_page(items, limit)


def get_next_earnings_date(context: Context, asset: Asset) -> date | None:
    """Return the first earnings date from today on, by the exchange's date."""
    today = get_exchange_date(asset.calendar, context.now)
    return context.session.scalar(
        select(func.min(EarningsDate.date)).where(
            EarningsDate.symbol == asset.symbol, EarningsDate.date >= today
        )
    )


def list_earnings_dates(context: Context, symbols: Sequence[str] | None = None) -> dict[str, list[date]]:
    """Return the past and future earnings dates of `symbols`, or of all assets, oldest first."""
    query = select(EarningsDate.symbol, EarningsDate.date).order_by(EarningsDate.date)
    if symbols is not None:
        query = query.where(EarningsDate.symbol.in_(symbols))
    dates_by_symbol = defaultdict(list)
    for symbol, earnings_date in context.session.execute(query):
        dates_by_symbol[symbol].append(earnings_date)
    return dict(dates_by_symbol)
