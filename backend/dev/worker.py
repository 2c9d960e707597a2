"""Dev entry point of the worker and the scheduler."""

from app.factories import create_worker
from dev.runtime import create_dev_runtime

celery = create_worker(create_dev_runtime())
