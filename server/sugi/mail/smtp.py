"""The production MailSender."""

from collections.abc import Sequence
from pathlib import Path

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from sugi.senders import SendError
from sugi.settings import MailSettings


class SmtpMailSender:
    def __init__(self, settings: MailSettings, *, timeout_seconds: int) -> None:
        config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Sugi",
            TIMEOUT=timeout_seconds,
        )
        self._client = FastMail(config)

    async def send_mail(
        self, *, recipient: str, subject: str, text: str, attachments: Sequence[Path] = ()
    ) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", recipient)],
            subject=subject,
            body=text,
            subtype=MessageType.plain,
            attachments=[str(path) for path in attachments],
        )
        try:
            await self._client.send_message(message)
        except ConnectionErrors as error:
            raise SendError(f"The SMTP connection failed: {error}") from None
        except SMTPException as error:
            # The server's reply can quote the recipient, which must not reach a log.
            raise SendError(f"The SMTP server refused the mail: {type(error).__name__}") from None
