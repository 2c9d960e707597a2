"""Fees and P&L that a file states indirectly or in another asset."""

from dataclasses import dataclass
from decimal import Decimal

from app.engines.importers.columns import Column, build_column, choose_values, divide_columns, map_columns
from app.engines.positions.money import compute_pnl
from app.engines.positions.types import ZERO, Side, UnpricedFee

_CENT = Decimal("0.01")


@dataclass(frozen=True)
class FeeColumns:
    # In the currency of the instrument.
    fees: Column
    unpriced_fees: Column


def convert_fees(amounts: Column, fee_assets: Column, currencies: Column, rates: Column) -> FeeColumns:
    """Convert `amounts` to `currencies`. `rates` are units of the fee asset per unit of the currency.

    A fee in another asset whose rate is zero stays unpriced.
    """
    is_foreign = (fee_assets != currencies) & (fee_assets != "") & (amounts != ZERO)
    is_unpriced = is_foreign & (rates == ZERO)
    rows = zip(is_unpriced.tolist(), fee_assets.tolist(), amounts.tolist(), strict=True)
    return FeeColumns(
        choose_values(is_foreign, divide_columns(amounts, rates, ZERO), amounts),
        build_column(
            [UnpricedFee(asset[:12], amount) if has_fee else None for has_fee, asset, amount in rows]
        ),
    )


def convert_base_fees(
    amounts: Column, fee_assets: Column, bases: Column, quotes: Column, prices: Column
) -> FeeColumns:
    """Value the fees of spot fills: one in the base asset at the fill's price, one in a third not at all."""
    is_base_fee = fee_assets == bases
    return convert_fees(
        choose_values(is_base_fee, amounts * prices, amounts),
        choose_values(is_base_fee, quotes, fee_assets),
        quotes,
        rates=build_column([ZERO] * len(amounts)),
    )


def derive_fees(
    instruments: Column, signed_quantities: Column, prices: Column, cash_amounts: Column
) -> Column:
    """Return the gap between each fill's value and its net cash amount, which is negative for a buy."""
    multipliers = build_column([instrument.multiplier for instrument in instruments])
    gaps: Column = -cash_amounts - signed_quantities * prices * multipliers
    return choose_values(cash_amounts == ZERO, ZERO, gaps)


def reconcile_fees(stated_fees: Column, derived_fees: Column, signed_quantities: Column) -> Column:
    """Return `derived_fees` where a rounded price explains the difference, so that P&L equals the cash."""
    tolerances = map_columns(lambda qty: _CENT + abs(qty) * _CENT / 2, signed_quantities)
    is_rounding_gap = abs(derived_fees - stated_fees) <= tolerances
    return choose_values(is_rounding_gap, derived_fees, stated_fees)


def compute_gross_pnls(
    instruments: Column, signed_quantities: Column, entries: Column, exits: Column
) -> Column:
    rows = zip(instruments, signed_quantities, entries, exits, strict=True)
    return build_column(
        [
            compute_pnl(
                Side.LONG if qty > 0 else Side.SHORT, abs(qty), entry, exit_price, instrument.multiplier
            )
            for instrument, qty, entry, exit_price in rows
        ]
    )


def resolve_net_pnls(stated_pnls: Column, gross_pnls: Column, fees: Column) -> Column:
    """Return net P&L from a column that is after fees, unless it equals `gross_pnls`."""
    gaps: Column = abs(stated_pnls - gross_pnls)
    is_gross = (gaps <= _CENT) & (gaps < abs(fees) / 2)
    return choose_values(is_gross, stated_pnls - fees, stated_pnls)
