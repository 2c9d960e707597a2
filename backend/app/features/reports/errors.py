from app.core.errors import ApiError


class EmptyReportRequestError(ApiError):
    status_code = 422
    code = "emptyReportRequest"


class OversizedImageError(ApiError):
    status_code = 413
    code = "imageTooLarge"


class InvalidImageError(ApiError):
    status_code = 422
    code = "unreadableImage"


class NoMarketDataError(ApiError):
    status_code = 422
    code = "noMarketData"


class ReportStateError(ApiError):
    """The report's status does not allow the action."""

    status_code = 409
    code = "reportStateConflict"
