"""The socket is connected to a second process. Writes go through the tests' own process."""

import json
from contextlib import contextmanager

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.support.database import terminate_connections
from tests.support.process import TIMEOUT_SECONDS
from tests.support.records import build_customer

POLICY_VIOLATION = 1008


@pytest.fixture
def open_socket(server_process):
    @contextmanager
    def open_with_message(first_message):
        with connect(f"ws://127.0.0.1:{server_process.port}/sync/live", proxy=None) as socket:
            socket.send(first_message)
            yield socket

    return open_with_message


@pytest.fixture
def staff_socket(open_socket, staff):
    with open_socket(json.dumps({"accessToken": staff.token})) as socket:
        receive_cursor(socket)
        yield socket


def receive_cursor(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))["latestCursor"]


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as raised:
        socket.recv(TIMEOUT_SECONDS)
    return raised.value.rcvd.code


def test_the_first_message_is_the_latest_cursor(open_socket, owner):
    with open_socket(json.dumps({"accessToken": owner.token})) as socket:
        assert receive_cursor(socket) == owner.pull_page()["latestCursor"]


def test_a_push_to_another_process_is_announced(owner, staff_socket):
    owner.push_records(build_customer(owner))

    assert receive_cursor(staff_socket) == owner.pull_page()["latestCursor"]


def test_a_push_of_another_shop_is_not_announced(owner, other_owner, staff_socket):
    other_owner.push_records(*(build_customer(other_owner) for _ in range(10)))
    owner.push_records(build_customer(owner))

    assert receive_cursor(staff_socket) == owner.pull_page()["latestCursor"]


@pytest.mark.parametrize("path", ["/members/{0.member_id}", "/devices/{0.device_id}"])
def test_a_removal_is_announced_and_closes_the_socket(owner, staff, staff_socket, path):
    cursor = owner.pull_page()["cursor"]

    owner.send_request("DELETE", path.format(staff))

    assert receive_cursor(staff_socket) > cursor
    assert receive_close_code(staff_socket) == POLICY_VIOLATION


def test_a_revoked_token_receives_no_cursor(open_socket, owner, staff):
    owner.send_request("DELETE", f"/members/{staff.member_id}")

    with open_socket(json.dumps({"accessToken": staff.token})) as socket:
        assert receive_close_code(socket) == POLICY_VIOLATION


@pytest.mark.parametrize("first_message", ['{"accessToken": "abc"}', "{}", "text", b"\xff"])
def test_an_invalid_first_message_closes_the_socket(open_socket, first_message):
    with open_socket(first_message) as socket:
        assert receive_close_code(socket) == POLICY_VIOLATION


def test_updates_resume_after_the_database_connections_are_lost(owner, staff_socket, database):
    terminate_connections(database)

    owner.push_records(build_customer(owner))

    assert receive_cursor(staff_socket) == owner.pull_page()["latestCursor"]
