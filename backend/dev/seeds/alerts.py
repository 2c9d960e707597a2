from app.core.runtime import Context
from dev.seeds.users import SeedUsers


def seed_alerts(context: Context, users: SeedUsers) -> None: ...
