"""Production entry point of the worker and the scheduler: `celery -A app.worker`."""

from app.factories import create_worker
from app.production import create_production_runtime

celery = create_worker(create_production_runtime())
