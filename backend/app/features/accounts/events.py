from dataclasses import dataclass

from app.core.events import Event
from app.features.accounts.models import User


@dataclass(frozen=True)
class SettingsChange:
    user: User
    # Names of the changed `User` attributes: "timezone", "base_currency" or "account_size".
    changed_fields: frozenset[str]


@dataclass(frozen=True)
class BaseCurrencyChange:
    user: User
    previous_currency: str


# Emitted before `SETTINGS_CHANGED`, whose handlers read the amounts that this event's handlers convert.
BASE_CURRENCY_CHANGED: Event[BaseCurrencyChange] = Event()
SETTINGS_CHANGED: Event[SettingsChange] = Event()
TIER_CHANGED: Event[User] = Event()
EMAIL_VERIFIED: Event[User] = Event()
# Emitted before the rows are deleted. Tables with a `UserId` column need no handler.
ACCOUNT_DELETING: Event[User] = Event()
