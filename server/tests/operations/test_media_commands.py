from unittest.mock import Mock

import pytest
import pyvips
from sqlalchemy import delete

from rosemary.media import images
from rosemary.media.models import MediaItem
from rosemary.media.paths import get_item_directory
from tests.media.samples import PHOTO, create_marked_image, encode_image


@pytest.fixture
async def photo_directory(process_file, list_stored_files):
    await process_file(PHOTO)
    return list_stored_files()[0].parent


async def test_intact_items_pass_verification(public_memorial, create_media_item, run_command):
    for kind in ("photo", "video", "audio"):
        await create_media_item(public_memorial, kind)
    await create_media_item(public_memorial, status="uploading")

    result = await run_command("verify-media")

    assert (result.exit_code, result.output) == (0, "All 4 media items are intact.\n")


async def test_verification_reports_a_changed_original(photo_directory, run_command):
    (photo_directory / "original.jpg").write_bytes(PHOTO[:-1] + b"\0")

    result = await run_command("verify-media")

    assert result.exit_code == 1
    assert f"{photo_directory}: the original does not match its checksum" in result.output


@pytest.mark.parametrize("file_name", ["original.jpg", "small.webp"])
async def test_verification_reports_a_missing_file(photo_directory, run_command, file_name):
    (photo_directory / file_name).unlink()

    result = await run_command("verify-media")

    assert result.exit_code == 1
    assert str(photo_directory) in result.output


@pytest.mark.parametrize("options", [[], ["--missing"]])
async def test_lost_rendition_is_regenerated(photo_directory, run_command, options):
    path = photo_directory / "small.webp"
    expected_content = path.read_bytes()
    path.unlink()

    await run_command("regenerate-renditions", *options)

    assert path.read_bytes() == expected_content


async def test_changed_original_does_not_replace_renditions(photo_directory, run_command):
    expected_content = (photo_directory / "large.webp").read_bytes()
    (photo_directory / "original.jpg").write_bytes(encode_image(create_marked_image((8, 8))))

    result = await run_command("regenerate-renditions")

    assert result.exit_code == 1
    assert (photo_directory / "large.webp").read_bytes() == expected_content


async def test_item_that_a_faulty_decoder_failed_is_recovered(
    client, process_file, run_command, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(images, "decode_large_image", Mock(side_effect=pyvips.Error("no memory")))
        item = await process_file(PHOTO)

    await run_command("regenerate-renditions", "--failed")

    assert (await client.get(f"/media/{item['id']}/large.webp")).status_code == 200


async def test_only_files_without_an_item_or_a_pending_deletion_are_orphans(
    client, settings, owner, public_memorial, create_media_items, execute_statement, run_command
):
    orphan_item, deleted_item, _kept_item = await create_media_items(public_memorial, 3)
    await execute_statement(delete(MediaItem).filter_by(id=orphan_item.id))
    await client.delete(f"/media/{deleted_item.id}", headers=owner.headers)

    result = await run_command("list-orphan-files")

    assert result.output == f"{get_item_directory(settings, orphan_item)}\n"
