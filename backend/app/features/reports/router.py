from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, Response, UploadFile

from app.core.dependencies import RequestContext
from app.core.rate_limit import enforce_rate_limit
from app.core.schemas import Page
from app.features.auth.dependencies import CurrentUser
from app.features.reports import service
from app.features.reports.schemas import (
    MAX_QUESTION_LENGTH,
    MAX_SYMBOL_LENGTH,
    ReportCorrection,
    ReportDetail,
    ReportPreview,
    ReportRetry,
)

router = APIRouter(prefix="/reports", tags=["reports"])


def limit_report_rate(context: RequestContext, user: CurrentUser) -> None:
    enforce_rate_limit(context.runtime, "reports", "60/minute", user.id)


@router.post("", status_code=201, tags=["account"], dependencies=[Depends(limit_report_rate)])
def create_report(
    context: RequestContext,
    user: CurrentUser,
    symbol: Annotated[str, Form(max_length=MAX_SYMBOL_LENGTH)] = "",
    question: Annotated[str, Form(max_length=MAX_QUESTION_LENGTH)] = "",
    image: UploadFile | None = None,
) -> ReportDetail:
    """Hold a credit and start a report. Poll it until its status is done or failed."""
    report = service.create_report(context, user, symbol, question, image.file.read() if image else None)
    return service.describe_report(report, ReportDetail)


@router.get("")
def list_reports(
    context: RequestContext,
    user: CurrentUser,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> Page[ReportPreview]:
    return service.list_reports(context, user, cursor, limit)


@router.get("/{report_id}")
def get_report(context: RequestContext, user: CurrentUser, report_id: UUID) -> ReportDetail:
    return service.describe_report(service.get_report(context, user, report_id), ReportDetail)


@router.get(
    "/{report_id}/image",
    response_class=Response,
    responses={200: {"content": {"image/png": {}, "image/jpeg": {}}}},
)
def get_report_image(context: RequestContext, user: CurrentUser, report_id: UUID) -> Response:
    image = service.get_report_image(context, user, report_id)
    headers = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}
    return Response(image.content, media_type=image.media_type, headers=headers)


@router.post("/{report_id}/retry", tags=["account"], dependencies=[Depends(limit_report_rate)])
def retry_report(
    context: RequestContext, user: CurrentUser, report_id: UUID, report_retry: ReportRetry | None = None
) -> ReportDetail:
    report = service.retry_report(context, user, report_id, report_retry or ReportRetry())
    return service.describe_report(report, ReportDetail)


@router.post("/{report_id}/correction", tags=["account"], dependencies=[Depends(limit_report_rate)])
def correct_report(
    context: RequestContext, user: CurrentUser, report_id: UUID, correction: ReportCorrection
) -> ReportDetail:
    report = service.correct_report(context, user, report_id, correction.symbol)
    return service.describe_report(report, ReportDetail)


@router.delete("/{report_id}", status_code=204, tags=["account"])
def delete_report(context: RequestContext, user: CurrentUser, report_id: UUID) -> None:
    service.delete_report(context, user, report_id)
