"""Bybit transaction log, which mixes spot fills, contract fills, funding and transfers."""

from collections import defaultdict
from datetime import UTC

from app.engines.importers.actions import read_signed_quantities, skip_other_activity
from app.engines.importers.columns import Column, Mask, choose_values, map_columns, match_column
from app.engines.importers.formats.bybit import build_contracts
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.spot import SpotColumns, add_spot_fills, parse_pairs
from app.engines.importers.table import Table, Times
from app.engines.positions.types import ZERO, Funding, PositionEffect


def _take_fundings(table: Table, mask: Mask, symbols: Column, times: Times) -> None:
    costs = -table.read_numbers("funding", "Funding", default=ZERO)
    for index in table.list_active_indexes(mask):
        key = f"funding|{symbols[index]}|{times.labels[index]}|{costs[index].normalize()}"
        table.result.activity.fundings.append(
            Funding(key, symbols[index], times.instants[index], costs[index])
        )
    table.consume_rows(mask)


def _match_spot_rows(table: Table, fill_groups: Column) -> Mask:
    """A spot fill is two rows of one symbol, time and price: one per asset."""
    assets = table.read_codes("Currency")
    assets_by_group = defaultdict(set)
    for index in table.list_active_indexes():
        assets_by_group[fill_groups[index]].add(assets[index])
    return map_columns(lambda group: len(assets_by_group[group]) > 1, fill_groups).astype(bool)


def _add_spot_fills(table: Table, columns: SpotColumns, fill_groups: Column) -> None:
    """Add a fill per row of the base asset. The fee of a sale is on the row of the quote asset."""
    is_quote_row = columns.fee_assets == columns.pairs.quotes
    quote_fees = defaultdict(list)
    for index in table.list_active_indexes(is_quote_row):
        quote_fees[fill_groups[index]].append(columns.fee_amounts[index])
    table.consume_rows(is_quote_row)
    for index in reversed(table.list_active_indexes()):
        fees = quote_fees[fill_groups[index]]
        if fees and (fee := fees.pop()):
            columns.fee_amounts[index], columns.fee_assets[index] = fee, ""
    add_spot_fills(table, columns, is_newest_first=True)


def _parse_log(source: Source) -> None:
    table = source.open_table()
    types, symbols = table.read_codes("Type"), table.read_codes("Contract")
    is_funding = types == "SETTLEMENT"
    is_trade = match_column(types, "^(TRADE|LIQUIDATION|ADL|DELIVERY)$")
    skip_other_activity(table, ~is_trade & ~is_funding, types, table.fill_column(""))
    times = table.read_times("Time", zone=UTC)
    _take_fundings(table, is_funding, symbols, times)

    quantities = read_signed_quantities(table, table.read_text("Direction"), "Quantity")
    prices, fees = (
        table.read_numbers("price", "Filled Price"),
        -table.read_numbers("fee", "Fee Paid", default=ZERO),
    )
    fill_groups = symbols + times.labels + table.read_text("Filled Price") + table.read_text("Direction")
    is_spot = _match_spot_rows(table, fill_groups)
    with table.restrict_rows(is_spot):
        pairs, assets = parse_pairs(table, symbols, separator=""), table.read_codes("Currency")
        _add_spot_fills(table, SpotColumns(pairs, times, quantities, prices, fees, assets), fill_groups)
    table.consume_rows(is_spot)
    is_close = table.match_text("^CLOSE$", "Action")
    effects = choose_values(is_close, PositionEffect.CLOSE_OR_FLIP, PositionEffect.UNKNOWN)
    columns = FillColumns(build_contracts(table, symbols), times, quantities, prices, fees, effects)
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(
        "bybit_log",
        "Bybit transaction log",
        "bybit",
        ["Contract,Filled Price,Fee Paid,Wallet Balance"],
        _parse_log,
    )
]
