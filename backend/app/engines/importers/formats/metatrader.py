"""MetaTrader 4 statements and MetaTrader 5 history reports. Names are translated, so columns go by index."""

import re
from dataclasses import dataclass, replace

from app.engines.importers.actions import parse_signs
from app.engines.importers.columns import Column, choose_values, extract_column, match_column, normalize_name
from app.engines.importers.instruments import build_lot_instruments
from app.engines.importers.records import RoundTripColumns, add_round_trips
from app.engines.importers.source import FileFormat, Header, Source, find_section_end, iterate_headers
from app.engines.importers.table import Table
from app.engines.importers.types import SkipReason
from app.engines.positions.types import ZERO

_STOP_INDEX = 6
_CURRENCY = re.compile(r"Currency: ([A-Z]{3})\b|\(([A-Z]{3}),", re.IGNORECASE)


@dataclass(frozen=True)
class _Layout:
    ticket: int
    opening_time: int
    symbol: int
    side: int
    volume: int
    closing_time: int | None
    costs: tuple[int, ...]
    profit: int


_MT4 = _Layout(
    ticket=0, opening_time=1, symbol=4, side=2, volume=3, closing_time=8, costs=(10, 11, 12), profit=13
)
_MT5 = _Layout(
    ticket=1, opening_time=0, symbol=2, side=3, volume=4, closing_time=8, costs=(10, 11), profit=12
)
_MT5_OPEN = replace(_MT5, closing_time=None, costs=(9,), profit=10)


def _count_columns(header: list[str]) -> int:
    """Return the width of a header of positions, which repeats its price column, or 0 for another row."""
    names = [name.replace(" ", "").lower() for name in header]
    if names[_STOP_INDEX : _STOP_INDEX + 2] != ["s/l", "t/p"] or names[9:10] != [names[5]]:
        return 0
    return max(index for index, name in enumerate(names) if name) + 1


def _is_open_positions_header(source: Source, header: Header) -> bool:
    """Tell the open positions of MetaTrader 5 from its orders: only positions have a swap."""
    names, closed_names = (list(map(normalize_name, row.cells)) for row in (header, source.header))
    return names[:8] == closed_names[:8] and names[9:10] == [closed_names[11]]


def _parse_positions(source: Source, header: Header, layout: _Layout) -> None:
    table = source.open_table(header, find_section_end(header))
    sides = table.read_column(layout.side)
    # Totals and order comments have no ticket or no time.
    has_ticket = match_column(table.read_column(layout.ticket), r"^\d+$")
    table.ignore_rows(~(has_ticket & match_column(table.read_column(layout.opening_time), r"\d.*:")))
    table.skip_rows(match_column(sides, "balance|credit"), SkipReason.TRANSFER)
    table.skip_rows(match_column(sides, "limit|stop"), SkipReason.NOT_FILLED)
    # A partly closed volume reads "0.09 / 0.1", and the second leg of a close-by has none.
    volumes = table.parse_numbers("volume", extract_column(table.read_column(layout.volume), r"([^/]*)"))
    table.skip_rows(volumes == ZERO, SkipReason.REPEATS_FILL)

    fees = -sum((_read_number(table, "fee", index) for index in layout.costs), table.fill_column(ZERO))
    match = _CURRENCY.search(source.read_title())
    currency = (match[1] or match[2]).upper() if match else None
    is_open = table.read_column(layout.closing_time) == ""
    columns = RoundTripColumns(
        build_lot_instruments(table, table.read_column(layout.symbol), currency),
        parse_signs(table, sides),
        volumes,
        table.parse_numbers("entry price", table.read_column(5)),
        table.parse_numbers("exit price", choose_values(is_open, "0", table.read_column(9))),
        *table.read_period(layout.opening_time, layout.closing_time),
        fees=fees,
        pnls=table.parse_numbers("profit", choose_values(is_open, "0", table.read_column(layout.profit)))
        - fees,
        ids=table.read_column(layout.ticket),
        stops=_read_number(table, "stop", _STOP_INDEX),
        targets=_read_number(table, "target", _STOP_INDEX + 1),
    )
    add_round_trips(table, columns)


def _read_number(table: Table, label: str, index: int) -> Column:
    return table.parse_numbers(label, table.read_column(index), ZERO)


def _parse_mt4(source: Source) -> None:
    for header in iterate_headers(source.sheets):
        if _count_columns(header.cells) == _MT4.profit + 1:
            _parse_positions(source, header, _MT4)


def _parse_mt5(source: Source) -> None:
    _parse_positions(source, source.header, _MT5)
    for header in iterate_headers(source.sheets):
        if _is_open_positions_header(source, header):
            _parse_positions(source, header, _MT5_OPEN)


FORMATS = [
    FileFormat(
        "mt4_html",
        "MetaTrader 4 statement",
        "metatrader",
        [],
        _parse_mt4,
        match_shape=lambda header: _count_columns(header) == _MT4.profit + 1,
    ),
    FileFormat(
        "mt5_html",
        "MetaTrader 5 report",
        "metatrader",
        [],
        _parse_mt5,
        match_shape=lambda header: _count_columns(header) == _MT5.profit + 1,
    ),
]
