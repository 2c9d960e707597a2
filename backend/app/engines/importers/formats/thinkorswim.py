"""thinkorswim account statement. Fills are in one table and their fees in others."""

from collections import defaultdict
from decimal import Decimal
from itertools import accumulate

from app.engines.importers.actions import parse_effects, read_signed_quantities
from app.engines.importers.columns import Column, build_column, choose_values, extract_column, map_columns
from app.engines.importers.instruments import build_instruments
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.source import FileFormat, Source, find_section_end, iterate_headers
from app.engines.importers.table import Table, Times
from app.engines.importers.types import DateOrder
from app.engines.positions.types import ZERO, InstrumentKind

# The minute of a fill and its symbol. A statement saved from a spreadsheet has no seconds.
_FeeGroup = tuple[str, str]
_DESCRIPTION_SYMBOL = (
    r"(?:BOT|SOLD) [-+]?[\d,.]+ (?:[\d/]+ )?"
    r"(?:(?:VERTICAL|IRON CONDOR|CONDOR|BUTTERFLY|CALENDAR|DIAGONAL|STRADDLE|STRANGLE|COMBO|COVERED"
    r"|BACKRATIO|COLLAR|CUSTOM|VERT ROLL|DBL DIAG) )?([^\s:]+)"
)


def _read_fees(source: Source) -> dict[_FeeGroup, list[tuple[Decimal, Decimal]]]:
    """Return the signed quantity and the fee of each trade in the cash and futures tables."""
    fees = defaultdict(list)
    for header in iterate_headers(source.sheets):
        if not header.has_names("Description", "Misc Fees", "Type"):
            continue
        table = source.open_side_table(header, find_section_end(header))
        table.ignore_rows(table.read_codes("Type") != "TRD")
        time_texts = table.join_text(
            table.find_column("Date", "Exec Date"), table.find_column("Time", "Exec Time")
        )
        labels, descriptions = table.parse_times(time_texts).labels, table.read_codes("Description")
        symbols = extract_column(descriptions, _DESCRIPTION_SYMBOL)
        quantities = table.parse_numbers("quantity", extract_column(descriptions, r"(?:BOT|SOLD) (\S+)"))
        costs = -table.sum_numbers("fee", "Misc Fees", "Commissions & Fees")
        for index in table.list_active_indexes():
            fees[labels[index][:-2], symbols[index]].append((quantities[index], costs[index]))
    return fees


def _assign_fees(source: Source, table: Table, roots: Column, times: Times, quantities: Column) -> Column:
    """Share the fees of a minute and symbol by quantity: among equal fills, else among all of that minute."""
    indexes_by_group = defaultdict(list)
    for index in table.list_active_indexes():
        indexes_by_group[times.labels[index][:-2], roots[index]].append(index)
    fees = table.fill_column(ZERO)
    for group, entries in _read_fees(source).items():
        indexes = indexes_by_group[group]
        unassigned_indexes = list(indexes)
        for quantity, fee in entries if len(entries) == len(indexes) else []:
            if equal_indexes := [index for index in unassigned_indexes if quantities[index] == quantity]:
                fees[equal_indexes[0]] = fee
                unassigned_indexes.remove(equal_indexes[0])
        remaining_fee = sum(fee for _, fee in entries) - sum(fees[indexes])
        total_quantity = sum(abs(quantities[unassigned_indexes]))
        for index in unassigned_indexes if total_quantity else []:
            fees[index] = remaining_fee * abs(quantities[index]) / total_quantity
    return fees


def _parse_statement(source: Source) -> None:
    table = source.open_table(end_index=find_section_end(source.header))
    # The later legs of a spread have no time of their own.
    time_texts = build_column(list(accumulate(table.read_text("Exec Time"), lambda last, text: text or last)))
    times = table.parse_times(time_texts)
    quantities = read_signed_quantities(table, table.read_text("Side"), "Qty")
    roots = extract_column(table.read_codes("Symbol"), r"([^\s:]*)")
    is_option, is_future = (
        table.match_text("^(CALL|PUT)$", "Type"),
        map_columns(lambda root: root[:1] == "/", roots),
    )
    strikes = table.parse_numbers("strike", choose_values(is_option, table.read_text("Strike"), "0"))
    option_symbols = map_columns(
        lambda root, expiry, strike, right: f"{root} {expiry} {strike.normalize():f} {right}",
        roots,
        table.read_codes("Exp"),
        strikes,
        table.read_codes("Type"),
    )
    kinds = choose_values(
        is_future.astype(bool), InstrumentKind.FUTURE, choose_values(is_option, InstrumentKind.OPTION, None)
    )
    # An option on a future has the multiplier of that future.
    underlyings = build_instruments(table, roots, kinds)
    multipliers = map_columns(lambda instrument: instrument.multiplier, underlyings)
    currencies = choose_values(table.match_text("FOREX", "Type"), "", "USD")
    symbols = choose_values(is_option, option_symbols, roots)
    columns = FillColumns(
        build_instruments(
            table, symbols, choose_values(is_option, InstrumentKind.OPTION, kinds), currencies, multipliers
        ),
        times,
        quantities,
        table.read_numbers("price", "Price"),
        fees=_assign_fees(source, table, roots, times, quantities),
        effects=parse_effects(table.read_text("Pos Effect")),
    )
    add_fills(table, columns, is_newest_first=True)


FORMATS = [
    FileFormat(
        "thinkorswim",
        "thinkorswim statement",
        "thinkorswim",
        ["Exec Time,Side,Qty,Pos Effect,Symbol"],
        _parse_statement,
        DateOrder.MONTH_FIRST,
    )
]
