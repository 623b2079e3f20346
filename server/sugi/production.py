"""The production entry: the API with the Gammu and SMTP senders."""

from fastapi import FastAPI
from pydantic import DirectoryPath, FilePath, SecretStr, field_validator

from sugi.app import create_app
from sugi.mail.smtp import SmtpMailSender
from sugi.settings import LogSettings, MailSettings, Settings
from sugi.sms.gammu import GammuSmsSender, list_missing_programs

MIN_DISTINCT_CHARACTER_COUNT = 10
PLACEHOLDER_WORDS = ("change", "example", "password", "secret")
# Below the app's request timeout of 15 seconds.
SMTP_TIMEOUT_SECONDS = 10


class ProductionSettings(Settings, MailSettings, LogSettings):
    storage_directory: DirectoryPath
    gammu_config_path: FilePath

    @field_validator("token_secret")
    @classmethod
    def refuse_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value().lower()
        is_placeholder = any(word in value for word in PLACEHOLDER_WORDS)
        if is_placeholder or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
            raise ValueError("the secret is not random; generate one with `openssl rand -hex 32`")
        return secret

    @field_validator("gammu_config_path")
    @classmethod
    def require_gammu_programs(cls, path: FilePath) -> FilePath:
        if missing_programs := list_missing_programs():
            raise ValueError(f"{', '.join(missing_programs)} not on PATH; install gammu-smsd")
        return path


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    return create_app(
        settings=settings,
        sms_sender=GammuSmsSender(settings.gammu_config_path),
        mail_sender=SmtpMailSender(settings, timeout_seconds=SMTP_TIMEOUT_SECONDS),
    )
