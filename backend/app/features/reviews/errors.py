from app.core.errors import ApiError


class TooFewTradesError(ApiError):
    status_code = 422
    code = "tooFewTrades"
