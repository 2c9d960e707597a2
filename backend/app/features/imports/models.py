from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, LargeBinary, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId, UuidPrimaryKey
from app.features.connections.venues import Venue


class ImportStatus(StrEnum):
    PREVIEW = "preview"
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class ImportStage(StrEnum):
    """The progress of a pending import."""

    QUEUED = "queued"
    READING = "reading"
    SAVING = "saving"


class FileImport(Base):
    """An uploaded file. Its id is the batch id of the activity that it stores."""

    __tablename__ = "file_imports"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "connection_id"),
        Index("ix_file_imports_unfinished", "updated_at", postgresql_where=text("status <> 'done'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    # The broker of the recognised format, else the one that the user chose, else `OTHER`.
    venue: Mapped[Venue]
    # Set once the activity is stored, so that a failed import takes none of the tier's connections.
    connection_id: Mapped[UUID | None] = mapped_column(ForeignKey("connections.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    # Emptied once the activity is stored.
    content: Mapped[bytes] = mapped_column(LargeBinary, deferred=True, info=NOT_EXPORTED)
    # An `ImportAnswers`.
    answers: Mapped[dict[str, Any]] = mapped_column(JSON)
    # An `ImportPreview`.
    preview: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True, info=NOT_EXPORTED)
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.PREVIEW)
    stage: Mapped[ImportStage | None]
    attempt_count: Mapped[int] = mapped_column(default=0, info=NOT_EXPORTED)
    added_trade_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    # The last change of `status` or `stage`.
    updated_at: Mapped[datetime]
