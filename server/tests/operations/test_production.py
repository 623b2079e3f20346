import json
import re
import sys

import pytest

from dev.app import DevSettings
from dev.senders import extract_code
from sugi.cli import main
from tests.support.api import Api
from tests.support.process import run_server, wait_until
from tests.support.production import FakeGammu, build_production_environment

SERVE_COMMAND = [sys.executable, "-m", "sugi", "serve"]


@pytest.fixture(scope="module")
def gammu(tmp_path_factory):
    return FakeGammu(tmp_path_factory.mktemp("gammu"))


@pytest.fixture(scope="module")
def environment(database_url, gammu):
    return build_production_environment(database_url, gammu)


@pytest.fixture(scope="module")
def log_path(gammu):
    return gammu.directory / "server.log"


@pytest.fixture(scope="module")
def production_api(environment, gammu, log_path):
    with (
        log_path.open("w") as log_file,
        run_server(SERVE_COMMAND, environment, stderr=log_file) as server,
    ):
        yield Api(server.client, gammu)


def wait_for_log_line(log_path, response):
    request_id = response.headers["X-Request-ID"]
    wait_until(lambda: request_id in log_path.read_text())
    lines = map(json.loads, log_path.read_text().splitlines())
    return next(line for line in lines if line["request_id"] == request_id)


@pytest.mark.parametrize(
    ("name", "value", "message"),
    [
        ("TOKEN_SECRET", "4f9a1c", "TOKEN_SECRET: .* at least 32"),
        ("TOKEN_SECRET", "ab" * 32, "TOKEN_SECRET: .* not random"),
        ("TOKEN_SECRET", DevSettings().token_secret.get_secret_value(), "not random"),
        ("GAMMU_CONFIG_PATH", "", "GAMMU_CONFIG_PATH: Path does not point to a file"),
        ("PATH", "", "install gammu-smsd"),
        ("MAIL_FROM", "", "MAIL_FROM"),
        ("STORAGE_DIRECTORY", __file__, "STORAGE_DIRECTORY"),
    ],
)
def test_it_refuses_to_start_with_a_bad_setting(environment, monkeypatch, name, value, message):
    for variable_name, variable_value in (environment | {name: value}).items():
        monkeypatch.setenv(variable_name, variable_value)

    with pytest.raises(SystemExit, match=message):
        main(["serve", "--port", "0"])


@pytest.mark.parametrize("path", ["/dev/sms", "/dev/mail", "/dev/destroy"])
def test_it_has_no_development_routes(production_api, path):
    assert production_api.client.get(path).json()["message"] == "Not Found"


def test_a_request_is_logged_as_json_with_its_id(production_api, log_path):
    response = production_api.client.get("/files/abc")

    line = wait_for_log_line(log_path, response)

    assert (line["method"], line["route"], line["status"]) == ("GET", "/files/{fileId}", 401)


def test_the_log_holds_no_code_token_or_phone(production_api, gammu, log_path):
    owner = production_api.create_shop()
    wait_for_log_line(log_path, owner.send_push())

    log = log_path.read_text()

    code = extract_code(gammu.last_text_by_phone[owner.phone])
    assert not re.search(rf"\b{code}\b", log)
    assert owner.token not in log
    assert owner.phone[3:] not in log
