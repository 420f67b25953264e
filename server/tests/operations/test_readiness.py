from datetime import timedelta

import pytest
from sqlalchemy import insert

from rosemary.core.database import get_current_time
from rosemary.core.models import Job
from rosemary.operations import schema


async def test_server_with_all_dependencies_is_ready(client, settings):
    settings.media_directory.mkdir()

    response = await client.get("/ready")

    assert response.json() == {"status": "ok", "jobs": "ok", "redis": "ok"}


async def test_server_without_media_directory_is_not_ready(client):
    assert (await client.get("/ready")).status_code == 503


async def test_server_with_a_pending_migration_is_not_ready(client, settings, monkeypatch):
    settings.media_directory.mkdir()
    monkeypatch.setattr(schema, "get_release_revision", lambda: "next")

    response = await client.get("/ready")

    assert response.status_code == 503
    assert "rosemary migrate" in response.json()["message"]


@pytest.mark.parametrize(("overdue_hours", "attempt_count"), [(2, 0), (0, 6)])
async def test_overdue_or_failing_job_is_reported(
    client, settings, execute_statement, overdue_hours, attempt_count
):
    settings.media_directory.mkdir()
    run_at = get_current_time() - timedelta(hours=overdue_hours)
    await execute_statement(
        insert(Job).values(name="send_mail", payload={}, run_at=run_at, attempt_count=attempt_count)
    )

    response = await client.get("/ready")

    assert (response.status_code, response.json()["jobs"]) == (200, "delayed")
