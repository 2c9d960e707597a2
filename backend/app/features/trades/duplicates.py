"""Separates incoming records from those that the connection already has."""

from collections import defaultdict
from collections.abc import Hashable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Text, any_, cast, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.runtime import Context
from app.engines.calendar_periods import get_local_date
from app.engines.positions.types import Fill, Funding, InstrumentKind, RoundTrip, Split
from app.features.accounts.models import User
from app.features.trades.models import ActivityRecord, RecordKind
from app.features.trades.records import IncomingRecord, Item, decode_item

# Covers the whole local day of a record that has no time of day.
_MATCH_MARGIN = timedelta(hours=25)

_StoredRow = Row[*tuple[Any, ...]]


@dataclass(slots=True)
class Duplicate:
    incoming: IncomingRecord
    record_id: int
    batch_ids: list[UUID]
    # Set where the incoming source reports the stored record for the first time.
    new_alias: str | None


@dataclass
class Partition:
    new_records: list[IncomingRecord] = field(default_factory=list)
    duplicates: list[Duplicate] = field(default_factory=list)


def partition_records(
    context: Context,
    user: User,
    connection_id: UUID | None,
    records: list[IncomingRecord],
    source: str,
) -> Partition:
    """Match by key, then across sources by content. A stored record matches at most one of each source."""
    unique_records: dict[tuple[RecordKind, str, str], IncomingRecord] = {}
    for record in records:
        unique_records.setdefault((record.kind, record.book, record.key), record)
    if connection_id is None or not records:
        return Partition(list(unique_records.values()))

    partition = Partition()
    columns = (ActivityRecord.id, ActivityRecord.kind, ActivityRecord.aliases, ActivityRecord.batch_ids)
    keys = literal([record.key for record in unique_records.values()], ARRAY(Text))
    by_key = select(*columns, ActivityRecord.book, ActivityRecord.key, ActivityRecord.source).where(
        ActivityRecord.connection_id == connection_id, ActivityRecord.key == any_(keys)
    )
    for row in context.session.execute(by_key):
        if incoming := unique_records.pop((row.kind, row.book, row.key), None):
            partition.duplicates.append(_build_duplicate(incoming, row, source, row.source == source))
    if not unique_records:
        return partition

    times = [record.occurred_at for record in unique_records.values()]
    payload = cast(ActivityRecord.payload, Text).label("payload")
    by_time = select(*columns, ActivityRecord.occurred_at, payload).where(
        ActivityRecord.user_id == user.id,
        ActivityRecord.occurred_at.between(min(times) - _MATCH_MARGIN, max(times) + _MATCH_MARGIN),
        ActivityRecord.connection_id == connection_id,
        ActivityRecord.source != source,
    )
    candidates = _Candidates(user.zone, source)
    matched_ids = {duplicate.record_id for duplicate in partition.duplicates}
    for candidate in context.session.execute(by_time.order_by(ActivityRecord.id.desc())):
        if candidate.id not in matched_ids:
            candidates.add_row(candidate)
    for incoming in unique_records.values():
        if match := candidates.take_match(incoming):
            partition.duplicates.append(_build_duplicate(incoming, match, source, is_same_source=False))
        else:
            partition.new_records.append(incoming)
    return partition


def _build_duplicate(
    incoming: IncomingRecord, row: _StoredRow, source: str, is_same_source: bool
) -> Duplicate:
    alias = f"{source}:{incoming.key}"
    is_known = is_same_source or alias in row.aliases
    return Duplicate(incoming, row.id, row.batch_ids, None if is_known else alias)


class _Candidates:
    """Stored records of other sources, indexed by content and second, or date if they have no time."""

    def __init__(self, zone: ZoneInfo, source: str) -> None:
        self._zone = zone
        self._alias_prefix = f"{source}:"
        self._rows: dict[Hashable, list[tuple[str, _StoredRow]]] = defaultdict(list)
        self._taken_ids: set[int] = set()

    def add_row(self, row: _StoredRow) -> None:
        item = decode_item(row.kind, row.payload)
        content, day = _describe_content(item), get_local_date(row.occurred_at, self._zone)
        aliases = [alias for alias in row.aliases if alias.startswith(self._alias_prefix)]
        indexes: list[Hashable]
        if aliases:
            indexes = [(content, aliases[0])]
        elif _has_time_of_day(item):
            indexes = [(content, _truncate_to_second(row.occurred_at)), (content, day, True)]
        else:
            indexes = [(content, day, False)]
        for index in indexes:
            self._rows[index].append((item.account, row))

    def take_match(self, incoming: IncomingRecord) -> _StoredRow | None:
        if not self._rows:
            return None
        item, time = incoming.item, incoming.occurred_at
        content, day = _describe_content(item), get_local_date(time, self._zone)
        timed_index = (content, _truncate_to_second(time)) if _has_time_of_day(item) else (content, day, True)
        for index in ((content, self._alias_prefix + incoming.key), timed_index, (content, day, False)):
            entries = self._rows.get(index, [])
            for entry_index in reversed(range(len(entries))):
                account, row = entries[entry_index]
                is_same_account = account == item.account or "" in (account, item.account)
                if is_same_account and row.id not in self._taken_ids:
                    del entries[entry_index]
                    self._taken_ids.add(row.id)
                    return row
        return None


def _describe_content(item: Item) -> Hashable:
    match item:
        case Fill(instrument=instrument):
            is_spot = instrument.kind is InstrumentKind.CRYPTO_SPOT
            return RecordKind.FILL, instrument.symbol, is_spot, item.signed_qty, item.price
        case RoundTrip(instrument=instrument):
            return RecordKind.ROUND_TRIP, instrument.symbol, item.side, item.qty, item.entry, item.exit
        case Funding():
            return RecordKind.FUNDING, item.symbol, item.cost
        case Split():
            return RecordKind.SPLIT, item.symbol


def _has_time_of_day(item: Item) -> bool:
    return item.has_time_of_day if isinstance(item, Fill | RoundTrip) else isinstance(item, Funding)


def _truncate_to_second(time: datetime) -> int:
    return int(time.timestamp())
