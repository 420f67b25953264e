"""Detects truncation in AMR and MP3, which may state no total length but size each frame."""

from collections.abc import Callable
from typing import BinaryIO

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


def has_truncated_frame(
    file: BinaryIO, file_size: int, offset: int, calculate_frame_size: Callable[[bytes], int]
) -> bool:
    """Follow the frames from `offset`. A size of 0 means other data, which ends the check."""
    for _ in range(MAX_CHECKED_FRAME_COUNT):
        file.seek(offset)
        header = file.read(FRAME_HEADER_SIZE)
        frame_size = calculate_frame_size(header) if header else 0
        if frame_size == 0:
            break
        offset += frame_size
    return offset > file_size


def has_truncated_amr_frame(file: BinaryIO, header: bytes, file_size: int) -> bool:
    signature = header[: header.find(b"\n") + 1]
    frame_sizes = AMR_FRAME_SIZES_BY_SIGNATURE.get(signature)
    if frame_sizes is None:
        return False
    return has_truncated_frame(
        file, file_size, len(signature), lambda frame: frame_sizes[frame[0] >> 3 & 0xF]
    )


def calculate_mp3_frame_size(header: bytes) -> int:
    """Return 0 unless `header` starts a Layer III frame with a listed bit rate."""
    bits = int.from_bytes(header.ljust(FRAME_HEADER_SIZE, b"\0"))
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


def has_truncated_mp3_frame(file: BinaryIO, header: bytes, file_size: int) -> bool:
    """Some encoders cut the last frame short, so a closing ID3v1 tag proves a whole file."""
    file.seek(max(0, file_size - ID3V1_SIZE))
    if file.read(3) == b"TAG":
        return False
    file.seek(calculate_id3v2_size(header))
    unpadded_content = file.read(MAX_PADDING_SIZE).lstrip(b"\0")
    first_frame_offset = file.tell() - len(unpadded_content)
    return has_truncated_frame(file, file_size, first_frame_offset, calculate_mp3_frame_size)
