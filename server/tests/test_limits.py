import http.client
import json

import pytest

from sugi.body_limit import MAX_BODY_BYTES
from tests.support.api import build_headers, get_error
from tests.support.process import TIMEOUT_SECONDS


def send_raw_push(client, owner, content):
    return client.post("/sync/push", content=content, headers=build_headers(owner.token))


def send_unfinished_push(port, headers, body):
    """Return the error of a request whose body never ends."""
    connection = http.client.HTTPConnection("127.0.0.1", port, timeout=TIMEOUT_SECONDS)
    connection.request("POST", "/sync/push", body, headers)
    with connection.getresponse() as response:
        error = response.status, json.load(response)["code"]
    connection.close()
    return error


def test_a_body_at_the_limit_is_accepted(client, owner):
    assert send_raw_push(client, owner, b'{"records":[]}'.ljust(MAX_BODY_BYTES)).status_code == 200


def test_a_declared_length_above_the_limit_is_refused_before_the_body(server_process):
    headers = {"Content-Length": str(MAX_BODY_BYTES + 1)}

    assert send_unfinished_push(server_process.port, headers, b"") == (413, "payload_too_large")


def test_a_chunked_body_is_refused_when_it_passes_the_limit(server_process):
    chunk = b"%x\r\n%s\r\n" % (MAX_BODY_BYTES + 1, b" " * (MAX_BODY_BYTES + 1))

    error = send_unfinished_push(server_process.port, {"Transfer-Encoding": "chunked"}, chunk)

    assert error == (413, "payload_too_large")


INVALID_BODIES = {
    "empty": b"",
    "truncated": b'{"records":[',
    "not UTF-8": b'{"records":["\xff"]}',
    "not an object": b"[]",
    "records not a list": b'{"records":{}}',
    "deep nesting": b"[" * 100_000 + b"]" * 100_000,
    "huge number": b'{"records":[' + b"9" * 100_000 + b"]}",
    "lone surrogate in a key": b'{"records":[],"\\ud800":1}',
}


@pytest.mark.parametrize("case", INVALID_BODIES)
def test_an_invalid_body_is_refused(client, owner, case):
    assert get_error(send_raw_push(client, owner, INVALID_BODIES[case])) == (422, "invalid_request")


@pytest.mark.parametrize("name", ["a\x00", "a\ud800"], ids=ascii)
def test_text_that_postgresql_cannot_store_is_refused(owner, name):
    response = owner.send_request("POST", "/members", {"phone": "+919000000002", "name": name})

    assert get_error(response) == (422, "invalid_request")


def test_an_unknown_path_is_an_error_response(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
