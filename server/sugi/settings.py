"""Configuration. Each field is read from the environment variable of its upper-case name."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import DirectoryPath, EmailStr, Field, NonNegativeInt, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 5
    statement_timeout_milliseconds: PositiveInt = 10_000


class StorageSettings(DatabaseSettings):
    storage_directory: Path


class Settings(StorageSettings):
    token_secret: Annotated[SecretStr, Field(min_length=32)]
    otp_resend_after_seconds: NonNegativeInt = 30
    otp_hourly_limit_per_phone: PositiveInt = 5
    otp_hourly_limit_per_address: PositiveInt = 60


class LogSettings(BaseSettings):
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"


class MailSettings(BaseSettings):
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr


class WorkerSettings(StorageSettings, MailSettings, LogSettings):
    storage_directory: DirectoryPath
    redis_url: str = "redis://localhost"
    redis_key_prefix: str = "sugi:"
    backup_recent_count: PositiveInt = 14
    backup_monthly_count: NonNegativeInt = 12
    # Base64 adds a third, and common mail providers accept 25 MB.
    mail_max_attachment_bytes: NonNegativeInt = 18_000_000
