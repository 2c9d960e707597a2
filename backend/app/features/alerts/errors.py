from app.core.errors import ApiError


class TooManyAlertsError(ApiError):
    status_code = 409
    code = "tooManyAlerts"
