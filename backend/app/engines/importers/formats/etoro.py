"""eToro account statement, sheet Closed Positions."""

from datetime import UTC

from app.engines.importers.actions import parse_signs
from app.engines.importers.columns import Column, extract_column, map_columns
from app.engines.importers.instruments import MAX_SYMBOL_LENGTH, build_instruments
from app.engines.importers.pairs import find_forex_quote
from app.engines.importers.records import RoundTripColumns, add_round_trips
from app.engines.importers.source import FileFormat, Source, find_section_end
from app.engines.importers.table import Table
from app.engines.importers.types import DateOrder
from app.engines.positions.types import ZERO, InstrumentKind


def _read_tickers(source: Source) -> dict[str, str]:
    """Return tickers such as "NKE/USD" by position id. Only the sheet Account Activity holds them."""
    header = source.find_header("Details", "Position ID")
    if header is None:
        return {}
    table = source.open_side_table(header)
    is_position = table.match_text(r"^[\w.-]+/\w{3}$", "Details")
    return dict(
        zip(
            table.read_text("Position ID")[is_position], table.read_codes("Details")[is_position], strict=True
        )
    )


def _build_instruments(source: Source, table: Table) -> Column:
    tickers = _read_tickers(source)
    names = extract_column(table.read_codes("Action"), "(?:BUY |SELL )?(.*)")
    pairs = map_columns(tickers.get, table.read_text("Position ID"), names)
    symbols = map_columns(
        lambda pair: pair if find_forex_quote(pair) else pair.split("/")[0][:MAX_SYMBOL_LENGTH], pairs
    )
    kinds = map_columns(
        lambda text: {"CFD": InstrumentKind.CFD, "CRYPTO": InstrumentKind.CRYPTO_SPOT}.get(
            text, InstrumentKind.EQUITY
        ),
        table.read_codes("Type"),
    )
    price_currencies = extract_column(pairs, r"/(\w{3})$")
    return build_instruments(
        table, symbols, kinds, table.fill_column("USD"), price_currencies=price_currencies
    )


def _parse_closed_positions(source: Source) -> None:
    table = source.open_table(end_index=find_section_end(source.header))
    sides = extract_column(table.read_text("Long / Short", "Action"), r"(\S*)")
    # Profit includes the spread, and leaves out overnight fees and dividends.
    carry = table.sum_numbers("fee", "Rollover Fees and Dividends", "Overnight Fees and Dividends")
    columns = RoundTripColumns(
        _build_instruments(source, table),
        parse_signs(table, sides),
        table.read_numbers("quantity", "Units", "Units / Contracts"),
        table.read_numbers("entry price", "Open Rate"),
        table.read_numbers("exit price", "Close Rate"),
        *table.read_period(table.find_column("Open Date"), table.find_column("Close Date"), UTC),
        fees=-carry,
        pnls=table.read_numbers("profit", "Profit(USD)", "Profit") + carry,
        ids=table.read_text("Position ID"),
        stops=table.read_numbers("stop", "Stop loss rate", "Stop lose rate", default=ZERO),
        targets=table.read_numbers("target", "Take profit rate", default=ZERO),
    )
    add_round_trips(table, columns)


FORMATS = [
    FileFormat(
        "etoro",
        "eToro statement",
        "etoro",
        ["Action,Open Rate,Close Rate,Leverage"],
        _parse_closed_positions,
        DateOrder.DAY_FIRST,
    )
]
