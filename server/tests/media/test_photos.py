import blurhash
import pytest
import pyvips
from PIL import ExifTags, Image

from tests.media.samples import BLUE, PHOTO, RED, create_marked_image, download_image, encode_image


def approximate_color(color):
    return pytest.approx(color, abs=12)


@pytest.fixture
def render_photo(client, process_file):
    async def render_photo(content):
        return await download_image(client, (await process_file(content))["url"])

    return render_photo


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "AVIF", "GIF", "TIFF"])
async def test_supported_format_is_rendered(render_photo, image_format):
    image = await render_photo(encode_image(create_marked_image((121, 81)), image_format))

    assert (image.format, image.size) == ("WEBP", (121, 81))
    assert image.getpixel((10, 10)) == approximate_color(RED)


async def test_photo_has_three_sizes(client, process_file):
    item = await process_file(encode_image(create_marked_image((4032, 3024))))

    urls = [item["image"][name] for name in ("smallUrl", "mediumUrl", "largeUrl")]
    sizes = [(await download_image(client, url)).size for url in urls]
    assert sizes == [(533, 400), (1280, 960), (2000, 1500)]
    assert (item["width"], item["height"]) == (2000, 1500)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((1, 1), (1, 1)), ((20000, 2), (4000, 1)), ((900, 9000), (400, 4000))],
)
async def test_extreme_aspect_ratio_is_rendered(render_photo, size, expected_size):
    image = await render_photo(encode_image(Image.new("RGB", size)))

    assert image.size == expected_size


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize(
    ("orientation", "transposition"),
    [
        (3, Image.Transpose.ROTATE_180),
        (5, Image.Transpose.TRANSPOSE),
        (6, Image.Transpose.ROTATE_90),
    ],
)
async def test_photo_is_upright(render_photo, image_format, orientation, transposition):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_image = create_marked_image().transpose(transposition)

    image = await render_photo(encode_image(stored_image, image_format, exif=exif.tobytes()))

    assert image.size == (120, 80)
    assert image.getpixel((10, 10)) == approximate_color(RED)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP"])
async def test_rendition_has_no_metadata(render_photo, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    content = encode_image(create_marked_image(), image_format, exif=exif.tobytes(), xmp=b"<x/>")

    image = await render_photo(content)

    assert image.info.keys().isdisjoint({"exif", "xmp", "icc_profile"})


@pytest.mark.parametrize("mode", ["RGBA", "LA"])
async def test_transparency_becomes_white(render_photo, mode):
    image = await render_photo(encode_image(Image.new(mode, (1600, 1600)), "PNG"))

    assert image.getpixel((10, 10)) == approximate_color((255, 255, 255))


@pytest.mark.parametrize("image_format", ["PNG", "TIFF", "HEIF"])
async def test_16_bit_grey_is_not_clipped(render_photo, image_format):
    image = await render_photo(encode_image(Image.new("I;16", (64, 64), 0x8000), image_format))

    assert image.getpixel((10, 10)) == approximate_color((128, 128, 128))


async def test_cmyk_becomes_srgb(render_photo):
    image = await render_photo(encode_image(Image.new("CMYK", (64, 64), (0, 255, 255, 0))))

    assert image.getpixel((10, 10)) == pytest.approx(RED, abs=50)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
async def test_display_p3_becomes_srgb(render_photo, image_format):
    srgb_color = (230, 30, 30)
    srgb_pixel = pyvips.Image.new_from_memory(bytes(srgb_color), 1, 1, 3, "uchar")
    p3_pixel = srgb_pixel.copy(interpretation="srgb").icc_transform("p3", input_profile="srgb")
    p3_image = Image.new("RGB", (64, 64), tuple(map(int, p3_pixel(0, 0))))
    profile = p3_pixel.get("icc-profile-data")

    image = await render_photo(encode_image(p3_image, image_format, icc_profile=profile))

    assert image.getpixel((10, 10)) == approximate_color(srgb_color)


async def test_corrupt_color_profile_is_ignored(render_photo):
    image = await render_photo(encode_image(create_marked_image(), icc_profile=b"corrupt" * 40))

    assert image.getpixel((10, 10)) == approximate_color(RED)


async def test_data_after_the_image_is_ignored(render_photo):
    motion_photo = PHOTO + b"\x00\x00\x00\x18ftypmp42" + bytes(500)

    assert (await render_photo(motion_photo)).size == (120, 80)


async def test_placeholder_has_the_color_of_the_photo(process_file):
    item = await process_file(encode_image(Image.new("RGB", (64, 64), BLUE)))

    center_pixel = blurhash.decode(item["image"]["placeholder"], 4, 4)[2][2]
    assert tuple(center_pixel) == approximate_color(BLUE)
