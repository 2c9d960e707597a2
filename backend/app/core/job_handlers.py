"""The registry that binds each `Job` to its function."""

from collections.abc import Callable
from typing import Concatenate, TypeVar

from app.core.jobs import Job
from app.core.runtime import Runtime

JobHandler = Callable[Concatenate[Runtime, ...], None]
HandlerT = TypeVar("HandlerT", bound=JobHandler)

JOB_HANDLERS: dict[Job, JobHandler] = {}


def handle_job(job: Job) -> Callable[[HandlerT], HandlerT]:
    """Register a function that takes the `Runtime`, then the job's string arguments."""

    def register_handler(handler: HandlerT) -> HandlerT:
        JOB_HANDLERS[job] = handler
        return handler

    return register_handler
