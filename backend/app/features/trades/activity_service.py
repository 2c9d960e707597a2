"""The one write path of files and syncs: preview, store and undo an `Activity`."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, any_, delete, func, literal, select, text, update
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.runtime import Context
from app.engines.garbage_collection import pause_garbage_collection
from app.engines.positions.grouping import group_activity
from app.engines.positions.types import Activity, Fill, Position, ReportedStop
from app.features.accounts.models import User
from app.features.trades.bulk_copy import copy_rows
from app.features.trades.changes import ChangeLog
from app.features.trades.derivation import Derivation, derive_trades
from app.features.trades.duplicates import Duplicate, Partition, partition_records
from app.features.trades.models import ActivityRecord, LinkState, Trade, TradeStatus
from app.features.trades.occurrences import renumber_round_trips
from app.features.trades.planned_links import release_planned_trade
from app.features.trades.records import encode_item, format_book, get_position_book, list_incoming_records
from app.features.trades.restored_trades import assign_restored_trades, detach_restored_trades
from app.features.trades.stops import apply_reported_stop
from app.features.trades.trade_writer import remove_imported_trade, write_derivation

_CLAIM_RECORDS = text("""
    UPDATE activity_records
    SET batch_ids = array_append(array_remove(batch_ids, :batch_id), :batch_id),
        aliases = aliases || claim.new_aliases
    FROM (
        SELECT id, array_remove(array_agg(alias), NULL) AS new_aliases
        FROM unnest(CAST(:ids AS bigint[]), CAST(:aliases AS text[])) AS pair (id, alias)
        GROUP BY id
    ) AS claim
    WHERE activity_records.id = claim.id
""")


@dataclass(frozen=True)
class ActivityOutcome:
    # Includes those that replace a manual trade.
    new_positions: list[Position]
    # Stored trades that the activity extends or completes.
    updated_positions: list[Position]
    # Trades of the activity all of whose fills were already stored.
    existing_trade_count: int
    replaced_manual_count: int
    new_record_count: int
    # The activity's new closes that have no opening fill. They are stored, so an earlier file completes them.
    orphan_closes: list[Fill]


@dataclass(frozen=True)
class ConnectionCounts:
    trade_count: int
    orphan_close_count: int


@pause_garbage_collection()
def preview_activity(
    context: Context, user: User, connection_id: UUID | None, activity: Activity, source: str
) -> ActivityOutcome:
    """Return what `store_activity` would do, and store nothing. A connection that is None has no records."""
    activity = renumber_round_trips(context, connection_id, activity)
    return _describe_outcome(activity, *_derive_activity(context, user, connection_id, activity, source))


@pause_garbage_collection()
def store_activity(
    context: Context,
    user: User,
    connection_id: UUID,
    activity: Activity,
    source: str,
    batch_id: UUID | None = None,
) -> ActivityOutcome:
    """Store what is new in `activity` and derive its trades.

    `source` names the file format or the API. `batch_id` is what `remove_batch` takes; a sync has none.
    """
    changes = ChangeLog(context, user)
    activity = renumber_round_trips(context, connection_id, activity)
    partition, derivation = _derive_activity(context, user, connection_id, activity, source)
    batch_id = batch_id or connection_id
    shared_columns = {
        "user_id": user.id,
        "connection_id": connection_id,
        "source": source,
        "batch_ids": f"{{{batch_id}}}",
    }
    rows = (
        {
            "kind": record.kind,
            "book": record.book,
            "key": record.key,
            "occurred_at": record.occurred_at,
            "payload": encode_item(record),
            "is_orphan_close": id(record.item) in derivation.orphan_identities,
            **shared_columns,
        }
        for record in partition.new_records
    )
    copy_rows(context, ActivityRecord, rows)
    _claim_duplicates(context, partition.duplicates, batch_id)
    detach_restored_trades(context, derivation)
    _write_trades(context, user, connection_id, derivation, changes)
    _apply_reported_stops(context, user, connection_id, activity.stops, changes)
    changes.publish(is_annotation_only=not partition.new_records)
    return _describe_outcome(activity, partition, derivation)


@pause_garbage_collection()
def remove_batch(context: Context, user: User, connection_id: UUID, batch_id: UUID) -> int:
    """Delete the records that only this batch holds, and return the number of trades that this removed."""
    changes = ChangeLog(context, user)
    is_in_connection = ActivityRecord.connection_id == connection_id
    deletion = delete(ActivityRecord).where(is_in_connection, ActivityRecord.batch_ids == [batch_id])
    deleted = context.session.execute(deletion.returning(ActivityRecord.book, ActivityRecord.occurred_at))
    change_times = _find_earliest_times((book, time) for book, time in deleted)
    context.session.execute(
        update(ActivityRecord)
        .where(is_in_connection, ActivityRecord.batch_ids.contains([batch_id]))
        .values(batch_ids=func.array_remove(ActivityRecord.batch_ids, batch_id))
        .execution_options(synchronize_session=False)
    )
    derivation = derive_trades(context, user, connection_id, change_times, [])
    _write_trades(context, user, connection_id, derivation, changes)
    changes.publish()
    return len(derivation.removed_trades)


def delete_connection_trades(context: Context, user: User, connection_id: UUID) -> None:
    """Delete the connection's trades, restoring the manual and planned trades that they had taken over."""
    changes = ChangeLog(context, user)
    is_in_connection = Trade.connection_id == connection_id
    bounds = select(func.min(Trade.opened_at), func.max(Trade.listed_at)).where(is_in_connection)
    start_at, end_at = context.session.execute(bounds).one()
    if start_at is None:
        return
    changes.record_period(start_at, end_at)
    query = select(Trade).where(is_in_connection)
    for trade in context.session.scalars(query.where(Trade.replaced_position.is_not(None))).all():
        remove_imported_trade(trade, changes)
    for trade in context.session.scalars(query.where(Trade.planned_trade_id.is_not(None))).all():
        release_planned_trade(context, trade, LinkState.PENDING)
    context.session.execute(
        delete(Trade).where(is_in_connection).execution_options(synchronize_session=False)
    )
    changes.publish()


def count_connection_trades(context: Context, user: User) -> dict[UUID, ConnectionCounts]:
    """Return the counts of each connection that has a trade or an orphan close."""
    trade_query = select(Trade.connection_id, func.count()).where(Trade.user_id == user.id)
    trade_rows = context.session.execute(trade_query.group_by(Trade.connection_id))
    trade_counts = {connection_id: count for connection_id, count in trade_rows if connection_id}
    orphan_query = select(ActivityRecord.connection_id, func.count()).where(
        ActivityRecord.user_id == user.id, ActivityRecord.is_orphan_close
    )
    orphan_rows = context.session.execute(orphan_query.group_by(ActivityRecord.connection_id))
    orphan_counts = dict(orphan_rows.all())
    return {
        connection_id: ConnectionCounts(
            trade_counts.get(connection_id, 0), orphan_counts.get(connection_id, 0)
        )
        for connection_id in trade_counts.keys() | orphan_counts.keys()
    }


def _derive_activity(
    context: Context, user: User, connection_id: UUID | None, activity: Activity, source: str
) -> tuple[Partition, Derivation]:
    partition = partition_records(context, user, connection_id, list_incoming_records(activity), source)
    change_times = _find_earliest_times((record.book, record.occurred_at) for record in partition.new_records)
    new_items = [record.item for record in partition.new_records]
    derivation = derive_trades(context, user, connection_id, change_times, new_items)
    assign_restored_trades(context, user, derivation, source)
    return partition, derivation


def _find_earliest_times(changes: Iterable[tuple[str, datetime]]) -> dict[str, datetime]:
    times: dict[str, datetime] = {}
    for book, time in changes:
        if book not in times or time < times[book]:
            times[book] = time
    return times


def _describe_outcome(activity: Activity, partition: Partition, derivation: Derivation) -> ActivityOutcome:
    assignments = derivation.assignments
    return ActivityOutcome(
        new_positions=[item.position for item in assignments if item.trade is None],
        updated_positions=[item.position for item in assignments if item.trade is not None],
        existing_trade_count=_count_existing_trades(activity, partition.duplicates),
        replaced_manual_count=sum(item.replaced_manual_trade is not None for item in assignments),
        new_record_count=len(partition.new_records),
        orphan_closes=[
            record.item
            for record in partition.new_records
            if id(record.item) in derivation.orphan_identities and isinstance(record.item, Fill)
        ],
    )


def _count_existing_trades(activity: Activity, duplicates: list[Duplicate]) -> int:
    if not duplicates:
        return 0
    stored = {(duplicate.incoming.book, duplicate.incoming.item.key) for duplicate in duplicates}
    return sum(
        all((get_position_book(position), leg.key) in stored for leg in position.legs)
        for position in group_activity(activity).positions
    )


def _claim_duplicates(context: Context, duplicates: list[Duplicate], batch_id: UUID) -> None:
    """Record that this batch holds the stored records too, so that undoing another batch keeps them."""
    claims = [item for item in duplicates if item.new_alias or batch_id not in item.batch_ids]
    if claims:
        ids, aliases = [item.record_id for item in claims], [item.new_alias for item in claims]
        context.session.execute(_CLAIM_RECORDS, {"batch_id": batch_id, "ids": ids, "aliases": aliases})


def _write_trades(
    context: Context, user: User, connection_id: UUID, derivation: Derivation, changes: ChangeLog
) -> None:
    if record_ids := derivation.toggled_orphan_record_ids:
        context.session.execute(
            update(ActivityRecord)
            .where(ActivityRecord.id == any_(literal(record_ids, ARRAY(BigInteger))))
            .values(is_orphan_close=~ActivityRecord.is_orphan_close)
            .execution_options(synchronize_session=False)
        )
    write_derivation(context, user, connection_id, derivation, changes)


def _apply_reported_stops(
    context: Context, user: User, connection_id: UUID, stops: list[ReportedStop], changes: ChangeLog
) -> None:
    if not stops:
        return
    query = select(Trade).where(
        Trade.user_id == user.id, Trade.status == TradeStatus.OPEN, Trade.connection_id == connection_id
    )
    open_trades = {(trade.book, trade.side): trade for trade in context.session.scalars(query)}
    for stop in stops:
        trade = open_trades.get((format_book(stop.account, stop.symbol, stop.kind), stop.side))
        if trade is not None:
            apply_reported_stop(trade, stop.stop, stop.target, stop.observed_at)
            if context.session.is_modified(trade):
                changes.record_trade(trade)
