"""The sentences in which users read rules and verdicts."""

import calendar
from datetime import time
from zoneinfo import ZoneInfo

from app.engines.market.types import Timeframe
from app.engines.rules.definition import Measure, RuleDefinition
from app.engines.rules.hours import EarningsParameters
from app.engines.rules.parameters import LimitParameters, Parameters, format_clock_time
from app.engines.rules.verdict import Number, Reason, RuleState, Verdict
from app.engines.wording.figures import TIMEFRAME_NAMES, format_money

_MAX_DECIMAL_PLACES = 8

REASON_TEXTS = {
    Reason.NO_ACCOUNT_SIZE: "Set your account size to check this",
    Reason.NO_EXCHANGE_RATE: "No exchange rate to your currency",
    Reason.NO_TIME_OF_DAY: "The time of day is not known",
    Reason.NO_ENTRY_DATE: "Your broker does not say when it opened",
    Reason.NO_STOP: "Add the stop to check this",
    Reason.NO_INITIAL_STOP: "Add the initial stop to check this",
    Reason.NO_TARGET: "Add the target to check this",
    Reason.NOT_REPORTED: "Your broker does not report it; add it to check this",
    Reason.NO_BARS: "Not enough price history at the entry",
    Reason.NO_VOLUME: "This market reports no volume",
    Reason.NO_SESSION: "This market’s hours are not known",
    Reason.NO_EARNINGS_DATE: "The earnings date is not known",
    Reason.NOT_CLOSED: "Checked when the trade closes",
    Reason.LIMIT_REACHED_AT_ENTRY: "Already down {measured}; the limit is {limit}",
    Reason.STOP_EXCEEDS_LIMIT: "Hitting the stop would take the loss to {measured}; the limit is {limit}",
    Reason.NO_PRECEDING_LOSS: "No loss just before it",
    Reason.OUTSIDE_SESSION: "Outside the regular session",
    Reason.NEAR_SESSION_OPEN: "Only {measured} after the open",
    Reason.NEAR_SESSION_CLOSE: "Only {measured} before the close",
    Reason.HELD_ACROSS_EARNINGS: "Held through earnings",
}


def _format_number(value: Number, decimal_places: int) -> str:
    return f"{value:z,.{decimal_places}f}".rstrip("0").rstrip(".").replace("-", "−")


def _format_line_value(value: float) -> str:
    if abs(value) >= 10:
        return _format_number(value, 2)
    return _format_number(value, 5 if abs(value) >= 0.01 else _MAX_DECIMAL_PLACES)


def _format_days(day_count: int) -> str:
    return "1 day" if day_count == 1 else f"{day_count} days"


def _format_minutes(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    if hours >= 48:
        return _format_days(hours // 24)
    return f"{hours} h {minutes} min".removesuffix(" 0 min") if hours else f"{minutes} min"


def _format_weekdays(days: tuple[int, ...]) -> str:
    names = [calendar.day_abbr[day - 1] for day in days]
    is_range = len(days) > 2 and days[-1] - days[0] == len(days) - 1
    return f"{names[0]} to {names[-1]}" if is_range else ", ".join(names)


def _format_parameter(value: Number | Timeframe | time | ZoneInfo | tuple[int, ...]) -> str:
    match value:
        case Timeframe():
            return TIMEFRAME_NAMES[value]
        case time():
            return format_clock_time(value)
        case ZoneInfo():
            return value.key.rpartition("/")[2].replace("_", " ")
        case tuple():
            return _format_weekdays(value)
    return _format_number(value, 4)


def format_measure(value: Number, measure: Measure, currency: str, decimal_places: int = 2) -> str:
    match measure:
        case Measure.MONEY:
            return format_money(value, currency, decimal_places)
        case Measure.NUMBER:
            return _format_number(value, decimal_places)
        case Measure.MINUTES:
            return _format_minutes(int(value))
        case Measure.DAYS:
            return _format_days(int(value))
        case Measure.CLOCK_TIME:
            return format_clock_time(time(*divmod(int(value), 60)))
        case Measure.WEEKDAY:
            return calendar.day_name[int(value) - 1]


def describe_rule(definition: RuleDefinition[Parameters], parameters: Parameters, currency: str) -> str:
    match parameters:
        case LimitParameters(unit="percent", value=percent):
            texts = {"value": f"{_format_parameter(percent)}%"}
        case LimitParameters(value=amount):
            texts = {"value": format_money(amount, currency)}
        case EarningsParameters(days_before=day_count):
            texts = {"days_before": _format_days(day_count)}
        case _:
            texts = {name: _format_parameter(value) for name, value in parameters}
    return definition.sentence.format_map(texts)


def describe_condition_verdict(verdict: Verdict) -> str:
    if verdict.reason is not None:
        return REASON_TEXTS[verdict.reason]
    measured, limit = (
        _format_line_value(float(value)) for value in (verdict.measured, verdict.limit) if value is not None
    )
    return f"{measured} against {limit} on the last closed bar"


def _choose_decimal_places(verdict: Verdict) -> int:
    """Return enough decimal places to show that a measured value differs from the limit that it broke."""
    if verdict.state is not RuleState.BROKEN or verdict.measured is None or verdict.limit is None:
        return 2
    candidates = range(2, _MAX_DECIMAL_PLACES + 1)
    return next((n for n in candidates if f"{verdict.measured:.{n}f}" != f"{verdict.limit:.{n}f}"), 2)


def describe_verdict(definition: RuleDefinition[Parameters], verdict: Verdict, currency: str) -> str:
    if verdict.reason is not None:
        template = REASON_TEXTS[verdict.reason]
    elif verdict.state is RuleState.BROKEN:
        template = definition.broken_evidence or definition.evidence
    else:
        template = definition.evidence
    decimal_places = _choose_decimal_places(verdict)
    texts = {
        name: format_measure(value, definition.measure, currency, decimal_places)
        for name, value in (("measured", verdict.measured), ("limit", verdict.limit))
        if value is not None
    }
    return template.format_map(texts)
