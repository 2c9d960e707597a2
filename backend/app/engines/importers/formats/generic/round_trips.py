"""An unknown table whose rows are whole trades."""

from app.engines.importers.amounts import compute_gross_pnls, resolve_net_pnls
from app.engines.importers.columns import Column, Mask, choose_values, map_columns, match_column
from app.engines.importers.formats.generic.instruments import read_instruments
from app.engines.importers.formats.generic.mapped_table import MappedTable
from app.engines.importers.records import RoundTripColumns, add_round_trips
from app.engines.importers.types import ColumnRole
from app.engines.positions.types import ONE, ZERO


def _swap_rows(mask: Mask, first: Column, second: Column) -> tuple[Column, Column]:
    return choose_values(mask, second, first), choose_values(mask, first, second)


def _read_ends(mapped: MappedTable) -> Column:
    """Return the closing times. An exit with no date of its own is on the day of the entry."""
    date_role = ColumnRole.EXIT_DATE if ColumnRole.EXIT_DATE in mapped.columns else ColumnRole.DATE
    is_clock = match_column(mapped.read_text(ColumnRole.EXIT_DATE), r"^\d\d?:[\d:]+ ?([ap]m)?$")
    same_day_ends = mapped.join_timestamps(ColumnRole.DATE, ColumnRole.EXIT_DATE)
    return choose_values(is_clock, same_day_ends, mapped.join_timestamps(date_role, ColumnRole.EXIT_TIME))


def _read_net_pnls(mapped: MappedTable, gross_pnls: Column, fees: Column) -> Column:
    stated_pnls = mapped.read_numbers("P&L", ColumnRole.PNL, ZERO)
    if mapped.has_name(ColumnRole.PNL, "net"):
        return stated_pnls
    # Forex platforms list profit, swap and commission side by side.
    if mapped.has_name(ColumnRole.PNL, "gross") or ColumnRole.SWAP in mapped.columns:
        net_pnls: Column = stated_pnls - fees
        return net_pnls
    return resolve_net_pnls(stated_pnls, gross_pnls, fees)


def parse_round_trips(mapped: MappedTable) -> None:
    table = mapped.table
    mapped.skip_unfilled_orders("cancel|reject|pending|planned|fail")
    quantities = mapped.read_signed_quantities(mapped.read_text(ColumnRole.SIDE))
    # Where the columns are named after the orders, a short enters at the sell price.
    is_short = quantities < ZERO
    entry_texts, exit_texts = _swap_rows(
        is_short & mapped.has_name(ColumnRole.PRICE, "buy"),
        mapped.read_text(ColumnRole.PRICE),
        mapped.read_text(ColumnRole.EXIT_PRICE),
    )
    has_order_dates = is_short & mapped.has_name(ColumnRole.DATE, "buy")
    starts, ends = _swap_rows(
        has_order_dates, mapped.join_timestamps(ColumnRole.DATE, ColumnRole.TIME), _read_ends(mapped)
    )
    has_exit_date = (mapped.read_text(ColumnRole.EXIT_DATE) != "") & (ends != "")
    # A spreadsheet shows the exit price of an open trade as empty or as zero.
    is_open = ~match_column(exit_texts, "[1-9a-z]") & ~has_exit_date
    table.reject_rows(~is_open & (ends == ""), "the exit date is empty")

    instruments, fees = read_instruments(mapped), mapped.read_fees()
    entries = table.parse_numbers("entry price", entry_texts)
    exits = table.parse_numbers("exit price", choose_values(is_open, "0", exit_texts))
    gross_pnls = compute_gross_pnls(instruments, quantities, entries, exits)
    has_no_pnl = ~match_column(mapped.read_text(ColumnRole.PNL), r"\d")
    is_lot_size_unknown = map_columns(lambda instrument: instrument.is_qty_in_lots, instruments).astype(bool)
    table.reject_rows(has_no_pnl & is_lot_size_unknown & ~is_open, "the P&L is empty")
    zone = table.find_header_zone(mapped.columns[ColumnRole.DATE])
    opening_times, closing_times = table.parse_period(starts, choose_values(is_open, "", ends), zone)
    has_stops = ColumnRole.STOP in mapped.columns
    columns = RoundTripColumns(
        instruments,
        choose_values(is_short, -ONE, ONE),
        quantities,
        entries,
        exits,
        opening_times,
        closing_times,
        fees=fees,
        pnls=choose_values(has_no_pnl, gross_pnls - fees, _read_net_pnls(mapped, gross_pnls, fees)),
        ids=mapped.read_ids(opening_times),
        accounts=mapped.read_text(ColumnRole.ACCOUNT),
        stops=mapped.read_numbers("stop", ColumnRole.STOP, ZERO) if has_stops else None,
        targets=mapped.read_numbers("target", ColumnRole.TARGET, ZERO),
        is_pnl_stated=ColumnRole.PNL in mapped.columns,
        may_be_open=True,
    )
    add_round_trips(table, columns)
