"""Converts a plan's rules between their stored, evaluated and displayed forms."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from pydantic import TypeAdapter

from app.engines.indicators.condition import Condition
from app.engines.indicators.wording import describe_condition
from app.engines.positions.types import Side
from app.engines.rules.catalog import RULE_DEFINITIONS
from app.engines.rules.parameters import MAX_AMOUNT, MIN_AMOUNT, LimitParameters
from app.engines.rules.templates import TEMPLATE_RULE_KEYS, TEMPLATES, TemplateKey
from app.engines.rules.wording import describe_rule
from app.features.plans.models import PlanVersion
from app.features.plans.schemas import (
    ENTRY_CONDITION_KEY,
    ConditionDraft,
    ConditionRule,
    OptionalRule,
    OptionalRuleDraft,
    Rule,
    RuleDraft,
)

_DRAFTS_ADAPTER = TypeAdapter(list[RuleDraft])


@dataclass(frozen=True)
class EnabledRules:
    """The rules of a version that are switched on, by rule id."""

    conditions: dict[str, Condition]
    optional_rules: dict[str, OptionalRuleDraft]


def _complete_drafts(drafts: Sequence[RuleDraft]) -> list[RuleDraft]:
    """Return the conditions, then all optional rules in catalog order. One that is not in `drafts` is off."""
    by_key = {draft.key: draft for draft in drafts}
    return [
        *(draft for draft in drafts if isinstance(draft, ConditionDraft)),
        *(by_key.get(key) or OptionalRuleDraft(key=key, enabled=False) for key in RULE_DEFINITIONS),
    ]


def _assign_rule_ids(drafts: Sequence[RuleDraft]) -> dict[str, RuleDraft]:
    return {
        f"entry{number}" if isinstance(draft, ConditionDraft) else draft.key: draft
        for number, draft in enumerate(drafts, 1)
    }


def build_template_drafts(template: TemplateKey, direction: Side) -> list[RuleDraft]:
    conditions = TEMPLATES[template].list_conditions(direction)
    return _complete_drafts(
        [
            *(ConditionDraft(key=ENTRY_CONDITION_KEY, params=condition) for condition in conditions),
            *(OptionalRuleDraft(key=key) for key in TEMPLATE_RULE_KEYS),
        ]
    )


def serialize_drafts(drafts: Sequence[RuleDraft]) -> list[dict[str, Any]]:
    return [draft.model_dump(mode="json") for draft in _complete_drafts(drafts)]


def parse_drafts(version: PlanVersion) -> list[RuleDraft]:
    return _DRAFTS_ADAPTER.validate_python(version.rules)


def convert_amount_limit(draft: RuleDraft, rate: Decimal) -> RuleDraft:
    """Return `draft` with its limit multiplied by `rate`, if that limit is an amount."""
    if isinstance(draft, ConditionDraft):
        return draft
    limit = draft.parameters
    if not isinstance(limit, LimitParameters) or limit.unit != "amount":
        return draft
    amount = min(max(round(limit.value * rate, 2), MIN_AMOUNT), Decimal(MAX_AMOUNT))
    return OptionalRuleDraft(
        key=draft.key, enabled=draft.enabled, params=draft.params | {"value": str(amount)}
    )


def get_enabled_rules(version: PlanVersion) -> EnabledRules:
    drafts = _assign_rule_ids(parse_drafts(version))
    rules = {rule_id: draft for rule_id, draft in drafts.items() if draft.enabled}
    return EnabledRules(
        {rule_id: draft.params for rule_id, draft in rules.items() if isinstance(draft, ConditionDraft)},
        {rule_id: draft for rule_id, draft in rules.items() if isinstance(draft, OptionalRuleDraft)},
    )


def build_sentence(draft: RuleDraft, currency: str) -> str:
    if isinstance(draft, ConditionDraft):
        return describe_condition(draft.params)
    return describe_rule(draft.definition, draft.parameters, currency)


def describe_drafts(drafts: Sequence[RuleDraft], currency: str) -> list[Rule]:
    rules: list[Rule] = []
    for rule_id, draft in _assign_rule_ids(drafts).items():
        fields = {
            "id": rule_id,
            "key": draft.key,
            "enabled": draft.enabled,
            "params": draft.params,
            "sentence": build_sentence(draft, currency),
        }
        if isinstance(draft, ConditionDraft):
            rules.append(ConditionRule.model_validate(fields))
        else:
            labels = {"topic": draft.definition.topic, "title": draft.definition.title}
            rules.append(OptionalRule.model_validate(fields | labels))
    return rules
