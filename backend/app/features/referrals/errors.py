from app.core.errors import ApiError


class InvalidInviteCodeError(ApiError):
    status_code = 422
    code = "invalidInviteCode"


class SelfInviteError(ApiError):
    status_code = 422
    code = "selfInvite"
