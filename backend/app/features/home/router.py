from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.auth.dependencies import CurrentUser
from app.features.home import service
from app.features.home.schemas import HomeSummary

router = APIRouter(tags=["plans", "reports", "trades"])


@router.get("/home")
def get_home(context: RequestContext, user: CurrentUser) -> HomeSummary:
    return service.describe_home(context, user)
