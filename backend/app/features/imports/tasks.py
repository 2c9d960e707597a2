from datetime import timedelta
from uuid import UUID

from app.core.job_handlers import handle_job
from app.core.jobs import Job
from app.core.runtime import Runtime
from app.features.imports import commit_job
from app.features.imports.service import COMMIT_IMPORT

RECOVER_IMPORTS = Job("imports.recover", interval=timedelta(minutes=1))


@handle_job(COMMIT_IMPORT)
def run_import(runtime: Runtime, import_id: str) -> None:
    commit_job.run_import(runtime, UUID(import_id))


@handle_job(RECOVER_IMPORTS)
def recover_imports(runtime: Runtime) -> None:
    with runtime.open_context() as context:
        commit_job.recover_imports(context)
