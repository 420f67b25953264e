import json
import logging
from unittest.mock import AsyncMock

import aiosmtplib
import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import TypeAdapter
from sqlalchemy import text

from rosemary.core.log_format import create_log_formatter
from rosemary.timeline import service as timeline_service

EMAIL = "noor@example.com"


@pytest.fixture
def list_log_entries(caplog):
    """Return a function that lists what the production formatter wrote."""
    entries = []
    handler = logging.Handler()
    handler.emit = lambda record: entries.append(json.loads(create_log_formatter().format(record)))
    caplog.set_level(logging.INFO, "rosemary")
    logging.root.addHandler(handler)
    yield lambda: entries
    logging.root.removeHandler(handler)


async def raise_postgres_error(session, _memorial_id):
    await session.execute(text("SELECT CAST(:email AS text)::int"), {"email": EMAIL})


async def raise_pydantic_error(_session, _memorial_id):
    TypeAdapter(int).validate_python(EMAIL)


async def test_request_is_logged_with_the_id_of_its_response(client, list_log_entries):
    response = await client.get("/health")

    [entry] = list_log_entries()
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["operation"], entry["status"]) == ("GET", "get_health", 200)


@pytest.mark.parametrize("path", ["/i/{}", "/exports/{}", "/search?name={}", "/unknown/{}"])
async def test_path_and_query_string_are_not_logged(client, list_log_entries, path):
    await client.get(path.format("confidential"))

    [entry] = list_log_entries()
    assert "confidential" not in str(entry)


@pytest.mark.parametrize("raise_error", [raise_postgres_error, raise_pydantic_error])
async def test_unexpected_exception_is_logged_with_stack_and_without_message(
    client, public_memorial, list_log_entries, monkeypatch, raise_error
):
    monkeypatch.setattr(timeline_service, "list_events", raise_error)
    with pytest.raises(Exception, match=EMAIL) as error_info:
        await client.get(f"/memorials/{public_memorial.id}/timeline-events")

    logging.getLogger("uvicorn.error").error("Exception in ASGI app", exc_info=error_info.value)

    request_entry, exception_entry = list_log_entries()
    assert exception_entry["request_id"] == request_entry["request_id"]
    assert raise_error.__name__ in str(exception_entry["exceptions"])
    assert EMAIL not in str(exception_entry)


async def test_internal_error_response_has_the_request_id(
    app, public_memorial, list_log_entries, monkeypatch
):
    monkeypatch.setattr(timeline_service, "list_events", raise_pydantic_error)

    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False)) as client:
        response = await client.get(f"http://api/memorials/{public_memorial.id}/timeline-events")

    [entry] = list_log_entries()
    assert (entry["status"], entry["request_id"]) == (500, response.headers["X-Request-ID"])


async def test_smtp_failure_is_logged_with_its_code_and_without_the_recipient(
    client, create_user, list_log_entries, monkeypatch
):
    error = aiosmtplib.SMTPDataError(452, f"The mailbox of {EMAIL} is full")
    monkeypatch.setattr(aiosmtplib, "send", AsyncMock(side_effect=error))
    await create_user(email=EMAIL)

    await client.post("/auth/password-reset", json={"email": EMAIL})

    job_entry, _request_entry = list_log_entries()
    assert (job_entry["job_name"], job_entry["exceptions"][0]["code"]) == ("send_mail", 452)
    assert EMAIL not in str(job_entry)


@pytest.mark.parametrize("logger_name", ["rosemary.payments", "celery.app.trace"])
def test_exception_in_the_arguments_of_a_record_loses_its_message(list_log_entries, logger_name):
    logging.getLogger(logger_name).error("The call failed: %r", ValueError(EMAIL))

    [entry] = list_log_entries()
    assert EMAIL not in str(entry)
