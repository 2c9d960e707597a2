"""Turns group totals into labelled tables. Each table but that of the rules sums to the net P&L."""

from collections.abc import Callable, Iterable, Mapping
from decimal import Decimal

from app.data.assets import find_asset
from app.engines.performance.closed_trades import Amounts, ClosedTrades
from app.engines.performance.labels import TAG_LABELS
from app.engines.performance.statistics import GroupTotal, total_broken_rules, total_groups
from app.features.judging.results import get_rule_title
from app.features.performance.schemas import PerformanceGroup

MAX_SYMBOL_COUNT = 20


def label_totals(
    totals: Iterable[GroupTotal], empty_label: str, get_label: Callable[[str], str] = str
) -> list[PerformanceGroup]:
    return [
        PerformanceGroup(label=get_label(total.key) if total.key else empty_label, **vars(total))
        for total in totals
    ]


def build_tag_table(trades: ClosedTrades, pnl: Amounts) -> list[PerformanceGroup]:
    return label_totals(_sort_by_pnl(total_groups(pnl, trades.tag)), "Untagged", TAG_LABELS.__getitem__)


def build_setup_table(trades: ClosedTrades, pnl: Amounts, names: Mapping[str, str]) -> list[PerformanceGroup]:
    return label_totals(_sort_by_pnl(total_groups(pnl, trades.setup)), "No setup", names.__getitem__)


def build_rule_table(trades: ClosedTrades, pnl: Amounts) -> list[PerformanceGroup]:
    """The costliest rule comes first."""
    return label_totals(reversed(_sort_by_pnl(total_broken_rules(trades, pnl))), "", get_rule_title)


def build_symbol_table(trades: ClosedTrades, pnl: Amounts) -> list[PerformanceGroup]:
    """List the symbols with the largest gains and losses, and sum the others in one row."""
    totals = sorted(total_groups(pnl, trades.symbol), key=lambda total: (-abs(total.net_pnl), total.key))
    rows, others = _sort_by_pnl(totals[:MAX_SYMBOL_COUNT]), totals[MAX_SYMBOL_COUNT:]
    if others:
        rows.append(
            GroupTotal(
                "",
                sum(total.trade_count for total in others),
                sum(total.win_count for total in others),
                sum((total.net_pnl for total in others), Decimal(0)),
            )
        )
    return label_totals(rows, "Other symbols", _get_display_symbol)


def _get_display_symbol(symbol: str) -> str:
    asset = find_asset(symbol)
    return asset.display_symbol if asset and asset.symbol == symbol else symbol


def _sort_by_pnl(totals: Iterable[GroupTotal]) -> list[GroupTotal]:
    return sorted(totals, key=lambda total: (-total.net_pnl, total.key))
