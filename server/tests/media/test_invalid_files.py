import pytest

from tests.media.samples import CORRUPT_PHOTO, VIDEO_INPUT, encode_media


async def test_empty_file_is_refused(assert_upload_refused):
    await assert_upload_refused(b"", "media_empty")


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
async def test_non_media_file_is_refused(assert_upload_refused, content):
    await assert_upload_refused(content, "media_unsupported")


async def test_photo_with_corrupt_pixels_fails_in_the_worker(process_file):
    assert (await process_file(CORRUPT_PHOTO))["failureCode"] == "media_damaged"


async def test_video_with_corrupt_frames_fails_in_the_worker(process_file):
    content = encode_media("mp4", f"{VIDEO_INPUT} -movflags +faststart")
    header = content[: content.index(b"mdat") + 4]

    item = await process_file(header.ljust(len(content), b"\0"))

    assert item["failureCode"] == "media_damaged"
