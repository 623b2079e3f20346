import hashlib

import pytest

from sugi.files.images import MAX_IMAGE_BYTES
from sugi.files.router import MAX_FILE_COUNT
from sugi.storage import get_file_directory
from tests.support.api import get_error, get_json
from tests.support.uploads import encode_image, send_upload, upload_file

INVALID_CONTENTS = {
    "empty": b"",
    "SVG": b"<svg/>",
    "GIF": encode_image("GIF"),
    "PNG signature only": encode_image()[:8],
    "truncated PNG": encode_image()[:45],
    "truncated JPEG": encode_image("JPEG")[:-20],
}


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_staff_download_what_the_owner_uploaded(owner, staff, image_format):
    content = encode_image(image_format)

    response = staff.send_request("GET", f"/files/{upload_file(owner, content)}")

    assert response.content == content
    assert response.headers["Content-Type"] == f"image/{image_format.lower()}"


def test_a_file_is_named_by_its_content_only(settings, owner):
    expected_id = hashlib.sha256(encode_image()).hexdigest()

    body = get_json(send_upload(owner, encode_image(), name="../logo.png"))

    assert body == {"fileId": expected_id}
    directory = get_file_directory(settings, owner.shop_id)
    assert [path.name for path in directory.iterdir()] == [expected_id]


@pytest.mark.parametrize("case", INVALID_CONTENTS)
def test_other_content_is_refused(owner, case):
    assert get_error(send_upload(owner, INVALID_CONTENTS[case])) == (422, "invalid_image")


def test_a_file_at_the_size_limit_is_accepted(owner):
    assert send_upload(owner, encode_image().ljust(MAX_IMAGE_BYTES)).status_code == 200


@pytest.mark.parametrize("byte_count", [MAX_IMAGE_BYTES + 1, 2 * MAX_IMAGE_BYTES])
def test_a_larger_file_is_refused(owner, byte_count):
    response = send_upload(owner, encode_image().ljust(byte_count))

    assert get_error(response) == (413, "payload_too_large")


def test_a_small_file_with_too_many_pixels_is_refused(owner):
    response = send_upload(owner, encode_image(size=(6000, 6000)))

    assert get_error(response) == (413, "payload_too_large")


def test_a_file_beyond_the_count_limit_is_refused(settings, owner):
    directory = get_file_directory(settings, owner.shop_id)
    directory.mkdir(parents=True)
    for index in range(MAX_FILE_COUNT):
        (directory / f"{index:064x}").touch()

    assert get_error(send_upload(owner, encode_image())) == (409, "file_limit_reached")


def test_the_list_holds_only_the_files_of_the_shop(owner, staff, other_owner):
    file_id = upload_file(owner, encode_image())
    upload_file(other_owner, encode_image("JPEG"))

    assert get_json(staff.send_request("GET", "/files")) == [file_id]


def test_staff_cannot_upload(staff):
    assert get_error(send_upload(staff, encode_image())) == (403, "forbidden")


def test_another_shop_cannot_download(owner, other_owner):
    file_id = upload_file(owner, encode_image())

    assert get_error(other_owner.send_request("GET", f"/files/{file_id}")) == (404, "not_found")


def test_a_download_needs_a_token(client, owner):
    file_id = upload_file(owner, encode_image())

    assert get_error(client.get(f"/files/{file_id}")) == (401, "invalid_token")
