from dataclasses import dataclass
from decimal import Decimal

from app.core.runtime import Context
from app.core.security import hash_password
from app.features.accounts.models import User
from app.features.accounts.service import (
    accept_disclaimer,
    change_tier,
    create_user,
    describe_account,
    mark_email_verified,
)
from app.features.accounts.tiers import Tier
from app.features.credits.service import mark_grants_seen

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


def complete_onboarding(context: Context, user: User) -> None:
    accept_disclaimer(context, user)
    mark_email_verified(context, user)
    grants = describe_account(context, user).unseen_credit_grants
    mark_grants_seen(context, user.id, [grant.id for grant in grants])


def seed_users(context: Context) -> SeedUsers:
    password_hash = hash_password(PASSWORD)
    free, pro, _new = (
        create_user(context, email, password_hash, TIMEZONE) for email in (FREE_EMAIL, PRO_EMAIL, NEW_EMAIL)
    )
    change_tier(context, pro, Tier.PRO)
    for user, account_size in ((free, 10_000), (pro, 25_000)):
        complete_onboarding(context, user)
        user.account_size = Decimal(account_size)
    return SeedUsers(free, pro)
