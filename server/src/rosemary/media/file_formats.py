"""Recognises the supported file formats by their first bytes, before any decoder runs."""

import re
import struct
from pathlib import Path
from typing import BinaryIO

from rosemary.media.audio_frames import has_truncated_amr_frame, has_truncated_mp3_frame
from rosemary.media.errors import MediaDamagedError, MediaEmptyError, MediaUnsupportedError
from rosemary.media.image_trailers import TRAILER_CHECK_BY_EXTENSION, has_image_trailer

HEADER_BYTE_COUNT = 4096
# The first match wins.
SIGNATURE_BY_EXTENSION = {
    "jpg": rb"\xff\xd8\xff",
    "png": rb"\x89PNG",
    "gif": rb"GIF8[79]a",
    "tiff": rb"II[*+]\x00|MM\x00[*+]",
    "webp": rb"RIFF....WEBP",
    "avif": rb"....ftyp(avi[fs]|mif1(....){1,4}avif)",
    "heic": rb"....ftyp(he[iv][cxms]|mif1|msf1)",
    "mov": rb"....(ftypqt|mdat)|\x00...(moov|wide|free|skip|pnot)",
    "3gp": rb"....ftyp3g",
    "m4a": rb"....ftypM4[AB]",
    "mp4": rb"....ftyp(?!crx)",  # "crx" is Canon's raw photo format.
    "webm": rb"\x1a\x45\xdf\xa3",
    "wav": rb"RIFF....WAVE",
    "amr": rb"#!AMR",
    "ogg": rb"OggS",
    "flac": rb"fLaC",
    "aac": rb"\xff[\xf0\xf1\xf8\xf9]",
    "mp3": rb"ID3[\x02-\x04]|\x00*\xff[\xe2\xe3\xf2-\xf5\xfa-\xfd]",
}
ISO_MEDIA_EXTENSIONS = {"avif", "heic", "mov", "3gp", "m4a", "mp4"}
REQUIRED_BOX_TYPES = {b"ftyp", b"meta", b"moov", b"moof", b"mdat"}
MAX_CHECKED_BOX_COUNT = 10_000
# A recorder that cannot seek declares a RIFF size near 2 or 4 GiB instead of the real one.
MIN_UNKNOWN_RIFF_SIZE = 0x7FFF0000
# Some recorders count the header twice.
RIFF_SIZE_TOLERANCE = 128
OGG_HEADER_SIZE = 27
MAX_OGG_PAGE_SIZE = 65_307


def has_truncated_box(file: BinaryIO, file_size: int) -> bool:
    """Return whether a required top-level box of an ISO media `file` ends after `file_size`."""
    offset = 0
    for _ in range(MAX_CHECKED_BOX_COUNT):
        file.seek(offset)
        box_size, box_type, extended_size = struct.unpack(">I4sQ", file.read(16).ljust(16, b"\0"))
        if box_size == 0:
            break
        offset += extended_size if box_size == 1 else box_size
        if offset > file_size:
            return box_type in REQUIRED_BOX_TYPES
    return False


def has_truncated_riff_chunk(header: bytes, file_size: int) -> bool:
    declared_size = int.from_bytes(header[4:8], "little")
    return file_size + RIFF_SIZE_TOLERANCE < declared_size < MIN_UNKNOWN_RIFF_SIZE


def has_truncated_ogg_page(file: BinaryIO, file_size: int) -> bool:
    """Return whether the last page of an Ogg `file` is shorter than its segment table states."""
    file.seek(max(0, file_size - MAX_OGG_PAGE_SIZE))
    tail = file.read()
    page = tail[tail.rfind(b"OggS\0") :]
    if len(page) < OGG_HEADER_SIZE:
        return True
    table_end = OGG_HEADER_SIZE + page[OGG_HEADER_SIZE - 1]
    return len(page) < table_end + sum(page[OGG_HEADER_SIZE:table_end])


def detect_extension(path: Path) -> str:
    """Return the extension of the file's format; raise if it is empty, unknown or truncated."""
    file_size = path.stat().st_size
    if file_size == 0:
        raise MediaEmptyError("The file has 0 bytes.")
    with path.open("rb") as file:
        header = file.read(HEADER_BYTE_COUNT)
        extension = match_signature(header)
        if extension in ISO_MEDIA_EXTENSIONS:
            is_truncated = has_truncated_box(file, file_size)
        elif extension in TRAILER_CHECK_BY_EXTENSION:
            is_truncated = not has_image_trailer(file, extension)
        elif extension in ("wav", "webp"):
            is_truncated = has_truncated_riff_chunk(header, file_size)
        elif extension == "ogg":
            is_truncated = has_truncated_ogg_page(file, file_size)
        elif extension == "amr":
            is_truncated = has_truncated_amr_frame(file, header, file_size)
        elif extension == "mp3":
            is_truncated = has_truncated_mp3_frame(file, header, file_size)
        else:
            # Probing checks the others, except raw AAC, which a crash of the recorder cuts short.
            is_truncated = False
    if is_truncated:
        raise MediaDamagedError(f"The {extension} file is truncated at {file_size} bytes.")
    return extension


def match_signature(header: bytes) -> str:
    for extension, signature in SIGNATURE_BY_EXTENSION.items():
        if re.match(signature, header, re.DOTALL):
            return extension
    raise MediaUnsupportedError("The content is not a supported photo, video or audio format.")
