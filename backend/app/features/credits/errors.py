from app.core.errors import ApiError


class NoCreditsError(ApiError):
    status_code = 402
    code = "noCredits"
