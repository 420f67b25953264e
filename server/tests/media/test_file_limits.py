import struct
import zlib

import pytest
from PIL import Image

from rosemary.media.limits import MEGABYTE
from tests.media.samples import PHOTO, encode_amr, encode_image, encode_media


async def test_long_video_is_refused_with_duration_and_limit(public_memorial, upload_file):
    content = encode_media("mp4", "-f lavfi -i color=size=16x16:rate=1:duration=301")

    error = (await upload_file(public_memorial, content)).json()

    assert error["code"] == "media_too_long"
    assert error["details"] == {"kind": "video", "durationSec": 301, "limitSec": 300}


@pytest.mark.parametrize(("duration_sec", "expected_status"), [(900, 201), (901, 422)])
async def test_audio_limit_is_15_minutes(
    public_memorial, upload_file, duration_sec, expected_status
):
    response = await upload_file(public_memorial, encode_amr(duration_sec))

    assert response.status_code == expected_status


async def test_photo_at_the_size_limit_is_accepted(public_memorial, upload_file):
    response = await upload_file(public_memorial, PHOTO.ljust(25 * MEGABYTE), kind="photo")

    assert response.status_code == 201


async def test_size_limit_follows_the_content(public_memorial, upload_file, list_stored_files):
    response = await upload_file(public_memorial, PHOTO.ljust(25 * MEGABYTE + 1), kind="video")

    assert response.status_code == 413
    assert response.json()["details"] == {"limitBytes": 25 * MEGABYTE}
    assert list_stored_files() == []


async def test_photo_with_too_many_pixels_is_refused(public_memorial, upload_file):
    png = encode_image(Image.new("1", (1, 1)), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", 20_000, 20_000) + png[24:29]
    content = png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]

    error = (await upload_file(public_memorial, content)).json()

    assert error["code"] == "media_too_many_pixels"
    assert error["details"] == {"megapixels": 400, "limitMegapixels": 250}
