"""Evenkeel's own CSV export: one row per trade, which imports back as the same trade."""

import csv
import io
from collections.abc import Iterable
from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from app.engines.importers.actions import parse_signs
from app.engines.importers.columns import Column, choose_values, map_columns
from app.engines.importers.instruments import build_instruments
from app.engines.importers.records import RoundTripColumns, add_round_trips
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.table import Table
from app.engines.positions.types import ONE, ZERO, InstrumentKind, RoundTrip, TradeTag

FORMAT_ID = "evenkeel"
_HEADER = [
    "Symbol",
    "Side",
    "Quantity",
    "Entry price",
    "Exit price",
    "Opened at",
    "Closed at",
    "Fees",
    "Net P&L",
    "Currency",
    "Stop",
    "Target",
    "Tag",
    "Note",
    "Account",
    "Open quantity",
    "Kind",
    "Contract",
    "Multiplier",
    "Price currency",
    "Reports stops",
    "Evenkeel ID",
]
_MAX_NOTE_LENGTH = 10_000
# A spreadsheet runs a cell that starts with one of these. The apostrophe that prevents it is escaped too.
_FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n", "'")
_KIND_BY_CODE = {kind.upper(): kind for kind in InstrumentKind}
_TAG_BY_CODE = {tag.upper(): tag for tag in TradeTag}


def _escape_text(text: str | None) -> str:
    return f"'{text}" if text and text.lstrip(" ").startswith(_FORMULA_PREFIXES) else text or ""


def _format_number(value: Decimal | None) -> str:
    return "" if value is None else f"{value:.20f}".rstrip("0").rstrip(".")


def _format_row(trip: RoundTrip, zone: ZoneInfo) -> list[str]:
    def format_time(instant: datetime | None) -> str:
        if instant is None:
            return ""
        local_time = instant.astimezone(zone)
        return local_time.isoformat(" ") if trip.has_time_of_day else local_time.date().isoformat()

    instrument = trip.instrument
    return [
        _escape_text(instrument.symbol),
        trip.side,
        *map(_format_number, (trip.qty, trip.entry, trip.exit)),
        *map(format_time, (trip.opened_at, trip.closed_at)),
        *map(_format_number, (trip.fees, trip.pnl)),
        _escape_text(instrument.currency),
        *map(_format_number, (trip.stop, trip.target)),
        *map(_escape_text, (trip.tag, trip.note, trip.account)),
        _format_number(trip.open_qty),
        instrument.kind,
        "inverse" if instrument.is_inverse else "lots" if instrument.is_qty_in_lots else "",
        _format_number(instrument.multiplier),
        _escape_text(instrument.price_currency),
        "yes" if trip.reports_stops else "no",
        trip.key,
    ]


def format_trades(trips: Iterable[RoundTrip], zone: ZoneInfo) -> str:
    """Return the CSV text of `trips`, with times in `zone`. The byte order mark tells Excel the encoding."""
    stream = io.StringIO()
    writer = csv.writer(stream)
    writer.writerow(_HEADER)
    writer.writerows(_format_row(trip, zone) for trip in trips)
    return "\ufeff" + stream.getvalue()


def _unescape_texts(texts: Column) -> Column:
    return map_columns(lambda text: text.removeprefix("'"), texts)


def _read_instruments(table: Table) -> Column:
    instruments = build_instruments(
        table,
        _unescape_texts(table.read_text("Symbol")),
        map_columns(_KIND_BY_CODE.get, table.read_codes("Kind")),
        table.read_codes("Currency"),
        table.read_numbers("multiplier", "Multiplier", default=ONE),
        table.read_codes("Price currency"),
    )
    return map_columns(
        lambda instrument, code: replace(
            instrument, is_inverse=code == "INVERSE", is_qty_in_lots=code == "LOTS"
        ),
        instruments,
        table.read_codes("Contract"),
    )


def _parse_trades(source: Source) -> None:
    table = source.open_table()
    is_open = table.read_text("Closed at") == ""
    exit_texts = table.read_text("Exit price")
    exits = table.parse_numbers("exit price", choose_values(is_open & (exit_texts == ""), "0", exit_texts))
    quantities = table.read_numbers("quantity", "Quantity")
    open_quantities = table.read_numbers("open quantity", "Open quantity", default=ZERO)
    table.reject_rows(
        (open_quantities < ZERO) | (open_quantities > quantities), "the open quantity is out of range"
    )
    columns = RoundTripColumns(
        _read_instruments(table),
        parse_signs(table, table.read_text("Side")),
        quantities,
        table.read_numbers("entry price", "Entry price"),
        exits,
        *table.read_period(table.find_column("Opened at"), table.find_column("Closed at")),
        fees=table.read_numbers("fee", "Fees", default=ZERO),
        pnls=table.parse_numbers("P&L", choose_values(is_open, "0", table.read_text("Net P&L"))),
        ids=table.read_text("Evenkeel ID"),
        accounts=_unescape_texts(table.read_text("Account")),
        stops=table.read_numbers("stop", "Stop", default=ZERO),
        targets=table.read_numbers("target", "Target", default=ZERO),
        is_pnl_stated=False,
    )
    trips = add_round_trips(table, columns)
    notes, tags = _unescape_texts(table.read_long_text("Note")), table.read_codes("Tag")
    reports_stops = table.read_codes("Reports stops") != "NO"
    for trip, index in zip(trips, table.list_active_indexes(), strict=True):
        trip.tag, trip.note = _TAG_BY_CODE.get(tags[index]), notes[index][:_MAX_NOTE_LENGTH] or None
        trip.reports_stops = bool(reports_stops[index])
        if is_open[index] and exit_texts[index]:
            trip.exit, trip.open_qty = exits[index], open_quantities[index]


FORMATS = [FileFormat(FORMAT_ID, "Evenkeel export", "other", ["Evenkeel ID,Symbol,Net P&L"], _parse_trades)]
