"""Development defaults. Environment variables override each of them."""

import os
from pathlib import Path

from pydantic import SecretStr

from rosemary.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATA_DIRECTORY = Path(os.environ.get("DATA_DIRECTORY", SERVER_DIRECTORY / ".data"))
API_PORT = int(os.environ.get("API_PORT", "8000"))


class DevSettings(Settings):
    app_origin: str = f"http://localhost:{API_PORT}"
    secret_key: SecretStr = SecretStr("insecure-secret-key-for-development-only")
    database_url: SecretStr = SecretStr("postgresql:///rosemary_dev")
    redis_url: SecretStr = SecretStr("redis://localhost:6379/0")
    media_directory: Path = DATA_DIRECTORY / "media"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = API_PORT + 25
    smtp_security: str = "none"
    mail_sender: str = "Rosemary <hello@rosemary.example>"
    operator_name: str = "Rosemary Memorials Ltd"
    operator_address: str = "4 Harbour Row, Saltby"
    support_email: str = "help@rosemary.example"
