"""Reads the streams and the duration of a video or audio file."""

import re
from dataclasses import dataclass
from pathlib import Path

from pydantic import BaseModel, ValidationError

from rosemary.media.errors import MediaDamagedError, MediaUnsupportedError
from rosemary.media.ffmpeg import build_input_arguments, run_ffmpeg, run_program

PROBED_ENTRIES = (
    "format=format_name,duration,bit_rate"
    ":stream=index,codec_type,codec_name,profile,width,height,pix_fmt,sample_aspect_ratio,"
    "color_transfer,field_order,channels"
    ":stream_disposition=attached_pic,timed_thumbnails:stream_side_data=rotation"
)
ESTIMATED_DURATION_WARNING = "Estimating duration from bitrate"
# Packets that end earlier than this before the declared duration mean a truncated file.
DURATION_TOLERANCE_SECONDS = 0.5
DURATION_TOLERANCE_RATIO = 0.05
# FLAC declares an exact sample count, so only its last packet can be missing from a measurement.
MAX_FLAC_TOLERANCE_SECONDS = 1


class SideData(BaseModel):
    rotation: float | None = None


class Stream(BaseModel):
    index: int
    codec_type: str = ""
    codec_name: str = ""
    profile: str = ""
    width: int = 0
    height: int = 0
    pix_fmt: str = ""
    sample_aspect_ratio: str = "1:1"
    color_transfer: str = ""
    field_order: str = ""
    channels: int = 0
    disposition: dict[str, bool] = {}
    side_data_list: list[SideData] = []

    @property
    def is_artwork(self) -> bool:
        """Cover art and chapter images are listed as video streams."""
        return any(self.disposition.values())

    @property
    def is_decodable(self) -> bool:
        return bool(self.codec_name) and (self.channels > 0 or self.width * self.height > 0)

    @property
    def rotation(self) -> float | None:
        rotations = (data.rotation for data in self.side_data_list if data.rotation is not None)
        return next(rotations, None)


class Container(BaseModel):
    format_name: str
    duration: float | None = None
    bit_rate: int | None = None


class ProbeOutput(BaseModel):
    format: Container
    streams: list[Stream] = []


@dataclass(frozen=True)
class Probe:
    container: Container
    video: Stream | None
    audio: Stream | None
    # None if the container states no duration.
    declared_duration: float | None

    def build_map_arguments(self) -> list[str]:
        streams = [stream for stream in (self.video, self.audio) if stream]
        return [argument for stream in streams for argument in ("-map", f"0:{stream.index}")]


def select_stream(streams: list[Stream], codec_type: str) -> Stream | None:
    """Return the first decodable stream of `codec_type`, or None if the file has no such type."""
    candidates = [item for item in streams if item.codec_type == codec_type and not item.is_artwork]
    if not candidates:
        return None
    if not any(stream.codec_name for stream in candidates):
        raise MediaUnsupportedError(f"The {codec_type} codec is not supported.")
    for stream in candidates:
        if stream.is_decodable:
            return stream
    raise MediaDamagedError(f"The {codec_type} stream has no readable parameters.")


async def probe_file(path: Path) -> Probe:
    options = ["-v", "warning", "-of", "json", "-show_entries", PROBED_ENTRIES]
    process_output = await run_program("ffprobe", *options, *build_input_arguments(path))
    try:
        output = ProbeOutput.model_validate_json(process_output.stdout)
    except ValidationError as error:
        raise MediaDamagedError("The stream list is invalid.") from error
    video, audio = select_stream(output.streams, "video"), select_stream(output.streams, "audio")
    if video is None and audio is None:
        raise MediaDamagedError("The file has no video or audio stream.")
    is_estimated = ESTIMATED_DURATION_WARNING in process_output.stderr
    return Probe(output.format, video, audio, None if is_estimated else output.format.duration)


async def measure_duration(path: Path, probe: Probe) -> float:
    """Return the duration in seconds; raise if the packets end before the declared duration.

    MP4 indexes every packet. Other containers may omit or misstate the duration, so their packets
    are read, without decoding.
    """
    declared_duration = probe.declared_duration or 0
    if declared_duration > 0 and "mp4" in probe.container.format_name:
        return declared_duration
    output = await run_ffmpeg(
        path, *probe.build_map_arguments(), "-c", "copy", "-progress", "pipe:1", "-f", "null", "-"
    )
    times = re.findall(r"^out_time_us=(\d+)$", output.stdout, re.MULTILINE)
    duration = max(map(int, times), default=0) / 1_000_000
    tolerance = DURATION_TOLERANCE_SECONDS + DURATION_TOLERANCE_RATIO * declared_duration
    if probe.container.format_name == "flac":
        tolerance = min(tolerance, MAX_FLAC_TOLERANCE_SECONDS)
    if duration < declared_duration - tolerance:
        raise MediaDamagedError(
            f"The file is truncated at {duration:.1f} s of {declared_duration:.1f} s."
        )
    return max(duration, declared_duration)
