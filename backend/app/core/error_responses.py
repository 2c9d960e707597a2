"""Converts every exception of a request into the one error body."""

import logging

import redis
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy.exc import DataError, OperationalError
from starlette.exceptions import HTTPException

from app.core.circuit_breaker import CircuitOpenError
from app.core.errors import (
    ApiError,
    BodyTooLargeError,
    InternalError,
    InvalidRequestError,
    NotFoundError,
    ServiceUnavailableError,
    list_error_codes,
)
from app.core.schemas import ApiModel

logger = logging.getLogger(__name__)

_CODES_BY_STATUS = {error.status_code: error.code for error in (NotFoundError, BodyTooLargeError)}


class ErrorResponse(ApiModel):
    code: str = Field(json_schema_extra=lambda schema: schema.update(enum=[*sorted(set(list_error_codes()))]))
    message: str
    fields: dict[str, str] = Field(default_factory=dict)


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(), error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # The first element of `loc` is the request part: body, query or path.
        fields = {
            ".".join(map(str, issue["loc"][1:] or issue["loc"])): issue["msg"] for issue in error.errors()
        }
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        return build_error_response(InvalidRequestError(message, fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = _CODES_BY_STATUS.get(error.status_code, InvalidRequestError.code)
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(DataError)
    async def handle_unstorable_value(_request: Request, _error: DataError) -> JSONResponse:
        message = "a value is out of range or contains a NUL character"
        return build_error_response(InvalidRequestError(message))

    @app.exception_handler(OperationalError)
    @app.exception_handler(CircuitOpenError)
    @app.exception_handler(redis.ConnectionError)
    @app.exception_handler(redis.TimeoutError)
    async def handle_store_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("%s %s failed: %s", request.method, request.url.path, type(error).__name__)
        return build_error_response(ServiceUnavailableError("a data store is unavailable; retry later"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(InternalError("the request failed and nothing was stored"))
