"""Verifies an uploaded image and encodes it again without its metadata."""

import struct
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from jobslip.errors import ApiError, ErrorCode
from jobslip.media.schemas import PhotoVariant

MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 85
# Ordered by size, because each variant is reduced from the one before.
MAX_EDGE_PIXELS = {PhotoVariant.FULL: 2000, PhotoVariant.THUMBNAIL: 400}


@dataclass(frozen=True)
class EncodedImage:
    content_type: str
    variants: dict[PhotoVariant, bytes]


def encode_image(file: BinaryIO) -> EncodedImage:
    """Encode each variant upright, as PNG if `file` is a PNG and otherwise as JPEG."""
    try:
        with Image.open(file, formats=["JPEG", "PNG"]) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image_format = "PNG" if source.format == "PNG" else "JPEG"
            image = _decode_pixels(source)
            variants = {
                variant: _encode_variant(image, max_edge, image_format)
                for variant, max_edge in MAX_EDGE_PIXELS.items()
            }
    except Image.DecompressionBombError as error:
        message = f"file has more than {MAX_PIXEL_COUNT} pixels"
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, message, "file") from error
    # Pillow reports corrupt pixels and corrupt EXIF data with all of these.
    except (OSError, ValueError, SyntaxError, TypeError, struct.error) as error:
        message = "file is not a complete JPEG or PNG image"
        raise ApiError(ErrorCode.INVALID_IMAGE, message, "file") from error
    return EncodedImage(Image.MIME[image_format], variants)


def _decode_pixels(source: Image.Image) -> Image.Image:
    # `exif_transpose` would write the EXIF block back into `info`, and fail on a damaged tag.
    source.getexif()  # Caches the orientation.
    for key in ("exif", "Raw profile type exif"):
        source.info.pop(key, None)
    ImageOps.exif_transpose(source, in_place=True)
    if source.mode == "I;16":  # `convert` would clip 16-bit values instead of scaling them.
        source = source.point(lambda value: value / 256)
    mode = "RGBA" if source.has_transparency_data else "RGB"
    image = source if source.mode == mode else source.convert(mode)
    image.info.clear()
    return image


def _encode_variant(image: Image.Image, max_edge: int, image_format: str) -> bytes:
    image.thumbnail((max_edge, max_edge))
    output = BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY)
    return output.getvalue()
