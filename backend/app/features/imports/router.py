from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response, UploadFile

from app.core.dependencies import RequestContext
from app.core.rate_limit import enforce_rate_limit
from app.core.schemas import Page, TimezoneName
from app.features.auth.dependencies import CurrentUser
from app.features.imports import exports, service
from app.features.imports.schemas import ImportAnswers, ImportDetail, ImportSummary

router = APIRouter()


class CsvResponse(Response):
    media_type = "text/csv"


@router.post("/imports", status_code=201, tags=["importPreviews"])
def upload_import(
    context: RequestContext,
    user: CurrentUser,
    file: UploadFile,
    timezone: Annotated[TimezoneName | None, Form()] = None,
    connection_id: Annotated[UUID | None, Form(alias="connectionId")] = None,
) -> ImportDetail:
    # React Native percent-encodes the name of an uploaded file.
    file_name, content = unquote(file.filename or ""), file.file.read()
    return service.describe_import(
        service.create_import(context, user, file_name, content, timezone, connection_id)
    )


@router.get("/imports", tags=["connections"])
def list_imports(
    context: RequestContext, user: CurrentUser, connection_id: Annotated[UUID, Query(alias="connectionId")]
) -> Page[ImportSummary]:
    return Page(
        items=list(map(ImportSummary.model_validate, service.list_imports(context, user, connection_id)))
    )


@router.get("/imports/{import_id}", tags=["imports"])
def get_import(context: RequestContext, user: CurrentUser, import_id: UUID) -> ImportDetail:
    return service.describe_import(service.get_import(context, user, import_id))


@router.put("/imports/{import_id}/answers", tags=["importPreviews"])
def answer_import(
    context: RequestContext, user: CurrentUser, import_id: UUID, body: ImportAnswers
) -> ImportDetail:
    return service.describe_import(service.answer_import(context, user, import_id, body))


@router.post("/imports/{import_id}/commit", status_code=202, tags=["imports"])
def commit_import(context: RequestContext, user: CurrentUser, import_id: UUID) -> ImportDetail:
    return service.describe_import(service.commit_import(context, user, import_id))


@router.delete("/imports/{import_id}", status_code=204, tags=["connections", "trades", "performance"])
def undo_import(context: RequestContext, user: CurrentUser, import_id: UUID) -> None:
    service.delete_import(context, user, import_id)


@router.get("/exports/trades", response_class=CsvResponse, tags=["exports"])
def export_trades(context: RequestContext, user: CurrentUser) -> CsvResponse:
    enforce_rate_limit(context.runtime, "export-trades", "30/hour", user.id)
    headers = {"Content-Disposition": 'attachment; filename="evenkeel-trades.csv"'}
    return CsvResponse(exports.export_journal(context, user), headers=headers)
