from uuid import UUID

from app.core.job_handlers import handle_job
from app.core.runtime import Runtime
from app.features.connections import scheduling, sync


@handle_job(scheduling.SYNC_CONNECTION)
def sync_connection(runtime: Runtime, connection_id: str) -> None:
    sync.sync_connection(runtime, UUID(connection_id))


@handle_job(scheduling.START_DUE_SYNCS)
def start_due_syncs(runtime: Runtime) -> None:
    with runtime.open_context() as context:
        scheduling.start_due_syncs(context)
