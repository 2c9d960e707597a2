"""Polls the market feed, if the operator configured one."""

import logging
from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import func, select

from app.core.job_handlers import handle_job
from app.core.jobs import Job, Queue
from app.core.runtime import Runtime
from app.features.market import feed_sync
from app.providers.market_feed.protocol import MarketFeed, MarketFeedError

logger = logging.getLogger(__name__)

POLL_TICKS = Job("market.poll_ticks", interval=timedelta(seconds=3), time_limit=timedelta(minutes=1))
POLL_BARS = Job(
    "market.poll_bars", Queue.SYNCS, interval=timedelta(seconds=15), time_limit=timedelta(minutes=20)
)
POLL_NEWS = Job("market.poll_news", Queue.SYNCS, interval=timedelta(minutes=30))


def _poll_feed(runtime: Runtime, job: Job, sync: Callable[[Runtime, MarketFeed], None]) -> None:
    """Run `sync`, unless an earlier run of `job` is still in progress."""
    feed = runtime.providers.market_feed
    if feed is None:
        return
    with runtime.engine.begin() as lock_connection:
        if not lock_connection.scalar(
            select(func.pg_try_advisory_xact_lock(func.hashtextextended(job.name, 0)))
        ):
            return
        try:
            sync(runtime, feed)
        except MarketFeedError as error:
            logger.warning("%s failed: %s", job.name, error)


@handle_job(POLL_TICKS)
def poll_ticks(runtime: Runtime) -> None:
    _poll_feed(runtime, POLL_TICKS, feed_sync.sync_ticks)


@handle_job(POLL_BARS)
def poll_bars(runtime: Runtime) -> None:
    _poll_feed(runtime, POLL_BARS, feed_sync.sync_bars)


@handle_job(POLL_NEWS)
def poll_news(runtime: Runtime) -> None:
    _poll_feed(runtime, POLL_NEWS, feed_sync.sync_news)
