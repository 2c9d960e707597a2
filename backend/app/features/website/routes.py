"""The route class and the signed-in user of website pages."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from urllib.parse import urlsplit

from fastapi import Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute

from app.core.dependencies import RequestContext
from app.core.errors import ApiError, InvalidRequestError, UnauthorizedError
from app.features.accounts.models import User
from app.features.auth.service import authenticate_token
from app.features.website.pages import SESSION_COOKIE, redirect_to, render_page

APPLE_CALLBACK_PATH = "/web/apple/callback"


class PageRoute(APIRoute):
    """Refuses forms posted from another site, and answers errors with a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            if _is_cross_site_post(request):
                return render_page("error", 403, error="crossSite")
            try:
                return await handle_request(request)
            except UnauthorizedError:
                return redirect_to("/web/sign-in")
            except RequestValidationError:
                return render_page("error", InvalidRequestError.status_code, error=InvalidRequestError.code)
            except ApiError as error:
                return render_page("error", error.status_code, error=error.code)

        return handle_page_request


def _is_cross_site_post(request: Request) -> bool:
    # Apple posts from its own site; the nonce cookie ties that post to this browser.
    if request.method != "POST" or request.url.path == APPLE_CALLBACK_PATH:
        return False
    public_url = request.app.state.runtime.settings.public_url
    origin_host = urlsplit(request.headers.get("origin", "")).netloc
    return origin_host not in (request.url.netloc, urlsplit(public_url).netloc)


def get_page_user(context: RequestContext, request: Request) -> User:
    return authenticate_token(context, request.cookies.get(SESSION_COOKIE, ""))


PageUser = Annotated[User, Depends(get_page_user)]
