import asyncio
import hashlib
import io
import json
import os
import re
from pathlib import Path
from zipfile import ZipFile

import pytest
import zxingcpp
from PIL import Image

from rosemary.exports import archive
from rosemary.exports.document import ExportDocument
from rosemary.media.paths import get_original_path
from rosemary.memorials.models import MemberRole

FORMAT_DOCUMENTATION_PATH = Path(__file__).parents[3] / "docs" / "export-format.md"


@pytest.fixture
def download_archive(client, private_memorial, owner):
    async def download_archive():
        path = f"/memorials/{private_memorial.id}/export"
        response = await client.get(path, headers=owner.headers)
        return ZipFile(io.BytesIO(response.raise_for_status().content))

    return download_archive


def read_document(zip_file):
    return json.loads(zip_file.read("memorial.json"))


def write_sparse_file(path, chunks):
    zero_chunk = bytes(archive.CHUNK_BYTES)
    with path.open("wb") as file:
        for chunk in chunks:
            if chunk == zero_chunk:
                file.seek(len(chunk), os.SEEK_CUR)
            else:
                file.write(chunk)


async def test_every_original_is_included_with_its_checksum(
    private_memorial, create_media_item, download_archive
):
    items = [
        await create_media_item(private_memorial, is_profile_photo=True),
        await create_media_item(private_memorial, "photo"),
        await create_media_item(private_memorial, "audio"),
        await create_media_item(private_memorial, "video", "uploading"),
        await create_media_item(private_memorial, "photo", "failed"),
    ]

    zip_file = await download_archive()

    lines = [line.split() for line in zip_file.read("checksums.txt").decode().splitlines()]
    expected_checksums = [item.checksum for item in items]
    assert [checksum for checksum, _ in lines] == expected_checksums
    assert [
        hashlib.sha256(zip_file.read(path)).hexdigest() for _, path in lines
    ] == expected_checksums


async def test_page_and_document_hold_all_text(
    client, private_memorial, owner, create_comment, create_media_item, download_archive
):
    path = f"/memorials/{private_memorial.id}"
    await client.patch(
        path, json={"bio": "A gardener", "obituary": "Née Hale"}, headers=owner.headers
    )
    event = {"date": "1962-06-09", "title": "Married Samuel", "description": "It rained"}
    await client.post(f"{path}/timeline-events", json=event, headers=owner.headers)
    await create_comment(private_memorial, text="She taught me")
    await create_media_item(private_memorial, caption="At the harbour")

    zip_file = await download_archive()

    expected_texts = [
        "A gardener",
        "Née Hale",
        "Married Samuel",
        "It rained",
        "She taught me",
        "At the harbour",
    ]
    for file_name in ("index.html", "memorial.json"):
        content = zip_file.read(file_name).decode()
        assert [text for text in expected_texts if text not in content] == []


@pytest.mark.parametrize("status", ["pending", "rejected"])
async def test_unpublished_comment_is_left_out(
    private_memorial, create_comment, download_archive, status
):
    await create_comment(private_memorial, status=status, text="Unpublished words")

    zip_file = await download_archive()

    assert not any(b"Unpublished words" in zip_file.read(name) for name in zip_file.namelist())


async def test_page_refers_only_to_files_in_the_archive(
    private_memorial, create_media_item, download_archive
):
    await create_media_item(private_memorial, is_profile_photo=True)
    for kind in ("photo", "video", "audio"):
        await create_media_item(private_memorial, kind)

    zip_file = await download_archive()

    html = zip_file.read("index.html").decode()
    urls = set(re.findall(r"[^\s'\"(]+\.(?:webp|mp4|m4a|woff2|svg)[^\s'\",)#]*", html))
    assert {Path(url).suffix for url in urls} == {".webp", ".mp4", ".m4a", ".woff2", ".svg"}
    assert urls <= set(zip_file.namelist())


async def test_qr_code_opens_the_memorial(settings, private_memorial, download_archive):
    zip_file = await download_archive()

    barcode = zxingcpp.read_barcode(Image.open(zip_file.open("qr-code.png")).convert("L"))

    assert barcode.text == f"{settings.app_origin}/m/{private_memorial.qr_slug}"


@pytest.mark.parametrize(
    ("original_name", "expected_name"),
    [
        ("Søren’s 80th: the cake?.JPEG", "001-Soren-s-80th-the-cake.jpg"),
        ("../../garden.jpg", "001-garden.jpg"),
        ("C:\\Photos\\CON.jpg", "001-CON.jpg"),
        ("", "001.jpg"),
        ("a" * 300 + ".jpg", "001-" + "a" * 56 + ".jpg"),
    ],
)
async def test_file_name_is_safe_on_every_system(
    private_memorial, create_media_item, download_archive, original_name, expected_name
):
    await create_media_item(private_memorial, original_name=original_name)

    [item] = read_document(await download_archive())["mediaItems"]

    assert item["originalPath"] == f"originals/photos/{expected_name}"
    assert item["originalName"] == original_name


async def test_names_that_differ_only_in_case_do_not_collide(
    private_memorial, create_media_item, download_archive
):
    for original_name in ("ada.jpg", "ADA.jpg"):
        await create_media_item(private_memorial, original_name=original_name)

    names = (await download_archive()).namelist()

    assert len({name.lower() for name in names if name.startswith("originals/")}) == 2


async def test_lost_file_is_named_and_the_rest_is_exported(
    settings, private_memorial, create_media_item, download_archive
):
    get_original_path(settings, await create_media_item(private_memorial)).unlink()

    zip_file = await download_archive()

    assert read_document(zip_file)["missingPaths"] == ["originals/photos/001-photo.jpg"]
    assert b"001-photo.jpg" in zip_file.read("README.txt")


async def test_no_connection_is_held_while_streaming(
    context, private_memorial, create_media_item, download_archive, monkeypatch
):
    await create_media_item(private_memorial)
    connection_counts = set()

    def read_chunks(path):
        connection_counts.add(context.engine.pool.checkedout())
        yield path.read_bytes()

    monkeypatch.setattr(archive, "read_chunks", read_chunks)
    await download_archive()

    assert connection_counts == {0}


async def test_archive_beyond_4_gb_is_readable(
    context, private_memorial, owner, create_media_item, tmp_path
):
    item = await create_media_item(private_memorial, "video")
    os.truncate(get_original_path(context.settings, item), 2**32 + 1)
    stream = (await archive.load_archive(context, private_memorial.id, owner.id)).stream
    announced_size, zip_path = len(stream), tmp_path / "export.zip"

    await asyncio.to_thread(write_sparse_file, zip_path, stream)

    assert zip_path.stat().st_size == announced_size
    with ZipFile(zip_path) as zip_file:
        [exported_item] = read_document(zip_file)["mediaItems"]
        assert zip_file.getinfo(exported_item["originalPath"]).file_size == 2**32 + 1


@pytest.mark.parametrize(("method", "path"), [("GET", "export"), ("POST", "export-links")])
async def test_editor_cannot_export(client, public_memorial, create_member, method, path):
    editor = await create_member(public_memorial, MemberRole.EDITOR)

    response = await client.request(
        method, f"/memorials/{public_memorial.id}/{path}", json={}, headers=editor.headers
    )

    assert response.json()["code"] == "forbidden"


def test_every_json_field_is_documented():
    schema = ExportDocument.model_json_schema()
    models = [schema, *schema["$defs"].values()]
    field_names = {name for model in models for name in model.get("properties", {})}

    documented_names = set(re.findall(r"`(\w+)`", FORMAT_DOCUMENTATION_PATH.read_text()))

    assert field_names - documented_names == set()
