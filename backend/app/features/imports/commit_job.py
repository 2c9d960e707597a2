"""Stores a committed import, and recovers those that a crash or a Redis outage interrupted."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from app.core.runtime import Context, Runtime
from app.engines.garbage_collection import pause_garbage_collection
from app.engines.importers.types import ParsedFile
from app.features.accounts.models import User
from app.features.connections import service as connections
from app.features.imports.exports import remove_own_trades
from app.features.imports.models import FileImport, ImportStage, ImportStatus
from app.features.imports.schemas import ImportAnswers
from app.features.imports.service import COMMIT_IMPORT, parse_content, queue_import
from app.features.trades import activity_service

_MAX_ATTEMPT_COUNT = 3
_QUEUE_TIMEOUT = timedelta(minutes=1)
_RUN_TIMEOUT = COMMIT_IMPORT.time_limit + timedelta(minutes=1)
_PREVIEW_LIFETIME = timedelta(days=1)


def run_import(runtime: Runtime, import_id: UUID) -> None:
    """Each stage commits, so that polling shows it. The activity is stored in the last transaction alone."""
    with runtime.open_context() as context:
        file_import = _lock_import(context, import_id, ImportStage.QUEUED)
        if file_import is None:
            return
        file_import.stage, file_import.updated_at = ImportStage.READING, context.now
        file_import.attempt_count += 1
        content, answers = file_import.content, ImportAnswers.model_validate(file_import.answers)
    try:
        _parse_and_store(runtime, import_id, content, answers)
    except Exception:
        with runtime.open_context() as context:
            if file_import := _lock_import(context, import_id, ImportStage.READING, ImportStage.SAVING):
                _finish_import(context, file_import, ImportStatus.FAILED)
        raise


@pause_garbage_collection()
def _parse_and_store(runtime: Runtime, import_id: UUID, content: bytes, answers: ImportAnswers) -> None:
    parsed = parse_content(content, answers)
    with runtime.open_context() as context:
        if file_import := _lock_import(context, import_id, ImportStage.READING):
            file_import.stage = ImportStage.SAVING
    with runtime.open_context() as context:
        if file_import := _lock_import(context, import_id, ImportStage.SAVING):
            _store_activity(context, file_import, parsed)
            file_import.content = b""
            _finish_import(context, file_import, ImportStatus.DONE)


def _store_activity(context: Context, file_import: FileImport, parsed: ParsedFile) -> None:
    user = context.session.get_one(User, file_import.user_id)
    remove_own_trades(context, user, parsed)
    activity = parsed.activity
    if not (activity.fills or activity.round_trips or activity.splits or activity.fundings):
        return
    connection = connections.find_or_create_connection(context, user, file_import.venue)
    outcome = activity_service.store_activity(
        context, user, connection.id, activity, parsed.format_id, file_import.id
    )
    file_import.connection_id, file_import.added_trade_count = connection.id, len(outcome.new_positions)


def _lock_import(context: Context, import_id: UUID, *stages: ImportStage) -> FileImport | None:
    """Return the import if it is at one of `stages`. Otherwise another run has advanced it."""
    query = select(FileImport).where(FileImport.id == import_id, FileImport.stage.in_(stages))
    return context.session.scalar(query.with_for_update())


def _finish_import(context: Context, file_import: FileImport, status: ImportStatus) -> None:
    file_import.status, file_import.stage, file_import.updated_at = status, None, context.now


def recover_imports(context: Context) -> None:
    """Queue stalled imports again, fail those without attempts left, and delete abandoned uploads."""
    query = select(FileImport).where(
        FileImport.status == ImportStatus.PENDING, FileImport.updated_at < context.now - _QUEUE_TIMEOUT
    )
    for file_import in context.session.scalars(query.with_for_update(skip_locked=True)).all():
        if (
            file_import.stage is not ImportStage.QUEUED
            and file_import.updated_at > context.now - _RUN_TIMEOUT
        ):
            continue
        if file_import.attempt_count >= _MAX_ATTEMPT_COUNT:
            _finish_import(context, file_import, ImportStatus.FAILED)
        else:
            queue_import(context, file_import)
    context.session.execute(
        delete(FileImport).where(
            FileImport.status.in_([ImportStatus.PREVIEW, ImportStatus.FAILED]),
            FileImport.updated_at < context.now - _PREVIEW_LIFETIME,
        )
    )
