"""The rule alert: newly broken rules, and loss limits that are nearly used."""

from collections.abc import Iterator, Sequence
from hashlib import sha256

from sqlalchemy import select

from app.core.runtime import Context
from app.engines.alerts.types import AlertType
from app.engines.calendar_periods import get_local_date, get_monday
from app.engines.rules.risk import LOSS_SELECTORS
from app.features.accounts.models import User
from app.features.alerts.models import Alert
from app.features.inbox.service import Message, deliver_messages
from app.features.judging.checks import get_plan_usage
from app.features.judging.events import BrokenRule

_WARNING_FRACTION = 0.8
_MAX_LISTED_RULE_COUNT = 3


def _describe_broken_rules(user: User, broken_rules: Sequence[BrokenRule]) -> Message:
    """Return one message, so that an import or a sync sends one email."""
    first, rule_count = broken_rules[0], len(broken_rules)
    trade_count = len({rule.trade_id for rule in broken_rules})
    is_one_trade = trade_count == 1
    lines = [
        f"{'' if is_one_trade else f'{rule.symbol}: '}{rule.result.sentence} · {rule.result.detail}"
        for rule in broken_rules[:_MAX_LISTED_RULE_COUNT]
    ]
    if rule_count > len(lines):
        lines.append(f"And {rule_count - len(lines)} more.")
    count_text = "Rule" if rule_count == 1 else f"{rule_count} rules"
    # A trade's symbol is the user's text, and an email's subject must be one line.
    subject = " ".join(first.symbol.split()) if is_one_trade else f"{trade_count} trades"
    identities = sorted(f"{rule.trade_id}:{rule.result.rule_id}" for rule in broken_rules)
    return Message(
        user,
        AlertType.RULE,
        f"rule:{sha256(' '.join(identities).encode()).hexdigest()}",
        title=f"{count_text} broken on {subject}",
        body="\n".join(lines),
        trade_id=first.trade_id if is_one_trade else None,
    )


def _iterate_limit_warnings(context: Context, user: User) -> Iterator[Message]:
    for usage in get_plan_usage(context, user).limits:
        if usage.key not in LOSS_SELECTORS or usage.fraction < _WARNING_FRACTION:
            continue
        first_day = get_local_date(usage.period_start or context.now, user.zone)
        # A drawdown never resets, so it is reported at most once a week.
        period = first_day if usage.period_start else get_monday(first_day)
        percent = min(round(usage.fraction * 100), 99)
        yield Message(
            user,
            AlertType.RULE,
            f"limit:{usage.key}:{period}",
            title=f"{usage.title} reached" if usage.fraction >= 1 else f"{usage.title} is {percent}% used",
            body=f"Your losses stand at {usage.detail}.",
        )


def send_rule_alerts(context: Context, user: User, broken_rules: Sequence[BrokenRule]) -> None:
    # Read only: the caller holds the journal lock, which a tier change takes after locking the alerts.
    alert = context.session.scalar(select(Alert).filter_by(user_id=user.id, type=AlertType.RULE))
    if alert is None or alert.armed_at is None:
        return
    messages = [_describe_broken_rules(user, broken_rules)] if broken_rules else []
    deliver_messages(context, [*messages, *_iterate_limit_warnings(context, user)])
