"""Uploading, previewing, committing and undoing a file. `commit_job` stores a committed one."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from app.core.errors import NotFoundError
from app.core.jobs import Job, Queue
from app.core.rate_limit import enforce_rate_limit
from app.core.runtime import Context
from app.engines.garbage_collection import pause_garbage_collection
from app.engines.importers.errors import ImportFileError, QuestionError
from app.engines.importers.parse import parse_file
from app.engines.importers.types import ParsedFile, ParseOptions
from app.features.accounts.models import User
from app.features.connections import service as connections
from app.features.connections.venues import VENUE_NAMES, Venue
from app.features.imports.errors import FileRejectedError, ImportStateError
from app.features.imports.exports import remove_own_trades
from app.features.imports.models import FileImport, ImportStage, ImportStatus
from app.features.imports.previews import describe_preview, describe_question
from app.features.imports.schemas import ImportAnswers, ImportDetail, ImportPreview, ImportSummary
from app.features.trades import activity_service

COMMIT_IMPORT = Job("imports.commit", Queue.SYNCS, time_limit=timedelta(minutes=5))

_PARSE_RATE = "120/hour"
# Each holds a file of up to 25 MB.
_MAX_PREVIEW_COUNT = 10
_MAX_FILE_NAME_LENGTH = 200


def parse_content(content: bytes, answers: ImportAnswers) -> ParsedFile:
    options = ParseOptions(
        answers.timezone,
        answers.currency,
        answers.date_order,
        answers.decimal_mark,
        answers.multipliers,
        None if answers.columns is None else {column.role: column.index for column in answers.columns},
        frozenset(answers.closing_fill_keys),
    )
    return parse_file(content, options)


def create_import(
    context: Context,
    user: User,
    file_name: str,
    content: bytes,
    timezone: str | None,
    connection_id: UUID | None,
) -> FileImport:
    """Store the file with its preview. `connection_id` names the broker of a file in no known format.

    Without `timezone`, the file is read in the zone of the broker's previous import, else in the user's.
    """
    venue = connections.get_connection(context, user, connection_id).venue if connection_id else Venue.OTHER
    file_import = FileImport(
        user_id=user.id,
        venue=venue,
        file_name="".join(filter(str.isprintable, file_name))[:_MAX_FILE_NAME_LENGTH],
        content=content,
        created_at=context.now,
        updated_at=context.now,
    )
    answers = ImportAnswers(timezone=timezone or user.timezone, currency=user.base_currency)
    _update_preview(context, user, file_import, answers)
    previous_timezone = None if timezone else _find_previous_timezone(context, user, file_import.venue)
    if previous_timezone not in (None, answers.timezone):
        _update_preview(
            context, user, file_import, answers.model_copy(update={"timezone": previous_timezone})
        )
    _delete_old_previews(context, user)
    context.session.add(file_import)
    context.session.flush()
    return file_import


def answer_import(context: Context, user: User, import_id: UUID, answers: ImportAnswers) -> FileImport:
    file_import = get_import(context, user, import_id, lock=True)
    _check_status(file_import, ImportStatus.PREVIEW, ImportStatus.FAILED)
    _update_preview(context, user, file_import, answers)
    return file_import


def commit_import(context: Context, user: User, import_id: UUID) -> FileImport:
    """Queue the job that stores the file. Committing a pending or finished import changes nothing."""
    file_import = get_import(context, user, import_id, lock=True)
    if file_import.status in (ImportStatus.PENDING, ImportStatus.DONE):
        return file_import
    preview = ImportPreview.model_validate(file_import.preview)
    if preview.question:
        raise ImportStateError(f"import {import_id} has the open question {preview.question.kind}")
    if preview.has_new_activity:
        connections.check_venue_allowed(context, user, file_import.venue)
    file_import.status, file_import.attempt_count = ImportStatus.PENDING, 0
    queue_import(context, file_import)
    return file_import


def queue_import(context: Context, file_import: FileImport) -> None:
    file_import.stage, file_import.updated_at = ImportStage.QUEUED, context.now
    context.enqueue_job(COMMIT_IMPORT, file_import.id)


def delete_import(context: Context, user: User, import_id: UUID) -> None:
    """Discard a preview, or undo a finished import. Fills that another import or a sync also holds stay."""
    file_import = get_import(context, user, import_id, lock=True)
    _check_status(file_import, ImportStatus.PREVIEW, ImportStatus.DONE, ImportStatus.FAILED)
    if file_import.connection_id:
        activity_service.remove_batch(context, user, file_import.connection_id, file_import.id)
    context.session.delete(file_import)


def get_import(context: Context, user: User, import_id: UUID, lock: bool = False) -> FileImport:
    query = select(FileImport).where(FileImport.user_id == user.id, FileImport.id == import_id)
    file_import = context.session.scalar(query.with_for_update() if lock else query)
    if file_import is None:
        raise NotFoundError(f"import {import_id} does not exist")
    return file_import


def list_imports(context: Context, user: User, connection_id: UUID) -> Sequence[FileImport]:
    """Return the finished imports of a connection, newest first."""
    connection = connections.get_connection(context, user, connection_id)
    query = select(FileImport).where(FileImport.connection_id == connection.id)
    return context.session.scalars(query.order_by(FileImport.created_at.desc(), FileImport.id)).all()


def describe_import(file_import: FileImport) -> ImportDetail:
    return ImportDetail.model_validate(
        {
            **file_import.preview,
            **ImportSummary.model_validate(file_import).model_dump(),
            "stage": file_import.stage,
            "connectionName": VENUE_NAMES[file_import.venue],
            "answers": file_import.answers,
        }
    )


def _check_status(file_import: FileImport, *allowed_statuses: ImportStatus) -> None:
    if file_import.status not in allowed_statuses:
        raise ImportStateError(f"import {file_import.id} has status {file_import.status}")


def _update_preview(context: Context, user: User, file_import: FileImport, answers: ImportAnswers) -> None:
    enforce_rate_limit(context.runtime, "parse-import", _PARSE_RATE, user.id)
    try:
        preview = _build_preview(context, user, file_import, answers)
    except QuestionError as error:
        preview = describe_question(error)
    except ImportFileError as error:
        raise FileRejectedError(str(error)) from error
    file_import.answers, file_import.preview = (
        answers.model_dump(mode="json"),
        preview.model_dump(mode="json"),
    )


@pause_garbage_collection()
def _build_preview(
    context: Context, user: User, file_import: FileImport, answers: ImportAnswers
) -> ImportPreview:
    parsed = parse_content(file_import.content, answers)
    if parsed.venue != Venue.OTHER:
        file_import.venue = Venue(parsed.venue)
    own_trade_count = remove_own_trades(context, user, parsed)
    connection = connections.find_connection(context, user, file_import.venue)
    outcome = activity_service.preview_activity(
        context, user, connection.id if connection else None, parsed.activity, parsed.format_id
    )
    if outcome.new_record_count:
        connections.check_venue_allowed(context, user, file_import.venue)
    return describe_preview(parsed, outcome, answers, own_trade_count)


def _find_previous_timezone(context: Context, user: User, venue: Venue) -> str | None:
    query = select(FileImport.answers).where(
        FileImport.user_id == user.id, FileImport.venue == venue, FileImport.status == ImportStatus.DONE
    )
    answers = context.session.scalar(query.order_by(FileImport.created_at.desc()).limit(1))
    return ImportAnswers.model_validate(answers).timezone if answers else None


def _delete_old_previews(context: Context, user: User) -> None:
    """Make room for one more preview."""
    previews = select(FileImport.id).where(
        FileImport.user_id == user.id, FileImport.status == ImportStatus.PREVIEW
    )
    old_ids = previews.order_by(FileImport.created_at.desc()).offset(_MAX_PREVIEW_COUNT - 1)
    context.session.execute(delete(FileImport).where(FileImport.id.in_(old_ids)))
