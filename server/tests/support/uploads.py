from io import BytesIO

from httpx2 import Response
from PIL import Image

from tests.support.api import SignedInDevice, get_json


def encode_image(image_format: str = "PNG", size: tuple[int, int] = (64, 64)) -> bytes:
    output = BytesIO()
    Image.new("1" if image_format == "PNG" else "RGB", size).save(output, image_format)
    return output.getvalue()


def send_upload(device: SignedInDevice, content: bytes, name: str = "logo.png") -> Response:
    return device.client.post(
        "/files",
        files={"file": (name, content, "image/png")},
        headers={"Authorization": f"Bearer {device.token}"},
    )


def upload_file(owner: SignedInDevice, content: bytes) -> str:
    return get_json(send_upload(owner, content))["fileId"]
