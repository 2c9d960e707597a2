"""`Runtime` holds a process's long-lived resources; `Context` is one transaction on them."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime

from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from app.core.clock import Clock
from app.core.jobs import Job, JobQueue
from app.core.providers import Providers
from app.core.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    clock: Clock
    engine: Engine
    redis: Redis
    job_queue: JobQueue
    providers: Providers

    def build_redis_key(self, *parts: object) -> str:
        return self.settings.redis_prefix + ":".join(map(str, parts))

    @contextmanager
    def open_context(self) -> Iterator["Context"]:
        """Open a transaction that commits on exit, or rolls back on an exception."""
        with Session(self.engine, expire_on_commit=False) as session:
            context = Context(self, session, self.clock.get_time())
            yield context
            session.commit()
        for callback in context.commit_callbacks:
            try:
                callback()
            except Exception:
                # The data is committed, so the caller must see success. Periodic jobs recover the lost work.
                logger.exception("after-commit callback failed")


@dataclass(frozen=True)
class Context:
    """The first argument of every service function. `now` is the start of the transaction."""

    runtime: Runtime
    session: Session
    now: datetime
    commit_callbacks: list[Callable[[], object]] = field(default_factory=list)

    def call_after_commit(self, callback: Callable[[], object]) -> None:
        self.commit_callbacks.append(callback)

    def enqueue_job(self, job: Job, *arguments: object) -> None:
        """Enqueue `job` once the transaction has committed. The handler receives `arguments` as strings."""
        self.call_after_commit(lambda: self.runtime.job_queue.enqueue(job, *map(str, arguments)))
