from app.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalidCredentials"


class InvalidCodeError(ApiError):
    """One message for every cause, so that it does not reveal whether an account exists."""

    status_code = 422
    code = "invalidCode"

    def __init__(self) -> None:
        super().__init__("code is wrong, expired or has had too many attempts")


class WrongPasswordError(ApiError):
    status_code = 422
    code = "wrongPassword"
