"""Derives again the trades that a change of records affects, and pairs them with the stored trades.

It only reads. Each book restarts from the last time that it was flat before the change.
"""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, TableValuedAlias, Text, and_, any_, cast, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.runtime import Context
from app.engines.calendar_periods import get_local_date, is_within_date
from app.engines.positions.coverage import find_covered_round_trips
from app.engines.positions.grouping import Book, group_activity
from app.engines.positions.matching import Item
from app.engines.positions.types import Fill, InstrumentKind, Position, Side
from app.features.accounts.models import User
from app.features.trades.exchange_rates import RateTable
from app.features.trades.figures import find_changed_figures
from app.features.trades.instruments import find_traded_asset
from app.features.trades.models import ActivityRecord, Trade, TradeStatus
from app.features.trades.records import collect_activity, decode_item, get_position_book, parse_book

_EARLIEST_TIME = datetime(1, 1, 2, tzinfo=UTC)
_MAX_DAY_LENGTH = timedelta(hours=25)


@dataclass(slots=True)
class Assignment:
    """A position that is new or differs from its stored trade."""

    position: Position
    trade: Trade | None = None
    # Stored trades whose fills are now part of this position.
    merged_trades: list[Trade] = field(default_factory=list)
    replaced_manual_trade: Trade | None = None
    # The exported figures of `replaced_manual_trade`, if an Evenkeel export restored it.
    restored_position: Position | None = None


@dataclass
class Derivation:
    assignments: list[Assignment] = field(default_factory=list)
    # Stored trades none of whose fills is in a position any more.
    removed_trades: list[Trade] = field(default_factory=list)
    # The `id()` of each fill that is an orphan close.
    orphan_identities: set[int] = field(default_factory=set)
    # Stored records that became, or stopped being, an orphan close.
    toggled_orphan_record_ids: list[int] = field(default_factory=list)


def derive_trades(
    context: Context,
    user: User,
    connection_id: UUID | None,
    change_times: dict[str, datetime],
    new_items: list[Item],
) -> Derivation:
    """`change_times` maps each changed book to its earliest change. `new_items` are not yet stored."""
    if not change_times:
        return Derivation()
    restart_times = _find_restart_times(context, connection_id, change_times)
    books = _build_book_table(restart_times | _find_mixed_books(context, connection_id, change_times))
    record_query = (
        select(
            ActivityRecord.id,
            ActivityRecord.kind,
            ActivityRecord.book,
            ActivityRecord.is_trade_deleted,
            ActivityRecord.last_fill_key,
            ActivityRecord.is_orphan_close,
            cast(ActivityRecord.payload, Text).label("payload"),
        )
        .join(books, and_(ActivityRecord.book == books.c.book, ActivityRecord.occurred_at >= books.c.time))
        .where(ActivityRecord.connection_id == connection_id)
        .order_by(ActivityRecord.id)
    )
    stored = [(row, decode_item(row.kind, row.payload)) for row in context.session.execute(record_query)]
    deleted_positions = {(row.book, item.key) for row, item in stored if row.is_trade_deleted}
    abandoned_positions = {
        (_get_book(item), item.key): row.last_fill_key
        for row, item in stored
        if row.last_fill_key and isinstance(item, Fill)
    }
    activity = collect_activity([*(item for _row, item in stored), *new_items])
    grouping = group_activity(activity, abandoned_positions)
    positions = grouping.positions
    covers = {get_position_book(trip): cover for trip, cover in find_covered_round_trips(positions)}
    if deleted_positions or covers:
        positions = [
            item
            for item in positions
            if (book := get_position_book(item)) not in covers and (book, item.key) not in deleted_positions
        ]

    trade_query = (
        select(Trade)
        .join(books, and_(Trade.book == books.c.book, Trade.opened_at >= books.c.time))
        .where(Trade.connection_id == connection_id)
        .order_by(Trade.opened_at)
    )
    trades = list(context.session.scalars(trade_query)) if connection_id else []
    derivation = _assign_trades(positions, trades, covers, RateTable(context, user))
    _assign_manual_trades(context, user, derivation.assignments)
    derivation.orphan_identities = set(map(id, grouping.orphan_closes))
    derivation.toggled_orphan_record_ids = [
        row.id for row, item in stored if row.is_orphan_close != (id(item) in derivation.orphan_identities)
    ]
    return derivation


def _get_book(fill: Fill) -> Book:
    return Book(fill.account, fill.instrument.symbol, fill.instrument.kind is InstrumentKind.CRYPTO_SPOT)


def _build_book_table(times: dict[str, datetime]) -> TableValuedAlias:
    books = literal(list(times), ARRAY(Text))
    book_times = literal(list(times.values()), ARRAY(DateTime(timezone=True)))
    return func.unnest(books, book_times).table_valued("book", "time").render_derived()


def _find_restart_times(
    context: Context, connection_id: UUID | None, change_times: dict[str, datetime]
) -> dict[str, datetime]:
    if connection_id is None:
        return {}
    changes = _build_book_table(change_times)
    restart_at = (
        select(Trade.restart_at)
        .where(Trade.connection_id == connection_id, Trade.book == changes.c.book)
        .where(Trade.opened_at < changes.c.time)
        .order_by(Trade.opened_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    rows = context.session.execute(select(changes.c.book, restart_at))
    return {book: time or _EARLIEST_TIME for book, time in rows}


def _find_mixed_books(
    context: Context, connection_id: UUID | None, changed_books: Collection[str]
) -> dict[str, datetime]:
    """Return every book of the changed symbols that have both fills and round trips, to derive them whole."""
    if connection_id is None:
        return {}
    symbols = literal(list({parse_book(book).symbol for book in changed_books}), ARRAY(Text))
    query = select(ActivityRecord.book).where(
        ActivityRecord.connection_id == connection_id,
        func.split_part(ActivityRecord.book, "|", 1) == any_(symbols),
    )
    books = {book: parse_book(book) for book in (*context.session.scalars(query.distinct()), *changed_books)}
    round_trip_symbols = {parts.symbol for parts in books.values() if parts.is_round_trip}
    mixed_symbols = round_trip_symbols & {parts.symbol for parts in books.values() if not parts.is_round_trip}
    return {book: _EARLIEST_TIME for book, parts in books.items() if parts.symbol in mixed_symbols}


def _assign_trades(
    positions: list[Position], trades: list[Trade], covers: dict[str, Position], rates: RateTable
) -> Derivation:
    """Pair each trade with the position that opens with its first fill, else with one that shares a fill.

    `covers` maps the book of a round trip to the position that takes its place.
    """
    assignments = [Assignment(position) for position in positions]
    if not trades:
        return Derivation(assignments)
    by_first_fill = {(get_position_book(item.position), item.position.key): item for item in assignments}
    moved_trades = []
    for trade in trades:
        if assignment := by_first_fill.get((trade.book, trade.position_key)):
            assignment.trade = trade
        else:
            moved_trades.append(trade)

    derivation = Derivation()
    by_fill: dict[tuple[str, str], Assignment] = {}
    for assignment in assignments if moved_trades else []:
        book = get_position_book(assignment.position)
        for leg in assignment.position.legs:
            by_fill[book, leg.key] = assignment
    for trade in moved_trades:
        sharing = [by_fill[key] for leg in trade.legs if (key := (trade.book, leg["key"])) in by_fill]
        successor = next((item for item in sharing if item.position.side is trade.side), None)
        # On the other side, it must share the trade's entry: a shared exit is only a flip.
        successor = successor or by_fill.get((trade.book, trade.position_key))
        if cover := covers.get(trade.book):
            successor = by_first_fill.get((get_position_book(cover), cover.key))
        if successor is None:
            derivation.removed_trades.append(trade)
        elif successor.trade is None:
            successor.trade = trade
        else:
            successor.merged_trades.append(trade)
    derivation.assignments = [
        item
        for item in assignments
        if item.trade is None or item.merged_trades or find_changed_figures(item.trade, item.position, rates)
    ]
    return derivation


def _is_same_opening_day(position: Position, trade: Trade, zone: ZoneInfo) -> bool:
    if abs(trade.opened_at - position.opened_at) > _MAX_DAY_LENGTH:
        return False
    # A source without times states the exchange's date, which need not be the user's.
    return get_local_date(trade.opened_at, zone) == get_local_date(position.opened_at, zone) or (
        not position.has_time_of_day and is_within_date(trade.opened_at, position.opened_at)
    )


def _assign_manual_trades(context: Context, user: User, assignments: list[Assignment]) -> None:
    """Pair each new or resized position with a manual trade of the same symbol, side, quantity and day."""
    candidates = [
        item
        for item in assignments
        if item.trade is None or (item.trade.qty != item.position.qty and not item.trade.replaced_position)
    ]
    if not candidates:
        return
    query = select(Trade).where(
        Trade.user_id == user.id,
        Trade.connection_id.is_(None),
        Trade.status != TradeStatus.PLANNED,
        Trade.opened_at >= candidates[0].position.opened_at - _MAX_DAY_LENGTH,
    )
    manual_trades: dict[tuple[str, Side, Decimal], list[Trade]] = defaultdict(list)
    for trade in context.session.scalars(query.order_by(Trade.opened_at)):
        manual_trades[trade.asset_symbol or trade.symbol, trade.side, trade.qty].append(trade)
    zone = user.zone
    pairs = []
    for assignment in candidates if manual_trades else []:
        position, instrument = assignment.position, assignment.position.instrument
        asset = find_traded_asset(instrument.symbol, instrument.kind)
        symbol = asset.symbol if asset else instrument.symbol
        for trade in manual_trades.get((symbol, position.side, position.qty), []):
            if _is_same_opening_day(position, trade, zone):
                distance = (abs(trade.entry - position.entry), abs(trade.opened_at - position.opened_at))
                pairs.append((distance, assignment, trade))
    # Where a day has several equal trades, the nearest entry prices pair first.
    replaced_ids = set()
    for _distance, assignment, trade in sorted(pairs, key=lambda pair: pair[0]):
        if assignment.replaced_manual_trade is None and trade.id not in replaced_ids:
            assignment.replaced_manual_trade = trade
            replaced_ids.add(trade.id)
