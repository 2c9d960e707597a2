"""Finding, creating and deleting connections within the tier's limit."""

from uuid import UUID

from sqlalchemy import Select, select

from app.core.errors import NotFoundError
from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.connections.errors import ConnectionLimitError, ConnectionPausedError
from app.features.connections.events import CONNECTION_DELETING
from app.features.connections.models import Connection, ConnectionStatus
from app.features.connections.venues import Venue


def lock_connections(context: Context, user_id: UUID) -> None:
    """Serialise the writes to a user's connections. Take it before any lock on the user's trades."""
    acquire_lock(context, "connections", user_id)
    # The scheduler takes only row locks, and skips locked rows.
    context.session.execute(
        select(Connection.id).where(Connection.user_id == user_id).with_for_update(key_share=True)
    )


def _select_connections(user: User) -> Select[Connection]:
    # A row that was read before `lock_connections` may have changed since.
    return select(Connection).where(Connection.user_id == user.id).execution_options(populate_existing=True)


def _select_active_connections(user: User) -> Select[Connection]:
    return _select_connections(user).where(Connection.removed_at.is_(None))


def list_connections(context: Context, user: User) -> list[Connection]:
    """Return the connections that are not removed, oldest first."""
    query = _select_active_connections(user).order_by(Connection.created_at, Connection.venue)
    return list(context.session.scalars(query))


def get_connection(context: Context, user: User, connection_id: UUID) -> Connection:
    connection = context.session.scalar(
        _select_active_connections(user).where(Connection.id == connection_id)
    )
    if connection is None:
        raise NotFoundError(f"connection {connection_id} does not exist")
    return connection


def find_connection(context: Context, user: User, venue: Venue) -> Connection | None:
    """Return the user's connection to `venue`, including a removed one whose trades were kept."""
    return context.session.scalar(_select_connections(user).where(Connection.venue == venue))


def get_locked_connection(context: Context, user: User, connection_id: UUID) -> Connection:
    lock_connections(context, user.id)
    return get_connection(context, user, connection_id)


def check_venue_allowed(context: Context, user: User, venue: Venue) -> None:
    """Raise a 402 error unless the user's tier allows adding activity from `venue`."""
    connections = {connection.venue: connection for connection in list_connections(context, user)}
    limit = user.limits.connection_count
    if venue not in connections and len(connections) >= limit:
        raise ConnectionLimitError(f"tier {user.tier} is limited to {limit} connection(s)")
    if venue in connections and connections[venue].is_paused:
        raise ConnectionPausedError(f"connection {venue} is paused: tier {user.tier} allows {limit}")


def find_or_create_connection(context: Context, user: User, venue: Venue) -> Connection:
    """Return the connection to `venue`, restoring a removed one. Raises as `check_venue_allowed` does."""
    lock_connections(context, user.id)
    check_venue_allowed(context, user, venue)
    connection = find_connection(context, user, venue)
    if connection is None:
        connection = Connection(user_id=user.id, venue=venue, created_at=context.now)
        context.session.add(connection)
    elif connection.removed_at is not None:
        connection.removed_at = None
        connection.is_paused = False
        connection.created_at = context.now
    context.session.flush()
    return connection


def set_extra_symbols(context: Context, user: User, connection_id: UUID, symbols: list[str]) -> Connection:
    connection = get_locked_connection(context, user, connection_id)
    connection.extra_symbols = sorted(set(symbols))
    return connection


def dismiss_gaps(context: Context, user: User, connection_id: UUID) -> Connection:
    connection = get_locked_connection(context, user, connection_id)
    connection.history_gaps = []
    return connection


def remove_connection(context: Context, user: User, connection_id: UUID, keep_trades: bool) -> None:
    """Erase the connection's key. Without `keep_trades`, also delete its imports and its trades."""
    connection = get_locked_connection(context, user, connection_id)
    if keep_trades:
        connection.removed_at = context.now
        connection.status = ConnectionStatus.OK
        connection.problem = None
        erase_key(connection)
    else:
        CONNECTION_DELETING.emit(context, connection)
        context.session.delete(connection)
    apply_tier_limits(context, user)


def erase_key(connection: Connection) -> None:
    connection.encrypted_credentials = None
    connection.key_expires_at = None
    connection.next_sync_at = None


def apply_tier_limits(context: Context, user: User) -> None:
    """Pause all but the oldest connections that the tier allows, and reschedule the syncs."""
    lock_connections(context, user.id)
    for index, connection in enumerate(list_connections(context, user)):
        connection.is_paused = index >= user.limits.connection_count
        if connection.is_paused:
            connection.next_sync_at = None
            if connection.status == ConnectionStatus.SYNCING:
                connection.status = ConnectionStatus.OK
        elif connection.has_key and connection.status != ConnectionStatus.REVOKED:
            if user.limits.has_automatic_sync:
                connection.next_sync_at = connection.next_sync_at or context.now
            elif connection.status == ConnectionStatus.OK:
                connection.next_sync_at = None
