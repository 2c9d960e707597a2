"""The interface between the sync and the venues. It has no operation that trades or moves money."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol

from pydantic import BaseModel, Field

from app.engines.positions.types import Activity
from app.providers.brokers.credentials import CredentialCipher, Credentials


class SyncWarning(StrEnum):
    FUTURES_UNAVAILABLE = "futuresUnavailable"
    HISTORY_WITHHELD = "historyWithheld"
    ROWS_UNREADABLE = "rowsUnreadable"


class Window(BaseModel):
    start: datetime
    end: datetime
    # Selects the next page within the window.
    page_token: str | None = None


class SyncCursor(BaseModel):
    """How far a key's history has been read. It is stored in the same transaction as each page."""

    # Keyed by stream name.
    synced_until: dict[str, datetime] = Field(default_factory=dict)
    open_windows: dict[str, Window] = Field(default_factory=dict)
    # For venues that list fills one symbol at a time: the next fill id, or None before the first fill.
    next_spot_ids: dict[str, int | None] = Field(default_factory=dict)
    next_futures_ids: dict[str, int | None] = Field(default_factory=dict)
    # Spot symbols that the user named, read in addition to those that the balances reveal.
    extra_symbols: set[str] = Field(default_factory=set)
    warnings: set[SyncWarning] = Field(default_factory=set)
    # Symbols with rows that could not be converted into fills.
    skipped_symbols: set[str] = Field(default_factory=set)

    def list_unread_symbols(self) -> list[str]:
        """Return the skipped symbols, and the extra symbols that the venue does not list."""
        return sorted(self.skipped_symbols | (self.extra_symbols - self.next_spot_ids.keys()))


@dataclass(frozen=True)
class SyncPage:
    activity: Activity
    # The share of the sync that is done, from 0 to 1.
    progress: float


@dataclass(frozen=True)
class KeyDetails:
    expires_at: datetime | None = None


@dataclass(frozen=True)
class RateBudget:
    """A request allowance, such as "10/2 seconds", that every process shares."""

    name: str
    rate: str
    # Otherwise the venue counts per IP address, and all users share the allowance.
    is_per_key: bool = False


class Throttle(Protocol):
    """Bound to one venue and one key."""

    def acquire(self, budget: RateBudget, weight: int) -> None:
        """Block until `budget` has room for `weight`. Raises `BrokerError` if that takes too long."""

    def block_venue(self, duration: timedelta) -> None:
        """Stop every user's requests to the venue for `duration`."""


class Broker(Protocol):
    def verify_key(self) -> KeyDetails:
        """Raise `BrokerError` unless the venue itself reports that the key is read-only."""

    def fetch_pages(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        """Yield the activity after `cursor`, which is advanced past each page before it is yielded.

        A page may repeat rows of an earlier one.
        """


class BrokerRegistry(Protocol):
    @property
    def cipher(self) -> CredentialCipher: ...

    @property
    def server_addresses(self) -> list[str]:
        """The public IP addresses that requests come from, for keys that are bound to an address."""

    def create_broker(self, venue_id: str, credentials: Credentials, throttle: Throttle) -> Broker: ...
