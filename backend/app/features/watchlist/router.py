from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.auth.dependencies import CurrentUser
from app.features.market.service import get_asset
from app.features.watchlist import service
from app.features.watchlist.schemas import Watchlist, WatchlistAddition, WatchlistOrder

router = APIRouter(prefix="/watchlist", tags=["watchlist"])


@router.get("")
def get_watchlist(context: RequestContext, user: CurrentUser) -> Watchlist:
    return service.describe_watchlist(context, user)


@router.post("")
def watch_asset(context: RequestContext, user: CurrentUser, addition: WatchlistAddition) -> Watchlist:
    service.watch_asset(context, user, get_asset(addition.symbol))
    return service.describe_watchlist(context, user)


@router.patch("")
def reorder_watchlist(context: RequestContext, user: CurrentUser, order: WatchlistOrder) -> Watchlist:
    service.reorder_items(context, user, order.symbols)
    return service.describe_watchlist(context, user)


@router.delete("/{symbol}")
def unwatch_asset(context: RequestContext, user: CurrentUser, symbol: str) -> Watchlist:
    service.unwatch_asset(context, user, get_asset(symbol))
    return service.describe_watchlist(context, user)
