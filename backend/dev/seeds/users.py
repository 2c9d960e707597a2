from dataclasses import dataclass
from decimal import Decimal

from app.core.runtime import Context
from app.core.security import hash_password
from app.features.accounts.models import User
from app.features.accounts.service import accept_disclaimer, create_user

FREE_EMAIL = "free@example.com"
PRO_EMAIL = "pro@example.com"
NEW_EMAIL = "new@example.com"
PASSWORD = "evenkeel-dev"

TIMEZONE = "America/New_York"


@dataclass(frozen=True)
class SeedUsers:
    """The test logins that receive data. `new@example.com` stays as after sign-up."""

    free: User
    pro: User


def seed_users(context: Context) -> SeedUsers:
    password_hash = hash_password(PASSWORD)
    free, pro, _new = (
        create_user(context, email, password_hash, TIMEZONE) for email in (FREE_EMAIL, PRO_EMAIL, NEW_EMAIL)
    )
    for user, account_size in ((free, 10_000), (pro, 25_000)):
        accept_disclaimer(context, user)
        user.email_verified_at = context.now
        user.account_size = Decimal(account_size)
    return SeedUsers(free, pro)
