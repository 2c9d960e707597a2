from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel, CurrencyCode, DecimalInput, DecimalString, TimezoneName
from app.features.accounts.tiers import Tier, TierLimits
from app.features.credits.schemas import CreditBalance, CreditGrant


class Account(ApiModel):
    id: UUID
    email: str
    is_email_verified: bool
    disclaimer_accepted: bool
    tier: Tier
    limits: TierLimits
    report_credits: int = Field(description="All credits that can be spent now.")
    credits: CreditBalance
    unseen_credit_grants: list[CreditGrant]
    has_password: bool
    invite_code: str
    timezone: str
    base_currency: str
    account_size: DecimalString | None


class AccountUpdate(ApiModel):
    """An absent or null field keeps its value."""

    timezone: TimezoneName | None = None
    base_currency: CurrencyCode | None = None
    account_size: Annotated[DecimalInput, Field(gt=0)] | None = None


class SettingOptions(ApiModel):
    timezones: list[str]
    currencies: list[str]
