"""Generates and inspects small photos, videos and recordings."""

import functools
import io
import json
import subprocess
import tempfile
from pathlib import Path

import pillow_heif
from PIL import Image

RED, BLUE = (255, 0, 0), (0, 0, 255)
VIDEO_INPUT = "-f lavfi -i testsrc2=size=176x144:rate=10:duration=2"
AUDIO_INPUT = "-f lavfi -i sine=duration=2"


def create_marked_image(size=(120, 80)):
    """Return a blue image whose top left quarter is red."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1] // 2))
    return image


def encode_image(image, image_format="JPEG", **options):
    buffer = io.BytesIO()
    if image_format == "HEIF":
        pillow_heif.from_pillow(image).save(buffer, **options)
    else:
        image.save(buffer, image_format, **options)
    return buffer.getvalue()


@functools.cache
def encode_media(extension, arguments, input_content=b""):
    """Return ffmpeg's output for `arguments`, in which the file `input` has `input_content`."""
    with tempfile.TemporaryDirectory() as directory:
        Path(directory, "input").write_bytes(input_content)
        command = ["ffmpeg", "-nostdin", "-v", "error", *arguments.split(), f"output.{extension}"]
        subprocess.run(command, cwd=directory, check=True)
        return Path(directory, f"output.{extension}").read_bytes()


def encode_video():
    return encode_media("mp4", f"{VIDEO_INPUT} {AUDIO_INPUT}")


def encode_amr(duration_sec):
    """Return silent AMR-NB: 50 frames a second, each a mode byte and 12 bytes of data."""
    return b"#!AMR\n" + (b"\x04" + bytes(12)) * 50 * duration_sec


def probe_media(content):
    command = ["ffprobe", "-v", "error", "-of", "json", "-show_format", "-show_streams", "-"]
    return json.loads(
        subprocess.run(command, input=content, capture_output=True, check=True).stdout
    )


async def download_image(client, url):
    return Image.open(io.BytesIO((await client.get(url)).content))


PHOTO = encode_image(create_marked_image())
# Its structure is whole, so only the worker finds that the pixel data is invalid.
CORRUPT_PHOTO = encode_image(create_marked_image(), "PNG").replace(b"IDATx", b"IDAT\0")
