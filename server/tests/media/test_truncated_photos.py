import pytest
import pyvips
from PIL import Image

from tests.media.samples import PHOTO, encode_image

IMAGE = Image.radial_gradient("L").convert("RGB")
TIFF_BY_LAYOUT = {
    "leading_directory": encode_image(IMAGE, "TIFF"),
    "trailing_directory": encode_image(IMAGE, "TIFF", compression="tiff_lzw"),
    "big_endian": encode_image(Image.new("I;16B", (64, 64)), "TIFF"),
    "big_tiff": encode_image(IMAGE, "TIFF", big_tiff=True),
    "two_pages": encode_image(IMAGE, "TIFF", save_all=True, append_images=[IMAGE]),
    "tiles": pyvips.Image.black(300, 300).tiffsave_buffer(tile=True),
}


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "AVIF", "GIF", "TIFF"])
async def test_half_of_a_photo_is_refused(assert_upload_refused, image_format):
    content = encode_image(IMAGE, image_format)

    await assert_upload_refused(content[: len(content) // 2], "media_damaged")


@pytest.mark.parametrize("layout", TIFF_BY_LAYOUT)
async def test_whole_tiff_is_accepted(process_file, layout):
    assert (await process_file(TIFF_BY_LAYOUT[layout]))["status"] == "ready"


@pytest.mark.parametrize("layout", TIFF_BY_LAYOUT)
async def test_tiff_without_its_last_bytes_is_refused(assert_upload_refused, layout):
    await assert_upload_refused(TIFF_BY_LAYOUT[layout][:-20], "media_damaged")


async def test_embedded_thumbnail_does_not_hide_truncation(assert_upload_refused):
    await assert_upload_refused(encode_image(IMAGE, comment=PHOTO)[:-200], "media_damaged")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(PHOTO + bytes(100_000), id="motion_photo"),
        pytest.param(PHOTO[:-2] + bytes(100) + b"SEFT", id="samsung_panorama"),
        pytest.param(encode_image(IMAGE, "GIF") + bytes(100_000), id="padded_gif"),
    ],
)
async def test_photo_with_appended_data_is_accepted(public_memorial, upload_file, content):
    assert (await upload_file(public_memorial, content)).status_code == 201
