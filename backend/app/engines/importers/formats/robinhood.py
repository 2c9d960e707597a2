"""Robinhood account activity report."""

from app.engines.importers.actions import parse_effects, parse_signs, skip_other_activity
from app.engines.importers.amounts import derive_fees
from app.engines.importers.columns import choose_values, extract_column, map_columns, match_column
from app.engines.importers.instruments import build_instruments
from app.engines.importers.records import FillColumns, add_fills, take_share_splits
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.types import DateOrder
from app.engines.positions.types import ZERO, InstrumentKind, PositionEffect


def _parse_activity(source: Source) -> None:
    table = source.open_table()
    codes, quantity_texts = table.read_codes("Trans Code"), table.read_codes("Quantity")
    is_share_trade, is_split = match_column(codes, "^(BUY|SELL)$"), codes == "SPL"
    is_removal = match_column(codes, "^(OEXP|OASGN|OEXCS)$")
    is_option = match_column(codes, "^(BTO|STC|STO|BTC)$") | is_removal
    skip_other_activity(table, ~(is_share_trade | is_option | is_split), codes, table.read_text("Price"))

    contracts = extract_column(table.read_text("Description"), r"(\S+ [\d/]+ (?:Call|Put) \$[\d,.]+)")
    contracts = map_columns(
        lambda text: text.upper().replace(" CALL", " Call").replace(" PUT", " Put"), contracts
    )
    symbols = choose_values(is_option, contracts, table.read_codes("Instrument"))
    times = table.read_times("Activity Date")
    # "3S" is three units that leave the account.
    removal_sides = choose_values(match_column(quantity_texts, "S$"), "Sell", "Buy")
    signs = parse_signs(table, choose_values(is_removal | is_split, removal_sides, codes))
    quantities = signs * abs(table.parse_numbers("quantity", extract_column(quantity_texts, "(.*?)S?$")))
    take_share_splits(table, is_split, symbols, table.fill_column(""), times, quantities)
    prices = table.parse_numbers("price", choose_values(is_removal, "0", table.read_text("Price")))
    kinds = choose_values(is_option, InstrumentKind.OPTION, InstrumentKind.EQUITY)
    instruments = build_instruments(table, symbols, kinds, table.fill_column("USD"))
    amounts = -signs * abs(table.read_numbers("amount", "Amount", default=ZERO))
    columns = FillColumns(
        instruments,
        times,
        quantities,
        prices,
        fees=derive_fees(instruments, quantities, prices, amounts),
        effects=choose_values(is_removal, PositionEffect.REMOVE, parse_effects(codes, is_sale_closing=True)),
    )
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(
        "robinhood",
        "Robinhood activity report",
        "robinhood",
        ["Activity Date,Instrument,Trans Code"],
        _parse_activity,
        DateOrder.MONTH_FIRST,
    )
]
