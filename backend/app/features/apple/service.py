import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from app.core.jobs import Job
from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.accounts.service import create_user, find_user_by_email, mark_email_verified
from app.features.apple.errors import (
    AppleEmailMissingError,
    AppleSignInRefusedError,
    AppleSignInUnavailableError,
    UnverifiedAccountExistsError,
)
from app.features.apple.models import AppleGrant
from app.features.apple.schemas import AppleSignIn
from app.features.auth.service import limit_sign_in_rate
from app.features.referrals.service import record_referral
from app.providers.apple_identity.protocol import (
    AppleAuthorization,
    AppleRejectionError,
    AppleUnavailableError,
    AppleUser,
)

logger = logging.getLogger(__name__)

REVOKE_GRANTS_JOB = Job("apple.revoke_grants", interval=timedelta(hours=1))


def authenticate_apple_user(
    context: Context, sign_in: AppleSignIn, client_address: str, redirect_uri: str | None = None
) -> User:
    """Return the user of an Apple ID, after linking or creating an account on its first sign-in."""
    limit_sign_in_rate(context, client_address)
    authorization = AppleAuthorization(
        sign_in.identity_token, sign_in.authorization_code, sign_in.nonce, redirect_uri
    )
    apple_user = _verify_authorization(context, authorization)
    acquire_lock(context, "apple-subject", apple_user.subject)
    link = context.session.scalar(select(AppleGrant).where(AppleGrant.subject == apple_user.subject))
    if link is None:
        link = AppleGrant(
            user_id=_find_or_create_user(context, apple_user, sign_in).id, subject=apple_user.subject
        )
        context.session.add(link)
    link.grant = apple_user.grant
    return context.session.get_one(User, link.user_id)


def _verify_authorization(context: Context, authorization: AppleAuthorization) -> AppleUser:
    apple_identity = context.runtime.providers.apple_identity
    if apple_identity is None:
        raise AppleSignInUnavailableError("Apple sign-in is not configured")
    try:
        return apple_identity.verify_authorization(authorization, context.now)
    except AppleRejectionError as error:
        raise AppleSignInRefusedError(str(error)) from error
    except AppleUnavailableError as error:
        raise AppleSignInUnavailableError(str(error)) from error


def _find_or_create_user(context: Context, apple_user: AppleUser, sign_in: AppleSignIn) -> User:
    if apple_user.email is None:
        raise AppleEmailMissingError("the identity token has no verified email")
    user = find_user_by_email(context, apple_user.email)
    if user is None:
        user = create_user(context, apple_user.email, None, sign_in.timezone)
        record_referral(context, user, sign_in.invite_code)
        mark_email_verified(context, user)
    elif user.email_verified_at is None:
        # Anyone could have registered this address, and would keep the password of the linked account.
        raise UnverifiedAccountExistsError("an unverified account has this email; reset its password first")
    return user


def detach_grants(context: Context, user_id: UUID) -> None:
    context.session.execute(
        update(AppleGrant).where(AppleGrant.user_id == user_id).values(user_id=None, subject=None)
    )
    context.enqueue_job(REVOKE_GRANTS_JOB)


def revoke_detached_grants(context: Context) -> None:
    apple_identity = context.runtime.providers.apple_identity
    if apple_identity is None:
        return
    query = select(AppleGrant).where(AppleGrant.user_id.is_(None)).with_for_update(skip_locked=True)
    for link in context.session.scalars(query).all():
        try:
            apple_identity.revoke_grant(link.grant, context.now)
        except AppleRejectionError:
            logger.info("grant %s was already invalid", link.id)
        except AppleUnavailableError as error:
            logger.warning("revocation of grant %s is delayed: %s", link.id, error)
            return
        context.session.delete(link)
