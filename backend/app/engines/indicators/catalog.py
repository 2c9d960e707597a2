"""The description of the indicators from which the app builds its condition form."""

from app.engines.indicators.condition import SCALE_BOUNDS
from app.engines.indicators.definitions import INDICATORS, Indicator, IndicatorKey, IndicatorScale
from app.engines.json_model import JsonModel


class CatalogIndicatorParameter(JsonModel):
    key: str
    label: str
    default: float
    minimum: float
    maximum: float
    is_integer: bool
    # The key of the parameter that this one must stay below.
    less_than_key: str | None


class CatalogIndicatorLine(JsonModel):
    key: str
    label: str


class CatalogIndicator(JsonModel):
    """A line can be compared with a line on the same `scale`, or a number within the two bounds."""

    key: IndicatorKey
    label: str
    description: str
    scale: IndicatorScale
    minimum_value: float
    maximum_value: float
    needs_volume: bool
    lines: list[CatalogIndicatorLine]
    parameters: list[CatalogIndicatorParameter]


def _describe_indicator(key: IndicatorKey, indicator: Indicator) -> CatalogIndicator:
    minimum_value, maximum_value = SCALE_BOUNDS[indicator.scale]
    higher_keys = dict([indicator.ordered_keys] if indicator.ordered_keys else [])
    return CatalogIndicator(
        key=key,
        label=indicator.label,
        description=indicator.description,
        scale=indicator.scale,
        minimum_value=minimum_value,
        maximum_value=maximum_value,
        needs_volume=indicator.needs_volume,
        lines=[CatalogIndicatorLine.model_validate(line) for line in indicator.lines],
        parameters=[
            CatalogIndicatorParameter(**vars(parameter), less_than_key=higher_keys.get(parameter.key))
            for parameter in indicator.parameters
        ],
    )


def list_indicators() -> list[CatalogIndicator]:
    return [_describe_indicator(key, indicator) for key, indicator in INDICATORS.items()]
