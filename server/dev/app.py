"""The API with fake senders, CORS for the browser preview and a route that shows sent codes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.senders import FakeMailSender, FakeSmsSender, extract_code
from sugi.app import create_app
from sugi.errors import ApiError, ErrorCode
from sugi.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/sugi_dev"
    token_secret: SecretStr = SecretStr("development-only-token-secret-0123456789")
    otp_hourly_limit_per_phone: int = 100_000
    otp_hourly_limit_per_address: int = 100_000


def create_dev_app() -> FastAPI:
    sms_sender = FakeSmsSender()
    app = create_app(settings=DevSettings(), sms_sender=sms_sender, mail_sender=FakeMailSender())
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

    return app
