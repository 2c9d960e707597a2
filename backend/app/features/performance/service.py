from collections.abc import Mapping
from dataclasses import replace
from datetime import date, timedelta

from app.core.runtime import Context
from app.engines.calendar_periods import get_monday
from app.engines.performance.closed_trades import Amounts
from app.engines.performance.local_time import count_local_days, label_days, label_entry_times, label_weeks
from app.engines.performance.sample import SAMPLE_SETUPS, generate_sample_trades
from app.engines.performance.score import compute_score, compute_scores
from app.engines.performance.statistics import build_curve, compute_statistics, total_groups
from app.features.accounts.models import User
from app.features.performance import tables
from app.features.performance.periods import EARLIEST_DAY
from app.features.performance.schemas import (
    CalendarDay,
    EquityPoint,
    Performance,
    PerformanceFilter,
    WeekScore,
)
from app.features.performance.selection import Selection, count_closed_trades, has_any_trade, select_trades
from app.features.plans.service import list_plans_with_deleted

_MAX_SAMPLE_LENGTH = timedelta(days=60)


def get_performance(context: Context, user: User, filters: PerformanceFilter) -> Performance:
    selection = select_trades(context, user, filters)
    if len(selection.trades):
        return summarize_selection(selection, get_setup_names(context, user))
    if has_any_trade(context, user):
        return summarize_selection(
            selection, {}, outside_trade_count=count_closed_trades(context, user, filters)
        )

    period = selection.period
    first_day = max(period.first_day, period.last_day - _MAX_SAMPLE_LENGTH)
    trades = generate_sample_trades(first_day, period.last_day, period.timezone, selection.currency)
    return summarize_selection(
        replace(selection, trades=trades), {name: name for name in SAMPLE_SETUPS}, is_sample=True
    )


def get_setup_names(context: Context, user: User) -> dict[str, str]:
    return {str(plan.id): plan.name for plan in list_plans_with_deleted(context, user)}


def summarize_selection(
    selection: Selection,
    setup_names: Mapping[str, str],
    is_sample: bool = False,
    outside_trade_count: int = 0,
) -> Performance:
    period, trades = selection.period, selection.select_currency_trades()
    pnl = Amounts.from_floats(trades.pnl)
    score = compute_score(selection.trades)
    weekdays, hours = label_entry_times(trades, period.timezone)
    calendar = [
        CalendarDay(day=date.fromisoformat(total.key), trade_count=total.trade_count, net_pnl=total.net_pnl)
        for total in total_groups(pnl, label_days(count_local_days(trades.closed_at, period.timezone)))
    ]
    first_trade_day = calendar[0].day if calendar else period.last_day
    return Performance(
        is_sample=is_sample,
        first_day=first_trade_day if period.first_day == EARLIEST_DAY else period.first_day,
        last_day=period.last_day,
        currency=selection.currency,
        currencies=selection.currencies,
        score=score.score if score else None,
        score_breakdown=score,
        weekly_scores=_list_weekly_scores(selection),
        outside_trade_count=outside_trade_count,
        open_realized_pnl=selection.open_realized_pnl,
        curve=[EquityPoint.model_validate(point) for point in build_curve(trades, pnl)],
        calendar=calendar,
        by_setup=tables.build_setup_table(trades, pnl, setup_names),
        by_tag=tables.build_tag_table(trades, pnl),
        by_symbol=tables.build_symbol_table(trades, pnl),
        by_weekday=tables.label_totals(total_groups(pnl, weekdays), "No entry date"),
        by_hour=tables.label_totals(total_groups(pnl, hours), "No entry time"),
        by_broken_rule=tables.build_rule_table(trades, pnl),
        **vars(compute_statistics(trades, pnl)),
    )


def _list_weekly_scores(selection: Selection) -> list[WeekScore]:
    period, trades = selection.period, selection.trades
    if get_monday(period.first_day) == get_monday(period.last_day):
        return []
    scores = compute_scores(trades, label_weeks(count_local_days(trades.closed_at, period.timezone)))
    return [WeekScore(monday=date.fromisoformat(monday), score=week.score) for monday, week in scores.items()]
