"""Turns a condition for one direction into its counterpart for the other."""

from typing import TypeVar

from app.engines.indicators.condition import Comparison, Condition, IndicatorOperand, NumberOperand, Operand
from app.engines.indicators.definitions import INDICATORS, IndicatorScale

OperandT = TypeVar("OperandT", bound=Operand)

_OPPOSITE_COMPARISONS = {
    Comparison.ABOVE: Comparison.BELOW,
    Comparison.BELOW: Comparison.ABOVE,
    Comparison.CROSSES_ABOVE: Comparison.CROSSES_BELOW,
    Comparison.CROSSES_BELOW: Comparison.CROSSES_ABOVE,
}
# The value that each signed scale is symmetric about.
_MIDPOINTS = {
    IndicatorScale.OSCILLATOR: 50,
    IndicatorScale.PRICE_DIFFERENCE: 0,
    IndicatorScale.DEVIATION: 0,
    IndicatorScale.CHANGE_PERCENT: 0,
}


def _mirror_line(operand: OperandT) -> OperandT:
    if not isinstance(operand, IndicatorOperand):
        return operand
    opposite_key = INDICATORS[operand.indicator].get_line(operand.line).opposite_key
    return operand.model_copy(update={"line": opposite_key or operand.line})


def mirror_condition(condition: Condition) -> Condition:
    """Strength, volatility, volume and a fixed price have no direction, so they keep their comparison."""
    scale, right = condition.left.scale, _mirror_line(condition.right)
    if isinstance(right, NumberOperand) and scale in _MIDPOINTS:
        right = NumberOperand(value=round(2 * _MIDPOINTS[scale] - right.value, 12))
    has_direction = scale in _MIDPOINTS or (
        scale is IndicatorScale.PRICE and not isinstance(right, NumberOperand)
    )
    comparison = _OPPOSITE_COMPARISONS[condition.comparison] if has_direction else condition.comparison
    return condition.model_copy(
        update={"left": _mirror_line(condition.left), "comparison": comparison, "right": right}
    )
