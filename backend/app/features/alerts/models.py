from datetime import datetime

from sqlalchemy import Double, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId, UuidPrimaryKey
from app.engines.alerts.types import AlertType, PriceDirection


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint(
            "user_id", "type", "symbol", "direction", "threshold", postgresql_nulls_not_distinct=True
        ),
        Index(
            None,
            "symbol",
            "watched_direction",
            "threshold",
            postgresql_where=text("watched_direction IS NOT NULL"),
        ),
        Index(None, "type", "due_at", postgresql_where=text("due_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    type: Mapped[AlertType]
    symbol: Mapped[str | None]
    threshold: Mapped[float | None] = mapped_column(Double)
    direction: Mapped[PriceDirection | None]
    # "HH:MM" in the user's time zone. Only scheduled alerts have one.
    local_time: Mapped[str | None]
    # The user's choice, which a downgrade keeps.
    active: Mapped[bool]
    last_fired_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    # The remaining columns are null while the alert is off or paused.

    # Prices from before this instant are ignored.
    armed_at: Mapped[datetime | None] = mapped_column(info=NOT_EXPORTED)
    # The opposite of `direction` while the price has yet to return from beyond `threshold`.
    watched_direction: Mapped[PriceDirection | None] = mapped_column(info=NOT_EXPORTED)
    # A schedule's next occurrence, or the time of a crossing that awaits delivery.
    due_at: Mapped[datetime | None] = mapped_column(info=NOT_EXPORTED)
    crossing_price: Mapped[float | None] = mapped_column(Double, info=NOT_EXPORTED)
