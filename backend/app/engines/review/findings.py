"""The input and the output of a review, and the wording of its figures."""

from collections.abc import Mapping
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from app.engines.performance.closed_trades import ClosedTrades, Mask
from app.engines.wording.figures import format_money

# A loss up to this multiple of the initial risk is ordinary slippage and fees.
MAX_ORDINARY_LOSS_R = 1.2


@dataclass(frozen=True)
class ReviewInput:
    # All in `currency`.
    trades: ClosedTrades
    currency: str
    timezone: ZoneInfo
    rule_titles: Mapping[str, str]
    setup_names: Mapping[str, str]

    def format_money(self, amount: float) -> str:
        return format_money(amount, self.currency)


@dataclass(frozen=True)
class Finding:
    key: str
    title: str
    evidence: str
    # The trades behind it.
    rows: Mask
    # None for an observation, which claims no pattern.
    cost: float | None = None


def format_trade_count(rows: Mask) -> str:
    count = int(rows.sum())
    return f"{count:,} trade{'' if count == 1 else 's'}"
