from datetime import datetime
from typing import Any

from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base, UserId, UuidPrimaryKey


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    created_at: Mapped[datetime]
    # A `ReviewContent`. Later changes to the trades do not alter it.
    content: Mapped[dict[str, Any]] = mapped_column(JSON)
