"""The description of rules, indicators and templates from which the app builds its editor."""

from typing import Any

from pydantic.fields import FieldInfo

from app.engines.indicators.catalog import list_indicators
from app.engines.positions.types import Side
from app.engines.rules.catalog import RULE_DEFINITIONS
from app.engines.rules.definition import RuleDefinition
from app.engines.rules.parameters import Control
from app.engines.rules.templates import TEMPLATES
from app.features.plans.rules import build_template_drafts, describe_drafts
from app.features.plans.schemas import (
    CatalogOption,
    CatalogParameter,
    CatalogRule,
    CatalogTemplate,
    OptionalRuleDraft,
    RuleCatalog,
)


def _find_constraint(field: FieldInfo, name: str) -> float | None:
    return next((float(getattr(item, name)) for item in field.metadata if hasattr(item, name)), None)


def _describe_parameter(key: str, default: float | str | list[int], field: FieldInfo) -> CatalogParameter:
    control = next(item for item in field.metadata if isinstance(item, Control))
    return CatalogParameter(
        key=key,
        label=control.label,
        kind=control.kind,
        default=default,
        minimum=_find_constraint(field, "ge"),
        maximum=_find_constraint(field, "le"),
        step=control.step,
        suffix=control.suffix,
        at_least_key=control.at_least_key,
        different_key=control.different_key,
        options=[CatalogOption(value=value, label=label) for value, label in control.options],
    )


def _describe_definition(definition: RuleDefinition[Any]) -> CatalogRule:
    defaults = OptionalRuleDraft(key=definition.key).params
    return CatalogRule(
        key=definition.key,
        topic=definition.topic,
        title=definition.title,
        parameters=[
            _describe_parameter(field.alias, defaults[field.alias], field)
            for field in definition.parameters_type.model_fields.values()
        ],
    )


def build_catalog(currency: str) -> RuleCatalog:
    return RuleCatalog(
        rules=[_describe_definition(definition) for definition in RULE_DEFINITIONS.values()],
        indicators=list_indicators(),
        templates=[
            CatalogTemplate(
                template=key,
                direction=direction,
                name=template.name,
                description=template.descriptions[direction],
                rules=describe_drafts(build_template_drafts(key, direction), currency),
            )
            for key, template in TEMPLATES.items()
            for direction in Side
        ],
    )
