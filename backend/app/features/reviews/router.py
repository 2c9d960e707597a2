from uuid import UUID

from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.core.schemas import Page
from app.features.auth.dependencies import CurrentUser
from app.features.performance.schemas import PerformanceFilter
from app.features.reviews import service
from app.features.reviews.schemas import ReviewSummary, TradeReview

router = APIRouter(prefix="/reviews", tags=["reviews"])


@router.post("", status_code=201)
def create_review(context: RequestContext, user: CurrentUser, filters: PerformanceFilter) -> TradeReview:
    return service.create_review(context, user, filters)


@router.get("")
def list_reviews(context: RequestContext, user: CurrentUser) -> Page[ReviewSummary]:
    return Page(items=service.list_reviews(context, user))


@router.get("/{review_id}")
def get_review(context: RequestContext, user: CurrentUser, review_id: UUID) -> TradeReview:
    return service.get_review(context, user, review_id)
