"""tastytrade transaction history."""

from app.engines.importers.actions import parse_effects, parse_signs, skip_other_activity
from app.engines.importers.columns import (
    choose_values,
    divide_columns,
    extract_column,
    map_columns,
    match_column,
)
from app.engines.importers.instruments import build_instruments, derive_multipliers
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.types import DateOrder, SkipReason
from app.engines.positions.types import ZERO, InstrumentKind, PositionEffect


def _parse_transactions(source: Source) -> None:
    table = source.open_table()
    subtypes, actions = table.read_text("Sub Type"), table.read_text("Action")
    is_cash = table.match_text("Money Movement", "Type")
    skip_other_activity(table, is_cash, subtypes, table.fill_column(""))
    # An expiry or an assignment may not say which side it closes.
    is_removal = (actions == "") & match_column(subtypes, "^(Expiration|Assignment|Exercise)$")
    is_settlement = (actions == "") & match_column(subtypes, "^Cash Settled")
    table.skip_rows(
        (actions == "") & ~is_removal & ~is_settlement & ~table.match_text("Trade", "Type"), SkipReason.OTHER
    )

    symbols, values = table.read_codes("Symbol"), table.read_numbers("value", "Value")
    times = table.read_times("Date")
    # A cash settlement comes with a removal at a price of 0, which it replaces.
    positions = symbols + "|" + map_columns(lambda label: label[:10], times.labels)
    settled_positions = set(positions[is_settlement])
    is_replaced = map_columns(lambda position: position in settled_positions, positions).astype(bool)
    table.skip_rows(is_replaced & match_column(subtypes, "^(Assignment|Exercise)$"), SkipReason.REPEATS_FILL)
    is_removal |= is_settlement
    signs = parse_signs(table, choose_values(is_removal, "Sell", actions))
    quantities = signs * abs(table.read_numbers("quantity", "Quantity"))

    # Only the description states the price of a future, or of an option on one.
    quoted_prices = table.parse_numbers(
        "price", extract_column(table.read_text("Description"), r"@ (\S+)"), ZERO
    )
    is_option, is_future = (
        table.match_text("Option", "Instrument Type"),
        table.match_text("^Future$", "Instrument Type"),
    )
    is_future_option = table.match_text("^Future Option", "Instrument Type")
    stated_multipliers = table.read_numbers("multiplier", "Multiplier", default=ZERO)
    derived_multipliers = derive_multipliers(symbols, values, quantities * quoted_prices)
    multipliers = choose_values(
        is_future_option, derived_multipliers, choose_values(is_option, stated_multipliers, None)
    )
    kinds = choose_values(
        is_option, InstrumentKind.OPTION, choose_values(is_future, InstrumentKind.FUTURE, None)
    )
    instruments = build_instruments(table, symbols, kinds, table.read_codes("Currency"), multipliers)
    unit_counts = quantities * map_columns(lambda instrument: instrument.multiplier, instruments)
    columns = FillColumns(
        instruments,
        times,
        quantities,
        choose_values(is_future, quoted_prices, abs(divide_columns(values, unit_counts, ZERO))),
        fees=-table.sum_numbers("fee", "Commissions", "Fees"),
        effects=choose_values(is_removal, PositionEffect.REMOVE, parse_effects(actions)),
    )
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(
        "tastytrade",
        "tastytrade transactions",
        "tastytrade",
        ["Date,Action,Instrument Type,Value,Average Price,Commissions"],
        _parse_transactions,
        DateOrder.MONTH_FIRST,
    )
]
