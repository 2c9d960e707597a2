"""DEGIRO transactions. The column names are translated, but their order is the same in every language."""

import re

from app.engines.importers.columns import divide_columns, normalize_name
from app.engines.importers.instruments import build_instruments
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.types import DateOrder
from app.engines.positions.types import ONE, InstrumentKind

_DATE, _TIME, _ISIN, _QUANTITY, _PRICE, _PRICE_CURRENCY, _VALUE = 0, 1, 3, 6, 7, 8, 11
# The newer layout names the account's currency in the header. The older one has a column for it.
_NEWER_TOTAL, _OLDER_TOTAL, _OLDER_CURRENCY = 15, 16, 17


def _find_first_column(header: list[str]) -> int:
    return list(map(normalize_name, header)).index("isin") - _ISIN


def _match_header(header: list[str]) -> bool:
    if len(header) <= _OLDER_TOTAL or "isin" not in map(normalize_name, header):
        return False
    names = header[max(_find_first_column(header), 0) :]
    return len(names) > _OLDER_TOTAL and bool(names[_PRICE] and names[_VALUE]) and not names[_PRICE_CURRENCY]


def _parse_transactions(source: Source) -> None:
    table = source.open_table()
    offset = _find_first_column(table.header)
    quantities = table.parse_numbers("quantity", table.read_column(offset + _QUANTITY))
    prices = table.parse_numbers("price", table.read_column(offset + _PRICE))
    values = table.parse_numbers("value", table.read_column(offset + _VALUE))
    if table.header[offset + _VALUE + 1].strip():
        total_index = _NEWER_TOTAL
        match = re.search(r"\b([A-Z]{3})\s*$", table.header[offset + _VALUE].upper())
        currencies = table.fill_column(match[1] if match else "")
    else:
        total_index, currencies = _OLDER_TOTAL, table.read_column(offset + _OLDER_CURRENCY)
    totals = table.parse_numbers("total", table.read_column(offset + total_index))
    instruments = build_instruments(
        table,
        table.read_codes("ISIN"),
        table.fill_column(InstrumentKind.EQUITY),
        currencies,
        price_currencies=table.read_column(offset + _PRICE_CURRENCY),
    )
    columns = FillColumns(
        instruments,
        table.parse_times(table.join_text(offset + _DATE, offset + _TIME)),
        quantities,
        prices,
        fees=values - totals,
        # The rate is taken from the value, so that it also covers prices in pence.
        price_rates=abs(divide_columns(values, quantities * prices, ONE)),
    )
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(
        "degiro", "DEGIRO transactions", "degiro", [], _parse_transactions, DateOrder.DAY_FIRST, _match_header
    )
]
