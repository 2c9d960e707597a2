from typing import Annotated

from pydantic import EmailStr, Field, StringConstraints

from app.core.schemas import ApiModel, TimezoneName
from app.features.referrals.schemas import InviteCode

Password = Annotated[str, Field(max_length=256)]
NewPassword = Annotated[Password, Field(min_length=8)]
Code = Annotated[str, StringConstraints(strip_whitespace=True, max_length=32)]


class Credentials(ApiModel):
    email: EmailStr
    password: Password


class Registration(ApiModel):
    email: EmailStr
    password: NewPassword
    timezone: TimezoneName
    invite_code: InviteCode | None = None


class SessionToken(ApiModel):
    token: str


class EmailVerification(ApiModel):
    code: Code


class PasswordResetRequest(ApiModel):
    email: EmailStr


class PasswordReset(ApiModel):
    email: EmailStr
    code: Code
    new_password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword
