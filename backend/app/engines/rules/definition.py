from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from enum import Enum, StrEnum, auto
from typing import Any, Generic, TypeVar

from app.engines.rules.facts import RuleInput
from app.engines.rules.parameters import Parameters
from app.engines.rules.verdict import Verdict

ParametersT = TypeVar("ParametersT", bound=Parameters)


class Topic(StrEnum):
    ENTRY = "entry"
    RISK = "risk"
    STOP_TARGET = "stopTarget"
    DISCIPLINE = "discipline"
    HOURS = "hours"


class Measure(StrEnum):
    """The unit of a verdict's measured value and limit."""

    MONEY = "money"
    NUMBER = "number"
    MINUTES = "minutes"
    DAYS = "days"
    # Minutes after local midnight.
    CLOCK_TIME = "clockTime"
    # 1 is Monday and 7 is Sunday.
    WEEKDAY = "weekday"


class MarketNeed(Enum):
    ATR = auto()
    SESSION = auto()
    EARNINGS = auto()


@dataclass(frozen=True, kw_only=True)
class RuleDefinition(Generic[ParametersT]):
    key: str
    topic: Topic
    title: str
    # A format string over the parameters' names.
    sentence: str
    parameters_type: type[ParametersT]
    defaults: Mapping[str, Any] = field(default_factory=dict)
    # Returns None when the rule cannot apply to the trade.
    evaluate: Callable[[ParametersT, RuleInput], Verdict | None]
    measure: Measure = Measure.NUMBER
    # Format strings over `measured` and `limit`, for a verdict without a reason.
    evidence: str
    broken_evidence: str | None = None
    market_need: MarketNeed | None = None
    # Whether it can be decided from the account and the hour alone, before an asset is chosen.
    is_account_wide: bool = False

    def parse_parameters(self, values: Mapping[str, Any]) -> ParametersT:
        """Validate `values`, taking the default of each one that is absent."""
        return self.parameters_type.model_validate({**self.defaults, **values})
