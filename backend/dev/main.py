"""Dev entry point of the API."""

from app.factories import create_api
from dev.router import router
from dev.runtime import create_dev_runtime

api = create_api(create_dev_runtime())
api.include_router(router)
