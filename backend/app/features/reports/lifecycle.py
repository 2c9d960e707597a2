"""The transitions of a report between pending, done and failed, and the credit that follows them."""

from datetime import timedelta

from sqlalchemy import select

from app.core.jobs import Job, Queue
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.credits.service import hold_credit, release_credit
from app.features.reports.models import Report, ReportFailure, ReportStage, ReportStatus

# No live job stays in one stage for longer than its time limit.
STALL_TIMEOUT = timedelta(seconds=60)
MAX_RECOVERY_COUNT = 2

GENERATE_REPORT = Job("reports.generate", Queue.REPORTS, time_limit=STALL_TIMEOUT)
RECOVER_REPORTS = Job("reports.recover", interval=timedelta(seconds=15))


def submit_report(context: Context, user: User, report: Report) -> None:
    """Make `report` pending, holding a credit unless it has one. Raises `NoCreditsError`."""
    if not report.is_charged:
        hold_credit(context, user, report.id)
        report.is_charged = True
    report.status = ReportStatus.PENDING
    report.symbol = report.failure = report.content = report.intent = None
    report.is_symbol_from_image = False
    report.suggested_symbols = []
    report.recovery_count = 0
    _enqueue_report(context, report)


def fail_report(context: Context, report: Report, failure: ReportFailure) -> None:
    report.status, report.failure = ReportStatus.FAILED, failure
    waive_charge(context, report)


def waive_charge(context: Context, report: Report) -> None:
    release_credit(context, report.user_id, report.id)
    report.is_charged = report.is_credit_spent = False


def recover_stalled_reports(context: Context) -> None:
    """Enqueue again each report whose job was lost or killed, `MAX_RECOVERY_COUNT` times at most."""
    stalled_reports = context.session.scalars(
        select(Report)
        .where(Report.status == ReportStatus.PENDING, Report.progressed_at < context.now - STALL_TIMEOUT)
        .with_for_update(skip_locked=True)
    )
    for report in stalled_reports.all():
        if report.recovery_count < MAX_RECOVERY_COUNT:
            report.recovery_count += 1
            _enqueue_report(context, report)
        else:
            fail_report(context, report, ReportFailure.ANALYSIS_ERROR)


def _enqueue_report(context: Context, report: Report) -> None:
    report.stage, report.run_id, report.progressed_at = ReportStage.QUEUED, None, context.now
    context.enqueue_job(GENERATE_REPORT, report.id)
