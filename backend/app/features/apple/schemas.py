from app.core.schemas import ApiModel, TimezoneName
from app.features.referrals.schemas import InviteCode


class AppleSignIn(ApiModel):
    """`timezone` and `inviteCode` apply only when the sign-in creates an account."""

    identity_token: str
    authorization_code: str
    nonce: str
    timezone: TimezoneName = "UTC"
    invite_code: InviteCode | None = None
