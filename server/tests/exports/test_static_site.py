import asyncio
import re
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest
from click.testing import CliRunner
from httpx import AsyncClient

from rosemary.cli import cli
from rosemary.core.database import get_current_time
from rosemary.exports import commands
from rosemary.media.paths import Rendition, get_rendition_path


@pytest.fixture
def export_site(app, settings, tmp_path, monkeypatch):
    """Return a function that runs the command with `tmp_path` as its output directory."""
    monkeypatch.setattr(commands, "ProductionSettings", lambda: settings)
    return lambda: asyncio.to_thread(CliRunner().invoke, cli, ["export-static-site", str(tmp_path)])


@pytest.fixture
async def file_client(tmp_path):
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever).start()
        origin = f"http://127.0.0.1:{server.server_port}"
        async with AsyncClient(base_url=origin, follow_redirects=True) as client:
            yield client
        server.shutdown()


def read_files(directory):
    return {path: path.read_bytes() for path in directory.rglob("*") if path.is_file()}


async def test_plain_file_server_serves_a_plaques_path(
    public_memorial, create_media_item, export_site, file_client
):
    for kind in ("photo", "video", "audio"):
        await create_media_item(public_memorial, kind)
    await export_site()

    page = await file_client.get(f"/m/{public_memorial.qr_slug}")

    urls = set(re.findall(r"[^\s'\"(]+\.(?:webp|mp4|m4a|woff2)", page.text))
    assert "Ada Quill" in page.text
    assert {(await file_client.get(page.url.join(url))).status_code for url in urls} == {200}


@pytest.mark.parametrize(
    "columns",
    [
        {"visibility": "private"},
        {"visibility": "public", "deleted_at": get_current_time()},
        {"visibility": "public", "taken_down_at": get_current_time()},
    ],
)
async def test_unavailable_memorial_is_left_out(
    create_memorial, create_media_item, export_site, tmp_path, columns
):
    await create_media_item(await create_memorial(**columns))

    await export_site()

    top_names = {path.relative_to(tmp_path).parts[0] for path in read_files(tmp_path)}
    assert top_names == {"index.html", "404.html", "privacy", "terms", "static"}


async def test_originals_and_pending_comments_are_left_out(
    public_memorial, create_media_item, create_comment, export_site, tmp_path
):
    await create_media_item(public_memorial)
    await create_comment(public_memorial, status="pending", text="Unpublished words")

    await export_site()

    content = b"".join(read_files(tmp_path).values())
    assert b"Ada Quill" in content
    assert b"original of" not in content
    assert b"Unpublished words" not in content


async def test_comment_of_a_closed_account_is_left_out(
    public_memorial, user, create_comment, close_account, export_site, tmp_path
):
    await create_comment(public_memorial, text="Published words")
    await create_comment(public_memorial, author_id=user.id, text="Withdrawn words")
    await close_account(user)

    await export_site()

    content = b"".join(read_files(tmp_path).values())
    assert b"Published words" in content
    assert b"Withdrawn words" not in content


async def test_directory_with_files_is_refused(export_site, tmp_path):
    (tmp_path / "notes.txt").write_bytes(b"keep")

    result = await export_site()

    assert "is not empty" in result.output
    assert list(read_files(tmp_path).values()) == [b"keep"]


async def test_lost_rendition_is_reported_after_the_rest_is_written(
    settings, public_memorial, create_media_item, export_site, tmp_path
):
    item = await create_media_item(public_memorial)
    missing_path = get_rendition_path(settings, item, Rendition.SMALL)
    missing_path.unlink()

    result = await export_site()

    assert result.exit_code == 1
    assert str(missing_path) in result.output
    assert tmp_path / "media" / str(item.id) / "large.webp" in read_files(tmp_path)
