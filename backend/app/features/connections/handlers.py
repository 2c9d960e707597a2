from app.core.runtime import Context
from app.features.accounts.events import TIER_CHANGED
from app.features.accounts.models import User
from app.features.connections import service


@TIER_CHANGED.subscribe
def apply_new_tier(context: Context, user: User) -> None:
    service.apply_tier_limits(context, user)
