"""Fidelity account history."""

from app.engines.importers.actions import parse_effects, skip_other_activity
from app.engines.importers.amounts import derive_fees, reconcile_fees
from app.engines.importers.columns import choose_values, extract_column, match_column
from app.engines.importers.instruments import build_instruments, find_bond_multipliers
from app.engines.importers.records import FillColumns, add_fills, take_share_splits
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.types import DateOrder, SkipReason
from app.engines.positions.types import ONE, ZERO, InstrumentKind, PositionEffect

# The rest of an action names the security, and may hold words such as "SHORT" or "OPEN".
_ACTION = (
    r"(YOU (?:BOUGHT|SOLD)(?:\s+(?:OPENING|CLOSING) TRANSACTION|\s+SHORT (?:SALE|COVER))?|\S+(?:\s+\S+){0,2})"
)


def _parse_history(source: Source) -> None:
    table = source.open_table()
    actions, symbol_texts = extract_column(table.read_text("Action"), _ACTION), table.read_codes("Symbol")
    is_option = match_column(symbol_texts, r"^-|\d{6}[CP][\d.]+$")
    is_removal = is_option & match_column(actions, "^(EXPIRED|ASSIGNED|EXERCISED)")
    is_split = match_column(actions, "^DISTRIBUTION") & table.match_text("^Shares$", "Type", "Security Type")
    is_reinvestment = match_column(actions, "^REINVESTMENT")
    is_trade = match_column(actions, "^(YOU BOUGHT|YOU SOLD|REDEMPTION PAYOUT)") | is_reinvestment
    skip_other_activity(table, ~(is_trade | is_removal | is_split), actions, table.read_text("Price"))

    symbols, times = extract_column(symbol_texts, "-?(.*)"), table.read_times("Run Date")
    accounts = table.read_text("Account Number", "Account")
    quantities = table.read_numbers("quantity", "Quantity")
    take_share_splits(table, is_split, symbols, accounts, times, quantities)
    prices = table.parse_numbers("price", choose_values(is_removal, "0", table.read_text("Price")))
    # Interest on the cash sweep is reinvested in a fund whose price is always 1.
    table.skip_rows(is_reinvestment & (prices == ONE), SkipReason.INTEREST)
    amounts = table.read_numbers("amount", "Amount", default=ZERO)
    kinds = choose_values(is_option, InstrumentKind.OPTION, InstrumentKind.EQUITY)
    multipliers = find_bond_multipliers(symbols, amounts, quantities * prices)
    currencies = table.read_codes("Currency") if table.has_column("Currency") else table.fill_column("USD")
    instruments = build_instruments(table, symbols, kinds, currencies, multipliers)
    stated_fees = table.sum_numbers("fee", "Commission", "Fees")
    effects = choose_values(
        is_reinvestment, PositionEffect.OPEN, parse_effects(actions, is_sale_closing=True)
    )
    columns = FillColumns(
        instruments,
        times,
        quantities,
        prices,
        fees=reconcile_fees(stated_fees, derive_fees(instruments, quantities, prices, amounts), quantities),
        effects=choose_values(
            is_removal | match_column(actions, "^REDEMPTION"), PositionEffect.REMOVE, effects
        ),
        accounts=accounts,
    )
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(
        "fidelity",
        "Fidelity account history",
        "fidelity",
        ["Run Date,Action,Symbol"],
        _parse_history,
        DateOrder.MONTH_FIRST,
    )
]
