"""Random codes that prove control of an email address."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from app.core.runtime import Context
from app.core.security import compute_keyed_hash
from app.features.accounts.models import User
from app.features.auth.errors import InvalidCodeError
from app.features.auth.models import CodePurpose, EmailCode
from app.features.mail.service import queue_email

CODE_LENGTH = 8
MAX_ATTEMPT_COUNT = 5
CODE_LIFETIME = timedelta(hours=1)

_ACTIONS = {
    CodePurpose.EMAIL_VERIFICATION: "verify your email",
    CodePurpose.PASSWORD_RESET: "reset your password",
}


def send_code(context: Context, user: User, purpose: CodePurpose) -> None:
    """Email a new code, which replaces the previous one for `purpose`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "digest": compute_keyed_hash(code, context.runtime.settings.token_secret),
        "attempt_count": 0,
        "expires_at": context.now + CODE_LIFETIME,
    }
    context.session.execute(
        insert(EmailCode)
        .values(user_id=user.id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    body = (
        f"Enter this code in Evenkeel to {_ACTIONS[purpose]}:\n\n{code}\n\n"
        "It works for one hour. If you didn’t ask for it, ignore this email.\n"
    )
    queue_email(context, user, f"Your code to {_ACTIONS[purpose]}", body, CODE_LIFETIME)


def redeem_code(context: Context, user: User, purpose: CodePurpose, code: str) -> None:
    """Consume `code`, or count the attempt and raise `InvalidCodeError`."""
    stored = context.session.get(EmailCode, (user.id, purpose), with_for_update=True)
    if stored is None or stored.expires_at <= context.now or stored.attempt_count >= MAX_ATTEMPT_COUNT:
        raise InvalidCodeError
    if not secrets.compare_digest(
        stored.digest, compute_keyed_hash(code, context.runtime.settings.token_secret)
    ):
        stored.attempt_count += 1
        # The error rolls the transaction back, and the attempt must still count.
        context.session.commit()
        raise InvalidCodeError
    context.session.delete(stored)
