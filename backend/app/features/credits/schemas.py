from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel
from app.features.credits.models import CreditKind


class CreditBalance(ApiModel):
    total: int
    weekly: int
    monthly: int
    pack: int
    referral: int
    next_weekly_grant_at: datetime | None = Field(description="Null on a tier without a weekly credit.")


class CreditGrant(ApiModel):
    id: UUID
    kind: CreditKind
    amount: int


class SeenGrants(ApiModel):
    ids: list[UUID] = Field(max_length=1000)
