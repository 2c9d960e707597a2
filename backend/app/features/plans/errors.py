from app.core.errors import ApiError


class TooManyPlansError(ApiError):
    status_code = 409
    code = "tooManyPlans"
