from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId, UuidPrimaryKey


class ReportStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class ReportStage(StrEnum):
    """The step that a pending report is in, in order. A report without an image skips `READING_IMAGE`."""

    QUEUED = "queued"
    READING_IMAGE = "readingImage"
    MEASURING = "measuring"
    WRITING = "writing"


class ReportFailure(StrEnum):
    UNKNOWN_ASSET = "unknownAsset"
    NO_MARKET_DATA = "noMarketData"
    NOT_A_CHART = "notAChart"
    UNRECOGNIZED_CHART = "unrecognizedChart"
    ANALYSIS_ERROR = "analysisError"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "progressed_at", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    created_at: Mapped[datetime]

    question: Mapped[str]
    # The ticker field as the user filled it in.
    requested_symbol: Mapped[str]
    has_image: Mapped[bool]
    is_picture_only: Mapped[bool] = mapped_column(default=False)

    status: Mapped[ReportStatus]
    stage: Mapped[ReportStage] = mapped_column(info=NOT_EXPORTED)
    # Identifies the job run that may write the result, so that a superseded run cannot.
    run_id: Mapped[UUID | None] = mapped_column(info=NOT_EXPORTED)
    progressed_at: Mapped[datetime] = mapped_column(info=NOT_EXPORTED)
    recovery_count: Mapped[int] = mapped_column(default=0, info=NOT_EXPORTED)
    # True while the report holds a credit, and once it has spent it.
    is_charged: Mapped[bool] = mapped_column(default=False)
    # True once a done report has spent its credit. It stays true while a correction is pending.
    is_credit_spent: Mapped[bool] = mapped_column(default=False, info=NOT_EXPORTED)

    symbol: Mapped[str | None]
    is_symbol_from_image: Mapped[bool] = mapped_column(default=False)
    failure: Mapped[ReportFailure | None]
    suggested_symbols: Mapped[list[str]] = mapped_column(JSONB, default=list)
    # The `Intent` that was answered, which a follow-up continues.
    intent: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True), info=NOT_EXPORTED)
    # A `ReportContent`. It includes the bars, so the report does not change with the market store.
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    @property
    def is_correctable(self) -> bool:
        return self.status is ReportStatus.DONE and self.is_symbol_from_image


class ReportImage(Base):
    __tablename__ = "report_images"

    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    media_type: Mapped[str]
    content: Mapped[bytes] = mapped_column(info=NOT_EXPORTED)
