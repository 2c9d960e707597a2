from dataclasses import dataclass
from uuid import UUID

from app.core.events import Event
from app.features.accounts.models import User
from app.features.judging.schemas import RuleResult


@dataclass(frozen=True)
class BrokenRule:
    trade_id: UUID
    symbol: str
    result: RuleResult


@dataclass(frozen=True)
class JudgingOutcome:
    user: User
    # Newly broken on trades that are open or closed within the last day. It may be empty.
    broken_rules: list[BrokenRule]


# Emitted when changed trades have been judged, so limit usage may have changed too.
TRADES_JUDGED: Event[JudgingOutcome] = Event()
