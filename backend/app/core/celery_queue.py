"""The Celery client through which the API and the workers enqueue jobs."""

from celery import Celery

from app.core.circuit_breaker import CircuitBreaker
from app.core.jobs import Job, Queue
from app.core.redis_client import TIMEOUT_SECONDS
from app.core.settings import StoreSettings


def create_celery_client(settings: StoreSettings) -> Celery:
    celery = Celery("evenkeel", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_prefix,
            "socket_connect_timeout": TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_default_queue=Queue.DEFAULT.value,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryJobQueue:
    """Gives up quickly when Redis is unavailable, because the caller is often a request."""

    def __init__(self, settings: StoreSettings, circuit_breaker: CircuitBreaker) -> None:
        self._celery = create_celery_client(settings)
        self._celery.conf.broker_transport_options |= {"max_retries": 0, "socket_timeout": TIMEOUT_SECONDS}
        self._circuit_breaker = circuit_breaker

    def enqueue(self, job: Job, *arguments: str) -> None:
        with self._circuit_breaker.guard_call():
            self._celery.send_task(job.name, arguments, queue=job.queue.value, retry=False)
