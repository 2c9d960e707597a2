"""The server-rendered website of the same accounts."""

from typing import Literal

from fastapi import APIRouter, Response

from app.core.dependencies import RequestContext
from app.features.accounts.service import find_user_by_invite_code
from app.features.referrals.errors import InvalidInviteCodeError
from app.features.referrals.service import CREDITS_PER_REFERRAL
from app.features.website import account_pages, sign_in_pages
from app.features.website.pages import redirect_to, render_page
from app.features.website.routes import PageRoute

router = APIRouter(route_class=PageRoute, include_in_schema=False)
router.include_router(sign_in_pages.router)
router.include_router(account_pages.router)


@router.get("/")
def show_start() -> Response:
    return redirect_to("/web/account")


@router.get("/invite/{invite_code}")
def show_invite(context: RequestContext, invite_code: str) -> Response:
    inviter = find_user_by_invite_code(context, invite_code)
    if inviter is None:
        raise InvalidInviteCodeError(f"invite_code {invite_code!r} does not exist")
    return render_page("invite", invite_code=inviter.invite_code, credit_count=CREDITS_PER_REFERRAL)


@router.get("/legal/{page}")
def show_legal_page(page: Literal["disclaimer", "privacy", "terms"]) -> Response:
    return render_page(page)
