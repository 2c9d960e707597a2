from datetime import timedelta

from sqlalchemy import exists, select

from app.core.runtime import Context
from app.engines.market.sessions import is_market_open
from app.features.accounts.models import User
from app.features.home.schemas import Checklist, HomeSummary
from app.features.market.schemas import NewsItem
from app.features.market.service import list_news_page
from app.features.plans.models import Plan
from app.features.reports.models import Report, ReportStatus
from app.features.trades.models import Trade, TradeStatus
from app.features.watchlist.service import list_watched_assets

_CHECKLIST_LIFETIME = timedelta(days=30)
_NEW_YORK_CALENDAR = "XNYS"
_HEADLINE_COUNT = 4
_WATCHLIST_HEADLINE_MAX_AGE = timedelta(days=3)


def _build_checklist(context: Context, user: User) -> Checklist | None:
    if context.now - user.created_at > _CHECKLIST_LIFETIME:
        return None
    steps = context.session.execute(
        select(
            exists().where(Report.user_id == user.id, Report.status == ReportStatus.DONE).label("has_report"),
            exists().where(Plan.user_id == user.id, Plan.deleted_at.is_(None)).label("has_plan"),
            exists().where(Trade.user_id == user.id, Trade.status != TradeStatus.PLANNED).label("has_trade"),
        )
    ).one()
    return None if all(steps) else Checklist.model_validate(steps)


def describe_home(context: Context, user: User) -> HomeSummary:
    return HomeSummary(
        is_new_york_open=is_market_open(_NEW_YORK_CALENDAR, context.now),
        checklist=_build_checklist(context, user),
    )


def list_home_headlines(context: Context, user: User) -> list[NewsItem]:
    """Return the latest headlines, newest first. Recent ones about watched assets are chosen first."""
    symbols = [asset.symbol for asset in list_watched_assets(context, user)]
    watched = list_news_page(context, symbols, None, _HEADLINE_COUNT).items
    candidates = [item for item in watched if context.now - item.published_at <= _WATCHLIST_HEADLINE_MAX_AGE]
    latest = list_news_page(context, None, None, _HEADLINE_COUNT).items
    candidates += [item for item in latest if item not in candidates]
    return sorted(candidates[:_HEADLINE_COUNT], key=lambda item: item.published_at, reverse=True)
