import pytest

from rosemary.accounts.limits import AUTH_REQUESTS_PER_IP

BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8"}


@pytest.mark.parametrize("path", ["/mm/7K2M9QX4TB", "/claims/truncated-id/signature"])
async def test_browser_gets_a_page_for_a_malformed_link(client, path):
    response = await client.get(path, headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "We can’t find this page" in response.text


async def test_api_client_gets_json_for_an_unknown_path(client):
    assert (await client.get("/mm/7K2M9QX4TB")).json()["code"] == "not_found"


async def test_browser_gets_a_page_beyond_a_rate_limit(client, context, build_ip_counter_key):
    limit = AUTH_REQUESTS_PER_IP
    await context.redis.set(build_ip_counter_key(limit), limit.max_count)

    response = await client.post("/delete-account", headers=BROWSER_HEADERS)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")
    assert "Please try again later" in response.text
