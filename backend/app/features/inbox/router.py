from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.core.dependencies import RequestContext
from app.core.schemas import Page
from app.features.auth.dependencies import CurrentUser
from app.features.inbox import service
from app.features.inbox.schemas import Briefing, InboxItem, InboxSelection, InboxSettings, InboxStatus

router = APIRouter(prefix="/inbox")


@router.get("", tags=["inbox"])
def list_inbox_items(
    context: RequestContext,
    user: CurrentUser,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> Page[InboxItem]:
    return service.list_items(context, user, cursor, limit)


@router.get("/status", tags=["inbox"])
def get_inbox_status(context: RequestContext, user: CurrentUser) -> InboxStatus:
    return InboxStatus(unread_count=service.count_unread_items(context, user))


@router.post("/read", status_code=204, tags=["inbox"])
def mark_inbox_read(context: RequestContext, user: CurrentUser, selection: InboxSelection) -> None:
    service.mark_items_read(context, user, selection.item_id)


@router.get("/{item_id}/briefing", tags=["inbox"])
def get_briefing(context: RequestContext, user: CurrentUser, item_id: UUID) -> Briefing:
    return service.get_briefing(context, user, item_id)


@router.put("/settings", status_code=204, tags=["alerts"])
def update_inbox_settings(context: RequestContext, user: CurrentUser, settings: InboxSettings) -> None:
    service.update_settings(context, user, settings)
