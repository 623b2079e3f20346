"""A real SMTP server on loopback."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller

from sugi.settings import MailSettings
from tests.support.process import TIMEOUT_SECONDS, find_free_port


class SmtpServer:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self.reply = "250 OK"

    @property
    def environment(self) -> dict[str, str]:
        return {
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "sugi@example.com",
        }

    @property
    def settings(self) -> MailSettings:
        return MailSettings(**{name.lower(): value for name, value in self.environment.items()})

    async def handle_DATA(self, server, session, envelope) -> str:  # noqa: N802 - aiosmtpd's hook
        if self.reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@contextmanager
def start_smtp_server(**smtp_options: object) -> Iterator[SmtpServer]:
    server = SmtpServer()
    controller = Controller(
        server,
        hostname="127.0.0.1",
        port=server.port,
        ready_timeout=TIMEOUT_SECONDS,
        **smtp_options,
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()


def get_mail_text(message: EmailMessage) -> str:
    return message.get_body(["plain"]).get_content()
