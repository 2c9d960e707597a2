"""The plan templates. Each is declared for the long side; the short side mirrors it."""

from dataclasses import dataclass
from enum import StrEnum

from app.engines.indicators.condition import (
    Comparison,
    Condition,
    IndicatorOperand,
    NumberOperand,
    PriceOperand,
)
from app.engines.indicators.definitions import IndicatorKey
from app.engines.indicators.mirror import mirror_condition
from app.engines.market.types import Timeframe
from app.engines.positions.types import Side

TEMPLATE_RULE_KEYS = frozenset(
    {"maxRiskPerTrade", "dailyLossLimit", "stopRequired", "maxLossRMultiple", "maxTradesPerDay"}
)


class TemplateKey(StrEnum):
    TREND_FOLLOWING = "trendFollowing"
    BREAKOUT = "breakout"
    TREND_REVERSAL = "trendReversal"


@dataclass(frozen=True)
class Template:
    name: str
    descriptions: dict[Side, str]
    long_conditions: tuple[Condition, ...]

    def list_conditions(self, direction: Side) -> list[Condition]:
        return [
            condition if direction is Side.LONG else mirror_condition(condition)
            for condition in self.long_conditions
        ]


def _build_line(indicator: IndicatorKey, period: int, line: str = "") -> IndicatorOperand:
    return IndicatorOperand(indicator=indicator, line=line, params={"period": period})


def _build_close_above(timeframe: Timeframe, line: IndicatorOperand) -> Condition:
    return Condition(timeframe=timeframe, left=PriceOperand(), comparison=Comparison.ABOVE, right=line)


_STRONG_TREND = Condition(
    timeframe=Timeframe.ONE_HOUR,
    left=IndicatorOperand(indicator=IndicatorKey.ADX),
    comparison=Comparison.ABOVE,
    right=NumberOperand(value=20),
)

TEMPLATES = {
    TemplateKey.TREND_FOLLOWING: Template(
        "Trend following",
        {Side.LONG: "Join an uptrend that is under way", Side.SHORT: "Join a downtrend that is under way"},
        (
            _build_close_above(Timeframe.ONE_DAY, _build_line(IndicatorKey.SMA, 200)),
            Condition(
                timeframe=Timeframe.ONE_HOUR,
                left=_build_line(IndicatorKey.EMA, 20),
                comparison=Comparison.ABOVE,
                right=_build_line(IndicatorKey.EMA, 50),
            ),
            _STRONG_TREND,
        ),
    ),
    TemplateKey.BREAKOUT: Template(
        "Breakout",
        {
            Side.LONG: "Enter as price clears its recent high",
            Side.SHORT: "Enter as price loses its recent low",
        },
        (
            _build_close_above(Timeframe.ONE_DAY, _build_line(IndicatorKey.EMA, 50)),
            _build_close_above(Timeframe.ONE_HOUR, _build_line(IndicatorKey.DONCHIAN_CHANNELS, 20, "upper")),
            _STRONG_TREND,
        ),
    ),
    TemplateKey.TREND_REVERSAL: Template(
        "Trend reversal",
        {
            Side.LONG: "Catch the turn after a stretched fall",
            Side.SHORT: "Catch the turn after a stretched rise",
        },
        (
            Condition(
                timeframe=Timeframe.ONE_HOUR,
                left=_build_line(IndicatorKey.RSI, 14),
                comparison=Comparison.CROSSES_ABOVE,
                right=NumberOperand(value=30),
                within_bars=3,
            ),
            Condition(
                timeframe=Timeframe.ONE_HOUR,
                left=PriceOperand(),
                comparison=Comparison.CROSSES_ABOVE,
                right=_build_line(IndicatorKey.BOLLINGER_BANDS, 20, "lower"),
                within_bars=3,
            ),
        ),
    ),
}
