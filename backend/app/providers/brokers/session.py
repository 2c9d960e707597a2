"""Throttled HTTP for one key, with the transport and status failures that all venues share."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

import httpx

from app.providers.brokers.credentials import Credentials
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.markets import MarketCache
from app.providers.brokers.protocol import Throttle

_DEFAULT_RETRY_SECONDS = 60


@dataclass(frozen=True)
class VenueSession:
    credentials: Credentials
    throttle: Throttle
    http_client: httpx.Client
    market_cache: MarketCache

    def send_request(self, request: httpx.Request) -> httpx.Response:
        try:
            return self.http_client.send(request)
        except httpx.HTTPError as error:
            # The cause is dropped because its text can hold the signed URL.
            raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, type(error).__name__) from None


def read_retry_after(response: httpx.Response) -> timedelta:
    seconds = response.headers.get("Retry-After", "")
    return timedelta(seconds=int(seconds) if seconds.isdecimal() else _DEFAULT_RETRY_SECONDS)


def check_status(response: httpx.Response) -> None:
    """Raise for a failure that carries no venue error code. None of them proves that the key is bad."""
    message = f"HTTP status {response.status_code}"
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise BrokerError(BrokerProblem.VENUE_RATE_LIMITED, message, read_retry_after(response))
    if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        raise BrokerError(BrokerProblem.KEY_REJECTED, message)
    if not response.is_success:
        raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, message)
