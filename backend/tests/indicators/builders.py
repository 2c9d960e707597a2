"""Bars and conditions for the indicator and scanner tests."""

from datetime import UTC, datetime

import numpy as np
from hypothesis import strategies

from app.engines.indicators.condition import Comparison, Condition, IndicatorOperand
from app.engines.indicators.definitions import INDICATORS, IndicatorScale
from app.engines.indicators.history import BarHistory
from app.engines.market.types import BarSeries, Timeframe

HOUR = 3600
FIRST_TIME = int(datetime(2026, 1, 1, tzinfo=UTC).timestamp())
PRICE = {"kind": "price"}


def build_bars(closes, volumes=1000.0, spread=1.0, first_time=FIRST_TIME, step=HOUR):
    close = np.array(closes, np.float64)
    times = first_time + step * np.arange(len(close))
    return BarSeries(times, close, close + spread, close - spread, close, np.ones(len(close)) * volumes)


def generate_bars(seed, bar_count, first_time=FIRST_TIME, step=HOUR):
    random = np.random.default_rng(seed)
    closes = 100 * np.exp(np.cumsum(random.normal(0, 0.01, bar_count)))
    volumes, spreads = random.uniform(500, 2000, bar_count), random.uniform(0, 0.008, bar_count) * closes
    return build_bars(closes, volumes, spreads, first_time, step)


def build_history(bars):
    return BarHistory(bars, "24/7", Timeframe.ONE_HOUR)


def build_line(indicator, line="", **params):
    return {"kind": "indicator", "indicator": indicator, "line": line, "params": params}


def build_condition(left, comparison, right, within_bars=1, timeframe="1h"):
    if not isinstance(right, dict):
        right = {"kind": "number", "value": right}
    return Condition(
        timeframe=timeframe, left=left, comparison=comparison, right=right, within_bars=within_bars
    )


def compute_named_lines(indicator, bars, **params):
    definition = INDICATORS[indicator]
    lines = definition.compute(
        build_history(bars), *IndicatorOperand(indicator=indicator, params=params).arguments
    )
    return {line.key: values for line, values in zip(definition.lines, lines, strict=True)}


_TYPICAL_LIMITS = {
    IndicatorScale.PRICE: PRICE,
    IndicatorScale.OSCILLATOR: 50,
    IndicatorScale.TREND_STRENGTH: 22,
    IndicatorScale.RANGE_PERCENT: 1.3,
    IndicatorScale.VOLUME_RATIO: 1,
}


@strategies.composite
def draw_condition(draw, indicators=tuple(INDICATORS)):
    """A 1h condition on any line, against a limit that generated bars cross often."""
    key = draw(strategies.sampled_from(indicators))
    definition = INDICATORS[key]
    line = draw(strategies.sampled_from(definition.lines))
    has_period = any(parameter.key == "period" for parameter in definition.parameters)
    params = {"period": draw(strategies.integers(2, 40))} if has_period else {}
    return build_condition(
        build_line(key, line.key, **params),
        draw(strategies.sampled_from(Comparison)),
        _TYPICAL_LIMITS.get(definition.scale, 0),
        draw(strategies.integers(1, 5)),
    )
