from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

import numpy as np
from sqlalchemy import select

from app.core.errors import NotFoundError, ProRequiredError
from app.core.jobs import Job, Queue
from app.core.rate_limit import enforce_rate_limit
from app.core.runtime import Context
from app.engines.performance.closed_trades import ClosedTrades
from app.engines.review.findings import Finding, ReviewInput
from app.engines.review.focus_points import find_focus_points
from app.engines.review.strengths import find_strengths
from app.features.accounts.models import User
from app.features.performance.schemas import PerformanceFilter
from app.features.performance.selection import select_trades
from app.features.performance.service import get_setup_names, summarize_selection
from app.features.reviews.errors import TooFewTradesError
from app.features.reviews.models import Review
from app.features.reviews.schemas import (
    ReviewContent,
    ReviewFigures,
    ReviewFinding,
    ReviewSummary,
    TradeReview,
)

REWORD_REVIEW_JOB = Job("reviews.reword", Queue.REPORTS, time_limit=timedelta(minutes=1))
MIN_TRADE_COUNT = 20

_MAX_TRADE_ID_COUNT = 100
_CREATION_RATE = "30/hour"


def create_review(context: Context, user: User, filters: PerformanceFilter) -> TradeReview:
    """Review the filter's trades, or raise `TooFewTradesError`."""
    _require_reviews(user)
    enforce_rate_limit(context.runtime, "review", _CREATION_RATE, user.id)
    review = Review(
        user_id=user.id,
        created_at=context.now,
        content=_build_content(context, user, filters).model_dump(mode="json"),
    )
    context.session.add(review)
    context.session.flush()
    if context.runtime.providers.language_model is not None:
        context.enqueue_job(REWORD_REVIEW_JOB, review.id)
    return TradeReview.model_validate(_list_fields(review))


def get_review(context: Context, user: User, review_id: UUID) -> TradeReview:
    review = context.session.scalar(select(Review).where(Review.user_id == user.id, Review.id == review_id))
    if review is None:
        raise NotFoundError(f"review {review_id} does not exist")
    _require_reviews(user)
    return TradeReview.model_validate(_list_fields(review))


def list_reviews(context: Context, user: User) -> list[ReviewSummary]:
    _require_reviews(user)
    query = select(Review).where(Review.user_id == user.id).order_by(Review.created_at.desc())
    return [ReviewSummary.model_validate(_list_fields(review)) for review in context.session.scalars(query)]


def read_evidence(context: Context, review_id: UUID) -> dict[str, str]:
    """Return the evidence of each focus point by its key; nothing if the review was deleted."""
    review = context.session.get(Review, review_id)
    return {point["key"]: point["evidence"] for point in review.content["focusPoints"]} if review else {}


def replace_evidence(context: Context, review_id: UUID, evidence: dict[str, str]) -> None:
    if review := context.session.get(Review, review_id):
        points = [point | {"evidence": evidence[point["key"]]} for point in review.content["focusPoints"]]
        review.content = review.content | {"focusPoints": points}


def _require_reviews(user: User) -> None:
    if not user.limits.has_reviews:
        raise ProRequiredError(f"tier {user.tier} has no reviews")


def _list_fields(review: Review) -> dict[str, Any]:
    return review.content | {"id": review.id, "createdAt": review.created_at}


def _build_content(context: Context, user: User, filters: PerformanceFilter) -> ReviewContent:
    selection = select_trades(context, user, filters)
    trades = selection.select_currency_trades()
    if len(trades) < MIN_TRADE_COUNT:
        raise TooFewTradesError(
            f"a review needs {MIN_TRADE_COUNT} closed trades; the range has {len(trades)}"
        )
    setup_names = get_setup_names(context, user)
    performance = summarize_selection(selection, setup_names)
    rule_titles = {group.key: group.label for group in performance.by_broken_rule}
    review = ReviewInput(trades, selection.currency, user.zone, rule_titles, setup_names)
    return ReviewContent(
        focus_points=[_describe_finding(finding, trades) for finding in find_focus_points(review)],
        strengths=[_describe_finding(finding, trades) for finding in find_strengths(review)],
        by_broken_rule=performance.by_broken_rule,
        by_tag=performance.by_tag,
        **dict(ReviewFigures.model_validate(performance)),
    )


def _describe_finding(finding: Finding, trades: ClosedTrades) -> ReviewFinding:
    largest_first = np.argsort(-np.abs(trades.pnl[finding.rows]), kind="stable")
    trade_ids = trades.ids[finding.rows][largest_first[:_MAX_TRADE_ID_COUNT]]
    return ReviewFinding(
        key=finding.key,
        title=finding.title,
        evidence=finding.evidence,
        cost=None if finding.cost is None else Decimal(f"{finding.cost:.8f}").normalize(),
        trade_count=int(finding.rows.sum()),
        trade_ids=[UUID(bytes=trade_id.tobytes()) for trade_id in trade_ids],
    )
