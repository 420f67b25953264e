"""Runs Schemathesis over openapi.json as the scenario's owner, with the scenario's ids.

For a deeper run, set `SCHEMATHESIS_OPTIONS`, as in "--phases coverage,fuzzing --max-examples 100".
"""

import asyncio
import os
import socket
import sys

import pytest
import uvicorn

from dev.settings import SERVER_DIRECTORY
from tests.synchronization import TIMEOUT_SECONDS

OPTIONS = os.environ.get("SCHEMATHESIS_OPTIONS", "--phases fuzzing --max-examples 8 --seed 1")
CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
CONFIGURATION = """
headers = {{ Authorization = "Bearer {bearer_token}" }}

[parameters]
memorial_id = "{memorial_id}"
qr_slug = "{qr_slug}"
event_id = "{event_id}"
media_id = "{media_id}"
comment_id = "{comment_id}"
author_id = "{author_id}"
invite_id = "{invite_id}"
address_id = "{address_id}"
item_id = "{item_id}"
order_id = "{order_id}"
"body.memorialId" = "{memorial_id}"
"body.addressId" = "{address_id}"
"body.userId" = "{editor_id}"
"body.artworkId" = "{artwork_id}"
"body.productId" = "brass-150x100"
"body.currentPassword" = "{password}"
"""


@pytest.fixture
async def api_origin(scenario, take_snapshot):
    """Serve the app on loopback, and undo each write so that the ids and the token stay valid."""
    snapshot, lock = await take_snapshot(), asyncio.Lock()

    async def handle_request(scope, receive, send):
        async with lock:
            await scenario.app(scope, receive, send)
            if scope["method"] != "GET":
                await snapshot.restore_rows()

    server = uvicorn.Server(uvicorn.Config(handle_request, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server_task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await server_task


async def test_no_request_gets_a_server_error_or_an_undeclared_response(
    scenario, api_origin, tmp_path
):
    configuration = CONFIGURATION.format_map(scenario.values_by_actor["owner"])
    (tmp_path / "schemathesis.toml").write_text(configuration)

    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.json"),
        *(f"--url={api_origin}", f"--checks={','.join(CHECKS)}", "--max-redirects=0"),
        *(f"--request-timeout={TIMEOUT_SECONDS}", "--suppress-health-check=all", "--no-shrink"),
        *("--generation-with-security-parameters=false", *OPTIONS.split()),
        cwd=tmp_path,
    )

    assert await process.wait() == 0
