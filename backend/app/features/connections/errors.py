from app.core.errors import ApiError


class ConnectionLimitError(ApiError):
    status_code = 402
    code = "connectionLimit"


class ConnectionPausedError(ApiError):
    status_code = 402
    code = "connectionPaused"
