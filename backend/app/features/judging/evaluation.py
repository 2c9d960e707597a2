"""Runs a plan's rules on trades. The journal, the planner, the scanner and the rule test all come here."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple

from app.core.runtime import Context
from app.engines.rules.facts import RuleInput
from app.engines.rules.verdict import Verdict
from app.features.judging.market_facts import MarketReader
from app.features.plans.rules import EnabledRules


class TradeVerdicts(NamedTuple):
    """Verdicts by rule id. A rule that cannot apply to the trade is absent."""

    conditions: dict[str, Verdict]
    optional_rules: dict[str, Verdict]

    def merge_verdicts(self) -> Mapping[str, Verdict]:
        return self.conditions | self.optional_rules


def evaluate_rules(context: Context, rules: EnabledRules, inputs: Sequence[RuleInput]) -> list[TradeVerdicts]:
    market = MarketReader(context, [rule_input.trade for rule_input in inputs])
    results = [TradeVerdicts({}, {}) for _ in inputs]
    for rule_id, condition in rules.conditions.items():
        for result, condition_verdict in zip(results, market.judge_condition(condition), strict=True):
            result.conditions[rule_id] = condition_verdict
    for rule_id, rule in rules.optional_rules.items():
        evaluate, parameters = rule.definition.evaluate, rule.parameters
        for result, rule_input, market_facts in zip(results, inputs, market.read_facts(rule), strict=True):
            rule_input.market = market_facts
            if (verdict := evaluate(parameters, rule_input)) is not None:
                result.optional_rules[rule_id] = verdict
    return results
