"""The arithmetic of each indicator.

A formula returns one array per line, as long as the bars. A value depends only on its own bar and earlier
ones. It is NaN during warm-up, and where TA-Lib would return a placeholder for a division by zero.
"""

import numpy as np
import talib

from app.engines.indicators.history import BarHistory
from app.engines.market.types import FloatArray

Lines = tuple[FloatArray, ...]


def _shift_forward(values: FloatArray, bar_count: int) -> FloatArray:
    return np.concatenate((np.full(bar_count, np.nan), values))[: len(values)]


def _mask_zero_range(values: FloatArray, high: FloatArray, low: FloatArray, period: int) -> FloatArray:
    return np.where(talib.MAX(high, period) > talib.MIN(low, period), values, np.nan)


def _average_last(values: FloatArray, period: int) -> FloatArray:
    """Return a moving average in which, unlike TA-Lib's, a NaN affects only the windows that hold it."""
    return np.convolve(values, np.ones(period))[: len(values)] / period


def _get_typical_price(history: BarHistory) -> FloatArray:
    bars = history.bars
    return talib.TYPPRICE(bars.high, bars.low, bars.close)


def _smooth_stochastic(
    high: FloatArray, low: FloatArray, close: FloatArray, period: int, k_smoothing: int, d_smoothing: int
) -> Lines:
    lowest = talib.MIN(low, period)
    span = talib.MAX(high, period) - lowest
    k_line = _average_last(100 * (close - lowest) / np.where(span > 0, span, np.nan), k_smoothing)
    return k_line, _average_last(k_line, d_smoothing)


def compute_sma(history: BarHistory, period: int) -> Lines:
    return (talib.SMA(history.bars.close, period),)


def compute_ema(history: BarHistory, period: int) -> Lines:
    return (talib.EMA(history.bars.close, period),)


def compute_vwap(history: BarHistory) -> Lines:
    bars = history.bars
    first_indexes = np.flatnonzero(np.diff(history.session_starts)) + 1

    def accumulate_by_session(values: FloatArray) -> FloatArray:
        return np.concatenate([np.cumsum(session) for session in np.split(values, first_indexes)])

    volume = accumulate_by_session(bars.volume)
    turnover = accumulate_by_session(_get_typical_price(history) * bars.volume)
    return (turnover / np.where(volume > 0, volume, np.nan),)


def compute_macd(history: BarHistory, fast_period: int, slow_period: int, signal_period: int) -> Lines:
    # TA-Lib's MACD seeds the fast average late. Two plain averages equal TradingView from the first value.
    macd = talib.EMA(history.bars.close, fast_period) - talib.EMA(history.bars.close, slow_period)
    signal = talib.EMA(macd, signal_period)
    return macd, signal, macd - signal


def compute_adx(history: BarHistory, period: int) -> Lines:
    inputs = (history.bars.high, history.bars.low, history.bars.close, period)
    return talib.ADX(*inputs), talib.PLUS_DI(*inputs), talib.MINUS_DI(*inputs)


def compute_supertrend(history: BarHistory, period: int, multiplier: float) -> Lines:
    bars = history.bars
    return (talib.SUPERTREND(bars.high, bars.low, bars.close, period, multiplier)[0],)


def compute_parabolic_sar(history: BarHistory, step: float, maximum: float) -> Lines:
    return (talib.SAR(history.bars.high, history.bars.low, step, maximum),)


def compute_ichimoku(
    history: BarHistory, conversion_period: int, base_period: int, span_period: int
) -> Lines:
    conversion, base, long_midpoint = (
        talib.MIDPRICE(history.bars.high, history.bars.low, period)
        for period in (conversion_period, base_period, span_period)
    )
    span_a = _shift_forward((conversion + base) / 2, base_period)
    span_b = _shift_forward(long_midpoint, base_period)
    return conversion, base, span_a, span_b, np.maximum(span_a, span_b), np.minimum(span_a, span_b)


def compute_rsi(history: BarHistory, period: int) -> Lines:
    close = history.bars.close
    return (_mask_zero_range(talib.RSI(close, period), close, close, period + 1),)


def compute_stochastic(history: BarHistory, period: int, k_smoothing: int, d_smoothing: int) -> Lines:
    bars = history.bars
    return _smooth_stochastic(bars.high, bars.low, bars.close, period, k_smoothing, d_smoothing)


def compute_stochastic_rsi(
    history: BarHistory, rsi_period: int, period: int, k_smoothing: int, d_smoothing: int
) -> Lines:
    # Rounding removes the last-digit noise that would stretch a constant RSI over the whole scale.
    rsi = np.round(talib.RSI(history.bars.close, rsi_period), 10)
    return _smooth_stochastic(rsi, rsi, rsi, period, k_smoothing, d_smoothing)


def compute_cci(history: BarHistory, period: int) -> Lines:
    bars, price = history.bars, _get_typical_price(history)
    return (_mask_zero_range(talib.CCI(bars.high, bars.low, bars.close, period), price, price, period),)


def compute_rate_of_change(history: BarHistory, period: int) -> Lines:
    return (talib.ROC(history.bars.close, period),)


def compute_atr_percent(history: BarHistory, period: int) -> Lines:
    bars = history.bars
    return (talib.NATR(bars.high, bars.low, bars.close, period),)


def compute_bollinger_bands(history: BarHistory, period: int, deviations: float) -> Lines:
    return talib.BBANDS(history.bars.close, period, deviations, deviations)


def compute_keltner_channels(history: BarHistory, period: int, multiplier: float) -> Lines:
    bars = history.bars
    middle = talib.EMA(bars.close, period)
    offset = multiplier * talib.EMA(talib.TRANGE(bars.high, bars.low, bars.close), period)
    return middle + offset, middle, middle - offset


def compute_donchian_channels(history: BarHistory, period: int) -> Lines:
    bands = talib.DONCHIAN(history.bars.high, history.bars.low, period)
    return tuple(_shift_forward(band, 1) for band in bands)


def compute_relative_volume(history: BarHistory, period: int) -> Lines:
    volume = history.bars.volume
    has_volume = _shift_forward(talib.MAX(volume, period), 1) > 0
    return (np.where(has_volume, talib.RVOL(volume, period), np.nan),)


def compute_mfi(history: BarHistory, period: int) -> Lines:
    bars = history.bars
    money_flow = np.abs(np.diff(_get_typical_price(history), prepend=np.nan)) * bars.volume
    values = talib.MFI(bars.high, bars.low, bars.close, bars.volume, period)
    return (np.where(talib.MAX(money_flow, period) > 0, values, np.nan),)
