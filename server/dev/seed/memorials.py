"""Memorials of fictional people."""

import tomllib
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.memorials.models import Memorial
from rosemary.memorials.schemas import MemorialCreate
from rosemary.memorials.service import create_memorial

FIELDS_BY_KEY = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


async def seed_memorials(session: AsyncSession, users: dict[str, User]) -> dict[str, Memorial]:
    return {
        key: await create_memorial(
            session, uuid4(), users[fields["owner"]].id, MemorialCreate.model_validate(fields)
        )
        for key, fields in FIELDS_BY_KEY.items()
    }
