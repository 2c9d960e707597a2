from uuid import UUID

from app.core.job_handlers import handle_job
from app.core.runtime import Runtime
from app.features.reviews import service
from app.providers.language_model.wording import word_facts

_TASK = "Reword each draft of a review of a trader's own past trades in plain, kind words. Keep every figure."


@handle_job(service.REWORD_REVIEW_JOB)
def reword_review(runtime: Runtime, review_id: str) -> None:
    """The review is complete without this job, so a lost run needs no recovery."""
    with runtime.open_context() as context:
        drafts = service.read_evidence(context, UUID(review_id))
    if drafts:
        texts = word_facts(runtime.providers.language_model, _TASK, list(drafts.values()), drafts)
        with runtime.open_context() as context:
            service.replace_evidence(context, UUID(review_id), texts)
