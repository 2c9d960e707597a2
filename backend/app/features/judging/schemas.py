from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel, DecimalString
from app.engines.positions.types import Side
from app.engines.rules.definition import Measure, Topic
from app.engines.rules.verdict import Reason, RuleState
from app.features.plans.schemas import RuleDraft


class RuleResult(ApiModel):
    rule_id: str
    key: str
    topic: Topic
    state: RuleState
    sentence: str = Field(description="The rule, in the user's words.")
    detail: str = Field(description="The evidence, or why the rule is open, in the user's words.")
    measure: Measure
    measured: float | None
    limit: float | None
    reason: Reason | None


class RuleTestRequest(ApiModel):
    rule: RuleDraft
    direction: Side | None = Field(
        default=None, description="Limits an entry condition to trades of one side."
    )


class RuleTestGroup(ApiModel):
    count: int
    pnl: DecimalString
    win_rate: float | None


class RuleTest(ApiModel):
    trade_count: int = Field(description="The closed trades that the rule applies to.")
    followed: RuleTestGroup
    broken: RuleTestGroup
    open: RuleTestGroup
    open_reason: Reason | None = Field(description="The most frequent one.")
    open_detail: str | None
    currency: str
    unconverted_count: int = Field(description="Trades left out of `pnl` for lack of an exchange rate.")
    hidden_trade_count: int = Field(description="Older trades that the user's tier leaves out.")


class LimitUsage(ApiModel):
    key: str
    title: str
    measure: Measure
    used: float
    limit: float
    fraction: float = Field(description="`used` divided by `limit`; it can exceed 1.")
    detail: str = Field(description='Such as "$120 of $750".')
    period_start: datetime | None = Field(description="None for a limit that does not reset.")


class PlanUsage(ApiModel):
    """How much of the default plan's limits is used now."""

    plan_id: UUID | None
    limits: list[LimitUsage]
    needs_account_size: bool = Field(description="Whether a percent limit is left out for lack of it.")
