"""Builds the runtime, the API and the worker from the providers that an entry point hands in."""

import asyncio
import gc
from collections.abc import Callable

from celery import Celery
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import configure_mappers

from app.core.body_limit import BodyLimitMiddleware
from app.core.cache_control import NoStoreMiddleware
from app.core.celery_queue import CeleryJobQueue, create_celery_client
from app.core.circuit_breaker import CircuitBreaker
from app.core.clock import SystemClock
from app.core.database import create_database_engine
from app.core.error_responses import ErrorResponse, add_error_handlers
from app.core.job_handlers import JOB_HANDLERS, JobHandler
from app.core.providers import Providers
from app.core.redis_client import RETRY_INTERVAL_SECONDS, create_redis_client
from app.core.runtime import Runtime
from app.core.settings import Settings
from app.data.assets import list_assets
from app.discovery import import_feature_modules, register_features
from app.engines.market.calendars import get_schedule


def create_runtime(settings: Settings, providers: Providers) -> Runtime:
    register_features()
    circuit_breaker = CircuitBreaker(RETRY_INTERVAL_SECONDS)
    return Runtime(
        settings=settings,
        clock=SystemClock(),
        engine=create_database_engine(settings),
        redis=create_redis_client(settings.redis_url, circuit_breaker),
        job_queue=CeleryJobQueue(settings, circuit_breaker),
        providers=providers,
    )


def create_routes() -> FastAPI:
    """Return the API without a runtime, which is enough to generate its OpenAPI document."""
    register_features()
    api = FastAPI(
        title="Evenkeel",
        version="1.0.0",
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for module in import_feature_modules("router"):
        api.include_router(module.router)
    return api


def create_api(runtime: Runtime) -> FastAPI:
    api = create_routes()
    api.state.runtime = runtime
    api.state.connection_slots = asyncio.Semaphore(runtime.settings.database_pool_size)
    add_error_handlers(api)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(NoStoreMiddleware)
    api.add_middleware(
        CORSMiddleware,
        allow_origin_regex=runtime.settings.cors_origin_pattern,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    _warm_up_process()
    return api


def create_worker(runtime: Runtime) -> Celery:
    celery = create_celery_client(runtime.settings)
    # A forked worker process must not inherit the connections that start-up opened.
    runtime.engine.dispose()
    for job, handler in JOB_HANDLERS.items():
        register_task = celery.task(
            name=job.name, time_limit=int(job.time_limit.total_seconds()), shared=False
        )
        register_task(_bind_runtime(handler, runtime))
        if job.interval is not None:
            celery.conf.beat_schedule[job.name] = {
                "task": job.name,
                "schedule": job.interval,
                "options": {"queue": job.queue.value, "expires": job.interval.total_seconds()},
            }
    _warm_up_process()
    return celery


def _warm_up_process() -> None:
    """Do the one-time work that would otherwise delay the first request or job."""
    configure_mappers()
    for calendar in {asset.calendar for asset in list_assets()}:
        get_schedule(calendar)
    # Collecting the objects of imported modules again and again doubles the time of bulk work.
    gc.collect()
    gc.freeze()


def _bind_runtime(handler: JobHandler, runtime: Runtime) -> Callable[..., None]:
    def run_handler(*arguments: str) -> None:
        handler(runtime, *arguments)

    return run_handler
