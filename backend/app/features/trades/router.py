from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.core.dependencies import RequestContext
from app.engines.positions.types import InstrumentKind
from app.features.auth.dependencies import CurrentUser
from app.features.trades import instruments, journal_service, service
from app.features.trades.journal_service import describe_trade
from app.features.trades.schemas import (
    FillCreation,
    InstrumentDefaults,
    JournalPage,
    TradeCreation,
    TradeDetail,
    TradeFilter,
    TradeSymbol,
    TradeUpdate,
)

router = APIRouter(prefix="/trades", tags=["trades"])


@router.get("")
def list_trades(
    context: RequestContext, user: CurrentUser, filters: Annotated[TradeFilter, Query()]
) -> JournalPage:
    """List trades newest first, by closing time or, until the close, by opening time."""
    return journal_service.list_journal_page(context, user, filters)


@router.post("", status_code=201, tags=["performance", "plans"])
def create_trade(context: RequestContext, user: CurrentUser, creation: TradeCreation) -> TradeDetail:
    return describe_trade(context, user, service.create_trade(context, user, creation))


@router.get("/instrument")
def get_instrument(
    _user: CurrentUser, symbol: TradeSymbol, kind: InstrumentKind | None = None
) -> InstrumentDefaults:
    """Describe what a manual trade in `symbol` defaults to."""
    return instruments.describe_defaults(symbol, kind)


@router.get("/{trade_id}")
def get_trade(context: RequestContext, user: CurrentUser, trade_id: UUID) -> TradeDetail:
    return describe_trade(context, user, journal_service.get_visible_trade(context, user, trade_id))


@router.patch("/{trade_id}", tags=["performance", "plans"])
def update_trade(
    context: RequestContext, user: CurrentUser, trade_id: UUID, update: TradeUpdate
) -> TradeDetail:
    return describe_trade(context, user, service.update_trade(context, user, trade_id, update))


@router.delete("/{trade_id}", status_code=204, tags=["performance", "plans", "connections"])
def delete_trade(context: RequestContext, user: CurrentUser, trade_id: UUID) -> None:
    service.delete_trade(context, user, trade_id)


@router.post("/{trade_id}/fills", tags=["performance", "plans"])
def add_fill(context: RequestContext, user: CurrentUser, trade_id: UUID, fill: FillCreation) -> TradeDetail:
    return describe_trade(context, user, service.add_fill(context, user, trade_id, fill))


@router.post("/{trade_id}/unlink", tags=["performance"])
def unlink_trade(context: RequestContext, user: CurrentUser, trade_id: UUID) -> TradeDetail:
    """Undo the link to a planned trade, which returns to the journal and does not link again."""
    return describe_trade(context, user, service.unlink_trade(context, user, trade_id))
