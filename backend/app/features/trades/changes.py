"""Serialises the writes to one user's journal and announces them."""

from datetime import datetime
from uuid import UUID

from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.trades.events import TRADES_CHANGED, TradesChange
from app.features.trades.exchange_rates import RateTable
from app.features.trades.models import LinkState, Trade
from app.features.trades.planned_links import link_planned_trades, release_planned_trade


class ChangeLog:
    """Create it before reading the trades to change: it takes the journal's lock."""

    def __init__(self, context: Context, user: User) -> None:
        acquire_lock(context, "journal", user.id)
        # The base currency may have changed while this transaction waited for the lock.
        context.session.flush()
        context.session.get(User, user.id, populate_existing=True)
        self.rates = RateTable(context, user)
        self._context = context
        self._user = user
        self._trade_ids: set[UUID] = set()
        self._times: list[datetime] = []

    def record_write(self, trade_id: UUID, opened_at: datetime, listed_at: datetime) -> None:
        self._trade_ids.add(trade_id)
        self._times += (opened_at, listed_at)

    def record_trade(self, trade: Trade) -> None:
        """Call it before and after changing the times of `trade`."""
        self.record_write(trade.id, trade.opened_at, trade.listed_at)

    def delete_trade(self, trade: Trade) -> None:
        self.record_trade(trade)
        self._trade_ids.remove(trade.id)
        release_planned_trade(self._context, trade, LinkState.PENDING)
        self._context.session.delete(trade)

    def record_period(self, start_at: datetime, end_at: datetime) -> None:
        self._times += (start_at, end_at)

    def publish(self, *, is_annotation_only: bool = False) -> None:
        """Link planned trades to the changed ones, then emit `TRADES_CHANGED`."""
        if not self._times:
            return
        for trade in link_planned_trades(self._context, self._user, min(self._times), max(self._times)):
            self.record_trade(trade)
        self._context.session.flush()
        change = TradesChange(
            self._user, list(self._trade_ids), min(self._times), max(self._times), is_annotation_only
        )
        TRADES_CHANGED.emit(self._context, change)
