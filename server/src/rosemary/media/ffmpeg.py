"""Runs ffmpeg and ffprobe on untrusted files."""

import asyncio
import errno
import logging
import os
from dataclasses import dataclass
from pathlib import Path

from rosemary.media.errors import MediaDamagedError

logger = logging.getLogger(__name__)

# Playlist and concat demuxers are absent: they would open other files or URLs.
ALLOWED_DEMUXERS = "mov,matroska,mp3,wav,amr,ogg,flac,aac"
MAX_OUTPUT_BYTES = 256 * 1024
# ffmpeg handles SIGTERM and SIGINT and then exits with this status.
INTERRUPTED_EXIT_STATUS = 255
HOST_ERROR_NUMBERS = (errno.ENOSPC, errno.EDQUOT, errno.ENOENT, errno.EACCES, errno.EROFS)


@dataclass(frozen=True)
class ProcessOutput:
    stdout: str
    stderr: str


def build_input_arguments(path: Path) -> list[str]:
    return ["-protocol_whitelist", "file", "-format_whitelist", ALLOWED_DEMUXERS, "-i", str(path)]


async def read_tail(stream: asyncio.StreamReader | None) -> str:
    """Read `stream` to its end, keeping the last bytes. A corrupt file can log without bound."""
    tail = b""
    while stream and (chunk := await stream.read(MAX_OUTPUT_BYTES)):
        tail = (tail + chunk)[-MAX_OUTPUT_BYTES:]
    return tail.decode(errors="replace")


async def run_program(program: str, *arguments: str | Path) -> ProcessOutput:
    """Run `program`, killing it on cancellation.

    Raise `MediaDamagedError` if it fails because of its input, and another exception, which a
    job retries, if it fails because of the host.
    """
    process = await asyncio.create_subprocess_exec(
        program,
        *arguments,
        stdin=asyncio.subprocess.DEVNULL,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.PIPE,
    )
    try:
        stdout, stderr, exit_status = await asyncio.gather(
            read_tail(process.stdout), read_tail(process.stderr), process.wait()
        )
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()
    # ffmpeg can exit with status 0 after a failed write.
    for error_number in HOST_ERROR_NUMBERS:
        if f": {os.strerror(error_number)}\n" in stderr:
            raise OSError(error_number, f"{program}: {os.strerror(error_number)}")
    if exit_status < 0 or exit_status == INTERRUPTED_EXIT_STATUS:
        raise ChildProcessError(f"{program} was terminated with status {exit_status}")
    if exit_status != 0:
        # stderr is not logged, because it can quote the file's metadata.
        logger.info("%s rejected its input with status %d", program, exit_status)
        raise MediaDamagedError("The video or audio is truncated or corrupt.")
    return ProcessOutput(stdout, stderr)


async def run_ffmpeg(input_path: Path, *output_arguments: str | Path) -> ProcessOutput:
    return await run_program(
        "ffmpeg", "-v", "error", "-y", *build_input_arguments(input_path), *output_arguments
    )
