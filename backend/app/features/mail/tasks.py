from app.core.job_handlers import handle_job
from app.core.runtime import Runtime
from app.features.mail.service import SEND_EMAILS_JOB, send_next_email

# Keeps one run within the job's time limit. Every queued email enqueues a run, and so does the scheduler.
_MAX_EMAILS_PER_RUN = 50


@handle_job(SEND_EMAILS_JOB)
def send_due_emails(runtime: Runtime) -> None:
    for _ in range(_MAX_EMAILS_PER_RUN):
        with runtime.open_context() as context:
            if not send_next_email(context):
                return
