"""Bulk reads and writes of `TradeJudgement` rows."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple, cast
from uuid import UUID

from psycopg import Connection
from pydantic_core import to_json
from sqlalchemy import delete, select

from app.core.runtime import Context
from app.engines.rules.verdict import RuleState, Verdict, convert_to_float
from app.features.accounts.models import User
from app.features.judging.evaluation import TradeVerdicts
from app.features.judging.journal import JournalTrade
from app.features.judging.models import StoredVerdicts, TradeJudgement
from app.features.plans.schemas import ENTRY_CONDITION_KEY

_COPY_STATEMENT = """
    COPY trade_judgements (
        trade_id, user_id, followed_count, broken_count, opened_at, plan_version_id, is_by_setup, broken_keys,
        currency, account_size, drawdown_checkpoint, condition_verdicts, rule_verdicts
    ) FROM STDIN
"""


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


def load_previous_judgements(context: Context, user: User, since: datetime) -> dict[UUID, PreviousJudgement]:
    columns = [getattr(TradeJudgement, name) for name in PreviousJudgement._fields]
    query = select(TradeJudgement.trade_id, *columns).where(
        TradeJudgement.user_id == user.id, TradeJudgement.opened_at >= since
    )
    return {trade_id: PreviousJudgement(*values) for trade_id, *values in context.session.execute(query)}


def _serialize_verdicts(verdicts: Mapping[str, Verdict]) -> str:
    return to_json(
        {
            rule_id: (state, convert_to_float(measured), convert_to_float(limit), reason)
            for rule_id, (state, measured, limit, reason) in verdicts.items()
        }
    ).decode()


def _build_row(user: User, judgement: Judgement) -> tuple[object, ...]:
    trade, (conditions, optional_rules) = judgement.trade, judgement.verdicts
    states = [verdict.state for verdict in (*conditions.values(), *optional_rules.values())]
    broken_count = states.count(RuleState.BROKEN)
    broken_keys = [key for key, verdict in optional_rules.items() if verdict.state is RuleState.BROKEN]
    if len(broken_keys) < broken_count:
        broken_keys.append(ENTRY_CONDITION_KEY)
    return (
        trade.id,
        user.id,
        states.count(RuleState.FOLLOWED),
        broken_count,
        trade.facts.opened_at,
        judgement.plan_version_id,
        trade.setup_plan_id is not None,
        broken_keys,
        user.base_currency,
        judgement.account_size,
        trade.history.drawdown_checkpoint,
        _serialize_verdicts(conditions),
        _serialize_verdicts(optional_rules),
    )


def replace_judgements(
    context: Context, user: User, since: datetime, judgements: Iterable[Judgement]
) -> None:
    """Replace the rows of all trades entered at or after `since`."""
    connection = context.session.connection()
    connection.execute(
        delete(TradeJudgement).where(TradeJudgement.user_id == user.id, TradeJudgement.opened_at >= since)
    )
    driver_connection = cast(Connection, connection.connection.driver_connection)
    with driver_connection.cursor() as cursor, cursor.copy(_COPY_STATEMENT) as copy:
        for judgement in judgements:
            copy.write_row(_build_row(user, judgement))
