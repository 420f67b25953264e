import pytest
from bs4 import BeautifulSoup

PAGE_PATHS = ["/privacy", "/terms"]


async def test_operator_details_need_no_account(client, settings):
    response = await client.get("/operator")

    assert response.json() == {
        "name": settings.operator_name,
        "address": settings.operator_address,
        "supportEmail": settings.support_email,
    }


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_gives_the_operators_details(client, settings, path):
    page = BeautifulSoup((await client.get(path)).text, "html.parser")

    assert page.address.text.splitlines() == [
        settings.operator_name,
        settings.operator_address,
        settings.support_email,
    ]


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_linked_pages_exist(client, path):
    page = BeautifulSoup((await client.get(path)).text, "html.parser")

    responses = [await client.get(link["href"]) for link in page.select("main a[href^='/']")]

    assert {response.status_code for response in responses} == {200}
