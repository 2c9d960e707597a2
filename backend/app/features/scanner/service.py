from datetime import datetime

from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.engines.calendar_periods import get_next_day_start
from app.engines.indicators.mirror import mirror_condition
from app.engines.positions.types import Side
from app.engines.rules.templates import TEMPLATES
from app.features.accounts.models import User
from app.features.plans import service as plans
from app.features.plans.rules import build_template_drafts
from app.features.plans.schemas import ConditionDraft, PlanCreate, PlanUpdate, RuleDraft
from app.features.scanner.errors import ScanLimitError, ScannerNotSetUpError
from app.features.scanner.matching import AssetFilter, build_asset_filter, scan_assets
from app.features.scanner.models import LastScan
from app.features.scanner.schemas import ScannerSetup, ScannerStatus, ScanResult


def _mirror_drafts(drafts: list[RuleDraft]) -> list[RuleDraft]:
    return [
        draft.model_copy(update={"params": mirror_condition(draft.params)})
        if isinstance(draft, ConditionDraft)
        else draft
        for draft in drafts
    ]


def save_setup(context: Context, user: User, setup: ScannerSetup) -> None:
    """Save a long and a short scanner plan. Those of another template stay as ordinary plans."""
    acquire_lock(context, "scanner", user.id)
    drafts = setup.rules or build_template_drafts(setup.template, setup.direction)
    current_plans = {
        (plan.template, plan.direction): plan for plan in plans.list_scanner_plans(context, user)
    }
    for direction in Side:
        rules = drafts if direction is setup.direction else _mirror_drafts(drafts)
        if plan := current_plans.get((setup.template, direction)):
            plans.update_plan(context, user, plan.id, PlanUpdate(rules=rules))
        else:
            request = PlanCreate(
                name=f"{TEMPLATES[setup.template].name} {direction}",
                template=setup.template,
                direction=direction,
                is_scanner_plan=True,
                rules=rules,
            )
            plans.create_plan(context, user, request)


def _list_filters(context: Context, user: User) -> list[AssetFilter]:
    """Return the long plan first. A plan without an entry condition is left out."""
    scanner_plans = sorted(plans.list_scanner_plans(context, user), key=lambda plan: plan.direction)
    return [
        asset_filter for asset_filter in map(build_asset_filter, scanner_plans) if asset_filter.conditions
    ]


def _get_next_scan_time(context: Context, user: User, last_scan: LastScan | None) -> datetime | None:
    limit = user.limits.daily_scan_count
    if limit is None or last_scan is None or last_scan.count_resets_at <= context.now:
        return None
    return last_scan.count_resets_at if last_scan.scan_count >= limit else None


def _apply_tier(result: ScanResult, user: User, next_scan_at: datetime | None) -> ScanResult:
    matches = result.matches[: user.limits.visible_match_count]
    return result.model_copy(update={"matches": matches, "next_scan_at": next_scan_at})


def _record_scan(context: Context, user: User, last_scan: LastScan | None, result: ScanResult) -> LastScan:
    last_scan = last_scan or LastScan(user_id=user.id, count_resets_at=context.now)
    if last_scan.count_resets_at <= context.now:
        last_scan.scan_count = 0
        last_scan.count_resets_at = get_next_day_start(context.now, user.zone)
    if user.limits.daily_scan_count is not None:
        last_scan.scan_count += 1
    last_scan.result = result.model_dump_json()
    context.session.add(last_scan)
    return last_scan


def run_scan(context: Context, user: User) -> ScanResult:
    """A scan that checks no asset is not recorded: it uses no free scan and leaves the last results."""
    acquire_lock(context, "scanner", user.id)
    last_scan = context.session.get(LastScan, user.id)
    if next_scan_at := _get_next_scan_time(context, user, last_scan):
        raise ScanLimitError(f"daily_scan_count is used up until {next_scan_at.isoformat()}")
    filters = _list_filters(context, user)
    if not filters:
        raise ScannerNotSetUpError("the user has no scanner plan with an enabled entry condition")
    result = scan_assets(context, user, filters)
    if result.checked_asset_count:
        last_scan = _record_scan(context, user, last_scan, result)
    return _apply_tier(result, user, _get_next_scan_time(context, user, last_scan))


def get_status(context: Context, user: User) -> ScannerStatus:
    filters = _list_filters(context, user)
    last_scan = context.session.get(LastScan, user.id)
    next_scan_at = _get_next_scan_time(context, user, last_scan)
    result = ScanResult.model_validate_json(last_scan.result) if last_scan else None
    versions = [(item.plan.id, item.plan.current_version.number) for item in filters]
    return ScannerStatus(
        is_set_up=bool(filters),
        next_scan_at=next_scan_at,
        last_scan=_apply_tier(result, user, next_scan_at) if result else None,
        has_plan_changed=result is not None
        and versions != [(plan.id, plan.version) for plan in result.plans],
    )
