"""The wheel in a new virtual environment outside the checkout: `pytest -m wheel`."""

import os
import shutil
import subprocess
import sys

import pytest

from dev.database import create_database_if_missing
from tests.support import records
from tests.support.api import Api
from tests.support.database import reserve_database_url
from tests.support.process import SERVER_DIRECTORY, run_server
from tests.support.production import FakeGammu, build_production_environment

pytestmark = pytest.mark.wheel


@pytest.fixture(scope="module")
def bin_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    ignored = shutil.ignore_patterns(".*", "build", "*.egg-info", "__pycache__")
    shutil.copytree(SERVER_DIRECTORY, directory / "source", ignore=ignored)

    def run_command(*command):
        subprocess.run(command, cwd=directory, check=True)

    run_command(sys.executable, "-m", "build", "--no-isolation", "--outdir=dist", "source")
    shutil.rmtree(directory / "source")
    run_command(sys.executable, "-m", "venv", "venv")
    [wheel_path] = directory.glob("dist/*.whl")
    lock_path = SERVER_DIRECTORY / "requirements.txt"
    run_command("venv/bin/pip", "install", "--no-compile", "--constraint", lock_path, wheel_path)
    return directory / "venv/bin"


def test_it_migrates_and_serves_a_push_and_a_pull(bin_directory, tmp_path):
    gammu = FakeGammu(tmp_path)
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        environment = build_production_environment(database_url, gammu) | {"PYTHONPATH": ""}
        command = bin_directory / "sugi"
        subprocess.run([command, "migrate"], cwd=tmp_path, env=os.environ | environment, check=True)

        with run_server([command, "serve"], environment, cwd=tmp_path) as server:
            owner = Api(server.client, gammu).create_shop()
            customer = records.build_customer(owner)
            owner.push_records(customer)

            assert owner.pull_record(customer) == customer


def test_it_holds_no_development_code(bin_directory):
    [record_path] = bin_directory.parent.glob("lib/*/site-packages/sugi-*.dist-info/top_level.txt")

    assert record_path.read_text().split() == ["sugi"]
