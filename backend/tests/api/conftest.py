import pytest

from app.features.accounts.tiers import Tier
from app.features.apple.models import AppleGrant
from app.features.credits.models import CreditKind
from app.features.credits.service import add_credits
from app.features.referrals.service import record_referral
from dev.sample_account import create_sample_account, store_sample_bars
from tests.api.support import Trader


@pytest.fixture
def create_trader(runtime, create_user, create_client, run_jobs):
    """A function that returns a Pro user who has a row in every table of user data."""
    store_sample_bars(runtime)

    def create_trader(inviter):
        user = create_user(tier=Tier.PRO)
        with runtime.open_context() as context:
            add_credits(context, user.id, CreditKind.REFERRAL, 1000, "test")
            record_referral(context, user, inviter.invite_code)
            context.session.add(AppleGrant(user_id=user.id, subject=user.email, grant=b"apple-grant"))
        client = create_client(user)
        account = create_sample_account(runtime, user, client, run_jobs)
        client.post("/auth/verification-request").raise_for_status()
        return Trader(user, client, account)

    return create_trader


@pytest.fixture
def owner(create_trader, user):
    return create_trader(inviter=user)


@pytest.fixture
def stranger(create_trader, owner):
    """A second user with one of everything, whom `owner` invited."""
    return create_trader(inviter=owner.user)
