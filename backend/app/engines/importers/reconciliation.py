"""Sets the P&L that grouping gives beside the P&L that the file states, and lists the file's problems."""

from dataclasses import dataclass
from decimal import Decimal

from app.engines.importers.types import InvalidRow, ParsedFile
from app.engines.positions.grouping import group_activity
from app.engines.positions.types import ZERO, Fill


@dataclass
class PnlComparison:
    currency: str
    trade_count: int = 0
    computed_pnl: Decimal = ZERO
    stated_pnl: Decimal = ZERO


def compare_pnl(parsed: ParsedFile) -> list[PnlComparison]:
    """Return both totals by currency, over the trades that the file holds from open to close."""
    if not parsed.stated_pnl_by_key:
        return []
    grouping = group_activity(parsed.activity)
    orphan_keys = {fill.key for fill in grouping.orphan_closes}
    comparisons: dict[str, PnlComparison] = {}
    for position in grouping.positions:
        exit_keys = {leg.key for leg in position.legs if not leg.is_entry}
        if (
            position.pnl is None
            or exit_keys & orphan_keys
            or not exit_keys <= parsed.stated_pnl_by_key.keys()
        ):
            continue
        currency = position.instrument.currency
        comparison = comparisons.setdefault(currency, PnlComparison(currency))
        comparison.trade_count += 1
        comparison.computed_pnl += position.pnl + (
            position.fees if parsed.is_stated_pnl_before_fees else ZERO
        )
        comparison.stated_pnl += sum(parsed.stated_pnl_by_key[key] for key in exit_keys)
    return list(comparisons.values())


def list_invalid_rows(parsed: ParsedFile, orphan_closes: list[Fill]) -> list[InvalidRow]:
    """Return the rows that could not be read and the closes without an opening fill, by line."""
    orphan_rows = [
        InvalidRow(
            fill.line or 0,
            "no opening fill for this close",
            f"{fill.instrument.symbol} · {'buy' if fill.signed_qty > 0 else 'sell'}"
            f" {abs(fill.signed_qty).normalize():f} · an earlier file completes it",
        )
        for fill in orphan_closes
    ]
    return sorted([*parsed.invalid_rows, *orphan_rows], key=lambda row: row.line)
