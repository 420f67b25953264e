"""Runs Schemathesis over openapi.json with the actors and valid requests of the route table.

For a deeper run, set `SCHEMATHESIS_OPTIONS`, as in "--phases coverage,fuzzing --max-examples 100".
"""

import asyncio
import json
import os
import pickle
import socket
import sys

import pytest
import uvicorn
from httpx import codes

from dev.settings import SERVER_DIRECTORY
from tests.safety.route_table import ROUTES
from tests.synchronization import TIMEOUT_SECONDS

OPTIONS = os.environ.get("SCHEMATHESIS_OPTIONS", "--phases fuzzing --max-examples 8 --seed 1")
CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
OPERATION_NAMES_BY_ID = {
    operation["operationId"]: f"{method.upper()} {path}"
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in operations.items()
}


@pytest.fixture
def success_counts():
    return dict.fromkeys(OPERATION_NAMES_BY_ID, 0)


@pytest.fixture
async def api_origin(scenario, take_snapshot, success_counts):
    """Serve the app on loopback, and undo each write so that the ids and the tokens stay valid."""
    snapshot, lock = await take_snapshot(), asyncio.Lock()

    async def handle_request(scope, receive, send):
        async def count_and_send(message):
            if codes.is_success(message.get("status", 0)) and scope["route"].name in success_counts:
                success_counts[scope["route"].name] += 1
            await send(message)

        async with lock:
            await scenario.app(scope, receive, count_and_send)
            if scope["method"] != "GET":
                await snapshot.restore_rows()

    server = uvicorn.Server(uvicorn.Config(handle_request, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server_task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await server_task


@pytest.fixture
def hook_environment(scenario, tmp_path):
    valid_requests = {
        name: scenario.build_request(name, ROUTES[name].main_actor)
        for name in OPERATION_NAMES_BY_ID.values()
    }
    requests_path = tmp_path / "valid-requests.pickle"
    requests_path.write_bytes(pickle.dumps(valid_requests))
    return {
        "PYTHONPATH": str(SERVER_DIRECTORY),
        "SCHEMATHESIS_HOOKS": "tests.safety.schemathesis_hooks",
        "VALID_REQUESTS_PATH": str(requests_path),
    }


async def test_no_request_gets_a_server_error_or_an_undeclared_response(
    api_origin, hook_environment, success_counts, tmp_path
):
    (tmp_path / "schemathesis.toml").write_text("auth.auto-signup = false")

    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH),
        *(f"--url={api_origin}", f"--checks={','.join(CHECKS)}", "--max-redirects=0"),
        *(f"--request-timeout={TIMEOUT_SECONDS}", "--suppress-health-check=all", "--no-shrink"),
        *("--generation-with-security-parameters=false", *OPTIONS.split()),
        cwd=tmp_path,
        env=os.environ | hook_environment,
    )

    assert await process.wait() == 0
    # An operation that refuses every request has not been tested.
    assert [name for name, count in success_counts.items() if count == 0] == []
