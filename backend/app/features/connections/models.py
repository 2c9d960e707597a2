from datetime import datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base, UserId, UuidPrimaryKey
from app.features.connections.venues import VENUE_NAMES, Venue


class ConnectionStatus(StrEnum):
    OK = "ok"
    SYNCING = "syncing"
    # The last sync failed and is retried.
    ERROR = "error"
    # The key no longer works or is no longer read-only. Only a new key resumes the sync.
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

    @property
    def name(self) -> str:
        return VENUE_NAMES[self.venue]
