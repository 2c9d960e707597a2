"""An outbox for email, so that an SMTP outage delays mail and fails nothing else."""

import logging
from datetime import timedelta

from sqlalchemy import select

from app.core.jobs import Job
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.mail.models import OutgoingEmail
from app.providers.email.protocol import Email, EmailDeliveryError

logger = logging.getLogger(__name__)

SEND_EMAILS_JOB = Job("mail.send_due", interval=timedelta(minutes=1))

_MAX_RETRY_DELAY_MINUTES = 10


def queue_email(
    context: Context, user: User, subject: str, body: str, lifetime: timedelta = timedelta(days=1)
) -> None:
    """Send a plain-text email after the commit. It is retried until `lifetime` has passed."""
    context.session.add(
        OutgoingEmail(
            user_id=user.id,
            recipient=user.email,
            subject=subject,
            body=body,
            next_attempt_at=context.now,
            expires_at=context.now + lifetime,
        )
    )
    context.enqueue_job(SEND_EMAILS_JOB)


def send_next_email(context: Context) -> bool:
    """Process the oldest due email. Return False when none is due or its delivery failed."""
    email = context.session.scalar(
        select(OutgoingEmail)
        .where(OutgoingEmail.next_attempt_at <= context.now)
        .order_by(OutgoingEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if email is None:
        return False
    try:
        if email.expires_at > context.now:
            sender = context.runtime.providers.email_sender
            sender.send_email(Email(email.recipient, email.subject, email.body))
    except EmailDeliveryError as error:
        logger.warning("email %s is delayed: %s", email.id, error)
        email.attempt_count += 1
        delay = timedelta(minutes=min(email.attempt_count, _MAX_RETRY_DELAY_MINUTES))
        email.next_attempt_at = context.now + delay
        return False
    context.session.delete(email)
    return True
