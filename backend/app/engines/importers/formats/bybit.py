"""Bybit closed positions and spot trades."""

from dataclasses import replace
from datetime import UTC

from app.engines.importers.actions import parse_signs
from app.engines.importers.amounts import compute_gross_pnls
from app.engines.importers.columns import Column, choose_values, map_columns
from app.engines.importers.instruments import build_instruments
from app.engines.importers.pairs import split_pair
from app.engines.importers.records import RoundTripColumns, add_round_trips
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.spot import SpotColumns, add_spot_fills, parse_amounts, parse_pairs
from app.engines.importers.table import Table
from app.engines.positions.types import ONE, ZERO, Instrument, InstrumentKind


def _settle_contract(instrument: Instrument) -> Instrument:
    """A contract quoted in USD is inverse, and one named "BTCPERP" settles in USDC."""
    pair = split_pair(instrument.symbol.partition("-")[0])
    if pair is None:
        return instrument
    if pair[1] == "USD":
        return replace(instrument, currency=pair[0], price_currency="USD", is_inverse=True)
    return replace(instrument, currency=pair[1])


def build_contracts(table: Table, symbols: Column) -> Column:
    instruments = build_instruments(
        table, symbols, table.fill_column(InstrumentKind.PERPETUAL), table.fill_column("USDC")
    )
    return map_columns(_settle_contract, instruments)


def _parse_closed_positions(source: Source) -> None:
    table = source.open_table()
    columns = RoundTripColumns(
        build_contracts(table, table.read_codes("Market")),
        parse_signs(table, table.read_text("Direction")),
        table.read_numbers("quantity", "Quantity"),
        table.read_numbers("entry price", "avgEntryPrice"),
        table.read_numbers("exit price", "avgExitPrice"),
        *table.read_period(table.find_column("Open Time"), table.find_column("Close Time")),
        fees=table.sum_numbers("fee", "Opening Fee", "Closing Fee", "Funding Fee"),
        pnls=table.read_numbers("P&L", "Realized P&L"),
    )
    add_round_trips(table, columns)


def _parse_closed_pnl(source: Source) -> None:
    table = source.open_table()
    instruments = build_contracts(table, table.read_codes("Contracts"))
    quantities, pnls = abs(table.read_numbers("quantity", "Qty")), table.read_numbers("P&L", "Closed P&L")
    entries, exits = (
        table.read_numbers("entry price", "Entry Price"),
        table.read_numbers("exit price", "Exit Price"),
    )
    # A plain "Buy" or "Sell" has named either side of the trade, so the P&L decides where it can.
    long_pnls = compute_gross_pnls(instruments, quantities, entries, exits)
    stated_signs = -parse_signs(table, table.read_text("Closing Direction"))
    is_stated = table.match_text("long|short", "Closing Direction") | (long_pnls == ZERO)
    signs = choose_values(
        is_stated, stated_signs, choose_values(abs(pnls - long_pnls) < abs(pnls + long_pnls), ONE, -ONE)
    )
    times = table.read_period(None, table.find_column("Trade Time"))
    columns = RoundTripColumns(
        instruments, signs, quantities, entries, exits, *times, fees=signs * long_pnls - pnls, pnls=pnls
    )
    add_round_trips(table, columns)


def _parse_spot(source: Source) -> None:
    table = source.open_table()
    pairs = parse_pairs(table, table.read_codes("Spot Pairs"), separator="")
    quantities, _ = parse_amounts(table, "quantity", table.read_text("Filled Quantity"), pairs)
    quantities = parse_signs(table, table.read_text("Direction")) * abs(quantities)
    fees, fee_assets = parse_amounts(table, "fee", table.read_text("Fees"), pairs)
    columns = SpotColumns(
        pairs,
        table.read_times("Timestamp", zone=UTC),
        quantities,
        table.read_numbers("price", "Filled Price"),
        fees,
        # A fee without a unit is taken from the asset received.
        choose_values((fee_assets == "") & (quantities > ZERO), pairs.bases, fee_assets),
        ids=table.read_text("Transaction ID"),
    )
    add_spot_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(format_id, name, "bybit", [signature], parse)
    for format_id, name, signature, parse in (
        (
            "bybit_positions",
            "Bybit closed positions",
            "Market,avgEntryPrice,avgExitPrice",
            _parse_closed_positions,
        ),
        ("bybit_closed_pnl", "Bybit closed P&L", "Contracts,Closing Direction,Closed P&L", _parse_closed_pnl),
        ("bybit_spot", "Bybit spot trades", "Spot Pairs,Filled Price,Filled Quantity", _parse_spot),
    )
]
