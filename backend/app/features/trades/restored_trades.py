"""Lets a broker's own activity take over the trades that an Evenkeel export restored."""

from collections import defaultdict
from decimal import Decimal

from sqlalchemy import Text, and_, any_, cast, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.runtime import Context
from app.engines.importers.formats import evenkeel
from app.engines.positions.grouping import group_activity
from app.engines.positions.matching import MAX_TIME_DIFFERENCE, is_same_instant, may_be_same_account
from app.engines.positions.types import Position, Side
from app.features.accounts.models import User
from app.features.trades.derivation import Derivation
from app.features.trades.models import ActivityRecord, RecordKind, Trade
from app.features.trades.records import collect_activity, decode_item

# Bounds the rounding of an average price.
_MAX_RELATIVE_PRICE_DIFFERENCE = Decimal("0.0001")


def assign_restored_trades(context: Context, user: User, derivation: Derivation, source: str) -> None:
    """Pair each position of `derivation` with at most one restored trade that has its figures."""
    if source == evenkeel.FORMAT_ID or not derivation.assignments:
        return
    times = [assignment.position.opened_at for assignment in derivation.assignments]
    query = (
        select(Trade, cast(ActivityRecord.payload, Text))
        .join(
            ActivityRecord,
            and_(ActivityRecord.connection_id == Trade.connection_id, ActivityRecord.book == Trade.book),
        )
        .where(
            ActivityRecord.user_id == user.id,
            ActivityRecord.occurred_at.between(
                min(times) - MAX_TIME_DIFFERENCE, max(times) + MAX_TIME_DIFFERENCE
            ),
            ActivityRecord.source == evenkeel.FORMAT_ID,
        )
        .order_by(ActivityRecord.id)
    )
    payloads: dict[Trade, list[str]] = defaultdict(list)
    for trade, payload in context.session.execute(query):
        payloads[trade].append(payload)
    if not payloads:
        return
    assigned_trades = {
        trade for item in derivation.assignments for trade in (item.trade, *item.merged_trades)
    }
    candidates: dict[tuple[str, Side, Decimal], list[Trade]] = defaultdict(list)
    for trade in payloads:
        if trade not in assigned_trades:
            candidates[trade.symbol, trade.side, trade.qty].append(trade)
    for assignment in derivation.assignments:
        if assignment.replaced_manual_trade or (assignment.trade and assignment.trade.replaced_position):
            continue
        position = assignment.position
        trades = candidates.get((position.instrument.symbol, position.side, position.qty), [])
        if restored := next((trade for trade in trades if _is_same_trade(trade, position)), None):
            trades.remove(restored)
            items = (decode_item(RecordKind.ROUND_TRIP, payload) for payload in payloads[restored])
            [assignment.restored_position] = group_activity(collect_activity(items)).positions
            assignment.replaced_manual_trade = restored


def detach_restored_trades(context: Context, derivation: Derivation) -> None:
    """Make each paired trade a manual one, and stop its export's rows from deriving it again."""
    books_by_connection = defaultdict(list)
    for assignment in derivation.assignments:
        if assignment.restored_position and (trade := assignment.replaced_manual_trade):
            books_by_connection[trade.connection_id].append(trade.book)
            trade.connection_id = trade.reported_stop = None
    for connection_id, books in books_by_connection.items():
        context.session.execute(
            update(ActivityRecord)
            .where(
                ActivityRecord.connection_id == connection_id,
                ActivityRecord.book == any_(literal(books, ARRAY(Text))),
            )
            .values(is_trade_deleted=True)
            .execution_options(synchronize_session=False)
        )


def _is_same_price(first: Decimal, second: Decimal) -> bool:
    return abs(first - second) <= abs(first) * _MAX_RELATIVE_PRICE_DIFFERENCE


def _is_same_trade(trade: Trade, position: Position) -> bool:
    """A trade that was exported while open may have closed since."""
    if not (
        is_same_instant(trade.opened_at, position.opened_at)
        and may_be_same_account(trade.account, position.account)
        and _is_same_price(trade.entry, position.entry)
    ):
        return False
    if trade.closed_at is None or trade.exit is None:
        return True
    return (
        position.closed_at is not None
        and position.exit is not None
        and is_same_instant(trade.closed_at, position.closed_at)
        and _is_same_price(trade.exit, position.exit)
    )
