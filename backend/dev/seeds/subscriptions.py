from app.core.runtime import Context
from app.features.credits.models import CreditKind
from app.features.credits.service import add_credits
from dev.seeds.users import SeedUsers


def seed_subscriptions(context: Context, users: SeedUsers) -> None:
    add_credits(context, users.pro.id, CreditKind.MONTHLY, users.pro.limits.monthly_report_count, "seed")
