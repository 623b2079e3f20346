"""Generated bad input on every route of the OpenAPI file. A new route needs a sample body here."""

import json
from urllib.parse import quote

import hypothesis
import pytest
from hypothesis import strategies

from sugi.app import create_api
from sugi.body_limit import MAX_BODY_BYTES
from sugi.database import generate_id
from tests.support.api import SHOP_REQUEST, build_headers, generate_phone
from tests.support.catalogue import build_records_by_type
from tests.support.uploads import encode_image, send_upload

OPERATIONS = {
    (method.upper(), path): operation
    for path, path_item in create_api().openapi()["paths"].items()
    for method, operation in path_item.items()
}
BODY_ROUTES = [route for route, operation in OPERATIONS.items() if "requestBody" in operation]
JSON_PATHS = [path for _, path in BODY_ROUTES if path != "/files"]
PARAMETERS = [
    (method, path, parameter["name"])
    for (method, path), operation in OPERATIONS.items()
    for parameter in operation.get("parameters", [])
]

# JSON that is invalid for every field.
INVALID_VALUES = {
    "NUL": r'"a\u0000"',
    "lone surrogate": r'"a\ud800"',
    "long text": json.dumps("9" * 5000),
    "huge integer": "9" * 30,
    "infinite number": "1e999",
    "NaN": "NaN",
    "wrong type": '[{"a":[]}]',
    "nesting": "[" * 300 + "]" * 300,
}
INVALID_BODIES = {
    "empty": b"",
    "binary": bytes(range(256)),
    "deep nesting": b'{"a":' * 100_000 + b"1" + b"}" * 100_000,
    "huge number": b"9" * 100_000,
    "oversize": bytes(2 * MAX_BODY_BYTES),
}
CONTENT_TYPES = ["application/json", "multipart/form-data; boundary=a", "multipart/form-data", ""]
PLACEHOLDER = "<value>"

JSON_VALUES = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(),
    lambda values: strategies.lists(values) | strategies.dictionaries(strategies.text(), values),
    max_leaves=5,
)
generate_examples = hypothesis.settings(
    max_examples=40,
    deadline=None,
    derandomize=True,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)


@pytest.fixture(scope="module")
def owner(api):
    return api.create_shop()


@pytest.fixture(scope="module")
def post_body(api, owner):
    setup_token = api.verify_phone(generate_phone())["accessToken"]

    def post_content(path, content, content_type="application/json"):
        headers = build_headers(setup_token if path == "/shops" else owner.token)
        return api.client.post(
            path, content=content, headers=headers | {"Content-Type": content_type}
        )

    return post_content


@pytest.fixture(scope="module")
def stored_records(owner):
    records = list(build_records_by_type(owner).values())
    owner.push_records(*records)
    return records


@pytest.fixture(scope="module")
def valid_bodies(owner, stored_records):
    phone, address = generate_phone(), "owner@example.com"
    verification = {
        "phone": phone,
        "code": "123456",
        "installationId": generate_id(),
        "deviceName": "Redmi",
        "knownDevices": [{"shopId": owner.shop_id, "deviceLetter": "A"}],
    }
    return {
        "/sync/push": {"records": [stored_records[0]]},
        "/auth/otp/request": {"phone": phone},
        "/auth/otp/verify": verification,
        "/shops": SHOP_REQUEST,
        "/members": {"phone": generate_phone(), "name": "गणेश"},
        "/mail-address/request": {"address": address},
        "/mail-address/verify": {"address": address, "code": "123456"},
    }


def generate_variants(value):
    """Yield a copy of `value` for each of its nodes, with PLACEHOLDER in place of that node."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in generate_variants(child))
    elif isinstance(value, list):
        yield from ([variant, *value[1:]] for variant in generate_variants(value[0]))


def list_templates(value):
    return [json.dumps(variant) for variant in generate_variants(value)]


@pytest.fixture(scope="module")
def record_templates(stored_records):
    return [template for record in stored_records for template in list_templates(record)]


def fill_template(template, json_text):
    return template.replace(json.dumps(PLACEHOLDER), json_text)


@pytest.mark.parametrize("path", JSON_PATHS)
def test_the_sample_bodies_pass_validation(post_body, valid_bodies, path):
    assert post_body(path, json.dumps(valid_bodies[path])).status_code in (200, 400)


@pytest.mark.parametrize("case", INVALID_VALUES)
@pytest.mark.parametrize("path", JSON_PATHS)
def test_an_invalid_value_in_any_field_gives_422(post_body, valid_bodies, path, case):
    for template in list_templates(valid_bodies[path]):
        response = post_body(path, fill_template(template, INVALID_VALUES[case]))
        assert response.status_code == 422, template


@pytest.mark.parametrize("path", JSON_PATHS)
@generate_examples
@hypothesis.given(data=strategies.data(), value=JSON_VALUES)
def test_an_arbitrary_value_in_any_field_gives_no_5xx(post_body, valid_bodies, path, data, value):
    template = data.draw(strategies.sampled_from(list_templates(valid_bodies[path])))

    assert post_body(path, fill_template(template, json.dumps(value))).status_code < 500


@pytest.mark.parametrize("case", INVALID_VALUES)
def test_an_invalid_value_in_any_record_field_is_rejected(post_body, record_templates, case):
    records = [fill_template(template, INVALID_VALUES[case]) for template in record_templates]

    response = post_body("/sync/push", f'{{"records":[{",".join(records)}]}}')

    assert response.status_code == 422
    assert len(response.json()["rejections"]) == len(records)


@generate_examples
@hypothesis.given(data=strategies.data(), value=JSON_VALUES)
def test_an_arbitrary_value_in_any_record_field_gives_no_5xx(
    post_body, record_templates, data, value
):
    record = fill_template(data.draw(strategies.sampled_from(record_templates)), json.dumps(value))

    assert post_body("/sync/push", f'{{"records":[{record}]}}').status_code < 500


@pytest.mark.parametrize("case", INVALID_BODIES)
@pytest.mark.parametrize("path", [path for _, path in BODY_ROUTES])
def test_an_invalid_body_of_any_type_is_refused(post_body, path, case):
    for content_type in CONTENT_TYPES:
        assert post_body(path, INVALID_BODIES[case], content_type).status_code in (413, 422)


@pytest.mark.parametrize(
    "value", ["\x00", "9" * 5000, "-1", "1e999", "पाटील", "a b"], ids=lambda value: ascii(value[:8])
)
@pytest.mark.parametrize(("method", "path", "name"), PARAMETERS)
def test_an_invalid_parameter_gives_422(owner, method, path, name, value):
    template = path if name in path else f"{path}?{name}={{{name}}}"

    response = owner.send_request(method, template.format_map({name: quote(value)}))

    assert response.status_code == 422


@pytest.mark.parametrize("token", [b"", b"\xff", b"a.b.c", b"e30.e30.", b"A" * 5000], ids=len)
@pytest.mark.parametrize(
    "route", [route for route in OPERATIONS if "security" in OPERATIONS[route]], ids=" ".join
)
def test_a_malformed_token_gives_401(client, route, token):
    response = client.request(*route, json={}, headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
@generate_examples
@hypothesis.given(data=strategies.data(), patch=strategies.binary(min_size=1, max_size=4))
def test_a_corrupted_image_gives_no_5xx(owner, image_format, data, patch):
    content = encode_image(image_format)
    index = data.draw(strategies.integers(0, len(content)))

    response = send_upload(owner, content[:index] + patch + content[index + len(patch) :])

    assert response.status_code < 500


@pytest.mark.parametrize("case", INVALID_VALUES)
def test_an_invalid_websocket_message_closes_with_1008(client, case):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_text(f'{{"accessToken":{INVALID_VALUES[case]}}}')

        assert websocket.receive()["code"] == 1008
