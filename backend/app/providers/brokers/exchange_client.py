"""Calls an exchange's read endpoints. ccxt signs the requests and parses the markets; httpx sends them.

ccxt's own transport is not used: it logs signed requests, and puts them in its exception messages.
"""

import json
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

import httpx

from app.providers.brokers.errors import BrokerError, BrokerProblem, UnknownVenueCodeError
from app.providers.brokers.markets import Market, MarketIndex, convert_market, infer_delisted_market
from app.providers.brokers.protocol import RateBudget
from app.providers.brokers.session import VenueSession, check_status, read_retry_after

Row = dict[str, Any]


@dataclass(frozen=True)
class Endpoint:
    # ccxt's API section, such as ("v3", "private").
    section: tuple[str, ...]
    path: str
    budget: RateBudget
    weight: int = 1
    method: str = "GET"


@dataclass(frozen=True)
class ExchangeSpec:
    ccxt_id: str
    # The only endpoints that the client can call.
    read_endpoints: Sequence[Endpoint]
    # Returns the error code of a response body, or None for a success.
    find_error_code: Callable[[Row], str | None]
    problems_by_code: Mapping[str, BrokerProblem]
    # HTTP statuses with which the venue limits the server's IP address, and so every user.
    address_limit_statuses: frozenset[int] = frozenset()
    # False selects ccxt's common names, such as BTC for Kraken's XXBT.
    uses_venue_asset_names: bool = True
    ccxt_options: Mapping[str, object] = field(default_factory=dict)


class ExchangeClient:
    def __init__(self, spec: ExchangeSpec, session: VenueSession) -> None:
        # Importing ccxt takes up to 2 s, which would delay the start of every API process.
        import ccxt

        self._spec = spec
        self._session = session
        self._has_reloaded_markets = False
        credentials = session.credentials
        self._exchange = getattr(ccxt, spec.ccxt_id)(
            {
                "apiKey": credentials.api_key,
                "secret": credentials.api_secret,
                "password": credentials.passphrase,
                "options": dict(spec.ccxt_options),
                **({"hostname": credentials.region} if credentials.region else {}),
            }
        )
        # Every ccxt method reaches the network through `request`.
        self._exchange.request = self._handle_ccxt_request

    def call_endpoint(self, endpoint: Endpoint, **parameters: object) -> Any:  # noqa: ANN401
        """Return the JSON body, with fractional numbers as strings. Parameters that are None are omitted."""
        if endpoint not in self._spec.read_endpoints:
            raise PermissionError(f"{endpoint.method} {endpoint.path} is not a listed read endpoint")
        self._session.throttle.acquire(endpoint.budget, endpoint.weight)
        query = {name: value for name, value in parameters.items() if value is not None}
        return self._read_body(self._session.send_request(self._sign_request(endpoint, query)))

    def list_markets(self) -> list[Market]:
        return list(self._session.market_cache.get_index(self._cache_key, self._fetch_markets).values())

    def find_market(self, market_id: str, is_spot: bool) -> Market | None:
        return self.find_listed_market(market_id, is_spot) or infer_delisted_market(market_id, is_spot)

    def find_listed_market(self, market_id: str, is_spot: bool) -> Market | None:
        """A miss reloads the markets once, to find a new listing."""
        cache = self._session.market_cache
        market = cache.get_index(self._cache_key, self._fetch_markets).get((market_id, is_spot))
        if market is not None or self._has_reloaded_markets:
            return market
        cache.invalidate(self._cache_key)
        return self.find_listed_market(market_id, is_spot)

    @property
    def _cache_key(self) -> str:
        return f"{self._spec.ccxt_id}:{self._session.credentials.region}"

    def _fetch_markets(self) -> MarketIndex:
        uses_venue_names = self._spec.uses_venue_asset_names
        markets = [convert_market(market, uses_venue_names) for market in self._exchange.fetch_markets()]
        self._has_reloaded_markets = True
        return {(market.id, market.is_spot): market for market in markets}

    def _handle_ccxt_request(
        self, path: str, section: Sequence[str], method: str, parameters: Row, **_options: object
    ) -> object:
        for endpoint in self._spec.read_endpoints:
            if (endpoint.section, endpoint.method, endpoint.path) == (tuple(section), method, path):
                return self.call_endpoint(endpoint, **parameters)
        raise PermissionError(f"{method} {path} is not a listed read endpoint")

    def _sign_request(self, endpoint: Endpoint, query: Row) -> httpx.Request:
        try:
            signed = self._exchange.sign(endpoint.path, list(endpoint.section), endpoint.method, query)
        except Exception as error:
            # ccxt raises unrelated exception types for a secret that is not base64 or not a private key.
            message = f"the secret cannot sign a request ({type(error).__name__})"
            raise BrokerError(BrokerProblem.KEY_INVALID, message) from None
        return self._session.http_client.build_request(
            signed["method"], signed["url"], headers=signed["headers"], content=signed["body"]
        )

    def _read_body(self, response: httpx.Response) -> object:
        if response.status_code in self._spec.address_limit_statuses:
            retry_after = read_retry_after(response)
            self._session.throttle.block_venue(retry_after)
            message = f"HTTP status {response.status_code}"
            raise BrokerError(BrokerProblem.VENUE_RATE_LIMITED, message, retry_after)
        try:
            body = json.loads(response.content, parse_float=str)
        except ValueError:
            check_status(response)
            raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, "the response body is not JSON") from None

        # Several venues report errors inside HTTP 200, so the body's code takes precedence over the status.
        code = self._spec.find_error_code(body) if isinstance(body, dict) else None
        if code is not None and code in self._spec.problems_by_code:
            raise BrokerError(self._spec.problems_by_code[code], f"venue error code {code!r}")
        if code is not None and (response.is_success or response.status_code == httpx.codes.BAD_REQUEST):
            raise UnknownVenueCodeError(code)
        check_status(response)
        return body
