import subprocess
import sys

import httpx
import pytest

from app.providers.brokers import binance
from app.providers.brokers.credentials import Credentials
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.exchange_client import Endpoint, ExchangeClient
from app.providers.brokers.markets import MarketCache
from app.providers.brokers.protocol import RateBudget
from app.providers.brokers.session import VenueSession
from tests.connections.conftest import UnlimitedThrottle
from tests.connections.venues.coinbase import Coinbase
from tests.connections.venues.kraken import Kraken


def create_client(http_client):
    credentials = Credentials(api_key="key", api_secret="secret")
    return ExchangeClient(
        binance.SPEC, VenueSession(credentials, UnlimitedThrottle(), http_client, MarketCache())
    )


def test_unlisted_endpoint_is_refused_before_it_is_sent(venue, loopback_client):
    order = Endpoint(("private",), "order", RateBudget("spot", "1/second"), method="POST")

    with pytest.raises(PermissionError):
        create_client(loopback_client).call_endpoint(order)
    assert venue.requests == []


def test_ccxt_cannot_send_an_order(venue, loopback_client):
    with pytest.raises(PermissionError):
        create_client(loopback_client)._exchange.privatePostOrder({"symbol": "BTCUSDT"})
    assert venue.requests == []


def test_timeout_is_an_outage_that_names_no_url():
    def raise_timeout(request):
        raise httpx.ReadTimeout(str(request.url))

    client = create_client(httpx.Client(transport=httpx.MockTransport(raise_timeout)))

    with pytest.raises(BrokerError) as caught:
        client.call_endpoint(binance.SPEC.read_endpoints[0])
    assert str(caught.value) == "venueUnavailable: ReadTimeout"


@pytest.mark.parametrize("venue_class", [Kraken, Coinbase])
def test_secret_that_cannot_sign_is_invalid(create_broker):
    with pytest.raises(BrokerError) as caught:
        create_broker(api_secret="-----BEGIN cut off").verify_key()

    assert caught.value.problem == BrokerProblem.KEY_INVALID


def test_adapters_load_without_ccxt():
    script = "import sys, app.providers.brokers.factory; sys.exit('ccxt' in sys.modules)"

    assert subprocess.run([sys.executable, "-c", script], check=False).returncode == 0
