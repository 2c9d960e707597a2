"""The 24 optional rules, by key, in the order of the editor."""

from typing import Any

from app.engines.rules.definition import RuleDefinition
from app.engines.rules.discipline import DISCIPLINE_RULES
from app.engines.rules.hours import HOURS_RULES
from app.engines.rules.risk import RISK_RULES
from app.engines.rules.stop_target import STOP_TARGET_RULES

_DEFINITIONS: tuple[RuleDefinition[Any], ...] = (
    *RISK_RULES,
    *STOP_TARGET_RULES,
    *DISCIPLINE_RULES,
    *HOURS_RULES,
)

RULE_DEFINITIONS = {definition.key: definition for definition in _DEFINITIONS}
