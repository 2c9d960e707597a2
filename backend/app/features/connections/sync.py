"""Runs one sync. A page and its cursor are stored in one transaction, so any stop is resumable."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from app.core.runtime import Context, Runtime
from app.engines.positions.types import Activity
from app.features.accounts.models import User
from app.features.connections import scheduling, service
from app.features.connections.batching import batch_pages
from app.features.connections.models import Connection, ConnectionStatus
from app.features.connections.throttle import RedisThrottle
from app.features.trades.activity_service import store_activity
from app.providers.brokers.errors import BrokerError, BrokerProblem
from app.providers.brokers.protocol import SyncCursor, SyncPage

logger = logging.getLogger(__name__)

# After this long a sync yields its worker to other connections, and continues in a new job.
TIME_SLICE = timedelta(minutes=4)
_THROTTLE_TIMEOUT = timedelta(seconds=75)
_ACTIVITY_SOURCE = "api"


class _SyncSupersededError(Exception):
    """The connection was removed, paused or given another key during the sync."""


def sync_connection(runtime: Runtime, connection_id: UUID) -> None:
    """Do nothing unless the connection awaits a sync and no other process is syncing it."""
    with _try_sync_lock(runtime, connection_id) as is_acquired:
        if not is_acquired:
            return
        with runtime.open_context() as context:
            connection = context.session.get(Connection, connection_id)
        if connection is None or connection.status != ConnectionStatus.SYNCING:
            return
        try:
            is_finished = _SyncRun(runtime, connection).run_time_slice()
        except _SyncSupersededError:
            is_finished = False
    if not is_finished:
        runtime.job_queue.enqueue(scheduling.SYNC_CONNECTION, str(connection_id))


@contextmanager
def _try_sync_lock(runtime: Runtime, connection_id: UUID) -> Iterator[bool]:
    """Hold a session-level advisory lock, which PostgreSQL releases if the worker dies."""
    key = func.hashtextextended(f"sync:{connection_id}", 0)
    with runtime.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as database:
        is_acquired = bool(database.scalar(select(func.pg_try_advisory_lock(key))))
        try:
            yield is_acquired
        finally:
            if is_acquired:
                database.execute(select(func.pg_advisory_unlock(key)))


class _SyncRun:
    def __init__(self, runtime: Runtime, snapshot: Connection) -> None:
        """`snapshot` is the connection as it stood at the start."""
        self._runtime = runtime
        self._snapshot = snapshot
        self._started_at = runtime.clock.get_time()

    def run_time_slice(self) -> bool:
        """Return False if the time slice ended before the last page."""
        try:
            return self._read_pages()
        except _SyncSupersededError:
            raise
        except BrokerError as error:
            logger.warning("sync of connection %s failed: %s", self._snapshot.id, error)
            self._record_failure(error)
            return True
        except Exception as error:
            self._record_failure(BrokerError(BrokerProblem.VENUE_UNAVAILABLE, type(error).__name__))
            raise

    def _read_pages(self) -> bool:
        snapshot = self._snapshot
        registry = self._runtime.providers.brokers
        assert snapshot.encrypted_credentials is not None, "a syncing connection has a key"
        credentials = registry.cipher.decrypt(snapshot.encrypted_credentials)
        throttle = RedisThrottle(self._runtime, snapshot.venue, credentials.api_key, _THROTTLE_TIMEOUT)
        broker = registry.create_broker(snapshot.venue, credentials, throttle)
        # Rights can be edited after a key was connected.
        key_details = broker.verify_key()

        cursor = SyncCursor.model_validate({**snapshot.sync_cursor, "extra_symbols": snapshot.extra_symbols})
        for page in batch_pages(broker.fetch_pages(cursor, self._started_at)):
            self._store_page(page, cursor)
            if page.progress < 1 and self._runtime.clock.get_time() - self._started_at > TIME_SLICE:
                return False
        with self._open_connection() as (_context, user, connection):
            connection.key_expires_at = key_details.expires_at
            scheduling.record_success(user, connection, self._started_at)
        return True

    def _store_page(self, page: SyncPage, cursor: SyncCursor) -> None:
        with self._open_connection() as (context, user, connection):
            if page.activity != Activity():
                outcome = store_activity(context, user, connection.id, page.activity, _ACTIVITY_SOURCE)
                if outcome.new_record_count:
                    connection.failure_count = 0
            connection.sync_cursor = cursor.model_dump(mode="json")
            connection.sync_progress = max(connection.sync_progress, page.progress)
            connection.next_sync_at = context.now + scheduling.SYNC_LEASE

    def _record_failure(self, error: BrokerError) -> None:
        with self._open_connection() as (context, user, connection):
            scheduling.record_failure(user, connection, error, context.now)

    @contextmanager
    def _open_connection(self) -> Iterator[tuple[Context, User, Connection]]:
        """Open a transaction that holds the user's connection lock."""
        with self._runtime.open_context() as context:
            service.lock_connections(context, self._snapshot.user_id)
            connection = context.session.get(Connection, self._snapshot.id)
            if (
                connection is None
                or connection.status != ConnectionStatus.SYNCING
                or connection.encrypted_credentials != self._snapshot.encrypted_credentials
            ):
                raise _SyncSupersededError
            yield context, context.session.get_one(User, connection.user_id), connection
