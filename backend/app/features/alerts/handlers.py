from app.core.runtime import Context
from app.engines.alerts.crossing import PricePath
from app.engines.market.types import BarBatch, Tick
from app.features.accounts.events import SETTINGS_CHANGED, TIER_CHANGED, SettingsChange
from app.features.accounts.models import User
from app.features.alerts import service
from app.features.alerts.prices import record_crossings
from app.features.alerts.rules import send_rule_alerts
from app.features.judging.events import TRADES_JUDGED, JudgingOutcome
from app.features.market.events import BARS_STORED, TICKS_STORED


@BARS_STORED.subscribe
def check_bars(context: Context, batches: list[BarBatch]) -> None:
    record_crossings(context, [PricePath.from_bars(batch) for batch in batches])


@TICKS_STORED.subscribe
def check_ticks(context: Context, ticks: list[Tick]) -> None:
    record_crossings(context, [PricePath.from_tick(tick) for tick in ticks])


@TRADES_JUDGED.subscribe
def check_rules(context: Context, outcome: JudgingOutcome) -> None:
    send_rule_alerts(context, outcome.user, outcome.broken_rules)


@TIER_CHANGED.subscribe
def pause_or_resume_alerts(context: Context, user: User) -> None:
    service.apply_tier(context, user)


@SETTINGS_CHANGED.subscribe
def reschedule_after_timezone_change(context: Context, change: SettingsChange) -> None:
    if "timezone" in change.changed_fields:
        service.reschedule_alerts(context, change.user)
