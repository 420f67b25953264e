"""Runs the production entry points from a wheel that is installed outside the checkout."""

import json
import os
import signal
import subprocess
import sys

import httpx
import pytest

from dev.processes import ApiProcess, find_free_port, wait_until_healthy
from dev.settings import SERVER_DIRECTORY
from tests.media.samples import PHOTO, encode_video
from tests.synchronization import TIMEOUT_SECONDS, wait_until

ACCOUNT = {"email": "ruth@example.com", "password": "sweet peas in june", "displayName": "Ruth"}
MEMORIAL = {
    "fullName": "Ada Quill",
    "birthDate": "1938-03-14",
    "passingDate": "2024-11-02",
    "visibility": "public",
}


@pytest.fixture
def site_directory(tmp_path):
    """The installed wheel. Its dependencies come from the environment of the test."""
    build_command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={tmp_path}"]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = tmp_path.glob("*.whl")
    options = ["--quiet", "--no-index", "--no-deps", f"--target={tmp_path / 'site'}"]
    subprocess.run([sys.executable, "-m", "pip", "install", *options, wheel_path], check=True)
    return tmp_path / "site"


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def start_python(site_directory, production_environment, empty_settings, log_path):
    """Yield a function that starts Python on the wheel. Its stdout and stderr go to `log_path`."""
    processes = []
    environment = production_environment | {
        "PYTHONPATH": site_directory,
        "DATABASE_URL": empty_settings.database_url.get_secret_value(),
    }

    def start_python(arguments):
        with log_path.open("a") as log_file:
            options = {"env": environment, "stdout": log_file, "stderr": log_file}
            command = [sys.executable, *arguments.split()]
            processes.append(
                subprocess.Popen(command, cwd=site_directory, process_group=0, **options)
            )
        return processes[-1]

    yield start_python
    for process in processes:
        if process.poll() is None:
            os.killpg(process.pid, signal.SIGKILL)
            process.wait()


@pytest.fixture
def api_origin(start_python, log_path):
    for command in ("migrate", "load-catalogue"):
        assert start_python(f"bin/rosemary {command}").wait() == 0, log_path.read_text()
    start_python(
        "-m celery --quiet --app rosemary.worker worker --queues default,transcode "
        "--concurrency 1 --without-mingle --without-gossip --beat"
    )
    port = find_free_port()
    process = start_python(f"-m uvicorn rosemary.main:app --port {port} --ws-max-size 16384")
    api = ApiProcess(f"http://127.0.0.1:{port}", process)
    wait_until_healthy(api)
    return api.origin


async def test_installed_wheel_publishes_a_memorial_with_media(api_origin, inbox, log_path):
    async with httpx.AsyncClient(base_url=api_origin, timeout=TIMEOUT_SECONDS) as client:
        token = (await client.post("/auth/signup", json=ACCOUNT)).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        await wait_until(lambda: inbox.mails)
        await client.post("/auth/verify", json={"code": inbox.get_latest_code(ACCOUNT["email"])})
        memorial = (await client.post("/memorials", json=MEMORIAL)).json()
        path = f"/memorials/{memorial['id']}"
        uploads = [
            await client.post(f"{path}/media", files={"file": content})
            for content in (PHOTO, encode_video())
        ]

        async def is_gallery_complete():
            return len((await client.get(f"{path}/media")).json()["items"]) == len(uploads)

        await wait_until(is_gallery_complete)
        page = await client.get(f"/m/{memorial['qrSlug']}")
        card_link = await client.post(f"{path}/card-links", json={"paperSize": "a4"})
        card = await client.get(card_link.json()["url"])
        dev_route = await client.get("/dev/mail")

    assert all(upload.json()["id"] in page.text for upload in uploads)
    assert card.content.startswith(b"%PDF")
    assert dev_route.status_code == 404
    log = log_path.read_text()
    entries = [json.loads(line) for line in log.splitlines() if line.startswith("{")]
    assert page.headers["X-Request-ID"] in [entry.get("request_id") for entry in entries]
    assert [text for text in (ACCOUNT["email"], token, memorial["qrSlug"]) if text in log] == []
