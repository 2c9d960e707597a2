"""Tradovate's Fills, Orders, Performance and Position History reports."""

from datetime import UTC

from app.engines.importers.actions import parse_signs, read_signed_quantities
from app.engines.importers.columns import Column, choose_values
from app.engines.importers.instruments import build_instruments, derive_multipliers
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.table import Table, Times
from app.engines.importers.types import DateOrder, SkipReason
from app.engines.positions.types import ONE, ZERO, InstrumentKind


def _build_futures(table: Table, values: Column | None = None, unit_values: Column | None = None) -> Column:
    symbols = table.read_codes("Contract", "symbol")
    multipliers = (
        None if values is None or unit_values is None else derive_multipliers(symbols, values, unit_values)
    )
    kinds = table.fill_column(InstrumentKind.FUTURE)
    return build_instruments(table, symbols, kinds, table.read_codes("Currency"), multipliers)


def _parse_fills(source: Source) -> None:
    table = source.open_table()
    # "_timestamp" is in UTC and precedes the local "Timestamp", which has the same normalised name.
    has_utc_column = "_timestamp" in (name.strip().lower() for name in table.header)
    columns = FillColumns(
        _build_futures(table),
        table.read_times("Timestamp", zone=UTC if has_utc_column else None),
        read_signed_quantities(table, table.read_text("B/S"), "Quantity"),
        table.read_numbers("price", "Price"),
        fees=abs(table.sum_numbers("commission", "commission")),
        ids=table.read_text("Fill ID"),
        accounts=table.read_text("Account"),
    )
    add_fills(table, columns)


def _parse_orders(source: Source) -> None:
    table = source.open_table()
    quantities = abs(table.read_numbers("quantity", "Filled Qty", default=ZERO))
    table.skip_rows(quantities == ZERO, SkipReason.NOT_FILLED)
    prices = table.read_numbers("price", "Avg Fill Price", "avgPrice")
    columns = FillColumns(
        _build_futures(
            table, table.read_numbers("value", "Notional Value", default=ZERO), quantities * prices
        ),
        table.read_times("Fill Time"),
        parse_signs(table, table.read_text("B/S")) * quantities,
        prices,
        ids=table.read_text("orderId"),
        accounts=table.read_text("Account"),
    )
    add_fills(table, columns)


def _parse_pairs(source: Source) -> None:
    """Each row matches a buy with a sell, and becomes two fills."""
    table = source.open_table()
    quantities = abs(table.read_numbers("quantity", "qty", "Paired Qty"))
    buy_prices, sell_prices = (
        table.read_numbers("buy price", "buyPrice"),
        table.read_numbers("sell price", "sellPrice"),
    )
    pnls = table.read_numbers("P&L", "pnl", "P/L")
    bought, sold = table.read_period(table.find_column("boughtTimestamp"), table.find_column("soldTimestamp"))
    table.reject_rows((bought.labels == "") | (sold.labels == ""), "the date is empty")
    instruments = _build_futures(table, pnls, (sell_prices - buy_prices) * quantities)
    buy_ids, sell_ids = table.read_text("buyFillId"), table.read_text("sellFillId")
    # Fill ids ascend, so they order a buy and a sell of one second.
    is_long = bought.labels + buy_ids <= sold.labels + sell_ids
    source.result.is_stated_pnl_before_fees = True
    for is_entry in (True, False):
        is_buy = is_long == is_entry
        columns = FillColumns(
            instruments,
            Times(
                choose_values(is_buy, bought.instants, sold.instants),
                choose_values(is_buy, bought.labels, sold.labels),
                bought.has_time_of_day,
            ),
            choose_values(is_buy, ONE, -ONE) * quantities,
            choose_values(is_buy, buy_prices, sell_prices),
            ids=buy_ids + "-" + sell_ids + ("-entry" if is_entry else "-exit"),
            accounts=table.read_text("Account"),
            stated_pnls=None if is_entry else pnls,
        )
        add_fills(table, columns, is_newest_first=False)


FORMATS = [
    FileFormat(format_id, name, "tradovate", [signature], parse, DateOrder.MONTH_FIRST)
    for format_id, name, signature, parse in (
        ("tradovate_performance", "Tradovate performance", "buyFillId,sellFillId,buyPrice", _parse_pairs),
        ("tradovate_fills", "Tradovate fills", "Fill ID,B/S,Contract,Timestamp", _parse_fills),
        ("tradovate_orders", "Tradovate orders", "B/S,Contract,Fill Time,Filled Qty", _parse_orders),
    )
]
