import pytest

from tests.media.samples import VIDEO_INPUT, encode_amr, encode_media

NOISE_INPUT = "-f lavfi -i anoisesrc=duration=4:seed=1"
# Silence at 64 kbit/s and 48 kHz. Its side information ends at byte 36.
MP3_FRAME = b"\xff\xfb\x54\x00".ljust(192, b"\0")
MP3_FRAME_COUNT = 500
LENGTH_HEADER_BY_NAME = {
    "Xing": b"Xing\0\0\0\x01" + MP3_FRAME_COUNT.to_bytes(4),
    "Info": b"Info\0\0\0\x01" + MP3_FRAME_COUNT.to_bytes(4),
    "VBRI": b"VBRI\0\x01" + bytes(8) + MP3_FRAME_COUNT.to_bytes(4),
}


def encode_mp3(header_name, frame_count):
    first_frame = (MP3_FRAME[:36] + LENGTH_HEADER_BY_NAME[header_name]).ljust(len(MP3_FRAME), b"\0")
    return first_frame + MP3_FRAME * frame_count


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
async def test_half_of_a_recording_is_refused(assert_upload_refused, extension, arguments):
    content = encode_media(extension, arguments)

    await assert_upload_refused(content[: len(content) // 2], "media_damaged")


@pytest.mark.parametrize(
    ("extension", "arguments"),
    [
        ("flac", "-f lavfi -i anoisesrc=duration=60:sample_rate=8000"),
        ("webm", "-f lavfi -i testsrc2=size=64x48:rate=5:duration=60 -c:v libvpx"),
    ],
)
async def test_recording_without_its_last_seconds_is_refused(
    assert_upload_refused, extension, arguments
):
    content = encode_media(extension, arguments)

    await assert_upload_refused(content[: len(content) * 97 // 100], "media_damaged")


async def test_amr_that_ends_inside_a_frame_is_refused(assert_upload_refused):
    await assert_upload_refused(encode_amr(2)[:-5], "media_damaged")


@pytest.mark.parametrize("last_frame_size", [1, 3, 100])
async def test_mp3_that_ends_inside_a_frame_is_refused(assert_upload_refused, last_frame_size):
    await assert_upload_refused(MP3_FRAME * 100 + MP3_FRAME[:last_frame_size], "media_damaged")


async def test_leading_padding_does_not_hide_mp3_truncation(assert_upload_refused):
    await assert_upload_refused(bytes(10) + (MP3_FRAME * 100)[:-50], "media_damaged")


@pytest.mark.parametrize("header_name", LENGTH_HEADER_BY_NAME)
async def test_mp3_with_fewer_frames_than_declared_is_refused(assert_upload_refused, header_name):
    await assert_upload_refused(encode_mp3(header_name, MP3_FRAME_COUNT - 2), "media_damaged")


@pytest.mark.parametrize("header_name", LENGTH_HEADER_BY_NAME)
async def test_declared_frame_count_may_include_the_header_frame(process_file, header_name):
    item = await process_file(encode_mp3(header_name, MP3_FRAME_COUNT - 1))

    assert item["status"] == "ready"


@pytest.mark.parametrize("sample_rate", [8000, 22050, 44100])
async def test_mp3_without_a_declared_length_is_accepted(process_file, sample_rate):
    content = encode_media("mp3", f"{NOISE_INPUT} -write_xing 0 -ar {sample_rate}")

    assert (await process_file(content))["status"] == "ready"


async def test_tagged_mp3_with_a_short_last_frame_is_accepted(process_file):
    content = (MP3_FRAME * 100)[:-150] + b"TAG".ljust(128)

    assert (await process_file(content))["status"] == "ready"


@pytest.mark.parametrize("last_frame_size", [0, 1, 7, 100])
async def test_interrupted_aac_recording_is_accepted(process_file, last_frame_size):
    content = encode_media("aac", NOISE_INPUT)
    # The first three bytes of every frame's header are the same.
    frame_offset = content.index(content[:3], len(content) // 2)

    item = await process_file(content[: frame_offset + last_frame_size])

    assert (item["status"], item["durationSec"]) == ("ready", 2)
