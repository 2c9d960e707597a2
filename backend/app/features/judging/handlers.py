from collections.abc import Sequence

from app.core.runtime import Context
from app.engines.market.types import BarBatch, EarningsRecord
from app.features.accounts.events import SETTINGS_CHANGED, TIER_CHANGED, SettingsChange
from app.features.accounts.models import User
from app.features.judging import late_data, service
from app.features.judging.events import TRADES_JUDGED, JudgingOutcome
from app.features.market.events import BARS_STORED, EARNINGS_DATES_STORED
from app.features.plans.events import FIRST_PLAN_SAVED
from app.features.trades.events import TRADES_CHANGED, TradesChange


@TRADES_CHANGED.subscribe
def judge_after_trades_change(context: Context, change: TradesChange) -> None:
    if change.is_annotation_only:
        broken_rules = service.judge_annotated_trades(context, change.user, change.trade_ids)
    else:
        broken_rules = service.judge_trades(context, change.user, change.start_at)
    TRADES_JUDGED.emit(context, JudgingOutcome(change.user, broken_rules))


@FIRST_PLAN_SAVED.subscribe
def judge_after_first_plan(context: Context, user: User) -> None:
    service.judge_trades(context, user)


@SETTINGS_CHANGED.subscribe
def judge_after_settings_change(context: Context, change: SettingsChange) -> None:
    # A new base currency converts every trade, which emits `TRADES_CHANGED`.
    if "timezone" in change.changed_fields:
        service.judge_trades(context, change.user)
    elif "account_size" in change.changed_fields:
        service.judge_trades_without_account_size(context, change.user)


@TIER_CHANGED.subscribe
def judge_after_upgrade(context: Context, user: User) -> None:
    if user.limits.has_entry_condition_checks:
        service.judge_trades_with_setup(context, user)


@BARS_STORED.subscribe
def judge_after_late_bars(context: Context, batches: list[BarBatch]) -> None:
    late_data.queue_trades_lacking_bars(context, batches)


@EARNINGS_DATES_STORED.subscribe
def judge_after_late_earnings_dates(context: Context, records: Sequence[EarningsRecord]) -> None:
    late_data.queue_trades_lacking_earnings(context, records)
