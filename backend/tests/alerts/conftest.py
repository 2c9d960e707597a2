import pytest

from app.features.accounts.tiers import Tier
from tests.alerts.support import set_tier


@pytest.fixture
def pro_user(runtime, create_user, clock):
    """A verified user in New York, upgraded as a purchase would."""
    user = create_user(email_verified_at=clock.now)
    set_tier(runtime, user, Tier.PRO)
    return user
