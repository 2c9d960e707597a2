from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId


class LastScan(Base):
    """A user's latest scan that checked any asset, and the day's use of the tier's scan limit."""

    __tablename__ = "last_scans"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # A `ScanResult` as JSON, with every match: the tier's cap is applied when it is read.
    result: Mapped[str] = mapped_column(deferred=True, info=NOT_EXPORTED)
    # The limited scans made before `count_resets_at`, an instant so that changing time zone gains nothing.
    scan_count: Mapped[int]
    count_resets_at: Mapped[datetime]
