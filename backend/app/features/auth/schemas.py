from typing import Annotated

from pydantic import EmailStr, Field

from app.core.schemas import ApiModel, TimezoneName

Password = Annotated[str, Field(max_length=256)]
NewPassword = Annotated[Password, Field(min_length=8)]


class Credentials(ApiModel):
    email: EmailStr
    password: Password


class Registration(ApiModel):
    email: EmailStr
    password: NewPassword
    timezone: TimezoneName


class SessionToken(ApiModel):
    token: str
