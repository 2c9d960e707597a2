from datetime import timedelta

from sqlalchemy import exists, select

from app.core.runtime import Context
from app.engines.market.sessions import is_market_open
from app.features.accounts.models import User
from app.features.home.schemas import Checklist, HomeSummary
from app.features.plans.models import Plan
from app.features.reports.models import Report, ReportStatus
from app.features.trades.models import Trade, TradeStatus

_CHECKLIST_LIFETIME = timedelta(days=30)
_NEW_YORK_CALENDAR = "XNYS"


def _build_checklist(context: Context, user: User) -> Checklist | None:
    if context.now - user.created_at > _CHECKLIST_LIFETIME:
        return None
    steps = context.session.execute(
        select(
            exists().where(Report.user_id == user.id, Report.status == ReportStatus.DONE).label("has_report"),
            exists().where(Plan.user_id == user.id).label("has_plan"),
            exists().where(Trade.user_id == user.id, Trade.status != TradeStatus.PLANNED).label("has_trade"),
        )
    ).one()
    return None if all(steps) else Checklist.model_validate(steps)


def describe_home(context: Context, user: User) -> HomeSummary:
    return HomeSummary(
        is_new_york_open=is_market_open(_NEW_YORK_CALENDAR, context.now),
        checklist=_build_checklist(context, user),
    )
