"""Checks a trade before it is taken. Nothing is stored: the journal saves a planned trade."""

from decimal import Decimal

from app.core.errors import InvalidRequestError
from app.core.runtime import Context
from app.engines.indicators.formulas import compute_atr_percent
from app.engines.indicators.history import BarHistory
from app.engines.market.types import Asset, Timeframe
from app.engines.positions.money import is_on_loss_side
from app.engines.positions.types import ONE, Instrument, InstrumentKind, Side
from app.engines.trade_planning import TradeTerms, compute_figures, compute_max_qty
from app.features.accounts.models import User
from app.features.judging.checks import HypotheticalTrade, check_hypothetical_trade, get_risk_limit
from app.features.market.bar_store import read_bars
from app.features.market.quotes import list_quotes
from app.features.market.service import describe_asset
from app.features.planner.schemas import ChartStart, PlanCheck, PlanCheckRequest, PlannerInstrument
from app.features.plans.service import find_default_plan, get_plan
from app.features.trades.conversion import find_base_rate
from app.features.trades.instruments import find_traded_asset, resolve_instrument

_ATR_PERIOD = 14
_PREFERRED_TIMEFRAMES = (
    Timeframe.ONE_HOUR,
    Timeframe.ONE_DAY,
    Timeframe.FIFTEEN_MINUTES,
    Timeframe.FIVE_MINUTES,
)
# Every other kind trades in whole units.
_FRACTIONAL_QTY_STEPS = {InstrumentKind.CRYPTO_SPOT: Decimal("0.000001"), InstrumentKind.CFD: Decimal("0.01")}
_SIZE_UNITS = {
    InstrumentKind.EQUITY: "shares",
    InstrumentKind.OPTION: "contracts",
    InstrumentKind.FUTURE: "contracts",
}


def _get_size_unit(instrument: Instrument, asset: Asset | None) -> str:
    if asset and asset.is_pair and instrument.kind is not InstrumentKind.CFD:
        return asset.symbol.removesuffix(asset.currency)
    return _SIZE_UNITS.get(instrument.kind, "units")


def _find_chart_start(context: Context, asset: Asset) -> ChartStart | None:
    for timeframe in _PREFERRED_TIMEFRAMES:
        bars = read_bars(context, asset.symbol, timeframe)
        if len(bars) > _ATR_PERIOD:
            (atr_percents,) = compute_atr_percent(BarHistory(bars, asset.calendar, timeframe), _ATR_PERIOD)
            (quote,) = list_quotes(context, [asset])
            return ChartStart(
                timeframe=timeframe, price=quote.price, atr=quote.price * atr_percents[-1] / 100
            )
    return None


def describe_instrument(context: Context, user: User, symbol: str) -> PlannerInstrument:
    instrument = resolve_instrument(symbol)
    asset = find_traded_asset(symbol, instrument.kind)
    rate = find_base_rate(context, user, instrument.currency)
    return PlannerInstrument(
        symbol=asset.symbol if asset else symbol,
        asset=describe_asset(context, asset) if asset else None,
        chart_start=_find_chart_start(context, asset) if asset else None,
        multiplier=instrument.multiplier,
        currency=instrument.currency,
        figure_currency=user.base_currency if rate else instrument.currency,
        figure_rate=rate or ONE,
        size_unit=_get_size_unit(instrument, asset),
    )


def _validate_prices(request: PlanCheckRequest) -> None:
    loss_side, profit_side = ("below", "above") if request.side is Side.LONG else ("above", "below")
    reasons = {}
    if not is_on_loss_side(request.side, request.entry, request.stop):
        reasons["stop"] = f"stop of a {request.side} trade must be {loss_side} entry"
    if not is_on_loss_side(request.side, request.target, request.entry):
        reasons["target"] = f"target of a {request.side} trade must be {profit_side} entry"
    if reasons:
        raise InvalidRequestError("; ".join(reasons.values()), reasons)


def check_trade(context: Context, user: User, request: PlanCheckRequest) -> PlanCheck:
    _validate_prices(request)
    setup = get_plan(context, user, request.setup_plan_id) if request.setup_plan_id else None
    if setup and setup.direction is not request.side:
        reason = f"setupPlanId is a {setup.direction} plan, but side is {request.side}"
        raise InvalidRequestError(reason, {"setupPlanId": reason})
    instrument = resolve_instrument(request.symbol)
    asset = find_traded_asset(request.symbol, instrument.kind)
    rate = find_base_rate(context, user, instrument.currency)
    terms = TradeTerms(
        request.side,
        request.entry,
        request.stop,
        request.target,
        request.fees,
        instrument.multiplier,
        rate or ONE,
    )

    plan = setup or find_default_plan(context, user)
    risk_limit = get_risk_limit(user, plan) if plan and rate else None
    qty_step = _FRACTIONAL_QTY_STEPS.get(instrument.kind, ONE)
    risk_rule_qty = None if risk_limit is None else compute_max_qty(terms, risk_limit, qty_step)
    qty = request.qty or risk_rule_qty or ONE

    figures = compute_figures(terms, qty)
    trade = HypotheticalTrade(
        symbol=asset.symbol if asset else request.symbol,
        kind=instrument.kind,
        qty=qty,
        entry=request.entry,
        stop=request.stop,
        target=request.target,
        risk=figures.total_risk if rate else None,
        position_value=figures.position_value if rate else None,
    )
    return PlanCheck(
        qty=qty,
        risk_rule_qty=risk_rule_qty,
        reward_risk=float(figures.reward_risk),
        total_risk=figures.total_risk,
        possible_profit=figures.possible_profit,
        currency=user.base_currency if rate else instrument.currency,
        rule_results=check_hypothetical_trade(context, user, trade, setup),
    )
