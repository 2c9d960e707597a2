from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image, PngImagePlugin

from app.engines.chart_image.decoding import (
    MAX_IMAGE_BYTES,
    MAX_SIDE_LENGTH,
    ImageTooLargeError,
    UnreadableImageError,
    decode_image,
    sanitize_image,
)

FORMATS = ["PNG", "JPEG", "WEBP", "HEIF"]


def encode(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_noise():
    return Image.fromarray(np.random.default_rng(1).integers(0, 255, (64, 96, 3), np.uint8))


@pytest.mark.parametrize("image_format", FORMATS)
def test_accepted_format_is_decoded(image_format):
    pixels = decode_image(encode(Image.new("RGB", (96, 64), (200, 30, 30)), image_format))

    assert pixels.shape == (64, 96, 3)
    assert pixels[32, 48].tolist() == pytest.approx([200, 30, 30], abs=5)


@pytest.mark.parametrize("image_format", FORMATS)
def test_exif_rotation_is_applied_once(image_format):
    image = Image.new("RGB", (96, 64), "black")
    image.paste("white", (0, 0, 48, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    pixels = decode_image(sanitize_image(encode(image, image_format, exif=exif.tobytes())).content)

    assert pixels.shape == (96, 64, 3)
    assert pixels[10, 32, 0] > 200 > pixels[86, 32, 0]


@pytest.mark.parametrize("image_format", FORMATS)
def test_exif_is_removed(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private-owner"
    content = encode(build_noise(), image_format, exif=exif.tobytes())

    assert b"private-owner" in content
    assert b"private-owner" not in sanitize_image(content).content


def test_png_text_and_trailing_data_are_removed():
    text = PngImagePlugin.PngInfo()
    text.add_text("Comment", "private-note")

    assert (
        b"private" not in sanitize_image(encode(build_noise(), "PNG", pnginfo=text) + b"private-tail").content
    )


def test_jpeg_comment_is_removed():
    assert b"private" not in sanitize_image(encode(build_noise(), "JPEG", comment="private-note")).content


def test_screenshot_pixels_are_kept_exactly():
    sanitized = sanitize_image(encode(build_noise(), "PNG"))

    assert sanitized.media_type == "image/png"
    assert np.array_equal(decode_image(sanitized.content), np.array(build_noise()))


def test_transparency_becomes_white():
    assert decode_image(encode(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")).min() == 255


def test_large_photo_is_reduced():
    sanitized = sanitize_image(encode(Image.new("RGB", (4000, 3000)), "JPEG"))

    assert (sanitized.width, sanitized.height) == (MAX_SIDE_LENGTH, 2400)


def test_file_over_the_byte_limit_is_refused():
    with pytest.raises(ImageTooLargeError, match="15 MB"):
        sanitize_image(bytes(MAX_IMAGE_BYTES + 1))


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_length", [7072, 10_000, 14_000])
def test_image_over_the_pixel_limit_is_refused_from_its_header(side_length):
    header = encode(Image.new("1", (side_length, side_length)), "PNG", compress_level=1)[:100]

    with pytest.raises(ImageTooLargeError, match="50 megapixels"):
        sanitize_image(header)


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_file_is_refused(image_format):
    content = encode(build_noise(), image_format)

    with pytest.raises(UnreadableImageError):
        sanitize_image(content[: len(content) // 2])


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7", b"<svg/>", encode(Image.new("RGB", (8, 8)), "GIF")])
def test_other_file_type_is_refused(content):
    with pytest.raises(UnreadableImageError, match="PNG, JPEG, WebP or HEIC"):
        sanitize_image(content)
