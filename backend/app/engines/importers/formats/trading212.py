"""Trading 212 history."""

import re
from datetime import UTC

from app.engines.importers.actions import parse_effects, parse_signs, skip_other_activity
from app.engines.importers.columns import Column, Mask, choose_values, divide_columns, match_column
from app.engines.importers.instruments import build_instruments
from app.engines.importers.records import FillColumns, add_fills, build_split
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.table import Table, Times
from app.engines.positions.types import ONE, ZERO, InstrumentKind

_FEE_NAMES = (
    "Currency conversion fee",
    "Stamp duty",
    "Stamp duty reserve tax",
    "French transaction tax",
    "Finra fee",
    "Transaction fee",
)


def _read_currencies(table: Table, name: str) -> Column:
    """Return the currency of a column: "Currency (Total)" holds it, or the older name "Total (GBP)"."""
    index = table.find_column(name)
    match = None if index is None else re.search(r"\((\w{3})\)", table.header[index])
    return table.fill_column(match[1].upper()) if match else table.read_codes(f"Currency ({name})")


def _take_splits(table: Table, mask: Mask, symbols: Column, times: Times, quantities: Column) -> None:
    """A split is a pair of rows: the shares before it and the shares after it."""
    is_after = table.match_text("open", "Action")
    indexes = table.list_active_indexes(mask)
    old_quantities = {(symbols[i], times.labels[i][:10]): quantities[i] for i in indexes if not is_after[i]}
    for index in indexes:
        symbol, label = symbols[index], times.labels[index]
        if (
            is_after[index]
            and quantities[index]
            and (old_quantity := old_quantities.get((symbol, label[:10])))
        ):
            split = build_split(
                symbol, "", times.instants[index], label, ONE, quantities[index] - old_quantity
            )
            table.result.activity.splits.append(split)
    table.consume_rows(mask)


def _parse_history(source: Source) -> None:
    table = source.open_table()
    actions, symbols = table.read_text("Action"), table.read_codes("Ticker")
    is_split = match_column(actions, "^Stock split")
    is_trade = match_column(actions, r"\b(buy|sell)$")
    skip_other_activity(table, ~(is_trade | is_split), actions, table.read_text("Price / share"))
    times, quantities = (
        table.read_times("Time", zone=UTC),
        abs(table.read_numbers("quantity", "No. of shares")),
    )
    _take_splits(table, is_split, symbols, times, quantities)

    signs, prices = parse_signs(table, actions), table.read_numbers("price", "Price / share")
    currencies, price_currencies = _read_currencies(table, "Total"), _read_currencies(table, "Price / share")
    rates = table.read_numbers("exchange rate", "Exchange rate", default=ONE)
    fees = table.fill_column(ZERO)
    for name in filter(table.has_column, _FEE_NAMES):
        amounts, fee_currencies = (
            abs(table.read_numbers("fee", name, default=ZERO)),
            _read_currencies(table, name),
        )
        is_foreign = (fee_currencies == price_currencies) & (fee_currencies != currencies)
        fees = fees + choose_values(is_foreign, divide_columns(amounts, rates, ZERO), amounts)
    # The rate is taken from the total, so that P&L equals the cash paid and received.
    values = abs(table.read_numbers("total", "Total")) - signs * fees
    kinds = table.fill_column(InstrumentKind.EQUITY)
    columns = FillColumns(
        build_instruments(table, symbols, kinds, currencies, price_currencies=price_currencies),
        times,
        signs * quantities,
        prices,
        fees=fees,
        effects=parse_effects(actions, is_sale_closing=True),
        ids=table.read_text("ID"),
        price_rates=divide_columns(values, quantities * prices, ONE),
    )
    add_fills(table, columns, is_newest_first=False)


FORMATS = [
    FileFormat(
        "trading212", "Trading 212 history", "trading212", ["Action,Ticker,No. of shares"], _parse_history
    )
]
