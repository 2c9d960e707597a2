"""Rules about when a trade is entered and how long it is held."""

from datetime import UTC, datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import Field, ValidationInfo, field_validator

from app.engines.calendar_periods import get_day_start, get_local_date, get_monday
from app.engines.rules.definition import MarketNeed, Measure, RuleDefinition, Topic
from app.engines.rules.facts import RuleInput, Stage
from app.engines.rules.parameters import ClockTime, Control, ControlKind, Parameters, Zone
from app.engines.rules.verdict import Reason, RuleState, Verdict, decide_verdict, leave_open

_MINUTE = timedelta(minutes=1)
_DAY = timedelta(days=1)
_NEW_YORK = ZoneInfo("America/New_York")

_BufferMinutes = Annotated[int, Field(ge=0, le=180)]


class WindowParameters(Parameters):
    start: Annotated[ClockTime, Control(ControlKind.TIME, "From")] = time(9, 30)
    end: Annotated[ClockTime, Control(ControlKind.TIME, "Until", different_key="start")] = time(16)
    timezone: Zone = _NEW_YORK

    @field_validator("end")
    @classmethod
    def validate_length(cls, end: time, info: ValidationInfo) -> time:
        if end == info.data.get("start"):
            raise ValueError(f"end {end} equals start")
        return end


class WeekdayParameters(Parameters):
    # 1 is Monday and 7 is Sunday.
    days: Annotated[
        tuple[Annotated[int, Field(ge=1, le=7)], ...],
        Field(max_length=7),
        Control(ControlKind.WEEKDAYS, "Days"),
    ] = (1, 2, 3, 4, 5)

    @field_validator("days")
    @classmethod
    def normalize_days(cls, days: tuple[int, ...]) -> tuple[int, ...]:
        if not days:
            raise ValueError("days is empty")
        return tuple(sorted(set(days)))


class SessionBufferParameters(Parameters):
    minutes_after_open: Annotated[
        _BufferMinutes, Control(ControlKind.INTEGER, "After the open", step=5, suffix="min")
    ] = 15
    minutes_before_close: Annotated[
        _BufferMinutes, Control(ControlKind.INTEGER, "Before the close", step=5, suffix="min")
    ] = 15


class CutoffParameters(Parameters):
    cutoff: Annotated[ClockTime, Control(ControlKind.TIME, "Close by")] = time(16)
    timezone: Zone = _NEW_YORK


class EarningsParameters(Parameters):
    days_before: Annotated[
        int, Field(ge=0, le=30), Control(ControlKind.INTEGER, "Days before earnings", step=1)
    ] = 1

    def is_blackout(self, days_until_earnings: int) -> bool:
        return days_until_earnings <= self.days_before


def _count_minutes_after_midnight(clock_time: time) -> int:
    return clock_time.hour * 60 + clock_time.minute


def check_trading_window(parameters: WindowParameters, facts: RuleInput) -> Verdict:
    if not facts.trade.has_time_of_day:
        return leave_open(Reason.NO_TIME_OF_DAY)
    start, end = parameters.start, parameters.end
    entry_time = facts.trade.opened_at.astimezone(parameters.timezone).time()
    is_inside = start <= entry_time <= end if start < end else entry_time >= start or entry_time <= end
    limit = start if entry_time < start else end
    return decide_verdict(
        is_inside, _count_minutes_after_midnight(entry_time), _count_minutes_after_midnight(limit)
    )


def check_trading_days(parameters: WeekdayParameters, facts: RuleInput) -> Verdict:
    if not facts.trade.has_entry_date:
        return leave_open(Reason.NO_ENTRY_DATE)
    weekday = get_local_date(facts.trade.opened_at, facts.zone).isoweekday()
    return decide_verdict(weekday in parameters.days, weekday)


def check_session_buffer(parameters: SessionBufferParameters, facts: RuleInput) -> Verdict | None:
    market, opened_at = facts.market, facts.trade.opened_at
    if not market.is_applicable:
        return None
    if not facts.trade.has_time_of_day:
        return leave_open(Reason.NO_TIME_OF_DAY)
    if market.exchange_zone is None:
        return leave_open(Reason.NO_SESSION)
    if market.session is None:
        return Verdict(RuleState.FOLLOWED, reason=Reason.OUTSIDE_SESSION)
    after_open = (opened_at - market.session.open) // _MINUTE
    before_close = (market.session.close - opened_at) // _MINUTE
    if after_open < parameters.minutes_after_open:
        return Verdict(RuleState.BROKEN, after_open, parameters.minutes_after_open, Reason.NEAR_SESSION_OPEN)
    if before_close < parameters.minutes_before_close:
        return Verdict(
            RuleState.BROKEN, before_close, parameters.minutes_before_close, Reason.NEAR_SESSION_CLOSE
        )
    return Verdict(RuleState.FOLLOWED, after_open, parameters.minutes_after_open)


def check_exit_cutoff(parameters: CutoffParameters, facts: RuleInput) -> Verdict:
    trade = facts.trade
    if trade.closed_at is None:
        return leave_open(Reason.NOT_CLOSED)
    if not trade.has_time_of_day:
        return leave_open(Reason.NO_TIME_OF_DAY)
    local_entry = trade.opened_at.astimezone(parameters.timezone)
    cutoff_day = local_entry.date() + (_DAY if local_entry.time() > parameters.cutoff else timedelta())
    cutoff_at = datetime.combine(cutoff_day, parameters.cutoff, parameters.timezone).astimezone(UTC)
    minutes_late = max(0, -((cutoff_at - trade.closed_at) // _MINUTE))
    return decide_verdict(minutes_late == 0, minutes_late, 0)


def check_weekend_hold(_parameters: Parameters, facts: RuleInput) -> Verdict:
    trade = facts.trade
    if trade.closed_at is None:
        return leave_open(Reason.NOT_CLOSED)
    if not trade.has_entry_date:
        return leave_open(Reason.NO_ENTRY_DATE)
    # The midnight that starts Sunday lies inside every market's weekend closure, in every time zone.
    sunday = get_monday(get_local_date(trade.opened_at, facts.zone) + _DAY) + timedelta(days=6)
    return decide_verdict(trade.closed_at <= get_day_start(sunday, facts.zone))


def check_earnings_blackout(parameters: EarningsParameters, facts: RuleInput) -> Verdict | None:
    market, trade = facts.market, facts.trade
    if not market.is_applicable:
        return None
    if not trade.has_entry_date:
        return leave_open(Reason.NO_ENTRY_DATE)
    if market.next_earnings_date is None or market.exchange_zone is None:
        return leave_open(Reason.NO_EARNINGS_DATE)
    zone = market.exchange_zone if trade.has_time_of_day else facts.zone
    days_until = (market.next_earnings_date - get_local_date(trade.opened_at, zone)).days
    if parameters.is_blackout(days_until):
        return Verdict(RuleState.BROKEN, days_until, parameters.days_before)
    if trade.closed_at is not None and get_local_date(trade.closed_at, zone) > market.next_earnings_date:
        return Verdict(RuleState.BROKEN, days_until, parameters.days_before, Reason.HELD_ACROSS_EARNINGS)
    if trade.stage is Stage.OPEN:
        return leave_open(Reason.NOT_CLOSED)
    return Verdict(RuleState.FOLLOWED, days_until, parameters.days_before)


HOURS_RULES = (
    RuleDefinition(
        key="tradingWindow",
        topic=Topic.HOURS,
        title="Trading window",
        sentence="Enter from {start} to {end} in {timezone}",
        parameters_type=WindowParameters,
        evaluate=check_trading_window,
        measure=Measure.CLOCK_TIME,
        evidence="{measured} is inside the window",
        broken_evidence="{measured} is outside the window",
        is_account_wide=True,
    ),
    RuleDefinition(
        key="tradingDays",
        topic=Topic.HOURS,
        title="Trading days",
        sentence="Enter only on {days}",
        parameters_type=WeekdayParameters,
        evaluate=check_trading_days,
        measure=Measure.WEEKDAY,
        evidence="{measured} is a trading day",
        broken_evidence="{measured} is not a trading day",
        is_account_wide=True,
    ),
    RuleDefinition(
        key="sessionBoundaryBuffer",
        topic=Topic.HOURS,
        title="Open and close",
        sentence="Skip the session’s first {minutes_after_open} and last {minutes_before_close} min",
        parameters_type=SessionBufferParameters,
        evaluate=check_session_buffer,
        measure=Measure.MINUTES,
        evidence="{measured} after the open",
        market_need=MarketNeed.SESSION,
    ),
    RuleDefinition(
        key="exitCutoffTime",
        topic=Topic.HOURS,
        title="Exit cut-off",
        sentence="Close every trade by {cutoff} in {timezone}",
        parameters_type=CutoffParameters,
        evaluate=check_exit_cutoff,
        measure=Measure.MINUTES,
        evidence="Closed by the cut-off",
        broken_evidence="Closed {measured} after the cut-off",
    ),
    RuleDefinition(
        key="noWeekendHold",
        topic=Topic.HOURS,
        title="No weekend holds",
        sentence="Never hold a position over the weekend",
        parameters_type=Parameters,
        evaluate=check_weekend_hold,
        evidence="Not held over a weekend",
        broken_evidence="Held over a weekend",
    ),
    RuleDefinition(
        key="earningsBlackout",
        topic=Topic.HOURS,
        title="Earnings blackout",
        sentence="No entry within {days_before} of earnings, and no holding through them",
        parameters_type=EarningsParameters,
        evaluate=check_earnings_blackout,
        measure=Measure.DAYS,
        evidence="{measured} before earnings",
        market_need=MarketNeed.EARNINGS,
    ),
)
