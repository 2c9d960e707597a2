from typing import Annotated

from fastapi import APIRouter, Query

from app.core.dependencies import RequestContext
from app.features.auth.dependencies import CurrentUser
from app.features.performance import service
from app.features.performance.schemas import Performance, PerformanceFilter

router = APIRouter(tags=["performance"])


@router.get("/performance")
def get_performance(
    context: RequestContext, user: CurrentUser, filters: Annotated[PerformanceFilter, Query()]
) -> Performance:
    return service.get_performance(context, user, filters)
