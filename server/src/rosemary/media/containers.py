"""Detects a container whose box, chunk, page or segment is shorter than it declares."""

import mmap
import struct

REQUIRED_BOX_TYPES = {b"ftyp", b"meta", b"moov", b"moof", b"mdat"}
MAX_CHECKED_BOX_COUNT = 10_000
# A recorder that cannot seek declares a RIFF size near 2 or 4 GiB instead of the real one.
MIN_UNKNOWN_RIFF_SIZE = 0x7FFF0000
# Some recorders count the header twice.
RIFF_SIZE_TOLERANCE = 128
OGG_HEADER_SIZE = 27
MAX_OGG_PAGE_SIZE = 65_307
MATROSKA_SEGMENT_ID = b"\x18\x53\x80\x67"
MAX_MATROSKA_HEADER_SIZE = 128


def has_truncated_box(content: mmap.mmap) -> bool:
    """Return whether a required top-level box of an ISO media file ends after `content`."""
    offset = 0
    for _ in range(MAX_CHECKED_BOX_COUNT):
        header = content[offset : offset + 16].ljust(16, b"\0")
        box_size, box_type, extended_size = struct.unpack(">I4sQ", header)
        if box_size == 0:
            break
        offset += extended_size if box_size == 1 else box_size
        if offset > len(content):
            return box_type in REQUIRED_BOX_TYPES
    return False


def has_truncated_riff_chunk(content: mmap.mmap) -> bool:
    declared_size = int.from_bytes(content[4:8], "little")
    return len(content) + RIFF_SIZE_TOLERANCE < declared_size < MIN_UNKNOWN_RIFF_SIZE


def has_truncated_ogg_page(content: mmap.mmap) -> bool:
    """Return whether the last page of an Ogg file is shorter than its segment table states."""
    tail = content[-MAX_OGG_PAGE_SIZE:]
    page = tail[tail.rfind(b"OggS\0") :]
    if len(page) < OGG_HEADER_SIZE:
        return True
    table_end = OGG_HEADER_SIZE + page[OGG_HEADER_SIZE - 1]
    return len(page) < table_end + sum(page[OGG_HEADER_SIZE:table_end])


def has_truncated_matroska_segment(content: mmap.mmap) -> bool:
    header, segment_id, remainder = content[:MAX_MATROSKA_HEADER_SIZE].partition(
        MATROSKA_SEGMENT_ID
    )
    if not remainder:
        return False
    # The size has one byte more than it has leading zero bits, and 7 value bits for each byte.
    size_length = 9 - remainder[0].bit_length()
    value_mask = (1 << 7 * size_length) - 1
    declared_size = int.from_bytes(remainder[:size_length]) & value_mask
    available_size = len(content) - len(header + segment_id) - size_length
    # A recorder that cannot seek sets every bit, which means that the size is unknown.
    return available_size < declared_size < value_mask
