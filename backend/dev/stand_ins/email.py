import logging

from redis import Redis

from app.providers.email.protocol import Email

logger = logging.getLogger(__name__)

_RETENTION_SECONDS = 3600


class LogEmailSender:
    """Prints each email to the log, and keeps it in `sent`."""

    def __init__(self) -> None:
        self.sent: list[Email] = []

    def send_email(self, email: Email) -> None:
        logger.warning("Email to %s: %s\n%s", email.recipient, email.subject, email.body)
        self.sent.append(email)


class SharedLogEmailSender(LogEmailSender):
    """Also keeps each recipient's last email in Redis, where the dev API reads what the worker sent."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        super().__init__()
        self._redis = redis
        self._key_prefix = key_prefix

    def send_email(self, email: Email) -> None:
        super().send_email(email)
        self._redis.set(f"{self._key_prefix}:{email.recipient}", email.body, ex=_RETENTION_SECONDS)
