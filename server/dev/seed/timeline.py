"""Timelines of the seeded memorials."""

import tomllib
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.memorials.models import Memorial
from rosemary.timeline.schemas import TimelineEventCreate
from rosemary.timeline.service import create_event

EVENTS_BY_KEY = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


async def seed_timelines(session: AsyncSession, memorials: dict[str, Memorial]) -> None:
    for key, events in EVENTS_BY_KEY.items():
        for fields in events:
            request = TimelineEventCreate.model_validate(fields)
            await create_event(session, memorials[key].id, uuid4(), request)
