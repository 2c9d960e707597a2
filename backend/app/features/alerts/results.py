"""A period's trading results, for the briefing and the weekly review."""

from contextlib import suppress
from datetime import date, timedelta

from app.core.runtime import Context
from app.engines.alerts.types import AlertType
from app.engines.wording.figures import format_day, format_money
from app.features.accounts.models import User
from app.features.inbox.service import Message
from app.features.performance.schemas import PerformanceFilter
from app.features.performance.service import get_performance
from app.features.reviews.errors import TooFewTradesError
from app.features.reviews.schemas import ReviewFigures
from app.features.reviews.service import create_review


def build_period_filter(first_day: date, last_day: date) -> PerformanceFilter:
    return PerformanceFilter.model_validate({"from": first_day, "to": last_day})


def find_results(context: Context, user: User, period: PerformanceFilter) -> ReviewFigures | None:
    """Return None if the user closed no trade in `period`."""
    performance = get_performance(context, user, period)
    if performance.is_sample or performance.trade_count == 0:
        return None
    return ReviewFigures.model_validate(performance)


def describe_results(figures: ReviewFigures) -> str:
    trades = "1 closed trade" if figures.trade_count == 1 else f"{figures.trade_count} closed trades"
    pnl = format_money(figures.net_pnl, figures.currency)
    score = "" if figures.score is None else f", score {figures.score}"
    return f"{trades}, {'+' if figures.net_pnl > 0 else ''}{pnl}{score}."


def build_weekly_review(context: Context, user: User, monday: date, deduplication_key: str) -> Message:
    """Review the week that ended on the day before `monday`."""
    first_day, last_day = monday - timedelta(weeks=1), monday - timedelta(days=1)
    period = build_period_filter(first_day, last_day)
    figures = find_results(context, user, period)
    review = None
    with suppress(TooFewTradesError):
        review = create_review(context, user, period)
    focus_points = [f"- {point.title}: {point.evidence}" for point in review.focus_points] if review else []
    return Message(
        user,
        AlertType.WEEKLY_REVIEW,
        deduplication_key,
        title=f"Your week, {format_day(first_day, monday)} to {format_day(last_day, monday)}",
        body=describe_results(figures) if figures else "You closed no trades.",
        email_details="\n".join(focus_points),
        review_id=review.id if review else None,
    )
