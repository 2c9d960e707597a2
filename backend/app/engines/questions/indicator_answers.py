"""Answers what an indicator reads."""

import math

from app.engines.indicators.condition import IndicatorOperand
from app.engines.indicators.definitions import INDICATORS, IndicatorKey, IndicatorScale
from app.engines.indicators.wording import describe_operand
from app.engines.market.types import Timeframe
from app.engines.questions.intents import IndicatorRequest
from app.engines.questions.snapshot import MarketSnapshot
from app.engines.wording.figures import TIMEFRAME_NAMES, format_percent, format_price, get_change_percent

# The conventional oversold and overbought lines.
_OSCILLATOR_BOUNDS = {
    IndicatorKey.RSI: (30, 70),
    IndicatorKey.STOCHASTIC: (20, 80),
    IndicatorKey.STOCHASTIC_RSI: (20, 80),
    IndicatorKey.MFI: (20, 80),
}
_MAX_LINE_COUNT = 4


def describe_indicator(snapshot: MarketSnapshot, request: IndicatorRequest, timeframe: Timeframe) -> str:
    indicator = INDICATORS[request.key]
    parameter = next((parameter for parameter in indicator.parameters if parameter.key == "period"), None)
    params: dict[str, float] = {}
    if parameter is not None and request.period is not None:
        if not parameter.minimum <= request.period <= parameter.maximum:
            return f"{indicator.label} takes a period from {parameter.minimum:g} to {parameter.maximum:g}."
        params = {"period": request.period}
    operands = [
        IndicatorOperand(indicator=request.key, line=line.key, params=params)
        for line in indicator.lines[:_MAX_LINE_COUNT]
    ]
    values = [float(line[-1]) for line in snapshot.compute_lines(operands[0], timeframe)[:_MAX_LINE_COUNT]]

    chart_name = TIMEFRAME_NAMES[timeframe]
    if any(map(math.isnan, values)):
        required_count = indicator.count_required_bars(*operands[0].arguments)
        if len(snapshot.histories[timeframe].bars) < required_count:
            requirement = f"{required_count} bars"
        else:
            requirement = "volume" if indicator.needs_volume else "price movement"
        name = describe_operand(operands[0])
        return f"There is no {chart_name} {name}: it needs {requirement}, which the stored data lacks."
    readings = ", ".join(
        f"{describe_operand(operand)} is {_format_value(snapshot, indicator.scale, value)}"
        for operand, value in zip(operands, values, strict=True)
    )
    return f"On the {chart_name} chart, {readings}.{_describe_context(snapshot, request.key, values)}"


def _format_value(snapshot: MarketSnapshot, scale: IndicatorScale, value: float) -> str:
    match scale:
        case IndicatorScale.PRICE | IndicatorScale.PRICE_DIFFERENCE:
            return snapshot.format_price(value)
        case IndicatorScale.CHANGE_PERCENT | IndicatorScale.RANGE_PERCENT:
            return f"{format_price(value, 2)}%"
        case IndicatorScale.VOLUME_RATIO:
            return f"{value:.2f}× the average"
        case _:
            return format_price(value, 1)


def _describe_context(snapshot: MarketSnapshot, key: IndicatorKey, values: list[float]) -> str:
    if key in _OSCILLATOR_BOUNDS:
        low, high = _OSCILLATOR_BOUNDS[key]
        if values[0] > high:
            return f" That is above {high}, which is commonly called overbought."
        if values[0] < low:
            return f" That is below {low}, which is commonly called oversold."
        return f" That is between the usual lines of {low} and {high}."
    if INDICATORS[key].scale is not IndicatorScale.PRICE:
        return ""
    if len(values) > 1:
        return f" Price is {snapshot.format_price(snapshot.price)}."
    distance = get_change_percent(values[0], snapshot.price)
    return f" Price is {format_percent(distance)} {'above' if distance >= 0 else 'below'} it."
