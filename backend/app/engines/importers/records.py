"""Turns the active rows of a table into fills, round trips and splits, each with its duplicate key."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import pairwise, repeat
from operator import attrgetter
from typing import Any

import numpy as np

from app.engines.importers.columns import Column, Mask, build_column, choose_values, map_columns
from app.engines.importers.table import Table, Times
from app.engines.importers.types import SkipReason
from app.engines.positions.types import (
    ONE,
    ZERO,
    Fill,
    InstrumentKind,
    PositionEffect,
    RoundTrip,
    Side,
    Split,
)

_MAX_ID_LENGTH = 80


@dataclass(frozen=True)
class FillColumns:
    """One column per field of `Fill`. A column that is None takes that field's default."""

    instruments: Column
    times: Times
    signed_quantities: Column
    prices: Column
    fees: Column | None = None
    effects: Column | None = None
    ids: Column | None = None
    accounts: Column | None = None
    base_fee_quantities: Column | None = None
    price_rates: Column | None = None
    hedge_sides: Column | None = None
    unpriced_fees: Column | None = None
    # The realised P&L that the file states for each fill, or None.
    stated_pnls: Column | None = None


@dataclass(frozen=True)
class RoundTripColumns:
    """One column per field of `RoundTrip`. A row whose closing instant is None is open."""

    instruments: Column
    signs: Column
    quantities: Column
    entries: Column
    exits: Column
    opening_times: Times
    closing_times: Times
    fees: Column
    pnls: Column
    ids: Column | None = None
    accounts: Column | None = None
    # Zero stands for none.
    stops: Column | None = None
    targets: Column | None = None
    is_pnl_stated: bool = True
    # Whether a row without an id may be open in one file and closed in a later one.
    may_be_open: bool = False


def _find_repeated_rows(ids: list[str], contents: list[str]) -> list[bool]:
    """Return which rows repeat both the id and the content of an earlier row."""
    seen_rows: set[tuple[str, str]] = set()
    is_repeated = []
    for row in zip(ids, contents, strict=True):
        is_repeated.append(bool(row[0]) and row in seen_rows)
        seen_rows.add(row)
    return is_repeated


def _build_keys(table: Table, ids: Column | None, contents: list[str]) -> Column:
    """Return the key of each active row, and skip rows that were pasted twice.

    The key is the row's id. Without one, or where a different row has taken it, it is the row's
    content and its occurrence number.
    """
    keys = table.fill_column("") if ids is None else ids.copy()
    id_texts = keys[table.is_active].tolist()
    # A spreadsheet rewrites a long id as "4.10E+10", which identifies nothing.
    id_texts = ["" if "E+" in text or len(text) > _MAX_ID_LENGTH else text for text in id_texts]
    active_indexes = np.flatnonzero(table.is_active)
    if any(id_texts) and len(set(id_texts)) < len(id_texts):
        is_repeated = np.zeros(len(keys), dtype=bool)
        is_repeated[active_indexes] = _find_repeated_rows(id_texts, contents)
        table.skip_rows(is_repeated, SkipReason.DUPLICATE_ID)
    taken_ids = {""}
    occurrence_counts: dict[str, int] = {}
    for index, (id_text, content) in enumerate(zip(id_texts, contents, strict=True)):
        if id_text in taken_ids:
            occurrence_counts[content] = occurrence = occurrence_counts.get(content, 0) + 1
            id_texts[index] = f"{content}#{occurrence}"
        taken_ids.add(id_text)
    keys[active_indexes] = build_column(id_texts)
    return keys


def _describe_rows(
    table: Table, instruments: Column, accounts: Column, labels: Column, quantities: Column, prices: Column
) -> list[str]:
    """Return the content of each active row, in a spelling that does not depend on the file's."""
    columns = (
        column[table.is_active].tolist() for column in (instruments, accounts, labels, quantities, prices)
    )
    return [
        f"{account}|{instrument.symbol}|{label}|{quantity.normalize()!s}|{price.normalize()!s}"
        for instrument, account, label, quantity, price in zip(*columns, strict=True)
    ]


def _detect_newest_first(symbols: list[str], instants: list[datetime], default: bool | None) -> bool:
    """Return whether the rows run backwards in time. Rows of one instant keep the direction of the others."""
    last_instants = dict(zip(symbols, instants, strict=True))
    first_instants = dict(zip(reversed(symbols), reversed(instants), strict=True))
    balance = sum(
        (first > last_instants[s]) - (first < last_instants[s]) for s, first in first_instants.items()
    )
    if balance:
        return balance > 0
    return bool(instants) and instants[0] > instants[-1] if default is None else default


def _read_accounts(table: Table, accounts: Column | None) -> Column:
    return (
        table.fill_column("")
        if accounts is None
        else map_columns(lambda text: text[:_MAX_ID_LENGTH], accounts)
    )


def add_fills(table: Table, columns: FillColumns, is_newest_first: bool | None = None) -> None:
    """Add a fill per active row. `is_newest_first` applies where the times do not show the row order."""
    table.reject_rows(columns.signed_quantities == ZERO, "the quantity is zero")
    # Only futures can trade below zero.
    for index in table.list_active_indexes(columns.prices < ZERO):
        if columns.instruments[index].kind is not InstrumentKind.FUTURE:
            table.reject_row(index, "the price is negative")
    accounts, times = _read_accounts(table, columns.accounts), columns.times
    contents = _describe_rows(
        table, columns.instruments, accounts, times.labels, columns.signed_quantities, columns.prices
    )
    keys = _build_keys(table, columns.ids, contents)

    indexes = np.flatnonzero(table.is_active)
    symbols = [instrument.symbol for instrument in columns.instruments[indexes].tolist()]
    if _detect_newest_first(symbols, times.instants[indexes].tolist(), is_newest_first):
        indexes = indexes[::-1]

    def select_values(column: Column | None, default: object = None) -> Any:  # noqa: ANN401
        return repeat(default) if column is None else column[indexes].tolist()

    fills = list(
        map(
            Fill,
            select_values(keys),
            select_values(columns.instruments),
            select_values(times.instants),
            select_values(columns.signed_quantities),
            select_values(columns.prices),
            select_values(columns.fees, ZERO),
            select_values(columns.base_fee_quantities, ZERO),
            select_values(columns.price_rates, ONE),
            select_values(columns.effects, PositionEffect.UNKNOWN),
            select_values(accounts),
            select_values(columns.hedge_sides),
            select_values(times.has_time_of_day),
            repeat(0),
            select_values(table.lines),
            select_values(columns.unpriced_fees),
        )
    )
    table.result.activity.fills += fills
    if columns.stated_pnls is not None:
        pnls = zip(keys[indexes], columns.stated_pnls[indexes], strict=True)
        table.result.stated_pnl_by_key.update((key, pnl) for key, pnl in pnls if pnl is not None)


def number_simultaneous_fills(fills: list[Fill]) -> None:
    """Set `sequence` to the rank of each fill among those of its symbol and instant, in list order."""
    fills_by_symbol: dict[str, list[Fill]] = defaultdict(list)
    for fill in fills:
        fills_by_symbol[fill.instrument.symbol].append(fill)
    for symbol_fills in fills_by_symbol.values():
        for previous, fill in pairwise(sorted(symbol_fills, key=attrgetter("executed_at"))):
            if fill.executed_at == previous.executed_at:
                fill.sequence = previous.sequence + 1


def _match_missing(instants: Column) -> Mask:
    return ~instants.astype(bool)


def add_round_trips(table: Table, columns: RoundTripColumns) -> list[RoundTrip]:
    """Add a round trip per active row, and return them in row order."""
    opening, closing = columns.opening_times, columns.closing_times
    is_open, has_no_opening = _match_missing(closing.instants), _match_missing(opening.instants)
    table.reject_rows(is_open & has_no_opening, "the date is empty")
    table.reject_rows(columns.quantities == ZERO, "the quantity is zero")
    # An end without a time of day has a nominal one, so only its day can be compared.
    is_timed = opening.has_time_of_day.astype(bool) & closing.has_time_of_day.astype(bool)
    is_reversed = [
        bool(start and end) and (end < start if has_times else (start - end).days > 0)
        for start, end, has_times in zip(opening.instants, closing.instants, is_timed, strict=True)
    ]
    table.reject_rows(np.array(is_reversed, dtype=bool), "the trade closes before it opens")
    accounts, quantities = _read_accounts(table, columns.accounts), abs(columns.quantities)
    # An open row shares only its opening with the closed row that later replaces it. Where no row is open,
    # the closing time tells apart the exits of one entry.
    labels = choose_values(
        ~has_no_opening & columns.may_be_open, opening.labels, opening.labels + closing.labels
    )
    contents = _describe_rows(
        table, columns.instruments, accounts, labels, columns.signs * quantities, columns.entries
    )
    keys = _build_keys(table, columns.ids, contents)
    round_trips = [
        RoundTrip(
            key=keys[index],
            instrument=columns.instruments[index],
            side=Side.LONG if columns.signs[index] > 0 else Side.SHORT,
            qty=quantities[index],
            entry=columns.entries[index],
            exit=None if is_open[index] else columns.exits[index],
            opened_at=opening.instants[index],
            closed_at=None
            if is_open[index]
            else max(filter(None, (opening.instants[index], closing.instants[index]))),
            fees=columns.fees[index],
            pnl=None if is_open[index] else columns.pnls[index],
            stop=None if columns.stops is None else columns.stops[index] or None,
            target=None if columns.targets is None else columns.targets[index] or None,
            reports_stops=columns.stops is not None,
            account=accounts[index],
            has_time_of_day=(closing if has_no_opening[index] else opening).has_time_of_day[index],
            line=table.lines[index],
        )
        for index in table.list_active_indexes()
    ]
    table.result.activity.round_trips += round_trips
    if columns.is_pnl_stated:
        table.result.stated_pnl_by_key.update(
            {trip.key: trip.pnl for trip in round_trips if trip.pnl is not None}
        )
    return round_trips


def build_split(
    symbol: str, account: str, instant: datetime, label: str, ratio: Decimal, added_qty: Decimal | None = None
) -> Split:
    return Split(f"split|{account}|{symbol}|{label[:10]}", symbol, instant, ratio, account, added_qty)


def take_share_splits(
    table: Table, mask: Mask, symbols: Column, accounts: Column, times: Times, added_quantities: Column
) -> None:
    """Add a split for each row of `mask`, which states the shares received instead of the ratio."""
    for index in table.list_active_indexes(mask):
        instant, label = times.instants[index], times.labels[index]
        split = build_split(symbols[index], accounts[index], instant, label, ONE, added_quantities[index])
        table.result.activity.splits.append(split)
    table.consume_rows(mask)
