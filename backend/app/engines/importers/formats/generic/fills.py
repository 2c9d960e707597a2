"""An unknown table whose rows are fills."""

import re

from app.engines.importers.actions import parse_effects
from app.engines.importers.amounts import convert_base_fees
from app.engines.importers.columns import Column, choose_values, map_columns, match_column
from app.engines.importers.formats.generic.instruments import read_instruments
from app.engines.importers.formats.generic.mapped_table import MappedTable
from app.engines.importers.pairs import split_pair
from app.engines.importers.records import FillColumns, add_fills
from app.engines.importers.types import ColumnRole
from app.engines.positions.types import ZERO, PositionEffect

_UNFILLED_STATUS = r"cancel|reject|expired|pending|working|fail|^(open|new|queued|submitted|accepted)$"
_FEE_ASSET_NAMES = ("Fee Currency", "Fee Asset", "Fee Coin", "Commission Currency")
_ACTION_NAMES = ("Action", "Open/Close", "Pos Effect", "Position Effect", "Entry/Exit", "Type")


def _combine_side(side: str, action: str) -> str:
    """Return what a row does, where its side names the position and `action` the order."""
    side, action = side.lower(), action.lower()
    if action.startswith(("clos", "exit", "to close")):
        return f"close {side}" if side in ("long", "short") else f"{side} to close"
    return action if side in ("long", "short") and re.match("buy|sell|cover", action) else side


def _read_fee_columns(
    mapped: MappedTable, instruments: Column, prices: Column
) -> tuple[Column, Column | None, Column | None]:
    """Return the fees, the part of them that is paid in the base asset, and those that have no price."""
    table, amounts = mapped.table, mapped.read_fees()
    if not table.has_column(*_FEE_ASSET_NAMES):
        return amounts, None, None
    assets = table.read_codes(*_FEE_ASSET_NAMES)
    bases = map_columns(lambda instrument: (split_pair(instrument.symbol) or [None])[0], instruments)
    currencies = map_columns(lambda instrument: instrument.currency, instruments)
    fees = convert_base_fees(amounts, assets, bases, currencies, prices)
    return fees.fees, choose_values(assets == bases, amounts, ZERO), fees.unpriced_fees


def parse_fills(mapped: MappedTable) -> None:
    table, sides = mapped.table, mapped.read_text(ColumnRole.SIDE)
    mapped.skip_unfilled_orders(_UNFILLED_STATUS)
    if ColumnRole.SIDE in mapped.columns and table.has_column(*_ACTION_NAMES):
        sides = map_columns(_combine_side, sides, table.read_text(*_ACTION_NAMES))
    # An option that expires or is assigned closes at zero, whichever side is open.
    is_removal = match_column(sides, "expir|assign|exercise")
    quantities = mapped.read_signed_quantities(choose_values(is_removal, "sell", sides))
    prices = table.parse_numbers("price", choose_values(is_removal, "0", mapped.read_text(ColumnRole.PRICE)))
    instruments = read_instruments(mapped)
    fees, base_fees, unpriced_fees = _read_fee_columns(mapped, instruments, prices)
    zone = table.find_header_zone(mapped.columns.get(ColumnRole.TIME, mapped.columns[ColumnRole.DATE]))
    times = table.parse_times(mapped.join_timestamps(ColumnRole.DATE, ColumnRole.TIME), zone)
    columns = FillColumns(
        instruments,
        times,
        quantities,
        prices,
        fees=fees,
        effects=choose_values(is_removal, PositionEffect.REMOVE, parse_effects(sides)),
        ids=mapped.read_ids(times),
        accounts=mapped.read_text(ColumnRole.ACCOUNT),
        base_fee_quantities=None if base_fees is None else choose_values(quantities > ZERO, base_fees, ZERO),
        unpriced_fees=unpriced_fees,
    )
    add_fills(table, columns)
