"""Stores each message once, and passes it on to the user's sockets and email address."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from app.core.errors import NotFoundError
from app.core.paging import build_page
from app.core.runtime import Context
from app.core.schemas import Page
from app.engines.alerts.types import AlertType
from app.features.accounts.models import User
from app.features.inbox.models import InboxEntry, InboxPreference
from app.features.inbox.schemas import Briefing, InboxItem, InboxSettings
from app.features.live.service import push_to_user
from app.features.mail.service import queue_email

_EMAIL_FOOTER = (
    "Not financial advice. Trading involves risk.\n"
    "To stop these emails, open Alerts in Evenkeel and turn off Email."
)


@dataclass(frozen=True)
class Message:
    user: User
    type: AlertType
    # A second message with the same user and key is dropped.
    deduplication_key: str
    title: str
    body: str
    # Follows `body` in the email only.
    email_details: str = ""
    symbol: str | None = None
    trade_id: UUID | None = None
    review_id: UUID | None = None
    briefing: Briefing | None = None


def deliver_messages(context: Context, messages: Sequence[Message]) -> None:
    if not messages:
        return
    messages_by_id = {uuid4(): message for message in messages}
    stored_entries = context.session.scalars(
        insert(InboxEntry).on_conflict_do_nothing().returning(InboxEntry),
        [_build_row(context, entry_id, message) for entry_id, message in messages_by_id.items()],
    ).all()
    opted_out_ids = set(
        context.session.scalars(
            select(InboxPreference.user_id).where(
                InboxPreference.user_id.in_({message.user.id for message in messages}),
                ~InboxPreference.is_email_enabled,
            )
        )
    )
    for entry in stored_entries:
        message = messages_by_id[entry.id]
        push_to_user(context, entry.user_id, "inboxItem", InboxItem.model_validate(entry))
        if message.user.email_verified_at is not None and entry.user_id not in opted_out_ids:
            paragraphs = filter(None, (message.body, message.email_details, _EMAIL_FOOTER))
            queue_email(context, message.user, message.title, "\n\n".join(paragraphs))


def _build_row(context: Context, entry_id: UUID, message: Message) -> dict[str, object]:
    return {
        "id": entry_id,
        "user_id": message.user.id,
        "type": message.type,
        "deduplication_key": message.deduplication_key,
        "title": message.title,
        "body": message.body,
        "symbol": message.symbol,
        "trade_id": message.trade_id,
        "review_id": message.review_id,
        "briefing": message.briefing.model_dump(mode="json") if message.briefing else None,
        "created_at": context.now,
    }


def is_delivered(context: Context, user: User, deduplication_key: str) -> bool:
    query = select(InboxEntry.id).filter_by(user_id=user.id, deduplication_key=deduplication_key)
    return context.session.scalar(query) is not None


def list_items(context: Context, user: User, cursor: UUID | None, limit: int) -> Page[InboxItem]:
    """Return the items, newest first, that follow the one whose id is `cursor`."""
    query = select(InboxEntry).where(InboxEntry.user_id == user.id)
    if cursor is not None:
        cursor_number = select(InboxEntry.sequence_number).filter_by(user_id=user.id, id=cursor)
        query = query.where(InboxEntry.sequence_number < cursor_number.correlate(None).scalar_subquery())
    query = query.order_by(InboxEntry.sequence_number.desc()).limit(limit + 1)
    items = [InboxItem.model_validate(entry) for entry in context.session.scalars(query)]
    return build_page(items, limit)


def count_unread_items(context: Context, user: User) -> int:
    query = select(func.count()).where(InboxEntry.user_id == user.id, InboxEntry.read_at.is_(None))
    return context.session.execute(query).scalar_one()


def mark_items_read(context: Context, user: User, item_id: UUID | None) -> None:
    statement = update(InboxEntry).where(InboxEntry.user_id == user.id, InboxEntry.read_at.is_(None))
    if item_id is not None:
        statement = statement.where(InboxEntry.id == item_id)
    context.session.execute(statement.values(read_at=context.now))


def get_briefing(context: Context, user: User, item_id: UUID) -> Briefing:
    content = context.session.scalar(select(InboxEntry.briefing).filter_by(user_id=user.id, id=item_id))
    if content is None:
        raise NotFoundError(f"inbox item {item_id} is not a briefing of this user")
    return Briefing.model_validate(content)


def get_settings(context: Context, user: User) -> InboxSettings:
    preference = context.session.get(InboxPreference, user.id)
    return InboxSettings(is_email_enabled=preference is None or preference.is_email_enabled)


def update_settings(context: Context, user: User, settings: InboxSettings) -> None:
    statement = insert(InboxPreference).values(user_id=user.id, **dict(settings))
    context.session.execute(statement.on_conflict_do_update(index_elements=["user_id"], set_=dict(settings)))
