from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from app.core.events import Event
from app.features.accounts.models import User


@dataclass(frozen=True)
class TradesChange:
    user: User
    # The trades that were added or changed and still exist.
    trade_ids: list[UUID]
    # The earliest and latest opening or closing time, old or new, of those and of the deleted trades.
    start_at: datetime
    end_at: datetime
    # Only stops, targets, setups or links changed, so no trade outside `trade_ids` is affected.
    is_annotation_only: bool = False


# Emitted after the flush. An edit of only a tag or a note does not emit it.
TRADES_CHANGED: Event[TradesChange] = Event()
