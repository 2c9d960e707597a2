from app.core.runtime import Context
from app.features.accounts.service import change_tier
from app.features.accounts.tiers import Tier
from app.features.credits.models import CreditKind
from app.features.credits.service import add_credits
from dev.seeds.users import SeedUsers


def seed_subscriptions(context: Context, users: SeedUsers) -> None:
    change_tier(context, users.pro, Tier.PRO)
    add_credits(context, users.pro.id, CreditKind.MONTHLY, users.pro.limits.monthly_report_count, "seed")
