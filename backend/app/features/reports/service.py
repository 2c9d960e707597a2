"""What a user can do with reports. `generation` produces them."""

from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import delete, select, tuple_

from app.core.errors import InvalidRequestError, NotFoundError
from app.core.paging import build_page
from app.core.runtime import Context
from app.core.schemas import Page
from app.data.assets import find_asset
from app.engines.chart_image.decoding import ImageTooLargeError, UnreadableImageError, sanitize_image
from app.features.accounts.models import User
from app.features.credits.service import release_credit
from app.features.market.quotes import list_quotes
from app.features.market.service import get_asset
from app.features.reports.errors import (
    EmptyReportRequestError,
    InvalidImageError,
    NoMarketDataError,
    OversizedImageError,
    ReportStateError,
)
from app.features.reports.lifecycle import submit_report
from app.features.reports.models import Report, ReportImage, ReportStatus
from app.features.reports.schemas import ReportPreview, ReportRetry, ReportState

ViewT = TypeVar("ViewT", bound=ReportState)


def create_report(context: Context, user: User, symbol: str, question: str, image: bytes | None) -> Report:
    symbol, question = symbol.strip(), question.strip()
    if not symbol and not question and image is None:
        raise EmptyReportRequestError("one of symbol, question and image is required")
    report = Report(
        id=uuid4(),
        user_id=user.id,
        created_at=context.now,
        question=question,
        requested_symbol=symbol,
        has_image=image is not None,
    )
    # Decoding precedes the credit, whose lock blocks the user's other sends.
    stored_image = None if image is None else _build_image(report, image)
    submit_report(context, user, report)
    context.session.add(report)
    context.session.flush()
    if stored_image is not None:
        context.session.add(stored_image)
    return report


def get_report(context: Context, user: User, report_id: UUID, *, for_update: bool = False) -> Report:
    query = select(Report).where(Report.user_id == user.id, Report.id == report_id)
    report = context.session.scalar(query.with_for_update() if for_update else query)
    if report is None:
        raise NotFoundError(f"report {report_id} does not exist")
    return report


def get_report_image(context: Context, user: User, report_id: UUID) -> ReportImage:
    image = context.session.scalar(
        select(ReportImage).where(ReportImage.user_id == user.id, ReportImage.report_id == report_id)
    )
    if image is None:
        raise NotFoundError(f"report {report_id} has no image")
    return image


def list_reports(context: Context, user: User, cursor: UUID | None, limit: int) -> Page[ReportPreview]:
    """Return the user's reports, newest first, that follow the one whose id is `cursor`."""
    query = select(Report).where(Report.user_id == user.id)
    if cursor is not None:
        cursor_time = get_report(context, user, cursor).created_at
        query = query.where(tuple_(Report.created_at, Report.id) < (cursor_time, cursor))
    query = query.order_by(Report.created_at.desc(), Report.id.desc()).limit(limit + 1)
    items = [describe_report(report, ReportPreview) for report in context.session.scalars(query)]
    return build_page(items, limit)


def describe_report(report: Report, view: type[ViewT]) -> ViewT:
    suggestions = list(filter(None, map(find_asset, report.suggested_symbols)))
    state = dict(ReportState.model_validate(report)) | {"suggestions": suggestions}
    return view.model_validate(state | (report.content or {}))


def retry_report(context: Context, user: User, report_id: UUID, retry: ReportRetry) -> Report:
    report = get_report(context, user, report_id, for_update=True)
    if report.status is not ReportStatus.FAILED:
        raise ReportStateError(f"report {report_id} is {report.status}; only a failed report can be retried")
    if retry.is_picture_only and not report.has_image:
        raise InvalidRequestError(f"isPictureOnly needs an image, and report {report_id} has none")
    report.requested_symbol = retry.symbol or report.requested_symbol
    report.is_picture_only = retry.is_picture_only
    submit_report(context, user, report)
    return report


def correct_report(context: Context, user: User, report_id: UUID, symbol: str) -> Report:
    """Generate the report again for `symbol`, on the credit that it has already spent."""
    report = get_report(context, user, report_id, for_update=True)
    if not report.is_correctable:
        raise ReportStateError(f"report {report_id} was not read from an image, or was already corrected")
    asset = get_asset(symbol)
    if not list_quotes(context, [asset]):
        raise NoMarketDataError(f"symbol {asset.symbol} has no stored bars")
    report.requested_symbol = asset.symbol
    submit_report(context, user, report)
    return report


def delete_report(context: Context, user: User, report_id: UUID) -> None:
    """Delete the report and its image. A credit that it holds but has not spent is returned."""
    report = get_report(context, user, report_id, for_update=True)
    if not report.is_credit_spent:
        release_credit(context, user.id, report.id)
    context.session.execute(delete(Report).where(Report.id == report.id))


def _build_image(report: Report, content: bytes) -> ReportImage:
    try:
        image = sanitize_image(content)
    except ImageTooLargeError as error:
        raise OversizedImageError(str(error)) from error
    except UnreadableImageError as error:
        raise InvalidImageError(str(error)) from error
    return ReportImage(
        report_id=report.id, user_id=report.user_id, media_type=image.media_type, content=image.content
    )
