import re


def read_last_code(runtime):
    """Deliver the queued emails, and return the code in the last one."""
    runtime.job_queue.run_pending(runtime)
    return re.search(r"\d{8}", runtime.providers.email_sender.sent[-1].body).group()
