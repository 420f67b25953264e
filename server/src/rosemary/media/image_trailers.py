"""Detects a JPEG, PNG or GIF that ends before its end marker, without decoding it.

Other data may follow the marker, such as the video of a motion photo.
"""

import mmap

JPEG_START_OF_SCAN = b"\xff\xda"
JPEG_END_OF_IMAGE = b"\xff\xd9"
JPEG_FILL_BYTES = b"\xff\xff"
# A Samsung panorama closes with this trailer and has no end-of-image marker.
SAMSUNG_TRAILER = b"SEFT"
MAX_CHECKED_SEGMENT_COUNT = 1000
PNG_END_CHUNK = b"\0\0\0\0IEND"
GIF_HEADER_SIZE = 13
GIF_EXTENSION_INTRODUCER = b"!"
GIF_IMAGE_SEPARATOR = b","
GIF_IMAGE_DESCRIPTOR_SIZE = 10
# More than the full sub-blocks of the largest allowed photo.
MAX_CHECKED_GIF_BLOCK_COUNT = 200_000


def find_jpeg_scan(content: mmap.mmap) -> int:
    """Return the offset after the header segments, which can hold a whole JPEG thumbnail."""
    offset = 2
    for _ in range(MAX_CHECKED_SEGMENT_COUNT):
        marker = content[offset : offset + 2]
        if not marker.startswith(b"\xff") or marker in (JPEG_START_OF_SCAN, JPEG_FILL_BYTES):
            break
        offset += 2 + int.from_bytes(content[offset + 2 : offset + 4])
    return offset


def is_truncated_jpeg(content: mmap.mmap) -> bool:
    has_end_marker = content.rfind(JPEG_END_OF_IMAGE, find_jpeg_scan(content)) >= 0
    return not has_end_marker and content[-len(SAMSUNG_TRAILER) :] != SAMSUNG_TRAILER


def is_truncated_png(content: mmap.mmap) -> bool:
    return content.rfind(PNG_END_CHUNK) < 0


def calculate_color_table_size(flags: int) -> int:
    return 3 << (flags & 0b111) + 1 if flags & 0x80 else 0


def skip_gif_blocks(content: mmap.mmap) -> None:
    """Raise `IndexError` if `content` ends inside a block."""
    offset = GIF_HEADER_SIZE + calculate_color_table_size(content[10])
    is_in_block = False
    for _ in range(MAX_CHECKED_GIF_BLOCK_COUNT):
        introducer = content[offset : offset + 1]
        if is_in_block:
            is_in_block = content[offset] > 0
            offset += 1 + content[offset]
        elif introducer == GIF_EXTENSION_INTRODUCER:
            is_in_block = True
            offset += 2
        elif introducer == GIF_IMAGE_SEPARATOR:
            is_in_block = True
            offset += GIF_IMAGE_DESCRIPTOR_SIZE
            # The descriptor ends with its flags, and the code size follows the colour table.
            offset += calculate_color_table_size(content[offset - 1]) + 1
        else:
            return


def is_truncated_gif(content: mmap.mmap) -> bool:
    """The trailer byte also occurs in pixel data, so a search for it proves nothing."""
    try:
        skip_gif_blocks(content)
    except IndexError:
        return True
    return False
