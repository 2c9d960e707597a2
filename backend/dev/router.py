"""Routes that exist only on the dev API, for end-to-end tests."""

from uuid import uuid4

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from app.core.dependencies import AppRuntime, RequestContext
from app.core.errors import NotFoundError
from app.core.runtime import Context
from app.core.schemas import ApiModel
from app.features.accounts.models import User
from app.features.accounts.service import change_tier, create_user, find_user_by_email
from app.features.accounts.tiers import Tier
from app.features.auth.schemas import SessionToken
from app.features.auth.service import issue_token
from app.features.credits.models import CreditKind
from app.features.credits.service import add_credits
from dev.seeds.users import FREE_EMAIL, NEW_EMAIL, PRO_EMAIL, TIMEZONE, complete_onboarding

router = APIRouter(prefix="/dev", include_in_schema=False)


class DevSessionRequest(ApiModel):
    """Names a test login by `email`, or asks for a new user of `tier`."""

    email: str | None = None
    tier: Tier = Tier.FREE


def create_onboarded_user(context: Context, tier: Tier) -> User:
    user = create_user(context, f"{uuid4().hex[:12]}@example.com", None, TIMEZONE)
    change_tier(context, user, tier)
    complete_onboarding(context, user)
    if user.limits.monthly_report_count:
        add_credits(context, user.id, CreditKind.MONTHLY, user.limits.monthly_report_count, "dev")
    return user


@router.post("/sessions")
def create_dev_session(context: RequestContext, request: DevSessionRequest) -> SessionToken:
    if request.email is None:
        return SessionToken(token=issue_token(context, create_onboarded_user(context, request.tier)))
    user = find_user_by_email(context, request.email)
    if user is None or user.email not in (FREE_EMAIL, NEW_EMAIL, PRO_EMAIL):
        raise NotFoundError(f"email {request.email!r} is not a test login")
    return SessionToken(token=issue_token(context, user))


@router.get("/last-email")
def get_last_email(runtime: AppRuntime, recipient: str) -> Response:
    body = runtime.redis.get(runtime.build_redis_key("last-email", recipient))
    return Response(body, media_type="text/plain")


@router.get("/apple")
def show_apple_stand_in() -> HTMLResponse:
    """Stand in for Apple's authorization page."""
    return HTMLResponse(
        '<form method="post" action="/web/apple/callback"><input type="hidden" name="code" value="dev">'
        '<label>Apple ID <input name="id_token" value="apple@example.com"></label>'
        "<button>Continue</button></form>"
    )
