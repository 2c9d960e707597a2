"""The money formulas. Every P&L, risk and position value comes from `compute_value`."""

from decimal import Context, Decimal, localcontext

from app.engines.positions.types import ONE, ZERO, Side

# Sums and products of the largest accepted inputs are exact at this precision.
EXACT_CONTEXT = Context(prec=120)
# Only division rounds, to 20 significant digits.
divide = Context(prec=20).divide


def compute_value(
    qty: Decimal, price: Decimal, multiplier: Decimal = ONE, is_inverse: bool = False
) -> Decimal:
    """Return the value of `qty` at `price`. An inverse contract is valued in its base asset."""
    return divide(qty * multiplier, price) if is_inverse else qty * price * multiplier


def compute_gross_pnl(side: Side, entry_value: Decimal, exit_value: Decimal, is_inverse: bool) -> Decimal:
    """Return the P&L before fees. The value of an inverse contract falls as its price rises."""
    return exit_value - entry_value if (side is Side.LONG) != is_inverse else entry_value - exit_value


def compute_pnl(
    side: Side,
    qty: Decimal,
    entry_price: Decimal,
    exit_price: Decimal,
    multiplier: Decimal = ONE,
    fees: Decimal = ZERO,
    is_inverse: bool = False,
) -> Decimal:
    """Return the net P&L of `qty` entered at `entry_price` and closed at `exit_price`."""
    with localcontext(EXACT_CONTEXT):
        entry_value = compute_value(qty, entry_price, multiplier, is_inverse)
        exit_value = compute_value(qty, exit_price, multiplier, is_inverse)
        return compute_gross_pnl(side, entry_value, exit_value, is_inverse) - fees


def is_on_loss_side(side: Side, reference_price: Decimal, price: Decimal) -> bool:
    """Return whether `price` is strictly below `reference_price` for a long, or above it for a short."""
    return price < reference_price if side is Side.LONG else price > reference_price
