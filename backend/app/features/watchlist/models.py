from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped

from app.core.database import Base, UserId


class WatchItem(Base):
    __tablename__ = "watch_items"
    __table_args__ = (PrimaryKeyConstraint("user_id", "symbol"),)

    user_id: Mapped[UserId]
    symbol: Mapped[str]
    position: Mapped[int]
