"""Fills a new development database with market data and the test logins."""

from app.core.runtime import Runtime
from app.features.accounts.service import find_user_by_email
from dev.seeds.alerts import seed_alerts
from dev.seeds.market import seed_market
from dev.seeds.plans import seed_plans
from dev.seeds.reports import seed_reports
from dev.seeds.subscriptions import seed_subscriptions
from dev.seeds.trades import seed_trades
from dev.seeds.users import PRO_EMAIL, seed_users
from dev.seeds.watchlist import seed_watchlists


def seed_database(runtime: Runtime) -> None:
    seed_market(runtime)
    with runtime.open_context() as context:
        if find_user_by_email(context, PRO_EMAIL) is not None:
            return
        users = seed_users(context)
        seed_subscriptions(context, users)
        seed_plans(context, users)
        seed_trades(context, users)
        seed_reports(context, users)
        seed_watchlists(context, users)
        seed_alerts(context, users)
