import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from app.core.runtime import Context
from app.data.assets import list_assets
from app.engines.calendar_periods import TIMEZONE_NAMES
from app.engines.market.types import AssetClass
from app.features.accounts.errors import EmailTakenError
from app.features.accounts.events import (
    ACCOUNT_DELETING,
    BASE_CURRENCY_CHANGED,
    EMAIL_VERIFIED,
    SETTINGS_CHANGED,
    TIER_CHANGED,
    BaseCurrencyChange,
    SettingsChange,
)
from app.features.accounts.models import User
from app.features.accounts.schemas import Account, AccountUpdate, SettingOptions
from app.features.accounts.tiers import Tier
from app.features.credits.service import get_credit_balance, list_unseen_grants

# Without 0, 1, I, L and O, which are confused when typed.
_INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
_INVITE_CODE_LENGTH = 8
# Zones outside these areas are legacy aliases.
_TIMEZONE_AREAS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


def create_user(context: Context, email: str, password_hash: str | None, timezone: str) -> User:
    invite_code = "".join(secrets.choice(_INVITE_CODE_ALPHABET) for _ in range(_INVITE_CODE_LENGTH))
    user = context.session.scalar(
        insert(User)
        .values(
            email=email.lower(),
            password_hash=password_hash,
            timezone=timezone,
            invite_code=invite_code,
            created_at=context.now,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise EmailTakenError("an account with this email already exists")
    return user


def find_user(context: Context, user_id: UUID) -> User | None:
    return context.session.get(User, user_id)


def find_user_by_email(context: Context, email: str) -> User | None:
    return context.session.scalar(select(User).where(User.email == email.lower()))


def find_user_by_invite_code(context: Context, invite_code: str) -> User | None:
    return context.session.scalar(select(User).where(User.invite_code == invite_code.upper()))


def describe_account(context: Context, user: User) -> Account:
    balance = get_credit_balance(context, user)
    return Account(
        id=user.id,
        email=user.email,
        is_email_verified=user.email_verified_at is not None,
        disclaimer_accepted=user.disclaimer_accepted_at is not None,
        tier=user.tier,
        limits=user.limits,
        report_credits=balance.total,
        credits=balance,
        unseen_credit_grants=list_unseen_grants(context, user.id),
        has_password=user.password_hash is not None,
        invite_code=user.invite_code,
        timezone=user.timezone,
        base_currency=user.base_currency,
        account_size=user.account_size,
    )


def accept_disclaimer(context: Context, user: User) -> None:
    if user.disclaimer_accepted_at is None:
        user.disclaimer_accepted_at = context.now


def update_settings(context: Context, user: User, update: AccountUpdate) -> None:
    changes = {name: value for name, value in update if value is not None and value != getattr(user, name)}
    previous_currency = user.base_currency
    for name, value in changes.items():
        setattr(user, name, value)
    if "base_currency" in changes:
        BASE_CURRENCY_CHANGED.emit(context, BaseCurrencyChange(user, previous_currency))
    if changes:
        SETTINGS_CHANGED.emit(context, SettingsChange(user, frozenset(changes)))


def change_tier(context: Context, user: User, tier: Tier) -> None:
    if user.tier != tier:
        user.tier = tier
        TIER_CHANGED.emit(context, user)


def mark_email_verified(context: Context, user: User) -> None:
    if user.email_verified_at is None:
        user.email_verified_at = context.now
        EMAIL_VERIFIED.emit(context, user)


def delete_account(context: Context, user: User) -> None:
    ACCOUNT_DELETING.emit(context, user)
    context.session.delete(user)


def list_setting_options() -> SettingOptions:
    """The currencies are those that a bundled forex pair can convert."""
    pairs = [asset.symbol for asset in list_assets() if asset.asset_class is AssetClass.FOREX]
    return SettingOptions(
        timezones=sorted(
            name for name in TIMEZONE_NAMES if name == "UTC" or name.startswith(_TIMEZONE_AREAS)
        ),
        currencies=sorted({code for pair in pairs for code in (pair[:3], pair[3:])}),
    )
