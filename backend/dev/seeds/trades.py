"""Months of imported trades for the Pro user, and 40 manual trades for the Free user."""

from collections import defaultdict
from dataclasses import replace
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import select

from app.core.runtime import Context
from app.engines.calendar_periods import get_day_start, get_local_date
from app.engines.market.types import AssetClass
from app.engines.positions.types import Activity, Fill, Instrument, InstrumentKind, Side, TradeTag
from app.features.accounts.models import User
from app.features.connections.service import find_or_create_connection
from app.features.connections.venues import Venue
from app.features.market.service import get_asset
from app.features.trades.activity_service import store_activity
from app.features.trades.changes import ChangeLog
from app.features.trades.instruments import FOREX_LOT_SIZE, resolve_instrument
from app.features.trades.models import Trade, TradeStatus
from app.features.trades.schemas import TradeCreation
from app.features.trades.service import create_trade
from app.features.trades.stops import reset_stop
from dev.seeds.trade_simulation import SimulatedTrade, SimulatedTrader
from dev.seeds.users import SeedUsers
from dev.stand_ins.price_model import get_price

_SYMBOLS = (
    "AAPL",
    "AMD",
    "AMZN",
    "META",
    "MSFT",
    "NVDA",
    "TSLA",
    "SPY",
    "QQQ",
    "BTCUSDT",
    "ETHUSDT",
    "EURUSD",
)
_PRO_DAY_COUNT = 135
_FREE_DAY_COUNT = 45
_IMPULSIVE_TRADE_INTERVAL = timedelta(days=7)
_FREE_TRADE_COUNT = 40
_NOTES = {
    TradeTag.AS_PLANNED: [
        "Waited for the hourly close before entering.",
        "Clean setup. Left the stop alone.",
    ],
    TradeTag.SPONTANEOUS: ["Not on my list this morning. Liked the volume."],
    TradeTag.FOMO: ["Saw it running and jumped in late.", "Didn’t want to miss the move."],
    TradeTag.REVENGE: ["Wanted the last loss back. Should have walked away."],
}


def seed_trades(context: Context, users: SeedUsers) -> None:
    _import_trades(context, users.pro, _simulate_history(context, users.pro, _PRO_DAY_COUNT))
    _add_open_and_planned_trades(context, users.pro)
    for trade in _simulate_history(context, users.free, _FREE_DAY_COUNT)[-_FREE_TRADE_COUNT:]:
        _add_manual_trade(context, users.free, trade)


def _simulate_history(context: Context, user: User, day_count: int) -> list[SimulatedTrade]:
    today = get_local_date(context.now, user.zone)
    assets = [get_asset(symbol) for symbol in _SYMBOLS]
    trader = SimulatedTrader(context, user, assets, context.now - timedelta(days=day_count + 1))
    trades: list[SimulatedTrade] = []
    for day in (today - timedelta(days=offset) for offset in range(day_count, -1, -1)):
        midnight = get_day_start(day, user.zone)
        start, end = midnight + timedelta(hours=9, minutes=50), midnight + timedelta(hours=15, minutes=30)
        if day == today and context.now < start + timedelta(hours=2):
            start = max(midnight, context.now - timedelta(hours=6))
        elif day != today and trader.random.random() < (0.85 if day.weekday() >= 5 else 0.08):
            continue
        start = max([start, *(trade.exits[-1][0] + timedelta(minutes=1) for trade in trades[-1:])])
        _simulate_day(trader, trades, start, min(end, context.now))
    return trades


def _simulate_day(
    trader: SimulatedTrader, trades: list[SimulatedTrade], start: datetime, end: datetime
) -> None:
    """Append one day to `trades`."""
    has_just_lost = False
    for _ in range(trader.random.choice([2, 3, 3, 4])):
        recent_tags = {trade.tag for trade in trades if start - trade.opened_at < _IMPULSIVE_TRADE_INTERVAL}
        is_impulsive = not recent_tags & {TradeTag.FOMO, TradeTag.REVENGE} and trader.random.random() < 0.3
        if is_impulsive and has_just_lost:
            trade = trader.simulate_trade(TradeTag.REVENGE, start, min(end, start + timedelta(minutes=10)))
        else:
            calm_tag = TradeTag.SPONTANEOUS if trader.random.random() < 0.1 else TradeTag.AS_PLANNED
            earliest = start + timedelta(minutes=20 if has_just_lost else 0)
            latest = min(end, earliest + timedelta(minutes=60))
            trade = trader.simulate_trade(TradeTag.FOMO if is_impulsive else calm_tag, earliest, latest)
        if trade is None:
            return
        trades.append(trade)
        start, has_just_lost = trade.exits[-1][0], trade.r_multiple < 0


def _size_trade(trade: SimulatedTrade) -> tuple[Instrument, Decimal, Decimal]:
    """Return the instrument, a quantity that halves evenly, and the fee of one order."""
    is_forex = trade.asset.asset_class is AssetClass.FOREX
    instrument = resolve_instrument(trade.asset.symbol, multiplier=FOREX_LOT_SIZE if is_forex else None)
    half_qty = trade.risk / abs(trade.entry - trade.stop) / instrument.multiplier / 2
    if instrument.kind is InstrumentKind.CRYPTO_SPOT:
        qty = 2 * round(half_qty, 3)
        return replace(instrument, kind=InstrumentKind.PERPETUAL), qty, round(qty * trade.entry / 10_000, 2)
    return instrument, 2 * round(half_qty, 2 if is_forex else 0), Decimal(2 if is_forex else 1)


def _import_trades(context: Context, user: User, trades: list[SimulatedTrade]) -> None:
    activities: dict[Venue, Activity] = defaultdict(Activity)
    for index, trade in enumerate(trades):
        instrument, qty, fee = _size_trade(trade)
        signed_qty = qty if trade.side is Side.LONG else -qty
        fills = activities[Venue.BINANCE if instrument.kind is InstrumentKind.PERPETUAL else Venue.IBKR].fills
        fills.append(Fill(str(index), instrument, trade.opened_at, signed_qty, trade.entry, fee))
        for exit_index, (time, price) in enumerate(trade.exits):
            exit_qty = -signed_qty / len(trade.exits)
            fills.append(Fill(f"{index}-{exit_index}", instrument, time, exit_qty, price, fee))
    for venue, activity in activities.items():
        store_activity(context, user, find_or_create_connection(context, user, venue).id, activity, "seed")

    changes = ChangeLog(context, user)
    for stored in context.session.scalars(select(Trade).where(Trade.user_id == user.id)).all():
        index = int(stored.position_key)
        trade = trades[index]
        reset_stop(stored, trade.stop)
        stored.target, stored.setup_plan_id = trade.target, trade.setup_plan_id
        # The newest trade is left for the user to tag.
        stored.tag = None if trade is trades[-1] else trade.tag
        notes = _NOTES[trade.tag]
        stored.note = notes[index // 4 % len(notes)] if index % 4 == 0 else None
        changes.record_trade(stored)
    changes.publish()


def _add_manual_trade(context: Context, user: User, trade: SimulatedTrade) -> None:
    instrument, qty, fee = _size_trade(trade)
    closed_at, exit_price = trade.exits[-1]
    creation = TradeCreation(
        symbol=instrument.symbol,
        multiplier=instrument.multiplier,
        side=trade.side,
        qty=qty,
        entry=trade.entry,
        exit=exit_price,
        fees=2 * fee,
        opened_at=trade.opened_at,
        closed_at=closed_at,
        stop=trade.stop,
        target=trade.target,
        setup_plan_id=trade.setup_plan_id,
        tag=trade.tag,
    )
    create_trade(context, user, creation)


def _add_open_and_planned_trades(context: Context, user: User) -> None:
    for symbol, qty, status, age in (
        ("SOLUSDT", 20, TradeStatus.OPEN, timedelta(hours=26)),
        ("NVDA", 30, TradeStatus.PLANNED, timedelta(0)),
    ):
        price = Decimal(get_price(get_asset(symbol), context.now - age))
        creation = TradeCreation(
            status=status,
            symbol=symbol,
            side=Side.LONG,
            qty=Decimal(qty),
            entry=round(price, 2),
            opened_at=context.now - age,
            stop=round(price * Decimal("0.97"), 2),
            target=round(price * Decimal("1.07"), 2),
            tag=TradeTag.AS_PLANNED if status is TradeStatus.OPEN else None,
        )
        create_trade(context, user, creation)
