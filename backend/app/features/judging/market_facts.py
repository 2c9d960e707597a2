"""Reads the market data that rules and entry conditions need, as it stood at each entry."""

import math
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from zoneinfo import ZoneInfo

import numpy as np

from app.core.runtime import Context
from app.data.assets import find_asset
from app.engines.calendar_periods import get_local_date
from app.engines.indicators.condition import Condition, IndicatorOperand, PriceOperand
from app.engines.indicators.definitions import IndicatorKey
from app.engines.indicators.evaluator import ConditionResult, DataGap, evaluate_condition, sample_line
from app.engines.indicators.history import BarHistory
from app.engines.market.calendars import get_schedule
from app.engines.market.sessions import Session, get_session_indexes, has_exchange_hours
from app.engines.market.types import Asset, AssetClass, TimeArray, Timeframe, convert_to_datetime
from app.engines.positions.types import InstrumentKind
from app.engines.rules.definition import MarketNeed
from app.engines.rules.facts import NO_MARKET_FACTS, MarketFacts, TradeFacts
from app.engines.rules.stop_target import StopDistanceParameters
from app.engines.rules.verdict import Reason, Verdict, decide_verdict, leave_open
from app.features.market.bar_store import read_bar_range, read_bars
from app.features.market.service import list_earnings_dates
from app.features.plans.schemas import OptionalRuleDraft

# Companies report at least this often. A later stored date means that the next one is missing.
MAX_EARNINGS_INTERVAL = timedelta(days=120)
_KINDS_WITHOUT_SESSIONS = frozenset(
    {InstrumentKind.FOREX, InstrumentKind.CRYPTO_SPOT, InstrumentKind.PERPETUAL}
)
_KINDS_WITH_EARNINGS = frozenset({InstrumentKind.EQUITY, InstrumentKind.OPTION})
_NOT_APPLICABLE = MarketFacts(is_applicable=False)


def _find_trade_asset(trade: TradeFacts) -> Asset | None:
    return None if trade.asset_symbol is None else find_asset(trade.asset_symbol)


def _get_exchange_zone(asset: Asset) -> ZoneInfo:
    return ZoneInfo(get_schedule(asset.calendar).timezone)


def _convert_to_verdict(result: ConditionResult) -> Verdict:
    if result.is_met is None:
        return leave_open(Reason.NO_VOLUME if result.reason is DataGap.NO_VOLUME else Reason.NO_BARS)
    return decide_verdict(result.is_met, result.measured, result.limit)


def _find_next_earnings_date(earnings_dates: Sequence[date], entry_date: date) -> date | None:
    index = bisect_left(earnings_dates, entry_date)
    if index == len(earnings_dates) or earnings_dates[index] - entry_date > MAX_EARNINGS_INTERVAL:
        return None
    return earnings_dates[index]


def _list_session_facts(asset: Asset, times: TimeArray) -> list[MarketFacts]:
    if not has_exchange_hours(asset.calendar):
        return [_NOT_APPLICABLE] * len(times)
    schedule, zone = get_schedule(asset.calendar), _get_exchange_zone(asset)
    indexes = get_session_indexes(asset.calendar, times)
    outside_session = MarketFacts(exchange_zone=zone)
    facts_by_index = {
        index: MarketFacts(
            session=Session(
                convert_to_datetime(schedule.opens[index]), convert_to_datetime(schedule.closes[index])
            ),
            exchange_zone=zone,
        )
        for index in set(indexes.tolist())
    }
    has_opened = schedule.opens[indexes] <= times
    return [
        facts_by_index[index] if is_inside else outside_session
        for index, is_inside in zip(indexes.tolist(), has_opened.tolist(), strict=True)
    ]


class MarketReader:
    """Market facts for each of `trades`. Every bar series is read once, however many rules use it."""

    def __init__(self, context: Context, trades: Sequence[TradeFacts]) -> None:
        self._context = context
        self._trades = trades
        self._histories: dict[tuple[str, Timeframe], BarHistory] = {}
        self._indexes_by_symbol: defaultdict[str | None, list[int]] = defaultdict(list)
        for index, trade in enumerate(trades):
            self._indexes_by_symbol[trade.asset_symbol].append(index)

    def judge_condition(self, condition: Condition) -> list[Verdict]:
        no_bars, no_time = leave_open(Reason.NO_BARS), leave_open(Reason.NO_TIME_OF_DAY)
        verdicts = [no_bars if trade.has_time_of_day else no_time for trade in self._trades]
        for indexes, times, history in self._iterate_histories(condition.timeframe):
            for index, result in zip(indexes, evaluate_condition(condition, history, times), strict=True):
                verdicts[index] = _convert_to_verdict(result)
        return verdicts

    def read_facts(self, rule: OptionalRuleDraft) -> list[MarketFacts]:
        if isinstance(rule.parameters, StopDistanceParameters):
            return self._read_atr(rule.parameters)
        if rule.definition.market_need is MarketNeed.SESSION:
            return self._read_sessions()
        if rule.definition.market_need is MarketNeed.EARNINGS:
            return self._read_earnings()
        return [NO_MARKET_FACTS] * len(self._trades)

    def _get_entry_times(self, indexes: Sequence[int]) -> TimeArray:
        return np.array([int(self._trades[index].opened_at.timestamp()) for index in indexes], np.int64)

    def _iterate_assets(self) -> Iterator[tuple[Asset, list[int]]]:
        for indexes in self._indexes_by_symbol.values():
            if (asset := _find_trade_asset(self._trades[indexes[0]])) is not None:
                yield asset, indexes

    def _iterate_histories(self, timeframe: Timeframe) -> Iterator[tuple[list[int], TimeArray, BarHistory]]:
        """Yield the indexes of each asset's trades that have a time of day, their entry times and bars."""
        for asset, asset_indexes in self._iterate_assets():
            indexes = [index for index in asset_indexes if self._trades[index].has_time_of_day]
            if not indexes:
                continue
            times = self._get_entry_times(indexes)
            if (asset.symbol, timeframe) not in self._histories:
                self._histories[asset.symbol, timeframe] = self._read_history(asset, timeframe, times)
            yield indexes, times, self._histories[asset.symbol, timeframe]

    def _read_history(self, asset: Asset, timeframe: Timeframe, times: TimeArray) -> BarHistory:
        first_entry, last_entry = convert_to_datetime(times.min()), convert_to_datetime(times.max())
        is_current = times.min() >= int(self._context.now.timestamp())
        # The bars before the first entry warm the indicators up.
        bars = read_bars(self._context, asset.symbol, timeframe, None if is_current else first_entry)
        if last_entry > first_entry:
            start = convert_to_datetime(bars.time[0]) if len(bars) else first_entry - timeframe.duration
            bars = read_bar_range(self._context, asset.symbol, timeframe, start, last_entry)
        return BarHistory(bars, asset.calendar, timeframe)

    def _read_atr(self, parameters: StopDistanceParameters) -> list[MarketFacts]:
        atr_percent = IndicatorOperand(
            indicator=IndicatorKey.ATR_PERCENT, params={"period": parameters.period}
        )
        facts = [NO_MARKET_FACTS] * len(self._trades)
        for indexes, times, history in self._iterate_histories(parameters.timeframe):
            atrs = (
                sample_line(atr_percent, history, times) * sample_line(PriceOperand(), history, times) / 100
            )
            for index, atr in zip(indexes, atrs.tolist(), strict=True):
                # An option's stop is a premium, which the bars of its underlying do not measure.
                if not math.isnan(atr) and self._trades[index].kind is not InstrumentKind.OPTION:
                    facts[index] = MarketFacts(atr=atr)
        return facts

    def _read_sessions(self) -> list[MarketFacts]:
        facts = [
            _NOT_APPLICABLE if trade.kind in _KINDS_WITHOUT_SESSIONS else NO_MARKET_FACTS
            for trade in self._trades
        ]
        for asset, indexes in self._iterate_assets():
            asset_facts = _list_session_facts(asset, self._get_entry_times(indexes))
            for index, session_facts in zip(indexes, asset_facts, strict=True):
                facts[index] = session_facts
        return facts

    def _read_earnings(self) -> list[MarketFacts]:
        facts = [
            NO_MARKET_FACTS if trade.kind in _KINDS_WITH_EARNINGS else _NOT_APPLICABLE
            for trade in self._trades
        ]
        assets = list(self._iterate_assets())
        dates_by_symbol = list_earnings_dates(self._context, [asset.symbol for asset, _indexes in assets])
        for asset, indexes in assets:
            zone, earnings_dates = _get_exchange_zone(asset), dates_by_symbol.get(asset.symbol, [])
            for index in indexes:
                if asset.asset_class is AssetClass.STOCK:
                    entry_date = get_local_date(self._trades[index].opened_at, zone)
                    next_date = _find_next_earnings_date(earnings_dates, entry_date)
                    facts[index] = MarketFacts(exchange_zone=zone, next_earnings_date=next_date)
                else:
                    facts[index] = _NOT_APPLICABLE
        return facts
