"""cTrader closed positions. The account's currency is part of a column name, as in "Net AUD"."""

import re

from app.engines.importers.actions import parse_signs
from app.engines.importers.errors import WrongExportError
from app.engines.importers.instruments import build_lot_instruments
from app.engines.importers.records import RoundTripColumns, add_round_trips
from app.engines.importers.source import FileFormat, Source, find_section_end
from app.engines.importers.types import DateOrder

_NET_NAME = re.compile(r"\s*net[ _(]*([a-z]{3}|\$)\)?\s*", re.IGNORECASE)


def _parse_deals(source: Source) -> None:
    net_column = next(filter(None, map(_NET_NAME.fullmatch, source.header.cells)), None)
    if net_column is None:
        raise WrongExportError("This cTrader export has no Net column. Add it to History and export again.")
    table = source.open_table(end_index=find_section_end(source.header))
    symbols, sides = table.read_text("Symbol"), table.read_text("Opening direction")
    table.ignore_rows((symbols == "") & (sides == ""))
    columns = RoundTripColumns(
        build_lot_instruments(table, symbols, net_column[1].upper().replace("$", "USD")),
        parse_signs(table, sides),
        table.read_numbers("quantity", "Closing quantity"),
        table.read_numbers("entry price", "Entry price"),
        table.read_numbers("exit price", "Closing price"),
        *table.read_period(table.find_column("Opening time"), table.find_column("Closing time")),
        fees=-table.sum_numbers("fee", "Swap", "Commission", "Commissions"),
        pnls=table.read_numbers("net profit", net_column[0]),
        ids=table.read_text("Order ID", "ID"),
    )
    add_round_trips(table, columns)


FORMATS = [
    FileFormat(
        "ctrader",
        "cTrader history",
        "ctrader",
        ["Symbol,Opening direction,Closing price"],
        _parse_deals,
        DateOrder.DAY_FIRST,
    )
]
