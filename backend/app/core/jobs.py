"""Background job declarations.

A service declares a `Job` and enqueues it with `Context.enqueue_job`. The feature's `tasks.py` binds the
handler with `handle_job`. Arguments are ids, handlers are idempotent, and a periodic job of the same
feature recovers work that a crash or a Redis outage lost.
"""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Protocol


class Queue(StrEnum):
    DEFAULT = "default"
    REPORTS = "reports"
    SYNCS = "syncs"


@dataclass(frozen=True)
class Job:
    name: str
    queue: Queue = Queue.DEFAULT
    time_limit: timedelta = timedelta(minutes=2)
    # The scheduler enqueues a job that has an interval.
    interval: timedelta | None = None


class JobQueue(Protocol):
    def enqueue(self, job: Job, *arguments: str) -> None: ...
