"""Streams the `file` field of a multipart request to disk."""

import asyncio
import hashlib
from collections.abc import AsyncIterator
from dataclasses import dataclass
from pathlib import Path, PureWindowsPath
from urllib.parse import unquote

import aiofiles
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect, Request

from rosemary.core.errors import BadRequestError, ValidationFailedError
from rosemary.media.errors import UploadInterruptedError
from rosemary.media.limits import check_byte_count
from rosemary.media.models import MediaKind

FILE_FIELD_NAME = "file"
# The native uploaders of the app name the field after its local copy, not after the original.
FILE_NAME_HEADER = "File-Name"
MAX_FILE_NAME_LENGTH = 255
# The part of a body that may consist of boundaries, headers and other fields.
MAX_OVERHEAD_BYTES = 64 * 1024
IDLE_TIMEOUT_SECONDS = 600


@dataclass(frozen=True)
class ReceivedFile:
    path: Path
    name: str
    byte_count: int
    checksum: str


def sanitize_file_name(raw_name: bytes) -> str:
    """Return the printable base name. Some clients percent-encode it or send a whole path."""
    name = PureWindowsPath(unquote(raw_name.decode(errors="replace"))).name
    return "".join(filter(str.isprintable, " ".join(name.split())))[-MAX_FILE_NAME_LENGTH:]


class FileFieldParser:
    """Extracts the content of the `file` field. Starlette's form parser would spool a copy."""

    def __init__(self, boundary: bytes) -> None:
        self.file_name: str | None = None
        self.is_complete = False
        self._is_in_file_field = False
        self._header_name = bytearray()
        self._header_value = bytearray()
        self._content: list[bytes] = []
        self._parser = MultipartParser(
            boundary,
            {
                "on_header_field": lambda data, start, end: self._header_name.extend(
                    data[start:end]
                ),
                "on_header_value": lambda data, start, end: self._header_value.extend(
                    data[start:end]
                ),
                "on_header_end": self._end_header,
                "on_part_data": self._append_content,
                "on_part_end": self._end_part,
                "on_end": self._end_body,
            },
        )

    def parse_chunk(self, chunk: bytes) -> bytes:
        """Return the file content that the next `chunk` of the body holds."""
        self._content.clear()
        self._parser.write(chunk)
        return b"".join(self._content)

    def _end_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            _, options = parse_options_header(bytes(self._header_value))
            if options.get(b"name") == FILE_FIELD_NAME.encode():
                if self.file_name is not None:
                    raise BadRequestError(f"The body has more than one `{FILE_FIELD_NAME}` field.")
                self.file_name = sanitize_file_name(options.get(b"filename", b""))
                self._is_in_file_field = True
        self._header_name.clear()
        self._header_value.clear()

    def _append_content(self, data: bytes, start: int, end: int) -> None:
        if self._is_in_file_field:
            self._content.append(data[start:end])

    def _end_part(self) -> None:
        self._is_in_file_field = False

    def _end_body(self) -> None:
        self.is_complete = True


def get_boundary(request: Request) -> bytes:
    media_type, options = parse_options_header(request.headers.get("content-type"))
    if media_type.lower() != b"multipart/form-data" or not options.get(b"boundary"):
        raise BadRequestError("Content-Type must be multipart/form-data with a boundary.")
    return options[b"boundary"]


def estimate_file_size(request: Request) -> int | None:
    """Return the smallest file size that Content-Length allows, or None without that header."""
    content_length = request.headers.get("content-length")
    return max(1, int(content_length) - MAX_OVERHEAD_BYTES) if content_length else None


async def stream_body(request: Request, kind: MediaKind | None) -> AsyncIterator[bytes]:
    """Yield the body; raise as soon as it is too large for a file of `kind`."""
    chunks, byte_count = request.stream(), 0
    try:
        while chunk := await asyncio.wait_for(anext(chunks, b""), IDLE_TIMEOUT_SECONDS):
            byte_count += len(chunk)
            check_byte_count(byte_count - MAX_OVERHEAD_BYTES, kind)
            yield chunk
    except (ClientDisconnect, TimeoutError) as error:
        raise UploadInterruptedError(f"The body stopped after {byte_count} bytes.") from error


async def receive_file(request: Request, kind: MediaKind | None, path: Path) -> ReceivedFile:
    """Write the request's file to `path`. `kind` is the declared kind, which bounds its size."""
    digest, byte_count = hashlib.sha256(), 0
    try:
        parser = FileFieldParser(get_boundary(request))
        async with aiofiles.open(path, "wb") as file:
            async for chunk in stream_body(request, kind):
                content = parser.parse_chunk(chunk)
                digest.update(content)
                byte_count += await file.write(content)
    except FormParserError as error:
        raise BadRequestError("The multipart body is malformed.") from error
    if parser.file_name is None:
        raise ValidationFailedError(
            f"The body has no `{FILE_FIELD_NAME}` field.", {FILE_FIELD_NAME: "required"}
        )
    if not parser.is_complete:
        raise UploadInterruptedError("The body ended before its closing boundary.")
    name = sanitize_file_name(request.headers.get(FILE_NAME_HEADER, "").encode("latin-1"))
    return ReceivedFile(path, name or parser.file_name, byte_count, digest.hexdigest())
