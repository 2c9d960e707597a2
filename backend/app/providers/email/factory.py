from app.providers.email.protocol import EmailSender
from app.providers.email.smtp import SmtpEmailSender, SmtpSettings


def create_email_sender() -> EmailSender:
    """Raise if `SMTP_HOST` or `SMTP_SENDER` is missing."""
    return SmtpEmailSender(SmtpSettings())
