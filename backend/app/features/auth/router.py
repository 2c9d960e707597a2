from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.auth import recovery, service
from app.features.auth.dependencies import ClientAddress, CurrentUser
from app.features.auth.schemas import (
    Credentials,
    EmailVerification,
    PasswordChange,
    PasswordReset,
    PasswordResetRequest,
    Registration,
    SessionToken,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
def sign_up(context: RequestContext, registration: Registration, address: ClientAddress) -> SessionToken:
    user = service.register_user(context, registration, address)
    return SessionToken(token=service.issue_token(context, user))


@router.post("/login")
def sign_in(context: RequestContext, credentials: Credentials, address: ClientAddress) -> SessionToken:
    user = service.verify_credentials(context, credentials, address)
    return SessionToken(token=service.issue_token(context, user))


@router.post("/verification-request", status_code=204)
def request_verification(context: RequestContext, user: CurrentUser) -> None:
    recovery.request_verification(context, user)


@router.post("/verification", status_code=204, tags=["account"])
def verify_email(
    context: RequestContext, user: CurrentUser, verification: EmailVerification, address: ClientAddress
) -> None:
    recovery.verify_email(context, user, verification.code, address)


@router.post("/password-reset-request", status_code=204)
def request_password_reset(
    context: RequestContext, request: PasswordResetRequest, address: ClientAddress
) -> None:
    recovery.request_password_reset(context, request.email, address)


@router.post("/password-reset")
def reset_password(context: RequestContext, reset: PasswordReset, address: ClientAddress) -> SessionToken:
    """End every session of the account, and start a new one."""
    return SessionToken(token=service.issue_token(context, recovery.reset_password(context, reset, address)))


@router.post("/password")
def change_password(
    context: RequestContext, user: CurrentUser, change: PasswordChange, address: ClientAddress
) -> SessionToken:
    """End every session of the account, and start a new one."""
    recovery.change_password(context, user, change, address)
    return SessionToken(token=service.issue_token(context, user))
