"""Simulated headlines and earnings dates, as pure functions of the asset and the time."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from app.engines.market.types import Asset, AssetClass, EarningsRecord, HeadlineRecord, convert_to_datetime
from dev.stand_ins.price_model import hash_text

_SOURCE = "Simulated Wire"
_HEADLINE_PERIOD_SECONDS = 36 * 3600
_HEADLINE_COUNT = 3
_QUARTER_DAY_COUNT = 91
_PAST_QUARTER_COUNT = 3

_FUND_TITLES = (
    "{name} steadies as traders weigh the latest inflation figures",
    "Volume in {name} picks up ahead of options expiry",
    "Sector rotation shapes a mixed week for {name}",
    "Bond yields set the tone for {name}",
    "Quarterly rebalancing brings changes to {name}",
)
_TITLES = {
    AssetClass.STOCK: (
        "{name} sets the date for its annual investor day",
        "{name} outlines its spending plans for the year",
        "{name} names a new head of operations",
        "{name} extends a long-term supply agreement",
        "Options activity in {name} runs above its monthly average",
        "{name} files its quarterly report with regulators",
        "{name} updates investors on its cost programme",
    ),
    AssetClass.ETF: _FUND_TITLES,
    AssetClass.INDEX: _FUND_TITLES,
    AssetClass.CRYPTO: (
        "{name} network activity reaches a one-month high",
        "Funding rates on {name} futures return to neutral",
        "{name} developers schedule the next network upgrade",
        "Exchange balances of {name} fall for a third week",
        "Open interest in {name} grows ahead of monthly expiry",
    ),
    AssetClass.COMMODITY: (
        "{name} traders watch the dollar before the jobs report",
        "Weekly inventory figures put {name} in focus",
        "Funds trim their futures positions in {name}",
        "Asian demand shapes early trade in {name}",
    ),
    AssetClass.FOREX: (
        "{symbol} in focus before central bank minutes",
        "Rate expectations steer {symbol} through the London session",
        "{symbol} volatility eases after the inflation release",
        "Month-end flows keep {symbol} busy",
    ),
}


def generate_headlines(asset: Asset, now: datetime) -> Iterator[HeadlineRecord]:
    """Yield the asset's latest headlines. They appear at a fixed period, with a phase of its own."""
    seed, titles = hash_text("news", asset.symbol), _TITLES[asset.asset_class]
    phase_seconds = seed % _HEADLINE_PERIOD_SECONDS
    latest_index = (int(now.timestamp()) - phase_seconds) // _HEADLINE_PERIOD_SECONDS
    for index in range(latest_index, latest_index - _HEADLINE_COUNT, -1):
        title = titles[(seed + index) % len(titles)].format(name=asset.name, symbol=asset.display_symbol)
        published_at = convert_to_datetime(index * _HEADLINE_PERIOD_SECONDS + phase_seconds)
        yield HeadlineRecord(asset.symbol, published_at, title, _SOURCE, url=None)


def generate_earnings_dates(asset: Asset, now: datetime) -> Iterator[EarningsRecord]:
    """Yield a stock's next earnings date and those of the last quarters. Each is a Tuesday to Thursday."""
    if asset.asset_class is not AssetClass.STOCK:
        return
    seed = hash_text("earnings", asset.symbol)
    first_date = date(2020, 1, 21) + timedelta(weeks=seed % 6, days=seed // 6 % 3)
    next_quarter = (now.date() - first_date).days // _QUARTER_DAY_COUNT + 1
    for quarter in range(next_quarter - _PAST_QUARTER_COUNT, next_quarter + 1):
        yield EarningsRecord(asset.symbol, first_date + timedelta(days=quarter * _QUARTER_DAY_COUNT))
