from collections import Counter
from datetime import datetime
from functools import cached_property
from typing import Annotated, Any, Final, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    Discriminator,
    Field,
    StringConstraints,
    Tag,
    ValidationInfo,
    field_validator,
)

from app.core.schemas import ApiModel
from app.engines.indicators.catalog import CatalogIndicator
from app.engines.indicators.condition import MAX_WITHIN_BARS, Condition
from app.engines.positions.types import Side
from app.engines.rules.catalog import RULE_DEFINITIONS
from app.engines.rules.definition import RuleDefinition, Topic
from app.engines.rules.parameters import MAX_PERCENT, ControlKind, Parameters
from app.engines.rules.templates import TemplateKey

ENTRY_CONDITION_KEY: Final = "entryCondition"
MAX_CONDITION_COUNT = 10
MAX_NAME_LENGTH = 60

ParameterValues = dict[str, float | str | list[int]]


class ConditionDraft(ApiModel):
    key: Literal["entryCondition"]
    enabled: bool = True
    params: Condition


class OptionalRuleDraft(ApiModel):
    """One of the 24 optional rules. An absent parameter takes its default."""

    key: str
    enabled: bool = True
    params: ParameterValues = Field(default_factory=dict, validate_default=True)

    @field_validator("key")
    @classmethod
    def validate_key(cls, key: str) -> str:
        if key not in RULE_DEFINITIONS:
            raise ValueError(f"key {key!r} is not in the rule catalog")
        return key

    @field_validator("params")
    @classmethod
    def validate_params(cls, params: ParameterValues, info: ValidationInfo) -> ParameterValues:
        if "key" not in info.data:
            return params
        parameters: Parameters = RULE_DEFINITIONS[info.data["key"]].parse_parameters(params)
        return parameters.model_dump(mode="json")

    @property
    def definition(self) -> RuleDefinition[Any]:
        return RULE_DEFINITIONS[self.key]

    @cached_property
    def parameters(self) -> Parameters:
        parameters: Parameters = self.definition.parse_parameters(self.params)
        return parameters


def _get_rule_tag(rule: object) -> str:
    key = rule.get("key") if isinstance(rule, dict) else getattr(rule, "key", None)
    return "condition" if key == ENTRY_CONDITION_KEY else "optional"


RuleDraft = Annotated[
    Annotated[ConditionDraft, Tag("condition")] | Annotated[OptionalRuleDraft, Tag("optional")],
    Discriminator(_get_rule_tag),
]


def _validate_rule_counts(rules: list[RuleDraft]) -> list[RuleDraft]:
    for key, count in Counter(rule.key for rule in rules).items():
        max_count = MAX_CONDITION_COUNT if key == ENTRY_CONDITION_KEY else 1
        if count > max_count:
            raise ValueError(f"key {key!r} occurs {count} times; the limit is {max_count}")
    return rules


RuleDrafts = Annotated[
    list[RuleDraft],
    Field(max_length=MAX_CONDITION_COUNT + len(RULE_DEFINITIONS)),
    AfterValidator(_validate_rule_counts),
]
PlanName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)]


class ConditionRule(ApiModel):
    id: str
    topic: Literal["entry"] = "entry"
    key: Literal["entryCondition"] = ENTRY_CONDITION_KEY
    enabled: bool
    params: Condition
    sentence: str


class OptionalRule(ApiModel):
    id: str
    topic: Literal[Topic.RISK, Topic.STOP_TARGET, Topic.DISCIPLINE, Topic.HOURS]
    key: str
    enabled: bool
    params: ParameterValues
    title: str
    sentence: str


Rule = ConditionRule | OptionalRule


class PlanCreate(ApiModel):
    name: PlanName
    template: TemplateKey
    direction: Side
    is_scanner_plan: bool = False
    rules: RuleDrafts | None = Field(
        default=None, description="Defaults to the template's. An optional rule that is not listed is off."
    )


class PlanUpdate(ApiModel):
    """An absent or null field keeps its value. Changed `rules` make a new version."""

    name: PlanName | None = None
    is_scanner_plan: bool | None = None
    is_default: Literal[True] | None = None
    rules: RuleDrafts | None = None


class TradingPlan(ApiModel):
    id: UUID
    name: str
    template: TemplateKey
    direction: Side
    is_scanner_plan: bool
    is_default: bool
    version: int
    updated_at: datetime
    rules: list[Rule] = Field(description="The entry conditions, then all 24 optional rules.")


class RuleSentenceRequest(ApiModel):
    rule: RuleDraft


class RuleSentence(ApiModel):
    sentence: str


class CatalogOption(ApiModel):
    value: str
    label: str


class CatalogParameter(ApiModel):
    key: str
    label: str
    kind: ControlKind
    default: float | str | list[int]
    minimum: float | None
    maximum: float | None
    step: float | None
    suffix: str
    options: list[CatalogOption]
    at_least_key: str | None = Field(description="The parameter that this one must not be below.")
    different_key: str | None = Field(description="The parameter that this one must not equal.")


class CatalogRule(ApiModel):
    key: str
    topic: Topic
    title: str
    parameters: list[CatalogParameter]


class CatalogTemplate(ApiModel):
    template: TemplateKey
    direction: Side
    name: str
    description: str
    rules: list[Rule]


class RuleCatalog(ApiModel):
    rules: list[CatalogRule]
    indicators: list[CatalogIndicator]
    templates: list[CatalogTemplate]
    max_condition_count: int = MAX_CONDITION_COUNT
    max_percent: int = MAX_PERCENT
    max_within_bars: int = MAX_WITHIN_BARS
    max_name_length: int = MAX_NAME_LENGTH
