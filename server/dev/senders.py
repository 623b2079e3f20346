"""Senders that keep and print their messages."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path


def extract_code(text: str) -> str | None:
    match = re.search(r"\b[0-9]{6}\b", text)
    return match.group() if match else None


class FakeSmsSender:
    def __init__(self) -> None:
        self.last_text_by_phone: dict[str, str] = {}

    async def send_sms(self, *, phone: str, text: str) -> None:
        self.last_text_by_phone[phone] = text
        print(f"SMS to {phone}: {text}", flush=True)


@dataclass(frozen=True)
class SentMail:
    recipient: str
    subject: str
    text: str
    attachments: Sequence[Path]


class FakeMailSender:
    def __init__(self) -> None:
        self.sent_mails: list[SentMail] = []

    async def send_mail(
        self, *, recipient: str, subject: str, text: str, attachments: Sequence[Path] = ()
    ) -> None:
        self.sent_mails.append(SentMail(recipient, subject, text, attachments))
        print(f"Mail to {recipient}: {subject}\n{text}", flush=True)
