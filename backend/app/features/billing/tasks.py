import logging
from uuid import UUID

from app.core.job_handlers import handle_job
from app.core.runtime import Runtime
from app.features.billing import service
from app.features.billing.reconciliation import CHECK_PURCHASE_JOB
from app.providers.receipts.protocol import ReceiptRejectionError, StoreOutageError

logger = logging.getLogger(__name__)


@handle_job(service.START_DUE_CHECKS_JOB)
def start_due_checks(runtime: Runtime) -> None:
    with runtime.open_context() as context:
        service.start_due_checks(context)


@handle_job(CHECK_PURCHASE_JOB)
def check_purchase(runtime: Runtime, row_id: str) -> None:
    with runtime.open_context() as context:
        service.check_purchase(context, UUID(row_id))


@handle_job(service.REPLAY_NOTIFICATIONS_JOB)
def replay_missed_notifications(runtime: Runtime) -> None:
    for store, client in runtime.providers.receipt_verifier.clients.items():
        try:
            for notification in client.list_missed_notifications(runtime.clock.get_time()):
                with runtime.open_context() as context:
                    service.apply_notification(context, store, notification)
        except (ReceiptRejectionError, StoreOutageError) as error:
            logger.warning("the replay of notifications from %s is delayed: %s", store, error)
