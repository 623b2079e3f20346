"""Validation of an uploaded image by its content. The file name and declared type are ignored."""

from io import BytesIO

from PIL import Image

from sugi.errors import ApiError, ErrorCode

MAX_IMAGE_BYTES = 2 * 1024 * 1024
# A phone decodes the image for each bill, at 4 bytes a pixel.
MAX_PIXEL_COUNT = 25_000_000
PNG_SIGNATURE = b"\x89PNG"


def validate_image(content: bytes) -> None:
    if len(content) > MAX_IMAGE_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The file exceeds {MAX_IMAGE_BYTES} bytes.")
    pixel_limit_error = ApiError(
        ErrorCode.PAYLOAD_TOO_LARGE, f"The image exceeds {MAX_PIXEL_COUNT} pixels."
    )
    try:
        with Image.open(BytesIO(content), formats=("PNG", "JPEG")) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise pixel_limit_error
            image.load()
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "The file is not a complete PNG or JPEG image."
        ) from error


def get_media_type(content: bytes) -> str:
    """`content` must have passed `validate_image`."""
    return "image/png" if content.startswith(PNG_SIGNATURE) else "image/jpeg"
