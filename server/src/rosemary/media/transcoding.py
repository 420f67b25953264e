"""Writes the H.264 and AAC renditions of video and audio."""

import asyncio
from pathlib import Path

from rosemary.media.errors import MediaDamagedError
from rosemary.media.ffmpeg import run_ffmpeg
from rosemary.media.images import RenderedImage, render_image
from rosemary.media.paths import Rendition
from rosemary.media.probe import Stream, probe_file
from rosemary.media.sizes import Size, calculate_rendition_size

MAX_VIDEO_BIT_RATE = 4_000_000
H264_ARGUMENTS = (
    *("-c:v", "libx264", "-preset", "superfast", "-crf", "22", "-fpsmax", "60"),
    # The preset disables macroblock-tree rate control, which keeps the file small at little cost.
    *("-mbtree", "1", "-rc-lookahead", "10"),
    *("-maxrate", str(MAX_VIDEO_BIT_RATE), "-bufsize", str(2 * MAX_VIDEO_BIT_RATE)),
)
# NAL unit type 6 is SEI, where camcorders store GPS positions.
REMUX_ARGUMENTS = ("-c:v", "copy", "-bsf:v", "filter_units=remove_types=6")
REMUXABLE_PROFILES = {"Constrained Baseline", "Baseline", "Main", "High"}
HDR_TRANSFERS = {"arib-std-b67", "smpte2084"}
INTERLACED_FIELD_ORDERS = {"tt", "bb", "tb", "bt"}
# 203 cd/m² is the reference white of HDR video (ITU-R BT.2408).
TONE_MAPPING_FILTERS = (
    "setparams=color_primaries=bt2020:colorspace=bt2020nc",
    "zscale=transfer=linear:npl=203",
    "format=gbrpf32le",
    "zscale=primaries=bt709",
    "tonemap=reinhard:peak=5:desat=0",
    "zscale=transfer=bt709:matrix=bt709:range=tv",
)
AAC_BIT_RATE_PER_CHANNEL = 80_000
POSTER_OFFSET_SECONDS = 1
DURATION_MARGIN_SECONDS = 5


def calculate_video_size(video: Stream) -> Size:
    """Return the upright size in square pixels. 4:2:0 chroma needs even dimensions."""
    numerator, denominator = map(int, video.sample_aspect_ratio.split(":"))
    pixel_aspect_ratio = numerator / denominator if numerator > 0 and denominator > 0 else 1
    width, height = max(1, round(video.width * pixel_aspect_ratio)), video.height
    if round(video.rotation or 0) % 180 == 90:
        width, height = height, width
    size = calculate_rendition_size(width, height, Rendition.VIDEO)
    return Size(*(max(2, edge - edge % 2) for edge in size))


def can_remux(video: Stream, bit_rate: int | None) -> bool:
    """Return whether `video` already meets the rendition's format, as messenger videos do."""
    return (
        (video.codec_name, video.pix_fmt) == ("h264", "yuv420p")
        and video.profile in REMUXABLE_PROFILES
        and video.rotation is None
        and video.color_transfer not in HDR_TRANSFERS
        and video.field_order not in INTERLACED_FIELD_ORDERS
        and calculate_video_size(video) == (video.width, video.height)
        and bit_rate is not None
        and bit_rate <= MAX_VIDEO_BIT_RATE
    )


def build_video_arguments(video: Stream, bit_rate: int | None) -> list[str]:
    if can_remux(video, bit_rate):
        return [*REMUX_ARGUMENTS]
    size = calculate_video_size(video)
    filters = ["yadif"] if video.field_order in INTERLACED_FIELD_ORDERS else []
    # Scaling comes first, so that tone mapping processes fewer pixels.
    filters += [f"scale={size.width}:{size.height}:flags=area:out_range=tv", "setsar=1"]
    if video.color_transfer in HDR_TRANSFERS:
        filters += TONE_MAPPING_FILTERS
    return ["-vf", ",".join([*filters, "format=yuv420p"]), *H264_ARGUMENTS]


def build_audio_arguments(audio: Stream) -> list[str]:
    channel_count = min(audio.channels, 2)
    return [
        *("-c:a", "aac", "-aac_coder", "fast", "-ac", str(channel_count)),
        *("-b:a", str(channel_count * AAC_BIT_RATE_PER_CHANNEL)),
        *("-af", "aformat=sample_rates=44100|48000"),
    ]


async def transcode_file(path: Path, duration_sec: int, output_path: Path) -> None:
    """Write the file's video and audio, and no metadata, as an MP4 that plays while it loads."""
    probe = await probe_file(path)
    await run_ffmpeg(
        path,
        *probe.build_map_arguments(),
        *(build_video_arguments(probe.video, probe.container.bit_rate) if probe.video else []),
        *(build_audio_arguments(probe.audio) if probe.audio else []),
        # Bounds the output of a file whose header understates its duration.
        *("-t", str(duration_sec + DURATION_MARGIN_SECONDS)),
        *("-map_metadata", "-1", "-map_chapters", "-1", "-movflags", "+faststart"),
        output_path,
    )


async def extract_poster(video_path: Path, poster_path: Path) -> None:
    """Prefer a frame after any fade-in. Beyond the last frame, ffmpeg writes no file."""
    for offset_seconds in (POSTER_OFFSET_SECONDS, 0):
        options = ["-ss", str(offset_seconds), "-frames:v", "1", "-compression_level", "0"]
        await run_ffmpeg(video_path, *options, "-update", "1", poster_path)
        if await asyncio.to_thread(poster_path.exists):
            return
    raise MediaDamagedError("The video has no decodable frame.")


async def render_video(path: Path, duration_sec: int, output_directory: Path) -> RenderedImage:
    """Write the video rendition and the three renditions of its poster."""
    video_path, poster_path = output_directory / Rendition.VIDEO, output_directory / "poster.png"
    await transcode_file(path, duration_sec, video_path)
    await extract_poster(video_path, poster_path)
    poster = await asyncio.to_thread(render_image, poster_path, "png", output_directory)
    await asyncio.to_thread(poster_path.unlink)
    return poster
