"""The trend of a bar series, with the evidence for it."""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np
import talib

from app.engines.market.types import BarSeries
from app.engines.wording.figures import format_percent, format_price, get_change_percent

MIN_TREND_BAR_COUNT = 50

_WINDOW_BAR_COUNT = 20
_SLOPE_BAR_COUNT = 10
# A difference below this multiple of the ATR is noise.
_NOISE_ATR = 0.5
_SHARP_MOVE_ATR = 1.5


class TrendDirection(StrEnum):
    UP = "up"
    DOWN = "down"
    SIDEWAYS = "sideways"


@dataclass(frozen=True)
class Trend:
    direction: TrendDirection
    reason: str


def measure_trend(bars: BarSeries, price_decimals: int) -> Trend | None:
    """Return None if `bars` has fewer than `MIN_TREND_BAR_COUNT` bars.

    A trend needs the close on its side of the 50-bar average, and either a sharp move away from that
    average, or the balance of the swing structure and the slope of the 20-bar average.
    """
    if len(bars) < MIN_TREND_BAR_COUNT:
        return None
    atr = talib.ATR(bars.high, bars.low, bars.close, 14)[-1]

    def get_sign(difference: float, threshold_atr: float = _NOISE_ATR) -> int:
        return int(np.sign(difference)) if abs(difference) > threshold_atr * atr else 0

    close = bars.close[-1]
    latest, earlier = bars[-_WINDOW_BAR_COUNT:], bars[-2 * _WINDOW_BAR_COUNT : -_WINDOW_BAR_COUNT]
    high_sign = get_sign(latest.high.max() - earlier.high.max())
    low_sign = get_sign(latest.low.min() - earlier.low.min())
    structure_sign = int(np.sign(high_sign + low_sign))
    slope_sign = get_sign(latest.close.mean() - bars.close[:-_SLOPE_BAR_COUNT][-_WINDOW_BAR_COUNT:].mean())
    move_start = bars.close[-_SLOPE_BAR_COUNT - 1]
    distance = close - bars.close[-MIN_TREND_BAR_COUNT:].mean()
    sign = get_sign(distance)
    is_sharp_move = get_sign(close - move_start, _SHARP_MOVE_ATR) * get_sign(distance, _SHARP_MOVE_ATR) > 0

    if sign * (structure_sign + slope_sign) <= 0 and not is_sharp_move:
        low, high = (format_price(price, price_decimals) for price in (latest.low.min(), latest.high.max()))
        return Trend(TrendDirection.SIDEWAYS, f"Between {low} and {high} for {_WINDOW_BAR_COUNT} bars")

    direction, side = (TrendDirection.UP, "above") if sign > 0 else (TrendDirection.DOWN, "below")
    if structure_sign == sign:
        extremes = [name for name, value in (("highs", high_sign), ("lows", low_sign)) if value == sign]
        evidence = f"{'Higher' if sign > 0 else 'Lower'} {' and '.join(extremes)}"
    elif is_sharp_move:
        move = format_percent(get_change_percent(move_start, close))
        evidence = f"{direction.title()} {move} in {_SLOPE_BAR_COUNT} bars"
    else:
        evidence = f"{'Rising' if sign > 0 else 'Falling'} 20 average"
    has_long_agreement = len(bars) >= 200 and get_sign(close - bars.close[-200:].mean()) == sign
    averages = "50 and 200 averages" if has_long_agreement else "50 average"
    return Trend(direction, f"{evidence}, {side} the {averages}")
