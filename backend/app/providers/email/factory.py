from app.providers.email.protocol import EmailSender


def create_email_sender() -> EmailSender:
    raise NotImplementedError
