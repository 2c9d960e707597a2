"""TradingView paper trading: order history and balance history."""

import re
from collections import defaultdict

from app.engines.importers.actions import parse_signs, read_signed_quantities
from app.engines.importers.amounts import convert_fees
from app.engines.importers.columns import (
    Column,
    Mask,
    divide_columns,
    extract_column,
    map_columns,
    match_column,
)
from app.engines.importers.instruments import build_instruments, classify_symbol, find_quote_currency
from app.engines.importers.records import FillColumns, RoundTripColumns, add_fills, add_round_trips
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.table import Table, Times
from app.engines.importers.types import SkipReason
from app.engines.positions.types import ZERO, InstrumentKind

# The order history states no currency, so that of an index is taken from its name.
_CURRENCY_BY_INDEX = {
    r"(JP|JPN|JAPAN|NI)225": "JPY",
    r"(GER|DE|DEU|GERMANY|FRA?)[34]0|DAX|(EU|EUSTX|STOXX)50|(ESP?|SPAIN|IBEX)35": "EUR",
    r"UK100|FTSE|UKX": "GBP",
    r"HK(33|50)|HSI$": "HKD",
    r"AUS?200": "AUD",
}
_TICKER = r"(?:.*:)?(.*)"


def _find_currency(symbol: str) -> str:
    currencies = (code for pattern, code in _CURRENCY_BY_INDEX.items() if re.match(pattern, symbol))
    return find_quote_currency(symbol.removesuffix(".P")) or next(currencies, "USD")


def _classify_symbol(symbol: str) -> InstrumentKind:
    if symbol.endswith(".P"):
        return InstrumentKind.PERPETUAL
    kind = classify_symbol(symbol)
    return InstrumentKind.CFD if kind is InstrumentKind.EQUITY and re.search(r"\d\d", symbol) else kind


def _parse_orders(source: Source) -> None:
    table = source.open_table()
    table.skip_rows(table.match_text("Cancel|Reject|Working|Inactive", "Status"), SkipReason.NOT_FILLED)
    symbols = extract_column(table.read_codes("Symbol"), _TICKER)
    currencies = map_columns(_find_currency, symbols)
    instruments = build_instruments(table, symbols, map_columns(_classify_symbol, symbols), currencies)
    quantities = read_signed_quantities(table, table.read_text("Side"), "Qty", "Quantity")
    prices = table.read_numbers("price", "Fill Price")
    # Commission and margin are in the account's currency, so margin times leverage shows its rate.
    leverages = table.parse_numbers("leverage", extract_column(table.read_text("Leverage"), r"(\d+):1"), ZERO)
    values = abs(quantities) * prices * map_columns(lambda instrument: instrument.multiplier, instruments)
    rates = divide_columns(table.read_numbers("margin", "Margin", default=ZERO) * leverages, values, ZERO)
    account_currency = next(filter(None, extract_column(table.read_codes("Margin"), r"([A-Z]{3,5})$")), "USD")
    commissions = abs(table.read_numbers("commission", "Commission", default=ZERO))
    fees = convert_fees(commissions, table.fill_column(account_currency), currencies, rates)
    columns = FillColumns(
        instruments,
        table.read_times("Closing Time"),
        quantities,
        prices,
        fees=fees.fees,
        ids=table.read_text("Order ID"),
        unpriced_fees=fees.unpriced_fees,
    )
    add_fills(table, columns, is_newest_first=True)


def _take_commissions(
    table: Table, is_commission: Mask, symbols: Column, times: Times, amounts: Column
) -> Column:
    """Return the fees of each close: the commissions of its symbol since the previous close."""
    fees = table.fill_column(ZERO)
    pending_indexes: dict[str, list[int]] = defaultdict(list)
    indexes = table.list_active_indexes()
    for index in sorted(indexes, key=lambda index: (times.instants[index], not is_commission[index])):
        if is_commission[index]:
            pending_indexes[symbols[index]].append(index)
        else:
            used_indexes = pending_indexes.pop(symbols[index], [])
            fees[index] = -sum(amounts[used_indexes], ZERO)
            table.is_active[used_indexes] = False
    table.skip_rows(is_commission, SkipReason.ACCOUNT_FEE)
    return fees


def _parse_balance_history(source: Source) -> None:
    table = source.open_table()
    actions = table.read_codes("Action")
    is_commission = match_column(actions, "^Commission")
    table.skip_rows(~is_commission & ~match_column(actions, "^Close"), SkipReason.OTHER)
    symbols = extract_column(extract_column(actions, r"for symbol (\S+)"), _TICKER)
    opening_times, closing_times = table.read_period(None, table.find_column("Time"))
    table.reject_rows(closing_times.labels == "", "the date is empty")
    amounts = table.read_numbers("P&L", "Realized PnL (value)", "Realized P&L (value)")
    fees = _take_commissions(table, is_commission, symbols, closing_times, amounts)

    def read_number(label: str, pattern: str) -> Column:
        return table.parse_numbers(label, extract_column(actions, rf"{pattern} (\d+(?:\.\d+)?)"))

    instruments = build_instruments(
        table,
        symbols,
        map_columns(_classify_symbol, symbols),
        table.read_codes("Realized PnL (currency)", "Realized P&L (currency)"),
        read_number("point value", "point value:"),
        extract_column(actions, r"currency: (\w+)"),
    )
    columns = RoundTripColumns(
        instruments,
        parse_signs(table, extract_column(actions, "Close (long|short)")),
        read_number("quantity", r"at price \S+ for"),
        read_number("entry price", "AVG Price was"),
        read_number("exit price", "at price"),
        opening_times,
        closing_times,
        fees=fees,
        pnls=amounts - fees,
    )
    add_round_trips(table, columns)


FORMATS = [
    FileFormat(
        "tradingview_orders",
        "TradingView order history",
        "tradingview",
        ["Symbol,Side,Fill Price,Status,Closing Time"],
        _parse_orders,
    ),
    FileFormat(
        "tradingview_balance",
        "TradingView balance history",
        "tradingview",
        ["Time,Balance before,Balance after,Action"],
        _parse_balance_history,
    ),
]
