"""Bulk reads and writes of `TradeJudgement` rows."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete

from app.core.runtime import Context
from app.engines.rules.verdict import Reason, RuleState, Verdict, convert_to_float
from app.features.accounts.models import User
from app.features.judging.evaluation import TradeVerdicts
from app.features.judging.journal import JournalTrade
from app.features.judging.models import StoredVerdicts, TradeJudgement
from app.features.plans.schemas import ENTRY_CONDITION_KEY
from app.features.trades.bulk_copy import copy_rows


class PreviousJudgement(NamedTuple):
    opened_at: datetime
    plan_version_id: UUID | None
    is_by_setup: bool
    broken_keys: list[str]
    currency: str
    account_size: Decimal | None
    condition_verdicts: StoredVerdicts


@dataclass(slots=True)
class Judgement:
    trade: JournalTrade
    previous: PreviousJudgement | None
    plan_version_id: UUID | None
    account_size: Decimal | None
    verdicts: TradeVerdicts


def delete_judgements(
    context: Context, user: User, criterion: ColumnElement[bool]
) -> dict[UUID, PreviousJudgement]:
    """Delete the user's rows that meet `criterion`, and return them by trade id."""
    columns = [getattr(TradeJudgement, name) for name in PreviousJudgement._fields]
    statement = (
        delete(TradeJudgement)
        .where(TradeJudgement.user_id == user.id, criterion)
        .returning(TradeJudgement.trade_id, *columns)
    )
    rows = context.session.connection().execute(statement).all()
    return {trade_id: PreviousJudgement(*values) for trade_id, *values in rows}


def _serialize_verdicts(verdicts: Mapping[str, Verdict]) -> StoredVerdicts:
    # `to_json` is slow on an enum member.
    return {
        rule_id: [str(state), convert_to_float(measured), convert_to_float(limit), reason and str(reason)]
        for rule_id, (state, measured, limit, reason) in verdicts.items()
    }


def _build_row(user: User, judgement: Judgement) -> dict[str, object]:
    trade, (conditions, optional_rules) = judgement.trade, judgement.verdicts
    verdicts = (*conditions.values(), *optional_rules.values())
    states, reasons = [verdict.state for verdict in verdicts], [verdict.reason for verdict in verdicts]
    broken_count = states.count(RuleState.BROKEN)
    broken_keys = [key for key, verdict in optional_rules.items() if verdict.state is RuleState.BROKEN]
    if len(broken_keys) < broken_count:
        broken_keys.append(ENTRY_CONDITION_KEY)
    return {
        "trade_id": trade.id,
        "user_id": user.id,
        "followed_count": states.count(RuleState.FOLLOWED),
        "broken_count": broken_count,
        "opened_at": trade.facts.opened_at,
        "plan_version_id": judgement.plan_version_id,
        "is_by_setup": trade.setup_plan_id is not None,
        "broken_keys": broken_keys,
        "lacks_bars": Reason.NO_BARS in reasons,
        "lacks_earnings_date": Reason.NO_EARNINGS_DATE in reasons,
        "currency": user.base_currency,
        "account_size": judgement.account_size,
        "drawdown_checkpoint": trade.history.drawdown_checkpoint,
        "condition_verdicts": _serialize_verdicts(conditions),
        "rule_verdicts": _serialize_verdicts(optional_rules),
    }


def insert_judgements(context: Context, user: User, judgements: Iterable[Judgement]) -> None:
    copy_rows(context, TradeJudgement, (_build_row(user, judgement) for judgement in judgements))
