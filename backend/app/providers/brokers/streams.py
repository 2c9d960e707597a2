"""Resumable paging through time windows, oldest window first."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from app.engines.positions.types import Activity
from app.providers.brokers.errors import BrokerError, BrokerProblem, UnknownVenueCodeError
from app.providers.brokers.protocol import SyncCursor, SyncPage, Window

# Earlier than any of the exchanges.
_EARLIEST_TIME = datetime(2011, 1, 1, tzinfo=UTC)

# One page's activity, and the token of the next page or None after the last.
WindowPage = tuple[Activity, str | None]


@dataclass(frozen=True)
class Stream:
    """One endpoint whose rows are selected by time."""

    name: str
    fetch_page: Callable[[Window, SyncCursor], WindowPage]
    # How far back the venue keeps rows. None means without limit.
    depth: timedelta | None = None
    max_window: timedelta | None = None
    # Each window repeats this much of the one before, for rows that the venue publishes late.
    overlap: timedelta = timedelta(hours=1)

    def compute_oldest_time(self, now: datetime) -> datetime:
        return _EARLIEST_TIME if self.depth is None else now - self.depth


def read_streams(streams: Sequence[Stream], cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
    """Yield every page of `streams` up to `now`, advancing `cursor`."""
    for index, stream in enumerate(streams):
        oldest_time = stream.compute_oldest_time(now)
        for activity in _read_stream(stream, cursor, now):
            synced_until = max(cursor.synced_until.get(stream.name, oldest_time), oldest_time)
            share = min((synced_until - oldest_time) / (now - oldest_time), 1)
            yield SyncPage(activity, (index + share) / len(streams))


def _read_stream(stream: Stream, cursor: SyncCursor, now: datetime) -> Iterator[Activity]:
    window = cursor.open_windows.get(stream.name)
    is_resumed = window is not None
    while True:
        window = window or _open_window(stream, cursor, now)
        try:
            activity, page_token = stream.fetch_page(window, cursor)
        except UnknownVenueCodeError:
            if not is_resumed:
                raise
            # A stored page token can expire, and a stored window can age out of the venue's depth.
            window, is_resumed = None, False
            continue
        is_resumed = False

        if page_token is not None:
            if page_token == window.page_token:
                raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, f"{stream.name} repeated a page token")
            window = cursor.open_windows[stream.name] = window.model_copy(update={"page_token": page_token})
            yield activity
            continue
        cursor.open_windows.pop(stream.name, None)
        cursor.synced_until[stream.name] = window.end
        yield activity
        if window.end >= now:
            return
        window = None


def _open_window(stream: Stream, cursor: SyncCursor, now: datetime) -> Window:
    start = stream.compute_oldest_time(now)
    if stream.name in cursor.synced_until:
        start = max(start, min(cursor.synced_until[stream.name], now) - stream.overlap)
    end = now if stream.max_window is None else min(now, start + stream.max_window)
    return Window(start=start, end=end)
