from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    # Plain text.
    body: str


class EmailDeliveryError(Exception):
    """The email was not accepted. A later attempt may succeed."""


class EmailSender(Protocol):
    def send_email(self, email: Email) -> None:
        """Raise `EmailDeliveryError` on failure."""
