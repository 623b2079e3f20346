from pathlib import Path

import pytest

from sugi.cli import main
from tests.support.process import build_environment


@pytest.fixture(autouse=True)
def set_command_environment(settings, monkeypatch):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def back_up(owner, capsys):
    """Return a function that runs `sugi backup` for the owner's shop and returns the path."""

    def run_backup() -> Path:
        main(["backup", owner.shop_id])
        return Path(capsys.readouterr().out.splitlines()[-1])

    return run_backup
