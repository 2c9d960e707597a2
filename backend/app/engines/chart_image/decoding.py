"""Decodes uploaded images within the size limits, and re-encodes them without metadata."""

from dataclasses import dataclass
from io import BytesIO

import numpy as np
import pillow_heif
from PIL import Image, ImageOps

from app.engines.chart_image.types import ColorImage

MAX_IMAGE_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
# Keeps a phone screenshot at its own resolution.
MAX_SIDE_LENGTH = 3200

_ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP", "HEIF")
# MPO is the multi-picture JPEG that phone cameras write.
_CAMERA_FORMATS = ("JPEG", "MPO", "HEIF")
_TOO_MANY_PIXELS_MESSAGE = "This image is larger than 50 megapixels. Send a screenshot or a smaller photo."

pillow_heif.register_heif_opener(thumbnails=False, decode_threads=1)


class ImageError(ValueError):
    """The image is refused. The message is written for the user."""


class ImageTooLargeError(ImageError):
    pass


class UnreadableImageError(ImageError):
    pass


@dataclass(frozen=True, slots=True)
class SanitizedImage:
    content: bytes
    media_type: str
    width: int
    height: int


def sanitize_image(content: bytes) -> SanitizedImage:
    """Return the upright pixels of `content` in a new file that has no metadata. Raises `ImageError`."""
    image, source_format = _load_upright_image(content)
    image.info.clear()
    output = BytesIO()
    if source_format in _CAMERA_FORMATS:
        # Chroma subsampling would erase the color of one-pixel wicks.
        image.save(output, "JPEG", quality=93, subsampling=0)
        media_type = "image/jpeg"
    else:
        image.save(output, "PNG", compress_level=2)
        media_type = "image/png"
    return SanitizedImage(output.getvalue(), media_type, image.width, image.height)


def decode_image(content: bytes) -> ColorImage:
    """Return the upright RGB pixels of `content`. Raises `ImageError`."""
    image, _ = _load_upright_image(content)
    return np.array(image)


def _load_upright_image(content: bytes) -> tuple[Image.Image, str | None]:
    """Return an RGB image with no side over `MAX_SIDE_LENGTH`, and the format of `content`."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError("This image is larger than 15 MB. Send a screenshot or a smaller photo.")
    try:
        source = Image.open(BytesIO(content), formats=_ACCEPTED_FORMATS)
        # Only the header has been read at this point.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        source.thumbnail((MAX_SIDE_LENGTH, MAX_SIDE_LENGTH), Image.Resampling.BOX, reducing_gap=1.0)
        return _convert_to_rgb(ImageOps.exif_transpose(source)), source.format
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(_TOO_MANY_PIXELS_MESSAGE) from error
    # Pillow's and libheif's decoders report damaged data with all of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise UnreadableImageError(
            "This file can’t be opened as an image. Send a PNG, JPEG, WebP or HEIC picture."
        ) from error


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA")).convert("RGB")
