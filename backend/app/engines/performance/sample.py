"""The invented trades of the labelled sample dashboard."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

import numpy as np

from app.engines.calendar_periods import get_day_start
from app.engines.performance.closed_trades import ClosedTrades, Labels
from app.engines.positions.types import Side, TradeTag

SAMPLE_SETUPS = ["Breakout long", "Trend following long"]

_SYMBOLS = ["NVDA", "SPY", "BTCUSDT", "EURUSD"]
_RULE_COUNT = 5
_RISK = 100.0
_TRADE_HOURS = (9.75, 10.5, 11.25, 13.5, 15)
_HOLDING_MICROSECONDS = 25 * 60 * 10**6
_BROKEN_KEYS = ["", "maxLossRMultiple", "cooldownAfterLoss"]
_TAGS = [TradeTag.AS_PLANNED, TradeTag.SPONTANEOUS, TradeTag.FOMO]
# R multiples of a repeating run of trades, and the index in `_BROKEN_KEYS` of the rule that each broke.
_R_MULTIPLES = (1.9, -1.0, 2.4, -1.7, 0.8, -1.0, -0.9, 2.1, 1.2, -1.0, 0.4, -1.0, 1.6)
_BROKEN_KEY_CODES = (0, 0, 0, 1, 0, 0, 2, 0, 0, 0, 0, 0, 0)
_FOMO_ROW = 3


def generate_sample_trades(
    first_day: date, last_day: date, timezone: ZoneInfo, currency: str
) -> ClosedTrades:
    days = [first_day + timedelta(offset) for offset in range((last_day - first_day).days + 1)]
    weekdays = [day for day in days if day.weekday() < 5] or days
    seconds = [
        get_day_start(day, timezone).timestamp() + hour * 3600 for day in weekdays for hour in _TRADE_HOURS
    ]
    opened_at = np.array(seconds, np.int64) * 10**6
    rows = np.arange(len(opened_at))
    broken_codes = np.resize(_BROKEN_KEY_CODES, len(rows))
    broken_count = (broken_codes > 0).astype(np.int64)
    variation = np.random.default_rng(1).uniform(0.8, 1.2, len(rows))
    return ClosedTrades(
        ids=np.zeros(len(rows), "V16"),
        opened_at=opened_at,
        closed_at=opened_at + _HOLDING_MICROSECONDS,
        has_entry_date=rows >= 0,
        has_entry_time=rows >= 0,
        currency=Labels(np.zeros_like(rows), [currency]),
        pnl=(np.resize(_R_MULTIPLES, len(rows)) * variation * _RISK).round(2),
        risk=np.full(len(rows), _RISK),
        symbol=Labels(rows % len(_SYMBOLS), _SYMBOLS),
        side=Labels(np.zeros_like(rows), [Side.LONG]),
        tag=Labels(np.where(rows == _FOMO_ROW, _TAGS.index(TradeTag.FOMO), broken_count), [*_TAGS]),
        setup=Labels(rows % len(SAMPLE_SETUPS), SAMPLE_SETUPS),
        followed_count=_RULE_COUNT - broken_count,
        broken_count=broken_count,
        broken_keys=Labels(broken_codes, _BROKEN_KEYS),
    )
