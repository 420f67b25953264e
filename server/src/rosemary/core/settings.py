"""Server settings, read from environment variables of the same name."""

from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from redis import ConnectionPool
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from rosemary.core.schemas import EmailAddress

# The query parameters that both asyncpg and pg_dump accept.
DATABASE_URL_PARAMETERS = {"host", "port", "user", "password", "passfile", "target_session_attrs"}
MIN_SECRET_DISTINCT_CHARACTERS = 12
PLACEHOLDER_SECRET_WORDS = ("change", "example", "placeholder", "secret", "insecure")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    app_origin: str = Field(pattern=r"^https?://[^/?#@\s]+$")
    secret_key: SecretStr = Field(min_length=32)
    trusted_proxies: str = "127.0.0.1"

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: SecretStr
    redis_key_prefix: str = "rosemary:"
    media_directory: Path

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: str = Field(default="starttls", pattern="^(starttls|tls|none)$")
    mail_sender: str

    operator_name: str
    operator_address: str
    support_email: str

    app_identifier: str = "app.rosemary.memorials"
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: str | None = None
    play_store_url: str | None = None

    plus_product_id: str = "app.rosemary.memorials.plus"
    app_store_issuer_id: str | None = None
    app_store_key_id: str | None = None
    app_store_private_key_path: Path | None = None
    sandbox_tester_emails: list[EmailAddress] = []

    payments_implementation: str | None = None

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: SecretStr) -> SecretStr:
        try:
            url = make_url(database_url.get_secret_value())
        except ArgumentError as error:
            raise ValueError("DATABASE_URL must be postgresql://USER:PASSWORD@HOST/NAME") from error
        if names := sorted(url.query.keys() - DATABASE_URL_PARAMETERS):
            raise ValueError(
                f"DATABASE_URL has unsupported parameters {names}; for TLS, set the variables "
                "PGSSLMODE and PGSSLROOTCERT"
            )
        return database_url

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, redis_url: SecretStr) -> SecretStr:
        ConnectionPool.from_url(redis_url.get_secret_value())
        return redis_url


class ProductionSettings(Settings):
    """Settings that also refuse the values that are safe only in development."""

    @field_validator("app_origin")
    @classmethod
    def require_https(cls, app_origin: str) -> str:
        if not app_origin.startswith("https://"):
            raise ValueError(f"APP_ORIGIN must use HTTPS, got {app_origin!r}")
        return app_origin

    @field_validator("media_directory")
    @classmethod
    def require_absolute_path(cls, media_directory: Path) -> Path:
        if not media_directory.is_absolute():
            raise ValueError(f"MEDIA_DIRECTORY must be an absolute path, got {media_directory}")
        return media_directory

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value().lower()
        has_placeholder_word = any(word in value for word in PLACEHOLDER_SECRET_WORDS)
        if has_placeholder_word or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError("SECRET_KEY is a placeholder; use `openssl rand -hex 32`")
        return secret_key
