"""Conditions as the user reads them."""

import numpy as np

from app.engines.indicators.condition import Comparison, Condition, NumberOperand, Operand, PriceOperand
from app.engines.indicators.definitions import INDICATORS, IndicatorScale
from app.engines.indicators.mirror import mirror_condition
from app.engines.market.types import Timeframe

_COMPARISON_TEXTS = {
    Comparison.ABOVE: "above",
    Comparison.BELOW: "below",
    Comparison.CROSSES_ABOVE: "crossed above",
    Comparison.CROSSES_BELOW: "crossed below",
}
_UNITS = {
    IndicatorScale.CHANGE_PERCENT: "%",
    IndicatorScale.RANGE_PERCENT: "%",
    IndicatorScale.VOLUME_RATIO: "×",
}


def _format_number(value: float) -> str:
    return np.format_float_positional(value, trim="-").replace("-", "−")


def describe_operand(operand: Operand) -> str:
    """Return a name such as "close", "EMA 20" or "MACD signal (12, 26, 9)"."""
    if isinstance(operand, PriceOperand):
        return "close"
    if isinstance(operand, NumberOperand):
        return _format_number(operand.value)
    values = ", ".join(map(_format_number, operand.arguments))
    line = INDICATORS[operand.indicator].get_line(operand.line)
    return line.name_format.format(f"({values})" if len(operand.arguments) > 1 else values)


def describe_condition(condition: Condition) -> str:
    """Return a sentence such as "Daily close above SMA 200"."""
    timeframe = "Daily" if condition.timeframe is Timeframe.ONE_DAY else condition.timeframe.value
    limit = describe_operand(condition.right)
    if isinstance(condition.right, NumberOperand):
        limit += _UNITS.get(condition.left.scale, "")
    sentence = (
        f"{timeframe} {describe_operand(condition.left)} {_COMPARISON_TEXTS[condition.comparison]} {limit}"
    )
    if not condition.comparison.is_cross:
        return sentence
    if condition.within_bars == 1:
        return f"{sentence} on the last bar"
    return f"{sentence} within {condition.within_bars} bars"


def describe_both_directions(long_condition: Condition) -> str:
    """Return one sentence for a condition and its mirror, such as "Daily close above/below SMA 200"."""
    long_words = describe_condition(long_condition).split()
    short_words = describe_condition(mirror_condition(long_condition)).split()
    return " ".join("/".join(dict.fromkeys(pair)) for pair in zip(long_words, short_words, strict=True))
