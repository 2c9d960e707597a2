from app.core.runtime import Context
from app.features.accounts.events import SETTINGS_CHANGED, TIER_CHANGED, SettingsChange
from app.features.accounts.models import User
from app.features.judging import service
from app.features.judging.events import TRADES_JUDGED, JudgingOutcome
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
