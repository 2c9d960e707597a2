"""Reads the columns of an unknown table by their roles."""

import re
from decimal import Decimal

from app.engines.importers.actions import match_trade_actions, parse_signs, skip_other_activity
from app.engines.importers.columns import Column, choose_values, extract_column, normalize_name
from app.engines.importers.formats.generic.column_names import OTHER_FEE_NAMES
from app.engines.importers.table import Table, Times
from app.engines.importers.types import ColumnRole, SkipReason
from app.engines.positions.types import ZERO

_MIDNIGHT = r"[ T]0?0:00(?::00(?:\.0+)?)?"


class MappedTable:
    def __init__(self, table: Table, columns: dict[ColumnRole, int]) -> None:
        self.table = table
        self.columns = columns

    def has_name(self, role: ColumnRole, *words: str) -> bool:
        name = normalize_name(self.table.header[self.columns[role]]) if role in self.columns else ""
        return any(word in name for word in words)

    def read_text(self, role: ColumnRole) -> Column:
        return self.table.read_column(self.columns.get(role))

    def read_numbers(self, label: str, role: ColumnRole, default: Decimal | None = None) -> Column:
        return self.table.parse_numbers(label, self.read_text(role), default)

    def join_timestamps(self, date_role: ColumnRole, time_role: ColumnRole) -> Column:
        texts = self.table.join_text(self.columns.get(date_role), self.columns.get(time_role))
        # A spreadsheet writes a plain date with midnight as its time.
        if all(re.search(f"{_MIDNIGHT}$", text) for text in texts if text):
            return extract_column(texts, f"(.*?){_MIDNIGHT}$")
        return texts

    def read_ids(self, times: Times) -> Column | None:
        """Return the ids with their times, since an unknown source may reuse an id in another file."""
        if ColumnRole.ID not in self.columns:
            return None
        ids = self.read_text(ColumnRole.ID)
        return choose_values(ids == "", "", ids + "|" + times.labels)

    def skip_unfilled_orders(self, status_pattern: str) -> None:
        """Skip by the filled quantity where there is one, since a cancelled order may be partly filled."""
        if self.has_name(ColumnRole.QUANTITY, "fill", "exec"):
            is_unfilled = self.read_numbers("quantity", ColumnRole.QUANTITY, ZERO) == ZERO
            self.table.skip_rows(is_unfilled & (self.table.read_text("Status") != ""), SkipReason.NOT_FILLED)
        elif self.table.has_column("Status"):
            self.table.skip_rows(self.table.match_text(status_pattern, "Status"), SkipReason.NOT_FILLED)

    def read_signed_quantities(self, sides: Column) -> Column:
        """Skip the rows whose entry in `sides` is not a trade. Without a side column, signs decide."""
        if ColumnRole.SIDE not in self.columns:
            return self.read_numbers("quantity", ColumnRole.QUANTITY)
        actions = choose_values(sides == "", self.table.read_text("Type", "Action", "Description"), sides)
        skip_other_activity(
            self.table, ~match_trade_actions(sides), actions, self.read_text(ColumnRole.PRICE)
        )
        signs = parse_signs(self.table, sides)
        quantities: Column = signs * abs(self.read_numbers("quantity", ColumnRole.QUANTITY))
        return quantities

    def read_fees(self) -> Column:
        """Return the costs. A file writes them with one sign, and a rebate with the other."""
        indexes = set(map(self.table.find_column, OTHER_FEE_NAMES)) - set(self.columns.values())
        indexes |= {self.columns.get(ColumnRole.COMMISSION), self.columns.get(ColumnRole.FEES)}
        total = self.table.fill_column(ZERO)
        for index in indexes - {None}:
            amounts = self.table.parse_numbers("fee", self.table.read_column(index), ZERO)
            # An ECN column may hold only rebates, so its sign shows no convention.
            is_negated = sum(amounts[self.table.is_active]) < 0 and index != self.table.find_column("ECN Fee")
            total = total - amounts if is_negated else total + amounts
        if ColumnRole.SWAP in self.columns:
            total = total - self.read_numbers("swap", ColumnRole.SWAP, ZERO)
        return total
