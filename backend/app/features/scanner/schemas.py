from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from app.core.schemas import ApiModel
from app.engines.indicators.evaluator import DataGap
from app.engines.market.types import Timeframe
from app.engines.positions.types import Side
from app.engines.rules.templates import TemplateKey
from app.features.judging.schemas import RuleResult
from app.features.market.schemas import AssetSummary
from app.features.plans.schemas import ConditionDraft, RuleDraft, RuleDrafts


class ScannerSetup(ApiModel):
    template: TemplateKey
    direction: Side = Field(default=Side.LONG, description="The direction that `rules` are written for.")
    rules: RuleDrafts | None = Field(default=None, description="Defaults to the template's.")

    @field_validator("rules")
    @classmethod
    def validate_rules(cls, rules: list[RuleDraft] | None) -> list[RuleDraft] | None:
        if rules is not None and not any(isinstance(rule, ConditionDraft) and rule.enabled for rule in rules):
            raise ValueError("rules must include an enabled entry condition")
        return rules


class ScanCondition(ApiModel):
    sentence: str
    measured_label: str
    limit_label: str | None = Field(description="Null where the limit is a number.")
    is_price: bool


class FunnelStep(ApiModel):
    sentence: str
    asset_count: int = Field(description="The assets that meet this step and every earlier one.")


class ScannedPlan(ApiModel):
    id: UUID
    name: str
    version: int
    direction: Side
    conditions: list[ScanCondition]
    funnel: list[FunnelStep]
    match_count: int


class ScanMatch(ApiModel):
    asset: AssetSummary
    symbol: str
    direction: Side
    plan_id: UUID
    price: float = Field(description="The last close on the scan's `timeframe`.")
    price_time: datetime
    sparkline: list[float]
    measured_values: list[float] = Field(description="One for each of the plan's `conditions`.")
    limit_values: list[float]


class SkippedAssets(ApiModel):
    reason: DataGap
    symbols: list[str]


class ScanResult(ApiModel):
    scanned_at: datetime
    title: str
    timeframe: Timeframe = Field(description="The shortest timeframe of any condition.")
    last_bar_closed_at: datetime | None
    is_simulated: bool
    plans: list[ScannedPlan]
    combined_funnel: list[FunnelStep] | None = Field(
        description="Both directions together. Null unless the two plans mirror each other."
    )
    account_rules: list[RuleResult] = Field(description="The rules about the account or the hour.")
    matches: list[ScanMatch] = Field(description="The most recently matched first, up to the tier's cap.")
    match_count: int
    checked_asset_count: int
    skipped_asset_count: int
    skipped: list[SkippedAssets]
    next_scan_at: datetime | None = Field(default=None, description="Null while a scan is allowed.")


class ScannerStatus(ApiModel):
    is_set_up: bool
    next_scan_at: datetime | None = Field(description="Null while a scan is allowed.")
    last_scan: ScanResult | None
    has_plan_changed: bool = Field(description="Whether the scanner's rules changed after `lastScan`.")
