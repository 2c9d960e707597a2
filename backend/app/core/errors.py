"""Errors that the API reports as `{code, message}`. Each feature subclasses `ApiError` in its `errors.py`."""

from collections.abc import Iterator, Mapping
from typing import ClassVar


class ApiError(Exception):
    """`message` is for developers; the app words `code` for the user.

    `fields` maps the camelCase name of each rejected request field to its reason.
    """

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.fields = dict(fields or {})


class UnauthorizedError(ApiError):
    """The session token is missing or invalid. The app signs out on 401, so nothing else may use it."""

    status_code = 401
    code = "unauthorized"


class ProRequiredError(ApiError):
    status_code = 402
    code = "proRequired"


class NotFoundError(ApiError):
    status_code = 404
    code = "notFound"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "bodyTooLarge"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalidRequest"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rateLimited"


class InternalError(ApiError):
    status_code = 500
    code = "internalError"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "serviceUnavailable"


def list_error_codes(error_class: type[ApiError] = ApiError) -> Iterator[str]:
    """Yield the code of every imported subclass of `error_class`."""
    for subclass in error_class.__subclasses__():
        yield subclass.code
        yield from list_error_codes(subclass)
