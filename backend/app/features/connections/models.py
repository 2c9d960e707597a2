from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId, UuidPrimaryKey
from app.features.connections.venues import VENUE_NAMES, Venue
from app.providers.brokers.errors import BrokerProblem


class ConnectionStatus(StrEnum):
    OK = "ok"
    SYNCING = "syncing"
    # The last sync failed and is retried.
    ERROR = "error"
    # The venue states that the key is wrong, expired or no longer read-only. Automatic syncs stop.
    REVOKED = "revoked"


class Connection(Base):
    """One broker of one user. Its imported files and its API key share it."""

    __tablename__ = "connections"
    __table_args__ = (UniqueConstraint("user_id", "venue"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    venue: Mapped[Venue]
    status: Mapped[ConnectionStatus] = mapped_column(default=ConnectionStatus.OK)
    # Beyond the tier's limit after a downgrade: it neither syncs nor takes files.
    is_paused: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    # Set when the user removed it and kept its trades. Adding the venue again reuses the row, so that
    # the kept fills are still recognised as duplicates.
    removed_at: Mapped[datetime | None]

    encrypted_credentials: Mapped[bytes | None] = mapped_column(info=NOT_EXPORTED)
    key_expires_at: Mapped[datetime | None]
    # Binance spot symbols that the user asked to be read.
    extra_symbols: Mapped[list[str]] = mapped_column(JSONB, default=list)
    # A serialised `SyncCursor`.
    sync_cursor: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict, info=NOT_EXPORTED)
    sync_progress: Mapped[float] = mapped_column(default=0)
    problem: Mapped[BrokerProblem | None]
    # Failed syncs since the last success or the last new fill.
    failure_count: Mapped[int] = mapped_column(default=0)
    last_sync_at: Mapped[datetime | None]
    # When the scheduler enqueues a sync. During a sync it is the time after which the job counts as lost.
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)
    # The oldest time that the first sync could reach; None where the venue keeps everything.
    history_start_at: Mapped[datetime | None]
    # Serialised `HistoryGap` values: periods that the venue dropped between two syncs.
    history_gaps: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    @property
    def name(self) -> str:
        return VENUE_NAMES[self.venue]

    @property
    def has_key(self) -> bool:
        return self.encrypted_credentials is not None
