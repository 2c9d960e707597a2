"""Connections and venues as the API shows them. No summary holds any part of a key."""

from collections.abc import Sequence

from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.connections.guides import VENUE_GUIDES
from app.features.connections.models import Connection, ConnectionStatus
from app.features.connections.schemas import ConnectionKind, ConnectionSummary, HistoryGap, VenueList
from app.features.connections.venues import VENUE_NAMES, Venue
from app.features.trades.activity_service import ConnectionCounts, count_connection_trades
from app.providers.brokers.protocol import SyncCursor


def describe_venues(context: Context) -> VenueList:
    return VenueList(
        items=list(VENUE_GUIDES.values()),
        file_broker_names=[
            name for venue, name in VENUE_NAMES.items() if venue not in VENUE_GUIDES and venue != Venue.OTHER
        ],
        server_addresses=context.runtime.providers.brokers.server_addresses,
    )


def describe_connections(
    context: Context, user: User, connections: Sequence[Connection]
) -> list[ConnectionSummary]:
    counts = count_connection_trades(context, user)
    return [
        _build_summary(connection, counts.get(connection.id, ConnectionCounts(0, 0)))
        for connection in connections
    ]


def describe_connection(context: Context, user: User, connection: Connection) -> ConnectionSummary:
    return describe_connections(context, user, [connection])[0]


def _build_summary(connection: Connection, counts: ConnectionCounts) -> ConnectionSummary:
    cursor = SyncCursor.model_validate(connection.sync_cursor)
    is_api = connection.has_key or connection.status == ConnectionStatus.REVOKED
    return ConnectionSummary(
        id=connection.id,
        venue=connection.venue,
        name=connection.name,
        kind=ConnectionKind.API if is_api else ConnectionKind.FILE,
        status=connection.status,
        is_paused=connection.is_paused,
        has_key=connection.has_key,
        key_expires_at=connection.key_expires_at,
        problem=connection.problem,
        sync_progress=connection.sync_progress,
        last_sync_at=connection.last_sync_at,
        next_sync_at=connection.next_sync_at,
        history_start_at=connection.history_start_at,
        history_gaps=[HistoryGap.model_validate(gap) for gap in connection.history_gaps],
        warnings=sorted(cursor.warnings),
        extra_symbols=connection.extra_symbols,
        unread_symbols=cursor.list_unread_symbols(),
        trade_count=counts.trade_count,
        orphan_close_count=counts.orphan_close_count,
    )
