"""The sender against the real gammu-smsd, with its dummy phone: `pytest -m gammu`."""

import subprocess

import pytest
from fastapi.testclient import TestClient

from dev.senders import extract_code
from sugi.app import create_app
from sugi.auth.router import SMS_TEMPLATE
from sugi.sms.gammu import GammuSmsSender
from tests.support.api import Api, generate_phone, get_error, get_json
from tests.support.process import wait_until

pytestmark = pytest.mark.gammu

CONFIG_TEMPLATE = """
[gammu]
model = dummy
connection = none
device = {directory}/phone

[smsd]
service = files
logfile = {directory}/smsd.log
commtimeout = 1
inboxpath = {directory}/inbox/
outboxpath = {directory}/outbox/
sentsmspath = {directory}/sent/
errorsmspath = {directory}/error/
"""


@pytest.fixture
def config_path(tmp_path):
    for name in ("phone", "inbox", "outbox", "sent", "error"):
        (tmp_path / name).mkdir()
    (tmp_path / "smsdrc").write_text(CONFIG_TEMPLATE.format(directory=tmp_path))
    return tmp_path / "smsdrc"


@pytest.fixture
def gammu_api(settings, mail_sender, config_path):
    sender = GammuSmsSender(config_path)
    with TestClient(
        create_app(settings=settings, sms_sender=sender, mail_sender=mail_sender)
    ) as client:
        yield Api(client, sender)


@pytest.fixture
def run_daemon(config_path):
    command = ["gammu-smsd-monitor", "--config", config_path, "--loops", "1", "--delay", "0"]
    with subprocess.Popen(["gammu-smsd", "--config", config_path]) as daemon:
        try:
            wait_until(lambda: b"IMEI: 9" in subprocess.run(command, capture_output=True).stdout)
            yield
        finally:
            daemon.terminate()


def send_and_read_sms(api, phone, directory):
    """Return the text that the daemon transmitted to `phone`."""
    get_json(api.send_code_request(phone))
    wait_until(lambda: b"Renamed" in (directory / "smsd.log").read_bytes())
    [path] = (directory / "sent").glob(f"*_{phone}_*")
    text_line = next(line for line in path.read_bytes().splitlines() if line.startswith(b"Text00"))
    return bytes.fromhex(text_line.split()[-1].decode()).decode("utf-16-be")


@pytest.mark.usefixtures("run_daemon")
def test_the_transmitted_code_signs_in(gammu_api, tmp_path):
    phone = generate_phone()

    text = send_and_read_sms(gammu_api, phone, tmp_path)

    assert text == SMS_TEMPLATE.format(code=extract_code(text))
    assert get_json(gammu_api.verify_code(phone, extract_code(text)))["isNewShop"]


@pytest.mark.usefixtures("run_daemon")
def test_the_code_is_not_in_the_log_of_the_daemon(gammu_api, tmp_path):
    text = send_and_read_sms(gammu_api, generate_phone(), tmp_path)

    assert f" {extract_code(text)}".encode() not in (tmp_path / "smsd.log").read_bytes()


def test_a_stopped_daemon_fails_the_request_and_queues_nothing(gammu_api, tmp_path):
    response = gammu_api.send_code_request(generate_phone())

    assert get_error(response) == (503, "sms_send_failed")
    assert list((tmp_path / "outbox").iterdir()) == []
