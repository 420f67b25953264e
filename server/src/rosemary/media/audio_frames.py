"""Detects truncation in AMR and MP3, which may state no total length but size each frame."""

import mmap
import re
from collections.abc import Callable
from functools import partial

FRAME_HEADER_SIZE = 4
# More than the frames of the longest allowed recording.
MAX_CHECKED_FRAME_COUNT = 50_000
# The bytes of a frame, by frame type.
AMR_FRAME_SIZES_BY_SIGNATURE = {
    b"#!AMR\n": (13, 14, 16, 18, 20, 21, 27, 32, 6, 1, 1, 1, 1, 1, 1, 1),
    b"#!AMR-WB\n": (18, 24, 33, 37, 41, 47, 51, 59, 61, 6, 1, 1, 1, 1, 1, 1),
}
MPEG_1_KILOBIT_RATES = (0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 0)
MPEG_2_KILOBIT_RATES = (0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160, 0)
# By the header's version bits: samples per frame, bit rates and sample rates.
MP3_PARAMETERS_BY_VERSION = {
    0b11: (1152, MPEG_1_KILOBIT_RATES, (44_100, 48_000, 32_000)),
    0b10: (576, MPEG_2_KILOBIT_RATES, (22_050, 24_000, 16_000)),
    0b00: (576, MPEG_2_KILOBIT_RATES, (11_025, 12_000, 8_000)),
}
ID3V1_SIZE = 128
ID3V2_HEADER_SIZE = 10
# Taggers leave zero bytes between the ID3v2 tag and the first frame.
MAX_PADDING_SIZE = 4096
# A Xing or Info header with its frame count flag set, or a VBRI header. It is in the first frame.
MP3_FRAME_COUNT_PATTERN = re.compile(
    rb"(?:(?:Xing|Info)\0\0\0[\x01\x03\x05\x07\x09\x0b\x0d\x0f]|VBRI.{10})(.{4})", re.DOTALL
)
MAX_FRAME_COUNT_END_OFFSET = 54


def measure_frames(
    content: mmap.mmap, offset: int, calculate_frame_size: Callable[[bytes], int]
) -> tuple[int, int]:
    """Return the count and end offset of the frames from `offset`. A size of 0 means other data."""
    frame_count = 0
    while offset < len(content) and frame_count < MAX_CHECKED_FRAME_COUNT:
        frame_size = calculate_frame_size(content[offset : offset + FRAME_HEADER_SIZE])
        if frame_size == 0:
            break
        offset += frame_size
        frame_count += 1
    return frame_count, offset


def calculate_amr_frame_size(frame_sizes: tuple[int, ...], header: bytes) -> int:
    return frame_sizes[header[0] >> 3 & 0xF]


def is_truncated_amr(content: mmap.mmap) -> bool:
    for signature, frame_sizes in AMR_FRAME_SIZES_BY_SIGNATURE.items():
        if content[: len(signature)] == signature:
            calculate_frame_size = partial(calculate_amr_frame_size, frame_sizes)
            _, end_offset = measure_frames(content, len(signature), calculate_frame_size)
            return end_offset > len(content)
    return False


def calculate_mp3_frame_size(header: bytes) -> int:
    """Return 0 unless `header` starts a Layer III frame with a listed bit rate."""
    bits = int.from_bytes(header)
    parameters = MP3_PARAMETERS_BY_VERSION.get(bits >> 19 & 0b11)
    sample_rate_index = bits >> 10 & 0b11
    is_layer_3_frame = bits & 0xFFE60000 == 0xFFE20000
    if not is_layer_3_frame or parameters is None or sample_rate_index == 0b11:
        return 0
    sample_count, kilobit_rates, sample_rates = parameters
    bytes_per_second = kilobit_rates[bits >> 12 & 0xF] * 1000 // 8
    padding_size = bits >> 9 & 1
    return sample_count * bytes_per_second // sample_rates[sample_rate_index] + padding_size


def calculate_id3v2_size(header: bytes) -> int:
    if not header.startswith(b"ID3"):
        return 0
    size_bytes = reversed(header[6:ID3V2_HEADER_SIZE])
    return ID3V2_HEADER_SIZE + sum(byte << 7 * index for index, byte in enumerate(size_bytes))


def find_first_mp3_frame(content: mmap.mmap) -> int:
    offset = calculate_id3v2_size(content[:ID3V2_HEADER_SIZE])
    padded_content = content[offset : offset + MAX_PADDING_SIZE]
    return offset + len(padded_content) - len(padded_content.lstrip(b"\0"))


def read_declared_frame_count(content: mmap.mmap, offset: int) -> int:
    """Return the frame count that the MP3 frame at `offset` declares, or 0 if it has none."""
    match = MP3_FRAME_COUNT_PATTERN.search(content[offset : offset + MAX_FRAME_COUNT_END_OFFSET])
    return int.from_bytes(match[1]) if match else 0


def is_truncated_mp3(content: mmap.mmap) -> bool:
    """Some encoders cut the last frame short, so a closing ID3v1 tag proves a whole file."""
    if content[-ID3V1_SIZE:].startswith(b"TAG"):
        return False
    start_offset = find_first_mp3_frame(content)
    frame_count, end_offset = measure_frames(content, start_offset, calculate_mp3_frame_size)
    if end_offset == len(content):
        return frame_count < read_declared_frame_count(content, start_offset)
    next_header = content[end_offset : end_offset + FRAME_HEADER_SIZE]
    has_partial_header = next_header.startswith(b"\xff") and len(next_header) < FRAME_HEADER_SIZE
    return end_offset > len(content) or has_partial_header
