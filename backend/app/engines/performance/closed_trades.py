"""Closed trades as columns, in closing order."""

from dataclasses import dataclass, fields
from decimal import Decimal
from typing import Any

import numpy as np
from numpy.typing import NDArray

from app.engines.market.types import FloatArray

IntArray = NDArray[np.int64]
Mask = NDArray[np.bool_]

_MAX_DECIMAL_PLACES = 8
# A float holds an integer of 15 digits exactly, and an int64 holds a sum of 18.
_MAX_AMOUNT_DIGITS = 15
_MAX_SUM_DIGITS = 18


@dataclass(frozen=True)
class Labels:
    """A text column: row `i` has the label `names[codes[i]]`. The empty label means "none"."""

    codes: IntArray
    names: list[str]

    def __getitem__(self, rows: Mask | IntArray) -> "Labels":
        return Labels(self.codes[rows], self.names)

    def match(self, *names: str) -> Mask:
        return np.array([name in names for name in self.names], dtype=bool)[self.codes]


@dataclass(frozen=True)
class Amounts:
    """Money as integer multiples of 10 ** -`decimal_places`, so that every grouping has the same total."""

    units: IntArray
    decimal_places: int

    @classmethod
    def from_floats(cls, values: FloatArray) -> "Amounts":
        """Keep 8 decimal places, or fewer if the amounts are too large for that."""
        magnitudes = np.abs(values)
        decimal_places = min(
            _MAX_DECIMAL_PLACES,
            _MAX_AMOUNT_DIGITS - len(str(int(magnitudes.max(initial=0)))),
            _MAX_SUM_DIGITS - len(str(int(magnitudes.sum()))),
        )
        return cls(np.rint(values * 10.0**decimal_places).astype(np.int64), decimal_places)

    def convert_to_decimal(self, units: int | np.integer[Any]) -> Decimal:
        return Decimal(int(units)).scaleb(-self.decimal_places).normalize()

    def compute_total(self, rows: Mask | None = None) -> Decimal:
        return self.convert_to_decimal((self.units if rows is None else self.units[rows]).sum())


@dataclass(frozen=True)
class ClosedTrades:
    # 16 bytes each.
    ids: NDArray[np.void]
    # Microseconds of Unix time.
    opened_at: IntArray
    closed_at: IntArray
    # Whether the source states the date of the entry, and whether it states its time too.
    has_entry_date: Mask
    has_entry_time: Mask
    # The currency of `pnl` and `risk`.
    currency: Labels
    pnl: FloatArray
    # 1R, or NaN without an initial stop.
    risk: FloatArray
    symbol: Labels
    side: Labels
    tag: Labels
    setup: Labels
    followed_count: IntArray
    broken_count: IntArray
    # The keys of the broken rules, separated by commas.
    broken_keys: Labels

    def __len__(self) -> int:
        return len(self.pnl)

    def __getitem__(self, rows: Mask | IntArray) -> "ClosedTrades":
        return ClosedTrades(*(getattr(self, column.name)[rows] for column in fields(self)))

    def match_broken_rules(self) -> dict[str, Mask]:
        """Return the trades that broke each rule that any trade broke."""
        key_lists = [names.split(",") for names in self.broken_keys.names]
        masks = {
            key: np.array([key in keys for keys in key_lists], dtype=bool)[self.broken_keys.codes]
            for key in sorted({key for keys in key_lists for key in keys if key})
        }
        return {key: mask for key, mask in masks.items() if mask.any()}
