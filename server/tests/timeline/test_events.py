from uuid import uuid4

import pytest
from sqlalchemy import delete, select, update

from rosemary.memorials.models import MemberRole, Memorial
from rosemary.timeline import service
from rosemary.timeline.models import TimelineEvent

FIELDS = {"date": "1962-06-09", "title": "Married Samuel"}


@pytest.fixture
def timeline_url(public_memorial):
    return f"/memorials/{public_memorial.id}/timeline-events"


@pytest.fixture
def post_event(client, timeline_url, owner):
    async def post_event(headers=owner.headers, **fields):
        return await client.post(timeline_url, json=FIELDS | fields, headers=headers)

    return post_event


@pytest.fixture
async def event_url(public_memorial, create_timeline_event):
    event = await create_timeline_event(public_memorial, description="It rained.")
    return f"/timeline-events/{event.id}"


async def test_created_event_is_listed(client, timeline_url, post_event):
    event = (await post_event()).json()

    response = await client.get(timeline_url)

    assert response.json() == {"items": [event], "nextCursor": None}


async def test_date_is_truncated_to_its_precision(post_event):
    response = await post_event(datePrecision="year")

    assert response.json()["date"] == "1962-01-01"


@pytest.mark.parametrize("date", ["1850-01-01", "2999-01-01"])
async def test_date_outside_life_span_is_accepted(post_event, date):
    response = await post_event(date=date)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", "  ", "too_short"),
        ("title", "x" * 121, "too_long"),
        ("description", "x" * 2001, "too_long"),
        ("description", "a\x00b", "invalid_characters"),
        ("date", "1962-02-30", "invalid_value"),
    ],
)
async def test_invalid_field_is_named(post_event, field, value, expected_code):
    response = await post_event(**{field: value})

    assert response.json()["fieldErrors"] == {field: expected_code}


async def test_retry_creates_one_event(client, timeline_url, post_event, owner):
    for _ in range(2):
        await post_event(headers=owner.headers | {"Idempotency-Key": "first"})

    response = await client.get(timeline_url)

    assert len(response.json()["items"]) == 1


async def test_full_timeline_refuses_event(post_event, monkeypatch):
    monkeypatch.setattr(service, "MAX_EVENT_COUNT", 1)
    await post_event()

    error = (await post_event()).json()

    assert (error["code"], error["details"]) == ("timeline_full", {"limit": 1})


@pytest.mark.parametrize(
    ("role", "expected_status"), [(MemberRole.EDITOR, 201), (MemberRole.VIEWER, 403)]
)
async def test_creating_requires_edit_permission(
    post_event, public_memorial, create_member, role, expected_status
):
    member = await create_member(public_memorial, role)

    response = await post_event(headers=member.headers)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/move")])
async def test_non_member_cannot_change_event(client, event_url, user, method, suffix):
    response = await client.request(
        method, event_url + suffix, json={"afterId": None}, headers=user.headers
    )

    assert response.status_code == 403


async def test_private_timeline_is_refused(client, private_memorial):
    response = await client.get(f"/memorials/{private_memorial.id}/timeline-events")

    assert response.json()["code"] == "memorial_private"


async def test_description_can_be_cleared(client, event_url, owner):
    body = {"description": "", "previous": {"description": "It rained."}}

    response = await client.patch(event_url, json=body, headers=owner.headers)

    assert response.json()["description"] == ""


async def test_edit_of_field_changed_elsewhere_conflicts(client, event_url, owner):
    body = {"title": "Wedding day", "previous": {"title": "Married"}}

    response = await client.patch(event_url, json=body, headers=owner.headers)

    assert response.json()["fieldErrors"] == {"title": "edit_conflict"}


async def test_deleted_event_is_not_listed(client, timeline_url, event_url, owner):
    await client.delete(event_url, headers=owner.headers)

    response = await client.get(timeline_url)

    assert response.json()["items"] == []


async def test_unknown_event_is_not_found(client, owner):
    response = await client.delete(f"/timeline-events/{uuid4()}", headers=owner.headers)

    assert response.status_code == 404


async def test_events_are_purged_with_memorial(public_memorial, event_url, execute_statement):
    await execute_statement(delete(Memorial).where(Memorial.id == public_memorial.id))

    assert (await execute_statement(select(TimelineEvent.id))).all() == []


async def test_stored_invisible_title_can_be_replaced(client, event_url, owner, execute_statement):
    await execute_statement(update(TimelineEvent).values(title="\u200b"))

    body = {"title": "Married", "previous": {"title": "\u200b"}}
    response = await client.patch(event_url, json=body, headers=owner.headers)

    assert response.status_code == 200
