from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, status

from app.core.dependencies import RequestContext
from app.core.schemas import Page
from app.features.auth.dependencies import CurrentUser
from app.features.connections import keys, scheduling, service
from app.features.connections.schemas import ConnectionSummary, ConnectionUpdate, KeySubmission, VenueList
from app.features.connections.summaries import describe_connection, describe_connections, describe_venues

router = APIRouter(prefix="/connections", tags=["connections"])

ConnectionId = Annotated[UUID, Path(alias="connectionId")]


@router.get("")
def list_connections(context: RequestContext, user: CurrentUser) -> Page[ConnectionSummary]:
    return Page(items=describe_connections(context, user, service.list_connections(context, user)))


@router.get("/venues")
def list_venues(context: RequestContext, _user: CurrentUser) -> VenueList:
    return describe_venues(context)


@router.post("", status_code=status.HTTP_201_CREATED)
def connect_venue(context: RequestContext, user: CurrentUser, submission: KeySubmission) -> ConnectionSummary:
    """Add a read-only key, or replace the venue's present one, and start a sync."""
    return describe_connection(context, user, keys.connect_key(context, user, submission))


@router.get("/{connectionId}")
def get_connection(
    context: RequestContext, user: CurrentUser, connection_id: ConnectionId
) -> ConnectionSummary:
    return describe_connection(context, user, service.get_connection(context, user, connection_id))


@router.patch("/{connectionId}")
def update_connection(
    context: RequestContext, user: CurrentUser, connection_id: ConnectionId, update: ConnectionUpdate
) -> ConnectionSummary:
    connection = service.set_extra_symbols(context, user, connection_id, update.extra_symbols)
    return describe_connection(context, user, connection)


@router.post("/{connectionId}/sync", status_code=status.HTTP_202_ACCEPTED)
def sync_connection(
    context: RequestContext, user: CurrentUser, connection_id: ConnectionId
) -> ConnectionSummary:
    return describe_connection(context, user, scheduling.request_sync(context, user, connection_id))


@router.delete("/{connectionId}/gaps")
def dismiss_history_gaps(
    context: RequestContext, user: CurrentUser, connection_id: ConnectionId
) -> ConnectionSummary:
    return describe_connection(context, user, service.dismiss_gaps(context, user, connection_id))


@router.delete("/{connectionId}", status_code=status.HTTP_204_NO_CONTENT, tags=["trades", "performance"])
def remove_connection(
    context: RequestContext,
    user: CurrentUser,
    connection_id: ConnectionId,
    keep_trades: Annotated[bool, Query(alias="keepTrades")] = True,
) -> None:
    service.remove_connection(context, user, connection_id, keep_trades)
