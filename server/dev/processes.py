"""Starts real API and worker processes on loopback, for tests and benchmarks."""

import contextlib
import os
import secrets
import signal
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import httpx
from redis import Redis

from dev.databases import open_temporary_database
from dev.settings import SERVER_DIRECTORY, DevSettings
from rosemary.core.settings import Settings

STARTUP_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ApiProcess:
    origin: str
    process: subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextlib.contextmanager
def open_temporary_settings() -> Iterator[Settings]:
    """Yield settings with their own database, Redis keys and media directory."""
    with open_temporary_database() as database_url, tempfile.TemporaryDirectory() as directory:
        settings = DevSettings(
            database_url=database_url,
            redis_key_prefix=f"rosemary-temporary-{secrets.token_hex(6)}:",
            media_directory=Path(directory) / "media",
            smtp_host="127.0.0.1",
            smtp_port=find_free_port(),
        )
        try:
            yield settings
        finally:
            with Redis.from_url(settings.redis_url.get_secret_value()) as redis:
                for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
                    redis.delete(key)


@contextlib.contextmanager
def start_module(settings: Settings, *arguments: str) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m <arguments>` with `settings`; kill its process group on exit."""
    environment = os.environ | {
        "APP_ORIGIN": settings.app_origin,
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "REDIS_URL": settings.redis_url.get_secret_value(),
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "DATA_DIRECTORY": str(settings.media_directory.parent),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
    }
    command = [sys.executable, "-m", *arguments]
    process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, process_group=0)
    try:
        yield process
    finally:
        with contextlib.suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextlib.contextmanager
def start_api(
    settings: Settings, *uvicorn_options: str, app_path: str = "dev.main:app"
) -> Iterator[ApiProcess]:
    port = find_free_port()
    options = ["--port", str(port), "--log-level", "warning", *uvicorn_options]
    with start_module(settings, "uvicorn", app_path, *options) as process:
        api = ApiProcess(f"http://127.0.0.1:{port}", process)
        wait_until_healthy(api)
        yield api


def wait_until_healthy(api: ApiProcess) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while api.process.poll() is None and time.monotonic() < deadline:
        with contextlib.suppress(httpx.TransportError):
            httpx.get(f"{api.origin}/health").raise_for_status()
            return
        time.sleep(0.3)
    raise RuntimeError(f"The API at {api.origin} did not start; exit code {api.process.poll()}")
