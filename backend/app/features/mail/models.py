from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId, UuidPrimaryKey


class OutgoingEmail(Base):
    """An email that the SMTP server has not accepted yet."""

    __tablename__ = "outgoing_emails"
    __table_args__ = (Index(None, "user_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    recipient: Mapped[str]
    subject: Mapped[str]
    # It can hold a code.
    body: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
