"""A table of fills or round trips in no known format, read by common column names or the user's mapping."""

from decimal import Decimal

from app.engines.importers.actions import match_trade_actions, parse_effects, parse_signs, skip_other_activity
from app.engines.importers.amounts import compute_gross_pnls, convert_fees, resolve_net_pnls
from app.engines.importers.columns import Column, choose_values, map_columns, match_column
from app.engines.importers.errors import MissingColumnsError
from app.engines.importers.formats.column_names import match_column_roles
from app.engines.importers.instruments import build_instruments, build_lot_instruments, find_lot_sizes
from app.engines.importers.records import FillColumns, RoundTripColumns, add_fills, add_round_trips
from app.engines.importers.source import FileFormat, Header, Source
from app.engines.importers.table import Table, Times
from app.engines.importers.types import ColumnMapping, ColumnRole, SkipReason
from app.engines.positions.types import ONE, ZERO

_OTHER_FEE_NAMES = ("SEC", "TAF", "NSCC", "ECN Fee", "Reg Fee", "Exchange Fee", "Clearing Fee", "Stamp Duty")
_FEE_ASSET_NAMES = ("Fee Currency", "Fee Asset", "Fee Coin", "Commission Currency")
_REQUIRED_ROLES = (ColumnRole.SYMBOL, ColumnRole.QUANTITY, ColumnRole.PRICE, ColumnRole.DATE)


def score_header(header: Header) -> tuple[int, int]:
    """Rank a candidate header by the columns recognised in it, then by its width."""
    return len(match_column_roles(header.indexes)), len(header.indexes)


def has_required_columns(header: Header) -> bool:
    return match_column_roles(header.indexes).keys() >= set(_REQUIRED_ROLES)


class _MappedTable:
    def __init__(self, table: Table, columns: dict[ColumnRole, int]) -> None:
        self.table = table
        self.columns = columns

    def read_text(self, role: ColumnRole) -> Column:
        return self.table.read_column(self.columns.get(role))

    def read_numbers(self, label: str, role: ColumnRole, default: Decimal | None = None) -> Column:
        return self.table.parse_numbers(label, self.read_text(role), default)

    def join_timestamps(self, date_role: ColumnRole, time_role: ColumnRole) -> Column:
        return self.table.join_text(self.columns.get(date_role), self.columns.get(time_role))

    def read_ids(self, times: Times) -> Column:
        """Return the ids with their times, since an unknown source may reuse an id in another file."""
        if ColumnRole.ID not in self.columns:
            return self.table.fill_column("")
        ids = self.read_text(ColumnRole.ID)
        return choose_values(ids == "", "", ids + "|" + times.labels)

    def read_signed_quantities(self) -> Column:
        quantities = self.read_numbers("quantity", ColumnRole.QUANTITY)
        if ColumnRole.SIDE in self.columns:
            quantities = parse_signs(self.table, self.read_text(ColumnRole.SIDE)) * abs(quantities)
        return quantities

    def read_fees(self) -> Column:
        """Return the costs. A file writes them with one sign, and a rebate with the other."""
        total = -self.read_numbers("swap", ColumnRole.SWAP, ZERO)
        other_indexes = set(map(self.table.find_column, _OTHER_FEE_NAMES)) - set(self.columns.values())
        for index in {
            self.columns.get(ColumnRole.COMMISSION),
            self.columns.get(ColumnRole.FEES),
            *other_indexes,
        } - {None}:
            amounts = self.table.parse_numbers("fee", self.table.read_column(index), ZERO)
            total = total + (-amounts if sum(amounts[self.table.is_active]) < 0 else amounts)
        return total

    def has_name(self, role: ColumnRole, word: str) -> bool:
        return role in self.columns and word in self.table.header[self.columns[role]].lower()

    def build_instruments(self) -> Column:
        table, symbols = self.table, map_columns(str.upper, self.read_text(ColumnRole.SYMBOL))
        currencies = map_columns(str.upper, self.read_text(ColumnRole.CURRENCY))
        is_in_lots = self.has_name(ColumnRole.QUANTITY, "lot") or ColumnRole.SWAP in self.columns
        if not is_in_lots or ColumnRole.MULTIPLIER in self.columns:
            multipliers = self.read_numbers("multiplier", ColumnRole.MULTIPLIER, ZERO)
        elif {ColumnRole.PNL, ColumnRole.EXIT_PRICE} <= self.columns.keys():
            # The file's own P&L is used, so the size of a lot is not needed.
            return build_lot_instruments(table, symbols, next(filter(None, currencies), None))
        else:
            multipliers = find_lot_sizes(table, symbols)
        return build_instruments(table, symbols, currencies=currencies, multipliers=multipliers)

    def resolve_net_pnls(self, stated_pnls: Column, gross_pnls: Column, fees: Column) -> Column:
        if self.has_name(ColumnRole.PNL, "net"):
            return stated_pnls
        # Forex platforms list profit, swap and commission side by side.
        if self.has_name(ColumnRole.PNL, "gross") or ColumnRole.SWAP in self.columns:
            net_pnls: Column = stated_pnls - fees
            return net_pnls
        return resolve_net_pnls(stated_pnls, gross_pnls, fees)


def _parse_table(source: Source) -> None:
    table = source.open_table()
    columns = match_column_roles(source.header.indexes)
    if source.options.columns is not None:
        columns = {role: index for role, index in source.options.columns.items() if index < len(table.header)}
    examples = [
        next(filter(None, table.read_column(index)[:50]), "")[:60] for index in range(len(table.header))
    ]
    mapping = source.result.mapping = ColumnMapping(
        [name.strip()[:60] for name in table.header], examples, columns
    )
    mapped = _MappedTable(table, columns)
    missing_roles = [role for role in _REQUIRED_ROLES if role not in columns]
    # Without a side, only negative quantities can show the sells.
    has_signs = match_column(mapped.read_text(ColumnRole.QUANTITY)[:5000], r"^[-−(]").any()
    sides = mapped.read_text(ColumnRole.SIDE)
    if table.rows and source.options.columns is None and not match_trade_actions(sides).any():
        # A column such as "Type" may hold something other than sides.
        columns.pop(ColumnRole.SIDE, None)
        missing_roles += [] if has_signs else [ColumnRole.SIDE]
    if missing_roles:
        raise MissingColumnsError(list(missing_roles), mapping)

    if table.has_column("Status"):
        is_unfilled = table.match_text("cancel|reject|expired|pending|working", "Status")
        table.skip_rows(is_unfilled, SkipReason.NOT_FILLED)
    if ColumnRole.SIDE in columns:
        actions = choose_values(sides == "", table.read_text("Type", "Action", "Description"), sides)
        skip_other_activity(table, ~match_trade_actions(sides), actions, mapped.read_text(ColumnRole.PRICE))
    if ColumnRole.EXIT_PRICE in columns:
        _parse_round_trips(mapped)
    else:
        _parse_fills(mapped)


def _parse_fills(mapped: _MappedTable) -> None:
    table = mapped.table
    zone = table.find_header_zone(mapped.columns.get(ColumnRole.TIME, mapped.columns[ColumnRole.DATE]))
    instruments, fees, unpriced_fees = mapped.build_instruments(), mapped.read_fees(), None
    if table.has_column(*_FEE_ASSET_NAMES):
        currencies = map_columns(lambda instrument: instrument.currency, instruments)
        converted = convert_fees(
            fees, table.read_codes(*_FEE_ASSET_NAMES), currencies, table.fill_column(ZERO)
        )
        fees, unpriced_fees = converted.fees, converted.unpriced_fees
    times = table.parse_times(mapped.join_timestamps(ColumnRole.DATE, ColumnRole.TIME), zone)
    columns = FillColumns(
        instruments,
        times,
        mapped.read_signed_quantities(),
        mapped.read_numbers("price", ColumnRole.PRICE),
        fees=fees,
        unpriced_fees=unpriced_fees,
        effects=parse_effects(mapped.read_text(ColumnRole.SIDE)),
        ids=mapped.read_ids(times),
        accounts=mapped.read_text(ColumnRole.ACCOUNT),
    )
    add_fills(table, columns)


def _parse_round_trips(mapped: _MappedTable) -> None:
    table = mapped.table
    instruments, quantities = mapped.build_instruments(), mapped.read_signed_quantities()
    entries, exit_texts = (
        mapped.read_numbers("entry price", ColumnRole.PRICE),
        mapped.read_text(ColumnRole.EXIT_PRICE),
    )
    starts = mapped.join_timestamps(ColumnRole.DATE, ColumnRole.TIME)
    # An exit with only a time of day, or with no time at all, is on the day of the entry.
    end_date_role = ColumnRole.EXIT_DATE if ColumnRole.EXIT_DATE in mapped.columns else ColumnRole.DATE
    is_clock = match_column(mapped.read_text(ColumnRole.EXIT_DATE), r"^\d\d?:[\d:]+ ?([ap]m)?$")
    ends = choose_values(
        is_clock,
        mapped.join_timestamps(ColumnRole.DATE, ColumnRole.EXIT_DATE),
        mapped.join_timestamps(end_date_role, ColumnRole.EXIT_TIME),
    )
    has_exit_date = mapped.read_text(ColumnRole.EXIT_DATE) != ""
    is_open = ~match_column(exit_texts, r"\w") & ~has_exit_date
    table.reject_rows(~is_open & (ends == ""), "the exit date is empty")
    exits = table.parse_numbers("exit price", choose_values(is_open, "0", exit_texts))
    fees = mapped.read_fees()
    gross_pnls = compute_gross_pnls(instruments, quantities, entries, exits)
    pnl_texts = mapped.read_text(ColumnRole.PNL)
    net_pnls = mapped.resolve_net_pnls(table.parse_numbers("P&L", pnl_texts, ZERO), gross_pnls, fees)
    has_no_pnl = ~match_column(pnl_texts, r"\d")
    is_lot_size_unknown = map_columns(lambda instrument: instrument.is_qty_in_lots, instruments).astype(bool)
    table.reject_rows(has_no_pnl & is_lot_size_unknown & ~is_open, "the P&L is empty")
    has_stops = ColumnRole.STOP in mapped.columns
    zone = table.find_header_zone(mapped.columns[ColumnRole.DATE])
    opening_times, closing_times = table.parse_period(starts, choose_values(is_open, "", ends), zone)
    columns = RoundTripColumns(
        instruments,
        choose_values(quantities > ZERO, ONE, -ONE),
        quantities,
        entries,
        exits,
        opening_times,
        closing_times,
        fees=fees,
        pnls=choose_values(has_no_pnl, gross_pnls - fees, net_pnls),
        ids=mapped.read_ids(opening_times),
        may_be_open=True,
        accounts=mapped.read_text(ColumnRole.ACCOUNT),
        stops=mapped.read_numbers("stop", ColumnRole.STOP, ZERO) if has_stops else None,
        targets=mapped.read_numbers("target", ColumnRole.TARGET, ZERO),
        is_pnl_stated=ColumnRole.PNL in mapped.columns,
    )
    add_round_trips(table, columns)


FORMAT = FileFormat("generic", "Table of trades", "other", [], _parse_table)
