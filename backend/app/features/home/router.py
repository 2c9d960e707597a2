from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.core.schemas import Page
from app.features.auth.dependencies import CurrentUser
from app.features.home import service
from app.features.home.schemas import HomeSummary
from app.features.market.schemas import NewsItem

router = APIRouter(prefix="/home")


@router.get("", tags=["plans", "reports", "trades"])
def get_home(context: RequestContext, user: CurrentUser) -> HomeSummary:
    return service.describe_home(context, user)


@router.get("/news", tags=["market", "watchlist"])
def list_home_news(context: RequestContext, user: CurrentUser) -> Page[NewsItem]:
    return Page(items=service.list_home_headlines(context, user))
