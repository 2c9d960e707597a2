import logging

from app.core.job_handlers import handle_job
from app.core.runtime import Runtime
from app.features.alerts import prices, scheduled

logger = logging.getLogger(__name__)

# Keeps one run short, so that other jobs of the queue run between batches.
_SCHEDULED_BATCH_SIZE = 25


@handle_job(prices.DELIVER_CROSSINGS_JOB)
def deliver_crossings(runtime: Runtime) -> None:
    with runtime.open_context() as context:
        prices.deliver_crossings(context)


@handle_job(scheduled.FIRE_SCHEDULED_JOB)
def fire_scheduled_alerts(runtime: Runtime) -> None:
    with runtime.open_context() as context:
        alert_ids = scheduled.list_due_alert_ids(context, _SCHEDULED_BATCH_SIZE)
    for alert_id in alert_ids:
        try:
            with runtime.open_context() as context:
                scheduled.fire_scheduled_alert(context, alert_id)
        except Exception:
            # One user's failure must not hold back the alerts that are due after it.
            logger.exception("alert %s failed and is postponed", alert_id)
            with runtime.open_context() as context:
                scheduled.postpone_alert(context, alert_id)
    if len(alert_ids) == _SCHEDULED_BATCH_SIZE:
        runtime.job_queue.enqueue(scheduled.FIRE_SCHEDULED_JOB)
