from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from app.core.runtime import Context
from app.core.security import compute_keyed_hash
from app.features.accounts.models import User
from app.features.accounts.service import find_user_by_invite_code
from app.features.credits.models import CreditKind
from app.features.credits.service import add_credits
from app.features.referrals.errors import InvalidInviteCodeError, SelfInviteError
from app.features.referrals.models import Referral, VerifiedMailbox
from app.features.referrals.schemas import ReferralSummary

CREDITS_PER_REFERRAL = 3


def record_referral(context: Context, invitee: User, invite_code: str | None) -> None:
    if not invite_code:
        return
    inviter = find_user_by_invite_code(context, invite_code)
    if inviter is None:
        raise InvalidInviteCodeError(f"inviteCode {invite_code!r} does not exist")
    if _get_mailbox(inviter.email) == _get_mailbox(invitee.email):
        raise SelfInviteError("inviteCode belongs to an account with the same mailbox")
    context.session.add(Referral(user_id=invitee.id, inviter_id=inviter.id))


def reward_referral(context: Context, invitee: User) -> None:
    """Grant both users their credits, if the invitee's mailbox has never been verified before."""
    digest = compute_keyed_hash(_get_mailbox(invitee.email), context.runtime.settings.token_secret)
    is_new_mailbox = context.session.scalar(
        insert(VerifiedMailbox)
        .values(digest=digest)
        .on_conflict_do_nothing()
        .returning(VerifiedMailbox.digest)
    )
    referral = context.session.scalar(select(Referral).where(Referral.user_id == invitee.id))
    if referral is None:
        return
    if not is_new_mailbox:
        context.session.delete(referral)
        return
    referral.is_rewarded = True
    for user_id in (referral.inviter_id, referral.user_id):
        add_credits(context, user_id, CreditKind.REFERRAL, CREDITS_PER_REFERRAL, f"referral:{referral.id}")


def summarize_referrals(context: Context, user: User) -> ReferralSummary:
    query = select(Referral.is_rewarded, func.count()).where(Referral.inviter_id == user.id)
    counts = dict(context.session.execute(query.group_by(Referral.is_rewarded)).all())
    return ReferralSummary(
        invite_code=user.invite_code,
        invite_url=f"{context.runtime.settings.public_url}/invite/{user.invite_code}",
        credits_per_referral=CREDITS_PER_REFERRAL,
        pending_count=counts.get(False, 0),
        rewarded_count=counts.get(True, 0),
    )


def _get_mailbox(email: str) -> str:
    """Return `email` without the parts that providers ignore: a "+tag", and Gmail's dots."""
    local_part, _, domain = email.rpartition("@")
    local_part = local_part.partition("+")[0]
    if domain in ("gmail.com", "googlemail.com"):
        return f"{local_part.replace('.', '')}@gmail.com"
    return f"{local_part}@{domain}"
