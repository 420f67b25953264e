"""Recognises the supported file formats by their first bytes, before any decoder runs."""

import mmap
import re
from pathlib import Path

from rosemary.media.audio_frames import is_truncated_amr, is_truncated_mp3
from rosemary.media.containers import (
    has_truncated_box,
    has_truncated_matroska_segment,
    has_truncated_ogg_page,
    has_truncated_riff_chunk,
)
from rosemary.media.errors import MediaDamagedError, MediaEmptyError, MediaUnsupportedError
from rosemary.media.image_trailers import is_truncated_gif, is_truncated_jpeg, is_truncated_png
from rosemary.media.tiff_directories import has_truncated_tiff_page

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
# Probing checks FLAC. Raw AAC has no check, because an interrupted recording must be accepted.
TRUNCATION_CHECK_BY_EXTENSION = {
    **dict.fromkeys(("avif", "heic", "mov", "3gp", "m4a", "mp4"), has_truncated_box),
    "jpg": is_truncated_jpeg,
    "png": is_truncated_png,
    "gif": is_truncated_gif,
    "tiff": has_truncated_tiff_page,
    "webp": has_truncated_riff_chunk,
    "wav": has_truncated_riff_chunk,
    "webm": has_truncated_matroska_segment,
    "ogg": has_truncated_ogg_page,
    "amr": is_truncated_amr,
    "mp3": is_truncated_mp3,
}


def detect_extension(path: Path) -> str:
    """Return the extension of the file's format; raise if it is empty, unknown or truncated."""
    if path.stat().st_size == 0:
        raise MediaEmptyError("The file has 0 bytes.")
    with path.open("rb") as file, mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
        extension = match_signature(content[:HEADER_BYTE_COUNT])
        is_truncated = TRUNCATION_CHECK_BY_EXTENSION.get(extension)
        if is_truncated and is_truncated(content):
            raise MediaDamagedError(f"The {extension} file is truncated at {len(content)} bytes.")
    return extension


def match_signature(header: bytes) -> str:
    for extension, signature in SIGNATURE_BY_EXTENSION.items():
        if re.match(signature, header, re.DOTALL):
            return extension
    raise MediaUnsupportedError("The content is not a supported photo, video or audio format.")
