from datetime import timedelta
from enum import StrEnum


class BrokerProblem(StrEnum):
    # The venue states that the key, its signature or its passphrase is wrong.
    KEY_INVALID = "keyInvalid"
    KEY_EXPIRED = "keyExpired"
    KEY_NOT_READ_ONLY = "keyNotReadOnly"
    # A refusal that a good key can also get, such as a bare HTTP 401.
    KEY_REJECTED = "keyRejected"
    KEY_IP_RESTRICTED = "keyIpRestricted"
    KEY_CANNOT_READ = "keyCannotRead"
    KEY_RIGHTS_UNKNOWN = "keyRightsUnknown"
    FLEX_QUERY_INVALID = "flexQueryInvalid"
    VENUE_RATE_LIMITED = "venueRateLimited"
    VENUE_UNAVAILABLE = "venueUnavailable"


class BrokerError(Exception):
    """A failed venue call. The message never holds a URL or a response body, which can contain secrets."""

    def __init__(self, problem: BrokerProblem, message: str, retry_after: timedelta | None = None) -> None:
        super().__init__(f"{problem}: {message}")
        self.problem = problem
        self.retry_after = retry_after


class UnknownVenueCodeError(BrokerError):
    """The venue answered with an error code that has no `BrokerProblem`, such as a bad parameter."""

    def __init__(self, code: str) -> None:
        super().__init__(BrokerProblem.VENUE_UNAVAILABLE, f"venue error code {code[:60]!r}")
        self.code = code
