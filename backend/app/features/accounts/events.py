from dataclasses import dataclass

from app.core.events import Event
from app.features.accounts.models import User


@dataclass(frozen=True)
class SettingsChange:
    user: User
    # Names of the changed `User` attributes: "timezone", "base_currency" or "account_size".
    changed_fields: frozenset[str]


SETTINGS_CHANGED: Event[SettingsChange] = Event()
TIER_CHANGED: Event[User] = Event()
EMAIL_VERIFIED: Event[User] = Event()
# Emitted before the rows are deleted. Tables with a `UserId` column need no handler.
ACCOUNT_DELETING: Event[User] = Event()
