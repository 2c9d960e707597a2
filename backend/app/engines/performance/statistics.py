"""Money figures of closed trades in one currency."""

from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal

import numpy as np

from app.engines.performance.closed_trades import Amounts, ClosedTrades, IntArray, Labels, Mask

MAX_CURVE_POINT_COUNT = 240


@dataclass(frozen=True)
class GroupTotal:
    key: str
    trade_count: int
    win_count: int
    net_pnl: Decimal


@dataclass(frozen=True)
class CurvePoint:
    time: datetime
    net_pnl: Decimal
    # Of the trades that broke no rule.
    compliant_pnl: Decimal


@dataclass(frozen=True)
class Statistics:
    trade_count: int
    win_count: int
    loss_count: int
    net_pnl: Decimal
    compliant_pnl: Decimal
    max_drawdown: Decimal
    win_rate: float | None
    # None without a loss.
    profit_factor: float | None
    expectancy: Decimal | None
    average_win: Decimal | None
    average_loss: Decimal | None
    # Over the trades that have an initial stop.
    average_r: float | None


def compute_statistics(trades: ClosedTrades, pnl: Amounts) -> Statistics:
    is_win, is_loss, has_risk = pnl.units > 0, pnl.units < 0, trades.risk > 0
    gross_win, gross_loss = pnl.compute_total(is_win), pnl.compute_total(is_loss)
    equity = np.cumsum(pnl.units)[_list_last_rows_per_instant(trades)]
    peaks = np.maximum(np.maximum.accumulate(equity), 0)
    return Statistics(
        trade_count=len(trades),
        win_count=int(is_win.sum()),
        loss_count=int(is_loss.sum()),
        net_pnl=pnl.compute_total(),
        compliant_pnl=pnl.compute_total(trades.broken_count == 0),
        max_drawdown=pnl.convert_to_decimal((peaks - equity).max(initial=0)),
        win_rate=float(is_win.mean()) if len(trades) else None,
        profit_factor=float(gross_win / abs(gross_loss)) if gross_loss else None,
        expectancy=_compute_mean(pnl, np.ones(len(trades), bool)),
        average_win=_compute_mean(pnl, is_win),
        average_loss=_compute_mean(pnl, is_loss),
        average_r=float((trades.pnl[has_risk] / trades.risk[has_risk]).mean()) if has_risk.any() else None,
    )


def build_curve(trades: ClosedTrades, pnl: Amounts) -> list[CurvePoint]:
    """Return the cumulative P&L after each close. A long curve keeps evenly spaced points and its end."""
    rows = _list_last_rows_per_instant(trades)
    if len(rows) > MAX_CURVE_POINT_COUNT:
        rows = rows[np.linspace(0, len(rows) - 1, MAX_CURVE_POINT_COUNT).round().astype(np.int64)]
    equity = np.cumsum(pnl.units)
    compliant_equity = np.cumsum(np.where(trades.broken_count == 0, pnl.units, 0))
    return [
        CurvePoint(
            datetime.fromtimestamp(int(trades.closed_at[row]) // 10**6, UTC),
            pnl.convert_to_decimal(equity[row]),
            pnl.convert_to_decimal(compliant_equity[row]),
        )
        for row in rows
    ]


def total_groups(pnl: Amounts, groups: Labels) -> list[GroupTotal]:
    """Return the groups that have a trade, in the order of `groups.names`."""
    group_count = len(groups.names)
    sums = np.zeros(group_count, np.int64)
    np.add.at(sums, groups.codes, pnl.units)
    trade_counts = np.bincount(groups.codes, minlength=group_count)
    win_counts = np.bincount(groups.codes[pnl.units > 0], minlength=group_count)
    return [
        GroupTotal(
            groups.names[code],
            int(trade_counts[code]),
            int(win_counts[code]),
            pnl.convert_to_decimal(sums[code]),
        )
        for code in np.flatnonzero(trade_counts)
    ]


def total_broken_rules(trades: ClosedTrades, pnl: Amounts) -> list[GroupTotal]:
    """Return one total per broken rule. A trade counts under each rule that it broke."""
    return [
        GroupTotal(key, int(rows.sum()), int((pnl.units[rows] > 0).sum()), pnl.compute_total(rows))
        for key, rows in trades.match_broken_rules().items()
    ]


def _list_last_rows_per_instant(trades: ClosedTrades) -> IntArray:
    """Trades that closed at the same instant have no order, so the curve moves once by their sum."""
    return np.flatnonzero(np.diff(trades.closed_at, append=np.iinfo(np.int64).max))


def _compute_mean(pnl: Amounts, rows: Mask) -> Decimal | None:
    return pnl.convert_to_decimal(round(pnl.units[rows].mean())) if rows.any() else None
