"""Server configuration, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, EmailStr, Field, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class ConfigurationError(Exception):
    """A setting is missing, is invalid, or names a service that cannot be reached."""


BaseUrl = Annotated[
    str, Field(pattern=r"^https?://[^\s/]+\S*$"), AfterValidator(lambda url: url.rstrip("/"))
]
SigningSecret = Annotated[SecretStr, Field(min_length=32)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=15, ge=1)
    redis_url: str = Field(pattern=r"^(rediss?|unix)://", repr=False)
    redis_key_prefix: str = "keviut"
    media_directory: Path
    public_url: BaseUrl
    cors_origin_regex: str | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    token_secret: SigningSecret
    code_secret: SigningSecret
    hourly_codes_per_email: int = Field(default=5, ge=1)
    hourly_codes_per_client: int = Field(default=60, ge=1)

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr

    clearing_base_url: BaseUrl | None = None
    clearing_terminal_number: int | None = None
    clearing_api_name: SecretStr | None = None
    clearing_timeout_seconds: float = Field(default=10, gt=0)

    @model_validator(mode="after")
    def check_clearing_settings(self) -> Self:
        values = (self.clearing_base_url, self.clearing_terminal_number, self.clearing_api_name)
        if len({value is None for value in values}) > 1:
            raise ValueError(
                "set all of CLEARING_BASE_URL, CLEARING_TERMINAL_NUMBER and CLEARING_API_NAME, "
                "or none of them"
            )
        return self


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            ": ".join([*(str(name).upper() for name in problem["loc"]), problem["msg"]])
            for problem in error.errors()
        ]
        raise ConfigurationError("Invalid settings. " + "; ".join(problems)) from None
