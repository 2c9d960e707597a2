"""Runs a user's scanner plans over every asset."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import cast

import numpy as np

from app.core.runtime import Context
from app.data.assets import list_assets
from app.engines.indicators.condition import Condition, NumberOperand
from app.engines.indicators.definitions import IndicatorScale
from app.engines.indicators.evaluator import DATA_GAPS, NO_GAP
from app.engines.indicators.mirror import mirror_condition
from app.engines.indicators.screening import Mask, Screening, screen_assets
from app.engines.indicators.wording import describe_both_directions, describe_condition, describe_operand
from app.engines.market.sessions import get_exchange_date
from app.engines.market.types import convert_to_datetime
from app.engines.rules.hours import EarningsParameters
from app.engines.rules.templates import TEMPLATES
from app.features.accounts.models import User
from app.features.judging.checks import check_current_rules
from app.features.judging.schemas import RuleResult
from app.features.market.bar_store import list_symbols
from app.features.market.schemas import AssetSummary
from app.features.market.service import list_earnings_dates
from app.features.plans.models import Plan
from app.features.plans.rules import get_enabled_rules
from app.features.plans.schemas import OptionalRuleDraft
from app.features.scanner.schemas import (
    FunnelStep,
    ScanCondition,
    ScanMatch,
    ScannedPlan,
    ScanResult,
    SkippedAssets,
)
from app.features.scanner.tables import MarketTables, load_tables

_EARNINGS_SENTENCE = "Not just before earnings"


@dataclass(frozen=True)
class AssetFilter:
    """A plan and its enabled rules."""

    plan: Plan
    conditions: list[Condition]
    optional_rules: dict[str, OptionalRuleDraft]

    @property
    def earnings_blackout(self) -> EarningsParameters | None:
        rule = self.optional_rules.get("earningsBlackout")
        return cast(EarningsParameters, rule.parameters) if rule else None


@dataclass(frozen=True)
class _Outcome:
    asset_filter: AssetFilter
    screening: Screening
    # The survivors of each condition, then of the earnings blackout if it is on.
    survivors: list[Mask]


def build_asset_filter(plan: Plan) -> AssetFilter:
    rules = get_enabled_rules(plan.current_version)
    return AssetFilter(plan, list(rules.conditions.values()), rules.optional_rules)


@cache
def _list_summaries() -> list[AssetSummary]:
    return [AssetSummary.model_validate(asset) for asset in list_assets()]


def _count_days_to_earnings(context: Context) -> list[int | None]:
    earnings_dates = list_earnings_dates(context)
    local_dates = {
        name: get_exchange_date(name, context.now) for name in {asset.calendar for asset in list_assets()}
    }
    day_counts = []
    for asset in list_assets():
        today = local_dates[asset.calendar]
        upcoming = ((day - today).days for day in earnings_dates.get(asset.symbol, ()) if day >= today)
        day_counts.append(next(upcoming, None))
    return day_counts


def _apply_filters(context: Context, filters: Sequence[AssetFilter], tables: MarketTables) -> list[_Outcome]:
    needs_earnings = any(asset_filter.earnings_blackout for asset_filter in filters)
    earnings_day_counts = _count_days_to_earnings(context) if needs_earnings else []
    outcomes = []
    for asset_filter in filters:
        screening = screen_assets(
            list(map(tables.get_table, asset_filter.conditions)), int(context.now.timestamp())
        )
        survivors = list(screening.survivors)
        if blackout := asset_filter.earnings_blackout:
            is_clear = [count is None or not blackout.is_blackout(count) for count in earnings_day_counts]
            survivors.append(survivors[-1] & np.array(is_clear))
        outcomes.append(_Outcome(asset_filter, screening, survivors))
    return outcomes


def _build_funnel(sentences: list[str], survivors: Sequence[Mask]) -> list[FunnelStep]:
    return [
        FunnelStep(sentence=sentence, asset_count=int(mask.sum()))
        for sentence, mask in zip([*sentences, _EARNINGS_SENTENCE], survivors, strict=False)
    ]


def _describe_plan(outcome: _Outcome) -> ScannedPlan:
    plan = outcome.asset_filter.plan
    conditions = [
        ScanCondition(
            sentence=describe_condition(condition),
            measured_label=describe_operand(condition.left),
            limit_label=None
            if isinstance(condition.right, NumberOperand)
            else describe_operand(condition.right),
            is_price=condition.left.scale is IndicatorScale.PRICE,
        )
        for condition in outcome.asset_filter.conditions
    ]
    return ScannedPlan(
        id=plan.id,
        name=plan.name,
        version=plan.current_version.number,
        direction=plan.direction,
        conditions=conditions,
        funnel=_build_funnel([condition.sentence for condition in conditions], outcome.survivors),
        match_count=int(outcome.survivors[-1].sum()),
    )


def _combine_funnels(outcomes: Sequence[_Outcome]) -> list[FunnelStep] | None:
    if len(outcomes) != 2:
        return None
    long, short = outcomes
    conditions = long.asset_filter.conditions
    is_mirrored = list(map(mirror_condition, conditions)) == short.asset_filter.conditions
    if not is_mirrored or len(long.survivors) != len(short.survivors):
        return None
    survivors = list(np.logical_or(long.survivors, short.survivors))
    return _build_funnel(list(map(describe_both_directions, conditions)), survivors)


def _list_matches(outcomes: Sequence[_Outcome], tables: MarketTables) -> list[ScanMatch]:
    ranked = []
    for outcome in outcomes:
        plan = outcome.asset_filter.plan
        rows = np.flatnonzero(outcome.survivors[-1])
        readings = np.column_stack([tables.get_table(item)[rows] for item in outcome.asset_filter.conditions])
        for row, matched_since, closes, close_time, measured_values, limit_values in zip(
            rows.tolist(),
            outcome.screening.matched_since[rows].tolist(),
            tables.prices["closes"][rows].tolist(),
            tables.prices["close_time"][rows].tolist(),
            readings["measured"].tolist(),
            readings["limit"].tolist(),
            strict=True,
        ):
            asset = _list_summaries()[row]
            match = ScanMatch(
                asset=asset,
                symbol=asset.symbol,
                direction=plan.direction,
                plan_id=plan.id,
                price=closes[-1],
                price_time=convert_to_datetime(close_time),
                sparkline=[close for close in closes if not math.isnan(close)],
                measured_values=measured_values,
                limit_values=limit_values,
            )
            ranked.append(((-matched_since, row), match))
    return [match for _, match in sorted(ranked, key=lambda item: item[0])]


def _check_account_rules(context: Context, user: User, filters: Sequence[AssetFilter]) -> list[RuleResult]:
    """Return each rule once, although both plans usually have it."""
    distinct_plans = {repr(item.optional_rules): item.plan for item in filters}.values()
    results = (result for plan in distinct_plans for result in check_current_rules(context, user, plan))
    return list({result.sentence: result for result in results}.values())


def _build_title(plans: Sequence[Plan]) -> str:
    if len(plans) == 2 and plans[0].template is plans[1].template:
        return TEMPLATES[plans[0].template].name
    return " and ".join(plan.name for plan in plans)


def scan_assets(context: Context, user: User, filters: Sequence[AssetFilter]) -> ScanResult:
    """`filters` has the long plan first. An asset is skipped when no plan has usable bars for it."""
    tables = load_tables(context, [item for asset_filter in filters for item in asset_filter.conditions])
    outcomes = _apply_filters(context, filters, tables)
    gaps = np.max([outcome.screening.gaps for outcome in outcomes], axis=0)
    is_checked = gaps == NO_GAP
    assets = list_assets()
    matches = _list_matches(outcomes, tables)
    last_close_time = tables.prices["close_time"][is_checked].max(initial=0)
    return ScanResult(
        scanned_at=context.now,
        title=_build_title([asset_filter.plan for asset_filter in filters]),
        timeframe=tables.timeframe,
        last_bar_closed_at=convert_to_datetime(last_close_time) if last_close_time else None,
        is_simulated=bool(list_symbols(context, is_simulated=True)),
        plans=list(map(_describe_plan, outcomes)),
        combined_funnel=_combine_funnels(outcomes),
        account_rules=_check_account_rules(context, user, filters),
        matches=matches,
        match_count=len(matches),
        checked_asset_count=int(is_checked.sum()),
        skipped_asset_count=int((~is_checked).sum()),
        skipped=[
            SkippedAssets(reason=reason, symbols=[assets[row].display_symbol for row in rows])
            for code, reason in enumerate(DATA_GAPS)
            if (rows := np.flatnonzero(gaps == code).tolist())
        ],
    )
