import struct
import zlib

import pytest
from PIL import Image

from rosemary.media.limits import MEGABYTE
from tests.media.samples import (
    CORRUPT_PHOTO,
    PHOTO,
    VIDEO_INPUT,
    encode_amr,
    encode_image,
    encode_media,
)

NOISE_INPUT = "-f lavfi -i anoisesrc=duration=4"


@pytest.fixture
def get_failure_code(client, owner, public_memorial, upload_file, run_due_jobs):
    """Return a function that gives the error code of `content`, from the API or the worker.

    It deletes a failed item, as the app's user would.
    """

    async def get_failure_code(content):
        body = (await upload_file(public_memorial, content, name="photo.jpg")).json()
        if "code" in body:
            return body["code"]
        await run_due_jobs()
        response = await client.get(f"/media/{body['id']}", headers=owner.headers)
        await client.delete(f"/media/{body['id']}", headers=owner.headers)
        await run_due_jobs()
        return response.json()["failureCode"]

    return get_failure_code


async def test_empty_file_is_refused(get_failure_code, list_stored_files):
    assert await get_failure_code(b"") == "media_empty"
    assert list_stored_files() == []


@pytest.mark.parametrize(
    "content",
    [
        b"The order of service",
        "The order of service".encode("utf-16"),
        b"%PDF-1.7\n",
        b'<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        b"#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nclip.mp4\n#EXT-X-ENDLIST\n",
        b"ffconcat version 1.0\nfile clip.mp4\n",
    ],
)
async def test_non_media_file_is_refused(get_failure_code, list_stored_files, content):
    assert await get_failure_code(content) == "media_unsupported"
    assert list_stored_files() == []


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "AVIF", "GIF", "TIFF"])
async def test_truncated_photo_is_damaged(get_failure_code, list_stored_files, image_format):
    content = encode_image(Image.effect_noise((200, 200), 60).convert("RGB"), image_format)

    assert await get_failure_code(content[: len(content) // 2]) == "media_damaged"
    assert list_stored_files() == []


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "GIF", "WEBP"])
async def test_truncated_photo_is_never_stored(
    public_memorial, upload_file, list_stored_files, image_format
):
    content = encode_image(Image.radial_gradient("L"), image_format)

    response = await upload_file(public_memorial, content[: len(content) // 2])

    assert response.status_code == 422
    assert list_stored_files() == []


async def test_embedded_thumbnail_does_not_hide_truncation(public_memorial, upload_file):
    content = encode_image(Image.radial_gradient("L"), comment=PHOTO)

    assert (await upload_file(public_memorial, content[:-200])).status_code == 422


@pytest.mark.parametrize(
    "content",
    [
        PHOTO + bytes(100_000),
        PHOTO[:-2] + bytes(100) + b"SEFT",
        encode_image(Image.radial_gradient("L"), "GIF") + bytes(100_000),
    ],
    ids=["motion_photo", "samsung_panorama", "padded_gif"],
)
async def test_photo_with_appended_data_is_accepted(public_memorial, upload_file, content):
    assert (await upload_file(public_memorial, content)).status_code == 201


async def test_photo_with_corrupt_pixels_is_damaged(process_file):
    assert (await process_file(CORRUPT_PHOTO))["failureCode"] == "media_damaged"


@pytest.mark.parametrize(
    ("extension", "arguments"),
    [
        ("mp4", VIDEO_INPUT),
        ("mp4", f"{VIDEO_INPUT} -movflags +faststart"),
        ("webm", f"{VIDEO_INPUT} -c:v libvpx"),
        ("m4a", NOISE_INPUT),
        ("mp3", NOISE_INPUT),
        ("mp3", f"{NOISE_INPUT} -write_xing 0"),
        ("mp3", f"{NOISE_INPUT} -write_xing 0 -ar 22050"),
        ("wav", NOISE_INPUT),
        ("flac", NOISE_INPUT),
        ("opus", NOISE_INPUT),
    ],
)
async def test_truncated_video_or_audio_is_damaged(
    get_failure_code, list_stored_files, extension, arguments
):
    content = encode_media(extension, arguments)

    assert await get_failure_code(content[: len(content) // 2]) == "media_damaged"
    assert list_stored_files() == []


async def test_truncated_amr_is_damaged(get_failure_code, list_stored_files):
    assert await get_failure_code(encode_amr(2)[:-5]) == "media_damaged"
    assert list_stored_files() == []


async def test_truncated_mp3_with_leading_padding_is_damaged(get_failure_code):
    content = encode_media("mp3", f"{NOISE_INPUT} -write_xing 0 -id3v2_version 0")

    assert await get_failure_code(bytes(10) + content[:-50]) == "media_damaged"


@pytest.mark.parametrize("sample_rate", [8000, 22050, 44100])
async def test_mp3_without_a_stated_length_is_accepted(process_file, sample_rate):
    content = encode_media("mp3", f"{NOISE_INPUT} -write_xing 0 -ar {sample_rate}")

    assert (await process_file(content))["status"] == "ready"


async def test_tagged_mp3_with_a_short_last_frame_is_accepted(process_file):
    content = encode_media("mp3", f"{NOISE_INPUT} -write_xing 0")[:-150] + b"TAG".ljust(128)

    assert (await process_file(content))["status"] == "ready"


async def test_recording_that_a_crash_interrupted_is_accepted(process_file):
    content = encode_media("aac", NOISE_INPUT)

    item = await process_file(content[: len(content) // 2])

    assert (item["status"], item["durationSec"]) == ("ready", 2)


async def test_video_with_corrupt_frames_is_damaged(get_failure_code, list_stored_files):
    content = encode_media("mp4", f"{VIDEO_INPUT} -movflags +faststart")
    header = content[: content.index(b"mdat") + 4]

    assert await get_failure_code(header.ljust(len(content), b"\0")) == "media_damaged"
    assert list_stored_files() == []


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
