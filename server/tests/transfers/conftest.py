from datetime import timedelta

import pytest
import time_machine

from rosemary.core.database import get_current_time
from rosemary.transfers.tasks import advance_pending_claims


@pytest.fixture
def memorial_path(private_memorial):
    return f"/memorials/{private_memorial.id}"


@pytest.fixture
async def member(private_memorial, create_member):
    return await create_member(private_memorial)


@pytest.fixture
def create_offer(client, memorial_path, owner):
    async def create_offer(recipient, sender=owner):
        body = {"userId": str(recipient.id)}
        path = f"{memorial_path}/transfer-offer"
        return await client.put(path, json=body, headers=sender.headers)

    return create_offer


@pytest.fixture
async def recipient(member, create_offer):
    (await create_offer(member)).raise_for_status()
    return member


@pytest.fixture
def accept_offer(client, memorial_path):
    async def accept_offer(user):
        return await client.post(f"{memorial_path}/transfer-offer/accept", headers=user.headers)

    return accept_offer


@pytest.fixture
def nominate_successor(client, memorial_path, owner):
    async def nominate_successor(successor, sender=owner):
        body = {"userId": str(successor.id)}
        return await client.put(f"{memorial_path}/successor", json=body, headers=sender.headers)

    return nominate_successor


@pytest.fixture
async def successor(member, nominate_successor):
    (await nominate_successor(member)).raise_for_status()
    return member


@pytest.fixture
def start_claim(client, memorial_path):
    async def start_claim(user):
        return await client.post(f"{memorial_path}/claim", headers=user.headers)

    return start_claim


@pytest.fixture
async def claimant(successor, start_claim):
    (await start_claim(successor)).raise_for_status()
    return successor


@pytest.fixture
def get_ownership(client, memorial_path):
    async def get_ownership(user):
        return (await client.get(f"{memorial_path}/ownership", headers=user.headers)).json()

    return get_ownership


@pytest.fixture
def get_role(client, memorial_path):
    async def get_role(user):
        return (await client.get(memorial_path, headers=user.headers)).json()["role"]

    return get_role


@pytest.fixture
def list_transfers(client):
    async def list_transfers(user):
        return (await client.get("/transfers", headers=user.headers)).json()["items"]

    return list_transfers


@pytest.fixture
def advance_claims(context):
    """Return a function that runs the periodic job after the given time has passed."""

    async def advance_claims(**elapsed_time):
        with time_machine.travel(get_current_time() + timedelta(**elapsed_time)):
            await advance_pending_claims(context)

    return advance_claims


@pytest.fixture
async def successor_invite(private_memorial, user, create_accepted_invite, nominate_successor):
    """Nominate `user`, and return their accepted invite."""
    invite = await create_accepted_invite(private_memorial, user)
    (await nominate_successor(user)).raise_for_status()
    return invite
