"""Refuses an oversized request body before it is read."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from app.core.error_responses import build_error_response
from app.core.errors import BodyTooLargeError

MEGABYTE = 1024 * 1024
MAX_IMAGE_MEGABYTES = 15
MAX_IMPORT_MEGABYTES = 25

_DEFAULT_MEGABYTES = 1
_MEGABYTES_BY_UPLOAD_PATH = {"/reports": MAX_IMAGE_MEGABYTES, "/imports": MAX_IMPORT_MEGABYTES}
# Room for the boundaries and text fields around an uploaded file.
_MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        megabytes = _MEGABYTES_BY_UPLOAD_PATH.get(scope["path"], _DEFAULT_MEGABYTES)
        overhead_bytes = _MULTIPART_OVERHEAD_BYTES if scope["path"] in _MEGABYTES_BY_UPLOAD_PATH else 0
        max_bytes = megabytes * MEGABYTE + overhead_bytes
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            error = BodyTooLargeError(f"the request body exceeds the limit of {megabytes} MB")
            await build_error_response(error)(scope, receive, send)
        else:
            # A chunked body declares no length, so its bytes are counted as they arrive.
            await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
