"""The 19 indicators: their lines, parameters and formulas."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum

from app.engines.indicators import formulas


class IndicatorKey(StrEnum):
    SMA = "sma"
    EMA = "ema"
    VWAP = "vwap"
    MACD = "macd"
    ADX = "adx"
    SUPERTREND = "supertrend"
    PARABOLIC_SAR = "parabolicSar"
    ICHIMOKU = "ichimoku"
    RSI = "rsi"
    STOCHASTIC = "stochastic"
    STOCHASTIC_RSI = "stochasticRsi"
    CCI = "cci"
    RATE_OF_CHANGE = "rateOfChange"
    ATR_PERCENT = "atrPercent"
    BOLLINGER_BANDS = "bollingerBands"
    KELTNER_CHANNELS = "keltnerChannels"
    DONCHIAN_CHANNELS = "donchianChannels"
    RELATIVE_VOLUME = "relativeVolume"
    MFI = "mfi"


class IndicatorScale(StrEnum):
    """What a line measures. Only lines on the same scale can be compared."""

    PRICE = "price"
    PRICE_DIFFERENCE = "priceDifference"
    OSCILLATOR = "oscillator"
    TREND_STRENGTH = "trendStrength"
    DEVIATION = "deviation"
    CHANGE_PERCENT = "changePercent"
    RANGE_PERCENT = "rangePercent"
    VOLUME_RATIO = "volumeRatio"


@dataclass(frozen=True)
class IndicatorParameter:
    key: str
    label: str
    default: float
    minimum: float
    maximum: float
    is_integer: bool = True


@dataclass(frozen=True)
class IndicatorLine:
    key: str
    label: str
    # Names the line in a sentence. `{}` stands for the parameter values.
    name_format: str
    # The line that takes this one's role in the opposite direction, if it is another.
    opposite_key: str | None = None


@dataclass(frozen=True)
class Indicator:
    label: str
    description: str
    scale: IndicatorScale
    # Takes a `BarHistory` and the values of `parameters`, in order. Returns the arrays of `lines`, in order.
    compute: Callable[..., formulas.Lines]
    # Takes the values of `parameters`. Returns the number of bars with which every line has a value.
    count_required_bars: Callable[..., int]
    parameters: tuple[IndicatorParameter, ...]
    lines: tuple[IndicatorLine, ...]
    needs_volume: bool = False
    # The key of a parameter that must be less than another, and the key of that other.
    ordered_keys: tuple[str, str] | None = None

    def get_line(self, key: str) -> IndicatorLine:
        return next(line for line in self.lines if line.key == key)


# The longest periods that settle within the 1,000 bars of a scan.
_MAX_WINDOW_PERIOD = 400
_MAX_EXPONENTIAL_PERIOD = 250
_MAX_WILDER_PERIOD = 100


def _define_period(
    default: int, maximum: int, key: str = "period", label: str = "Period"
) -> IndicatorParameter:
    return IndicatorParameter(key, label, default, 2, maximum)


def _define_multiplier(
    default: float, key: str = "multiplier", label: str = "Multiplier"
) -> IndicatorParameter:
    return IndicatorParameter(key, label, default, 0.1, 10, is_integer=False)


def _define_single_line(name_format: str) -> tuple[IndicatorLine, ...]:
    return (IndicatorLine("value", "Value", name_format),)


def _define_bands(name: str) -> tuple[IndicatorLine, ...]:
    return (
        IndicatorLine("upper", "Upper band", f"upper {name} band {{}}", "lower"),
        IndicatorLine("middle", "Middle line", f"middle {name} line {{}}"),
        IndicatorLine("lower", "Lower band", f"lower {name} band {{}}", "upper"),
    )


def _define_stochastic_lines(name: str) -> tuple[IndicatorLine, ...]:
    return IndicatorLine("k", "%K", f"{name} %K {{}}"), IndicatorLine("d", "%D", f"{name} %D {{}}")


_STOCHASTIC_PARAMETERS = (
    _define_period(14, _MAX_WINDOW_PERIOD),
    IndicatorParameter("kSmoothing", "%K smoothing", 3, 1, 50),
    IndicatorParameter("dSmoothing", "%D smoothing", 3, 1, 50),
)

INDICATORS = {
    IndicatorKey.SMA: Indicator(
        "SMA",
        "The plain average of the last closes.",
        IndicatorScale.PRICE,
        formulas.compute_sma,
        lambda period: period,
        (_define_period(50, _MAX_WINDOW_PERIOD),),
        _define_single_line("SMA {}"),
    ),
    IndicatorKey.EMA: Indicator(
        "EMA",
        "An average that gives recent closes more weight.",
        IndicatorScale.PRICE,
        formulas.compute_ema,
        lambda period: period,
        (_define_period(20, _MAX_EXPONENTIAL_PERIOD),),
        _define_single_line("EMA {}"),
    ),
    IndicatorKey.VWAP: Indicator(
        "VWAP",
        "The session's average price, weighted by volume.",
        IndicatorScale.PRICE,
        formulas.compute_vwap,
        lambda: 1,
        (),
        _define_single_line("VWAP"),
        needs_volume=True,
    ),
    IndicatorKey.MACD: Indicator(
        "MACD",
        "The gap between a fast and a slow EMA.",
        IndicatorScale.PRICE_DIFFERENCE,
        formulas.compute_macd,
        lambda _fast, slow, signal: slow + signal - 1,
        (
            _define_period(12, _MAX_EXPONENTIAL_PERIOD, "fastPeriod", "Fast period"),
            _define_period(26, _MAX_EXPONENTIAL_PERIOD, "slowPeriod", "Slow period"),
            _define_period(9, _MAX_WILDER_PERIOD, "signalPeriod", "Signal period"),
        ),
        (
            IndicatorLine("macd", "MACD line", "MACD {}"),
            IndicatorLine("signal", "Signal line", "MACD signal {}"),
            IndicatorLine("histogram", "Histogram", "MACD histogram {}"),
        ),
        ordered_keys=("fastPeriod", "slowPeriod"),
    ),
    IndicatorKey.ADX: Indicator(
        "ADX",
        "How strong the trend is, in either direction.",
        IndicatorScale.TREND_STRENGTH,
        formulas.compute_adx,
        lambda period: 2 * period,
        (_define_period(14, _MAX_WILDER_PERIOD),),
        (
            IndicatorLine("adx", "ADX", "ADX {}"),
            IndicatorLine("plusDi", "+DI", "+DI {}", "minusDi"),
            IndicatorLine("minusDi", "−DI", "−DI {}", "plusDi"),
        ),
    ),
    IndicatorKey.SUPERTREND: Indicator(
        "Supertrend",
        "A trailing line a multiple of ATR from the price.",
        IndicatorScale.PRICE,
        formulas.compute_supertrend,
        lambda period, _multiplier: period + 1,
        (_define_period(10, _MAX_WILDER_PERIOD, label="ATR period"), _define_multiplier(3)),
        _define_single_line("Supertrend {}"),
    ),
    IndicatorKey.PARABOLIC_SAR: Indicator(
        "Parabolic SAR",
        "A trailing line that speeds up as the trend goes on.",
        IndicatorScale.PRICE,
        formulas.compute_parabolic_sar,
        lambda _step, _maximum: 2,
        (
            IndicatorParameter("step", "Step", 0.02, 0.001, 0.5, is_integer=False),
            IndicatorParameter("maximum", "Maximum", 0.2, 0.01, 1, is_integer=False),
        ),
        _define_single_line("Parabolic SAR {}"),
        ordered_keys=("step", "maximum"),
    ),
    IndicatorKey.ICHIMOKU: Indicator(
        "Ichimoku",
        "Midpoints of recent ranges, and the cloud that they project.",
        IndicatorScale.PRICE,
        formulas.compute_ichimoku,
        lambda _conversion, base, span: max(base, span) + base,
        (
            _define_period(9, _MAX_WINDOW_PERIOD, "conversionPeriod", "Conversion period"),
            _define_period(26, _MAX_WINDOW_PERIOD, "basePeriod", "Base period"),
            _define_period(52, _MAX_WINDOW_PERIOD, "spanPeriod", "Span B period"),
        ),
        (
            IndicatorLine("conversion", "Conversion line", "Ichimoku conversion line {}"),
            IndicatorLine("base", "Base line", "Ichimoku base line {}"),
            IndicatorLine("spanA", "Span A", "Ichimoku span A {}"),
            IndicatorLine("spanB", "Span B", "Ichimoku span B {}"),
            IndicatorLine("cloudTop", "Cloud top", "Ichimoku cloud top {}", "cloudBottom"),
            IndicatorLine("cloudBottom", "Cloud bottom", "Ichimoku cloud bottom {}", "cloudTop"),
        ),
        ordered_keys=("conversionPeriod", "basePeriod"),
    ),
    IndicatorKey.RSI: Indicator(
        "RSI",
        "Recent gains against recent losses, from 0 to 100.",
        IndicatorScale.OSCILLATOR,
        formulas.compute_rsi,
        lambda period: period + 1,
        (_define_period(14, _MAX_WILDER_PERIOD),),
        _define_single_line("RSI {}"),
    ),
    IndicatorKey.STOCHASTIC: Indicator(
        "Stochastic",
        "Where the close lies in the recent range, from 0 to 100.",
        IndicatorScale.OSCILLATOR,
        formulas.compute_stochastic,
        lambda *periods: sum(periods) - 2,
        _STOCHASTIC_PARAMETERS,
        _define_stochastic_lines("Stochastic"),
    ),
    IndicatorKey.STOCHASTIC_RSI: Indicator(
        "Stochastic RSI",
        "Where the RSI lies in its recent range, from 0 to 100.",
        IndicatorScale.OSCILLATOR,
        formulas.compute_stochastic_rsi,
        lambda *periods: sum(periods) - 2,
        (_define_period(14, _MAX_WILDER_PERIOD, "rsiPeriod", "RSI period"), *_STOCHASTIC_PARAMETERS),
        _define_stochastic_lines("Stochastic RSI"),
    ),
    IndicatorKey.CCI: Indicator(
        "CCI",
        "How far the price is from its average. Mostly within ±100.",
        IndicatorScale.DEVIATION,
        formulas.compute_cci,
        lambda period: period,
        (_define_period(20, _MAX_WINDOW_PERIOD),),
        _define_single_line("CCI {}"),
    ),
    IndicatorKey.RATE_OF_CHANGE: Indicator(
        "Rate of change",
        "The close's change over the period, in percent.",
        IndicatorScale.CHANGE_PERCENT,
        formulas.compute_rate_of_change,
        lambda period: period + 1,
        (IndicatorParameter("period", "Period", 9, 1, _MAX_WINDOW_PERIOD),),
        _define_single_line("rate of change {}"),
    ),
    IndicatorKey.ATR_PERCENT: Indicator(
        "ATR %",
        "The average bar range, in percent of the close.",
        IndicatorScale.RANGE_PERCENT,
        formulas.compute_atr_percent,
        lambda period: period + 1,
        (_define_period(14, _MAX_WILDER_PERIOD),),
        _define_single_line("ATR {}"),
    ),
    IndicatorKey.BOLLINGER_BANDS: Indicator(
        "Bollinger Bands",
        "An SMA with bands some standard deviations away.",
        IndicatorScale.PRICE,
        formulas.compute_bollinger_bands,
        lambda period, _deviations: period,
        (_define_period(20, _MAX_WINDOW_PERIOD), _define_multiplier(2, "deviations", "Standard deviations")),
        _define_bands("Bollinger"),
    ),
    IndicatorKey.KELTNER_CHANNELS: Indicator(
        "Keltner Channels",
        "An EMA with bands a multiple of the bar range away.",
        IndicatorScale.PRICE,
        formulas.compute_keltner_channels,
        lambda period, _multiplier: period + 1,
        (_define_period(20, _MAX_EXPONENTIAL_PERIOD), _define_multiplier(2)),
        _define_bands("Keltner"),
    ),
    IndicatorKey.DONCHIAN_CHANNELS: Indicator(
        "Donchian Channels",
        "The highest high and lowest low of the bars before this one.",
        IndicatorScale.PRICE,
        formulas.compute_donchian_channels,
        lambda period: period + 1,
        (_define_period(20, _MAX_WINDOW_PERIOD),),
        (
            IndicatorLine("upper", "High", "Donchian {} high", "lower"),
            IndicatorLine("middle", "Midpoint", "Donchian {} midpoint"),
            IndicatorLine("lower", "Low", "Donchian {} low", "upper"),
        ),
    ),
    IndicatorKey.RELATIVE_VOLUME: Indicator(
        "Relative volume",
        "This bar's volume as a multiple of the average before it.",
        IndicatorScale.VOLUME_RATIO,
        formulas.compute_relative_volume,
        lambda period: period + 1,
        (_define_period(20, _MAX_WINDOW_PERIOD),),
        _define_single_line("relative volume {}"),
        needs_volume=True,
    ),
    IndicatorKey.MFI: Indicator(
        "MFI",
        "Buying against selling volume, from 0 to 100.",
        IndicatorScale.OSCILLATOR,
        formulas.compute_mfi,
        lambda period: period + 1,
        (_define_period(14, _MAX_WINDOW_PERIOD),),
        _define_single_line("MFI {}"),
        needs_volume=True,
    ),
}
