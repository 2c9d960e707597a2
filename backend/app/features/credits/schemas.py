from datetime import datetime

from pydantic import Field

from app.core.schemas import ApiModel


class CreditBalance(ApiModel):
    total: int
    weekly: int
    monthly: int
    pack: int
    referral: int
    next_weekly_grant_at: datetime | None = Field(description="Null on a tier without a weekly credit.")
