"""Charles Schwab transaction history."""

from app.engines.importers.actions import parse_effects, parse_signs, skip_other_activity
from app.engines.importers.amounts import derive_fees, reconcile_fees
from app.engines.importers.columns import choose_values, extract_column, match_column
from app.engines.importers.instruments import build_instruments, find_bond_multipliers
from app.engines.importers.records import FillColumns, add_fills, take_share_splits
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.types import DateOrder
from app.engines.positions.types import ZERO, PositionEffect


def _parse_transactions(source: Source) -> None:
    table = source.open_table()
    actions, symbols = table.read_text("Action"), table.read_codes("Symbol")
    is_trade = match_column(actions, r"^(Buy|Sell)\b|^Reinvest Shares")
    is_removal = match_column(actions, "^(Expired|Assigned|Exchange or Exercise)")
    is_split = match_column(actions, "^Stock Split")
    skip_other_activity(table, ~(is_trade | is_removal | is_split), actions, table.read_text("Price"))

    # "04/20/2026 as of 04/17/2026" was booked on the first date and happened on the second.
    times = table.parse_times(extract_column(table.read_text("Date"), r"(?:.* as of )?(.*)"))
    quantities = table.read_numbers("quantity", "Quantity")
    take_share_splits(table, is_split, symbols, table.fill_column(""), times, quantities)
    signs = parse_signs(table, choose_values(match_column(actions, "^(Buy|Sell)"), actions, "Buy"))
    quantities = choose_values(is_removal, quantities, signs * abs(quantities))
    prices = table.parse_numbers("price", choose_values(is_removal, "0", table.read_text("Price")))
    amounts = table.read_numbers("amount", "Amount", default=ZERO)
    multipliers = find_bond_multipliers(symbols, amounts, quantities * prices)
    instruments = build_instruments(table, symbols, None, table.fill_column("USD"), multipliers)
    stated_fees = abs(table.read_numbers("fee", "Fees & Comm", default=ZERO))
    columns = FillColumns(
        instruments,
        times,
        quantities,
        prices,
        fees=reconcile_fees(stated_fees, derive_fees(instruments, quantities, prices, amounts), quantities),
        effects=choose_values(
            is_removal, PositionEffect.REMOVE, parse_effects(actions, is_sale_closing=True)
        ),
    )
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(
        "schwab",
        "Schwab transactions",
        "schwab",
        ["Date,Action,Symbol,Fees & Comm"],
        _parse_transactions,
        DateOrder.MONTH_FIRST,
    )
]
