"""Binance spot and USD-margined futures trade history."""

from itertools import accumulate

from app.engines.importers.actions import parse_signs, read_signed_quantities
from app.engines.importers.amounts import convert_fees
from app.engines.importers.columns import (
    Column,
    build_column,
    choose_values,
    extract_column,
    map_columns,
    match_column,
)
from app.engines.importers.errors import WrongExportError
from app.engines.importers.instruments import build_instruments
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.spot import Pairs, SpotColumns, add_spot_fills, parse_amounts, parse_pairs
from app.engines.importers.table import Table
from app.engines.importers.types import DateOrder, SkipReason
from app.engines.positions.types import ZERO, InstrumentKind, PositionEffect, Side

_TIME_NAMES = ("Date", "Time", "Tiempo")
_HEDGE_SIDES = {"LONG": Side.LONG, "SHORT": Side.SHORT}


def _read_fees(table: Table, pairs: Pairs) -> tuple[Column, Column]:
    amounts, assets = parse_amounts(table, "fee", table.read_text("Fee", "Tarifa"), pairs)
    return amounts, table.read_codes("Fee Coin") if table.has_column("Fee Coin") else assets


def _parse_spot(source: Source) -> None:
    table = source.open_table()
    pairs = parse_pairs(table, table.read_codes("Pair", "Market", "Par"), separator="")
    # "Amount" is the quantity only in the older layout, which has no "Executed".
    quantities, _ = parse_amounts(
        table, "quantity", table.read_text("Executed", "Ejecutado", "Amount"), pairs
    )
    columns = SpotColumns(
        pairs,
        table.read_times(*_TIME_NAMES),
        parse_signs(table, table.read_text("Side", "Lado", "Type")) * abs(quantities),
        table.read_numbers("price", "Price", "Precio"),
        *_read_fees(table, pairs),
    )
    add_spot_fills(table, columns, is_newest_first=True)


def _parse_spot_orders(source: Source) -> None:
    """Each order is followed by a header and its fills, which are indented by one cell."""
    table = source.open_table()
    is_order = table.read_column(0) != ""
    table.ignore_rows(~is_order & ~match_column(table.read_column(1), r"\d"))
    table.skip_rows(is_order & ~table.match_text("[1-9]", "Filled"), SkipReason.NOT_FILLED)
    table.skip_rows(is_order, SkipReason.REPEATS_FILL)

    def read_order_codes(name: str) -> Column:
        codes = choose_values(is_order, table.read_codes(name), "")
        return build_column(list(accumulate(codes, lambda last, code: code or last)))

    pairs = parse_pairs(table, read_order_codes("Pair"), separator="")
    columns = SpotColumns(
        pairs,
        table.parse_times(table.read_column(1), table.find_header_zone(0)),
        parse_signs(table, read_order_codes("Type")) * table.parse_numbers("quantity", table.read_column(3)),
        table.parse_numbers("price", table.read_column(2)),
        *parse_amounts(table, "fee", table.read_column(5), pairs),
    )
    add_spot_fills(table, columns, is_newest_first=True)


def _parse_futures(source: Source) -> None:
    table = source.open_table()
    symbols = table.read_codes("Symbol")
    if match_column(symbols, r"USD[_ ](PERP|CM|\d)").any():
        raise WrongExportError(
            "Coin-margined Binance files do not state contract sizes."
            " Connect Binance with a read-only key instead."
        )
    pairs = parse_pairs(table, extract_column(symbols, r"([^_ ]*)"), separator="")
    fees = convert_fees(*_read_fees(table, pairs), pairs.quotes, rates=table.fill_column(ZERO))
    pnls, _ = parse_amounts(table, "realised profit", table.read_text("Realized Profit"), pairs)
    source.result.is_stated_pnl_before_fees = True
    columns = FillColumns(
        build_instruments(table, symbols, table.fill_column(InstrumentKind.PERPETUAL), pairs.quotes),
        table.read_times(*_TIME_NAMES),
        read_signed_quantities(table, table.read_text("Side"), "Quantity"),
        table.read_numbers("price", "Price"),
        fees=fees.fees,
        effects=choose_values(pnls == ZERO, PositionEffect.UNKNOWN, PositionEffect.CLOSE_OR_FLIP),
        # Trade ids are counted per symbol.
        ids=choose_values(table.read_text("Trade ID") == "", "", symbols + ":" + table.read_text("Trade ID")),
        hedge_sides=map_columns(_HEDGE_SIDES.get, table.read_codes("Position Side")),
        unpriced_fees=fees.unpriced_fees,
        stated_pnls=pnls,
    )
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(format_id, name, "binance", signatures, parse, DateOrder.YEAR_FIRST)
    for format_id, name, signatures, parse in (
        (
            "binance_futures",
            "Binance futures trades",
            ["Symbol,Side,Price,Quantity,Amount,Realized Profit"],
            _parse_futures,
        ),
        (
            "binance_spot",
            "Binance spot trades",
            [
                "Pair,Side,Price,Executed,Fee",
                "Par,Lado,Precio,Ejecutado",
                "Market,Type,Price,Amount,Fee Coin",
            ],
            _parse_spot,
        ),
        (
            "binance_spot_orders",
            "Binance spot orders",
            ["Pair,Type,AvgTrading Price,Filled"],
            _parse_spot_orders,
        ),
    )
]
