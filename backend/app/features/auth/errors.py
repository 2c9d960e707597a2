from app.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalidCredentials"
