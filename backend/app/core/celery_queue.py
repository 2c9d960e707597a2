"""The Celery client through which the API and the workers enqueue jobs."""

from celery import Celery

from app.core.jobs import Job, Queue
from app.core.settings import StoreSettings


def create_celery_client(settings: StoreSettings) -> Celery:
    celery = Celery("evenkeel", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_prefix, "socket_connect_timeout": 2},
        broker_connection_max_retries=None,
        task_default_queue=Queue.DEFAULT.value,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryJobQueue:
    def __init__(self, settings: StoreSettings) -> None:
        self._celery = create_celery_client(settings)

    def enqueue(self, job: Job, *arguments: str) -> None:
        self._celery.send_task(job.name, arguments, queue=job.queue.value)
