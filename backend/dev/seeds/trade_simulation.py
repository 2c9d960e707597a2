"""A simulated trader who mostly follows the plan, on the simulated feed's prices."""

import random
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

import numpy as np

from app.core.runtime import Context
from app.engines.indicators.evaluator import evaluate_condition
from app.engines.indicators.history import BarHistory
from app.engines.market.types import Asset, AssetClass, Timeframe, convert_to_datetime
from app.engines.positions.types import Side, TradeTag
from app.features.accounts.models import User
from app.features.market.bar_store import read_bar_range
from app.features.plans.rules import get_enabled_rules
from app.features.plans.service import list_plans
from dev.stand_ins.price_model import generate_bars

_STOP_FRACTIONS = {AssetClass.FOREX: 0.001, AssetClass.CRYPTO: 0.005, AssetClass.ETF: 0.002}
_STOCK_STOP_FRACTION = 0.004
_MAX_HOLDING_BAR_COUNT = 22
_MIN_WIN_R_MULTIPLE = 0.6
_CANDIDATE_COUNT = 30
# The share of trades that are meant to win, and the range of their risk as a share of the account.
_HABITS = {
    TradeTag.AS_PLANNED: (0.53, (0.003, 0.006)),
    TradeTag.SPONTANEOUS: (0.4, (0.003, 0.007)),
    TradeTag.FOMO: (0.25, (0.007, 0.013)),
    TradeTag.REVENGE: (0.2, (0.009, 0.016)),
}


@dataclass(frozen=True)
class SimulatedTrade:
    asset: Asset
    side: Side
    tag: TradeTag
    setup_plan_id: UUID | None
    risk: Decimal
    entry: Decimal
    stop: Decimal
    target: Decimal
    opened_at: datetime
    # The time and price of each exit. They share the quantity equally.
    exits: list[tuple[datetime, Decimal]]

    @property
    def r_multiple(self) -> Decimal:
        """The result of the last exit."""
        return (self.exits[-1][1] - self.entry) / (self.entry - self.stop)


class SimulatedTrader:
    def __init__(self, context: Context, user: User, assets: list[Asset], start: datetime) -> None:
        self.random = random.Random(user.email)
        self._account_size = float(user.account_size or 0)
        self._assets = assets
        self._win_deficits = dict.fromkeys(TradeTag, 0.0)
        self._bars = {
            asset: generate_bars(asset, Timeframe.FIVE_MINUTES, start, context.now) for asset in assets
        }
        self._plans = [(plan, get_enabled_rules(plan.current_version)) for plan in list_plans(context, user)]
        history_start = start - timedelta(days=400)
        self._histories = {
            (asset, timeframe): BarHistory(
                read_bar_range(context, asset.symbol, timeframe, history_start, context.now),
                asset.calendar,
                timeframe,
            )
            for asset in assets
            for timeframe in (Timeframe.ONE_HOUR, Timeframe.ONE_DAY)
        }

    def simulate_trade(self, tag: TradeTag, start: datetime, end: datetime) -> SimulatedTrade | None:
        """Return a trade that opens between `start` and `end`, or None if every market is closed."""
        # Winning only while behind the habit's share keeps every month near that share.
        self._win_deficits[tag] += _HABITS[tag][0]
        should_win = self._win_deficits[tag] > self.random.uniform(-0.5, 1.5)
        best_trade, best_rank = None, (False, False, False)
        for _ in range(_CANDIDATE_COUNT):
            asset = self.random.choice(self._assets)
            times = self._bars[asset].time
            first_index, end_index = np.searchsorted(times[:-1], [start.timestamp(), end.timestamp()])
            if first_index >= end_index:
                continue
            trade = self._build_trade(asset, self.random.randrange(first_index, end_index), tag)
            rank = (
                (trade.r_multiple > 0) == should_win,
                trade.setup_plan_id is not None or tag is not TradeTag.AS_PLANNED,
                abs(trade.r_multiple) >= (_MIN_WIN_R_MULTIPLE if should_win else 0),
            )
            if best_trade is None or rank > best_rank:
                best_trade, best_rank = trade, rank
            if all(rank):
                break
        if best_trade is not None and best_trade.r_multiple > 0:
            self._win_deficits[tag] -= 1
        return best_trade

    def _find_setup(self, asset: Asset, time: int) -> tuple[Side, UUID] | None:
        for plan, rules in self._plans:
            if all(
                evaluate_condition(condition, self._histories[asset, condition.timeframe], np.array([time]))[
                    0
                ].is_met
                for condition in rules.conditions.values()
            ):
                return plan.direction, plan.id
        return None

    def _build_trade(self, asset: Asset, index: int, tag: TradeTag) -> SimulatedTrade:
        bars = self._bars[asset][index : index + _MAX_HOLDING_BAR_COUNT]
        setup = self._find_setup(asset, int(bars.time[0])) if tag is TradeTag.AS_PLANNED else None
        side, plan_id = setup or (self.random.choice(list(Side)), None)
        sign = 1 if side is Side.LONG else -1
        entry = float(bars.open[0])
        one_r = sign * entry * _STOP_FRACTIONS.get(asset.asset_class, _STOCK_STOP_FRACTION)
        loss_limit = self.random.uniform(1.1, 1.9) if tag in (TradeTag.FOMO, TradeTag.REVENGE) else 1
        profit_limit = self.random.choice([2, 2, 2.5, 3])

        def round_price(price: float) -> Decimal:
            return round(Decimal(price), asset.price_precision)

        def build_exit(bar_index: int, r_multiple: float) -> tuple[datetime, Decimal]:
            price = np.clip(entry + r_multiple * one_r, bars.low[bar_index], bars.high[bar_index])
            return convert_to_datetime(bars.time[bar_index] + 240), round_price(float(price))

        exits: list[tuple[datetime, Decimal]] = []
        is_scaled_out = tag is TradeTag.AS_PLANNED and self.random.random() < 0.3
        for bar_index in range(len(bars)):
            worst, best = sorted(
                (price - entry) / one_r for price in (bars.low[bar_index], bars.high[bar_index])
            )
            is_last_bar = bar_index + 1 == len(bars) or bars.time[bar_index + 1] - bars.time[bar_index] > 300
            if worst <= -loss_limit or best >= profit_limit or is_last_bar:
                close = (bars.close[bar_index] - entry) / one_r
                r_multiple = (
                    -loss_limit if worst <= -loss_limit else profit_limit if best >= profit_limit else close
                )
                exits.append(build_exit(bar_index, r_multiple))
                break
            if is_scaled_out and not exits and best >= 1:
                exits.append(build_exit(bar_index, 1))
        return SimulatedTrade(
            asset=asset,
            side=side,
            tag=tag,
            setup_plan_id=plan_id,
            risk=Decimal(round(self._account_size * self.random.uniform(*_HABITS[tag][1]))),
            entry=round_price(entry),
            stop=round_price(entry - one_r),
            target=round_price(entry + profit_limit * one_r),
            opened_at=convert_to_datetime(bars.time[0] + self.random.randrange(5, 55)),
            exits=exits,
        )
