from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UuidPrimaryKey
from app.features.accounts.tiers import TIER_LIMITS, Tier, TierLimits


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None] = mapped_column(info=NOT_EXPORTED)
    # Incrementing it invalidates every session token.
    token_version: Mapped[int] = mapped_column(default=0, info=NOT_EXPORTED)
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    timezone: Mapped[str]
    base_currency: Mapped[str] = mapped_column(default="USD")
    # In `base_currency`. Percent limits stay open until the user states it.
    account_size: Mapped[Decimal | None]
    invite_code: Mapped[str] = mapped_column(unique=True)
    disclaimer_accepted_at: Mapped[datetime | None]
    email_verified_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def limits(self) -> TierLimits:
        return TIER_LIMITS[self.tier]

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)
