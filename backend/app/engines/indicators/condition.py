"""An entry condition: the price or an indicator line, compared with a number, the price or another line."""

from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from app.engines.indicators.definitions import INDICATORS, IndicatorKey, IndicatorParameter, IndicatorScale
from app.engines.json_model import JsonModel
from app.engines.market.types import Timeframe

MAX_WITHIN_BARS = 50
MAX_NUMBER = 1e12

# The numbers that a line on each scale can reach.
SCALE_BOUNDS = {
    IndicatorScale.PRICE: (0, MAX_NUMBER),
    IndicatorScale.PRICE_DIFFERENCE: (-MAX_NUMBER, MAX_NUMBER),
    IndicatorScale.OSCILLATOR: (0, 100),
    IndicatorScale.TREND_STRENGTH: (0, 100),
    IndicatorScale.DEVIATION: (-1000, 1000),
    IndicatorScale.CHANGE_PERCENT: (-1000, 1000),
    IndicatorScale.RANGE_PERCENT: (0, 100),
    IndicatorScale.VOLUME_RATIO: (0, 1000),
}


class Comparison(StrEnum):
    ABOVE = "above"
    BELOW = "below"
    CROSSES_ABOVE = "crossesAbove"
    CROSSES_BELOW = "crossesBelow"

    @property
    def is_cross(self) -> bool:
        return self in (Comparison.CROSSES_ABOVE, Comparison.CROSSES_BELOW)

    @property
    def is_upward(self) -> bool:
        return self in (Comparison.ABOVE, Comparison.CROSSES_ABOVE)


class PriceOperand(JsonModel):
    """The close."""

    kind: Literal["price"] = "price"

    @property
    def scale(self) -> IndicatorScale:
        return IndicatorScale.PRICE


class NumberOperand(JsonModel):
    kind: Literal["number"] = "number"
    value: float


class IndicatorOperand(JsonModel):
    """One line of an indicator. An empty `line` becomes the first, and a missing parameter its default."""

    kind: Literal["indicator"] = "indicator"
    indicator: IndicatorKey
    line: str = ""
    params: dict[str, float] = Field(default_factory=dict)

    @property
    def scale(self) -> IndicatorScale:
        return INDICATORS[self.indicator].scale

    @property
    def arguments(self) -> tuple[float, ...]:
        """The parameter values as the indicator's formula takes them."""
        return tuple(
            int(self.params[parameter.key]) if parameter.is_integer else self.params[parameter.key]
            for parameter in INDICATORS[self.indicator].parameters
        )

    @model_validator(mode="after")
    def _validate_line(self) -> Self:
        line_keys = [line.key for line in INDICATORS[self.indicator].lines]
        self.line = self.line or line_keys[0]
        if self.line not in line_keys:
            raise ValueError(f"line {self.line!r} of {self.indicator} is not one of {line_keys}")
        return self

    @model_validator(mode="after")
    def _validate_params(self) -> Self:
        definition = INDICATORS[self.indicator]
        defaults = {parameter.key: float(parameter.default) for parameter in definition.parameters}
        if unknown_keys := sorted(self.params.keys() - defaults.keys()):
            raise ValueError(f"params {unknown_keys} of {self.indicator} are not in {list(defaults)}")
        self.params = defaults | self.params
        for parameter in definition.parameters:
            _validate_parameter(parameter, self.params[parameter.key])
        if definition.ordered_keys:
            lower_key, higher_key = definition.ordered_keys
            if self.params[lower_key] >= self.params[higher_key]:
                raise ValueError(f"{lower_key} of {self.indicator} must be less than {higher_key}")
        return self


def _validate_parameter(parameter: IndicatorParameter, value: float) -> None:
    if not parameter.minimum <= value <= parameter.maximum:
        raise ValueError(f"{parameter.key} {value:g} is outside {parameter.minimum} to {parameter.maximum}")
    if parameter.is_integer and not value.is_integer():
        raise ValueError(f"{parameter.key} {value:g} is not an integer")


LineOperand = PriceOperand | IndicatorOperand
Operand = PriceOperand | IndicatorOperand | NumberOperand


class Condition(JsonModel):
    """`withinBars` applies to crosses: 1 means on the last closed bar."""

    timeframe: Timeframe
    left: Annotated[LineOperand, Field(discriminator="kind")]
    comparison: Comparison
    right: Annotated[Operand, Field(discriminator="kind")]
    within_bars: int = Field(default=1, ge=1, le=MAX_WITHIN_BARS)

    @model_validator(mode="after")
    def _validate_operands(self) -> Self:
        if isinstance(self.right, NumberOperand):
            minimum, maximum = SCALE_BOUNDS[self.left.scale]
            if not minimum <= self.right.value <= maximum:
                raise ValueError(f"right.value {self.right.value:g} is outside {minimum:g} to {maximum:g}")
        elif self.right.scale != self.left.scale:
            raise ValueError(f"left is on scale {self.left.scale} but right is on scale {self.right.scale}")
        elif self.right == self.left:
            raise ValueError("left and right are the same line")
        return self
