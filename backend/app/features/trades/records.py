"""Converts the items of an `Activity` to and from `ActivityRecord` rows."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple

from pydantic import TypeAdapter

from app.engines.positions.matching import Item
from app.engines.positions.types import (
    Activity,
    Fill,
    Funding,
    InstrumentKind,
    Position,
    RoundTrip,
    Split,
)
from app.features.trades.models import RecordKind

_ADAPTERS: dict[RecordKind, TypeAdapter[Any]] = {
    RecordKind.FILL: TypeAdapter(Fill),
    RecordKind.ROUND_TRIP: TypeAdapter(RoundTrip),
    RecordKind.FUNDING: TypeAdapter(Funding),
    RecordKind.SPLIT: TypeAdapter(Split),
}


@dataclass(slots=True)
class IncomingRecord:
    kind: RecordKind
    book: str
    key: str
    occurred_at: datetime
    item: Item


class BookParts(NamedTuple):
    symbol: str
    account: str
    suffix: str

    @property
    def is_round_trip(self) -> bool:
        return self.suffix.startswith("#")


def parse_book(book: str) -> BookParts:
    return BookParts(*book.split("|", 2))


def format_book(account: str, symbol: str, kind: InstrumentKind | None = None) -> str:
    """Return the stored name of the engine's `Book`."""
    return f"{symbol}|{account}|{'spot' if kind is InstrumentKind.CRYPTO_SPOT else ''}"


def _format_round_trip_book(trip: RoundTrip | Position) -> str:
    """Each round trip is its own book, because nothing else affects it."""
    return f"{trip.instrument.symbol}|{trip.account}|#{trip.key}"


def get_position_book(position: Position) -> str:
    if position.restart_at is None:
        return _format_round_trip_book(position)
    return format_book(position.account, position.instrument.symbol, position.instrument.kind)


def list_incoming_records(activity: Activity) -> list[IncomingRecord]:
    records = [
        IncomingRecord(
            RecordKind.FILL,
            format_book(fill.account, fill.instrument.symbol, fill.instrument.kind),
            fill.key,
            fill.executed_at,
            fill,
        )
        for fill in activity.fills
    ]
    records += map(_describe_round_trip, activity.round_trips)
    for funding in activity.fundings:
        book = format_book(funding.account, funding.symbol)
        records.append(IncomingRecord(RecordKind.FUNDING, book, funding.key, funding.paid_at, funding))
    for split in activity.splits:
        book = format_book(split.account, split.symbol)
        records.append(IncomingRecord(RecordKind.SPLIT, book, split.key, split.effective_at, split))
    return records


def _describe_round_trip(trip: RoundTrip) -> IncomingRecord:
    occurred_at = trip.opened_at or trip.closed_at
    if occurred_at is None:
        raise ValueError(f"round trip {trip.key!r} has neither opened_at nor closed_at")
    # Each state of an open trade is its own record, so that undoing a later file restores the earlier state.
    state = (
        "" if trip.closed_at else f":open:{trip.qty}:{trip.open_qty}:{trip.fees}:{trip.stop}:{trip.target}"
    )
    book = _format_round_trip_book(trip)
    return IncomingRecord(RecordKind.ROUND_TRIP, book, trip.key + state, occurred_at, trip)


def encode_item(record: IncomingRecord) -> str:
    return _ADAPTERS[record.kind].serializer.to_json(record.item, exclude_defaults=True).decode()


def decode_item(kind: RecordKind, payload: str) -> Item:
    item: Item = _ADAPTERS[kind].validate_json(payload)
    return item


def collect_activity(items: Iterable[Item]) -> Activity:
    activity = Activity()
    for item in items:
        if isinstance(item, Fill):
            activity.fills.append(item)
        elif isinstance(item, RoundTrip):
            activity.round_trips.append(item)
        elif isinstance(item, Funding):
            activity.fundings.append(item)
        else:
            activity.splits.append(item)
    return activity
