from datetime import timedelta

import pytest

from rosemary.core.database import get_current_time


async def test_logout_revokes_token(client, user):
    await client.post("/auth/logout", headers=user.headers)

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401


async def test_unused_token_expires(client, user, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=181))

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401


@pytest.mark.parametrize("path", ["/me", "/memorials/{}"])
async def test_token_lifetime_renews_with_use(client, user, public_memorial, time_machine, path):
    time_machine.move_to(get_current_time() + timedelta(days=100))
    await client.get(path.format(public_memorial.id), headers=user.headers)
    time_machine.shift(timedelta(days=100))

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 200


@pytest.mark.parametrize("authorization", ["Bearer forged", "Bearer", "Basic YTpi"])
async def test_invalid_token_is_not_treated_as_anonymous(client, public_memorial, authorization):
    response = await client.get(
        f"/memorials/{public_memorial.id}", headers={"Authorization": authorization}
    )

    assert response.status_code == 401
