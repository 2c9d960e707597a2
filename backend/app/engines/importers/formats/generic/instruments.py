"""Works out what the rows of an unknown table trade, and in which currency."""

import re
from decimal import Decimal

from app.data.contracts import find_contract, is_option_symbol
from app.engines.importers.columns import Column, choose_values, map_columns, match_column
from app.engines.importers.errors import UnknownMultipliersError
from app.engines.importers.formats.generic.mapped_table import MappedTable
from app.engines.importers.instruments import (
    build_instruments,
    build_lot_instruments,
    classify_symbol,
    find_lot_sizes,
)
from app.engines.importers.table import Table
from app.engines.importers.types import ColumnRole
from app.engines.positions.types import ONE, ZERO, InstrumentKind

_CLASS_NAMES = ("Asset Type", "Asset Class", "Security Type", "Instrument Type", "Sec Type", "Type")
_KIND_BY_CLASS_PATTERN = {
    "OPT|^(CALL|PUT)S?$": InstrumentKind.OPTION,
    "^FUT": InstrumentKind.FUTURE,
    "^(STOCK|STK|EQUITY|SHARE|ETF)": InstrumentKind.EQUITY,
}
_CURRENCY_BY_SIGN = {"€": "EUR", "£": "GBP", "₹": "INR", "¥": "JPY"}


def _spell_option(symbol: str, expiry: str, strike: Decimal, right: str) -> str:
    if not strike or is_option_symbol(symbol):
        return symbol
    is_put = "PUT" in right or right in ("P", "PE")
    return f"{symbol} {expiry} {strike.normalize():f} {'P' if is_put else 'C'}"


def _read_symbols(mapped: MappedTable) -> Column:
    """Return the symbols. An option whose terms have columns of their own gets them in its symbol."""
    table, symbols = mapped.table, map_columns(str.upper, mapped.read_text(ColumnRole.SYMBOL))
    if not table.has_column("Strike", "Strike Price"):
        return symbols
    return map_columns(
        _spell_option,
        symbols,
        table.read_codes("Expiration", "Expiration Date", "Expiry", "Expiry Date", "Exp"),
        table.read_numbers("strike", "Strike", "Strike Price", default=ZERO),
        table.read_codes("Call/Put", "Put/Call", "Call or Put", "Option Type", "Right", "C/P", "Type"),
    )


def _classify_rows(table: Table, symbols: Column, multipliers: Column) -> tuple[Column, Column]:
    """Return the kinds, and `multipliers` with the user's answers.

    A short root such as "CL" names a future and a stock, so it is asked about in a table that has stocks.
    """
    has_stocks = any(
        classify_symbol(symbol) is InstrumentKind.EQUITY and not find_contract(symbol)
        for symbol in set(symbols[table.is_active])
    )
    doubtful_roots = set()

    def classify_row(symbol: str, asset_class: str, multiplier: Decimal) -> InstrumentKind:
        for pattern, kind in _KIND_BY_CLASS_PATTERN.items():
            if re.search(pattern, asset_class):
                return kind
        contract = find_contract(symbol)
        if contract is None or contract.root != symbol or contract.is_also_ticker:
            return classify_symbol(symbol)
        multiplier = multiplier or table.options.multipliers.get(symbol, ZERO)
        if has_stocks and len(symbol) <= 2 and not multiplier:
            doubtful_roots.add(symbol)
        return InstrumentKind.EQUITY if multiplier == ONE else InstrumentKind.FUTURE

    active_symbols = choose_values(table.is_active, symbols, "")
    kinds = map_columns(classify_row, active_symbols, table.read_codes(*_CLASS_NAMES), multipliers)
    if doubtful_roots:
        raise UnknownMultipliersError(sorted(doubtful_roots))
    answers = map_columns(table.options.multipliers.get, symbols)
    return kinds, choose_values(multipliers == ZERO, answers, multipliers)


def _read_currencies(mapped: MappedTable) -> Column:
    if ColumnRole.CURRENCY in mapped.columns:
        return map_columns(str.upper, mapped.read_text(ColumnRole.CURRENCY))
    prices, currencies = mapped.read_text(ColumnRole.PRICE), mapped.table.fill_column("")
    name, all_prices = mapped.table.header[mapped.columns[ColumnRole.PRICE]], "".join(prices.tolist())
    for sign, currency in _CURRENCY_BY_SIGN.items():
        if sign in name or sign in all_prices:
            currencies = choose_values(match_column(name + prices, sign), currency, currencies)
    return currencies


def read_instruments(mapped: MappedTable) -> Column:
    table, symbols, currencies = mapped.table, _read_symbols(mapped), _read_currencies(mapped)
    is_in_lots = mapped.has_name(ColumnRole.QUANTITY, "lot") or ColumnRole.SWAP in mapped.columns
    if not is_in_lots or ColumnRole.MULTIPLIER in mapped.columns:
        multipliers = mapped.read_numbers("multiplier", ColumnRole.MULTIPLIER, ZERO)
    elif {ColumnRole.PNL, ColumnRole.EXIT_PRICE} <= mapped.columns.keys():
        # The file's own P&L is used, so the size of a lot is not needed.
        return build_lot_instruments(table, symbols, next(filter(None, currencies), None))
    else:
        multipliers = find_lot_sizes(table, symbols)
    kinds, multipliers = _classify_rows(table, symbols, multipliers)
    return build_instruments(table, symbols, kinds, currencies, multipliers)
