"""Email verification, password reset and password change."""

from app.core.rate_limit import enforce_rate_limit
from app.core.runtime import Context
from app.core.security import hash_password, verify_password
from app.features.accounts.models import User
from app.features.accounts.service import find_user_by_email, mark_email_verified
from app.features.auth.email_codes import redeem_code, send_code
from app.features.auth.errors import InvalidCodeError, WrongPasswordError
from app.features.auth.models import CodePurpose
from app.features.auth.schemas import PasswordChange, PasswordReset
from app.features.auth.service import limit_sign_in_rate

_CODE_REQUEST_RATE = "5/hour"


def request_verification(context: Context, user: User) -> None:
    if user.email_verified_at is None:
        enforce_rate_limit(context.runtime, "verification request", _CODE_REQUEST_RATE, user.email)
        send_code(context, user, CodePurpose.EMAIL_VERIFICATION)


def verify_email(context: Context, user: User, code: str, client_address: str) -> None:
    limit_sign_in_rate(context, client_address, user.email)
    if user.email_verified_at is None:
        redeem_code(context, user, CodePurpose.EMAIL_VERIFICATION, code)
        mark_email_verified(context, user)


def request_password_reset(context: Context, email: str, client_address: str) -> None:
    """Behaves the same to the caller whether or not `email` has an account."""
    limit_sign_in_rate(context, client_address)
    enforce_rate_limit(context.runtime, "reset request", _CODE_REQUEST_RATE, email.lower())
    user = find_user_by_email(context, email)
    if user is not None:
        send_code(context, user, CodePurpose.PASSWORD_RESET)


def reset_password(context: Context, reset: PasswordReset, client_address: str) -> User:
    limit_sign_in_rate(context, client_address)
    user = find_user_by_email(context, reset.email)
    if user is None:
        raise InvalidCodeError
    redeem_code(context, user, CodePurpose.PASSWORD_RESET, reset.code)
    _replace_password(user, reset.new_password)
    mark_email_verified(context, user)
    return user


def change_password(context: Context, user: User, change: PasswordChange, client_address: str) -> None:
    limit_sign_in_rate(context, client_address, user.email)
    if not verify_password(change.current_password, user.password_hash):
        raise WrongPasswordError("currentPassword is wrong")
    _replace_password(user, change.new_password)


def _replace_password(user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    user.token_version += 1
