"""Interfaces of the outgoing channels. An entry point passes implementations to `create_app`."""

from collections.abc import Sequence
from pathlib import Path
from typing import Protocol


class SendError(Exception):
    """The channel did not accept the message."""


class SmsSender(Protocol):
    async def send_sms(self, *, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise SendError."""


class MailSender(Protocol):
    async def send_mail(
        self, *, recipient: str, subject: str, text: str, attachments: Sequence[Path] = ()
    ) -> None:
        """Send a plain-text mail to `recipient`, or raise SendError."""
