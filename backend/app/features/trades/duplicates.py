"""Separates incoming records from those that the connection already has."""

from collections import defaultdict
from dataclasses import dataclass, field, replace
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Text, any_, cast, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.runtime import Context
from app.engines.positions.matching import (
    MAX_TIME_DIFFERENCE,
    Item,
    build_report,
    is_account_named,
    match_reports,
    may_be_same_account,
)
from app.engines.positions.types import RoundTrip
from app.features.accounts.models import User
from app.features.trades.filters import IS_NOT_CLOSED
from app.features.trades.models import ActivityRecord, RecordKind, Trade
from app.features.trades.records import IncomingRecord, decode_item, parse_book

_StoredRow = Row[*tuple[Any, ...]]
_COLUMNS = (
    ActivityRecord.id,
    ActivityRecord.kind,
    ActivityRecord.book,
    ActivityRecord.key,
    ActivityRecord.source,
    ActivityRecord.aliases,
    ActivityRecord.batch_ids,
)


@dataclass(slots=True)
class Duplicate:
    """An order and its partial fills give one `Duplicate` for each partial fill."""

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
    """Match by key, then by content with the records whose keys cannot be compared."""
    unique_records: dict[tuple[RecordKind, str, str], IncomingRecord] = {}
    for record in records:
        unique_records.setdefault((record.kind, record.book, record.key), record)
    if connection_id is None or not records:
        return Partition(list(unique_records.values()))

    duplicates = []
    keys = literal([record.key for record in unique_records.values()], ARRAY(Text))
    by_key = select(*_COLUMNS).where(
        ActivityRecord.connection_id == connection_id, ActivityRecord.key == any_(keys)
    )
    for row in context.session.execute(by_key):
        if incoming := unique_records.pop((row.kind, row.book, row.key), None):
            duplicates.append(_build_duplicate(incoming, row, source))
    if not unique_records:
        return Partition([], duplicates)

    remaining = list(unique_records.values())
    start_at = min(record.occurred_at for record in remaining) - MAX_TIME_DIFFERENCE
    end_at = max(record.occurred_at for record in remaining) + MAX_TIME_DIFFERENCE
    payload = cast(ActivityRecord.payload, Text).label("payload")
    by_time = select(*_COLUMNS, ActivityRecord.occurred_at, payload).where(
        ActivityRecord.user_id == user.id,
        ActivityRecord.occurred_at.between(start_at, end_at),
        ActivityRecord.connection_id == connection_id,
    )
    matched_ids = {duplicate.record_id for duplicate in duplicates}
    rows = context.session.execute(by_time.order_by(ActivityRecord.id))
    duplicates += _match_contents(remaining, [row for row in rows if row.id not in matched_ids], source)
    matched_identities = {id(duplicate.incoming) for duplicate in duplicates}
    new_records = [record for record in remaining if id(record) not in matched_identities]
    return Partition(_join_open_books(context, user, connection_id, new_records), duplicates)


def _build_duplicate(incoming: IncomingRecord, row: _StoredRow, source: str) -> Duplicate:
    alias = f"{source}:{incoming.key}"
    is_known = (row.source, row.key, row.book) == (
        source,
        incoming.key,
        incoming.book,
    ) or alias in row.aliases
    return Duplicate(incoming, row.id, row.batch_ids, None if is_known else alias)


def _describe_key_scheme(item: Item) -> tuple[bool, bool]:
    """Exports of one format have comparable keys only if both or neither state ids, and accounts."""
    return "#" in item.key, is_account_named(item.account)


def _match_contents(records: list[IncomingRecord], rows: list[_StoredRow], source: str) -> list[Duplicate]:
    """A stored record that `source` has reported before matches only the keys that it had there."""
    if not rows:
        return []
    key_schemes = {_describe_key_scheme(record.item) for record in records}
    alias_prefix = f"{source}:"
    rows_by_alias: dict[tuple[RecordKind, str, str], list[tuple[str, _StoredRow]]] = defaultdict(list)
    stored = {}
    for row in rows:
        item = decode_item(row.kind, row.payload)
        if aliases := [alias for alias in row.aliases if alias.startswith(alias_prefix)]:
            for alias in aliases:
                rows_by_alias[row.kind, parse_book(row.book).symbol, alias].append((item.account, row))
        elif row.source != source or _describe_key_scheme(item) not in key_schemes:
            stored[build_report(item, row.occurred_at)] = row

    duplicates = []
    incoming = {}
    for record in records:
        entries = rows_by_alias.get(
            (record.kind, parse_book(record.book).symbol, alias_prefix + record.key), []
        )
        known_rows = [row for account, row in entries if may_be_same_account(account, record.item.account)]
        duplicates += [_build_duplicate(record, row, source) for row in known_rows]
        if stored and not known_rows:
            incoming[build_report(record.item, record.occurred_at)] = record
    return duplicates + [
        _build_duplicate(incoming[incoming_report], stored[stored_report], source)
        for match in match_reports(list(incoming), list(stored))
        for incoming_report in match.incoming
        for stored_report in match.stored
    ]


def _join_open_books(
    context: Context, user: User, connection_id: UUID, records: list[IncomingRecord]
) -> list[IncomingRecord]:
    """Let a source that names the account continue the positions of one that does not, and the reverse."""
    incoming_books = {record.book for record in records if not isinstance(record.item, RoundTrip)}
    if not incoming_books:
        return records
    open_books = select(Trade.book).where(
        Trade.user_id == user.id, IS_NOT_CLOSED, Trade.connection_id == connection_id
    )
    orphan_books = select(ActivityRecord.book).where(
        ActivityRecord.user_id == user.id,
        ActivityRecord.is_orphan_close,
        ActivityRecord.connection_id == connection_id,
    )
    stored_books = set(context.session.scalars(open_books.union(orphan_books)))
    books_by_instrument: dict[tuple[str, str], set[str]] = defaultdict(set)
    for book in stored_books | incoming_books:
        symbol, _account, suffix = parse_book(book)
        books_by_instrument[symbol, suffix].add(book)
    new_books = {}
    for books in books_by_instrument.values():
        # With a third account, nothing shows which one the unnamed account is.
        if len(books) == 2 and len(books & stored_books) == 1 and not books <= incoming_books:
            [stored_book], [incoming_book] = books & stored_books, books - stored_books
            if may_be_same_account(parse_book(stored_book).account, parse_book(incoming_book).account):
                new_books[incoming_book] = stored_book
    return [
        replace(record, book=new_book, item=replace(record.item, account=parse_book(new_book).account))
        if (new_book := new_books.get(record.book))
        else record
        for record in records
    ]
