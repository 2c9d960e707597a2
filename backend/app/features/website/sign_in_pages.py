import secrets
from typing import Annotated

from fastapi import APIRouter, Cookie, Form, Response

from app.core.dependencies import AppRuntime, RequestContext
from app.features.apple.errors import AppleSignInUnavailableError
from app.features.apple.schemas import AppleSignIn
from app.features.apple.service import authenticate_apple_user
from app.features.auth import recovery
from app.features.auth.dependencies import ClientAddress
from app.features.auth.errors import InvalidCodeError, InvalidCredentialsError
from app.features.auth.schemas import Credentials, PasswordReset, PasswordResetRequest
from app.features.auth.service import verify_credentials
from app.features.website.pages import end_session, redirect_to, render_page, start_session
from app.features.website.routes import APPLE_CALLBACK_PATH, PageRoute

router = APIRouter(route_class=PageRoute)

_NONCE_LIFETIME_SECONDS = 600


@router.get("/web/sign-in")
def show_sign_in(runtime: AppRuntime) -> Response:
    return render_page("sign_in", email="", has_apple=runtime.providers.apple_identity is not None)


@router.post("/web/sign-in")
def submit_sign_in(
    context: RequestContext, credentials: Annotated[Credentials, Form()], address: ClientAddress
) -> Response:
    try:
        return start_session(context, verify_credentials(context, credentials, address))
    except InvalidCredentialsError as error:
        has_apple = context.runtime.providers.apple_identity is not None
        return render_page("sign_in", 422, error=error.code, email=credentials.email, has_apple=has_apple)


@router.post("/web/sign-out")
def submit_sign_out() -> Response:
    return end_session(redirect_to("/web/sign-in"))


@router.get("/web/apple")
def start_apple_sign_in(runtime: AppRuntime) -> Response:
    if runtime.providers.apple_identity is None:
        raise AppleSignInUnavailableError("Apple sign-in is not configured")
    nonce = secrets.token_urlsafe()
    redirect_uri = runtime.settings.public_url + APPLE_CALLBACK_PATH
    response = redirect_to(runtime.providers.apple_identity.build_authorization_url(redirect_uri, nonce))
    # SameSite=None, because Apple's cross-site post must carry it back.
    response.set_cookie(
        "apple_nonce",
        nonce,
        _NONCE_LIFETIME_SECONDS,
        path=APPLE_CALLBACK_PATH,
        secure=True,
        httponly=True,
        samesite="none",
    )
    return response


@router.post(APPLE_CALLBACK_PATH)
def finish_apple_sign_in(
    context: RequestContext,
    address: ClientAddress,
    id_token: Annotated[str, Form()] = "",
    code: Annotated[str, Form()] = "",
    apple_nonce: Annotated[str, Cookie()] = "",
) -> Response:
    # The user cancelled, or this browser did not start the sign-in.
    if not (id_token and apple_nonce):
        return redirect_to("/web/sign-in")
    sign_in = AppleSignIn(identity_token=id_token, authorization_code=code, nonce=apple_nonce)
    redirect_uri = context.runtime.settings.public_url + APPLE_CALLBACK_PATH
    return start_session(context, authenticate_apple_user(context, sign_in, address, redirect_uri))


@router.get("/web/forgot-password")
def show_reset_request() -> Response:
    return render_page("forgot_password")


@router.post("/web/forgot-password")
def submit_reset_request(
    context: RequestContext, request: Annotated[PasswordResetRequest, Form()], address: ClientAddress
) -> Response:
    recovery.request_password_reset(context, request.email, address)
    return render_page("reset_password", email=request.email)


@router.post("/web/reset-password")
def submit_reset(
    context: RequestContext, reset: Annotated[PasswordReset, Form()], address: ClientAddress
) -> Response:
    try:
        return start_session(context, recovery.reset_password(context, reset, address))
    except InvalidCodeError as error:
        return render_page("reset_password", 422, error=error.code, email=reset.email)
