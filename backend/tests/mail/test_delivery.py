from dataclasses import replace
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from app.features.mail.service import queue_email
from app.features.mail.tasks import send_due_emails
from app.providers.email.smtp import SmtpEmailSender, SmtpSettings
from dev.processes import find_free_port


class Mailbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def start_smtp_server(smtp_port):
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=smtp_port)

    def start_smtp_server():
        controller.start()
        return controller.handler.messages

    yield start_smtp_server
    controller.stop()


@pytest.fixture
def providers(providers, smtp_port):
    settings = SmtpSettings(
        host="127.0.0.1", port=smtp_port, sender="Evenkeel <mail@example.com>", security="none"
    )
    return replace(providers, email_sender=SmtpEmailSender(settings))


def send_email(runtime, user, subject="Subject"):
    with runtime.open_context() as context:
        queue_email(context, user, subject, "Body", timedelta(hours=1))
    runtime.job_queue.run_pending(runtime)


def test_email_is_delivered_once(runtime, user, start_smtp_server):
    messages = start_smtp_server()

    send_email(runtime, user)
    send_due_emails(runtime)

    assert [(message["To"], message.get_payload().strip()) for message in messages] == [(user.email, "Body")]


def test_line_break_in_a_subject_adds_no_header(runtime, user, start_smtp_server):
    messages = start_smtp_server()

    send_email(runtime, user, "Plan\r\nBcc: other@example.com")

    assert (messages[0]["Subject"], messages[0]["Bcc"]) == ("Plan Bcc: other@example.com", None)


@pytest.mark.parametrize(("outage_minutes", "expected_count"), [(5, 1), (60, 0)])
def test_outage_delays_an_email_until_it_expires(
    runtime, user, clock, start_smtp_server, outage_minutes, expected_count
):
    send_email(runtime, user)
    clock.advance(minutes=outage_minutes)
    messages = start_smtp_server()

    send_due_emails(runtime)

    assert len(messages) == expected_count
