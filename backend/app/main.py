"""Production entry point of the API: `uvicorn app.main:api`."""

from app.factories import create_api
from app.production import create_production_runtime

api = create_api(create_production_runtime())
