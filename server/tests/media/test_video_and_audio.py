import struct

import pytest

from rosemary.core.jobs import JobQueue
from tests.media.samples import (
    AUDIO_INPUT,
    PHOTO,
    VIDEO_INPUT,
    download_image,
    encode_amr,
    encode_media,
    encode_video,
    probe_media,
)

HEVC = "-c:v libx265 -preset ultrafast -x265-params log-level=none"


def rotate_video(content):
    """Set the display matrix of the first track to 90 degrees, as a phone held upright does."""
    matrix = struct.pack(">9i", 0, 1 << 16, 0, -1 << 16, 0, 0, 0, 0, 1 << 30)
    offset = content.rindex(b"tkhd") + 44
    return content[:offset] + matrix + content[offset + len(matrix) :]


@pytest.fixture
def transcode_upload(client, process_file):
    """Return a function that gives the item of `content` and the bytes of its main rendition."""

    async def transcode_upload(content):
        item = await process_file(content)
        assert item["status"] == "ready"
        return item, (await client.get(item["url"])).content

    return transcode_upload


@pytest.mark.parametrize(
    ("extension", "options"),
    [
        ("mp4", "-c:v libx264"),
        ("mov", HEVC),
        ("mov", "-c:v mjpeg -c:a pcm_s16le"),
        ("3gp", "-c:v h263 -c:a aac"),
        ("webm", "-c:v libvpx -c:a libopus -live 1"),
    ],
)
async def test_video_becomes_h264_and_aac(transcode_upload, extension, options):
    item, content = await transcode_upload(
        encode_media(extension, f"{VIDEO_INPUT} {AUDIO_INPUT} {options}")
    )

    video, audio = probe_media(content)["streams"]
    assert (item["kind"], item["durationSec"]) == ("video", 2)
    assert (video["codec_name"], video["pix_fmt"], audio["codec_name"]) == (
        "h264",
        "yuv420p",
        "aac",
    )


async def test_video_index_precedes_its_data(transcode_upload):
    _, content = await transcode_upload(encode_video())

    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.parametrize("options", ["-c:v libx264", HEVC])
async def test_video_has_no_location(transcode_upload, options):
    source = encode_media("mp4", f"{VIDEO_INPUT} {options} -metadata location=+51.5000-000.1000/")

    _, content = await transcode_upload(source)

    assert b"loci" in source
    assert b"loci" not in content


async def test_rotated_video_is_upright_and_720p(transcode_upload):
    source = encode_media("mp4", "-f lavfi -i color=size=1920x1080:duration=0.1 -preset ultrafast")

    item, content = await transcode_upload(rotate_video(source))

    [video] = probe_media(content)["streams"]
    assert (video["width"], video["height"]) == (item["width"], item["height"]) == (720, 1280)
    assert "side_data_list" not in video


async def test_anamorphic_video_gets_square_pixels(transcode_upload):
    item, _ = await transcode_upload(encode_media("mp4", f"{VIDEO_INPUT} -aspect 16:9"))

    assert (item["width"], item["height"]) == (256, 144)


@pytest.mark.parametrize("transfer", ["arib-std-b67", "smpte2084"])
async def test_hdr_video_is_tone_mapped(transcode_upload, transfer):
    options = f"{HEVC} -pix_fmt yuv420p10le -vf setparams=color_trc={transfer}"

    _, content = await transcode_upload(encode_media("mov", f"{VIDEO_INPUT} {options}"))

    [video] = probe_media(content)["streams"]
    assert (video["pix_fmt"], video["color_transfer"]) == ("yuv420p", "bt709")


async def test_single_frame_video_has_a_poster(client, process_file):
    item = await process_file(encode_media("mp4", f"{VIDEO_INPUT} -frames:v 1"))

    assert (await download_image(client, item["image"]["smallUrl"])).size == (176, 144)


@pytest.mark.parametrize(
    ("extension", "options"),
    [
        ("m4a", ""),
        ("aac", ""),
        ("mp3", ""),
        ("wav", "-ac 6 -ar 96000"),
        ("opus", ""),
        ("flac", ""),
        ("3gp", "-c:a aac"),
        ("webm", "-live 1"),
    ],
)
async def test_audio_becomes_aac(transcode_upload, extension, options):
    item, content = await transcode_upload(encode_media(extension, f"{AUDIO_INPUT} {options}"))

    assert (item["kind"], item["durationSec"], item["image"]) == ("audio", 2, None)
    assert [stream["codec_name"] for stream in probe_media(content)["streams"]] == ["aac"]


async def test_amr_voicemail_is_audio(transcode_upload):
    item, _ = await transcode_upload(encode_amr(3))

    assert (item["kind"], item["durationSec"]) == ("audio", 3)


async def test_mp3_with_cover_art_is_audio(transcode_upload):
    source = encode_media("mp3", f"{AUDIO_INPUT} -i input -map 0 -map 1 -c:v copy", PHOTO)

    item, content = await transcode_upload(source)

    assert item["kind"] == "audio"
    assert len(probe_media(content)["streams"]) == 1


async def test_duration_is_measured_when_the_header_has_none(public_memorial, upload_file):
    silence_then_noise = "-f lavfi -i anoisesrc=duration=10 -af adelay=10000"
    source = encode_media("mp3", f"{silence_then_noise} -q:a 0 -write_xing 0")

    response = await upload_file(public_memorial, source)

    assert response.json()["durationSec"] == 20


async def test_only_photos_use_the_default_queue(context, public_memorial, upload_file):
    for content in (PHOTO, encode_video(), encode_amr(1)):
        await upload_file(public_memorial, content)

    prefix = context.settings.redis_key_prefix
    assert await context.redis.llen(prefix + JobQueue.DEFAULT) == 1
    assert await context.redis.llen(prefix + JobQueue.TRANSCODE) == 2
