"""Decodes photos and writes their upright sRGB renditions with libvips."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import blurhash
import pillow_heif
import pyvips

from rosemary.media.errors import MediaDamagedError
from rosemary.media.paths import Rendition
from rosemary.media.sizes import Size, calculate_rendition_size

# Naming the loader keeps uploads away from the other libvips loaders, such as SVG.
LOADER_BY_EXTENSION = {
    "jpg": "jpegload",
    "png": "pngload",
    "gif": "gifload",
    "tiff": "tiffload",
    "webp": "webpload",
    "avif": "heifload",
    "heic": "heifload",
}
WEBP_QUALITY_BY_RENDITION = {Rendition.LARGE: 82, Rendition.MEDIUM: 78, Rendition.SMALL: 72}
WEBP_EFFORT = 2
JPEG_SHRINK_FACTORS = (8, 4, 2, 1)
NCLX_DISPLAY_P3_PRIMARIES = 12
PLACEHOLDER_SAMPLE_SIZE = Size(16, 16)

# Each file is read once, so the operation cache would only keep files and pixels alive.
pyvips.cache_set_max(0)
# libheif's limits refuse a 200-megapixel phone photo. The upload has checked the pixel count.
pillow_heif.options.DISABLE_SECURITY_LIMITS = True


@dataclass(frozen=True)
class RenderedImage:
    size: Size
    placeholder: str


@contextmanager
def convert_decoder_errors(extension: str) -> Iterator[None]:
    try:
        yield
    # pillow-heif reports invalid input with these built-in exceptions.
    except (pyvips.Error, ValueError, EOFError, SyntaxError) as error:
        raise MediaDamagedError(f"The {extension} image is truncated or corrupt.") from error


def open_image(path: Path, extension: str, **options: int) -> pyvips.Image:
    """Read the header. Pixels are decoded on demand."""
    loader = LOADER_BY_EXTENSION[extension]
    return pyvips.Operation.call(loader, str(path), access="sequential", fail_on="error", **options)


def read_image_size(path: Path, extension: str) -> Size:
    with convert_decoder_errors(extension):
        image = open_image(path, extension)
    return Size(image.width, image.height)


def decode_heic(path: Path) -> pyvips.Image:
    """Decode with pillow-heif, because the libvips wheel has no HEVC decoder. It also rotates."""
    heif = pillow_heif.open_heif(path)
    sample_format, interpretation = "uchar", "srgb" if heif.mode.startswith("RGB") else "b-w"
    band_count = len(heif.mode.partition(";")[0])
    if heif.mode.endswith(";16"):
        sample_format, interpretation = "ushort", "grey16"
    image = pyvips.Image.new_from_memory(heif.data, *heif.size, band_count, sample_format)
    image = image.copy(interpretation=interpretation)
    if profile := heif.info.get("icc_profile"):
        image.set_type(pyvips.GValue.blob_type, "icc-profile-data", profile)
    elif heif.info.get("nclx_profile", {}).get("color_primaries") == NCLX_DISPLAY_P3_PRIMARIES:
        image = image.icc_transform("srgb", input_profile="p3")
    return image


def resize_image(image: pyvips.Image, size: Size) -> pyvips.Image:
    return image.thumbnail_image(size.width, height=size.height, size="force", no_rotate=True)


def convert_to_opaque_srgb(image: pyvips.Image) -> pyvips.Image:
    if image.get_typeof("icc-profile-data"):
        image = image.icc_transform("srgb", embedded=True)
    image = image.colourspace("srgb")
    return image.flatten(background=255) if image.hasalpha() else image


def decode_large_image(path: Path, extension: str) -> pyvips.Image:
    """Return the pixels of the large rendition, from which the smaller ones are derived."""
    image = decode_heic(path) if extension == "heic" else open_image(path, extension)
    size = calculate_rendition_size(image.width, image.height, Rendition.LARGE)
    if extension == "jpg":
        # libjpeg scales by a power of two while decoding, at a fraction of the cost.
        max_factor = min(image.width // size.width, image.height // size.height)
        shrink_factor = next(factor for factor in JPEG_SHRINK_FACTORS if factor <= max_factor)
        image = open_image(path, extension, shrink=shrink_factor)
    # Rotation needs random access, so the sequential pipeline is evaluated first.
    return convert_to_opaque_srgb(resize_image(image, size)).copy_memory().autorot().copy_memory()


def write_rendition(large_image: pyvips.Image, rendition: Rendition, directory: Path) -> None:
    size = calculate_rendition_size(large_image.width, large_image.height, rendition)
    content = resize_image(large_image, size).webpsave_buffer(
        Q=WEBP_QUALITY_BY_RENDITION[rendition], effort=WEBP_EFFORT, keep="none"
    )
    (directory / rendition).write_bytes(content)


def calculate_placeholder(image: pyvips.Image) -> str:
    samples = bytes(resize_image(image, PLACEHOLDER_SAMPLE_SIZE).write_to_memory())
    pixels = [samples[index : index + 3] for index in range(0, len(samples), 3)]
    width = PLACEHOLDER_SAMPLE_SIZE.width
    rows = [pixels[index : index + width] for index in range(0, len(pixels), width)]
    return str(blurhash.encode(rows, components_x=4, components_y=3))


def render_image(path: Path, extension: str, output_directory: Path) -> RenderedImage:
    """Write the three WebP renditions of the image at `path`, without any metadata."""
    with convert_decoder_errors(extension):
        image = decode_large_image(path, extension)
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(write_rendition, image, rendition, output_directory)
            for rendition in WEBP_QUALITY_BY_RENDITION
        ]
        placeholder = calculate_placeholder(image)
    for future in futures:
        future.result()
    return RenderedImage(Size(image.width, image.height), placeholder)
