from decimal import Decimal

import pytest

from app.engines.market.types import Timeframe
from app.engines.positions.types import ExchangeRate, Instrument, InstrumentKind
from app.features.accounts.models import User
from app.features.trades.schemas import TradeCreation
from app.features.trades.service import create_trade
from tests.support.fills import build_fill
from tests.support.market import store_closes
from tests.trades.conftest import CLOSED_TRADE


@pytest.fixture
def store_rate(runtime):
    return lambda pair, rate: store_closes(runtime, pair, Timeframe.ONE_DAY, [rate] * 10)


@pytest.mark.parametrize(
    ("currency", "expected"), [("EUR", "125"), ("JPY", "0.8"), ("GBX", "1.5"), ("USDT", "100")]
)
def test_pnl_converts_by_the_stored_bars(store_rate, add_trade, currency, expected):
    for pair, rate in (("EURUSD", 1.25), ("USDJPY", 125), ("GBPUSD", 1.5)):
        store_rate(pair, rate)

    assert Decimal(add_trade(currency=currency)["basePnl"]) == Decimal(expected)


def test_trade_converts_when_its_bars_arrive(store_rate, add_trade, list_trades):
    assert add_trade(currency="EUR")["basePnl"] is None

    store_rate("EURUSD", 1.25)

    assert Decimal(list_trades()[0]["basePnl"]) == 125


def test_write_that_waited_for_a_currency_change_uses_the_new_currency(
    runtime, pro_user, pro_client, store_rate
):
    store_rate("USDJPY", 120)
    with runtime.open_context() as context:
        user = context.session.get_one(User, pro_user.id)
        pro_client.patch("/account", json={"baseCurrency": "JPY"})

        assert create_trade(context, user, TradeCreation.model_validate(CLOSED_TRADE)).base_pnl == 12_000


def test_old_bar_gives_no_rate_for_a_later_trade(store_rate, clock, add_trade):
    store_rate("EURUSD", 1.25)
    clock.advance(days=10)

    assert add_trade(currency="EUR", closedAt=clock.now.isoformat())["basePnl"] is None


def test_new_base_currency_converts_through_the_dollar(pro_client, store_rate, add_trade, list_trades):
    store_rate("EURUSD", 1.25)
    store_rate("USDJPY", 120)
    add_trade(currency="EUR")

    pro_client.patch("/account", json={"baseCurrency": "JPY"})

    assert Decimal(list_trades()[0]["basePnl"]) == 15_000


def test_sources_rate_precedes_the_bars(store_rate, store_fills, list_trades):
    store_rate("EURUSD", 1.25)
    fields = {
        "instrument": Instrument("SAP", InstrumentKind.EQUITY, "EUR"),
        "source_rate": ExchangeRate("USD", Decimal("1.1")),
    }

    store_fills(build_fill(0, 10, 100, **fields), build_fill(1, -10, 110, **fields))

    assert Decimal(list_trades()[0]["basePnl"]) == 110
