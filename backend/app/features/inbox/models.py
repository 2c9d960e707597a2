from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId, UuidPrimaryKey
from app.engines.alerts.types import AlertType


class InboxEntry(Base):
    __tablename__ = "inbox_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "sequence_number"),
        Index(None, "user_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # Orders entries that share `created_at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), info=NOT_EXPORTED)
    user_id: Mapped[UserId]
    type: Mapped[AlertType]
    deduplication_key: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    title: Mapped[str]
    body: Mapped[str]
    symbol: Mapped[str | None]
    # Not foreign keys: an entry outlives its subject.
    trade_id: Mapped[UUID | None]
    review_id: Mapped[UUID | None]
    briefing: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True), deferred=True)
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class InboxPreference(Base):
    """A user without a row receives email."""

    __tablename__ = "inbox_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    is_email_enabled: Mapped[bool]
