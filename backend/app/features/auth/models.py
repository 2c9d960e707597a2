from datetime import datetime
from enum import StrEnum

from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "emailVerification"
    PASSWORD_RESET = "passwordReset"


class EmailCode(Base):
    """The newest code that was emailed to a user for one purpose."""

    __tablename__ = "email_codes"
    __table_args__ = (PrimaryKeyConstraint("user_id", "purpose"),)

    user_id: Mapped[UserId]
    purpose: Mapped[CodePurpose]
    digest: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
