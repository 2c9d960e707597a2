"""Webull order history, of shares or of options."""

import re
from decimal import Decimal

from app.engines.importers.actions import parse_effects, parse_signs
from app.engines.importers.columns import choose_values, map_columns
from app.engines.importers.instruments import build_instruments
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.types import DateOrder, SkipReason
from app.engines.positions.types import ZERO, InstrumentKind

_SPELLED_OPTION = re.compile(r"(\w+) (\d\d)/(\d\d)/20(\d\d) .*\b([CP])(?:ALL|UT) \$(\d+(?:\.\d+)?)")


def _normalize_symbol(symbol: str) -> str:
    """Spell an option as OCC does, since one file uses both spellings."""
    if match := _SPELLED_OPTION.fullmatch(symbol):
        root, month, day, year, right, strike = match.groups()
        return f"{root}{year}{month}{day}{right}{int(Decimal(strike) * 1000):08}"
    return symbol


def _parse_orders(source: Source) -> None:
    table = source.open_table()
    # A cancelled order may be partly filled, so the status does not decide.
    quantities = abs(table.read_numbers("quantity", "Filled", default=ZERO))
    table.skip_rows(quantities == ZERO, SkipReason.NOT_FILLED)
    sides = table.read_text("Side")
    symbols = map_columns(_normalize_symbol, table.read_codes("Symbol"))
    instruments = build_instruments(table, symbols, currencies=table.fill_column("USD"))
    # An option is written with a plain "Sell", and a share is shorted with "Short".
    is_share = map_columns(lambda instrument: instrument.kind is InstrumentKind.EQUITY, instruments)
    columns = FillColumns(
        instruments,
        table.read_times("Filled Time"),
        parse_signs(table, sides) * quantities,
        table.read_numbers("price", "Avg Price"),
        effects=choose_values(
            is_share.astype(bool), parse_effects(sides, is_sale_closing=True), parse_effects(sides)
        ),
    )
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(
        "webull",
        "Webull orders",
        "webull",
        ["Symbol,Side,Filled,Avg Price,Filled Time,Total Qty"],
        _parse_orders,
        DateOrder.MONTH_FIRST,
    )
]
