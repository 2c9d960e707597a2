"""When a connection syncs: on request, on the tier's interval, and after a failure."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from app.core.jobs import Job, Queue
from app.core.rate_limit import enforce_rate_limit
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.connections import service
from app.features.connections.errors import NoKeyError
from app.features.connections.guides import VENUE_GUIDES
from app.features.connections.models import Connection, ConnectionStatus
from app.features.connections.schemas import HistoryGap
from app.providers.brokers.errors import BrokerError, BrokerProblem

SYNC_CONNECTION = Job("connections.sync", Queue.SYNCS, time_limit=timedelta(minutes=20))
START_DUE_SYNCS = Job("connections.start_due_syncs", interval=timedelta(seconds=30))

SYNC_INTERVAL = timedelta(minutes=15)
# A sync that has stored no page for this long is enqueued again.
SYNC_LEASE = timedelta(minutes=5)
_FIRST_RETRY_DELAY = timedelta(minutes=1)
_MAX_RETRY_DELAY = timedelta(hours=1)
# Without automatic sync, a requested sync is given up after this many attempts.
_MAX_ON_DEMAND_ATTEMPTS = 5
_REVOKING_PROBLEMS = {BrokerProblem.KEY_INVALID, BrokerProblem.KEY_EXPIRED, BrokerProblem.KEY_NOT_READ_ONLY}


def request_sync(context: Context, user: User, connection_id: UUID) -> Connection:
    connection = service.get_locked_connection(context, user, connection_id)
    service.check_venue_allowed(context, user, connection.venue)
    if not connection.has_key:
        raise NoKeyError(f"connection {connection_id} has no API key")
    if connection.status != ConnectionStatus.SYNCING:
        enforce_rate_limit(context.runtime, "sync", "5/minute", connection.id)
        connection.failure_count = 0
        start_sync(context, connection)
    return connection


def start_sync(context: Context, connection: Connection) -> None:
    if connection.status != ConnectionStatus.SYNCING:
        connection.sync_progress = 0
    connection.status = ConnectionStatus.SYNCING
    connection.next_sync_at = context.now + SYNC_LEASE
    context.enqueue_job(SYNC_CONNECTION, connection.id)


def start_due_syncs(context: Context) -> None:
    """Start the scheduled syncs and the retries, and restart the syncs that a crash lost."""
    query = (
        select(Connection)
        .where(Connection.next_sync_at <= context.now)
        .with_for_update(skip_locked=True, key_share=True)
    )
    for connection in context.session.scalars(query):
        start_sync(context, connection)


def record_success(user: User, connection: Connection, started_at: datetime) -> None:
    """Finish a sync that has read everything up to `started_at`."""
    history_days = VENUE_GUIDES[connection.venue].history_days
    if history_days is not None:
        oldest_time = started_at - timedelta(days=history_days)
        if connection.last_sync_at is None:
            connection.history_start_at = oldest_time
        elif connection.last_sync_at < oldest_time:
            gap = HistoryGap(start_at=connection.last_sync_at, end_at=oldest_time)
            connection.history_gaps = [*connection.history_gaps, gap.model_dump(mode="json")]
    connection.status = ConnectionStatus.OK
    connection.problem = None
    connection.failure_count = 0
    connection.last_sync_at = started_at
    connection.next_sync_at = started_at + SYNC_INTERVAL if user.limits.has_automatic_sync else None


def record_failure(user: User, connection: Connection, error: BrokerError, now: datetime) -> None:
    connection.problem = error.problem
    connection.failure_count += 1
    connection.next_sync_at = None
    if error.problem in _REVOKING_PROBLEMS:
        connection.status = ConnectionStatus.REVOKED
        # A key that can trade is never kept. Another is kept, so that a venue's false alarm loses nothing.
        if error.problem == BrokerProblem.KEY_NOT_READ_ONLY:
            service.erase_key(connection)
        return
    connection.status = ConnectionStatus.ERROR
    if user.limits.has_automatic_sync or connection.failure_count < _MAX_ON_DEMAND_ATTEMPTS:
        factor = min(2 ** (connection.failure_count - 1), _MAX_RETRY_DELAY // _FIRST_RETRY_DELAY)
        connection.next_sync_at = now + max(_FIRST_RETRY_DELAY * factor, error.retry_after or timedelta())
