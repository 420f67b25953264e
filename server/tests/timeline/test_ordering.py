import asyncio

import pytest


class TimelineClient:
    """Edits one timeline as its owner, and identifies events by year."""

    def __init__(self, client, memorial, owner):
        client.headers.update(owner.headers)
        self.client = client
        self.url = f"/memorials/{memorial.id}/timeline-events"
        self.id_by_year = {None: None}

    async def add_years(self, *years):
        for year in years:
            body = {"date": f"{year}-06-01", "title": "Event"}
            self.id_by_year[year] = (await self.client.post(self.url, json=body)).json()["id"]

    async def move_year(self, year, after_year):
        url = f"/timeline-events/{self.id_by_year[year]}/move"
        return await self.client.post(url, json={"afterId": self.id_by_year[after_year]})

    async def change_year(self, year, new_year):
        url = f"/timeline-events/{self.id_by_year[year]}"
        await self.client.patch(url, json={"date": f"{new_year}-06-01"})

    async def list_years(self):
        response = await self.client.get(self.url)
        return [int(event["date"][:4]) for event in response.json()["items"]]


@pytest.fixture
async def timeline(client, public_memorial, owner):
    timeline = TimelineClient(client, public_memorial, owner)
    await timeline.add_years(1950, 1960, 1970, 1980)
    return timeline


async def test_events_are_inserted_by_date(timeline):
    await timeline.add_years(1990, 1940, 1965)

    assert await timeline.list_years() == [1940, 1950, 1960, 1965, 1970, 1980, 1990]


async def test_event_follows_others_of_same_date(timeline, public_memorial, create_timeline_event):
    event = await create_timeline_event(public_memorial, date="1950-01-01", date_precision="year")

    assert event.sort_order == 1


async def test_event_moves_after_another(timeline):
    await timeline.move_year(1950, after_year=1970)

    assert await timeline.list_years() == [1960, 1970, 1950, 1980]


async def test_insertion_keeps_manual_order(timeline):
    await timeline.move_year(1980, after_year=None)

    await timeline.add_years(1965)

    assert await timeline.list_years() == [1980, 1950, 1960, 1965, 1970]


async def test_date_edit_keeps_date_order(timeline):
    await timeline.change_year(1950, 1975)

    assert await timeline.list_years() == [1960, 1970, 1975, 1980]


async def test_date_edit_keeps_manual_order(timeline):
    await timeline.move_year(1980, after_year=None)

    await timeline.change_year(1950, 1975)

    assert await timeline.list_years() == [1980, 1975, 1960, 1970]


async def test_move_after_event_of_other_memorial_is_refused(
    timeline, private_memorial, create_timeline_event
):
    timeline.id_by_year[1962] = str((await create_timeline_event(private_memorial)).id)

    response = await timeline.move_year(1950, after_year=1962)

    assert response.json()["fieldErrors"] == {"afterId": "not_found"}


async def test_concurrent_insertions_end_in_date_order(timeline):
    await asyncio.gather(*(timeline.add_years(year) for year in (1953, 1951, 1952)))

    assert await timeline.list_years() == [1950, 1951, 1952, 1953, 1960, 1970, 1980]
