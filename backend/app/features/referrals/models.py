from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId, UuidPrimaryKey


class Referral(Base):
    """`user_id` is the invitee."""

    __tablename__ = "referrals"
    __table_args__ = (UniqueConstraint("user_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    inviter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True, info=NOT_EXPORTED
    )
    is_rewarded: Mapped[bool] = mapped_column(default=False)


class VerifiedMailbox(Base):
    """A keyed hash of each mailbox ever verified. It outlives the account, so a mailbox is new only once."""

    __tablename__ = "verified_mailboxes"

    digest: Mapped[str] = mapped_column(primary_key=True)
