from app.core.errors import ApiError


class AppleSignInRefusedError(ApiError):
    status_code = 401
    code = "appleSignInRefused"


class AppleEmailMissingError(ApiError):
    status_code = 422
    code = "appleEmailMissing"


class UnverifiedAccountExistsError(ApiError):
    status_code = 409
    code = "unverifiedAccountExists"


class AppleSignInUnavailableError(ApiError):
    status_code = 503
    code = "appleSignInUnavailable"
