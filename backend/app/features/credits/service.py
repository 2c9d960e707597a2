"""The ledger of report credits.

A pending report holds a credit as a negative entry. A finished report keeps that entry; a failed or free
one releases it. A refund is a negative entry beside its grant.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.engines.calendar_periods import get_next_week_start
from app.features.accounts.models import User
from app.features.credits.errors import NoCreditsError
from app.features.credits.models import CreditEntry, CreditKind
from app.features.credits.schemas import CreditBalance, CreditGrant

# Exceeds the 26 hours between the furthest time zones, so that moving west cannot repeat a Monday.
_TIMEZONE_CHANGE_MARGIN = timedelta(days=2)


def get_credit_balance(context: Context, user: User) -> CreditBalance:
    """Return the spendable credits, after granting the weekly credit if it is due."""
    next_weekly_grant_at = _grant_weekly_credit(context, user)
    amounts = _deduct_debt(_sum_entries_by_kind(context, user.id))
    return CreditBalance(
        total=sum(amounts.values()),
        next_weekly_grant_at=next_weekly_grant_at,
        **{kind.value: amount for kind, amount in amounts.items()},
    )


def add_credits(
    context: Context,
    user_id: UUID,
    kind: CreditKind,
    amount: int,
    reference: str,
    expires_at: datetime | None = None,
) -> bool:
    """Append an entry unless the user has one with `reference`. Return whether it was appended."""
    entry_id = context.session.scalar(
        insert(CreditEntry)
        .values(
            user_id=user_id,
            kind=kind,
            amount=amount,
            reference=reference,
            expires_at=expires_at,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
        .returning(CreditEntry.id)
    )
    return entry_id is not None


def set_refund(context: Context, user_id: UUID, reference: str, refunded_fraction: float) -> None:
    """Take back `refunded_fraction` of the grant with `reference`, in place of any earlier refund of it."""
    acquire_lock(context, "credits", user_id)
    refund_reference = f"refund:{reference}"
    _delete_entry(context, user_id, refund_reference)
    if refunded_fraction > 0:
        grant = context.session.scalars(
            select(CreditEntry).where(CreditEntry.user_id == user_id, CreditEntry.reference == reference)
        ).one()
        add_credits(context, user_id, grant.kind, -round(grant.amount * refunded_fraction), refund_reference)


def hold_credit(context: Context, user: User, report_id: UUID) -> None:
    """Take one credit for `report_id`, or raise `NoCreditsError`."""
    acquire_lock(context, "credits", user.id)
    balance = get_credit_balance(context, user)
    if balance.total == 0:
        raise NoCreditsError("the account has no report credit")
    kind = next(kind for kind in CreditKind if getattr(balance, kind.value) > 0)
    expires_at = _find_weekly_expiry(context, user.id) if kind is CreditKind.WEEKLY else None
    add_credits(context, user.id, kind, -1, f"report:{report_id}", expires_at)


def release_credit(context: Context, user_id: UUID, report_id: UUID) -> None:
    """Return the credit that `report_id` holds, if any."""
    _delete_entry(context, user_id, f"report:{report_id}")


def list_unseen_grants(context: Context, user_id: UUID) -> list[CreditGrant]:
    """Return the free grants that the user has not been told about."""
    entries = context.session.scalars(
        select(CreditEntry)
        .where(
            CreditEntry.user_id == user_id,
            CreditEntry.kind.in_([CreditKind.WEEKLY, CreditKind.REFERRAL]),
            CreditEntry.amount > 0,
            CreditEntry.is_seen.is_(False),
            _is_unexpired(context),
        )
        .order_by(CreditEntry.created_at)
    )
    return [CreditGrant.model_validate(entry) for entry in entries]


def mark_grants_seen(context: Context, user_id: UUID, grant_ids: list[UUID]) -> None:
    context.session.execute(
        update(CreditEntry)
        .where(CreditEntry.user_id == user_id, CreditEntry.id.in_(grant_ids))
        .values(is_seen=True)
    )


def _delete_entry(context: Context, user_id: UUID, reference: str) -> None:
    context.session.execute(
        delete(CreditEntry).where(CreditEntry.user_id == user_id, CreditEntry.reference == reference)
    )


def _deduct_debt(amounts: dict[CreditKind, int]) -> dict[CreditKind, int]:
    """Cover credits that were spent and then refunded from the other kinds, except the weekly credit."""
    debt = -sum(amount for amount in amounts.values() if amount < 0)
    spendable_amounts = {}
    for kind, amount in amounts.items():
        available = max(0, amount)
        deduction = 0 if kind is CreditKind.WEEKLY else min(debt, available)
        spendable_amounts[kind] = available - deduction
        debt -= deduction
    return spendable_amounts


def _is_unexpired(context: Context) -> ColumnElement[bool]:
    return or_(CreditEntry.expires_at.is_(None), CreditEntry.expires_at > context.now)


def _sum_entries_by_kind(context: Context, user_id: UUID) -> dict[CreditKind, int]:
    rows = context.session.execute(
        select(CreditEntry.kind, func.sum(CreditEntry.amount))
        .where(CreditEntry.user_id == user_id, _is_unexpired(context))
        .group_by(CreditEntry.kind)
    )
    return dict.fromkeys(CreditKind, 0) | dict(rows.all())


def _find_weekly_expiry(context: Context, user_id: UUID) -> datetime | None:
    return context.session.scalar(
        select(func.max(CreditEntry.expires_at)).where(CreditEntry.user_id == user_id)
    )


def _grant_weekly_credit(context: Context, user: User) -> datetime | None:
    """Grant this week's credit once, and return when the next one is due."""
    amount = user.limits.weekly_report_count
    if amount == 0:
        return None
    previous_expiry = _find_weekly_expiry(context, user.id)
    if previous_expiry is not None and previous_expiry > context.now:
        return previous_expiry

    earliest = max(context.now, previous_expiry + _TIMEZONE_CHANGE_MARGIN) if previous_expiry else context.now
    expires_at = get_next_week_start(earliest, user.zone)
    # Concurrent requests see the same previous expiry, so the reference admits one grant.
    reference = f"weekly:{previous_expiry.isoformat() if previous_expiry else 'first'}"
    add_credits(context, user.id, CreditKind.WEEKLY, amount, reference, expires_at)
    return expires_at
