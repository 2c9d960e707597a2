from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UuidPrimaryKey


class AppleGrant(Base):
    """Links an Apple ID to a user. A row without a user waits for its grant to be revoked."""

    __tablename__ = "apple_grants"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    subject: Mapped[str | None] = mapped_column(unique=True)
    grant: Mapped[bytes] = mapped_column(info=NOT_EXPORTED)
