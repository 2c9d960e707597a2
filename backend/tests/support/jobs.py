from app.core.job_handlers import JOB_HANDLERS


class InMemoryJobQueue:
    """Keeps enqueued jobs until a test runs them."""

    def __init__(self):
        self.pending = []

    def enqueue(self, job, *arguments):
        self.pending.append((job, arguments))

    def run_pending(self, runtime):
        while self.pending:
            job, arguments = self.pending.pop(0)
            JOB_HANDLERS[job](runtime, *arguments)
