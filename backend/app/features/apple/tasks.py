from app.core.job_handlers import handle_job
from app.core.runtime import Runtime
from app.features.apple.service import REVOKE_GRANTS_JOB, revoke_detached_grants


@handle_job(REVOKE_GRANTS_JOB)
def revoke_grants(runtime: Runtime) -> None:
    with runtime.open_context() as context:
        revoke_detached_grants(context)
