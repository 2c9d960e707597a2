import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal

import aiosmtplib
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.providers.email.protocol import Email, EmailDeliveryError

_TIMEOUT_SECONDS = 10


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="smtp_", hide_input_in_errors=True)

    host: str
    sender: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_email(self, email: Email) -> None:
        settings = self._settings
        delivery = aiosmtplib.send(
            self._build_message(email),
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
            timeout=_TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            raise EmailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from error

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = email.recipient
        # A subject can quote a user's text, and a header cannot hold a line break.
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self._settings.sender)[1].partition("@")[2])
        message.set_content(email.body)
        return message
