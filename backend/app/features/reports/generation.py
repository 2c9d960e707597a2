"""The job that turns a pending report into a done or failed one.

Each stage commits on its own, so that the app can show it. Reading the image and calling the language model
happen between transactions.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select, update

from app.core.runtime import Context, Runtime
from app.data.assets import list_assets
from app.engines.chart_image.types import ChartReading
from app.features.reports.lifecycle import fail_report, waive_charge
from app.features.reports.market_content import Draft, draft_market_report
from app.features.reports.models import Report, ReportFailure, ReportImage, ReportStage, ReportStatus
from app.features.reports.picture_content import draft_picture_report
from app.features.reports.subject import INTENT_ADAPTER, ReportRefusedError, resolve_subject
from app.providers.language_model.wording import word_facts

logger = logging.getLogger(__name__)

_ANSWER_TASK = "You answer a trader's question about a chart directly, in at most four short sentences."


class _SupersededRunError(Exception):
    """The report was deleted, or the recovery job gave it to another run."""


@dataclass(frozen=True)
class _Run:
    runtime: Runtime
    report_id: UUID
    run_id: UUID

    @contextmanager
    def lock_report(self) -> Iterator[tuple[Context, Report]]:
        with self.runtime.open_context() as context:
            report = context.session.scalar(
                select(Report)
                .where(Report.id == self.report_id, Report.run_id == self.run_id)
                .where(Report.status == ReportStatus.PENDING)
                .with_for_update()
            )
            if report is None:
                raise _SupersededRunError
            yield context, report

    def enter_stage(self, stage: ReportStage) -> Report:
        with self.lock_report() as (context, report):
            report.stage, report.progressed_at = stage, context.now
        return report


def generate_report(runtime: Runtime, report_id: UUID) -> None:
    run = _Run(runtime, report_id, uuid4())
    with runtime.open_context() as context:
        # Of several deliveries of the job, only the first claims the report.
        context.session.execute(
            update(Report).where(Report.id == report_id, Report.run_id.is_(None)).values(run_id=run.run_id)
        )
    with suppress(_SupersededRunError):
        try:
            _run_stages(run)
        except ReportRefusedError as refusal:
            _store_refusal(run, refusal)
        except _SupersededRunError:
            raise
        except Exception:
            logger.exception("report %s failed", report_id)
            _store_refusal(run, ReportRefusedError(ReportFailure.ANALYSIS_ERROR))


def draft_report(context: Context, report: Report, reading: ChartReading | None) -> Draft:
    """Measure the report's subject, and record that subject on `report`. Raises `ReportRefusedError`."""
    if report.is_picture_only and reading is not None and reading.trace is not None:
        return draft_picture_report(reading, reading.trace, report.question)
    subject = resolve_subject(context, report, reading)
    report.symbol, report.is_symbol_from_image = subject.asset.symbol, subject.is_from_image
    report.intent = INTENT_ADAPTER.dump_python(subject.intent, mode="json")
    return draft_market_report(context, subject)


def finish_report(context: Context, report: Report, draft: Draft, answer: str) -> None:
    content = draft.content.model_copy(update={"answer": " ".join([*draft.notices, answer])})
    report.status, report.content = ReportStatus.DONE, content.model_dump(mode="json")
    report.is_credit_spent = report.is_charged
    if draft.is_free:
        waive_charge(context, report)


def _run_stages(run: _Run) -> None:
    with run.lock_report() as (context, report):
        image = context.session.scalar(select(ReportImage.content).where(ReportImage.report_id == report.id))
    reading = None if image is None else _read_image(run, image)

    run.enter_stage(ReportStage.MEASURING)
    with run.lock_report() as (context, report):
        draft = draft_report(context, report, reading)

    run.enter_stage(ReportStage.WRITING)
    drafts = {"answer": draft.facts_only_answer}
    texts = word_facts(
        run.runtime.providers.language_model, _ANSWER_TASK, draft.facts, drafts, report.question
    )
    with run.lock_report() as (context, report):
        finish_report(context, report, draft, texts["answer"])


def _read_image(run: _Run, image: bytes) -> ChartReading:
    run.enter_stage(ReportStage.READING_IMAGE)
    # The API process imports this module too, and must not load OpenCV and Tesseract.
    from app.engines.chart_image.reader import read_chart

    reading = read_chart(image, list_assets())
    if not reading.is_chart:
        raise ReportRefusedError(ReportFailure.NOT_A_CHART)
    return reading


def _store_refusal(run: _Run, refusal: ReportRefusedError) -> None:
    with run.lock_report() as (context, report):
        fail_report(context, report, refusal.failure)
        report.symbol = refusal.asset.symbol if refusal.asset else None
        report.suggested_symbols = [asset.symbol for asset in refusal.suggestions]
