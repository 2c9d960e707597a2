"""What the Interactive Brokers formats share: open and close codes, realised P&L and splits."""

import re
from decimal import Decimal

from app.engines.importers.columns import Column, choose_values, map_columns
from app.engines.importers.records import build_split
from app.engines.importers.table import Table
from app.engines.positions.types import ZERO, PositionEffect, Split

_SPLIT = re.compile(r"([^(]{1,64})\(.*?\bsplit (\d{1,6}) for ([1-9]\d{0,5})\b", re.IGNORECASE)


def _parse_effect(text: str) -> PositionEffect:
    codes = set(re.split(r"[;, ]+", text.upper()))
    if "C" in codes:
        return PositionEffect.CLOSE_OR_FLIP if "O" in codes else PositionEffect.CLOSE
    return PositionEffect.OPEN if "O" in codes else PositionEffect.UNKNOWN


def parse_effect_codes(texts: Column) -> Column:
    return map_columns(_parse_effect, texts)


def read_stated_pnls(table: Table, name: str, effects: Column) -> Column | None:
    """Return the realised P&L, except of assignments: those move an option's premium into the stock's P&L."""
    if not table.has_column(name):
        return None
    is_assignment = table.match_text(r"\b(A|Ex)\b", "Notes/Codes", "Notes", "Code")
    pnls = table.read_numbers("P&L", name, default=ZERO)
    # A fill whose cost basis the broker lacks has no open or close code, and a P&L of zero.
    is_unknown = (pnls == ZERO) & (effects == PositionEffect.UNKNOWN)
    return choose_values(is_assignment | is_unknown, None, pnls)


def read_splits(table: Table, accounts: Column) -> list[Split]:
    """Return the splits in a table of corporate actions, which lists a reverse split twice."""
    matches = map_columns(_SPLIT.match, table.read_text("Description", "ActionDescription"))
    table.ignore_rows(~matches.astype(bool))
    times = table.read_times("Date/Time", "ReportDate")
    splits = {}
    for index in table.list_active_indexes():
        symbol, new_count, old_count = matches[index].groups()
        ratio = Decimal(new_count) / Decimal(old_count)
        split = build_split(
            symbol.strip().upper(), accounts[index], times.instants[index], times.labels[index], ratio
        )
        splits[split.key] = split
    return [split for split in splits.values() if split.ratio]
