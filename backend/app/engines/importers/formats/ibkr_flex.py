"""Interactive Brokers Flex queries. CSV and XML hold the same fields under slightly different names."""

from collections import defaultdict

import numpy as np

from app.engines.importers.actions import parse_signs
from app.engines.importers.amounts import convert_fees
from app.engines.importers.columns import Column, choose_values, map_columns
from app.engines.importers.errors import WrongExportError
from app.engines.importers.formats.ibkr_shared import parse_effect_codes, read_splits, read_stated_pnls
from app.engines.importers.instruments import BOND_MULTIPLIER, build_instruments, derive_multipliers
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.source import FileFormat, Header, Source, find_next_header
from app.engines.importers.table import Table
from app.engines.importers.types import DateOrder, SkipReason
from app.engines.positions.types import ZERO, Fill, InstrumentKind, PositionEffect

_KIND_BY_CATEGORY = {
    "STK": InstrumentKind.EQUITY,
    "FUND": InstrumentKind.EQUITY,
    "BOND": InstrumentKind.EQUITY,
    "OPT": InstrumentKind.OPTION,
    "FOP": InstrumentKind.OPTION,
    "FUT": InstrumentKind.FUTURE,
    "CFD": InstrumentKind.CFD,
    "FXCFD": InstrumentKind.FOREX,
}
_PRICE_NAMES = ("TradePrice", "Price")
_ACCOUNT_NAMES = ("ClientAccountID", "accountId")


def _parse_csv(source: Source) -> None:
    table = source.open_table(end_index=find_next_header(source.header))
    # A query with header and trailer records wraps its rows in these.
    table.ignore_rows(np.isin(table.read_column(0), ["BOF", "BOA", "BOS", "EOS", "EOA", "EOF"]))
    _parse_trades(table)


def _parse_xml(source: Source) -> None:
    trades, confirmations, corporate_actions, option_events = (Header(sheet, 0) for sheet in source.sheets)
    for header in (trades, confirmations):
        if len(header.sheet.rows) > 1:
            table = source.open_table(header)
            table.skip_rows(~table.match_text("^Trade(Confirm)?$", "Flex element"), SkipReason.REPEATS_FILL)
            _parse_trades(table)
    _apply_cash_settlements(source.open_side_table(option_events), source.result.activity.fills)
    actions = source.open_side_table(corporate_actions)
    source.result.activity.splits += read_splits(actions, actions.read_text(*_ACCOUNT_NAMES))


def _apply_cash_settlements(table: Table, fills: list[Fill]) -> None:
    """Price the closing fill of each cash-settled option, which the table of trades lists at zero."""
    table.ignore_rows(~table.match_text("Cash Settlement", "transactionType"))
    symbols, amounts = table.read_codes("symbol"), table.read_numbers("proceeds", "proceeds", default=ZERO)
    accounts = table.read_text(*_ACCOUNT_NAMES)
    closes = {(fill.account, fill.instrument.symbol): fill for fill in fills if not fill.price}
    for index in table.list_active_indexes():
        if fill := closes.get((accounts[index], symbols[index])):
            fill.price += abs(amounts[index] / fill.signed_qty) / fill.instrument.multiplier


def _parse_trades(table: Table) -> None:
    if not (table.has_column("Symbol") and table.has_column(*_PRICE_NAMES) and table.has_column("Quantity")):
        raise WrongExportError(
            "This Flex query leaves out the symbol, the quantity or the price."
            " Edit the query, choose Select All under Trades, and run it again."
        )
    levels = table.read_codes("LevelOfDetail")
    used_level = "EXECUTION" if "EXECUTION" in levels else "ORDER"
    table.skip_rows((levels != used_level) & (levels != ""), SkipReason.REPEATS_FILL)
    categories = table.read_codes("AssetClass", "assetCategory")
    table.skip_rows(categories == "CASH", SkipReason.CURRENCY_CONVERSION)

    symbols, currencies = table.read_codes("Symbol"), table.read_codes("CurrencyPrimary", "currency")
    quantities, prices = (
        table.read_numbers("quantity", "Quantity"),
        table.read_numbers("price", *_PRICE_NAMES),
    )
    _skip_cancellations(table, symbols, quantities, prices)
    if table.has_column("Buy/Sell"):
        quantities = parse_signs(table, table.read_text("Buy/Sell")) * abs(quantities)
    fees = convert_fees(
        -table.sum_numbers("commission", "IBCommission", "Commission"),
        table.read_codes("IBCommissionCurrency", "CommissionCurrency"),
        currencies,
        # A commission in another currency is charged in the account's base currency.
        table.read_numbers("exchange rate", "FXRateToBase", default=ZERO),
    )
    if table.has_column("Date/Time"):
        time_texts = table.read_text("Date/Time")
        time_texts = choose_values(time_texts == "", table.read_text("TradeDate"), time_texts)
    else:
        time_texts = table.join_text(table.find_column("TradeDate"), table.find_column("TradeTime"))
    kinds = map_columns(_KIND_BY_CATEGORY.get, categories)
    multipliers = _read_multipliers(table, symbols, categories, quantities * prices)
    effects = parse_effect_codes(table.read_text("Open/CloseIndicator", "Code"))
    is_expiry = table.match_text("BookTrade", "TransactionType") & (prices == ZERO)
    columns = FillColumns(
        build_instruments(table, symbols, kinds, currencies, multipliers),
        table.parse_times(time_texts),
        quantities,
        prices,
        fees=fees.fees - table.sum_numbers("tax", "Taxes", "Tax"),
        effects=choose_values(is_expiry, PositionEffect.CLOSE, effects),
        ids=table.read_text("TradeID"),
        unpriced_fees=fees.unpriced_fees,
        accounts=table.read_text(*_ACCOUNT_NAMES),
        stated_pnls=read_stated_pnls(table, "FifoPnlRealized", effects),
    )
    add_fills(table, columns, is_newest_first=False)


def _read_multipliers(table: Table, symbols: Column, categories: Column, unit_values: Column) -> Column:
    if table.has_column("Multiplier"):
        multipliers = table.read_numbers("multiplier", "Multiplier", default=ZERO)
    else:
        values = table.read_numbers("proceeds", "Proceeds", "TradeMoney", default=ZERO)
        is_derivative = np.isin(categories, ["OPT", "FOP", "FUT"])
        multipliers = choose_values(is_derivative, derive_multipliers(symbols, values, unit_values), None)
    return choose_values(np.isin(categories, ["BOND", "BILL"]), BOND_MULTIPLIER, multipliers)


def _skip_cancellations(table: Table, symbols: Column, quantities: Column, prices: Column) -> None:
    """Skip each cancellation together with the fill that it reverses."""
    is_cancellation = table.match_text(r"\(Ca\.\)", "Buy/Sell") | table.match_text(
        "Cancel", "TransactionType"
    )
    if not is_cancellation.any():
        return
    ids, original_ids = table.read_text("TradeID"), table.read_text("OrigTradeID")
    indexes_by_fill = defaultdict(list)
    for index in table.list_active_indexes(~is_cancellation):
        indexes_by_fill[symbols[index], quantities[index], prices[index]].append(index)
    is_cancelled = np.zeros(len(symbols), dtype=bool)
    for index in table.list_active_indexes(is_cancellation):
        if candidates := indexes_by_fill[symbols[index], -quantities[index], prices[index]]:
            original = next(
                (other for other in candidates if ids[other] == original_ids[index]), candidates[0]
            )
            candidates.remove(original)
            is_cancelled[[index, original]] = True
    table.skip_rows(is_cancelled, SkipReason.CANCELLED)
    table.reject_rows(is_cancellation, "it cancels a fill that is not in this file")


XML_FORMAT = FileFormat(
    "ibkr_flex_xml",
    "Interactive Brokers Flex query",
    "ibkr",
    ["Flex element"],
    _parse_xml,
    DateOrder.MONTH_FIRST,
)
FORMATS = [
    XML_FORMAT,
    FileFormat(
        "ibkr_flex_csv",
        "Interactive Brokers Flex query",
        "ibkr",
        ["TradePrice,IBCommission", "TradePrice,Buy/Sell,CurrencyPrimary", "ClientAccountID,Buy/Sell"],
        _parse_csv,
    ),
]
