"""Builds the instrument of each row, with its contract multiplier."""

import re
from decimal import Context, Decimal
from functools import partial

from app.data.contracts import OPTION_MULTIPLIER, find_contract, is_option_symbol, parse_futures_root
from app.engines.importers.columns import (
    Column,
    build_column,
    choose_values,
    divide_columns,
    map_columns,
    match_column,
)
from app.engines.importers.errors import UnknownMultipliersError
from app.engines.importers.pairs import find_forex_quote, is_crypto_pair, split_pair
from app.engines.importers.table import Table
from app.engines.positions.types import ONE, Instrument, InstrumentKind

MAX_SYMBOL_LENGTH = 64
# Bond prices are a percentage of the face value.
BOND_MULTIPLIER = Decimal("0.01")
_CURRENCY_LOT_SIZE = Decimal(100_000)
_CURRENCY_CODE = re.compile(r"[A-Z0-9]{2,12}")
_CFD_SUFFIX = re.compile(r"(?:[.\-_]\w{0,5}|[+!#]|(?<=[A-Z]{6})[a-z]{1,3})$")


def classify_symbol(symbol: str) -> InstrumentKind:
    """Return the kind that the spelling of `symbol` shows, for files that state none."""
    if is_option_symbol(symbol):
        return InstrumentKind.OPTION
    # Index CFDs such as "UK100" and "HK50" are spelled like contracts, but name no plausible year.
    if parse_futures_root(symbol) and not re.search(r"[A-Z][4-9]\d$", symbol):
        return InstrumentKind.FUTURE
    if find_forex_quote(symbol):
        return InstrumentKind.FOREX
    return InstrumentKind.CRYPTO_SPOT if is_crypto_pair(symbol) else InstrumentKind.EQUITY


def find_quote_currency(symbol: str) -> str | None:
    """Return the currency that the symbol of a pair or a futures contract implies."""
    if parse_futures_root(symbol) and (contract := find_contract(symbol)):
        return contract.currency
    pair = split_pair(symbol) if is_crypto_pair(symbol) else None
    return pair[1] if pair else find_forex_quote(symbol)


def derive_multipliers(symbols: Column, values: Column, unit_values: Column) -> Column:
    """Return each symbol's ratio of `values` to `unit_values` (quantity times price), or None.

    The row with the largest value decides, since rounding to cents affects it least.
    """
    ratios = divide_columns(abs(values), abs(unit_values), None)
    rows = sorted((abs(value), index) for index, value in enumerate(values) if ratios[index])
    ratio_by_symbol = {symbols[index]: ratios[index] for _, index in rows}
    round_ratio = Context(prec=4).plus
    multipliers = {
        symbol: Decimal(f"{round_ratio(r).normalize():f}") for symbol, r in ratio_by_symbol.items()
    }
    return build_column([multipliers.get(symbol) for symbol in symbols])


def find_bond_multipliers(symbols: Column, amounts: Column, unit_values: Column) -> Column:
    """Return `BOND_MULTIPLIER` for a CUSIP whose amount is about 1% of quantity times price, else None."""
    is_bond = match_column(symbols, r"^\d{3}\w{5}\d$") & (abs(amounts) * 10 < abs(unit_values))
    return choose_values(is_bond, BOND_MULTIPLIER, None)


def build_instruments(
    table: Table,
    symbols: Column,
    kinds: Column | None = None,
    currencies: Column | None = None,
    multipliers: Column | None = None,
    price_currencies: Column | None = None,
) -> Column:
    """Return an instrument per row. What a row does not state is taken from its symbol.

    Raises `UnknownMultipliersError` for futures whose multiplier neither the row, the user nor the
    contract list gives.
    """
    _reject_invalid_symbols(table, symbols)
    empty = table.fill_column(None)
    currencies = empty if currencies is None else currencies
    is_invalid = map_columns(lambda code: bool(code and not _CURRENCY_CODE.fullmatch(code)), currencies)
    table.reject_cells(is_invalid.astype(bool), "currency", currencies, "is not a currency code")
    unknown_contracts: set[str] = set()
    instruments = map_columns(
        partial(_build_instrument, table, unknown_contracts),
        table.is_active,
        symbols,
        empty if kinds is None else kinds,
        currencies,
        empty if multipliers is None else multipliers,
        empty if price_currencies is None else price_currencies,
    )
    if unknown_contracts:
        raise UnknownMultipliersError(sorted(unknown_contracts))
    return instruments


def _build_instrument(
    table: Table,
    unknown_contracts: set[str],
    is_active: bool,
    symbol: str,
    kind: InstrumentKind | None,
    currency: str | None,
    multiplier: Decimal | None,
    price_currency: str | None,
) -> Instrument:
    kind = kind or classify_symbol(symbol)
    if not multiplier and kind is InstrumentKind.FUTURE:
        name, contract = parse_futures_root(symbol) or symbol, find_contract(symbol)
        multiplier = contract.multiplier if contract else table.options.multipliers.get(name)
        if is_active and not multiplier:
            unknown_contracts.add(name)
    currency = currency or find_quote_currency(symbol)
    if not currency:
        currency = table.options.currency
        table.result.uses_currency_option |= is_active
    return Instrument(
        symbol,
        kind,
        currency,
        price_currency if price_currency and price_currency != currency else None,
        abs(multiplier or (OPTION_MULTIPLIER if kind is InstrumentKind.OPTION else ONE)),
    )


def build_lot_instruments(table: Table, symbols: Column, stated_currency: str | None) -> Column:
    """Return the instruments of a forex platform, which counts in lots and settles in one currency."""
    _reject_invalid_symbols(table, symbols)
    is_stated = bool(stated_currency and _CURRENCY_CODE.fullmatch(stated_currency))
    currency = stated_currency if stated_currency and is_stated else table.options.currency
    table.result.uses_currency_option |= not is_stated

    def build_instrument(text: str) -> Instrument:
        symbol = (_CFD_SUFFIX.sub("", text) or text).upper()
        quote = find_forex_quote(symbol)
        kind = InstrumentKind.FOREX if quote else InstrumentKind.CFD
        return Instrument(symbol, kind, currency, quote if quote != currency else None, is_qty_in_lots=True)

    return map_columns(build_instrument, symbols)


def find_lot_sizes(table: Table, symbols: Column) -> Column:
    """Return the units in a lot. Only that of a currency pair is the same at every broker."""

    def find_lot_size(symbol: str) -> Decimal | None:
        if find_forex_quote(symbol) and not symbol.startswith("X"):
            return _CURRENCY_LOT_SIZE
        contract = find_contract(symbol) if parse_futures_root(symbol) else None
        return contract.multiplier if contract else table.options.multipliers.get(symbol)

    _reject_invalid_symbols(table, symbols)
    lot_sizes = map_columns(find_lot_size, symbols)
    if unknown_symbols := set(symbols[table.is_active & ~lot_sizes.astype(bool)]):
        raise UnknownMultipliersError(sorted(unknown_symbols))
    return lot_sizes


def _reject_invalid_symbols(table: Table, symbols: Column) -> None:
    is_invalid = map_columns(lambda symbol: not 0 < len(symbol) <= MAX_SYMBOL_LENGTH, symbols)
    table.reject_cells(is_invalid.astype(bool), "symbol", symbols, "is too long")
