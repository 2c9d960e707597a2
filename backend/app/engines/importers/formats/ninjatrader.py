"""NinjaTrader's Executions and Trades grids. Dates and numbers follow the Windows region."""

from app.engines.importers.actions import parse_effects, parse_signs, read_signed_quantities
from app.engines.importers.amounts import compute_gross_pnls, resolve_net_pnls
from app.engines.importers.columns import choose_values
from app.engines.importers.instruments import build_instruments
from app.engines.importers.records import FillColumns, RoundTripColumns, add_fills, add_round_trips
from app.engines.importers.source import FileFormat, Source
from app.engines.importers.table import Table
from app.engines.importers.types import DateOrder
from app.engines.positions.types import PositionEffect

_FEE_NAMES = ("Commission", "Clearing Fee", "Exchange Fee", "IP Fee", "NFA Fee")
_ACCOUNT_NAMES = ("Account", "Account display name")


def _open_table(source: Source) -> Table:
    table = source.open_table()
    # The US region writes "AM" and "PM" in upper case, and the month first.
    if any(text.endswith(("AM", "PM")) for text in table.read_text("Time", "Entry time")):
        table.default_date_order = DateOrder.MONTH_FIRST
    return table


def _parse_executions(source: Source) -> None:
    table = _open_table(source)
    effects = parse_effects(table.read_text("E/X"))
    columns = FillColumns(
        build_instruments(table, table.read_codes("Instrument")),
        table.read_times("Time"),
        read_signed_quantities(table, table.read_text("Action"), "Quantity"),
        table.read_numbers("price", "Price"),
        fees=abs(table.sum_numbers("commission", *_FEE_NAMES)),
        # An execution that reverses the position is marked as an exit.
        effects=choose_values(effects == PositionEffect.CLOSE, PositionEffect.CLOSE_OR_FLIP, effects),
        ids=table.read_text("ID"),
        accounts=table.read_text(*_ACCOUNT_NAMES),
    )
    add_fills(table, columns)


def _parse_trades(source: Source) -> None:
    table = _open_table(source)
    instruments = build_instruments(table, table.read_codes("Instrument"))
    signs, quantities = (
        parse_signs(table, table.read_text("Market pos.")),
        table.read_numbers("quantity", "Qty"),
    )
    entries, exits = (
        table.read_numbers("entry price", "Entry price"),
        table.read_numbers("exit price", "Exit price"),
    )
    fees = abs(table.sum_numbers("commission", *_FEE_NAMES))
    gross_pnls = compute_gross_pnls(instruments, signs * quantities, entries, exits)
    # Profit may be shown in points, ticks or percent. Only an amount carries a currency sign.
    is_amount = table.match_text("[$€£]", "Profit")
    profits = table.parse_numbers("profit", choose_values(is_amount, table.read_text("Profit"), "0"))
    columns = RoundTripColumns(
        instruments,
        signs,
        quantities,
        entries,
        exits,
        *table.read_period(table.find_column("Entry time"), table.find_column("Exit time")),
        fees=fees,
        pnls=choose_values(is_amount, resolve_net_pnls(profits, gross_pnls, fees), gross_pnls - fees),
        accounts=table.read_text(*_ACCOUNT_NAMES),
        is_pnl_stated=bool(is_amount.all()),
    )
    add_round_trips(table, columns)


FORMATS = [
    FileFormat(
        "ninjatrader_executions",
        "NinjaTrader executions",
        "ninjatrader",
        ["Instrument,Action,Quantity,Price,Time,E/X"],
        _parse_executions,
    ),
    FileFormat(
        "ninjatrader_trades",
        "NinjaTrader trades",
        "ninjatrader",
        ["Instrument,Market pos.,Qty,Entry price,Exit price"],
        _parse_trades,
    ),
]
