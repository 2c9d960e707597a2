from typing import Annotated

from pydantic import StringConstraints

from app.core.schemas import ApiModel

InviteCode = Annotated[str, StringConstraints(strip_whitespace=True, to_upper=True, max_length=32)]


class ReferralSummary(ApiModel):
    invite_code: str
    invite_url: str
    credits_per_referral: int
    # Invitees who have not verified their email.
    pending_count: int
    rewarded_count: int
