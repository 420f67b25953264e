import re

import pytest


@pytest.mark.parametrize("code", [" abcde-12o45 ", "https://rosemary.example/m/ABCDE12045?from=x"])
async def test_typed_code_redirects_to_memorial(client, code):
    response = await client.get("/", params={"code": code})

    assert response.headers["Location"] == "/m/ABCDE12045"


async def test_malformed_code_stays_in_form(client):
    response = await client.get("/", params={"code": "ABC"})

    assert 'value="ABC"' in response.text


async def test_home_page_links_to_store(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "app_store_url", "https://store.example/rosemary")

    response = await client.get("/")

    assert 'href="https://store.example/rosemary"' in response.text


async def test_static_files_of_layout_are_immutable(client):
    urls = re.findall(r'/static/[^")]+', (await client.get("/")).text)

    cache_policies = {(await client.get(url)).headers.get("Cache-Control") for url in urls}

    assert cache_policies == {"public, max-age=31536000, immutable"}


async def test_unknown_static_file_is_not_found(client):
    response = await client.get("/static/pages.py")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("path", "expected_type"), [("/favicon.ico", "image/png"), ("/robots.txt", "text/plain")]
)
async def test_conventional_file_is_served(client, path, expected_type):
    response = await client.get(path)

    assert response.headers["Content-Type"].startswith(expected_type)


async def test_apple_association_covers_memorials_and_invites(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "TEAM123456")

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {
            "appIDs": [f"TEAM123456.{settings.app_identifier}"],
            "components": [{"/": "/m/*"}, {"/": "/i/*"}],
        }
    ]


async def test_android_statement_lists_fingerprints(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", ["AB:CD"])

    response = await client.get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": settings.app_identifier,
        "sha256_cert_fingerprints": ["AB:CD"],
    }


async def test_android_statement_is_absent_without_fingerprints(client):
    response = await client.get("/.well-known/assetlinks.json")

    assert response.json() == []
