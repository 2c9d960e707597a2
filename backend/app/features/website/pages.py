"""Rendering and cookies of the website."""

from pathlib import Path

from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from app.core.runtime import Context
from app.core.security import TOKEN_LIFETIME
from app.features.accounts.models import User
from app.features.auth.service import issue_token

SESSION_COOKIE = "session"

_TEMPLATES = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=True, undefined=StrictUndefined
)
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def render_page(name: str, status_code: int = 200, **variables: object) -> HTMLResponse:
    return HTMLResponse(_TEMPLATES.get_template(f"{name}.html").render(variables), status_code, PAGE_HEADERS)


def redirect_to(path: str) -> RedirectResponse:
    return RedirectResponse(path, status_code=303)


def start_session(context: Context, user: User) -> RedirectResponse:
    response = redirect_to("/web/account")
    response.set_cookie(
        SESSION_COOKIE,
        issue_token(context, user),
        max_age=int(TOKEN_LIFETIME.total_seconds()),
        path="/web",
        secure=context.runtime.settings.public_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )
    return response


def end_session(response: RedirectResponse) -> RedirectResponse:
    response.delete_cookie(SESSION_COOKIE, path="/web")
    return response
