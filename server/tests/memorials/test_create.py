import asyncio
import json
import re
from datetime import UTC, datetime

import pytest

from rosemary.memorials import slugs

BODY = {"fullName": "Ada Quill", "birthDate": "1938-03-14", "passingDate": "2024-11-02"}


@pytest.fixture
def post_memorial(client, owner):
    return lambda **fields: client.post("/memorials", json=BODY | fields, headers=owner.headers)


async def test_memorial_is_private_by_default(post_memorial):
    assert (await post_memorial()).json()["visibility"] == "private"


async def test_slug_is_ten_crockford_characters(post_memorial):
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{10}", (await post_memorial()).json()["qrSlug"])


async def test_issued_slug_is_not_reused(post_memorial, public_memorial, monkeypatch):
    candidates = iter([public_memorial.qr_slug, "7K2M9QX4TB"])
    monkeypatch.setattr(slugs, "generate_slug", lambda: next(candidates))

    assert (await post_memorial()).json()["qrSlug"] == "7K2M9QX4TB"


async def test_unverified_user_cannot_create_memorial(client, unverified_user):
    response = await client.post("/memorials", json=BODY, headers=unverified_user.headers)

    assert (response.status_code, response.json()["code"]) == (403, "email_not_verified")


async def test_concurrent_requests_with_one_idempotency_key_create_one_memorial(client, owner):
    headers = owner.headers | {"Idempotency-Key": "draft-1"}
    await asyncio.gather(*(client.post("/memorials", json=BODY, headers=headers) for _ in range(4)))

    response = await client.get("/memorials", headers=owner.headers)

    assert len(response.json()["items"]) == 1


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("passingDate", "1924-11-02", "passing_before_birth"),
        ("passingDate", "2999-01-01", "date_in_future"),
        ("birthDate", "2999-01-01", "date_in_future"),
        ("birthDate", "1950-02-30", "invalid_value"),
        ("birthDate", 0, "invalid_value"),
        ("fullName", " \n ", "too_short"),
        ("fullName", "\u200b \ufeff", "too_short"),
        ("bio", "a" * 501, "too_long"),
        ("obituary", "a" * 20_001, "too_long"),
        ("obituary", "a\x00b", "invalid_characters"),
    ],
    ids=lambda value: str(value)[:20],
)
async def test_invalid_field_is_named(post_memorial, field, value, expected_code):
    response = await post_memorial(**{field: value})

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {field: expected_code})


async def test_lone_surrogate_is_refused(client, owner):
    response = await client.post(
        "/memorials",
        content=json.dumps(BODY | {"bio": "a\ud83db"}),
        headers=owner.headers | {"Content-Type": "application/json"},
    )

    assert response.json()["fieldErrors"] == {"bio": "invalid_characters"}


async def test_length_limit_counts_code_points(post_memorial):
    assert (await post_memorial(bio="\U0001f339" * 500)).status_code == 201


async def test_windows_line_breaks_are_normalized(post_memorial):
    assert (await post_memorial(obituary="One\r\n\r\nTwo\r\n")).json()["obituary"] == "One\n\nTwo"


async def test_year_before_1900_is_accepted(post_memorial):
    assert (await post_memorial(birthDate="1642-12-25")).json()["birthDate"] == "1642-12-25"


async def test_date_is_truncated_to_its_precision(post_memorial):
    assert (await post_memorial(birthDatePrecision="year")).json()["birthDate"] == "1938-01-01"


async def test_dates_are_compared_at_lower_precision(post_memorial):
    response = await post_memorial(passingDate="1938-01-01", passingDatePrecision="year")

    assert response.status_code == 201


async def test_today_in_utc_plus_14_is_not_in_future(post_memorial, time_machine):
    time_machine.move_to(datetime(2025, 6, 1, 10, 30, tzinfo=UTC))

    assert (await post_memorial(passingDate="2025-06-02")).status_code == 201


async def test_oversized_body_is_refused(post_memorial):
    response = await post_memorial(obituary="a" * 2_000_000)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
