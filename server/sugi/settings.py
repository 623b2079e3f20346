"""Configuration. Each field is read from the environment variable of its upper-case name."""

from typing import Annotated

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 5
    statement_timeout_milliseconds: PositiveInt = 10_000


class Settings(DatabaseSettings):
    token_secret: Annotated[SecretStr, Field(min_length=32)]
    otp_resend_after_seconds: NonNegativeInt = 30
    otp_hourly_limit_per_phone: PositiveInt = 5
    otp_hourly_limit_per_address: PositiveInt = 60
