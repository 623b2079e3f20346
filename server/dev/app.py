"""The API with fake senders, CORS for the browser preview and routes that show sent codes."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.backups import router as backups_router
from dev.senders import FakeMailSender, FakeSmsSender, extract_code
from sugi.app import create_app
from sugi.errors import ApiError, ErrorCode
from sugi.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/sugi_dev"
    storage_directory: Path = Path(__file__).parent / ".storage"
    token_secret: SecretStr = SecretStr("development-only-token-secret-0123456789")
    otp_hourly_limit_per_phone: int = 100_000
    otp_hourly_limit_per_address: int = 100_000


def create_dev_app() -> FastAPI:
    sms_sender, mail_sender = FakeSmsSender(), FakeMailSender()
    app = create_app(settings=DevSettings(), sms_sender=sms_sender, mail_sender=mail_sender)
    app.include_router(backups_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

    @app.get("/dev/sms")
    async def get_last_sms(phone: str) -> dict[str, str | None]:
        text = sms_sender.last_text_by_phone.get(phone)
        if text is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"No SMS was sent to {phone!a}.")
        return {"code": extract_code(text), "text": text}

    @app.get("/dev/mail")
    async def get_last_mail(address: str) -> dict[str, str | None]:
        for mail in reversed(mail_sender.sent_mails):
            if mail.recipient == address:
                return {"code": extract_code(mail.text), "text": mail.text}
        raise ApiError(ErrorCode.NOT_FOUND, f"No mail was sent to {address!a}.")

    return app
