"""The figures of a trade before it is taken."""

from dataclasses import dataclass
from decimal import Decimal, localcontext

from app.engines.positions.money import EXACT_CONTEXT, compute_pnl, compute_value, divide
from app.engines.positions.types import ZERO, Side


@dataclass(frozen=True)
class TradeTerms:
    """`fees` is in the currency of the prices; `rate` converts that to the currency of the figures."""

    side: Side
    entry: Decimal
    stop: Decimal
    target: Decimal
    fees: Decimal
    multiplier: Decimal
    rate: Decimal


@dataclass(frozen=True)
class TradeFigures:
    reward_risk: Decimal
    total_risk: Decimal
    possible_profit: Decimal
    position_value: Decimal


def _compute_result(terms: TradeTerms, qty: Decimal, exit_price: Decimal, fees: Decimal) -> Decimal:
    return compute_pnl(terms.side, qty, terms.entry, exit_price, terms.multiplier, fees) * terms.rate


def compute_figures(terms: TradeTerms, qty: Decimal) -> TradeFigures:
    with localcontext(EXACT_CONTEXT):
        return TradeFigures(
            reward_risk=divide(terms.target - terms.entry, terms.entry - terms.stop),
            total_risk=-_compute_result(terms, qty, terms.stop, terms.fees),
            possible_profit=_compute_result(terms, qty, terms.target, terms.fees),
            position_value=compute_value(qty, terms.entry, terms.multiplier) * terms.rate,
        )


def compute_max_qty(terms: TradeTerms, risk_limit: Decimal, qty_step: Decimal) -> Decimal:
    """Return the largest multiple of `qty_step` whose total risk is at most `risk_limit`. It may be 0."""
    with localcontext(EXACT_CONTEXT):
        budget = max(risk_limit - terms.fees * terms.rate, ZERO)
        step_risk = -_compute_result(terms, qty_step, terms.stop, ZERO)
        return (budget // step_risk * qty_step).normalize()
