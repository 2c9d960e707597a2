"""Coinbase transaction history and Coinbase Pro fills."""

import re
from dataclasses import replace
from datetime import UTC

from app.engines.importers.actions import read_signed_quantities, skip_other_activity
from app.engines.importers.columns import Column, choose_values, divide_columns, extract_column, match_column
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.spot import SpotColumns, add_spot_fills, parse_pairs
from app.engines.importers.table import Table
from app.engines.positions.types import ZERO

_PREFIXED_SUBTOTAL = re.compile(r"\s*[a-z]{3} subtotal\s*", re.IGNORECASE)
_CONVERSION = r"Converted \S+ \S+ to "


def _add_conversion_purchases(table: Table, columns: SpotColumns, currencies: Column, values: Column) -> None:
    """Add the asset that each active row receives, which only its note names."""
    notes = table.read_codes("Notes")
    quantities = table.parse_numbers("quantity received", extract_column(notes, _CONVERSION + r"(\S+)"))
    purchases = replace(
        columns,
        pairs=parse_pairs(table, extract_column(notes, _CONVERSION + r"\S+ (\w+)") + "/" + currencies),
        signed_quantities=quantities,
        prices=divide_columns(values, quantities, ZERO),
        fee_amounts=table.fill_column(ZERO),
        ids=None,
    )
    add_spot_fills(table, purchases, is_newest_first=True)


def _parse_transactions(source: Source) -> None:
    table = source.open_table()
    actions = table.read_text("Transaction Type")
    is_conversion = match_column(actions, "^Convert$")
    is_trade = match_column(actions, r"\b(Buy|Sell)$") | is_conversion
    skip_other_activity(table, ~is_trade, actions, table.fill_column(""))
    # The oldest layout names the currency in its columns, as in "EUR Subtotal".
    prefix = next(
        (name.strip()[:3].upper() for name in table.header if _PREFIXED_SUBTOTAL.fullmatch(name)), ""
    )
    currencies = (
        table.fill_column(prefix) if prefix else table.read_codes("Price Currency", "Spot Price Currency")
    )
    quantities = read_signed_quantities(
        table, choose_values(is_conversion, "Sell", actions), "Quantity Transacted"
    )
    # The quoted price leaves out the spread, so the price paid comes from the subtotal.
    values = abs(table.read_numbers("subtotal", f"{prefix} Subtotal"))
    columns = SpotColumns(
        parse_pairs(table, table.read_codes("Asset") + "/" + currencies),
        table.read_times("Timestamp", zone=UTC),
        quantities,
        abs(divide_columns(values, quantities, ZERO)),
        choose_values(
            is_conversion,
            ZERO,
            abs(table.read_numbers("fee", "Fees and/or Spread", f"{prefix} Fees", default=ZERO)),
        ),
        fee_assets=table.fill_column(""),
        ids=table.read_text("ID"),
    )
    add_spot_fills(table, columns, is_newest_first=True)
    with table.restrict_rows(is_conversion):
        _add_conversion_purchases(table, columns, currencies, values)


def _parse_fills(source: Source) -> None:
    table = source.open_table()
    columns = SpotColumns(
        parse_pairs(table, table.read_codes("product")),
        table.read_times("created at", zone=UTC),
        read_signed_quantities(table, table.read_text("side"), "size"),
        table.read_numbers("price", "price"),
        table.read_numbers("fee", "fee", default=ZERO),
        fee_assets=table.fill_column(""),
        # Trade ids are counted per product.
        ids=table.read_codes("product") + ":" + table.read_text("trade id"),
    )
    add_spot_fills(table, columns, is_newest_first=False)


FORMATS = [
    FileFormat(
        "coinbase_transactions",
        "Coinbase transactions",
        "coinbase",
        ["Timestamp,Transaction Type,Asset,Quantity Transacted"],
        _parse_transactions,
    ),
    FileFormat(
        "coinbase_fills",
        "Coinbase Pro fills",
        "coinbase",
        ["trade id,product,side,created at,size"],
        _parse_fills,
    ),
]
