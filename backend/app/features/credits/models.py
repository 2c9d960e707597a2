from datetime import datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base, UserId, UuidPrimaryKey


class CreditKind(StrEnum):
    """In spending order."""

    WEEKLY = "weekly"
    MONTHLY = "monthly"
    PACK = "pack"
    REFERRAL = "referral"


class CreditEntry(Base):
    """One line of the ledger. The balance is the sum of the entries that have not expired."""

    __tablename__ = "credit_entries"
    __table_args__ = (UniqueConstraint("user_id", "reference"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    kind: Mapped[CreditKind]
    amount: Mapped[int]
    # Names the cause, such as "report:<id>", so that each cause counts once.
    reference: Mapped[str]
    # Set on a weekly grant and on the entry that spends it.
    expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    # Whether the app has shown the notice of a free grant.
    is_seen: Mapped[bool] = mapped_column(default=False)
