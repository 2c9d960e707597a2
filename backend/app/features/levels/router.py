from fastapi import APIRouter, Depends

from app.core.dependencies import RequestContext
from app.core.schemas import Page
from app.engines.market.types import Timeframe
from app.features.auth.dependencies import get_current_user
from app.features.levels import service
from app.features.levels.schemas import PriceLevel
from app.features.market.service import get_asset

router = APIRouter(tags=["market"], dependencies=[Depends(get_current_user)])


@router.get("/levels")
def list_levels(
    context: RequestContext, symbol: str, timeframe: Timeframe = Timeframe.ONE_DAY
) -> Page[PriceLevel]:
    """List up to three resistances and three supports, highest first."""
    return Page(items=service.list_levels(context, get_asset(symbol), timeframe))
