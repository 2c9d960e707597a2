from app.core.errors import ApiError
from app.providers.brokers.errors import BrokerError, BrokerProblem


class ConnectionLimitError(ApiError):
    status_code = 402
    code = "connectionLimit"


class ConnectionPausedError(ApiError):
    status_code = 402
    code = "connectionPaused"


class NoKeyError(ApiError):
    status_code = 409
    code = "noKey"


class KeyInvalidError(ApiError):
    status_code = 422
    code = BrokerProblem.KEY_INVALID.value


class KeyExpiredError(ApiError):
    status_code = 422
    code = BrokerProblem.KEY_EXPIRED.value


class KeyNotReadOnlyError(ApiError):
    status_code = 422
    code = BrokerProblem.KEY_NOT_READ_ONLY.value


class KeyRejectedError(ApiError):
    status_code = 422
    code = BrokerProblem.KEY_REJECTED.value


class KeyIpRestrictedError(ApiError):
    status_code = 422
    code = BrokerProblem.KEY_IP_RESTRICTED.value


class KeyCannotReadError(ApiError):
    status_code = 422
    code = BrokerProblem.KEY_CANNOT_READ.value


class KeyRightsUnknownError(ApiError):
    status_code = 422
    code = BrokerProblem.KEY_RIGHTS_UNKNOWN.value


class FlexQueryInvalidError(ApiError):
    status_code = 422
    code = BrokerProblem.FLEX_QUERY_INVALID.value


class VenueRateLimitedError(ApiError):
    status_code = 422
    code = BrokerProblem.VENUE_RATE_LIMITED.value


class VenueUnavailableError(ApiError):
    status_code = 422
    code = BrokerProblem.VENUE_UNAVAILABLE.value


def convert_broker_error(error: BrokerError) -> ApiError:
    """Return the 422 error for a key that could not be proved read-only, whatever the venue's own status."""
    error_classes = {error_class.code: error_class for error_class in ApiError.__subclasses__()}
    return error_classes[error.problem](str(error))
