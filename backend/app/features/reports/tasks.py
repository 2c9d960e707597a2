from uuid import UUID

from app.core.job_handlers import handle_job
from app.core.runtime import Runtime
from app.features.reports.generation import generate_report
from app.features.reports.lifecycle import GENERATE_REPORT, RECOVER_REPORTS, recover_stalled_reports


@handle_job(GENERATE_REPORT)
def run_report_generation(runtime: Runtime, report_id: str) -> None:
    generate_report(runtime, UUID(report_id))


@handle_job(RECOVER_REPORTS)
def run_report_recovery(runtime: Runtime) -> None:
    with runtime.open_context() as context:
        recover_stalled_reports(context)
