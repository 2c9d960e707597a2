from typing import Annotated

from fastapi import APIRouter, Query

from app.core.dependencies import RequestContext
from app.features.auth.dependencies import CurrentUser
from app.features.planner import service
from app.features.planner.schemas import PlanCheck, PlanCheckRequest, PlannerInstrument, PlannerSymbol

router = APIRouter(prefix="/planner")


@router.get("/instrument", tags=["account"])
def get_planner_instrument(
    context: RequestContext, user: CurrentUser, symbol: Annotated[PlannerSymbol, Query()]
) -> PlannerInstrument:
    return service.describe_instrument(context, user, symbol)


@router.post("/check", tags=["account", "plans", "trades"])
def check_planned_trade(context: RequestContext, user: CurrentUser, request: PlanCheckRequest) -> PlanCheck:
    """Return the figures of a trade entered now, and each rule's result. Nothing is stored."""
    return service.check_trade(context, user, request)
