"""Words verdicts as `RuleResult`s, and reads the stored results of journal trades."""

from collections.abc import Collection, Mapping
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select

from app.core.runtime import Context
from app.engines.indicators.wording import describe_condition
from app.engines.rules.catalog import RULE_DEFINITIONS
from app.engines.rules.definition import Measure, Topic
from app.engines.rules.verdict import Verdict, convert_to_float
from app.engines.rules.wording import describe_condition_verdict, describe_verdict
from app.features.judging.models import StoredVerdicts, TradeJudgement
from app.features.judging.schemas import RuleResult
from app.features.plans.models import PlanVersion
from app.features.plans.rules import EnabledRules, build_sentence, get_enabled_rules
from app.features.plans.schemas import ENTRY_CONDITION_KEY

_VERDICTS_ADAPTER = TypeAdapter(dict[str, Verdict])


def get_rule_title(key: str) -> str:
    """Return the name of one of `TradeJudgement.broken_keys`."""
    return "Entry conditions" if key == ENTRY_CONDITION_KEY else RULE_DEFINITIONS[key].title


def parse_verdicts(stored_verdicts: StoredVerdicts) -> dict[str, Verdict]:
    return _VERDICTS_ADAPTER.validate_python(stored_verdicts)


def describe_result(rules: EnabledRules, rule_id: str, verdict: Verdict, currency: str) -> RuleResult:
    key: str
    if rule_id in rules.conditions:
        key, topic, measure = ENTRY_CONDITION_KEY, Topic.ENTRY, Measure.NUMBER
        sentence, detail = describe_condition(rules.conditions[rule_id]), describe_condition_verdict(verdict)
    else:
        rule = rules.optional_rules[rule_id]
        key, topic, measure = rule.key, rule.definition.topic, rule.definition.measure
        sentence, detail = (
            build_sentence(rule, currency),
            describe_verdict(rule.definition, verdict, currency),
        )
    return RuleResult(
        rule_id=rule_id,
        key=key,
        topic=topic,
        state=verdict.state,
        sentence=sentence,
        detail=detail,
        measure=measure,
        measured=convert_to_float(verdict.measured),
        limit=convert_to_float(verdict.limit),
        reason=verdict.reason,
    )


def describe_results(rules: EnabledRules, verdicts: Mapping[str, Verdict], currency: str) -> list[RuleResult]:
    return [describe_result(rules, rule_id, verdict, currency) for rule_id, verdict in verdicts.items()]


def load_rule_results(context: Context, trade_ids: Collection[UUID]) -> dict[UUID, list[RuleResult]]:
    """Return the results of each of `trade_ids`; the list is empty for a trade that no plan has judged."""
    rows = context.session.execute(
        select(
            TradeJudgement.trade_id,
            TradeJudgement.plan_version_id,
            TradeJudgement.currency,
            TradeJudgement.condition_verdicts,
            TradeJudgement.rule_verdicts,
        ).where(TradeJudgement.trade_id.in_(trade_ids), TradeJudgement.plan_version_id.is_not(None))
    ).all()
    results: dict[UUID, list[RuleResult]] = {trade_id: [] for trade_id in trade_ids}
    if rows:
        query = select(PlanVersion).where(PlanVersion.id.in_({row.plan_version_id for row in rows}))
        rules_by_version = {
            version.id: get_enabled_rules(version) for version in context.session.scalars(query)
        }
        for row in rows:
            verdicts = parse_verdicts(row.condition_verdicts | row.rule_verdicts)
            results[row.trade_id] = describe_results(
                rules_by_version[row.plan_version_id], verdicts, row.currency
            )
    return results
