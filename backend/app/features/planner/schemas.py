from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.core.schemas import ApiModel, DecimalInput, DecimalString
from app.engines.market.types import Timeframe
from app.engines.positions.types import Side
from app.features.judging.schemas import RuleResult
from app.features.market.schemas import AssetDetail

PlannerSymbol = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, max_length=40, pattern=r"^ *[!-~][ -~]*$")
]
PositiveDecimal = Annotated[DecimalInput, Field(gt=0)]


class ChartStart(ApiModel):
    """Where the chart opens, and the scale on which its three lines are first spread."""

    timeframe: Timeframe
    price: float
    atr: float


class PlannerInstrument(ApiModel):
    """What the app needs to compute risk and profit while a line is dragged."""

    symbol: str
    asset: AssetDetail | None = Field(
        description="Null for a symbol outside the asset list: it has no chart."
    )
    chart_start: ChartStart | None = Field(description="Null without enough bars.")
    multiplier: DecimalString
    currency: str = Field(description="Of fees.")
    figure_currency: str = Field(description="The base currency, or `currency` if no rate is stored.")
    figure_rate: DecimalString = Field(description="Units of `figureCurrency` per unit of `currency`.")
    size_unit: str


class PlanCheckRequest(ApiModel):
    symbol: PlannerSymbol
    side: Side
    entry: PositiveDecimal
    stop: PositiveDecimal
    target: PositiveDecimal
    qty: PositiveDecimal | None = Field(default=None, description="Defaults to `riskRuleQty`, or else to 1.")
    fees: Annotated[DecimalInput, Field(ge=0)] = Decimal(0)
    setup_plan_id: UUID | None = Field(
        default=None, description="Without it, the default plan's rules apply."
    )


class PlanCheck(ApiModel):
    qty: DecimalString
    risk_rule_qty: DecimalString | None = Field(
        description="The largest size within the risk rule; 0 if none is, null if its limit is unknown."
    )
    reward_risk: float
    total_risk: DecimalString
    possible_profit: DecimalString
    currency: str
    rule_results: list[RuleResult]
