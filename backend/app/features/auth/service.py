from app.core.errors import UnauthorizedError
from app.core.rate_limit import enforce_rate_limit
from app.core.runtime import Context
from app.core.security import TokenClaims, decode_token, encode_token, hash_password, verify_password
from app.features.accounts.models import User
from app.features.accounts.service import create_user, find_user, find_user_by_email
from app.features.auth.email_codes import send_code
from app.features.auth.errors import InvalidCredentialsError
from app.features.auth.models import CodePurpose
from app.features.auth.schemas import Credentials, Registration
from app.features.referrals.service import record_referral

_SIGN_IN_RATE_PER_EMAIL = "20/5 minutes"
_SIGN_IN_RATE_PER_ADDRESS = "300/5 minutes"


def register_user(context: Context, registration: Registration, client_address: str) -> User:
    runtime = context.runtime
    enforce_rate_limit(runtime, "sign-up", runtime.settings.sign_up_rate_limit, client_address)
    password_hash = hash_password(registration.password)
    user = create_user(context, registration.email, password_hash, registration.timezone)
    record_referral(context, user, registration.invite_code)
    send_code(context, user, CodePurpose.EMAIL_VERIFICATION)
    return user


def limit_sign_in_rate(context: Context, client_address: str, email: str | None = None) -> None:
    """Count one attempt at a password, a code or a token."""
    enforce_rate_limit(context.runtime, "sign-in", _SIGN_IN_RATE_PER_ADDRESS, client_address)
    if email is not None:
        enforce_rate_limit(context.runtime, "sign-in", _SIGN_IN_RATE_PER_EMAIL, email.lower())


def verify_credentials(context: Context, credentials: Credentials, client_address: str) -> User:
    limit_sign_in_rate(context, client_address, credentials.email)
    user = find_user_by_email(context, credentials.email)
    is_valid = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("the email or the password is wrong")
    return user


def issue_token(context: Context, user: User) -> str:
    claims = TokenClaims(user.id, user.token_version)
    return encode_token(claims, context.runtime.settings.token_secret, context.now)


def authenticate_token(context: Context, token: str) -> User:
    claims = decode_token(token, context.runtime.settings.token_secret, context.now)
    user = find_user(context, claims.user_id)
    if user is None or user.token_version != claims.token_version:
        raise UnauthorizedError("the session token has been revoked")
    return user
